import type { CalendarEvent } from '@classroom/contract/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Viewer } from '../../platform/auth/tokens';
import { notFound } from '../../platform/http/route';
import { childrenAmong } from '../accounts/children';

const MOST_LISTED = 500;

/** Whether the actor may learn that the user `u` answered: their own answer, or as a teacher of that family or of the whole event. */
function mayName(actor: Viewer): RawBuilder<boolean> {
  if (actor.role !== 'teacher') return sql`u.id = ${actor.userId}`;
  return sql`(viewer.edits or exists (select from access.contacts k where ${isActor('k', actor)} and k.other_id = u.id))`;
}

function slotsOf(actor: Viewer): RawBuilder<unknown> {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'id', s.id, 'label', s.label, 'time', s.time, 'capacity', s.capacity,
      'taken', (select count(*) from signups g where g.slot_id = s.id),
      'signups', (
        select coalesce(json_agg(json_build_object(
          'id', g.id, 'name', u.name, 'child', ${childrenAmong(sql`(g.student_id)`)} -> 0) order by u.name), '[]')
        from signups g join users u on u.id = g.user_id where g.slot_id = s.id and ${mayName(actor)}),
      'clashes', exists (
        select from signups g join slots other on other.id = g.slot_id join calendar_events theirs on theirs.id = other.event_id
        where g.user_id = ${actor.userId} and other.id <> s.id and not theirs.cancelled
          and other.starts_at < s.ends_at and s.starts_at < other.ends_at)
    ) order by s.position), '[]') from slots s where s.event_id = e.id)`;
}

export async function loadEvents(app: App, actor: Viewer, which: RawBuilder<unknown>): Promise<CalendarEvent[]> {
  const reading = sql`from access.event_readers r where r.event_id = e.id and ${isActor('r', actor)}`;
  const current = sql`rsvps a join users u on u.id = a.user_id
    where a.event_id = e.id and exists (select from access.event_readers r where r.event_id = e.id and r.user_id = a.user_id)`;
  const { rows } = await sql<CalendarEvent>`
    select e.*,
      (select json_agg(json_build_object('id', c.id, 'name', c.name) order by c.name) from classes c where c.id in (select r.class_id ${reading})) as classes,
      ${childrenAmong(sql`(select r.student_id ${reading})`)} as children,
      (select json_build_object('answer', answer, 'guests', guests) from rsvps where event_id = e.id and user_id = ${actor.userId}) as rsvp,
      (select json_build_object(
        'yes', count(*) filter (where answer = 'yes'), 'no', count(*) filter (where answer = 'no'),
        'maybe', count(*) filter (where answer = 'maybe'), 'guests', coalesce(sum(guests) filter (where answer = 'yes'), 0)
      ) from ${current}) as counts,
      (select coalesce(json_agg(json_build_object('id', u.id, 'name', u.name, 'answer', answer, 'guests', guests) order by answer desc, u.name), '[]')
        from ${current} and ${actor.role === 'teacher'} and ${mayName(actor)}) as answers,
      ${slotsOf(actor)} as slots,
      json_build_object(
        'edit', viewer.edits and not e.cancelled,
        'answer', ${actor.role === 'parent'} and exists (select ${reading} and not r.archived) and not e.cancelled and e.ends_at > ${app.clock.now()}) as can
    from calendar_events e,
      lateral (select exists (select from access.event_editors d where d.event_id = e.id and ${isActor('d', actor)}) as edits) viewer
    where e.id = any (array(select r.event_id from access.event_readers r join calendar_events e on e.id = r.event_id where ${isActor('r', actor)} and ${which}))
    order by e.start_day, e.starts_at, e.id limit ${sql.lit(MOST_LISTED)}`.execute(app.db);
  return rows;
}

export async function describeEvent(app: App, actor: Viewer, eventId: string): Promise<CalendarEvent> {
  const [event] = await loadEvents(app, actor, sql`r.event_id = ${eventId}`);
  if (!event) throw notFound();
  return event;
}
