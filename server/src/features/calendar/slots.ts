import { randomUUID } from 'node:crypto';
import type { EventContent } from '@classroom/contract/calendar';
import { conferenceSlots, type TimedSlot } from '@classroom/contract/conferences';
import { ApiError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import { sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { instantAt } from '../../platform/database/wallClock';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { loadUser } from '../accounts/users';
import { accessEventToAnswer, accessEventToChange, type EventRow } from './access';
import { slotFreed, slotLeft, slotTaken } from './notices';
import { remindOfSlot } from './reminders';

interface WantedSlot {
  id: string;
  label: string;
  capacity: number;
  time: TimedSlot | null;
}

const takenCount = sql<number>`(select count(*) from signups where slot_id = slots.id)`.as('taken');
const keyOf = (time: TimedSlot | null): string => `${time?.day} ${time?.starts} ${time?.ends}`;

function slotsWanted(
  { startDay, endDay, hours, slotMinutes, jobs }: EventContent,
  existing: WantedSlot[],
): WantedSlot[] {
  if (!slotMinutes) return jobs.map((job) => ({ ...job, time: null }));
  if (!hours) throw invalidField('hours', 'required');
  const times = conferenceSlots(startDay, endDay, hours, slotMinutes);
  if (times.length === 0) throw invalidField('slotMinutes', 'no_slots');
  if (times.length > limits.conferenceSlots) throw invalidField('slotMinutes', 'too_many', limits.conferenceSlots);
  const ids = new Map(existing.map((slot) => [keyOf(slot.time), slot.id]));
  return times.map((time) => ({ id: ids.get(keyOf(time)) ?? randomUUID(), label: '', capacity: 1, time }));
}

/** Nobody loses a place through an edit: a slot with sign-ups can neither go nor shrink below them. */
export async function setSlots(tx: Db, { id: eventId, timeZone }: EventRow, content: EventContent): Promise<void> {
  const existing = await tx.selectFrom('slots').selectAll().select(takenCount).where('eventId', '=', eventId).execute();
  const wanted = slotsWanted(content, existing);
  if (new Set(wanted.map(({ id }) => id)).size < wanted.length) throw invalidField('jobs');
  for (const { id, taken, time } of existing) {
    if ((wanted.find((slot) => slot.id === id)?.capacity ?? 0) >= taken) continue;
    throw time ? invalidField('slotMinutes', 'slot_booked') : invalidField('jobs', 'below_taken', taken);
  }

  await tx
    .deleteFrom('slots')
    .where('eventId', '=', eventId)
    .where(sql<boolean>`id <> all (${wanted.map(({ id }) => id)}::uuid[])`)
    .execute();
  if (wanted.length === 0) return;
  const rows = wanted.map(({ time, ...slot }, position) => ({
    ...slot,
    eventId,
    position,
    time: time && JSON.stringify(time),
    startsAt: time && instantAt(time.day, time.starts, timeZone),
    endsAt: time && instantAt(time.day, time.ends, timeZone),
  }));
  const saved = await tx
    .insertInto('slots')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => ({
          label: ref('excluded.label'),
          capacity: ref('excluded.capacity'),
          position: ref('excluded.position'),
        }))
        .where('slots.eventId', '=', eventId),
    )
    .returning('id')
    .execute();
  if (saved.length < rows.length) throw notFound();
}

/** One conference for each child. The parent's own earlier booking moves, and another guardian's stands. */
async function freeBookingFor(
  tx: Db,
  { userId }: Actor,
  eventId: string,
  studentId: string | undefined,
): Promise<string> {
  if (!studentId) throw invalidField('studentId', 'required');
  await tx
    .selectFrom('access.eventReaders')
    .select('classId')
    .where((eb) => eb.and({ eventId, userId, studentId }))
    .executeTakeFirstOrThrow(notFound);
  const moved = await tx
    .deleteFrom('signups')
    .where('studentId', '=', studentId)
    .where('slotId', 'in', tx.selectFrom('slots').select('id').where('eventId', '=', eventId))
    .returning('userId')
    .execute();
  if (moved.some((booking) => booking.userId !== userId)) throw new ApiError('already_booked');
  return studentId;
}

function announceSlots({ announce }: Change, eventId: string): void {
  announce({ kind: 'event', id: eventId }, { channel: 'volunteer_slot', eventId });
}

async function tellTeachers(
  change: Change,
  news: typeof slotTaken,
  { id, title }: EventRow,
  parentId: string,
): Promise<void> {
  await change.notify(news, {
    audience: { kind: 'event_editors', id },
    link: { type: 'event', id },
    params: { parent: (await loadUser(change.tx, parentId)).name, title },
    actorId: parentId,
  });
}

/** Answers with the slot's event. */
export async function signUp(
  change: Change,
  actor: Actor,
  slotId: string,
  childId: string | undefined,
): Promise<string> {
  const { tx, now } = change;
  const { userId } = actor;
  const findSlot = tx.selectFrom('slots').selectAll().select(takenCount).where('id', '=', slotId);
  const event = await accessEventToAnswer(tx, actor, (await findSlot.executeTakeFirstOrThrow(notFound)).eventId, now);
  const slot = await findSlot.executeTakeFirstOrThrow(notFound);
  const own = await tx
    .selectFrom('signups')
    .select('studentId')
    .where((eb) => eb.and({ slotId, userId }))
    .executeTakeFirst();
  if (own && (!slot.time || own.studentId === childId)) return event.id;
  if (slot.taken >= slot.capacity) throw new ApiError('slot_full');
  if (slot.startsAt && slot.startsAt <= now) throw new ApiError('event_closed');

  const studentId = slot.time && (await freeBookingFor(tx, actor, event.id, childId));
  await tx.insertInto('signups').values({ slotId, userId, studentId }).execute();
  if (slot.time) await remindOfSlot(change, event, slot);
  announceSlots(change, event.id);
  await tellTeachers(change, slotTaken, event, userId);
  return event.id;
}

/** The other side is told, while the event is still to come. */
export async function withdraw(change: Change, actor: Actor, signupId: string): Promise<string> {
  const { tx } = change;
  const { eventId, userId } = await tx
    .selectFrom('signups as g')
    .innerJoin('slots as s', 's.id', 'g.slotId')
    .where('g.id', '=', signupId)
    .select(['s.eventId', 'g.userId'])
    .executeTakeFirstOrThrow(notFound);
  const event = await accessEventToChange(tx, actor, eventId);
  if (actor.role === 'parent' && userId !== actor.userId) throw notFound();
  const removed = await tx.deleteFrom('signups').where('id', '=', signupId).returning('id').executeTakeFirst();
  announceSlots(change, eventId);
  if (!removed || event.cancelled || event.endsAt <= change.now) return eventId;
  if (actor.role === 'parent') await tellTeachers(change, slotLeft, event, userId);
  else
    await change.notify(slotFreed, {
      audience: { kind: 'parent', id: userId },
      link: { type: 'event', id: eventId },
      params: { title: event.title },
      actorId: actor.userId,
    });
  return eventId;
}
