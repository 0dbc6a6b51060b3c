import type { SyncEntry } from '@classroom/contract/calendarSync';
import { addDays } from '@classroom/contract/days';
import { ICalCalendar } from 'ical-generator';
import { sql } from 'kysely';
import { Temporal } from 'temporal-polyfill';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { after, DAY } from '../../platform/clock';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { holdsPremium, requirePremium } from '../premium/entitlement';

const PAST_KEPT = 90 * DAY;

type Reader = Pick<Actor, 'userId' | 'role'>;

/** A conference gives a parent the slots that they booked, and a teacher every booked one. */
async function entriesOf({ db, clock }: App, reader: Reader): Promise<SyncEntry[]> {
  const { rows } = await sql<SyncEntry>`
    select coalesce(s.id, e.id) as uid, e.revision, e.title || coalesce(' (' || child.first_name || ')', '') as title,
      e.location, e.notes, e.time_zone, coalesce(s.starts_at, e.starts_at) as starts_at, coalesce(s.ends_at, e.ends_at) as ends_at,
      case when e.hours is null then json_build_object('first', e.start_day, 'last', e.end_day) end as days
    from calendar_events e
    left join (slots s join signups g on g.slot_id = s.id join students child on child.id = g.student_id)
      on s.event_id = e.id and (g.user_id = ${reader.userId}
        or exists (select from access.event_editors d where d.event_id = e.id and ${isActor('d', reader)}))
    where e.id in (select r.event_id from access.event_readers r where ${isActor('r', reader)})
      and not e.cancelled and e.ends_at > ${after(clock.now(), -PAST_KEPT)} and (e.slot_minutes is null or s.id is not null)
    order by starts_at, uid`.execute(db);
  return rows;
}

/** Plain dates for all-day events: given a `Date`, the library would shift them by the server's zone. */
function iCalendarOf(entries: SyncEntry[], now: string): string {
  const events = entries.map(({ uid, revision, title, location, notes, days, startsAt, endsAt }) => ({
    id: uid,
    sequence: revision,
    stamp: new Date(now),
    summary: title,
    location: location || null,
    description: notes || null,
    allDay: days !== null,
    start: days ? Temporal.PlainDate.from(days.first) : new Date(startsAt),
    end: days ? Temporal.PlainDate.from(addDays(days.last, 1)) : new Date(endsAt),
  }));
  return new ICalCalendar({
    name: 'Classroom',
    prodId: '//Classroom Family Messaging//EN',
    ttl: 3_600,
    events,
  }).toString();
}

async function feedOf({ db, tokens, config }: App, { userId, role }: Reader): Promise<{ url: string | null }> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('id')
    .where((eb) => eb.and({ userId, role }))
    .executeTakeFirst();
  return {
    url: feed ? `${config.publicUrl}/api/calendar-feeds/${feed.id}/${tokens.signLink(['calendar', feed.id])}` : null,
  };
}

function withCalendar(actor: Actor): Reader {
  if (actor.role !== 'parent' && actor.role !== 'teacher') throw notFound();
  return { userId: actor.userId, role: actor.role };
}

export const calendarSync: Feature = {
  routes: [
    route('GET /api/calendar-entries', async ({ app, actor }) => {
      await requirePremium(app, withCalendar(actor).userId);
      return { items: await entriesOf(app, actor) };
    }),

    route('GET /api/calendar-feed', async ({ app, actor }) => feedOf(app, withCalendar(actor))),

    route('PUT /api/calendar-feed', async ({ app, actor }) => {
      const reader = withCalendar(actor);
      await requirePremium(app, reader.userId);
      await app.db
        .insertInto('calendarFeeds')
        .values(reader)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return feedOf(app, reader);
    }),

    route('DELETE /api/calendar-feed', async ({ app, actor }) => {
      const reader = withCalendar(actor);
      await app.db
        .deleteFrom('calendarFeeds')
        .where((eb) => eb.and(reader))
        .execute();
      return { url: null };
    }),

    route('GET /api/calendar-feeds/:feedId/:signature', async ({ app, params: { feedId, signature } }) => {
      if (!app.tokens.isSignedLink(['calendar', feedId], signature)) throw notFound();
      const owner = await app.db
        .selectFrom('calendarFeeds')
        .selectAll()
        .where('id', '=', feedId)
        .executeTakeFirstOrThrow(notFound);
      // Empty and not refused, so that calendar apps drop entries that would otherwise go stale.
      return iCalendarOf((await holdsPremium(app, owner.userId)) ? await entriesOf(app, owner) : [], app.clock.now());
    }),
  ],
};
