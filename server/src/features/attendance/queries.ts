import type { AttendanceNote } from '@classroom/contract/attendance';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { dayIn } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { alphabetical } from '../../platform/database/paging';
import { notFound } from '../../platform/http/route';
import { childrenAmong } from '../accounts/children';

/** `which` speaks of the note `n`. One that was withdrawn stays listed only if the office had already acted on it. */
export async function loadNotes(db: Db, actor: Actor, which: RawBuilder<unknown>): Promise<AttendanceNote[]> {
  const { rows } = await sql<Omit<AttendanceNote, 'can'>>`
    select n.id, n.kind, n.day, n.time, n.reason, n.pickup_by, n.created_at, n.withdrawn, author.name as author_name,
      clerk.name as confirmed_by, ${childrenAmong(sql`(n.student_id)`)} -> 0 as child,
      array(select c.name from access.enrolled e join classes c on c.id = e.class_id
        where e.student_id = n.student_id and c.school_id = n.school_id and c.archived_at is null
          and (${actor.role !== 'parent'}) order by c.name) as class_names
    from attendance_notes n
    join students s on s.id = n.student_id
    join users author on author.id = n.author_id
    left join users clerk on clerk.id = n.confirmed_by
    where ${which} and (not n.withdrawn or (n.confirmed_by is not null and ${actor.role !== 'parent'}))
      and exists (select from access.note_readers r where r.note_id = n.id and ${isActor('r', actor)})
    order by n.day, ${alphabetical('s.firstName')}, n.created_at`.execute(db);
  const atDesk = actor.role === 'office' || actor.role === 'principal';
  return rows.map((note) => ({
    ...note,
    can: { confirm: atDesk && note.confirmedBy === null, withdraw: actor.role === 'parent' },
  }));
}

export async function accessNote(db: Db, actor: Actor, noteId: string): Promise<AttendanceNote> {
  const [note] = await loadNotes(db, actor, sql`n.id = ${noteId}`);
  if (!note) throw notFound();
  return note;
}

/** The schools whose notes someone reads or writes, and the day that it is there. */
export async function schoolDayOf({ db, clock }: App, actor: Actor): Promise<{ schoolIds: string[]; today: string }> {
  const own =
    actor.role === 'parent'
      ? db.selectFrom('access.schoolFamilies').select('schoolId').where('userId', '=', actor.userId)
      : db.selectFrom('access.roles as r').select('r.schoolId').where(isActor('r', actor));
  const schools = await db
    .selectFrom('schools')
    .select(['id', 'timeZone'])
    .where(sql<boolean>`id in ${own}`)
    .orderBy('id')
    .execute();
  if (schools.length === 0) throw notFound();
  return { schoolIds: schools.map(({ id }) => id), today: dayIn(clock.now(), schools[0]?.timeZone) };
}

/** A child of this parent's, with the school that keeps their attendance. */
export async function accessChild(
  db: Db,
  actor: Actor,
  studentId: string,
): Promise<{ firstName: string; schoolId: string; timeZone: string }> {
  if (actor.role !== 'parent') throw notFound();
  return db
    .selectFrom('access.schoolFamilies as f')
    .innerJoin('students as st', 'st.id', 'f.studentId')
    .innerJoin('schools as s', 's.id', 'f.schoolId')
    .where('f.userId', '=', actor.userId)
    .where('f.studentId', '=', studentId)
    .select(['st.firstName', 's.id as schoolId', 's.timeZone'])
    .orderBy(sql`s.id is distinct from st.school_id`)
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
}
