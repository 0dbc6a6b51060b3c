import type { Query, Reply } from '@classroom/contract/api';
import type { ClassSummary } from '@classroom/contract/joining';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { contains } from '../../platform/database/paging';
import { lookUp } from '../../platform/database/prepared';
import { notFound } from '../../platform/http/route';
import { type Counted, directoryOf, directoryPage, type Filter, mentions } from '../schools/directory';

type ClassQuery = Query<'GET /api/classes'>;

/** The teachers `u` of the class `c`. Given only the class, the planner may read every school's staff. */
const teachers = sql`class_teachers t join users u on u.id = t.user_id
  where t.class_id = c.id and ${lookUp(sql`access.teachers where class_id = t.class_id and user_id = t.user_id`)}`;

const order = sql`c.sort_name, c.id`;

function byClassSchoolOrTeacher(search: string): Filter {
  const isNamed = mentions(search, 'c.searchText', 'c.schoolText');
  return {
    shortlist: sql`${isNamed} or c.id in (
      select t.class_id from class_teachers t join memberships m on m.user_id = t.user_id
      where m.sort_name is not null and ${mentions(search, 'm.searchText')}
    )`,
    matches: sql`${isNamed} or ${lookUp(sql`${teachers} and ${contains(search, 'u.name')}`)}`,
  };
}

function pageFor(actor: Actor, { search, offset, year }: ClassQuery): RawBuilder<unknown> {
  return directoryPage(actor, {
    from: sql`(
      select c.*, s.name as school_name, s.search_text as school_text from classes c left join schools s on s.id = c.school_id
      where c.archived_at is ${year === 'past' ? sql`not null` : sql`null`}
    )`,
    as: 'c',
    visible: sql`(select staff.class_id from access.class_staff staff where ${isActor('staff', actor)})`,
    ...(search && byClassSchoolOrTeacher(search)),
    order,
    offset,
  });
}

export async function classesPage(db: Db, actor: Actor, query: ClassQuery): Promise<Reply<'GET /api/classes'>> {
  if (actor.role === 'parent' || actor.role === 'student') throw notFound();
  const { rows } = await sql<Counted<ClassSummary>>`
    select c.id, c.name, c.school_name, c.archived_at is not null as archived, c.total,
      array(select u.name from ${teachers} order by u.sort_name) as teacher_names,
      (select count(*) from access.enrolled e where e.class_id = c.id) as student_count,
      (select count(*) from parent_links l where l.class_id = c.id and l.status = 'pending') as pending_count
    from ${pageFor(actor, query)} c order by ${order}`.execute(db);
  const overall = await db
    .selectNoFrom([
      sql<boolean>`exists ${pageFor(actor, { year: 'past' })}`.as('hasPast'),
      sql<number>`(select count(*) from (
        select id from parent_links where status = 'pending'
          and class_id in (select staff.class_id from access.class_staff staff where staff.manages and ${isActor('staff', actor)})
        union select o.link_id from access.link_offices o where ${isActor('o', actor)}
      ) waiting)`.as('pendingTotal'),
    ])
    .executeTakeFirstOrThrow();
  return { ...directoryOf(rows, query.offset), ...overall };
}
