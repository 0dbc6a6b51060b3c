import { limits } from '@classroom/contract/limits';
import type { ImportPlan } from '@classroom/contract/rosters';
import { type RawBuilder, sql } from 'kysely';

// What a preview says, read from the tables that `makePlan` leaves.

/** A school that would lose more than this share of its imported enrollments or guardians, and this many, needs a confirmation. */
const HARD_HIT = { share: 0.1, atLeast: 5 };
const MOST_LISTED = sql.lit(limits.importListed);

function countsByKind(rows: RawBuilder<unknown>): RawBuilder<unknown> {
  const plurals = {
    school: 'schools',
    class: 'classes',
    teacher: 'teachers',
    student: 'students',
    guardian: 'guardians',
  };
  const counts = Object.entries(plurals).map(
    ([kind, plural]) => sql`${sql.lit(plural)}, count(*) filter (where kind = ${sql.lit(kind)})`,
  );
  return sql`(select jsonb_build_object(${sql.join(counts)}) from ${rows})`;
}

/** A name with its initial, if it has one. */
function shown(name: string, initial: string): RawBuilder<string> {
  return sql`(${sql.ref(name)} || coalesce(' ' || nullif(${sql.ref(initial)}, '') || '.', ''))`;
}

const firstNew = (kind: string): RawBuilder<unknown> =>
  sql`(select kind, id, name, initial, school_id from records where is_new and kind = ${sql.lit(kind)} order by name, initial, key limit ${MOST_LISTED})`;

/** A teacher's sheet names its class and school by id, so a stored name comes first. */
const additions = sql`
  with listed as (${sql.join(['school', 'class', 'teacher', 'student', 'guardian'].map(firstNew), sql` union all `)}),
  homes as (select b as id, a as home from pairs where state = 'present' and b in (select id from listed)
    union all select id, school_id from listed where kind = 'class'),
  names as (
    select distinct r.id, coalesce(c.name, sc.name, ${shown('r.name', 'r.initial')}) as name from records r
    left join classes c on c.id = r.id left join schools sc on sc.id = r.id where r.id in (select home from homes)
  )
  select l.kind, ${shown('l.name', 'l.initial')} as name, coalesce(string_agg(n.name, ', ' order by n.name), '') as within
  from listed l left join homes h on h.id = l.id left join names n on n.id = h.home group by l.kind, l.id, 2
  union all (
    select distinct 'enrollment', ${shown('s.firstName', 's.lastInitial')}, coalesce(c.name, r.name) from new_enrollments e
    join students s on s.id = e.b left join classes c on c.id = e.a left join records r on r.id = e.a
    order by 2, 3 limit ${MOST_LISTED}
  )
  order by 1, 2, 3`;

const changes = sql`
  select r.kind, ${shown('r.name', 'r.initial')} as name, f.field, coalesce(f.was, '') as was, f.now,
    coalesce(not u.awaited, false) as joined
  from (select * from changed order by kind, name, initial, key limit ${MOST_LISTED}) r
  left join schools sc on sc.id = r.id left join classes c on c.id = r.id
  left join students s on s.id = r.id left join users u on u.id = r.id
  left join schools former on former.id = s.school_id,
  lateral (values
    ('name', coalesce(sc.name, c.name, u.name, ${shown('s.firstName', 's.lastInitial')}),
      case when u.awaited is not false then ${shown('r.name', 'r.initial')} end),
    ('grade', s.grade, r.grade),
    ('studentId', s.sis_id, r.sis_id),
    ('school', former.name, case when s.id is not null and s.school_id is distinct from r.school_id
      then (select min(name) from records where kind = 'school' and id = r.school_id) end),
    ('language', u.language, case when u.awaited then r.language end),
    ('email', r.former_email, r.email)
  ) f (field, was, now)
  where f.now is not null and f.now is distinct from f.was order by 1, 2, 3`;

export const summary = sql<ImportPlan>`
  select
    ${countsByKind(sql`records where is_new`)} || jsonb_build_object('enrollments', (select count(*) from new_enrollments)) as added,
    ${countsByKind(sql`changed`)} as changed,
    (select coalesce(json_agg(a), '[]') from (${additions}) a) as additions,
    (select coalesce(json_agg(c), '[]') from (${changes}) c) as changes,
    json_build_object(
      'enrollments', (select count(*) from dropped_enrollments),
      'teaching', (select count(*) from dropped_teaching),
      'guardians', (select count(*) from dropped_guardianships),
      'students', (select count(*) from left_students)
    ) as withdrawn,
    (select coalesce(json_agg(w), '[]') from (
      select ${shown('s.firstName', 's.lastInitial')} as student_name, c.name as class_name
      from dropped_enrollments d join students s on s.id = d.b join classes c on c.id = d.a order by 2, 1 limit ${MOST_LISTED}
    ) w) as withdrawals,
    (select coalesce(json_agg(h), '[]') from (
      select sc.name as school_name, what, losing, of from (
        select c.school_id, 'enrollments' as what, count(d.a) as losing, count(*) as of from held_enrollments e
        join classes c on c.id = e.class_id
        left join dropped_enrollments d on d.a = e.class_id and d.b = e.student_id group by 1
        union all
        select s.school_id, 'guardians', count(d.a), count(*) from held_guardianships g
        join students s on s.id = g.student_id
        left join dropped_guardianships d on d.a = g.student_id and d.b = g.user_id group by 1
      ) losses join schools sc on sc.id = losses.school_id
      where losing >= ${sql.lit(HARD_HIT.atLeast)} and losing > of * ${sql.lit(HARD_HIT.share)} order by 1, 2
    ) h) as hard_hit`;
