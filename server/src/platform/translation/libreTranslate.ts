import { Language } from '@classroom/contract/fields';
import { type } from 'arktype';
import { LRUCache } from 'lru-cache';
import { HOUR } from '../clock';
import type { EngineConfig } from '../config/translation';
import { askEngine, type Translator } from './translator';

const LIST_TIMEOUT_MS = 3_000;

const Listed = type({ code: 'string' }).array();
const Translated = type({ translatedText: 'string' });

export function libreTranslate({ url, key, timeoutMs }: EngineConfig): Translator {
  // The last list outlives an outage, so that nobody's language leaves the picker.
  const lists = new LRUCache<string, string[]>({
    max: 1,
    ttl: HOUR,
    allowStaleOnFetchRejection: true,
    noDeleteOnFetchRejection: true,
    async fetchMethod() {
      const listed = Listed.assert(await askEngine(`${url}/languages`, { timeoutMs: LIST_TIMEOUT_MS }));
      return listed.map(({ code }) => code).filter((code) => Language.allows(code));
    },
  });
  return {
    languages: () => lists.forceFetch('languages'),
    async translate(text, source, target) {
      const body = { q: text, source, target, format: 'text', api_key: key };
      const reply = await askEngine(`${url}/translate`, { timeoutMs, body });
      return Translated.allows(reply) ? reply.translatedText : undefined;
    },
  };
}
