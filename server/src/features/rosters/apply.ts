import { CLASS_CODE_LENGTH } from '@classroom/contract/codes';
import { sql } from 'kysely';
import { announceAccess } from '../../platform/auth/logins';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { randomCode } from '../joining/classes';
import { proposeLinks, recordGuardians } from '../joining/records';
import { announceRoster } from '../joining/roster';
import type { Import } from './plan';

/** Past this many, an open roster is left to refresh when it is next looked at. */
const MOST_ANNOUNCED = 200;

async function unusedCodes(tx: Db, count: number): Promise<string[]> {
  const taken = new Set((await tx.selectFrom('classes').select('joinCode').execute()).map((row) => row.joinCode));
  const codes = new Set<string>();
  while (codes.size < count) {
    const code = randomCode(CLASS_CODE_LENGTH);
    if (!taken.has(code)) codes.add(code);
  }
  return [...codes];
}

async function writeRecords({ tx, now }: Change, job: Import, newClasses: number): Promise<void> {
  const [district, source, at] = [sql.lit(job.districtId), sql.lit(job.source), sql`${sql.lit(now)}::timestamptz`];
  const codes = sql.lit((await unusedCodes(tx, newClasses)).join(','));
  await sql`
    insert into schools (id, district_id, name, time_zone)
    select id, ${district}, name, (select mode() within group (order by time_zone) from schools where district_id = ${district})
    from records where kind = 'school' and is_new;

    insert into classes (id, school_id, name, join_code, created_at)
    select id, school_id, name, code, ${at}
    from (select *, row_number() over () as n from records where kind = 'class' and is_new) fresh
    join string_to_table(${codes}, ',') with ordinality codes (code, n) using (n);

    insert into students (id, district_id, first_name, last_initial, grade, sis_id, school_id)
    select id, ${district}, name, initial, grade, sis_id, school_id from records where kind = 'student' and is_new;

    -- An awaited person has no way to sign in. Only their invitation or their roster id gives them one.
    insert into users (id, name, language, created_at, awaited)
    select id, name, coalesce(language, 'en'), ${at}, true from records where kind in ('teacher', 'guardian') and is_new;

    delete from roster_records r using (table outlived union all select 'guardian', former_key from corrected) gone
    where r.district_id = ${district} and r.source = ${source} and r.kind = gone.kind and r.key = gone.key;
    insert into roster_records (district_id, source, kind, key, record_id, email)
    select ${district}, ${source}, kind, key, id, email from records where state = 'present'
    except select district_id, source, kind, key, record_id, email from roster_records where district_id = ${district} and source = ${source}
    on conflict (district_id, source, kind, key) do update set record_id = excluded.record_id, email = excluded.email;

    update schools t set name = r.name from changed r where r.kind = 'school' and r.id = t.id;
    update classes t set name = r.name from changed r where r.kind = 'class' and r.id = t.id;
    update users t set name = r.name, language = coalesce(r.language, t.language)
    from changed r where r.kind in ('teacher', 'guardian') and r.id = t.id and t.awaited;
    -- The former address may be a stranger's, and the new one has had no invitation.
    delete from one_time_links l using changed r where l.user_id = r.id and l.purpose = 'claim' and l.email <> r.email;
    update users t set invited_at = null from changed r where r.id = t.id and r.email <> r.former_email;
    update students t set first_name = r.name, last_initial = r.initial, grade = coalesce(r.grade, t.grade),
      sis_id = coalesce(r.sis_id, t.sis_id), school_id = coalesce(r.school_id, t.school_id)
    from changed r where r.kind = 'student' and r.id = t.id;

    -- A position that was ended by hand stays ended.
    insert into memberships (user_id, role, school_id, created_at)
    select user_id, role, school_id, ${at} from (
      select id as user_id, 'teacher' as role, school_id from records where kind = 'teacher' and state = 'present' and school_id is not null
      union select p.b, 'teacher', c.school_id from pairs p join classes c on c.id = p.a where p.kind = 'teaching' and p.state = 'present'
      union select id, 'parent', null from records where kind = 'guardian' and is_new
      except select user_id, role, school_id from memberships
    ) positions;

    analyze students, users, classes
  `.execute(tx);
}

async function writePairs({ tx, now }: Change, job: Import): Promise<void> {
  const [source, at] = [sql.lit(job.source), sql`${sql.lit(now)}::timestamptz`];
  await sql`
    update enrollments e set ended_at = ${at} from dropped_enrollments d where d.a = e.class_id and d.b = e.student_id;
    delete from class_teachers t using dropped_teaching d where d.a = t.class_id and d.b = t.user_id;
    delete from guardianships g using dropped_guardianships d where d.a = g.student_id and d.b = g.user_id;

    -- Deleted and not revoked, so that a child who returns gets pending links again. A teacher's "no" stays.
    delete from parent_links l using dropped_enrollments d
    where d.a = l.class_id and d.b = l.student_id and (l.status = 'approved' or l.status = 'pending' and l.from_records);
    delete from parent_links l using dropped_guardianships d
    where d.a = l.student_id and d.b = l.parent_id and l.from_records and l.status in ('pending', 'approved');

    insert into enrollments (class_id, student_id, imported_from) select a, b, ${source} from new_enrollments order by 1, 2
    on conflict (class_id, student_id) do update set ended_at = null, imported_from = excluded.imported_from;

    insert into class_teachers (class_id, user_id, imported_from)
    select a, b, ${source} from pairs where kind = 'teaching' and state = 'present' on conflict do nothing;

    insert into guardianships (student_id, user_id, imported_from)
    select a, b, ${source} from pairs where kind = 'guardianship' and state = 'present' on conflict do nothing;

    update students set left_at = null where left_at is not null and id in (select b from new_enrollments);
    update students set left_at = ${at} where id in (table left_students);
    delete from student_codes where student_id in (table left_students);
    delete from logins where user_id in (select user_id from memberships where student_id in (table left_students));

    analyze enrollments, guardianships
  `.execute(tx);
}

/** Those who are signed in somewhere and stand to gain or lose a class. Read before the writes, which remove the traces. */
async function affectedUsers(tx: Db): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from logins intersect (
      select m.user_id from dropped_enrollments d,
        lateral (select distinct user_id from access.class_members where class_id = d.a and student_id = d.b) m
      union select b from dropped_teaching
      union select b from dropped_guardianships
      union (select b from pairs where kind = 'teaching')
    )`.execute(tx);
  return rows.map((row) => row.userId);
}

/** Writes what `makePlan` left in this transaction. */
export async function applyPlan(
  change: Change,
  job: Import,
  newClasses: number,
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (const userId of await affectedUsers(change.tx)) announceAccess(change, userId);
  await writeRecords(change, job, newClasses);
  onProgress(0.35);
  // A family that joined with a class code is in no file, and must follow its child all the same.
  await recordGuardians(change, sql`select b from dropped_enrollments`);
  await writePairs(change, job);
  onProgress(0.55);
  await proposeLinks(change, sql`select id from ids where kind = 'class'`);
  onProgress(0.9);
  await sql`analyze parent_links, class_teachers, memberships`.execute(change.tx);
  const { rows: classes } = await sql<{
    id: string;
  }>`select class_id as id from access.class_staff where user_id in (select user_id from logins) intersect select id from ids`.execute(
    change.tx,
  );
  for (const { id } of classes.slice(0, MOST_ANNOUNCED)) announceRoster(change, id);
}
