import { UNDO_MINUTES } from '@classroom/contract/achievements';
import type { Body } from '@classroom/contract/api';
import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { after, MINUTE } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { accessClassAsTeacher } from '../joining/access';
import { nextSummaryAt, rewriteSummaries } from './summary';

/** In id order, so that two teachers of one child neither deadlock nor sum a summary without each other's award. */
async function lockStudents(tx: Db, studentIds: string[]): Promise<void> {
  await sql`select from students where id = any (${studentIds}) order by id for no key update`.execute(tx);
}

function announcePoints({ announce }: Change, classId: string, studentIds: string[]): void {
  announce({ kind: 'class_teachers', id: classId }, { channel: 'points' });
  for (const id of studentIds) announce({ kind: 'student_points', id }, { channel: 'points', studentId: id });
}

export async function award(
  change: Change,
  actor: Actor,
  classId: string,
  body: Body<'POST /api/classes/:classId/awards'>,
): Promise<void> {
  const { tx, now } = change;
  const { id, source = 'phone', secondsAgo = 0 } = body;
  const studentIds = [...new Set(body.studentIds)];
  const { timeZone } = await accessClassAsTeacher(tx, actor, classId);
  await lockStudents(tx, studentIds);
  if (await tx.selectFrom('awards').select('id').where('id', '=', id).executeTakeFirst()) return;

  const skill = await tx
    .selectFrom('skills')
    .selectAll()
    .where((eb) => eb.and({ id: body.skillId, classId, deleted: false }))
    .executeTakeFirstOrThrow(notFound);
  const { rows } = await sql<{ summaryAt: string }>`
    insert into awards (id, student_id, class_id, skill_name, skill_key, value, awarded_by, source, created_at, summary_at)
    select ${id}, student_id, class_id, ${skill.name}, ${skill.key}, ${skill.value}, ${actor.userId}, ${source},
      ${after(now, -secondsAgo * 1000)}, ${nextSummaryAt(now, timeZone)}
    from access.enrolled where class_id = ${classId} and student_id = any (${studentIds})
    returning summary_at`.execute(tx);
  if (!rows[0] || rows.length < studentIds.length) throw notFound();
  announcePoints(change, classId, studentIds);
  await rewriteSummaries(change, studentIds, rows[0].summaryAt, timeZone);
}

/** Answers with the award's class. Undoing again changes nothing more. */
export async function undo(change: Change, actor: Actor, awardId: string): Promise<string> {
  const { tx, now } = change;
  const rows = await tx
    .selectFrom('awards')
    .selectAll()
    .where('id', '=', awardId)
    .where('awardedBy', '=', actor.userId)
    .execute();
  const [first] = rows;
  if (!first) throw notFound();
  const { timeZone } = await accessClassAsTeacher(tx, actor, first.classId);
  if (first.undone) return first.classId;
  if (now > after(first.createdAt, UNDO_MINUTES * MINUTE)) throw new ApiError('undo_too_late');

  const studentIds = rows.map((row) => row.studentId);
  await lockStudents(tx, studentIds);
  await tx
    .updateTable('awards')
    .set({ undone: true })
    .where('id', '=', awardId)
    .where('awardedBy', '=', actor.userId)
    .execute();
  announcePoints(change, first.classId, studentIds);
  await rewriteSummaries(change, studentIds, first.summaryAt, timeZone);
  return first.classId;
}
