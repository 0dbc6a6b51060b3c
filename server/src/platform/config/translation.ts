import { Language } from '@classroom/contract/fields';
import { limits } from '@classroom/contract/limits';
import { OperatorError } from '../operatorError';

export interface EngineConfig {
  kind: 'libretranslate' | 'openai';
  /** With no trailing slash. */
  url: string;
  /** For telling admins where texts go. */
  host: string;
  key?: string;
  model?: string;
  /** Those that a chat model is trusted with. */
  languages: string[];
  timeoutMs: number;
}

const USUAL_LANGUAGES = 'en es zh-Hans zh-Hant vi ar bn de fa fr hi ht ja ko pl pt ru tl tr uk ur';

function readLanguages(typed: string): string[] {
  const tags = typed.match(/[^\s,]+/g) ?? [];
  const names = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
  const unknown = tags.find((tag) => !Language.allows(tag) || !names.of(tag.split('-')[0] as string));
  if (unknown === undefined) return [...new Set(['en', ...tags])];
  throw new OperatorError(`TRANSLATE_LANGUAGES must list language tags such as es,so,zh-Hant, not "${unknown}".`);
}

export function readEngine(env: NodeJS.ProcessEnv): EngineConfig | undefined {
  const { TRANSLATE_ENGINE, TRANSLATE_URL: url, TRANSLATE_KEY: key, TRANSLATE_MODEL: model } = env;
  if (!TRANSLATE_ENGINE && !url) return undefined;
  const kind = TRANSLATE_ENGINE?.toLowerCase();
  if (kind !== 'libretranslate' && kind !== 'openai')
    throw new OperatorError('TRANSLATE_ENGINE must be libretranslate or openai.');
  if (!url || !/^https?:\/\/[^@]+$/.test(url) || !URL.canParse(url)) {
    const example = kind === 'openai' ? 'http://localhost:11434/v1' : 'http://localhost:5000';
    throw new OperatorError(`TRANSLATE_URL must be the engine's address, such as ${example}.`);
  }
  if (kind === 'openai' && !model)
    throw new OperatorError('With TRANSLATE_ENGINE=openai, TRANSLATE_MODEL must name the model.');
  const seconds = Number(env.TRANSLATE_TIMEOUT || 30);
  if (!(seconds > 0 && seconds <= limits.engineSeconds))
    throw new OperatorError(`TRANSLATE_TIMEOUT must be a number of seconds, ${limits.engineSeconds} at most.`);
  const languages = readLanguages(env.TRANSLATE_LANGUAGES || USUAL_LANGUAGES);
  return {
    kind,
    url: url.replace(/\/+$/, ''),
    host: new URL(url).host,
    key: key || undefined,
    model,
    languages,
    timeoutMs: Math.ceil(seconds * 1000),
  };
}
