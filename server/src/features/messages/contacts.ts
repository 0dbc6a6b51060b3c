import type { Query, Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { Contact } from '@classroom/contract/messages';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { alphabetical, contains, tableOf, total } from '../../platform/database/paging';
import { childrenAmong } from '../accounts/children';

/** The user in the row `other`, with what connects them to the actor. */
export function contactOf(actor: Actor): RawBuilder<Contact> {
  const shared = sql`from access.contacts k where ${isActor('k', actor)} and k.other_id = other.id`;
  return sql`json_build_object(
    'id', other.id, 'name', other.name, 'language', other.language,
    'children', ${childrenAmong(sql`(select k.student_id ${shared})`)},
    'class_names', array(select name from classes where id in (select k.class_id ${shared}) order by name)
  )`;
}

export async function contactsPage(
  db: Db,
  actor: Actor,
  query: Query<'GET /api/contacts'>,
): Promise<Reply<'GET /api/contacts'>> {
  let matching = db
    .selectFrom('access.contacts as c')
    .innerJoin('users as u', 'u.id', 'c.otherId')
    .innerJoin('students as s', 's.id', 'c.studentId')
    .where(isActor('c', actor))
    .where(contains(query.search, 'u.name', 's.firstName', 's.lastInitial'))
    .select('c.otherId');
  if (query.classId) matching = matching.where('c.classId', '=', query.classId);

  const rows = await db
    .selectFrom('users as other')
    .where('other.id', 'in', matching)
    .select([contactOf(actor).as('contact'), total])
    .orderBy(alphabetical('other.name'))
    .orderBy('other.id')
    .limit(pageSizes.table)
    .offset(query.offset ?? 0)
    .execute();
  return tableOf(rows.map((row) => ({ ...row.contact, total: row.total })));
}
