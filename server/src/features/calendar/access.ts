import { ApiError } from '@classroom/contract/errors';
import { type Selectable, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/http/route';

export type EventRow = Selectable<Tables['calendarEvents']>;

/** Locked until commit. Every change to an event's slots or sign-ups takes this lock first, so its counts hold. */
export function accessEventToChange(tx: Db, actor: Actor, eventId: string): Promise<EventRow> {
  const view = sql.table(actor.role === 'parent' ? 'access.eventReaders' : 'access.eventEditors');
  const current = actor.role === 'parent' ? sql`not v.archived` : sql`true`;
  return tx
    .selectFrom('calendarEvents')
    .selectAll()
    .where('id', '=', eventId)
    .where(
      sql<boolean>`exists (select from ${view} v where v.event_id = ${eventId} and ${isActor('v', actor)} and ${current})`,
    )
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function accessEventToEdit(tx: Db, actor: Actor, eventId: string): Promise<EventRow> {
  if (actor.role !== 'teacher') throw notFound();
  return accessEventToChange(tx, actor, eventId);
}

export async function accessEventToAnswer(tx: Db, actor: Actor, eventId: string, now: string): Promise<EventRow> {
  if (actor.role !== 'parent') throw notFound();
  const event = await accessEventToChange(tx, actor, eventId);
  if (event.cancelled || event.endsAt <= now) throw new ApiError('event_closed');
  return event;
}
