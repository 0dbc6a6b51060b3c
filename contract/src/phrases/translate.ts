import { type OwnLanguage, ownLanguages } from '../languages';
import { phraseGroups } from './book';
import { accentsAgree, fold, withoutAccents } from './fold';
import { everyWording, type Phrase } from './phrase';
import { isQuestion, patternIn, SLOT, type Slot, type SlotValues, slotReaders, writeSentence } from './sentence';

/** No slot's spelling is longer, folded, and no sentence holds more commas. */
const LONGEST_SLOT = 32;
const MOST_CLAUSES = 3;

const HAS_WORDS = /[\p{L}\p{N}]/u;
const QUESTION_MARK = /[?¿？؟⁇⁈⁉❓❔]/;
const SPANISH_QUESTION_WORD = /^¿(A qué|Qué|Quién|Cómo|Cuánto|Dónde)/;

/** Marks that folding would drop, though they change the meaning. */
const UNREADABLE = [
  // Is "No - field trip Friday" an answer, or a cancellation? Only a comma or a stop closes a "no".
  /(?:^|[^\p{L}\p{M}\p{N} ]) *(?:no|kh[oô]ng|لا|不) *[^\p{L}\p{M}\p{N} .,!;。，！；،؛][^\p{L}\p{N}]*[\p{L}\p{N}]/iu,
  // 1'50 and 5⁰⁰ are not 150 and 500.
  /\p{Nd}['’]\p{Nd}|\p{No}/u,
  // Struck-out letters.
  /[\u0334-\u0338]/u,
];

interface Wording {
  phrase: Phrase;
  text: string;
  /** Folded words at the even places, and slots between them. */
  pieces: string[];
}

interface Reading {
  phrase: Phrase;
  values: SlotValues;
}

const wordings = new Map<OwnLanguage, Wording[]>();

function wordingsIn(language: OwnLanguage): Wording[] {
  const known =
    wordings.get(language) ??
    phraseGroups
      .flatMap((group) => group.phrases)
      .flatMap((phrase) =>
        everyWording(patternIn(phrase, language)).map((text) => ({
          phrase,
          text,
          pieces: text.split(SLOT).map((piece, index) => (index % 2 ? piece : fold(piece))),
        })),
      );
  wordings.set(language, known);
  return known;
}

function match(text: string, [words = '', slot, ...later]: string[], language: OwnLanguage): SlotValues | undefined {
  if (!text.startsWith(words)) return undefined;
  const rest = text.slice(words.length);
  if (!slot) return rest === '' ? {} : undefined;
  for (let end = 1; end <= Math.min(rest.length, LONGEST_SLOT); end++) {
    if (/^\d[\d:.,]/.test(rest.slice(end - 1))) continue;
    const others = match(rest.slice(end).trimStart(), later, language);
    const value = others && slotReaders[slot as Slot](rest.slice(0, end), language);
    if (value) return { ...others, [slot]: value };
  }
  return undefined;
}

function readingsIn(sentence: string, language: OwnLanguage): Reading[] {
  const text = fold(sentence);
  const found = wordingsIn(language).flatMap(({ phrase, pieces, text: wording }) => {
    const values = text.endsWith(pieces.at(-1) as string) && match(text, pieces, language);
    return values ? [{ phrase, values, spelt: `${wording} ${writeSentence(phrase, values, language)}` }] : [];
  });
  if (language !== 'vi') return found;
  const accented = withoutAccents(sentence) !== sentence.toLowerCase();
  const exact = found.filter(({ spelt }) => accented && accentsAgree(sentence, spelt, { exactly: true }));
  return exact.length > 0 ? exact : found.filter(({ spelt }) => accentsAgree(sentence, spelt));
}

/** A question never becomes a statement. It may lack its mark only if its words alone ask, as Spanish often cannot. */
function fitsMood({ phrase }: Reading, sentence: string, language: OwnLanguage): boolean {
  if (QUESTION_MARK.test(sentence)) return isQuestion(phrase);
  return !isQuestion(phrase) || language !== 'es' || SPANISH_QUESTION_WORD.test(patternIn(phrase, language));
}

/** "Friday - May 5" may be one day, or the first and last of many. */
function maySpanDays({ values: { when } }: Reading, sentence: string): boolean {
  const joined = /[\p{Pd}/]/u.test(sentence.replace(/parent.teacher/i, ''));
  return joined && when !== undefined && 'month' in when && when.weekday !== undefined;
}

function read(sentence: string, languages: OwnLanguage[]): Reading | undefined {
  for (const language of languages) {
    const [first, ...others] = readingsIn(sentence, language).filter(
      (reading) => fitsMood(reading, sentence, language) && !maySpanDays(reading, sentence),
    );
    // With no accents, "ba" is both the father and the grandmother.
    if (first) return others.every(({ phrase }) => phrase === first.phrase) ? first : undefined;
  }
  return undefined;
}

/** Cuts after punctuation and around emoji, but not inside 3:30, 1.5 or "p. m.". */
function clausesOf(line: string): string[] {
  return line
    .replace(/(\d\s?[ap])\.\s?m\b/gi, '$1m')
    .split(
      /(?<=[!?;。！？；，、؟،؛]|[.,:：](?!\d))(?![.!?。！？؟])|(\p{ExtPict}(?:[\p{ExtPict}\p{EMod}]|\u200d|\ufe0f)*)/u,
    )
    .filter((clause) => clause?.trim());
}

/** The longest phrase that the clauses start with, and how many it takes. */
function readFirst(clauses: string[], languages: OwnLanguage[]): (Reading & { taken: number }) | undefined {
  let longest: (Reading & { taken: number }) | undefined;
  for (const [index, clause] of clauses.entries()) {
    if (!HAS_WORDS.test(clause)) break;
    const reading = read(clauses.slice(0, index + 1).join(''), languages);
    if (reading) longest = { ...reading, taken: index + 1 };
    // "No, field trip Friday" is not "No field trip Friday".
    if (reading?.phrase[0] === 'No.' || /(?<!\d\s?[ap]m)[.!?。！？؟]$/i.test(clause)) break;
  }
  return longest;
}

function translateLine(line: string, languages: OwnLanguage[], to: OwnLanguage): string | undefined {
  const clauses = clausesOf(line);
  const sentences: string[] = [];
  for (let at = 0; at < clauses.length; ) {
    const clause = clauses[at] as string;
    const reading = readFirst(clauses.slice(at, at + MOST_CLAUSES), languages);
    if (!reading && (HAS_WORDS.test(clause) || QUESTION_MARK.test(clause))) return undefined;
    sentences.push(reading ? writeSentence(reading.phrase, reading.values, to) : clause.trim());
    at += reading?.taken ?? 1;
  }
  return sentences.join(to === 'zh-Hans' ? '' : ' ');
}

/** The whole text, or nothing. Its sentences may be in any of the five languages, and `from` is tried first. */
export function translatePhrases(text: string, from: OwnLanguage, to: OwnLanguage): string | undefined {
  if (UNREADABLE.some((mark) => mark.test(text.normalize()))) return undefined;
  const languages = [from, ...ownLanguages.filter((language) => language !== from)];
  const lines: string[] = [];
  for (const line of text.split(/\r?\n/)) {
    const translated = translateLine(line, languages, to);
    if (translated === undefined) return undefined;
    lines.push(translated);
  }
  return lines.join('\n');
}
