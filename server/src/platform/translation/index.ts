import { nearestLanguage, ownLanguages, sameLanguage } from '@classroom/contract/languages';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { EngineConfig } from '../config/translation';
import { chatModel } from './chatModel';
import { libreTranslate } from './libreTranslate';
import { dictionary, type Translator } from './translator';

const CALLS_AT_ONCE = 4;

/** Keeps a busy morning from swamping a small engine. A call that has waited out its time is never made. */
function queued(engine: Translator, { timeoutMs }: EngineConfig): Translator {
  const limit = pLimit(CALLS_AT_ONCE);
  return {
    languages: engine.languages,
    translate(...asked) {
      const patience = AbortSignal.timeout(timeoutMs);
      return limit(() => (patience.aborted ? undefined : engine.translate(...asked)));
    },
  };
}

/** Another region's form will do, but not another script: Simplified Chinese is no stand-in for Traditional. */
function targetAmong(offered: readonly string[], tag: string): string | undefined {
  return /-[A-Z][a-z]{3}/.test(tag) && !offered.includes(tag) ? undefined : nearestLanguage(tag, offered);
}

/** The dictionary first, so that a common phrase never leaves the server, and then the engine if there is one. */
export class Translators {
  readonly #all: Translator[] = [dictionary];
  readonly #log: Logger;

  constructor(engine: EngineConfig | undefined, log: Logger) {
    this.#log = log;
    if (engine)
      this.#all.push(queued(engine.kind === 'libretranslate' ? libreTranslate(engine) : chatModel(engine), engine));
  }

  #failed = (error: unknown): undefined => {
    this.#log.warn({ err: error }, 'the translation engine failed');
  };

  async languages(): Promise<string[]> {
    const lists = await Promise.all(this.#all.map((translator) => translator.languages().catch(this.#failed)));
    return [...new Set(lists.flatMap((list) => list ?? []))];
  }

  /** The language that a reader of `tag` is given, if any. */
  async targetFor(tag: string): Promise<string | undefined> {
    return targetAmong(ownLanguages, tag) ?? targetAmong(await this.languages(), tag);
  }

  async #ask(translator: Translator, text: string, from: string, to: string): Promise<string | undefined> {
    const offered = await translator.languages();
    const source = nearestLanguage(from, offered);
    const target = targetAmong(offered, to);
    return source && target && (await translator.translate(text, source, target))?.trim();
  }

  async translate(text: string, from: string, to: string): Promise<string | undefined> {
    if (!/\p{L}/u.test(text) || sameLanguage(from, to)) return text;
    for (const translator of this.#all) {
      const translated = await this.#ask(translator, text, from, to).catch(this.#failed);
      // LibreTranslate hands back what it cannot translate. "No." really is "No." in Spanish.
      if (translated && (translated !== text || translator === dictionary))
        return translated.replaceAll('\0', '').toWellFormed();
    }
    return undefined;
  }
}
