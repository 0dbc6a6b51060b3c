import type { CalendarEvent } from '@classroom/contract/calendar';
import { addDays } from '@classroom/contract/days';
import type { Todo } from '@classroom/contract/todo';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Viewer } from '../../platform/auth/tokens';
import { after, DAY, dayIn } from '../../platform/clock';
import { childrenAmong } from '../accounts/children';
import { loadEvents } from '../calendar/queries';

const OVERDUE_SHOWN_FOR = 14 * DAY;
const EVENTS_AHEAD = 30 * DAY;
const ATTENDING_DAYS_AHEAD = 7;
/** Nobody is asked whether they are coming to a day off. */
const ASKS_FOR_RSVP: CalendarEvent['type'][] = ['trip', 'party', 'conference'];

const stillAsked = ({ clock }: App): string => after(clock.now(), -OVERDUE_SHOWN_FOR).slice(0, 10);

async function answersOwed(app: App, { userId }: Viewer): Promise<Todo[]> {
  const { rows } = await sql<Todo>`
    select case k.kind when 'permission' then 'sign' else 'acknowledge' end as kind, p.id, p.title, k.due_day as day,
      null as time, 1 as count, ${childrenAmong(sql`(select unnest(owed.student_ids))`)} as children,
      json_build_object('kind', 'story', 'id', p.id, 'lang', p.lang, 'text', p.text, 'urgent', p.urgent) as source
    from (
      select post_id, array_agg(student_id) as student_ids from access.owed_answers where user_id = ${userId} group by post_id
    ) owed join asks k on k.post_id = owed.post_id join posts p on p.id = k.post_id
    where k.due_day >= ${stillAsked(app)}`.execute(app.db);
  return rows;
}

function owedTo(event: CalendarEvent, lastAttendingDay: string): Todo[] {
  const { id, title, children, slots, startDay, hours } = event;
  const source = { kind: 'event' as const, id, lang: event.lang, text: event.notes, urgent: false };
  const todo = { id, title, source, children, day: startDay, time: hours?.starts ?? null, count: 1 };
  const attending: Todo[] = slots.flatMap(({ time, signups }) =>
    signups.map(({ child }) => ({
      ...todo,
      kind: 'attend' as const,
      ...(time && { day: time.day, time: time.starts }),
      ...(child && { children: [child] }),
    })),
  );
  if (attending.length === 0 && event.rsvp?.answer === 'yes') attending.push({ ...todo, kind: 'attend' });
  const soon = attending.filter(({ day }) => day && day <= lastAttendingDay);

  if (event.slotMinutes) {
    const unbooked = children.filter((child) => !attending.some((booking) => booking.children[0]?.id === child.id));
    const isOpen = unbooked.length > 0 && slots.some(({ taken, capacity }) => taken < capacity);
    return isOpen ? [...soon, { ...todo, kind: 'book', time: null, children: unbooked }] : soon;
  }
  const unanswered = ASKS_FOR_RSVP.includes(event.type) && !event.rsvp && attending.length === 0;
  return unanswered ? [{ ...todo, kind: 'rsvp' }] : soon;
}

async function eventsOwed(app: App, actor: Viewer): Promise<Todo[]> {
  const now = app.clock.now();
  const events = await loadEvents(app, actor, sql`e.ends_at > ${now} and e.starts_at < ${after(now, EVENTS_AHEAD)}`);
  return events.flatMap((event) => {
    const today = dayIn(now, event.timeZone);
    const todos = event.can.answer ? owedTo(event, addDays(today, ATTENDING_DAYS_AHEAD)) : [];
    // Conferences run for days, and one family's is over before the event is.
    return todos.filter(({ kind, day }) => kind !== 'attend' || !event.slotMinutes || (day ?? '') >= today);
  });
}

async function thingsToBring({ db }: App, { userId }: Viewer): Promise<Todo[]> {
  const mine = sql`from access.guardians g where g.user_id = ${userId} and g.class_id = i.class_id and not g.archived`;
  const { rows } = await sql<Todo>`
    select 'bring' as kind, c.id, i.name as title, null as day, null as time, c.qty as count,
      ${childrenAmong(sql`(select g.student_id ${mine})`)} as children,
      json_build_object('kind', 'wish', 'id', i.id, 'lang', i.lang, 'text', '', 'urgent', false) as source
    from claims c join wishlist_items i on i.id = c.item_id
    where c.parent_id = ${userId} and not c.cancelled and not c.brought and exists (select ${mine})
    order by c.created_at`.execute(db);
  return rows;
}

async function answersMissing(app: App, actor: Viewer): Promise<Todo[]> {
  const { rows } = await sql<Todo>`
    select 'collect' as kind, p.id, p.title, k.due_day as day, null as time, '[]'::json as children, missing.count
    from asks k join posts p on p.id = k.post_id, lateral (
      select count(distinct c.student_id) from access.post_children c
      where c.post_id = k.post_id
        and c.class_id = any (array(select t.class_id from access.teachers t where t.user_id = ${actor.userId} and not t.archived))
        and not exists (select from access.standing_answers a where a.post_id = k.post_id and a.student_id = c.student_id)
    ) missing
    where k.due_day >= ${stillAsked(app)} and missing.count > 0
      and k.post_id = any (array(select r.post_id from access.post_readers r join asks on asks.post_id = r.post_id where ${isActor('r', actor)}))`.execute(
    app.db,
  );
  return rows;
}

export async function todoOf(app: App, actor: Viewer): Promise<Todo[]> {
  const lists = actor.role === 'parent' ? [answersOwed, eventsOwed, thingsToBring] : [answersMissing];
  const items = (await Promise.all(lists.map((list) => list(app, actor)))).flat();
  const when = ({ day, time }: Todo): string => `${day ?? '9999'} ${time ?? ''}`;
  return items.sort((a, b) => when(a).localeCompare(when(b)));
}
