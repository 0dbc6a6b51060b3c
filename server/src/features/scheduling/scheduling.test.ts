import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { after, DAY, dayIn, HOUR, MINUTE } from '../../platform/clock';
import { aSlip, attachPdf } from '../../testing/announcements';
import { aThread, upload } from '../../testing/content';
import { aClass, noticesOf, revoke } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';

const server = useServer();

async function schedule({ api }, wait, content, sendId = randomUUID()) {
  await api('PUT /api/scheduled/:sendId', {
    params: { sendId },
    body: { sendAt: after(server.clock.now(), wait), ...content },
  });
  return sendId;
}
async function later(wait) {
  server.clock.advance(wait);
  await server.settle();
}
const feedOf = async ({ api }) => (await api('GET /api/stories', { query: {} })).items;
const waitingFor = async ({ api }) => (await api('GET /api/scheduled')).items;
const aStoryFor = ({ classId }) => ({ story: { classIds: [classId], text: 'Later', photos: [] } });

test('an announcement waits a month with its uploads, unseen, and goes out once, across a restart', async () => {
  const room = await aClass(server);
  const { teacher, parent, classId } = room;
  const [photo, pdf] = [await upload(teacher, { classId }), await attachPdf(teacher)];
  const announcement = {
    classIds: [classId],
    title: 'Concert',
    text: '',
    photos: [{ id: photo.id }],
    attachmentIds: [pdf.id],
  };
  const id = await schedule(teacher, 25 * DAY, { announcement });
  expect(await waitingFor(teacher)).toMatchObject([{ id, summary: 'Concert', failed: false }]);

  await later(25 * DAY - MINUTE);
  expect(await feedOf(parent)).toEqual([]);
  expect(await noticesOf(server, parent)).not.toContain('announced');
  await server.restart();
  await later(MINUTE);
  expect(await feedOf(parent)).toMatchObject([
    { id, photos: [{ id: photo.id }], announcement: { attachments: [{ id: pdf.id }] } },
  ]);
  expect((await noticesOf(server, parent)).filter((kind) => kind === 'announced')).toHaveLength(1);
  expect(await waitingFor(teacher)).toEqual([]);
});

test('a story can be moved, sent now or cancelled', async () => {
  const room = await aClass(server);
  const { teacher, parent } = room;
  const [moved, hurried, cancelled] = [
    await schedule(teacher, HOUR, aStoryFor(room)),
    await schedule(teacher, HOUR, aStoryFor(room)),
    await schedule(teacher, HOUR, aStoryFor(room)),
  ];
  await schedule(teacher, 3 * HOUR, aStoryFor(room), moved);
  await teacher.api('POST /api/scheduled/:sendId/send', { params: { sendId: hurried } });
  await teacher.api('DELETE /api/scheduled/:sendId', { params: { sendId: cancelled } });
  await later(2 * HOUR);
  expect((await feedOf(parent)).map(({ id }) => id)).toEqual([hurried]);
  await later(HOUR);
  expect((await feedOf(parent)).map(({ id }) => id)).toEqual([moved, hurried]);
});

test('a message goes at its time, unless the family has left, which its author is told', async () => {
  const room = await aClass(server, { parents: 2 });
  const { teacher, parents } = room;
  const threadIds = [await aThread(teacher, parents[0]), await aThread(teacher, parents[1])];
  for (const threadId of threadIds) await schedule(teacher, HOUR, { message: { threadId, body: 'Good morning' } });
  const unread = () => Promise.all(parents.map(async ({ api }) => (await api('GET /api/unread')).messages));
  expect(await unread()).toEqual([0, 0]);

  await revoke(room, parents[1]);
  await later(HOUR);
  expect(await unread()).toEqual([1, 0]);
  expect(await waitingFor(teacher)).toMatchObject([{ threadId: threadIds[1], summary: 'Good morning', failed: true }]);
  expect(await noticesOf(server, teacher)).toContain('scheduled_send_failed');
});

test('a past time, and whatever would be refused then, are refused now', async () => {
  const room = await aClass(server);
  const { teacher, classId } = room;
  expect((await refusalOf(schedule(teacher, -MINUTE, aStoryFor(room)))).fields).toEqual({
    sendAt: { problem: 'time_passed' },
  });
  expect((await refusalOf(schedule(teacher, 200 * DAY, aStoryFor(room)))).fields.sendAt.problem).toBe('too_far_ahead');
  expect(await refusalOf(schedule(teacher, HOUR, aStoryFor(await aClass(server))))).toEqual(NOT_FOUND);
  const ask = { ...aSlip, dueDay: dayIn(after(server.clock.now(), DAY), 'UTC') };
  const announcement = { classIds: [classId], title: 'Zoo', text: '', photos: [], ask };
  expect((await refusalOf(schedule(teacher, 5 * DAY, { announcement }))).error).toBe('due_too_early');
  expect([await waitingFor(teacher), await feedOf(teacher)]).toEqual([[], []]);
});
