import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Language } from './fields';

export const TextKind = type("'message' | 'story' | 'question' | 'comment' | 'event' | 'job' | 'wish'");
export type TextKind = typeof TextKind.infer;

/** An event and an announcement have a title. A job and a wish are nothing else. */
export const Words = type({ title: 'string', text: 'string' });
export type Words = typeof Words.infer;

export const translationEndpoints = defineEndpoints({
  'GET /api/languages': {
    summary: 'The languages that a reader may choose, and what translates them',
    public: true,
    query: type({ 'in?': Language }),
    reply: type({
      /** `name` is in the language itself, and `localName` in the one asked for. */
      items: type({ tag: 'string', name: 'string', localName: 'string' }).array(),
      /** Without one, only the dictionary's phrases are translated. */
      hasEngine: 'boolean',
    }),
  },
  'GET /api/district/translation-engine': {
    summary: 'Where texts are sent to be translated',
    reply: type({ host: 'string | null' }),
  },
  'GET /api/translations/:kind/:sourceId': {
    summary: 'A machine translation of a text, whole or not at all. Needs premium, except for an urgent alert',
    params: type({ kind: TextKind }),
    query: type({ to: Language }),
    reply: type({ original: Words, translated: Words }),
  },
});
