import type { Query, Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { StudentRecord } from '@classroom/contract/students';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { contains, tableOf } from '../../platform/database/paging';
import { notFound } from '../../platform/http/route';
import { identifierOf } from '../accounts/users';
import { administeredSchools } from '../schools/access';

function keptBy(actor: Actor): RawBuilder<string> {
  return sql`(select keeper.student_id from access.student_staff keeper where ${isActor('keeper', actor)})`;
}

/** Locked until commit, in one order, so that two clerks cannot wait on each other. */
export async function accessStudents(tx: Db, actor: Actor, ids: string[]): Promise<void> {
  const found = await tx
    .selectFrom('students')
    .select('id')
    .where('id', 'in', ids)
    .where('id', 'in', keptBy(actor))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (found.length < new Set(ids).size) throw notFound();
}

type StudentsPage = Reply<'GET /api/students'>;

function isNamed(search: string): RawBuilder<boolean> {
  // Only the initial is kept, so "Ana Reyes" is looked for as "Ana R" too.
  const shortened = search.replace(/^(.+\s\p{L})[\p{L}'’-]*\.?$/u, '$1');
  const inFirstName = shortened === search ? sql`false` : contains(search, 'st.firstName');
  return sql`(${contains(shortened, 'st.firstName', 'st.lastInitial')} or ${inFirstName} or ${contains(search, 'st.sisId')})`;
}

/** From the start of a word, or looking for an Ana would list every Dana's children. */
function hasGuardianNamed(search: string): RawBuilder<boolean> {
  return sql`st.id in (
    with adults as (select u.id from users u where ${contains(` ${search}`, sql`' ' || u.name`)})
    select student_id from (
      select student_id, user_id from access.guardians where user_id in (select id from adults)
      union select student_id, user_id from guardianships where user_id in (select id from adults)
      except select student_id, user_id from restrictions
    ) family)`;
}

/** The page is chosen first, so that only its rows look up their classes and guardians. */
async function pageWhere(db: Db, actor: Actor, matches: RawBuilder<boolean>, offset: number): Promise<StudentsPage> {
  const schools = administeredSchools(actor);
  const { rows } = await sql<StudentRecord & { total: number }>`
    select st.id, st.first_name, st.last_initial, st.grade, st.sis_id, st.left_at is not null as withdrawn, st.total,
      (select name from schools where id = st.school_id) as school_name,
      (select coalesce(json_agg(json_build_object('id', c.id, 'name', c.name) order by c.name), '[]')
        from access.enrolled e join classes c on c.id = e.class_id
        where e.student_id = st.id and c.archived_at is null and c.school_id in ${schools}) as classes,
      (select coalesce(json_agg(json_build_object('id', u.id, 'name', u.name, 'joined', not u.awaited, 'identifier', ${identifierOf('u')}) order by u.name), '[]')
        from users u where u.id = any (array(
          select user_id from access.guardians where student_id = st.id union select user_id from guardianships where student_id = st.id
          except select user_id from restrictions where student_id = st.id
        ))) as guardians
    from (
      select st.*, count(*) over () as total, lower(unaccent(st.first_name)) as sort_name from students st
      where st.id = any (array${keptBy(actor)}) and ${matches}
      order by sort_name, st.last_initial, st.id limit ${sql.lit(pageSizes.table)} offset ${offset}
    ) st order by sort_name, st.last_initial, st.id`.execute(db);
  return tableOf(rows);
}

/** A search that names no student is tried on their guardians. */
export async function studentsPage(
  db: Db,
  actor: Actor,
  { search, offset = 0 }: Query<'GET /api/students'>,
): Promise<StudentsPage> {
  if (!search) return pageWhere(db, actor, sql`st.left_at is null`, offset);
  const named = await pageWhere(db, actor, isNamed(search), offset);
  return named.total > 0 ? named : pageWhere(db, actor, hasGuardianNamed(search), offset);
}
