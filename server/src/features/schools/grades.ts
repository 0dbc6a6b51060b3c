const EARLY: Record<string, string> = {
  pk: 'K',
  prek: 'K',
  prekindergarten: 'Kindergarten',
  tk: 'K',
  transitionalkindergarten: 'Kindergarten',
  k: '1',
  kg: '01',
  kindergarten: '1',
};
const LAST_GRADE = 12;
const ORDINALS = ['th', 'st', 'nd', 'rd'];

/** The grade that follows, written as this one is. Null after the last, and undefined for one that is not understood. */
export function nextGrade(grade: string): string | null | undefined {
  const early = grade.toLowerCase().replace(/[\s-]/g, '');
  if (Object.hasOwn(EARLY, early)) return EARLY[early];
  const [, before, digits, ordinal, after] = /^([\p{L}\s.]*)(\d\d?)(st|nd|rd|th)?([\p{L}\s]*)$/iu.exec(grade) ?? [];
  const next = Number(digits) + 1;
  if (!digits || next > LAST_GRADE + 1) return undefined;
  if (next > LAST_GRADE) return null;
  return `${before}${String(next).padStart(digits.length, '0')}${ordinal ? (ORDINALS[next] ?? 'th') : ''}${after}`;
}
