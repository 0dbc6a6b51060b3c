import type { Body } from '@classroom/contract/api';
import { sql } from 'kysely';
import { audit, auditEach } from '../../platform/audit';
import { announceAccess } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { accessRoster, requireCurrent } from '../joining/access';
import { proposeLinks, recordGuardians } from '../joining/records';
import { announceRoster } from '../joining/roster';
import { enroll, withdrawStudents } from '../joining/students';
import { administeredSchools, requireAdministration } from '../schools/access';
import { accessStudents } from './records';

/** Takes students out of their current classes in the actor's schools: all of those, or the ones named. */
async function leaveClasses(change: Change, actor: Actor, studentIds: string[], only?: string[]): Promise<void> {
  const { rows } = await sql<{ classId: string; studentId: string }>`
    select e.class_id, e.student_id from access.enrolled e join classes c on c.id = e.class_id
    where e.student_id = any (${studentIds}::uuid[]) and c.archived_at is null and c.school_id in ${administeredSchools(actor)}
      and ${only ? sql`c.id = any (${only}::uuid[])` : sql`true`}`.execute(change.tx);
  await withdrawStudents(change, rows);
  for (const classId of new Set(rows.map((row) => row.classId))) announceRoster(change, classId);
}

export async function moveStudents(
  change: Change,
  actor: Actor,
  { studentIds, classId, leaveClassIds }: Body<'POST /api/students/move'>,
): Promise<void> {
  const { tx } = change;
  requireAdministration(actor);
  await accessStudents(tx, actor, studentIds);
  const { schoolId } = requireCurrent(await accessRoster(tx, actor, classId));
  const ids = [...new Set(studentIds)];
  await recordGuardians(change, sql`select unnest(${ids}::uuid[])`);
  await enroll(tx, classId, ids);
  await leaveClasses(
    change,
    actor,
    ids,
    leaveClassIds.filter((id) => id !== classId),
  );
  await tx.updateTable('students').set({ schoolId }).where('id', 'in', ids).execute();
  await proposeLinks(change, sql`${classId}::uuid`);
  announceRoster(change, classId);
  for (const { userId } of await tx
    .selectFrom('guardianships')
    .select('userId')
    .where('studentId', 'in', ids)
    .execute())
    announceAccess(change, userId);
  await auditEach(
    change,
    ids.map((subjectId) => ({ actorId: actor.userId, action: 'student_moved', subjectId, details: { classId } })),
  );
}

/** The record and its guardians stay, so that moving the student into a class brings them back. */
export async function withdrawFromSchool(change: Change, actor: Actor, studentId: string): Promise<void> {
  const { tx, now } = change;
  await accessStudents(tx, actor, [studentId]);
  await recordGuardians(change, sql`${studentId}::uuid`);
  await leaveClasses(change, actor, [studentId]);
  await sql`
    update students set left_at = ${now} where id = ${studentId} and not exists (
      select from access.enrolled e join classes c on c.id = e.class_id and c.archived_at is null where e.student_id = ${studentId}
    )`.execute(tx);
  await audit(change, { actorId: actor.userId, action: 'student_withdrawn', subjectId: studentId });
}
