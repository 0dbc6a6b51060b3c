import { randomUUID } from 'node:crypto';
import { endpoints } from '@classroom/contract/endpoints';
import { expect, test } from 'vitest';
import { isWriting } from '../../platform/auth/writingStops';
import { after, DAY } from '../../platform/clock';
import { announce } from '../../testing/announcements';
import { aJob, anEvent, signUp } from '../../testing/classroom';
import { aStory, aThread, comment, send, upload } from '../../testing/content';
import { aClass, aPerson, aSchool, askToJoin, noticesOf } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { consent, report } from '../../testing/safety';
import { useServer } from '../../testing/server';

const server = useServer();
const STOPPED = { error: 'writing_stopped' };
const queueOf = async ({ api }, status?) => (await api('GET /api/reports', { query: { status } })).items;
const decide = ({ api }, reportId, outcome) =>
  api('PUT /api/reports/:reportId/outcome', { params: { reportId }, body: { outcome } });
const stop = ({ api }, { id: userId }, stopped = true) =>
  api('PUT /api/adults/:userId/writing', { params: { userId }, body: { stopped } });

async function aStaffedClass() {
  const room = await aClass(server, { parents: 2 });
  const { schoolId } = room;
  const [office, principal] = [
    await aPerson(server, { role: 'office', schoolId }),
    await aPerson(server, { role: 'principal', schoolId }),
  ];
  return { room, ...room, office, principal, threadId: await aThread(room.teacher, room.parent) };
}

test('a reported message shows the office that message alone, and removing it hides it from both sides', async () => {
  const { teacher, parent, parents, office, threadId } = await aStaffedClass();
  await send(parent, threadId, 'Something private');
  const { id } = await send(parent, threadId, 'Something rude');
  for (const other of [parents[1], parent, office])
    expect(await refusalOf(report(other, 'message', id))).toEqual(NOT_FOUND);
  const reportId = await report(teacher, 'message', id, 'Abusive');
  await report(teacher, 'message', id, 'Again');
  expect(await queueOf(office)).toMatchObject([
    { text: 'Something rude', reason: 'Abusive', author: { id: parent.id }, reporter: { id: teacher.id } },
  ]);
  expect(await noticesOf(server, office)).toEqual(['report_filed']);
  expect(await queueOf((await aStaffedClass()).office)).toEqual([]);
  const read = ({ api }) => api('GET /api/threads/:threadId/messages', { params: { threadId } });
  expect(await refusalOf(read(office))).toEqual(NOT_FOUND);

  await decide(office, reportId, 'removed');
  expect((await read(teacher)).items.map(({ body }) => body)).toEqual(['Something private', '']);
  expect([await queueOf(office), await queueOf(office, 'closed')]).toMatchObject([[], [{ outcome: 'removed' }]]);
  expect(await refusalOf(decide(office, reportId, 'kept'))).toEqual({ error: 'already_decided' });
});

test('one decision closes every report of a comment, whose words outlast its deletion', async () => {
  const { room, teacher, parent, parents, office } = await aStaffedClass();
  const story = await aStory(room, { commentsOpen: true });
  const [first, second] = [await comment(parent, story.id, 'Rude'), await comment(parent, story.id, 'Ruder')];
  const reportId = await report(parents[1], 'comment', first.id);
  await report(teacher, 'comment', first.id);
  await report(teacher, 'comment', second.id);
  await teacher.api('DELETE /api/comments/:commentId', { params: { commentId: second.id } });
  await decide(office, reportId, 'removed');
  expect(await queueOf(office)).toMatchObject([{ text: 'Ruder' }]);
  expect((await parent.api('GET /api/stories/:storyId/comments', { params: { storyId: story.id } })).items).toEqual([]);
});

test.each([
  ['kept', 1],
  ['removed', 0],
])('the office sees a reported photo only until it is %s', async (outcome, left) => {
  const { room, teacher, parent, office, classId } = await aStaffedClass();
  const { id } = await upload(teacher, { classId });
  await aStory(room, { photos: [{ id }] });
  const reportId = await report(parent, 'photo', id);
  const link = server.url + (await queueOf(office))[0].photo.links.medium;
  expect((await fetch(link)).status).toBe(200);
  await decide(office, reportId, outcome);
  expect((await fetch(link)).status).toBe(404);
  expect((await parent.api('GET /api/stories')).items[0].photos).toHaveLength(left);
});

test('a report of the principal goes to the district and the rest of the office, never to the principal', async () => {
  const { parent, office, principal, districtId } = await aStaffedClass();
  const admin = await aPerson(server, { role: 'district_admin', districtId });
  const { id } = await send(principal, await aThread(principal, parent), 'Rude');
  const reportId = await report(parent, 'message', id);
  expect([await queueOf(admin), await queueOf(office), await queueOf(principal)]).toMatchObject([[{}], [{}], []]);
  expect(await refusalOf(decide(principal, reportId, 'kept'))).toEqual(NOT_FOUND);
});

test("a photo sent to the whole district is reported to the reporter's own school", async () => {
  const first = await aStaffedClass();
  const { districtId } = first;
  const school = await aSchool(server, { districtId });
  const { parent } = await aClass(server, { school });
  const office = await aPerson(server, { role: 'office', schoolId: school.schoolId });
  const admin = await aPerson(server, { role: 'district_admin', districtId });
  const { id } = await upload(admin, { schoolId: first.schoolId });
  await announce(admin, { wholeDistrict: true, photos: [{ id, description: '' }] });
  await report(parent, 'photo', id);
  expect([await queueOf(office), await queueOf(first.office)]).toMatchObject([[{ kind: 'photo' }], []]);
});

test('a stopped account reads and signs up, but writes nothing until the school relents', async () => {
  const { room, teacher, parent, office, threadId } = await aStaffedClass();
  const [story, job] = [await aStory(room), aJob(1)];
  await anEvent(room, { jobs: [job] });
  await stop(office, parent);
  const attempts = [
    () => send(parent, threadId, 'Hello'),
    () => comment(parent, story.id, 'Hello'),
    () => upload(parent, { threadId }),
    () => askToJoin(parent, room, 'Hello'),
    () => parent.api('PATCH /api/me', { body: { name: 'Hello' } }),
  ];
  for (const attempt of attempts) expect(await refusalOf(attempt())).toEqual(STOPPED);

  await send(teacher, threadId, 'Please call the office');
  await parent.api('PUT /api/threads/:threadId/read', { params: { threadId }, body: { seq: 1 } });
  await parent.api('PATCH /api/me', { body: { language: 'es' } });
  await signUp(parent, job.id);
  await consent(parent, parent.studentId, false);
  expect((await office.api('GET /api/adults', { query: { only: 'stopped' } })).items).toMatchObject([
    { id: parent.id },
  ]);
  await stop(office, parent, false);
  for (const attempt of attempts) await attempt();
});

test('every endpoint that counts as writing refuses a stopped account, whichever feature it belongs to', async () => {
  const { teacher, office, principal } = await aStaffedClass();
  expect(await refusalOf(stop(office, teacher))).toEqual(NOT_FOUND);
  await stop(principal, teacher);
  const names = Object.keys(endpoints).filter((name) => !endpoints[name].public && isWriting(name));
  expect(names).toEqual(expect.arrayContaining(['POST /api/stories', 'POST /api/messages', 'POST /api/events']));
  const params = new Proxy({}, { get: () => randomUUID() });
  for (const name of names) expect(await refusalOf(teacher.api(name, { params })), name).toEqual(STOPPED);
});

test('a decided report is forgotten after a year, and a waiting one is not', async () => {
  const { teacher, parent, office, threadId } = await aStaffedClass();
  const ids = [];
  for (const text of ['One', 'Two'])
    ids.push(await report(teacher, 'message', (await send(parent, threadId, text)).id));
  await decide(office, ids[0], 'kept');
  server.clock.set(after(server.clock.now(), 366 * DAY));
  await server.settle();
  expect(await server.app.db.selectFrom('reports').select('id').where('id', 'in', ids).execute()).toEqual([
    { id: ids[1] },
  ]);
});
