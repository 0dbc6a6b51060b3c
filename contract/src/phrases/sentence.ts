import { type OwnLanguage, ownLanguages } from '../languages';
import { type Phrase, usualWording } from './phrase';
import { readTime, type Time, writeTime } from './time';
import { readWhen, type When, writeWhen } from './when';

export interface SlotValues {
  when?: When;
  time?: Time;
  number?: string;
}

export type Slot = keyof SlotValues;

export const SLOT = /\{(when|time|number)\}/g;

/** Each takes folded text. 1,000 is no number here, since elsewhere it is one. */
export const slotReaders: { [S in Slot]-?: (text: string, language: OwnLanguage) => SlotValues[S] } = {
  when: readWhen,
  time: readTime,
  number: (text) => (/^\d{1,6}([.,]\d\d?)?$/.test(text) ? text : undefined),
};

export function patternIn(phrase: Phrase, language: OwnLanguage): string {
  return phrase[ownLanguages.indexOf(language)] as string;
}

export function slotsOf([english]: Phrase): Slot[] {
  return [...usualWording(english).matchAll(SLOT)].map((found) => found[1] as Slot);
}

export function isQuestion([english]: Phrase): boolean {
  return english.endsWith('?');
}

/** The phrase as a sentence. A slot with no value shows as a blank. */
export function writeSentence(phrase: Phrase, { when, time, number }: SlotValues, language: OwnLanguage): string {
  const filled = { when: when && writeWhen(when, language), time: time && writeTime(time, language), number };
  return usualWording(patternIn(phrase, language))
    .replace(SLOT, (_, slot: Slot) => filled[slot] ?? '___')
    .replace(/\.\.$/, '.')
    .replace(/^[¿¡]?\p{Ll}/u, (start) => start.toUpperCase());
}
