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

/** What is compared. Spaces and punctuation go, except before a digit that follows one: 1.5 is not 15. */
export function fold(text: string): string {
  return withoutAccents(text).replace(/(?:(?![%#&])[\p{P}\s])+/gu, (gap, at: number, whole: string) => {
    if (!/\d/.test(whole[at - 1] ?? '') || !/\d/.test(whole[at + gap.length] ?? '')) return '';
    return /^[,.،]?\s+$/.test(gap) ? ' ' : gap;
  });
}

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}'’]+/gu) ?? [];
}

/**
 * Vietnamese may be typed with no accents, but other accents make another word: "vắng" (absent) is not "vâng" (yes).
 * Where in the word a tone mark sits is a matter of taste.
 */
export function accentsAgree(typed: string, wording: string): boolean {
  const spelling = (word: string): string => [...word.normalize('NFD')].sort().join('');
  const meant = wordsOf(wording);
  return wordsOf(typed).every((word) => {
    const bare = withoutAccents(word);
    const alike = meant.filter((other) => withoutAccents(other) === bare);
    return word === bare || alike.length === 0 || alike.some((other) => spelling(other) === spelling(word));
  });
}
