import { ownLanguages } from '@classroom/contract/languages';
import { recognizeLanguage } from '@classroom/contract/phrases/recognize';
import { type RawBuilder, sql } from 'kysely';

/**
 * A text's language: its author's, unless it is plainly in another. Portuguese looks like Spanish and Urdu like
 * Arabic, so for an author whose language the dictionary lacks, only English is believed.
 */
export function writtenIn(text: string, authorId: string): RawBuilder<string> {
  const found = recognizeLanguage(text) ?? null;
  return sql`(
    select coalesce(case when ${found}::text = 'en' or language = any (${[...ownLanguages]}::text[]) then ${found}::text end, language)
    from users where id = ${authorId}
  )`;
}
