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
