import { plural } from '@lingui/core/macro';

export const MOST_NAMED = 2;

/** Their names, or only their number where a specialist's many would fill the screen. */
export function nameClasses(classes: { name: string }[]): string {
  return classes.length > MOST_NAMED
    ? plural(classes.length, { one: '# class', other: '# classes' })
    : classes.map(({ name }) => name).join(', ');
}
