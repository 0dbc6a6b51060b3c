/**
 * One sentence in English, Spanish, Simplified Chinese, Vietnamese and Arabic, in that order.
 *
 * `{when}` is a day or a date, `{time}` a time and `{number}` a number; the first two bring their own "on" or "at".
 * `[a|b|]` lists wordings that are understood alike, and the first is the one that is written.
 */
export type Phrase = readonly [string, string, string, string, string];

export type PhraseTopic = 'courtesy' | 'attendance' | 'pickup' | 'health' | 'events' | 'learning' | 'supplies';

export interface PhraseGroup {
  topic: PhraseTopic;
  /** Who is offered these phrases. Anyone's are translated. */
  from: 'staff' | 'family' | 'anyone';
  phrases: Phrase[];
}

/** The wording that is written. */
export function usualWording(pattern: string): string {
  return pattern.replace(/\[([^|\]]*)[^\]]*\]/g, '$1');
}

export function everyWording(pattern: string): string[] {
  const choice = /\[([^\]]*)\]/.exec(pattern);
  if (!choice) return [pattern];
  return (choice[1] as string).split('|').flatMap((option) => everyWording(pattern.replace(choice[0], () => option)));
}
