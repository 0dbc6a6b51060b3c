import { ApiError } from '@classroom/contract/errors';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../platform/audit';
import { announceAccess, endLogins } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { invalidField } from '../../platform/http/validation';
import { enforceRestrictions } from '../custody/enforce';
import { currentClassesOf, proposeLinks, recordGuardians } from '../joining/records';
import { announceRoster } from '../joining/roster';
import { administeredSchools } from '../schools/access';
import { accessStudents } from './records';

/** Each table that names a student, and the columns by which the kept student may have the same row already. */
export const STUDENT_TABLES: Record<string, string[] | null> = {
  enrollments: ['class_id'],
  guardianships: ['user_id'],
  parent_links: ['class_id', 'parent_id', 'status'],
  // One award to the whole class reached both records.
  awards: ['id'],
  answers: ['post_id', 'user_id', 'on_paper'],
  attendance_notes: null,
  signups: null,
  memberships: null,
  student_codes: [],
  record_holds: [],
  restrictions: ['user_id'],
  photo_consents: ['user_id'],
  guardian_history: ['user_id'],
};

function repoint(table: string, same: string[] | null, keptId: string, duplicateId: string): RawBuilder<unknown>[] {
  const name = sql.table(table);
  const alike = (same ?? []).map((column) => sql`and kept.${sql.ref(column)} = d.${sql.ref(column)}`);
  const dropRepeats = sql`delete from ${name} d using ${name} kept where d.student_id = ${duplicateId} and kept.student_id = ${keptId} ${sql.join(alike, sql` `)}`;
  return [
    ...(same ? [dropRepeats] : []),
    sql`update ${name} set student_id = ${keptId} where student_id = ${duplicateId}`,
  ];
}

export async function mergeStudents(change: Change, actor: Actor, keptId: string, duplicateId: string): Promise<void> {
  const { tx, now } = change;
  const both = [keptId, duplicateId];
  await accessStudents(tx, actor, both);
  if (keptId === duplicateId) throw invalidField('duplicateId');
  const { rows: classes } = await sql<{ id: string; isOurs: boolean }>`
    select distinct c.id, c.archived_at is not null or c.school_id in ${administeredSchools(actor)} as is_ours
    from access.enrolled e join classes c on c.id = e.class_id where e.student_id = any (${both}::uuid[])`.execute(tx);
  if (classes.some(({ isOurs }) => !isOurs)) throw new ApiError('other_school_too');

  // The duplicate's own sign-in ends, so that the child has one account.
  const accounts = await tx
    .updateTable('memberships')
    .set({ endedAt: now })
    .where('studentId', '=', duplicateId)
    .where('endedAt', 'is', null)
    .returning('userId')
    .execute();
  for (const { userId } of accounts) await endLogins(change, userId);

  const statements = [
    sql`update enrollments kept set ended_at = case when d.ended_at is not null then kept.ended_at end, imported_from = coalesce(kept.imported_from, d.imported_from)
        from enrollments d where kept.student_id = ${keptId} and d.student_id = ${duplicateId} and d.class_id = kept.class_id`,
    // Of two answers by one guardian, or by the office, the stricter stays.
    sql`with d as (delete from photo_consents where student_id = ${duplicateId} returning *)
        insert into photo_consents as kept select ${keptId}, user_id, allowed from d
        on conflict (student_id, user_id) do update set allowed = kept.allowed and excluded.allowed`,
    ...Object.entries(STUDENT_TABLES).flatMap(([table, same]) => repoint(table, same, keptId, duplicateId)),
    sql`update roster_records set record_id = ${keptId} where record_id = ${duplicateId}`,
    sql`with d as (delete from students where id = ${duplicateId} returning *)
        update students kept set grade = coalesce(kept.grade, d.grade), sis_id = coalesce(kept.sis_id, d.sis_id),
          left_at = case when d.left_at is not null then kept.left_at end
        from d where kept.id = ${keptId}`,
  ];
  for (const statement of statements) await statement.execute(tx);
  await enforceRestrictions(change, keptId);
  // Last year's family reaches the class that this year's record was made in.
  await recordGuardians(change, sql`${keptId}::uuid`);
  await proposeLinks(change, currentClassesOf(sql`${keptId}::uuid`));

  for (const { id } of classes) announceRoster(change, id);
  for (const { userId } of await tx
    .selectFrom('access.classMembers')
    .select('userId')
    .distinct()
    .where('studentId', '=', keptId)
    .execute())
    announceAccess(change, userId);
  await audit(change, {
    actorId: actor.userId,
    action: 'students_merged',
    subjectId: keptId,
    details: { duplicateId },
  });
}
