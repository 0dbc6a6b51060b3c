import { fold } from './table';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const THREE_LETTER_ONLY = ['hmn', 'fil', 'yue', 'kar', 'prs', 'haw', 'chr'];
const OTHER_NAMES = { mandarin: 'zh', farsi: 'fa', tagalog: 'fil', creole: 'ht', dari: 'prs', karen: 'kar' };

let tagsByName: Map<string, string> | undefined;

/** Each language's name in English, in Spanish and in itself. */
function knownNames(): Map<string, string> {
  const names = new Map(Object.entries(OTHER_NAMES));
  const pairs = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  const english = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
  for (const tag of [...pairs, ...THREE_LETTER_ONLY].filter((candidate) => english.of(candidate))) {
    for (const locale of ['en', 'es', tag]) {
      const name = fold(new Intl.DisplayNames([locale, 'en'], { type: 'language' }).of(tag) ?? tag);
      if (!names.has(name)) names.set(name, new Intl.Locale(tag).language);
    }
    names.set(tag, new Intl.Locale(tag).language);
  }
  return names;
}

/** The tag for a language as a school writes it: "Spanish", "español", "es-MX", "spa", "Chinese (Mandarin)". */
export function languageTag(typed: string): string | undefined {
  tagsByName ??= knownNames();
  const words = typed.split(/[^\p{L}\p{M}]+/u).map(fold);
  const [first = ''] = words;
  const code = /^[a-z]{3}$/.test(first) ? new Intl.Locale(first).language : first;
  const named = [fold(typed), ...words.filter((word) => word.length > 3).reverse(), code].map((name) =>
    tagsByName?.get(name),
  );
  const tag = named.find(Boolean);
  if (tag !== 'zh') return tag;
  return /tradi|hant|tw\b|hk\b|繁/i.test(typed) ? 'zh-Hant' : 'zh-Hans';
}
