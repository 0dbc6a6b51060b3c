import { createContext, use } from 'react';

export type Direction = 'ltr' | 'rtl';

export const DirectionContext = createContext<Direction>('ltr');

export function useDirection(): Direction {
  return use(DirectionContext);
}

const rightToLeftLetters = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/g;
const leftToRightLetters = /[A-Za-z\u00C0-\u02AF\u0370-\u058F\u0900-\u1FFF\u3040-\uD7FF]/g;

/** The direction of most of a text's letters, since its first may belong to a name in another script. */
export function directionOfText(text: string): Direction | undefined {
  const words = text.replace(/https?:\/\/\S+/g, '');
  const rtl = words.match(rightToLeftLetters)?.length ?? 0;
  const ltr = words.match(leftToRightLetters)?.length ?? 0;
  if (rtl + ltr === 0) return undefined;
  return rtl >= ltr ? 'rtl' : 'ltr';
}

/** Such as a name in Latin letters. */
export function isAllLeftToRight(text: string): boolean {
  return text.search(rightToLeftLetters) < 0 && text.search(leftToRightLetters) >= 0;
}

/** For a right-to-left line: "Ana R." keeps its stop, and a time does not join the Latin name before it. */
export function withDirectionMarks(text: string): string {
  return text.replace(/(\s[A-Z\u00C0-\u024F]\.)(?=$|[\s,])/g, '$1\u200E').replaceAll(' · ', '\u200F · \u200F');
}
