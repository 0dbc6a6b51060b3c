import { sql } from 'kysely';
import { announceAccess, endLogins } from '../../platform/auth/logins';
import type { Change } from '../../platform/change';
import { withdrawLapsedNotes } from '../attendance/withdrawing';
import { announceRoster } from '../joining/roster';
import { stillOpens } from '../notifications/openers';

// The access views refuse a barred adult whatever these tables say. This clears away what the views cannot reach.

/** Student codes, invitations and reset slips travel home on paper, where anyone may have picked them up. */
async function voidPapers(change: Change, studentId: string): Promise<void> {
  const { tx } = change;
  await tx.deleteFrom('studentCodes').where('studentId', '=', studentId).execute();
  const accounts = await tx.selectFrom('access.roles').select('userId').where('studentId', '=', studentId).execute();
  for (const { userId } of accounts) await endLogins(change, userId);
  await sql`
    with invited as (
      update users set invited_at = null
      where awaited and id in (select parent_id from parent_links where student_id = ${studentId}) returning id
    )
    delete from one_time_links where purpose = 'claim' and user_id in (select id from invited)`.execute(tx);
  // A reset link that someone mailed to themselves has passed through nobody's hands.
  await sql`
    delete from one_time_links where purpose = 'reset' and email is null and user_id in (
      select parent_id from parent_links where student_id = ${studentId}
      union all select user_id from guardianships where student_id = ${studentId}
    )`.execute(tx);
  const classes = await tx.selectFrom('access.enrolled').select('classId').where('studentId', '=', studentId).execute();
  for (const { classId } of classes) announceRoster(change, classId);
}

/** Frees the places that an adult holds for a barred child, or at events that they can no longer see. */
async function freePlaces({ tx, now, announce }: Change, userId: string): Promise<void> {
  const lost = sql`(
    select id from calendar_events where ends_at > ${now}
    except select event_id from access.event_readers where user_id = ${userId} and role = 'parent'
  )`;
  const { rows } = await sql<{ eventId: string }>`
    with answers as (
      delete from rsvps where user_id = ${userId} and event_id in ${lost} returning event_id
    ), places as (
      delete from signups g using slots s
      where s.id = g.slot_id and g.user_id = ${userId}
        and (s.event_id in ${lost} or g.student_id in (select student_id from restrictions where user_id = ${userId}))
      returning s.event_id
    )
    table answers union table places`.execute(tx);
  for (const { eventId } of rows) announce({ kind: 'event', id: eventId }, { channel: 'calendar', eventId });
}

/** Ends whatever reaches an adult through the children whom they are barred from. Repeating it does no harm. */
export async function endBarredAccess(change: Change, userId: string): Promise<void> {
  const { tx } = change;
  const barred = sql`(select student_id from restrictions where user_id = ${userId})`;
  const { rows: ended } = await sql<{ classId: string }>`
    update parent_links set status = 'revoked' where parent_id = ${userId} and status <> 'revoked' and student_id in ${barred}
    returning class_id`.execute(tx);
  for (const { classId } of ended) announceRoster(change, classId);
  await sql`delete from guardianships where user_id = ${userId} and student_id in ${barred}`.execute(tx);
  await freePlaces(change, userId);
  await withdrawLapsedNotes(change, userId);
  await sql`
    delete from notifications n where user_id = ${userId} and not ${stillOpens}`.execute(tx);
  announceAccess(change, userId);
}

/** Call when a student gains a restriction, or takes over another record's guardians. */
export async function enforceRestrictions(change: Change, studentId: string): Promise<void> {
  const barred = await change.tx
    .selectFrom('restrictions')
    .select('userId')
    .where('studentId', '=', studentId)
    .execute();
  if (barred.length === 0) return;
  await voidPapers(change, studentId);
  for (const { userId } of barred) if (userId) await endBarredAccess(change, userId);
}

/** Call before an awaited person's links pass to an account: a restriction on either holds for it. Answers whether it has any. */
export async function inheritRestrictions({ tx }: Change, fromId: string, toId: string): Promise<boolean> {
  await sql`
    delete from restrictions where user_id = ${fromId}
      and student_id in (select student_id from restrictions where user_id = ${toId})`.execute(tx);
  await tx.updateTable('restrictions').set({ userId: toId }).where('userId', '=', fromId).execute();
  return Boolean(await tx.selectFrom('restrictions').select('id').where('userId', '=', toId).executeTakeFirst());
}
