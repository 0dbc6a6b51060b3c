export interface StudentName {
  firstName: string;
  lastInitial: string;
}

export function initialOf(lastName: string): string {
  const [initial = ''] = lastName.normalize().match(/\p{L}/u) ?? [];
  return [...initial.toUpperCase()][0] ?? '';
}

export function displayName({ firstName, lastInitial }: StudentName): string {
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

/** For a whole name typed where only the first name was asked for. */
export function withoutLastName(typed: StudentName): StudentName {
  const words = typed.firstName.split(' ');
  const lastInitial = words.length > 1 ? initialOf(words.at(-1) ?? '') : '';
  const endsInLastName = lastInitial !== '' && [lastInitial, ''].includes(typed.lastInitial);
  return endsInLastName ? { firstName: words.slice(0, -1).join(' '), lastInitial } : typed;
}

const SUFFIX = /,?\s+(jr|sr|ii|iii|iv)\.?$/i;

/** "Ana Reyes" or "Reyes, Ana". Of several words only the first counts as the first name, so no last name is kept by mistake. */
export function splitFullName(typed: string): { firstName: string; lastName: string } {
  const name = typed.trim().replace(SUFFIX, '');
  const [beforeComma = '', afterComma = ''] = name.split(',').map((part) => part.trim());
  if (afterComma) return { firstName: afterComma.replace(/\s+\p{L}\.?$/u, ''), lastName: beforeComma };
  const [firstName = '', ...rest] = beforeComma.split(/\s+/);
  return { firstName, lastName: rest.at(-1) ?? '' };
}
