import type { EventContent } from '@classroom/contract/calendar';
import { addDays, daysBetween } from '@classroom/contract/days';
import { ApiError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import { type InsertObject, sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import type { AudienceKind } from '../../platform/database/tables/platform';
import { instantAt } from '../../platform/database/wallClock';
import type { NoticeKind } from '../../platform/events/notice';
import { invalidField } from '../../platform/http/validation';
import { accessClassesAsTeacher } from '../joining/access';
import { writtenIn } from '../translation/writtenIn';
import type { EventRow } from './access';
import { eventAdded, eventCancelled, eventChanged, type When } from './notices';
import { remindOfEvent, whenOf } from './reminders';
import { setSlots } from './slots';

function columnsOf(
  { userId }: Actor,
  content: EventContent,
  timeZone: string,
): Omit<InsertObject<Tables, 'calendarEvents'>, 'id' | 'authorId' | 'cancelled' | 'revision'> {
  const { type, title, location, notes, startDay, endDay, hours, reminderMinutes, slotMinutes } = content;
  if (endDay < startDay) throw invalidField('endDay', 'ends_before_start');
  if (daysBetween(startDay, endDay) >= limits.eventDays)
    throw invalidField('endDay', 'too_many_days', limits.eventDays);
  if (hours && hours.ends <= hours.starts && (endDay === startDay || slotMinutes))
    throw invalidField('hours.ends', 'ends_before_start');
  return {
    ...{ type, title, location, notes, startDay, endDay, reminderMinutes, slotMinutes, timeZone },
    lang: writtenIn(`${title}\n${notes}`, userId),
    hours: hours && JSON.stringify(hours),
    startsAt: instantAt(startDay, hours?.starts ?? '00:00', timeZone),
    endsAt: hours ? instantAt(endDay, hours.ends, timeZone) : instantAt(addDays(endDay, 1), '00:00', timeZone),
  };
}

export function announceEvent({ announce }: Change, eventId: string): void {
  announce({ kind: 'event', id: eventId }, { channel: 'calendar', eventId });
}

/** What follows any change to an event: its reminders, its readers' screens, and perhaps a notice. */
async function publish(
  change: Change,
  actor: Actor,
  event: EventRow,
  news?: [NoticeKind<When>, AudienceKind],
): Promise<void> {
  const { id } = event;
  await remindOfEvent(change, event);
  announceEvent(change, id);
  if (news)
    await change.notify(news[0], {
      audience: { kind: news[1], id },
      link: { type: 'event', id },
      params: whenOf(event),
      actorId: actor.userId,
    });
}

export async function createEvent(
  change: Change,
  actor: Actor,
  content: EventContent & { id: string; classIds: string[] },
): Promise<void> {
  const { tx } = change;
  const classIds = [...new Set(content.classIds)];
  const zones = new Set((await accessClassesAsTeacher(tx, actor, classIds)).map((each) => each.timeZone));
  const [timeZone] = zones;
  if (!timeZone || zones.size > 1) throw invalidField('classIds', 'mixed_time_zones');

  const event = await tx
    .insertInto('calendarEvents')
    .values({ id: content.id, authorId: actor.userId, ...columnsOf(actor, content, timeZone) })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!event) return;
  await tx
    .insertInto('eventClasses')
    .values(classIds.map((classId) => ({ eventId: event.id, classId })))
    .execute();
  await setSlots(tx, event, content);
  await publish(change, actor, event, [eventAdded, 'event_parents']);
}

export async function editEvent(change: Change, actor: Actor, before: EventRow, content: EventContent): Promise<void> {
  if (before.cancelled) throw new ApiError('event_closed');
  const event = await change.tx
    .updateTable('calendarEvents')
    .set({ ...columnsOf(actor, content, before.timeZone), revision: sql`revision + 1` })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await setSlots(change.tx, event, content);
  // A conference's booked slots cannot move, so for its families only the place can change.
  const moved = !event.slotMinutes && (event.startsAt !== before.startsAt || event.endsAt !== before.endsAt);
  await publish(
    change,
    actor,
    event,
    moved || event.location !== before.location ? [eventChanged, 'event_responders'] : undefined,
  );
}

export async function cancelEvent(change: Change, actor: Actor, event: EventRow): Promise<void> {
  if (event.cancelled) return;
  await change.tx.updateTable('calendarEvents').set({ cancelled: true }).where('id', '=', event.id).execute();
  await publish(change, actor, { ...event, cancelled: true }, [eventCancelled, 'event_responders']);
}
