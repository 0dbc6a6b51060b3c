import { plural } from '@lingui/core/macro';

export function describeSeen({ seen, families }: { seen: number; families: number }): string {
  return plural(families, { one: `${seen} of # family has seen this`, other: `${seen} of # families have seen this` });
}
