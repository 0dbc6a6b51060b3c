import type { Child } from '@classroom/contract/fields';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** The students whose ids a subquery gives, as the list of children that replies carry. */
export function childrenAmong(studentIds: Expression<unknown>): RawBuilder<Child[]> {
  return sql`(
    select coalesce(json_agg(child order by child."firstName", child.id), '[]')
    from (select id, first_name as "firstName", last_initial as "lastInitial" from students where id in ${studentIds}) child
  )`;
}
