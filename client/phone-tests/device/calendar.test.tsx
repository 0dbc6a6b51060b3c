import { Platform } from 'react-native';
import { deviceCalendar } from '@/device/calendar';
import { storage } from '@/device/storage';
import { daysShown, phone } from '../support/nativeCalendar';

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

beforeEach(() => deviceCalendar.remove());

test.each([
  ['Pacific/Honolulu', 600],
  ['America/Los_Angeles', 420],
  ['UTC', 0],
  ['Asia/Tokyo', -540],
  ['Australia/Sydney', -600],
  ['Pacific/Auckland', -720],
])('check 12: all-day 12 May, renamed and synced again in %s, is one entry on 12 May', async (zone, offset) => {
  setTimeZone(zone);
  expect(new Date('2027-05-12').getTimezoneOffset()).toBe(offset);
  await deviceCalendar.mirror([trip]);
  const [{ id }] = entries();
  await deviceCalendar.mirror([{ ...trip, title: 'Aquarium', revision: 1 }]);
  expect(entries()).toMatchObject([{ id, title: 'Aquarium', allDay: true }]);
  expect(entries()[0].timeZone).toBe(Platform.OS === 'android' ? 'UTC' : undefined);
  expect(daysShown(entries()[0])).toEqual(['2027-05-12', '2027-05-12']);
});

test('a timed event keeps its own zone, a cancelled one goes, and a reinstall doubles nothing', async () => {
  await deviceCalendar.mirror([trip, party]);
  expect(entries()[1]).toMatchObject({
    startDate: party.startsAt,
    timeZone: 'America/Los_Angeles',
    allDay: false,
  });
  await deviceCalendar.mirror([{ ...party, days: { first: '2027-05-14', last: '2027-05-15' } }]);
  expect(entries().map(daysShown)).toEqual([['2027-05-14', '2027-05-15']]);

  await storage.remove('deviceCalendar');
  await deviceCalendar.mirror([party]);
  expect([phone.calendars.length, entries().length]).toEqual([1, 1]);
});
