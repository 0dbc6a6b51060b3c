import type { ImportPlan } from '@classroom/contract/rosters';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { recogniseCorrections } from './corrections';
import { Refused } from './read/refusal';
import { summary } from './summary';

// The difference between what is staged and what is stored, as temporary tables. The preview counts them and
// applying writes them, so the two cannot disagree. Values are literals, because a prepared statement would
// outlive the tables that it names.

export type Import = Selectable<Tables['imports']>;

/** A student system's ids are trusted. A sheet's are not, and it has none for guardians. */
const isSheet = (source: string | null): boolean => source !== 'oneroster' && source !== 'clever';

const unresolved = (kind: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`s.state = 'present' and ${kind} and not exists (select from ids i where i.kind = s.kind and i.key = s.key)`;

function table(name: string, query: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`create temp table ${sql.table(name)} on commit drop as ${query}; analyze ${sql.table(name)}`;
}

/**
 * Keys that stood for someone else. A student with no id is known by name within one class, and next year's class may
 * have the same name and a namesake. The key of a guardian with no email ends in the child's.
 */
function outlivedKeys(importId: string): RawBuilder<unknown> {
  return sql`
    with namesakes as (
      select s.key from staged s join ids i on i.kind = s.kind and i.key = s.key
      left join import_pairs p on p.import_id = ${sql.lit(importId)} and p.kind = 'enrollment' and p.b = s.key
      left join ids class on class.kind = 'class' and class.key = p.a
      left join enrollments e on e.class_id = class.id and e.student_id = i.id
      where s.kind = 'student' and s.state = 'present' and s.sis_id is null and e.student_id is null and (
        p.b is not null
        or exists (select from enrollments past join classes c on c.id = past.class_id where past.student_id = i.id and c.archived_at is not null))
    )
    select 'student' as kind, key from namesakes
    union all select kind, key from ids where kind = 'guardian' and split_part(key, ' ', 2) in (table namesakes)`;
}

/** `ids`: our id for each of the source's keys that we know. */
function knownKeys({ id, districtId, source, classId }: Import): RawBuilder<unknown>[] {
  const [district, own] = [sql.lit(districtId), sql`${sql.lit(classId)}::uuid`];
  return [
    table('staged', sql`select * from import_records where import_id = ${sql.lit(id)}`),
    table(
      'ids',
      sql`select r.kind, r.key, r.record_id as id, false as is_new from roster_records r
          where r.district_id = ${district} and r.source = ${sql.lit(source)}
            and not exists (select from classes c where c.id = r.record_id and c.archived_at is not null)`,
    ),
    // A school or class that was made by hand is recognised by its name. People never are.
    sql`insert into ids
        select s.kind, s.key, coalesce(same.id, gen_random_uuid()), same.id is null
        from (select *, count(*) over (partition by lower(name)) as namesakes from staged where kind = 'school') s
        left join lateral (
          select sc.id from schools sc
          where sc.district_id = ${district} and case
            when ${own} is not null then sc.id = (select school_id from classes where id = ${own})
            else lower(sc.name) = lower(s.name) and s.namesakes = 1 and sc.id not in (select id from ids where kind = 'school') end
          limit 1
        ) same on true
        where ${unresolved(sql`true`)};
        analyze ids`,
    sql`insert into ids
        select distinct on (s.key) s.kind, s.key, c.id, false from staged s
        join ids school on school.kind = 'school' and school.key = s.school_key
        join classes c on c.school_id = school.id and c.archived_at is null
          and case when ${own} is not null then c.id = ${own} else ${sql.lit(source === 'sheet')} and lower(c.name) = lower(s.name) end
        where ${unresolved(sql`s.kind = 'class'`)};
        analyze ids`,
    table('outlived', source === 'sheet' ? outlivedKeys(id) : sql`select kind, key from ids where false`),
    sql`delete from ids i using outlived o where o.kind = i.kind and o.key = i.key`,
    // A student whom another of the district's imports brought in, or who changed school, has the same id and name.
    sql`insert into ids
        select s.kind, s.key, (array_agg(st.id))[1], false from staged s
        join students st on st.district_id = ${district} and st.sis_id = s.sis_id and lower(st.first_name) = lower(s.name) and st.last_initial = s.initial
        where ${own} is null and ${unresolved(sql`s.kind = 'student'`)}
          and st.id in (select record_id from roster_records where kind = 'student' and source not like 'class:%')
          and not exists (select from ids i join staged twin on twin.kind = i.kind and twin.key = i.key where i.id = st.id)
        group by 1, 2 having count(*) = 1`,
    table('corrected', sql`select key, id, key as former_key from ids where false`),
  ];
}

/** `records`, `pairs` and `scopes`: what is staged, by our ids. */
function stagedByIds({ id, districtId, source }: Import): RawBuilder<unknown>[] {
  return [
    sql`insert into ids select s.kind, s.key, gen_random_uuid(), true from staged s where ${unresolved(sql`true`)}; analyze ids`,
    table(
      'records',
      sql`select s.*, i.id, i.is_new, school.id as school_id, known.email as former_email from staged s
          join ids i on i.kind = s.kind and i.key = s.key
          left join corrected on s.kind = 'guardian' and corrected.key = s.key
          left join roster_records known on known.district_id = ${sql.lit(districtId)} and known.source = ${sql.lit(source)}
            and known.kind = s.kind and known.key = coalesce(corrected.former_key, s.key)
          left join ids school on school.kind = 'school' and school.key = s.school_key`,
    ),
    table(
      'pairs',
      sql`select p.kind, a.id as a, b.id as b, min(p.state) as state from import_pairs p
          join (values ('enrollment', 'class', 'student'), ('teaching', 'class', 'teacher'), ('guardianship', 'student', 'guardian'))
            ends (kind, a, b) on ends.kind = p.kind
          join ids a on a.kind = ends.a and a.key = p.a
          join ids b on b.kind = ends.b and b.key = p.b
          where p.import_id = ${sql.lit(id)} group by 1, 2, 3`,
    ),
    table(
      'scopes',
      sql`select distinct s.covers, coalesce(c.id, i.id) as id from import_scopes s
          join ids i on i.kind = s.kind and i.key = s.key
          left join classes c on s.kind = 'school' and c.school_id = i.id
          where s.import_id = ${sql.lit(id)}`,
    ),
  ];
}

/**
 * Of the pairs that this source brought in earlier, those to withdraw: not stated again, not in doubt, and either
 * removed in so many words or missing from a list that claims to be whole. Joins, since `or exists` would be quadratic.
 */
function dropped(kind: string, personKind: string, current: RawBuilder<unknown>): RawBuilder<unknown> {
  const statesOf = (recordKind: string): RawBuilder<unknown> =>
    sql`(select id, min(state) as state from records where kind = ${sql.lit(recordKind)} group by id)`;
  return sql`
    select held.a, held.b from (${current}) held (a, b)
    left join pairs p on p.kind = ${sql.lit(kind)} and p.a = held.a and p.b = held.b
    left join ${statesOf(kind === 'guardianship' ? 'student' : 'class')} first on first.id = held.a
    left join ${statesOf(personKind)} second on second.id = held.b
    left join scopes whole_a on whole_a.covers = ${sql.lit(kind)} and whole_a.id = held.a
    left join scopes whole_b on whole_b.covers = ${sql.lit(kind)} and whole_b.id = held.b
    left join scopes everyone on everyone.covers = 'people' and everyone.id = held.a
    where coalesce(p.state, 'removed') = 'removed'
      and first.state is distinct from 'unsure' and second.state is distinct from 'unsure'
      and (p.state = 'removed' or 'removed' in (first.state, second.state)
        or whole_a.id is not null or whole_b.id is not null or (everyone.id is not null and second.id is null))`;
}

function differences(source: string | null): RawBuilder<unknown>[] {
  const ours = sql`imported_from = ${sql.lit(source)}`;
  const inCurrentClass = sql`class_id in (select id from ids where kind = 'class')`;
  const added = (kind: string, stored: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`select a, b from pairs where kind = ${sql.lit(kind)} and state = 'present' except ${stored}`;
  const held = sql`select class_id, student_id from enrollments where ended_at is null`;
  return [
    table('held_enrollments', sql`${held} and ${ours} and ${inCurrentClass}`),
    table('new_enrollments', added('enrollment', sql`${held} and ${inCurrentClass}`)),
    table('dropped_enrollments', dropped('enrollment', 'student', sql`table held_enrollments`)),
    table(
      'left_students',
      sql`select b from dropped_enrollments except select b from new_enrollments except
          select e.student_id from access.enrolled e join classes c on c.id = e.class_id and c.archived_at is null
          where e.student_id in (select b from dropped_enrollments)
            and not exists (select from dropped_enrollments d where d.a = e.class_id and d.b = e.student_id)`,
    ),
    table(
      'dropped_teaching',
      dropped(
        'teaching',
        'teacher',
        sql`select class_id, user_id from class_teachers where ${ours} and ${inCurrentClass}`,
      ),
    ),
    table(
      'held_guardianships',
      sql`select student_id, user_id from guardianships where ${ours} and student_id in (select id from ids where kind = 'student')`,
    ),
    table('dropped_guardianships', dropped('guardianship', 'guardian', sql`table held_guardianships`)),
    // Once someone has joined, their name and language are their own.
    table(
      'changed',
      sql`select r.* from records r
          left join schools sc on r.kind = 'school' and sc.id = r.id
          left join classes c on r.kind = 'class' and c.id = r.id
          left join students s on r.kind = 'student' and s.id = r.id
          left join users u on r.kind in ('teacher', 'guardian') and u.id = r.id and u.awaited
          where r.state = 'present' and (
            lower(coalesce(sc.name, c.name)) <> lower(r.name) and ${sql.lit(!isSheet(source))}
            or not r.is_new and r.email <> coalesce(r.former_email, '')
            or (s.first_name, s.last_initial) <> (r.name, r.initial)
            or s.id is not null and (s.grade, s.sis_id, s.school_id)
              is distinct from (coalesce(r.grade, s.grade), coalesce(r.sis_id, s.sis_id), coalesce(r.school_id, s.school_id))
            or (u.name, u.language) <> (r.name, coalesce(r.language, u.language)))`,
    ),
  ];
}

/**
 * A sheet's ids may be row numbers, and renaming would hand one child's family and points to another. A first name that
 * is corrected keeps its first two letters and its initial.
 */
async function refuseReusedIds(tx: Db): Promise<void> {
  const start = (name: string): RawBuilder<string> => sql`left(folded(${sql.ref(name)}), 2)`;
  const { rows } = await sql<{ who: string }>`
    select concat(r.sis_id, ': ', s.first_name, ' ', s.last_initial, ' → ', r.name, ' ', r.initial) as who
    from changed r join students s on r.kind = 'student' and s.id = r.id
    where ${start('s.firstName')} <> ${start('r.name')}
      or (folded(s.first_name) <> folded(r.name) and s.last_initial <> r.initial)
    order by r.sis_id limit 1`.execute(tx);
  if (rows[0]) throw new Refused('id_reused', rows[0].who);
}

/** Leaves the temporary tables in `tx` for `applyPlan`. */
export async function makePlan(tx: Db, job: Import, onProgress: (fraction: number) => void): Promise<ImportPlan> {
  // Staged rows are too new for the planner to know their number, and every join here is of whole tables.
  await sql`set local work_mem = '64MB'; analyze import_pairs, import_scopes`.execute(tx);
  for (const statement of knownKeys(job)) await statement.execute(tx);
  if (isSheet(job.source)) await recogniseCorrections(tx, job);
  const rest = [...stagedByIds(job), ...differences(job.source)];
  for (const [done, statement] of rest.entries()) {
    onProgress((done + 1) / (rest.length + 1));
    await statement.execute(tx);
  }
  if (isSheet(job.source)) await refuseReusedIds(tx);
  const [plan] = (await summary.execute(tx)).rows;
  if (!plan) throw new Error('The summary has no row');
  return plan;
}
