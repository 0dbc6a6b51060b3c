import { expect, test } from 'vitest';
import { aJob, anEvent, anOuting, signUp } from '../../testing/classroom';
import { aClass, aPerson, aSchool, join, noticesOf, revoke } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';
import { grantRole } from '../accounts/users';

const server = useServer();

const on = (day) => ({ startDay: day, endDay: day });
const edit = ({ teacher }, eventId, content) =>
  teacher.api('PUT /api/events/:eventId', { params: { eventId }, body: { ...anOuting, ...content } });
const answer = (by, eventId, answer, guests = 0) =>
  by.api('PUT /api/events/:eventId/rsvp', { params: { eventId }, body: { answer, guests } });
const eventFor = (by, eventId) => by.api('GET /api/events/:eventId', { params: { eventId } });
const conferences = { type: 'conference', hours: { starts: '15:00', ends: '16:00' }, slotMinutes: 30 };

async function remindersAt(instant, people) {
  server.clock.set(instant);
  return Promise.all(
    people.map(async (person) => (await noticesOf(server, person)).filter((kind) => kind === 'event_reminder').length),
  );
}

test('an event for two classes is listed once for a parent of both, on each of its days', async () => {
  const first = await aClass(server);
  const second = await aClass(server, { school: first, teacher: first.teacher, parents: 0 });
  await join(first.parent, second, { firstName: 'Sibling' });
  await anEvent(first, {
    classIds: [first.classId, second.classId],
    startDay: '2090-05-30',
    endDay: '2090-06-02',
    hours: null,
  });
  const listed = async (from, to) => (await first.parent.api('GET /api/events', { query: { from, to } })).items;

  expect(await listed('2090-06-01', '2090-06-30')).toMatchObject([
    { startDay: '2090-05-30', endDay: '2090-06-02', children: [{}, {}] },
  ]);
  expect(await listed('2090-06-03', '2090-06-30')).toEqual([]);
  expect((await noticesOf(server, first.parent)).filter((kind) => kind === 'event_added')).toHaveLength(1);
});

test('everyone sees the counts, and only teachers the names', async () => {
  const room = await aClass(server, { parents: 3 });
  const { id } = await anEvent(room);
  await Promise.all([
    answer(room.parents[0], id, 'yes', 2),
    answer(room.parents[1], id, 'no', 3),
    answer(room.parents[2], id, 'yes', 1),
  ]);
  await revoke(room, room.parents[2]);
  expect(await eventFor(room.parents[1], id)).toMatchObject({
    counts: { yes: 1, no: 1, maybe: 0, guests: 2 },
    answers: [],
    rsvp: { answer: 'no', guests: 0 },
  });
  expect((await eventFor(room.teacher, id)).answers.map(({ name }) => name)).toEqual([
    room.parents[0].name,
    room.parents[1].name,
  ]);
});

test('09:00 on 14 March 2027 in New York, reminded 1,440 minutes before and across a restart, fires once on 13 March at 08:00', async () => {
  server.clock.set('2027-03-01T12:00:00Z');
  const room = await aClass(server, { parents: 4 });
  const { id } = await anEvent(room, { ...on('2027-03-14'), reminderMinutes: 1440 });
  for (const [index, reply] of ['yes', 'maybe', 'no'].entries()) await answer(room.parents[index], id, reply);
  expect(await remindersAt('2027-03-13T07:59:00-05:00', room.parents)).toEqual([0, 0, 0, 0]);
  await server.restart();
  expect(await remindersAt('2027-03-13T08:00:00-05:00', room.parents)).toEqual([1, 1, 0, 0]);

  await edit(room, id, { ...on('2027-03-14'), reminderMinutes: 1440, title: 'Renamed' });
  expect(await remindersAt('2027-03-14T08:00:00-04:00', room.parents)).toEqual([1, 1, 0, 0]);
  expect((await room.parent.api('GET /api/notifications')).items[0].title).toMatch(
    /^Reminder: Zoo, Sun, Mar 14, 9:00.AM$/,
  );
});

test('one of two changes to no, and the event moves: one reminder, at the new time', async () => {
  server.clock.set('2027-04-01T12:00:00Z');
  const room = await aClass(server, { parents: 3 });
  const { id } = await anEvent(room, { ...on('2027-04-05'), reminderMinutes: 60 });
  for (const parent of room.parents.slice(0, 2)) await answer(parent, id, 'yes');
  await answer(room.parents[1], id, 'no');
  await edit(room, id, { ...on('2027-04-06'), reminderMinutes: 60 });

  expect(
    await Promise.all(room.parents.map(async (parent) => (await noticesOf(server, parent)).includes('event_changed'))),
  ).toEqual([true, true, false]);
  expect(await remindersAt('2027-04-06T07:59:00-04:00', room.parents)).toEqual([0, 0, 0]);
  expect(await remindersAt('2027-04-06T08:00:00-04:00', room.parents)).toEqual([1, 0, 0]);
});

test('cancelling tells those who answered or signed up, and ends answers and reminders', async () => {
  server.clock.set('2027-05-01T12:00:00Z');
  const room = await aClass(server, { parents: 2 });
  const job = aJob(2);
  const { id } = await anEvent(room, { ...on('2027-05-05'), reminderMinutes: 60, jobs: [job] });
  await signUp(room.parent, job.id);
  await room.teacher.api('POST /api/events/:eventId/cancel', { params: { eventId: id } });

  expect(
    await Promise.all(
      room.parents.map(async (parent) => (await noticesOf(server, parent)).includes('event_cancelled')),
    ),
  ).toEqual([true, false]);
  expect(await refusalOf(answer(room.parent, id, 'yes'))).toEqual({ error: 'event_closed' });
  expect(await remindersAt('2027-05-06T00:00:00Z', room.parents)).toEqual([0, 0]);
});

test("twenty parents take the last place together: one gets it, and the winner's retry takes no second", async () => {
  const room = await aClass(server, { parents: 20 });
  const job = aJob(1);
  const { id } = await anEvent(room, { jobs: [job] });
  const socket = await listen(server, room.teacher);
  const outcomes = await Promise.all(
    room.parents.map((parent) =>
      signUp(parent, job.id).then(
        () => 'in',
        (error) => error.code,
      ),
    ),
  );
  expect(outcomes.toSorted()).toEqual(['in', ...Array(19).fill('slot_full')]);

  const winner = room.parents[outcomes.indexOf('in')];
  const [slot] = (await signUp(winner, job.id)).slots;
  expect(slot).toMatchObject({ taken: 1, signups: [{ name: winner.name }] });
  expect(await socket.heard('volunteer_slot')).toEqual([{ channel: 'volunteer_slot', eventId: id }]);
  await winner.api('DELETE /api/signups/:signupId', { params: { signupId: slot.signups[0].id } });
  await signUp(room.parents[outcomes.indexOf('slot_full')], job.id);
});

test('the teacher hears of a withdrawal, and a parent of a place that the teacher frees', async () => {
  const room = await aClass(server);
  const { teacher, parent } = room;
  const [slot] = (await anEvent(room, { jobs: [aJob(1)] })).slots;
  for (const by of [parent, teacher]) {
    const [{ id: signupId }] = (await signUp(parent, slot.id)).slots[0].signups;
    await by.api('DELETE /api/signups/:signupId', { params: { signupId } });
  }
  const endings = async (person) => (await noticesOf(server, person)).filter((kind) => /slot_(left|freed)/.test(kind));
  expect([await endings(teacher), await endings(parent)]).toEqual([['slot_left'], ['slot_freed']]);
});

test('bad input is named beside its field, and changes nothing', async () => {
  const [room, other] = [await aClass(server, { parents: 2 }), await aClass(server)];
  const job = aJob(2);
  const { id } = await anEvent(room, { jobs: [job] });
  for (const parent of room.parents) await signUp(parent, job.id);
  const before = await eventFor(room.teacher, id);
  const fieldsOf = async (content) =>
    (await refusalOf(edit(room, id, { title: 'Changed', jobs: [job], ...content }))).fields;

  expect(await fieldsOf({ endDay: '2090-05-11' })).toEqual({ endDay: { problem: 'ends_before_start' } });
  expect(await fieldsOf({ hours: { starts: '10:00', ends: '09:00' } })).toEqual({
    'hours.ends': { problem: 'ends_before_start' },
  });
  expect(await fieldsOf({ endDay: '2090-12-31' })).toEqual({ endDay: { problem: 'too_many_days', limit: 120 } });
  expect(await fieldsOf({ ...conferences, hours: { starts: '15:00', ends: '15:15' } })).toEqual({
    slotMinutes: { problem: 'no_slots' },
  });
  expect(await fieldsOf({ startDay: '2090-02-30' })).toEqual({ startDay: { problem: 'malformed' } });
  for (const jobs of [[{ ...job, capacity: 1 }], []])
    expect(await fieldsOf({ jobs })).toEqual({ jobs: { problem: 'below_taken', limit: 2 } });
  expect(await refusalOf(anEvent(other, { jobs: [{ ...job, capacity: 9 }] }))).toEqual(NOT_FOUND);
  expect(await eventFor(room.teacher, id)).toEqual(before);
});

test('one event cannot be for classes in two time zones', async () => {
  const room = await aClass(server, { parents: 0 });
  const school = await aSchool(server, { districtId: room.districtId, timeZone: 'America/Denver' });
  await server.app.write((change) =>
    grantRole(change, room.teacher.id, { role: 'teacher', schoolId: school.schoolId }),
  );
  const west = await aClass(server, { school, teacher: room.teacher, parents: 0 });
  expect((await refusalOf(anEvent(room, { classIds: [room.classId, west.classId] }))).fields).toEqual({
    classIds: { problem: 'mixed_time_zones' },
  });
});

test('conference slots skip the weekend; a child has one, which can move, and no edit removes it', async () => {
  const room = await aClass(server, { parents: 2 });
  const { parent, parents } = room;
  const range = { ...conferences, startDay: '2090-05-12', endDay: '2090-05-15' };
  const { id, slots } = await anEvent(room, range);
  expect(slots.map(({ time }) => `${time.day} ${time.starts}`)).toEqual([
    '2090-05-12 15:00',
    '2090-05-12 15:30',
    '2090-05-15 15:00',
    '2090-05-15 15:30',
  ]);

  await signUp(parent, slots[0].id, parent.studentId);
  expect((await signUp(parent, slots[3].id, parent.studentId)).slots.map(({ taken }) => taken)).toEqual([0, 0, 0, 1]);
  const secondGuardian = await join(await aPerson(server), room, { studentId: parent.studentId });
  expect(await refusalOf(signUp(secondGuardian, slots[1].id, parent.studentId))).toEqual({ error: 'already_booked' });
  expect(await refusalOf(signUp(parents[1], slots[1].id, parent.studentId))).toEqual(NOT_FOUND);

  expect((await refusalOf(edit(room, id, { ...range, slotMinutes: 20 }))).fields).toEqual({
    slotMinutes: { problem: 'slot_booked' },
  });
  expect((await edit(room, id, { ...range, startDay: '2090-05-15' })).slots.map(({ taken }) => taken)).toEqual([0, 1]);
});

test("a parent is warned of a clash with a sibling's conference, and reminded of their own slot", async () => {
  server.clock.set('2027-06-01T12:00:00Z');
  const first = await aClass(server);
  const second = await aClass(server, { school: first, parents: 0 });
  await join(first.parent, second, { firstName: 'Sibling' });
  const booked = await anEvent(first, { ...conferences, ...on('2027-06-07'), reminderMinutes: 30 });
  const { id } = await anEvent(second, { ...conferences, ...on('2027-06-07'), slotMinutes: 20 });
  await signUp(first.parent, booked.slots[1].id, first.parent.studentId);

  expect((await eventFor(first.parent, id)).slots.map(({ clashes }) => clashes)).toEqual([false, true, true]);
  expect(await remindersAt('2027-06-07T14:59:00-04:00', [first.parent])).toEqual([0]);
  expect(await remindersAt('2027-06-07T15:00:00-04:00', [first.parent])).toEqual([1]);
});
