import type { Audience } from '../../platform/audience';
import type { Change } from '../../platform/change';
import { after, MINUTE } from '../../platform/clock';
import type { EventRow } from './access';
import { reminder, type When } from './notices';

export function whenOf({ title, startsAt, timeZone, hours }: EventRow): When {
  return { title, startsAt, timeZone, allDay: hours === null };
}

/** Sets, moves or clears one reminder. Who gets it is read when it fires. One whose time has passed is not sent again. */
async function setReminder(
  change: Change,
  event: EventRow,
  audience: Audience,
  startsAt: string | null,
): Promise<void> {
  const key = `reminder ${audience.kind} ${audience.id}`;
  const at =
    startsAt && !event.cancelled && event.reminderMinutes !== null && after(startsAt, -event.reminderMinutes * MINUTE);
  if (!startsAt || !at || at <= change.now) return change.cancel(key);
  await change.notify(
    reminder,
    { audience, link: { type: 'event', id: event.id }, params: { ...whenOf(event), startsAt } },
    { at, key },
  );
}

export function remindOfSlot(
  change: Change,
  event: EventRow,
  slot: { id: string; startsAt: string | null },
): Promise<void> {
  return setReminder(change, event, { kind: 'slot', id: slot.id }, slot.startsAt);
}

/** A conference reminds each family of its own slot, and not of the whole. */
export async function remindOfEvent(change: Change, event: EventRow): Promise<void> {
  await setReminder(change, event, { kind: 'event_going', id: event.id }, event.slotMinutes ? null : event.startsAt);
  const booked = await change.tx
    .selectFrom('slots as s')
    .innerJoin('signups as g', 'g.slotId', 's.id')
    .where('s.eventId', '=', event.id)
    .where('s.startsAt', 'is not', null)
    .select(['s.id', 's.startsAt'])
    .execute();
  for (const slot of booked) await remindOfSlot(change, event, slot);
}
