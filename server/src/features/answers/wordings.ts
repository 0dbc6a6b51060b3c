import { createHash } from 'node:crypto';
import type { AskKind, Wording } from '@classroom/contract/answers';
import { sql } from 'kysely';
import { DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Job } from '../../platform/events/job';
import { notFound } from '../../platform/http/route';
import type { Source } from '../translation/sources';
import { storedTranslation } from '../translation/translations';

export interface Asked {
  kind: AskKind;
  post: Source;
  questions: Source[];
}

export async function askOf(db: Db, post: Source): Promise<Asked> {
  const { kind } = await db
    .selectFrom('asks')
    .select('kind')
    .where('postId', '=', post.id)
    .executeTakeFirstOrThrow(notFound);
  const rows = await db
    .selectFrom('askQuestions')
    .select(['id', 'text'])
    .where('postId', '=', post.id)
    .orderBy('position')
    .execute();
  return { kind, post, questions: rows.map((row) => ({ ...row, title: '', lang: post.lang })) };
}

/** A question that could not be translated was shown as written. */
async function translationShown(db: Db, { post, questions }: Asked, language: string): Promise<Wording['translated']> {
  const words = await storedTranslation(db, post, language);
  const shown: string[] = [];
  for (const question of questions) shown.push(((await storedTranslation(db, question, language)) ?? question).text);
  const { title, text } = words ?? post;
  const differs = words || shown.some((each, index) => each !== questions[index]?.text);
  return differs ? { language, title, text, questions: shown } : null;
}

/** Keeps the words as they stand, once however many sign them, and answers with their id. */
export async function keepWording(tx: Db, asked: Asked, readIn: string | undefined): Promise<string> {
  const { lang: language, title, text } = asked.post;
  const translated = readIn ? await translationShown(tx, asked, readIn) : null;
  const words = JSON.stringify({
    language,
    title,
    text,
    questions: asked.questions.map((each) => each.text),
    translated,
  });
  const id = createHash('sha256').update(words).digest('base64url');
  await tx
    .insertInto('wordings')
    .values({ id, words })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}

/** Those whose last answer was replaced or has expired. */
export const sweepWordings: Job = {
  name: 'sweep-wordings',
  every: DAY,
  async run({ db }) {
    await sql`delete from wordings w where not exists (select from answers where wording_id = w.id)`.execute(db);
  },
};
