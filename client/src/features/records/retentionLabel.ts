import { plural, t } from '@lingui/core/macro';

export function retentionLabel(years: number | null): string {
  return years === null ? t`With no limit` : plural(years, { one: '# year', other: '# years' });
}
