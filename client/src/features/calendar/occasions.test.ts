import { expect, test } from 'vitest';
import { occasionsAmong } from './occasions';

const [ana, leo] = [{ id: 'ana' }, { id: 'leo' }];
const slot = (day, child?) => ({
  id: day,
  time: { day, starts: '15:20', ends: '15:40' },
  signups: child ? [{ child }] : [],
});
const talks = (...slots) => ({
  id: 'talks',
  startDay: '2027-05-10',
  endDay: '2027-05-14',
  hours: { starts: '15:00', ends: '18:00' },
  children: [ana, leo],
  slots,
});
const trip = { id: 'trip', startDay: '2027-05-13', endDay: '2027-05-13', hours: null, children: [ana], slots: [] };
const shown = (events, isParent) =>
  occasionsAmong(events, isParent).map(
    ({ event, startDay, endDay, children }) => `${event.id} ${startDay} ${endDay} ${children.map(({ id }) => id)}`,
  );

test("a family's conferences stand at each booked time, in order among other events", () => {
  expect(shown([talks(slot('2027-05-11', leo), slot('2027-05-12'), slot('2027-05-13', ana)), trip], true)).toEqual([
    'talks 2027-05-11 2027-05-11 leo',
    'trip 2027-05-13 2027-05-13 ana',
    'talks 2027-05-13 2027-05-13 ana',
  ]);
});

test('the whole range stays for a child who has no time yet, and for the teacher', () => {
  const event = talks(slot('2027-05-11', leo));
  expect(shown([event], true)).toEqual(['talks 2027-05-10 2027-05-14 ana', 'talks 2027-05-11 2027-05-11 leo']);
  expect(shown([event], false)).toEqual(['talks 2027-05-10 2027-05-14 ana,leo']);
});
