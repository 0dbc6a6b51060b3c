import { ownLanguages } from '@classroom/contract/languages';
import { recognizeLanguage } from '@classroom/contract/phrases/recognize';
import { type RawBuilder, sql } from 'kysely';

const ownTags = sql.join(ownLanguages.map((tag) => sql.lit(tag)));

/**
 * A text's language: its author's, unless it was `recognized` as another. Portuguese looks like Spanish and Urdu like
 * Arabic, so for an author whose language the dictionary lacks, only English is believed.
 */
export function likeliestLanguage(recognized: RawBuilder<unknown>, authors: RawBuilder<unknown>): RawBuilder<string> {
  return sql`coalesce(case when ${recognized} = 'en' or ${authors} in (${ownTags}) then ${recognized} end, ${authors})`;
}

export function writtenIn(text: string, authorId: string): RawBuilder<string> {
  const language = likeliestLanguage(sql`${recognizeLanguage(text) ?? null}::text`, sql`language`);
  return sql`(select ${language} from users where id = ${authorId})`;
}
