import { beforeEach, describe, expect, test, vi } from 'vitest';
import { deviceCalendar } from './index';

const phone = vi.hoisted(() => ({
  Platform: { OS: 'ios' },
  calendars: [],
  events: new Map(),
  stored: new Map(),
  nextId: 0,
}));

vi.mock('react-native', () => ({ Platform: phone.Platform }));
vi.mock('../storage', () => ({
  storage: {
    get: async (key) => phone.stored.get(key),
    set: async (key, value) => phone.stored.set(key, value),
    remove: async (key) => phone.stored.delete(key),
  },
}));
vi.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  CalendarAccessLevel: { OWNER: 'owner' },
  getCalendarPermissions: async () => ({ granted: true }),
  getCalendars: async () => phone.calendars,
  ExpoCalendarEvent: { get: async (id) => phone.events.get(id) ?? Promise.reject(new Error('No such event')) },
  async createCalendar(details) {
    const calendar = {
      ...details,
      id: `calendar ${phone.nextId++}`,
      async createEvent(fields) {
        const event = {
          ...fields,
          id: `event ${phone.nextId++}`,
          update: async (changes) => Object.assign(event, changes),
          delete: async () => phone.events.delete(event.id),
        };
        return phone.events.set(event.id, event).get(event.id);
      },
      async delete() {
        phone.calendars = [];
        phone.events.clear();
      },
    };
    phone.calendars.push(calendar);
    return calendar;
  },
}));

/** The days on which each system shows an all-day entry: Android reads UTC with an exclusive end, iOS the device's own days. */
function daysShown({ startDate, endDate }) {
  const timeZone = phone.Platform.OS === 'android' ? 'UTC' : undefined;
  const last = phone.Platform.OS === 'android' ? new Date(endDate - 1) : endDate;
  return [startDate, last].map((instant) => instant.toLocaleDateString('sv', { timeZone }));
}

const common = { revision: 0, location: '', notes: '', timeZone: 'America/Los_Angeles' };
const trip = {
  ...common,
  uid: 'trip',
  title: 'Zoo',
  days: { first: '2027-05-12', last: '2027-05-12' },
  startsAt: '2027-05-12T07:00:00.000Z',
  endsAt: '2027-05-13T07:00:00.000Z',
};
const party = {
  ...common,
  uid: 'party',
  title: 'Party',
  days: null,
  startsAt: '2027-05-14T21:00:00.000Z',
  endsAt: '2027-05-14T22:00:00.000Z',
};
const entries = () => [...phone.events.values()];

describe.each(['ios', 'android'])('on %s', (system) => {
  beforeEach(async () => {
    phone.Platform.OS = system;
    await deviceCalendar.remove();
  });

  test.each([
    ['Pacific/Honolulu', 600],
    ['America/Los_Angeles', 420],
    ['UTC', 0],
    ['Asia/Tokyo', -540],
    ['Australia/Sydney', -600],
    ['Pacific/Auckland', -720],
  ])('check 12: all-day 12 May, renamed and synced again in %s, is one entry on 12 May', async (zone, offset) => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-05-12').getTimezoneOffset()).toBe(offset);
    await deviceCalendar.mirror([trip]);
    const [{ id }] = entries();
    await deviceCalendar.mirror([{ ...trip, title: 'Aquarium', revision: 1 }]);
    expect(entries()).toMatchObject([{ id, title: 'Aquarium', allDay: true }]);
    expect(entries()[0].timeZone).toBe(system === 'android' ? 'UTC' : undefined);
    expect(daysShown(entries()[0])).toEqual(['2027-05-12', '2027-05-12']);
  });

  test('a timed event keeps its own zone, a cancelled one goes, and a reinstall doubles nothing', async () => {
    await deviceCalendar.mirror([trip, party]);
    expect(entries()[1]).toMatchObject({
      startDate: new Date(party.startsAt),
      timeZone: 'America/Los_Angeles',
      allDay: false,
    });
    await deviceCalendar.mirror([{ ...party, days: { first: '2027-05-14', last: '2027-05-15' } }]);
    expect(entries().map(daysShown)).toEqual([['2027-05-14', '2027-05-15']]);

    phone.stored.clear();
    await deviceCalendar.mirror([party]);
    expect([phone.calendars.length, entries().length]).toEqual([1, 1]);
  });
});
