/** Lower case, with plain digits and no accents or apostrophes. */
export function withoutAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}\p{Cf}ـ'’]/gu, '')
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - 0x660))
    .replaceAll('đ', 'd')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي');
}

/** What is compared. Spaces and punctuation go, unless they are part of a number: 1.5 is not 15, nor is .50 fifty. */
export function fold(text: string): string {
  return withoutAccents(text).replace(/(?:(?![%#&])[\p{P}\s])+/gu, (gap, at: number, whole: string) => {
    const before = whole[at - 1] ?? '';
    if (!/\d/.test(whole[at + gap.length] ?? '')) return '';
    if (/\d/.test(before)) return /^[,.،]?\s+$/.test(gap) ? ' ' : gap;
    return /(\.|٫|[$\s],)$/.test(before + gap) ? gap : '';
  });
}

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}'’]+/gu) ?? [];
}

/**
 * Vietnamese may be typed with no accents, but other accents make another word: "vắng" (absent) is not "vâng" (yes).
 * Where in the word a tone mark sits is a matter of taste. With `exactly`, a word may not leave its accents out.
 */
export function accentsAgree(typed: string, wording: string, { exactly = false } = {}): boolean {
  const spelling = (word: string): string => [...word.normalize('NFD')].sort().join('');
  const meant = wordsOf(wording);
  return wordsOf(typed).every((word) => {
    const bare = withoutAccents(word);
    const alike = meant.filter((other) => withoutAccents(other) === bare);
    if (alike.length === 0 || (word === bare && !exactly)) return true;
    return alike.some((other) => spelling(other) === spelling(word));
  });
}
