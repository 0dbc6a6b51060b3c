import type { Query } from '@classroom/contract/api';
import type { Adult, AdultAccess } from '@classroom/contract/custody';
import type { Role } from '@classroom/contract/roles';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { alphabetical } from '../../platform/database/paging';
import { lookUp } from '../../platform/database/prepared';
import { notFound } from '../../platform/http/route';
import { childrenAmong } from '../accounts/children';
import { identifierOf } from '../accounts/users';
import { administeredSchools } from '../schools/access';
import { bySearch, type Counted, directoryOf, directoryPage } from '../schools/directory';
import { shieldedGuardians } from './barred';

function knownTo(actor: Actor): RawBuilder<string> {
  return sql`(
    select user_id from (
      select school_id, user_id from access.known_parents
      union all select school_id, user_id from access.roles
      union all select school_id, user_id from writing_stops
    ) known where school_id = any (array${administeredSchools(actor)}) and user_id not in ${shieldedGuardians(actor)}
  )`;
}

const isStopped = (actor: Actor): RawBuilder<SqlBool> =>
  sql`u.id = any (array(select user_id from writing_stops where school_id in ${administeredSchools(actor)}))`;

const adultColumns = (actor: Actor): RawBuilder<unknown> =>
  sql`u.id, u.name, ${identifierOf('u')} as identifier, ${isStopped(actor)} as writing_stopped`;

/** A parent or member of staff whom one of the actor's schools knows. */
export async function accessAdult(db: Db, actor: Actor, userId: string): Promise<Adult> {
  const { rows } = await sql<Adult>`
    select ${adultColumns(actor)} from users u
    where u.id = ${userId} and ${lookUp(sql`${knownTo(actor)} known where known.user_id = ${userId}`)}`.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}

/** Those who have had a link to the student, and those who ask to join their classes. */
function isNear(studentId: string): RawBuilder<SqlBool> {
  return sql`u.id = any (array(
    select parent_id from parent_links where student_id = ${studentId}
    union select parent_id from parent_links
    where status = 'pending' and student_id is null and class_id in (select class_id from access.enrolled where student_id = ${studentId})
    union select user_id from guardianships where student_id = ${studentId}
  ))`;
}

/** A student narrows the list until something is searched for. */
export async function findAdults(db: Db, actor: Actor, query: Query<'GET /api/adults'>): Promise<Adult[]> {
  const { search, studentId, only } = query;
  const near = studentId && !search ? isNear(studentId) : undefined;
  const order = sql`u.sort_name, u.id`;
  const page = directoryPage(actor, {
    from: only ? sql`(select * from users u where ${isStopped(actor)})` : sql`users`,
    as: 'u',
    visible: knownTo(actor),
    ...(search ? bySearch(search, 'u.searchText') : { shortlist: near }),
    isShort: Boolean(near ?? only),
    order,
  });
  const { rows } = await sql<Counted<Adult>>`
    select ${adultColumns(actor)}, u.total from ${page} u order by ${order}`.execute(db);
  return directoryOf(rows).items;
}

/** The roles, by school, in which the actor may stop someone from writing: a parent's, and any position below their own. */
export async function stoppableRoles(
  db: Db,
  actor: Actor,
  userId: string,
): Promise<{ role: Role; schoolId: string }[]> {
  if (userId === actor.userId) return [];
  const { rows } = await sql<{ role: Role; schoolId: string }>`
    select 'parent' as role, school_id from access.known_parents
    where user_id = ${userId} and school_id in ${administeredSchools(actor)} and user_id not in ${shieldedGuardians(actor)}
    union
    select r.role, r.school_id from access.roles r
    join access.grantable g on g.granted_role = r.role and g.school_id = r.school_id and ${isActor('g', actor)}
    where r.user_id = ${userId}`.execute(db);
  return rows;
}

/** Every line comes from the view that the guards read, so the answer cannot differ from what is enforced. */
export async function describeAccess(db: Db, actor: Actor, userId: string): Promise<AdultAccess> {
  const adult = await accessAdult(db, actor, userId);
  const schools = administeredSchools(actor);
  const ours = sql`(select id from classes where school_id in ${schools})`;
  const listOf = (rows: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`(select coalesce(json_agg(item), '[]') from (${rows}) item)`;
  const { rows } = await sql<Omit<AdultAccess, keyof Adult | 'can'>>`
    select
      ${listOf(sql`
        select r.role, s.name as school_name from access.school_staff r join schools s on s.id = r.school_id
        where r.user_id = ${userId} and s.id in ${schools} order by 2, 1`)} as positions,
      ${listOf(sql`
        select c.id, c.name, c.archived_at is not null as archived,
          ${childrenAmong(sql`(select student_id from access.class_members where user_id = ${userId} and class_id = c.id)`)} as children
        from classes c where c.school_id in ${schools} and c.id in (select class_id from access.class_members where user_id = ${userId})
        order by 3, ${alphabetical('c.name')}`)} as classes,
      ${childrenAmong(sql`(
        select student_id from access.point_readers where user_id = ${userId} and role = 'parent' and class_id in ${ours})`)} as points,
      ${listOf(sql`
        select t.id, coalesce(teacher.name, s.name) as name, exists (select from access.open_threads o where o.thread_id = t.id) as open
        from access.thread_readers r join threads t on t.id = r.thread_id
        left join users teacher on teacher.id = t.teacher_id left join schools s on s.id = t.school_id
        where r.user_id = ${userId} and r.role = 'parent' and t.last_seq > 0 and (t.school_id in ${schools} or t.class_id in ${ours})
        order by 2`)} as threads,
      ${listOf(sql`
        select id, name from classes where school_id in ${schools}
          and id in (select class_id from parent_links where parent_id = ${userId} and status = 'pending') order by 2`)} as requests,
      ${childrenAmong(sql`(
        select r.student_id from restrictions r join access.student_staff k on k.student_id = r.student_id and ${isActor('k', actor)}
        where r.user_id = ${userId})`)} as barred_from`.execute(db);
  const stopWriting = (await stoppableRoles(db, actor, userId)).length > 0;
  return { ...adult, ...(rows[0] as (typeof rows)[number]), can: { stopWriting } };
}
