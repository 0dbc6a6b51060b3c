import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { anAcknowledgement, announce, aSlip, shownOf, sign } from '../../testing/announcements';
import { aClass, aPerson, join, noticesOf, revoke } from '../../testing/people';
import { grantPremium } from '../../testing/premium';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { translated } from '../../testing/translation';

const server = useServer();

const ask = ({ teacher, classId }, more = {}) => announce(teacher, { classIds: [classId], ask: aSlip, ...more });
const listOf = ({ api }, { id }) => api('GET /api/stories/:storyId/answers', { params: { storyId: id } });
const statusesOf = async (person, story) => (await listOf(person, story)).items.map(({ status }) => status);
const askSeenBy = async ({ api }, { id }) =>
  (await api('GET /api/stories/:storyId', { params: { storyId: id } })).announcement.ask;

test('the teacher sees when two guardians disagree, and neither guardian learns what the other said', async () => {
  const room = await aClass(server, { parents: 3 });
  const [mother, other] = room.parents;
  const father = await join(await aPerson(server), room, { studentId: mother.studentId });
  const story = await ask(room);
  await sign(mother, story, { replies: ['Peanuts'], signedName: 'Mother' });
  await sign(other, story, { allowed: false });

  const fathersView = await askSeenBy(father, story);
  expect(fathersView.children).toMatchObject([{ id: mother.studentId, answered: true, mine: null }]);
  await sign(father, story, { allowed: false, signedName: 'Father' });
  const list = await listOf(room.teacher, story);
  expect(list.counts).toEqual({ yes: 0, no: 1, disagree: 1, missing: 1 });
  expect(list.items[0].answers).toMatchObject([
    { by: mother.name, allowed: true, replies: ['Peanuts'], signedName: 'Mother' },
    { by: father.name, allowed: false, replies: [''], signedName: 'Father' },
  ]);
  expect((await askSeenBy(mother, story)).children[0].mine).toMatchObject({ allowed: true, signedName: 'Mother' });

  await revoke(room, father);
  expect(await statusesOf(room.teacher, story)).toEqual(['yes', 'no', 'missing']);
  await sign(other, story);
  expect(await statusesOf(room.teacher, story)).toEqual(['yes', 'yes', 'missing']);
});

test('a signature keeps the exact words and the translation that was read, and an edit cannot slip under it', async () => {
  const room = await aClass(server, { parents: 0 });
  const reader = await join(await aPerson(server, { role: 'parent' }, 'es'), room);
  await grantPremium(server, reader, 30);
  const story = await ask(room, { title: 'Field trip Friday', text: '' });
  const spanish = await translated(reader, 'story', story.id);
  await sign(reader, story, { readIn: 'es' });

  const edit = { title: 'Overnight trip', text: 'Two nights.', photos: [] };
  await room.teacher.api('PUT /api/stories/:storyId', { params: { storyId: story.id }, body: edit });
  const { items, wordings } = await listOf(room.teacher, story);
  expect(items[0].answers[0]).toMatchObject({ outdated: true, wordingId: wordings[0].id });
  expect(wordings).toMatchObject([
    {
      title: 'Field trip Friday',
      text: '',
      questions: ['Any allergies?'],
      translated: { language: 'es', title: spanish },
    },
  ]);
  expect((await refusalOf(sign(reader, story))).error).toBe('wording_changed');
});

test('a yes needs each question answered and a name, and a due day cannot be in the past', async () => {
  const room = await aClass(server);
  const story = await ask(room);
  expect((await refusalOf(sign(room.parent, story, { replies: [' '] }))).fields).toEqual({
    'replies.0': { problem: 'required' },
  });
  expect((await refusalOf(sign(room.parent, story, { signedName: ' ' }))).fields).toHaveProperty('signedName');
  const acknowledging = room.parent.api('PUT /api/stories/:storyId/acknowledgement', {
    params: { storyId: story.id },
    body: shownOf(story),
  });
  expect(await refusalOf(acknowledging)).toEqual(NOT_FOUND);
  expect(await statusesOf(room.teacher, story)).toEqual(['missing']);
  expect((await refusalOf(ask(room, { ask: { ...aSlip, dueDay: '2020-01-01' } }))).error).toBe('due_too_early');
});

test("one acknowledgement covers siblings, and each teacher sees only their own class's answers to the school", async () => {
  const room = await aClass(server, { parents: 2 });
  const second = await aClass(server, { school: room, parents: 0 });
  await join(room.parent, second, { firstName: 'Leo' });
  const principal = await aPerson(server, { role: 'principal', schoolId: room.schoolId });
  const story = await announce(principal, { schoolId: room.schoolId, ask: anAcknowledgement });
  await room.parent.api('PUT /api/stories/:storyId/acknowledgement', {
    params: { storyId: story.id },
    body: shownOf(story),
  });

  expect((await listOf(principal, story)).counts).toMatchObject({ yes: 2, missing: 1 });
  expect(await statusesOf(second.teacher, story)).toEqual(['yes']);
  const paper = ({ api }, allowed) =>
    api('PUT /api/stories/:storyId/paper-slips/:studentId', {
      params: { storyId: story.id, studentId: room.parents[1].studentId },
      body: { allowed },
    });
  expect(await refusalOf(paper(second.teacher, true))).toEqual(NOT_FOUND);
  await paper(room.teacher, true);
  expect(await statusesOf(room.teacher, story)).toEqual(['yes', 'yes']);
  await paper(room.teacher, null);
  expect(await statusesOf(room.teacher, story)).toEqual(['yes', 'missing']);
});

test('the CSV has a row for each child, and what a parent typed stays text', async () => {
  const room = await aClass(server, { parents: 2 });
  const story = await ask(room);
  await sign(room.parent, story, { replies: ['=HYPERLINK("x"), nuts'], signedName: '+Rosa' });
  const file = await room.teacher.api('GET /api/stories/:storyId/answers.csv', { params: { storyId: story.id } });
  expect(parse(await file.text(), { bom: true, columns: true })).toMatchObject([
    { Student: 'Child0 R', Result: 'Yes', 'Signed as': "'+Rosa", 'Any allergies?': `'=HYPERLINK("x"), nuts` },
    { Student: 'Child1 R', Result: 'No answer', 'Signed as': '' },
  ]);
});

test("reminders go the evening before and on the morning, by the school's clock, only to those who still owe", async () => {
  server.clock.set('2028-03-10T15:00:00Z');
  const room = await aClass(server, { parents: 3 });
  const [prompt, slow, never] = room.parents;
  const partner = await join(await aPerson(server), room, { studentId: prompt.studentId });
  const story = await ask(room, { ask: { ...aSlip, dueDay: '2028-03-13' } });
  await sign(prompt, story);
  const reminders = () =>
    Promise.all(
      [prompt, partner, slow, never].map(
        async (each) => (await noticesOf(server, each)).filter((kind) => kind === 'answer_due').length,
      ),
    );

  // New York's clocks go forward on the 12th.
  server.clock.set('2028-03-12T20:59:00Z');
  expect(await reminders()).toEqual([0, 0, 0, 0]);
  server.clock.set('2028-03-12T21:00:00Z');
  expect(await reminders()).toEqual([0, 0, 1, 1]);
  await sign(slow, story);
  await server.restart();
  server.clock.set('2028-03-13T11:00:00Z');
  expect(await reminders()).toEqual([0, 0, 1, 2]);
});
