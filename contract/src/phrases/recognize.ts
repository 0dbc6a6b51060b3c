import { type OwnLanguage, ownLanguages } from '../languages';
import { phraseGroups } from './book';
import { withoutAccents, wordsOf } from './fold';
import { everyWording } from './phrase';
import { patternIn, SLOT } from './sentence';
import { writeWhen } from './when';

/** How many times more words than all other languages together, and what share of all words, settle it. */
const LEAD = 4;
const SHARE = 0.4;

/** The dictionary's words, each with its language, or with null if several share it. */
let vocabulary: Map<string, OwnLanguage | null> | undefined;

function learnVocabulary(): Map<string, OwnLanguage | null> {
  const learnt = new Map<string, OwnLanguage | null>();
  for (const language of ['en', 'es', 'vi'] as const) {
    const sentences = phraseGroups.flatMap(({ phrases }) =>
      phrases.flatMap((one) => everyWording(patternIn(one, language))),
    );
    const days = [{ inDays: 0 } as const, { inDays: 1 } as const, ...[1, 2, 3, 4, 5].map((weekday) => ({ weekday }))];
    const text = [...sentences, ...days.map((day) => writeWhen(day, language))].join(' ').replace(SLOT, '');
    for (const word of new Set(wordsOf(withoutAccents(text)))) learnt.set(word, learnt.has(word) ? null : language);
  }
  return learnt;
}

function languageOfWord(word: string): OwnLanguage | null | undefined {
  vocabulary ??= learnVocabulary();
  const known = vocabulary.get(word);
  if (known !== undefined) return known;
  if (/\p{sc=Han}/u.test(word)) return 'zh-Hans';
  return /\p{sc=Arabic}/u.test(word) ? 'ar' : undefined;
}

/**
 * The language that a text is plainly in, if any. It counts known words: a statistical detector takes Vietnamese
 * without accents for English, and "Los Angeles Zoo" for Spanish.
 */
export function recognizeLanguage(text: string): OwnLanguage | undefined {
  const spaced = text.replace(/https?:\/\/\S+/g, '').replace(/\p{sc=Han}{1,2}/gu, ' $& ');
  const votes = wordsOf(withoutAccents(spaced))
    .map(languageOfWord)
    .filter((vote) => vote !== null);
  const known = votes.filter(Boolean).length;
  return ownLanguages.find((language) => {
    const own = votes.filter((vote) => vote === language).length;
    return own > 0 && own >= Math.min(2, votes.length) && own >= LEAD * (known - own) && own >= SHARE * votes.length;
  });
}
