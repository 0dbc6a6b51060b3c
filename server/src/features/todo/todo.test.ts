import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { anAcknowledgement, announce, aSlip, shownOf, sign } from '../../testing/announcements';
import { aJob, anEvent, anItem, claim, signUp } from '../../testing/classroom';
import { aClass, join } from '../../testing/people';
import { useServer } from '../../testing/server';

const server = useServer();

const todoOf = async ({ api }) => (await api('GET /api/todo')).items;
const linesOf = async (person) =>
  (await todoOf(person)).map(({ kind, title, children }) =>
    [kind, title, ...children.map((child) => child.firstName)].join(' '),
  );
const on = (day, more) => ({ startDay: `2028-05-${day}`, endDay: `2028-05-${day}`, ...more });

test("a parent's list spans children and schools, soonest first, and each thing leaves it once done", async () => {
  server.clock.set('2028-05-01T15:00:00Z');
  const [room, far] = [await aClass(server), await aClass(server, { parents: 0 })];
  const { parent } = room;
  const leo = await join(parent, far, { firstName: 'Leo' });
  const slip = await announce(far.teacher, {
    classIds: [far.classId],
    title: 'Farm',
    ask: { ...aSlip, dueDay: '2028-05-04' },
  });
  const rules = await announce(room.teacher, {
    classIds: [room.classId],
    title: 'Rules',
    ask: { ...anAcknowledgement, dueDay: '2028-05-02' },
  });
  const party = await anEvent(room, on('20', { type: 'party', title: 'Party' }));
  const garden = await anEvent(far, on('03', { type: 'volunteer', title: 'Garden', jobs: [aJob(2)] }));
  const talks = await anEvent(room, on('05', { type: 'conference', title: 'Talks', slotMinutes: 20 }));
  await anEvent(room, on('06', { type: 'other', title: 'No school' }));
  await signUp(parent, garden.slots[0].id);
  const claimId = randomUUID();
  await claim(parent, (await anItem(room)).id, 2, claimId);

  expect(await linesOf(parent)).toEqual([
    'acknowledge Rules Child0',
    'attend Garden Leo',
    'sign Farm Leo',
    'book Talks Child0',
    'rsvp Party Child0',
    'bring Glue Child0',
  ]);
  expect(await todoOf(far.teacher)).toMatchObject([{ kind: 'collect', id: slip.id, count: 1 }]);

  await sign(leo, slip);
  await parent.api('PUT /api/stories/:storyId/acknowledgement', {
    params: { storyId: rules.id },
    body: shownOf(rules),
  });
  await parent.api('PUT /api/events/:eventId/rsvp', {
    params: { eventId: party.id },
    body: { answer: 'yes', guests: 0 },
  });
  await signUp(parent, talks.slots[1].id, parent.studentId);
  await parent.api('PUT /api/claims/:claimId/brought', { params: { claimId }, body: { brought: true } });
  expect(await todoOf(parent)).toMatchObject([
    { kind: 'attend', title: 'Garden' },
    { kind: 'attend', title: 'Talks', day: '2028-05-05', time: '09:20' },
  ]);
  expect(await todoOf(far.teacher)).toEqual([]);
  server.clock.set('2028-05-14T15:00:00Z');
  expect(await linesOf(parent)).toEqual(['attend Party Child0']);
});
