import { type OwnLanguage, ownLanguages } from '../languages';
import { phraseGroups } from './book';
import { accentsAgree, fold } from './fold';
import { everyWording, type Phrase } from './phrase';
import { isQuestion, patternIn, SLOT, type Slot, type SlotValues, slotReaders, writeSentence } from './sentence';

/** No slot's spelling is longer, folded, and no sentence holds more commas. */
const LONGEST_SLOT = 32;
const MOST_CLAUSES = 3;

const HAS_WORDS = /[\p{L}\p{N}]/u;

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

/** Spanish asks and tells in the same words, so the question mark picks between two phrases. */
function read(sentence: string, languages: OwnLanguage[]): Reading | undefined {
  const [text, asks] = [fold(sentence), /[?¿？؟]/.test(sentence)];
  for (const language of languages) {
    const readings = wordingsIn(language).flatMap(({ phrase, pieces, text: wording }) => {
      const values = text.endsWith(pieces.at(-1) as string) && match(text, pieces, language);
      if (!values) return [];
      const agrees =
        language !== 'vi' || accentsAgree(sentence, `${wording} ${writeSentence(phrase, values, language)}`);
      return agrees ? [{ phrase, values }] : [];
    });
    // A question never becomes a statement.
    const reading = readings.find(({ phrase }) => isQuestion(phrase) === asks) ?? (asks ? undefined : readings[0]);
    if (reading) return reading;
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
    if (!reading && HAS_WORDS.test(clause)) return undefined;
    sentences.push(reading ? writeSentence(reading.phrase, reading.values, to) : clause.trim());
    at += reading?.taken ?? 1;
  }
  return sentences.join(to === 'zh-Hans' ? '' : ' ');
}

/** The whole text, or nothing. Its sentences may be in any of the five languages, and `from` is tried first. */
export function translatePhrases(text: string, from: OwnLanguage, to: OwnLanguage): string | undefined {
  const languages = [from, ...ownLanguages.filter((language) => language !== from)];
  const lines: string[] = [];
  for (const line of text.split(/\r?\n/)) {
    const translated = translateLine(line, languages, to);
    if (translated === undefined) return undefined;
    lines.push(translated);
  }
  return lines.join('\n');
}
