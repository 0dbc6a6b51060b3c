import type { Child } from '@classroom/contract/fields';
import { sql } from 'kysely';
import { announceAccess } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { barredStudents } from '../custody/barred';
import type { SchoolClass } from './access';

/** The class's students, without any whom the actor is barred from. */
export function enrolledStudents(db: Db, actor: Actor, { id: classId }: SchoolClass): Promise<Child[]> {
  return db
    .selectFrom('access.enrolled as e')
    .innerJoin('students as s', 's.id', 'e.studentId')
    .where('e.classId', '=', classId)
    .where('e.studentId', 'not in', barredStudents(actor))
    .select(['s.id', 's.firstName', 's.lastInitial'])
    .execute();
}

export async function accessEnrolledStudent(
  db: Db,
  actor: Actor,
  schoolClass: SchoolClass,
  studentId: string,
): Promise<Child> {
  const student = (await enrolledStudents(db, actor, schoolClass)).find(({ id }) => id === studentId);
  if (!student) throw notFound();
  return student;
}

export async function enroll(tx: Db, classId: string, studentIds: string[]): Promise<void> {
  if (studentIds.length === 0) return;
  await tx
    .insertInto('enrollments')
    .values(studentIds.map((studentId) => ({ classId, studentId })))
    .onConflict((conflict) => conflict.columns(['classId', 'studentId']).doUpdateSet({ endedAt: null }))
    .execute();
  await tx
    .updateTable('students')
    .set({ leftAt: null })
    .where('id', 'in', studentIds)
    .where('leftAt', 'is not', null)
    .execute();
}

export async function addStudents(
  tx: Db,
  { id: classId, districtId, schoolId }: SchoolClass,
  students: Child[],
): Promise<void> {
  const added = await tx
    .insertInto('students')
    .values(students.map((student) => ({ ...student, districtId, schoolId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  // New records only: naming the id of another class's student must not enroll them here.
  await enroll(
    tx,
    classId,
    added.map((student) => student.id),
  );
}

/** The links end too, so that enrolling the child again does not quietly let the same adults back in. */
export async function withdrawStudents(
  change: Change,
  enrollments: { classId: string; studentId: string }[],
): Promise<void> {
  const { tx, now } = change;
  const classIds = enrollments.map(({ classId }) => classId);
  const studentIds = enrollments.map(({ studentId }) => studentId);
  const leaving = sql`unnest(${classIds}::uuid[], ${studentIds}::uuid[]) leaving (class_id, student_id)`;
  const isLeaving = sql`(class_id, student_id) in (select * from ${leaving})`;

  const { rows: losing } = await sql<{ userId: string }>`
    select distinct m.user_id from ${leaving}, lateral (
      select distinct user_id from access.class_members where class_id = leaving.class_id and student_id = leaving.student_id
    ) m`.execute(tx);
  for (const { userId } of losing) announceAccess(change, userId);

  await sql`update enrollments set ended_at = ${now} where ${isLeaving}`.execute(tx);
  await sql`
    delete from parent_links where ${isLeaving} and (status = 'approved' or status = 'pending' and from_records)
  `.execute(tx);
  await sql`
    with classless as (
      select student_id from ${leaving} where not exists (
        select from access.enrolled e join classes c on c.id = e.class_id and c.archived_at is null where e.student_id = leaving.student_id
      )
    ), codes as (delete from student_codes where student_id in (table classless))
    delete from logins where user_id in (select user_id from access.roles where student_id in (table classless))
  `.execute(tx);
}
