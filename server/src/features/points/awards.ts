import { UNDO_MINUTES } from '@classroom/contract/achievements';
import type { Body } from '@classroom/contract/api';
import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { after, MINUTE } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { NoticeKind } from '../../platform/events/notice';
import { notFound } from '../../platform/http/route';
import { accessClassAsTeacher } from '../joining/access';

/** After the school day. A later award goes into the next day's summary. */
const SUMMARY_HOUR = 16;

export const pointsSummary: NoticeKind<{ child: string; points: number }> = {
  name: 'points_summary',
  topic: 'points',
  word: (i18n, values) =>
    values.points > 0
      ? i18n._({
          id: 'notice.points_earned',
          message: '{points, plural, one {{child} earned # point today} other {{child} earned # points today}}',
          values,
        })
      : i18n._({ id: 'notice.points_changed', message: "See {child}'s points from today", values }),
};

/** In id order, so that two teachers of one child neither deadlock nor sum a summary without each other's award. */
async function lockStudents(tx: Db, studentIds: string[]): Promise<void> {
  await sql`select from students where id = any (${studentIds}) order by id for no key update`.execute(tx);
}

/** Tells open screens, and rewrites each child's summary, which is still waiting, to what now stands. */
async function afterChange(change: Change, classId: string, studentIds: string[], at: string): Promise<void> {
  change.announce({ kind: 'class_teachers', id: classId }, { channel: 'points' });
  const { rows } = await sql<{ id: string; child: string; points: number | null }>`
    select s.id, s.first_name as child, (select sum(value) from awards where student_id = s.id and summary_at = ${at} and not undone) as points
    from students s where s.id = any (${studentIds})`.execute(change.tx);
  for (const { id, child, points } of rows) {
    change.announce({ kind: 'student_points', id }, { channel: 'points', studentId: id });
    const key = `points ${id} ${at}`;
    if (points === null) await change.cancel(key);
    else if (at > change.now)
      await change.notify(
        pointsSummary,
        { audience: { kind: 'student_parents', id }, link: { type: 'points', id }, params: { child, points } },
        { at, key },
      );
  }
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
    .where((eb) => eb.and({ id: body.skillId, classId }))
    .executeTakeFirstOrThrow(notFound);
  const { rows } = await sql<{ summaryAt: string }>`
    insert into awards (id, student_id, class_id, skill_name, value, awarded_by, source, created_at, summary_at)
    select ${id}, student_id, class_id, ${skill.name}, ${skill.value}, ${actor.userId}, ${source}, ${after(now, -secondsAgo * 1000)},
      (date_trunc('day', (${now}::timestamptz at time zone ${timeZone}) - ${sql.lit(`${SUMMARY_HOUR} hours`)}::interval)
        + ${sql.lit(`1 day ${SUMMARY_HOUR} hours`)}::interval) at time zone ${timeZone}
    from access.enrolled where class_id = ${classId} and student_id = any (${studentIds})
    returning summary_at`.execute(tx);
  if (!rows[0] || rows.length < studentIds.length) throw notFound();
  await afterChange(change, classId, studentIds, rows[0].summaryAt);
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
  await accessClassAsTeacher(tx, actor, first.classId);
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
  await afterChange(change, first.classId, studentIds, first.summaryAt);
  return first.classId;
}
