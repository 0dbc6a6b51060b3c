import type { Child } from '@classroom/contract/fields';
import { announceAccess, endLogins } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { barredStudents } from '../custody/barred';
import type { SchoolClass } from './access';

/** Never one whom the actor is barred from. */
export function accessEnrolledStudent(
  db: Db,
  actor: Actor,
  { id: classId }: SchoolClass,
  studentId: string,
): Promise<Child> {
  return db
    .selectFrom('access.enrolled as e')
    .innerJoin('students as s', 's.id', 'e.studentId')
    .where('e.classId', '=', classId)
    .where('e.studentId', '=', studentId)
    .where('e.studentId', 'not in', barredStudents(actor))
    .select(['s.id', 's.firstName', 's.lastInitial'])
    .executeTakeFirstOrThrow(notFound);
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
export async function withdrawStudent(change: Change, classId: string, studentId: string): Promise<void> {
  const { tx, now } = change;
  const losing = await tx
    .selectFrom('access.classMembers')
    .select(['userId', 'role'])
    .where('classId', '=', classId)
    .where('studentId', '=', studentId)
    .execute();
  await tx
    .updateTable('enrollments')
    .set({ endedAt: now })
    .where('classId', '=', classId)
    .where('studentId', '=', studentId)
    .execute();
  await tx
    .deleteFrom('parentLinks')
    .where('classId', '=', classId)
    .where('studentId', '=', studentId)
    .where((eb) => eb('status', '=', 'approved').or(eb.and({ status: 'pending', fromRecords: true })))
    .execute();
  for (const { userId } of losing) announceAccess(change, userId);

  const elsewhere = await tx
    .selectFrom('access.enrolled as e')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .select('c.id')
    .where('e.studentId', '=', studentId)
    .where('c.archivedAt', 'is', null)
    .executeTakeFirst();
  if (elsewhere) return;
  await tx.deleteFrom('studentCodes').where('studentId', '=', studentId).execute();
  for (const { userId, role } of losing) if (role === 'student') await endLogins(change, userId);
}
