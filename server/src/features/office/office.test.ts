import { readdir } from 'node:fs/promises';
import { join as joinPath } from 'node:path';
import { expect, test } from 'vitest';
import { aThread, send, upload } from '../../testing/content';
import { aClass, aPerson, aSchool, join, noticesOf, revoke } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();

async function anOffice() {
  const room = await aClass(server, { parents: 2 });
  const { schoolId, parent } = room;
  const [clerk, principal] = [
    await aPerson(server, { role: 'office', schoolId }),
    await aPerson(server, { role: 'principal', schoolId }),
  ];
  const { id: threadId } = await parent.api('POST /api/offices/:schoolId/thread', { params: { schoolId } });
  const assign = (by, assigneeId, replacing = null) =>
    by.api('PUT /api/threads/:threadId/assignee', { params: { threadId }, body: { assigneeId, replacing } });
  return { ...room, room, clerk, principal, threadId, assign };
}

const inbox = async (person, filter?) => (await person.api('GET /api/threads', { query: { filter } })).items;

test('a parent has one office for each school that their children attend', async () => {
  const { parent, room, threadId } = await anOffice();
  await join(parent, await aClass(server, { school: room }), { firstName: 'Same school' });
  await join(parent, await aClass(server, { school: await aSchool(server, room) }), { firstName: 'Other school' });
  const { items } = await parent.api('GET /api/offices');
  expect(items.map(({ thread }) => thread?.id ?? 'none').sort()).toEqual([threadId, 'none'].sort());
});

test('the office shares one inbox, which says who replied, and rank or a class opens it to nobody else', async () => {
  const { parent, parents, teacher, clerk, principal, threadId, districtId } = await anOffice();
  const socket = await listen(server, principal);
  await send(parent, threadId, 'Ana will be late');
  expect(await socket.heard('messages')).toHaveLength(1);
  expect(await noticesOf(server, clerk)).toEqual(['message_sent']);

  await send(clerk, threadId, 'Thank you');
  expect(await inbox(principal)).toMatchObject([
    { kind: 'office', other: { id: parent.id }, last: { senderName: clerk.name, mine: false } },
  ]);
  expect(await noticesOf(server, principal)).toEqual(['message_sent']);
  expect(await inbox(parent)).toMatchObject([{ other: { name: 'School' }, unread: 1, desk: null }]);

  for (const other of [teacher, parents[1], await aPerson(server, { role: 'district_admin', districtId })]) {
    expect(await refusalOf(other.api('GET /api/threads/:threadId/messages', { params: { threadId } }))).toEqual(
      NOT_FOUND,
    );
  }
});

test('two clerks take one thread at once: one has it, and the other is told', async () => {
  const { clerk, principal, parent, threadId, assign } = await anOffice();
  await send(parent, threadId, 'Hello');
  const attempts = await Promise.allSettled([assign(clerk, clerk.id), assign(principal, principal.id)]);
  expect(attempts.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already_assigned' } },
  ]);
  expect((await inbox(clerk, 'mine')).length + (await inbox(principal, 'mine')).length).toBe(1);
  expect(await inbox(clerk, 'unassigned')).toEqual([]);
});

test('an assigned thread notifies its assignee alone, until they leave', async () => {
  const { clerk, principal, parent, teacher, threadId, assign } = await anOffice();
  expect(await refusalOf(assign(principal, teacher.id))).toEqual(NOT_FOUND);
  await assign(principal, clerk.id);
  await send(parent, threadId, 'One');
  expect([await noticesOf(server, clerk), await noticesOf(server, principal)]).toEqual([
    ['thread_assigned', 'message_sent'],
    [],
  ]);

  await server.app.db
    .updateTable('memberships')
    .set({ endedAt: server.clock.now() })
    .where('userId', '=', clerk.id)
    .execute();
  await send(parent, threadId, 'Two');
  expect(await noticesOf(server, principal)).toEqual(['message_sent']);
  expect(await inbox(principal, 'unassigned')).toHaveLength(1);
});

test("a parent's message opens a done thread, and one that was not seen keeps it open", async () => {
  const { clerk, parent, threadId } = await anOffice();
  const finish = (seq) =>
    clerk.api('PUT /api/threads/:threadId/done', { params: { threadId }, body: { done: true, seq } });
  await send(parent, threadId, 'One');
  await finish(1);
  expect([await inbox(clerk, 'open'), await inbox(clerk, 'done')]).toMatchObject([[], [{ unread: 0 }]]);
  await send(parent, threadId, 'Two');
  expect((await finish(1)).desk.done).toBe(false);
});

test('the office writes first, keeps photos under its school, and loses a family that leaves', async () => {
  const { clerk, parents, room, schoolId } = await anOffice();
  const threadId = await aThread(clerk, parents[1]);
  const photo = await upload(clerk, { threadId });
  await send(clerk, threadId, 'Is this yours?', { photoId: photo.id });
  expect((await parents[1].api('GET /api/offices')).items).toMatchObject([{ thread: { id: threadId, unread: 1 } }]);
  expect(await readdir(joinPath(server.app.config.dataDir, 'files/schools', schoolId))).toContain(`${photo.id}.jpg`);

  await revoke(room, parents[1]);
  expect(await refusalOf(send(clerk, threadId, 'Hello?'))).toEqual({ error: 'thread_closed' });
});
