import { randomUUID } from 'node:crypto';
import { isWithinHours } from '@classroom/contract/hours';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { IDLE_LIMIT } from '../../platform/auth/logins';
import { aThread, send, upload } from '../../testing/content';
import { aClass, aPerson, join, noticesOf, revoke } from '../../testing/people';
import { NOT_FOUND, outcome, refusalOf } from '../../testing/refusal';
import { onPostgres, useServer } from '../../testing/server';
import { listen } from '../../testing/socket';
import { lockWaits } from '../../testing/stored';

const server = useServer();

async function aConversation() {
  const room = await aClass(server, { parents: 2 });
  const threadId = await aThread(room.teacher, room.parent);
  const page = (by, query = {}) => by.api('GET /api/threads/:threadId/messages', { params: { threadId }, query });
  const thread = (by) => by.api('GET /api/threads/:threadId', { params: { threadId } });
  return { ...room, room, threadId, page, thread };
}

test('a message reaches the two sides live, and nobody else', async () => {
  const { teacher, parents, threadId } = await aConversation();
  const [own, parent, otherFamily] = await Promise.all([teacher, ...parents].map((person) => listen(server, person)));
  const message = await send(teacher, threadId, '  Field trip Friday ');

  expect(message).toMatchObject({ seq: 1, body: 'Field trip Friday', lang: 'en', senderId: teacher.id });
  expect(await parent.heard('messages')).toMatchObject([{ threadId, seq: 1, message }]);
  expect(await own.heard('messages')).toHaveLength(1);
  expect(await otherFamily.heard('messages')).toEqual([]);
});

test('unread counts fall and the sender sees read status as the reader catches up', async () => {
  const { teacher, parent, threadId, thread } = await aConversation();
  for (const body of ['one', 'two', 'three']) await send(teacher, threadId, body);
  expect(await parent.api('GET /api/unread')).toMatchObject({ messages: 3 });
  expect(await teacher.api('GET /api/unread')).toMatchObject({ messages: 0 });

  const sender = await listen(server, teacher);
  for (const seq of [2, 1])
    await parent.api('PUT /api/threads/:threadId/read', { params: { threadId }, body: { seq } });
  expect((await parent.api('GET /api/threads')).items).toMatchObject([
    { unread: 1, last: { preview: 'three', mine: false } },
  ]);
  expect(await thread(teacher)).toMatchObject({ otherReadSeq: 2 });
  expect(await sender.heard('threads')).toHaveLength(1);

  await parent.api('PUT /api/threads/:threadId/read', { params: { threadId }, body: { seq: 99 } });
  await send(teacher, threadId, 'four');
  expect(await thread(parent)).toMatchObject({ unread: 1 });
});

test('a message sent from a queue does not mark as read what arrived meanwhile', async () => {
  const { teacher, parent, threadId, thread } = await aConversation();
  await send(teacher, threadId, 'Unseen');
  await send(parent, threadId, 'Written offline');
  expect(await thread(parent)).toMatchObject({ unread: 1 });
  expect(await thread(teacher)).toMatchObject({ otherReadSeq: 0 });
});

test('retries of one message, even at once, make one row and one notification; the same text again is sent again', async () => {
  const { teacher, parent, threadId, page } = await aConversation();
  const id = randomUUID();
  const replies = await Promise.all(Array.from({ length: 8 }, () => send(parent, threadId, 'Hello', { id })));
  expect(new Set(replies.map((reply) => JSON.stringify(reply))).size).toBe(1);
  expect((await noticesOf(server, teacher)).filter((kind) => kind === 'message_sent')).toHaveLength(1);

  await send(parent, threadId, 'Hello');
  expect((await page(teacher)).items.map((message) => message.seq)).toEqual([1, 2]);
  expect(await noticesOf(server, parent)).not.toContain('message_sent');
});

test('5,000 messages with one timestamp page back by 50, with no gap or repeat, while more arrive', async () => {
  const { teacher, parent, threadId, page } = await aConversation();
  await sql`
    insert into messages (id, thread_id, seq, sender_id, body, lang, sent_at)
    select gen_random_uuid(), ${threadId}, n, ${teacher.id}, 'Message ' || n, 'en', now() from generate_series(1, 5000) n
  `.execute(server.app.db);
  await server.app.db.updateTable('threads').set({ lastSeq: 5000 }).where('id', '=', threadId).execute();

  let seen = (await page(parent)).items.map((message) => message.seq);
  while (seen[0] > 1) {
    const [older] = await Promise.all([page(parent, { before: seen[0] }), send(teacher, threadId, 'More')]);
    expect(older.items).toHaveLength(50);
    seen = [...older.items.map((message) => message.seq), ...seen];
  }
  expect(seen).toEqual(Array.from({ length: 5000 }, (_, index) => index + 1));
  const caughtUp = await page(parent, { after: 5000 });
  expect([caughtUp.items[0].seq, caughtUp.items.length, caughtUp.lastSeq]).toEqual([5001, 50, 5099]);
});

test('senders at the same moment get consecutive numbers', async () => {
  const { teacher, parent, threadId } = await aConversation();
  const sent = await Promise.all(
    Array.from({ length: 30 }, (_, index) => send(index % 2 ? teacher : parent, threadId, 'Hi')),
  );
  expect(sent.map((message) => message.seq).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 30 }, (_, index) => index + 1),
  );
});

test('families cannot message each other, and two guardians of one child do not share a thread', async () => {
  const { room, teacher, parent, parents, threadId } = await aConversation();
  const second = await join(await aPerson(server), room, { studentId: parent.studentId });
  expect(await refusalOf(aThread(parent, parents[1]))).toEqual(NOT_FOUND);
  expect(await aThread(second, teacher)).not.toBe(threadId);
  expect(await aThread(parent, teacher)).toBe(threadId);
  expect((await parent.api('GET /api/contacts')).items).toMatchObject([{ id: teacher.id }]);
  expect((await teacher.api('GET /api/contacts', { query: { search: 'chïld0' } })).total).toBe(2);
});

test('when the relationship ends, the thread stays readable and takes no new messages', async () => {
  const { room, teacher, parent, threadId, page, thread } = await aConversation();
  const first = await send(parent, threadId, 'Before');
  await revoke(room, parent);

  for (const side of [teacher, parent])
    expect(await refusalOf(send(side, threadId, 'After'))).toEqual({ error: 'thread_closed' });
  expect(await send(parent, threadId, 'Before', { id: first.id })).toEqual(first);
  expect((await page(parent)).items).toEqual([first]);
  expect(await thread(parent)).toMatchObject({ can: { write: false } });
});

test("a message takes its sender's own photo, and nobody else's", async () => {
  const { teacher, parent, threadId, page } = await aConversation();
  const photo = await upload(parent, { threadId });
  expect(await refusalOf(send(teacher, threadId, '', { photoId: photo.id }))).toEqual(NOT_FOUND);

  const reader = await listen(server, teacher);
  await send(parent, threadId, '', { photoId: photo.id });
  expect(JSON.stringify(await reader.heard('messages'))).not.toContain('signature');
  const [message] = (await page(teacher)).items;
  expect((await fetch(server.url + message.photo.links.small)).status).toBe(200);
});

test('an empty or overlong message is refused by name and uses no number', async () => {
  const { parent, threadId } = await aConversation();
  expect((await refusalOf(send(parent, threadId, ' \n'))).fields).toEqual({ body: { problem: 'required' } });
  expect((await refusalOf(send(parent, threadId, 'x'.repeat(5001)))).fields).toEqual({
    body: { problem: 'too_long', limit: 5000 },
  });
  expect(await send(parent, threadId, 'x'.repeat(5000))).toMatchObject({ seq: 1 });
});

test('an unsent message is hidden everywhere, with its photo and its notification, and stays on record', async () => {
  const { teacher, parent, threadId, page } = await aConversation();
  const { id } = await send(teacher, threadId, 'Wrong family', { photoId: (await upload(teacher, { threadId })).id });
  const [{ photo }] = (await page(parent)).items;
  const socket = await listen(server, parent);
  await teacher.api('DELETE /api/messages/:messageId', { params: { messageId: id } });

  expect(await socket.heard('threads')).toEqual([{ channel: 'threads', threadId, unsent: true }]);
  expect(await page(parent)).toMatchObject({ items: [{ unsent: true, body: '', photo: null }], unsentSeqs: [1] });
  expect((await parent.api('GET /api/threads')).items).toMatchObject([
    { unread: 0, last: { preview: '', unsent: true } },
  ]);
  expect((await parent.api('GET /api/messages', { query: { search: 'wrong' } })).items).toEqual([]);
  expect((await fetch(server.url + photo.links.small)).status).toBe(404);
  expect(await noticesOf(server, parent)).not.toContain('message_sent');
  expect(await server.app.db.selectFrom('messages').select('body').where('id', '=', id).execute()).toEqual([
    { body: 'Wrong family' },
  ]);
});

test("search covers one's own threads, whatever the case, accents or script", async () => {
  const { teacher, parents, threadId } = await aConversation();
  for (const body of ['La excursión es mañana', '明天有考试', "Ana's coat", 'Đi học muộn', 'أَحمد في المدرسة'])
    await send(teacher, threadId, body);
  const found = async (by, search) =>
    (await by.api('GET /api/messages', { query: { search } })).items.map(({ body }) => body);

  expect(await found(parents[0], 'MANANA excur')).toEqual(['La excursión es mañana']);
  expect(await found(parents[0], '考试')).toEqual(['明天有考试']);
  expect(await found(teacher, 'احمد المدرسه')).toEqual(['أَحمد في المدرسة']);
  expect(await found(teacher, 'di hoc')).toEqual(['Đi học muộn']);
  expect(await found(teacher, "ana's & !(coat \\")).toEqual(["Ana's coat"]);
  expect([await found(teacher, '?!'), await found(parents[1], 'mañana')]).toEqual([[], []]);
});

test('a teacher writes to several families at once, each privately and once', async () => {
  const { teacher, parents, classId } = await aConversation();
  const body = { id: randomUUID(), body: 'Bring boots', userIds: [parents[0].id], classIds: [classId] };
  for (const _ of [1, 2]) expect(await teacher.api('POST /api/messages', { body })).toEqual({ sent: 2 });
  for (const parent of parents)
    expect((await parent.api('GET /api/threads')).items).toMatchObject([
      { lastSeq: 1, last: { preview: 'Bring boots' } },
    ]);

  const stranger = await aPerson(server);
  expect(
    await refusalOf(teacher.api('POST /api/messages', { body: { ...body, id: randomUUID(), userIds: [stranger.id] } })),
  ).toEqual(NOT_FOUND);
  expect(
    (await refusalOf(teacher.api('POST /api/messages', { body: { ...body, userIds: [], classIds: [] } }))).fields,
  ).toEqual({ userIds: { problem: 'no_recipients' } });
});

test("a parent sees a teacher's working hours, in the school's zone", async () => {
  const { teacher, parent, thread } = await aConversation();
  const hours = { days: [1, 2, 3, 4, 5], starts: '08:00', ends: '16:30' };
  const set = (value) => teacher.api('PUT /api/me/working-hours', { body: { hours: value } });
  expect((await refusalOf(set({ ...hours, ends: '07:00' }))).fields).toEqual({
    'hours.ends': { problem: 'ends_before_start' },
  });
  await set(hours);

  const { workingHours } = await thread(parent);
  expect(workingHours).toEqual({ ...hours, timeZone: 'America/New_York' });
  const instants = ['2027-01-08T13:00Z', '2027-01-08T12:59Z', '2027-01-08T21:30Z', '2027-01-09T15:00Z'];
  expect(instants.map((instant) => isWithinHours(workingHours, instant))).toEqual([true, false, false, false]);
  await set(null);
  expect((await thread(parent)).workingHours).toBeNull();
});

test.runIf(onPostgres)('a message waits for its own locked thread, and holds up no other', async () => {
  const [locked, free] = [await aConversation(), await aConversation()];
  const { waiting } = await server.app.write(async ({ tx }) => {
    await sql`select from threads where id = ${locked.threadId} for update`.execute(tx);
    const waiting = send(locked.teacher, locked.threadId, 'Later');
    await expect.poll(() => lockWaits(server), { timeout: 20_000 }).toBe(1);
    expect(await send(free.teacher, free.threadId, 'Now')).toMatchObject({ seq: 1, body: 'Now' });
    return { waiting };
  });
  expect(await waiting).toMatchObject({ seq: 1, body: 'Later' });
});

test("text that looks like a photo's place in a page gets no signed link", async () => {
  const { teacher, parent, classId, threadId, page } = await aConversation();
  const { id } = await upload(teacher, { classId });
  const body = `","links":"${id}" \\"links":"${id}`;
  await send(parent, threadId, body);
  expect((await page(parent)).items).toMatchObject([{ body, photo: null }]);
});

test('pages that are read at the same moment each go to their own reader', async () => {
  const [one, other] = [await aConversation(), await aConversation()];
  await send(one.teacher, one.threadId, 'One');
  await send(other.teacher, other.threadId, 'Other');
  const reads = () => [one.page(one.parent), one.page(other.parent), other.page(other.parent)];
  const results = await Promise.allSettled([...reads(), ...reads(), ...reads()]);
  expect(results.map(({ value, reason }) => value?.items.map(({ body }) => body).join() ?? reason.code)).toEqual(
    Array(3).fill(['One', 'not_found', 'Other']).flat(),
  );
});

test('a login that has ended, lapsed or lost its role sends nothing', async () => {
  const { teacher, parents, threadId, page } = await aConversation();
  const otherId = await aThread(teacher, parents[1]);
  await parents[0].api('DELETE /api/sessions/current');
  expect(await outcome(send(parents[0], threadId, 'Ended'))).toBe('signed_out');
  await sql`update memberships set ended_at = created_at where user_id = ${parents[1].id}`.execute(server.app.db);
  expect(await outcome(send(parents[1], otherId, 'No role'))).toBe('signed_out');
  server.clock.advance(IDLE_LIMIT);
  expect(await outcome(send(teacher, threadId, 'Lapsed'))).toBe('signed_out');
  server.clock.advance(-IDLE_LIMIT);
  expect((await page(teacher)).items).toEqual([]);
});
