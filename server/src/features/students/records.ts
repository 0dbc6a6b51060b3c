import type { Query, Reply } from '@classroom/contract/api';
import type { StudentRecord } from '@classroom/contract/students';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { contains } from '../../platform/database/paging';
import { lookUp } from '../../platform/database/prepared';
import { notFound } from '../../platform/http/route';
import { identifierOf } from '../accounts/users';
import { administeredSchools } from '../schools/access';
import { bySearch, type Counted, directoryOf, directoryPage, type Filter, mentions } from '../schools/directory';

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

/** The guardians `u` of the student `st`. */
const guardians = sql`users u where u.id = any (array(
  select user_id from access.guardians where student_id = st.id union select user_id from guardianships where student_id = st.id
  except select user_id from restrictions where student_id = st.id
))`;

const order = sql`st.sort_name, st.last_initial, st.id`;

/** Only the initial is kept, so "Ana Reyes" and "Reyes, Ana" are "Ana R". A Chinese name may start with the family's. */
function spellingsOf(search: string): string[] {
  const shortened = search.replace(/^(\p{L})[^,]*, ?(.+)$/u, '$2 $1').replace(/^(.+ \p{L})[\p{L}\p{M}'’-]*\.?$/u, '$1');
  return [...new Set([shortened, shortened.replace(/^(\p{sc=Han})(\p{sc=Han}+)$/u, '$2 $1')])];
}

/** From the start of a word, or looking for an Ana would list every Dana's children. */
function byGuardian(search: string): Filter {
  const word = ` ${search}`;
  return {
    shortlist: sql`st.id in (
      with adults as (select id from users u where ${mentions(word, 'u.searchText')})
      select student_id from parent_links where parent_id = any (array(table adults))
      union all select student_id from guardianships where user_id = any (array(table adults))
    )`,
    matches: lookUp(sql`${guardians} and ${contains(word, sql`' ' || u.name`)}`),
  };
}

/** The page is chosen first, so that only its rows look up their classes and guardians. */
async function pageWhere(db: Db, actor: Actor, filter: Filter, offset?: number): Promise<StudentsPage> {
  const page = directoryPage(actor, {
    from: sql`students`,
    as: 'st',
    visible: keptBy(actor),
    order,
    offset,
    ...filter,
  });
  const { rows } = await sql<Counted<StudentRecord>>`
    select st.id, st.first_name, st.last_initial, st.grade, st.sis_id, st.left_at is not null as withdrawn, st.total,
      (select name from schools where id = st.school_id) as school_name,
      (select coalesce(json_agg(json_build_object('id', c.id, 'name', c.name) order by c.name), '[]')
        from access.enrolled e join classes c on c.id = e.class_id
        where e.student_id = st.id and c.archived_at is null and c.school_id = any (array${administeredSchools(actor)})) as classes,
      (select coalesce(json_agg(json_build_object('id', u.id, 'name', u.name, 'joined', not u.awaited, 'identifier', ${identifierOf('u')}) order by u.name), '[]')
        from ${guardians}) as guardians
    from ${page} st order by ${order}`.execute(db);
  return directoryOf(rows, offset);
}

/** A search that names no student is tried on their guardians. */
export async function studentsPage(
  db: Db,
  actor: Actor,
  { search, offset }: Query<'GET /api/students'>,
): Promise<StudentsPage> {
  if (!search) return pageWhere(db, actor, { matches: sql`st.left_at is null` }, offset);
  for (const spelling of spellingsOf(search)) {
    const named = await pageWhere(db, actor, bySearch(spelling, 'st.searchText'), offset);
    if (named.items.length > 0) return named;
  }
  return pageWhere(db, actor, byGuardian(search), offset);
}
