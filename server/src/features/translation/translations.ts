import { createHash } from 'node:crypto';
import { ApiError } from '@classroom/contract/errors';
import type { Words } from '@classroom/contract/translation';
import type { App } from '../../platform/app';
import type { Db } from '../../platform/database/database';
import type { Source } from './sources';

/** The translations under way in this process, which later readers wait for. */
const underWay = new Map<string, Promise<Words>>();

function hashOf({ lang, title, text }: Source): string {
  return createHash('sha256')
    .update(JSON.stringify([lang, title, text]))
    .digest('base64url');
}

/** The translation of exactly these words, if one has been made. */
export function storedTranslation(db: Db, source: Source, language: string): Promise<Words | undefined> {
  return db
    .selectFrom('translations')
    .select(['title', 'text'])
    .where((eb) => eb.and({ sourceId: source.id, language, sourceHash: hashOf(source) }))
    .executeTakeFirst();
}

async function cachedOrMade(
  app: App,
  source: Source,
  language: string,
  stillThere: () => Promise<unknown>,
): Promise<Words> {
  const row = { sourceId: source.id, language, sourceHash: hashOf(source) };
  const cached = await storedTranslation(app.db, source, language);
  if (cached) return cached;

  const [title, text] = await Promise.all(
    [source.title, source.text].map((part) => app.translators.translate(part, source.lang, language)),
  );
  if (title === undefined || text === undefined) throw new ApiError('translation_unavailable');
  // An engine is slow enough for a message to be unsent meanwhile.
  await stillThere();
  await app.db
    .insertInto('translations')
    .values({ ...row, title, text })
    .onConflict((conflict) => conflict.columns(['sourceId', 'language']).doUpdateSet({ ...row, title, text }))
    .execute();
  return { title, text };
}

/** One call to the engine however many readers ask at once. A failure is not kept, so the next reader tries again. */
export function translationOf(
  app: App,
  source: Source,
  language: string,
  stillThere: () => Promise<unknown>,
): Promise<Words> {
  const key = `${source.id} ${language} ${hashOf(source)}`;
  const work = underWay.get(key) ?? cachedOrMade(app, source, language, stillThere).finally(() => underWay.delete(key));
  underWay.set(key, work);
  return work;
}
