import type { AuditLine } from '@classroom/contract/audit';
import { auditActions } from '@classroom/contract/auditActions';
import { pageSizes } from '@classroom/contract/limits';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { contains, tableOf } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { barredStudents } from '../custody/barred';

function isInScope(actor: Actor): RawBuilder<boolean> {
  const mine = sql`from access.roles r where ${isActor('r', actor)}`;
  if (actor.role === 'district_admin') return sql`e.district_ids && array(select r.district_id ${mine})`;
  if (actor.role === 'principal') return sql`e.school_ids && array(select r.school_id ${mine})`;
  throw notFound();
}

/** `merged` leads from a student's record that was merged away to each record that took it over. */
const withMerged = sql`recursive merges as materialized (
  select (details ->> 'duplicateId')::uuid as id, subject_id as kept_id from audit_entries where action = 'students_merged'
), merged as (
  table merges union select merged.id, later.kept_id from merged join merges later on later.id = merged.kept_id
)`;

function barredRecords(actor: Actor): RawBuilder<string[]> {
  const barred = barredStudents(actor);
  return sql`array(${barred} union select id from merged where kept_id in ${barred})`;
}

const studentName = sql`concat(first_name, ' ', nullif(last_initial, '') || '.')`;

/** Everything that an entry can name, by id. Someone from an import who joined an account goes by that account's name. */
const names = sql`(
  select id, name from users
  union all select id, ${studentName} from students
  union all select m.id, ${studentName} from merged m join students s on s.id = m.kept_id
  union all select id, name from classes
  union all select id, name from schools
  union all select id, name from staff_invitations
  union all select id, file_name from imports
  union all select (m.details ->> 'formerId')::uuid, u.name from audit_entries m join users u on u.id = m.subject_id
    where m.action = 'roster_person_merged'
)`;

const namedColumns = [
  sql`e.subject_id`,
  ...['userId', 'studentId', 'classId', 'schoolId'].map((key) => sql`(e.details ->> ${sql.lit(key)})::uuid`),
];
const namedIds = sql`array_remove(array[${sql.join(namedColumns)}], null)`;

/** A test for each column, so that the names in `wanted` are hashed and not searched again for each entry. */
const namesWanted = sql.join(
  [sql`e.actor_id`, ...namedColumns].map((column) => sql`${column} in (table wanted)`),
  sql` or `,
);

export const auditLog: Feature = {
  routes: [
    // The page is chosen first, so that only its rows look up their names.
    route('GET /api/audit', async ({ app, actor, query: { search, kind, offset = 0 } }) => {
      const { rows } = await sql<AuditLine & { total: number }>`
        with ${withMerged}, wanted as materialized (select n.id from ${names} n where ${contains(search, 'n.name')})
        select e.id, e.at, e.action, e.total, (select name from users where id = e.actor_id) as actor_name,
          array(
            select name from (
              select at, (select n.name from ${names} n where n.id = named.id limit 1) from unnest(${namedIds}) with ordinality named (id, at)
            ) found where name is not null order by at
          ) as about,
          e.details ->> 'role' as role, e.details ->> 'from' as from, e.details ->> 'to' as to, (e.details ->> 'years')::int as years
        from (
          select e.*, count(*) over () as total from audit_entries e
          where ${isInScope(actor)} and not ${namedIds} && ${barredRecords(actor)}
            and (${search ? namesWanted : sql`true`}) and ${kind ? sql`e.action = any (${auditActions[kind]}::text[])` : sql`true`}
          order by e.at desc, e.id desc limit ${sql.lit(pageSizes.table)} offset ${offset}
        ) e order by e.at desc, e.id desc`.execute(app.db);
      return tableOf(rows);
    }),
  ],
};
