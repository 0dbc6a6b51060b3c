import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Instant } from './fields';

/** An event as it stands in someone's own calendar. A conference stands as the slot that they booked. */
export const SyncEntry = type({
  uid: 'string',
  revision: 'number',
  title: 'string',
  location: 'string',
  notes: 'string',
  timeZone: 'string',
  /** For an all-day event use only these, the last day included. */
  days: type({ first: 'string', last: 'string' }).or('null'),
  startsAt: Instant,
  endsAt: Instant,
});
export type SyncEntry = typeof SyncEntry.infer;

const Feed = type({ url: 'string | null' });

export const calendarSyncEndpoints = defineEndpoints({
  'GET /api/calendar-entries': {
    summary: "What to put in the device's calendar. Needs premium",
    reply: type({ items: SyncEntry.array() }),
  },
  'GET /api/calendar-feed': {
    summary: "The address of the viewer's private iCalendar subscription, if there is one",
    reply: Feed,
  },
  'PUT /api/calendar-feed': { summary: 'Make that subscription. Needs premium', reply: Feed },
  'DELETE /api/calendar-feed': { summary: 'Revoke that subscription', reply: Feed },
  'GET /api/calendar-feeds/:feedId/:signature': {
    summary: 'The subscription itself: what its owner may see now, and nothing without premium',
    public: true,
    params: type({ signature: 'string' }),
    download: 'text/calendar; charset=utf-8',
  },
});
