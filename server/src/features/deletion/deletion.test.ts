import { CLOSE_SIGNED_OUT } from '@classroom/contract/live';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../platform/clock';
import { aJob, anEvent, anItem, aSkill, award, claim, signUp } from '../../testing/classroom';
import { aStory, aThread, comment, send, upload } from '../../testing/content';
import { recordOf } from '../../testing/exports';
import { aClass, aPerson, aSchool, PASSWORD, signedIn } from '../../testing/people';
import { grantPremium } from '../../testing/premium';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';
import { isOnDisk, tablesHolding } from '../../testing/stored';
import { aReader, storedFor, translated } from '../../testing/translation';
import { FATES } from './fates';

const server = useServer();
const leave = ({ api }, body = { password: PASSWORD }) => api('POST /api/me/deletion', { body });
const messagesIn = async ({ api }, threadId) =>
  (await api('GET /api/threads/:threadId/messages', { params: { threadId } })).items;

/** Columns that hold an id with no foreign key, and never an account's. A `user` audience is its own reader. */
const NOT_ACCOUNTS =
  /^(notifications\.(audience|link)_id|translations\.source_id|reports\.target_id|import_\w+\.import_id|audit_entries\.(school|district)_ids)$/;

test('every column that can name an account has a stated fate', async () => {
  const { rows } = await sql`
    select c.relname || '.' || a.attname as place
    from pg_class c join pg_attribute a on a.attrelid = c.oid and not a.attisdropped
    left join pg_constraint k on k.conrelid = c.oid and k.contype = 'f' and a.attnum = any (k.conkey)
    where c.relkind = 'r' and c.relnamespace = 'public'::regnamespace
      and (k.confrelid = 'users'::regclass or k.oid is null and a.attname <> 'id' and a.atttypid in ('uuid'::regtype, 'uuid[]'::regtype))
  `.execute(server.app.db);
  const places = rows.map(({ place }) => place).filter((place) => !NOT_ACCOUNTS.test(place));
  expect(Object.keys(FATES).sort(), 'state each new column in fates.ts').toEqual(places.sort());
});

test('a teacher deletes her account: her words and photos go, and her stories, replies to her and points stay', async () => {
  const { room, reader, threadId } = await aReader(server);
  const { teacher, classId } = room;
  const photos = [
    await upload(teacher, { classId }),
    await upload(teacher, { threadId }),
    await upload(teacher, { classId }),
  ];
  const story = await aStory(room, { photos: [{ id: photos[0].id, description: 'zebra-caption' }] });
  await anItem(room, 3, undefined, { photoId: photos[2].id });
  const asked = await comment(reader, story.id, 'Lovely');
  await comment(teacher, story.id, 'zebra-comment', asked.id);
  const note = await send(teacher, threadId, 'Field trip Friday');
  await send(teacher, threadId, 'zebra-message', { photoId: photos[1].id });
  const regretted = await send(teacher, threadId, 'zebra-unsent');
  await teacher.api('DELETE /api/messages/:messageId', { params: { messageId: regretted.id } });
  await send(reader, threadId, 'Thank you');
  await award(room, await aSkill(room, 2), [reader.studentId]);
  await translated(reader, 'message', note.id);
  const traces = [teacher.name, teacher.identifier, 'zebra-', ...photos.map(({ id }) => id)];
  expect(await tablesHolding(server, ...traces)).toEqual(
    expect.arrayContaining(['comments', 'messages', 'notifications', 'photos', 'users']),
  );
  expect(await storedFor(server, note.id)).toHaveLength(1);
  for (const photo of photos) expect(await isOnDisk(server, photo)).toBe(true);

  const [otherDevice, readers] = [await signedIn(server, teacher), await listen(server, reader)];
  const socket = await listen(server, otherDevice);
  expect(await leave(teacher)).toEqual({ held: false });
  expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
  expect(await refusalOf(otherDevice.api('GET /api/me'))).toEqual({ error: 'signed_out' });
  expect(await readers.heard('threads')).toContainEqual({ channel: 'threads', threadId, unsent: true });

  server.clock.advance(30 * DAY);
  expect(await tablesHolding(server, ...traces)).toEqual([]);
  expect(await storedFor(server, note.id)).toEqual([]);
  for (const photo of photos) expect(await isOnDisk(server, photo)).toBe(false);
  expect(await tablesHolding(server, teacher.id)).toEqual([
    'audit_entries',
    'awards',
    'messages',
    'posts',
    'teacher_history',
    'threads',
    'users',
  ]);
  expect(await reader.api('GET /api/stories/:storyId', { params: { storyId: story.id } })).toMatchObject({
    author: { name: 'Former member' },
    text: story.text,
    photos: [],
    commentCount: 1,
  });
  expect((await messagesIn(reader, threadId)).map(({ body }) => body)).toEqual(['', '', '', 'Thank you']);
  expect((await reader.api('GET /api/messages', { query: { search: 'zebra' } })).items).toEqual([]);
  expect(
    await reader.api('GET /api/students/:studentId/points', { params: { studentId: reader.studentId } }),
  ).toMatchObject({ total: 2 });
});

test("a parent leaves: the child and the teacher's reply stay, the slot is free, and the address can sign up again", async () => {
  const room = await aClass(server, { parents: 2 });
  const { teacher, parent, schoolId } = room;
  const story = await aStory(room);
  await comment(teacher, story.id, 'Yes, on Monday', (await comment(parent, story.id, 'Is there homework?')).id);
  const job = aJob(1);
  await anEvent(room, { jobs: [job] });
  await signUp(parent, job.id);
  await claim(parent, (await anItem(room)).id, 1);
  await grantPremium(server, parent);
  const office = await aPerson(server, { role: 'office', schoolId });
  await office.api('POST /api/users/:userId/reset-slips', { params: { userId: parent.id } });
  expect(await parent.api('GET /api/me/deletion')).toEqual({ lastAdmin: false, held: false, subscribed: true });

  await leave(parent);
  expect(await tablesHolding(server, parent.name, parent.identifier, 'Is there homework')).toEqual([]);
  const commentsFor = async ({ api }) =>
    (await api('GET /api/stories/:storyId/comments', { params: { storyId: story.id } })).items;
  expect(await commentsFor(teacher)).toMatchObject([{ text: 'Yes, on Monday' }]);
  expect(await commentsFor(room.parents[1])).toEqual([]);
  expect((await office.api('GET /api/students')).items).toContainEqual(
    expect.objectContaining({ id: parent.studentId, guardians: [] }),
  );
  await signUp(room.parents[1], job.id);
  await server.anonymous('POST /api/accounts', {
    body: { name: 'Anew', identifier: parent.identifier, password: PASSWORD },
  });

  await leave(office);
  expect(await tablesHolding(server, office.name)).toEqual([]);
});

test("what a teacher wrote to a parent who left stays in the child's record", async () => {
  const { teacher, parent, schoolId } = await aClass(server);
  const threadId = await aThread(teacher, parent);
  await send(teacher, threadId, 'A fall at recess');
  await send(parent, threadId, 'Is she hurt');
  await leave(parent);
  await server.settle();
  const { text } = await recordOf(await aPerson(server, { role: 'principal', schoolId }), parent);
  expect(text).toContain('A fall at recess');
  for (const words of ['Is she hurt', parent.name]) expect(text).not.toContain(words);
});

test('it takes the password, or a fresh sign-in where there is none', async () => {
  const person = await aPerson(server);
  expect(await refusalOf(leave(person, {}))).toMatchObject({ fields: { password: { problem: 'required' } } });
  expect(await refusalOf(leave(person, { password: 'a guess' }))).toMatchObject({ error: 'wrong_password' });

  await server.app.db.updateTable('users').set({ passwordHash: null }).where('id', '=', person.id).execute();
  server.clock.advance(11 * MINUTE);
  expect(await refusalOf(leave(person, {}))).toEqual({ error: 'sign_in_again' });
  await leave(await signedIn(server, person), {});
  expect(await tablesHolding(server, person.name)).toEqual([]);
});

test('of two admins who leave together, one must stay, in whichever role they ask', async () => {
  const { districtId } = await aSchool(server);
  const admins = [
    await aPerson(server, { role: 'district_admin', districtId }),
    await aPerson(server, { role: 'district_admin', districtId }),
  ];
  const outcomes = await Promise.allSettled(admins.map((admin) => leave(admin)));
  expect(outcomes.map(({ reason }) => reason?.code ?? 'left').sort()).toEqual(['last_admin', 'left']);

  const last = admins[outcomes.findIndex(({ reason }) => reason)];
  await server.app.db
    .insertInto('memberships')
    .values({ userId: last.id, role: 'parent', createdAt: server.clock.now() })
    .execute();
  const asParent = await signedIn(server, last, 'parent');
  expect(await asParent.api('GET /api/me/deletion')).toMatchObject({ lastAdmin: true });
  expect(await refusalOf(leave(asParent))).toEqual({ error: 'last_admin' });
});

test('a purge outlasts a restart, and its last pass takes what was written as the login ended', async () => {
  const { teacher, parent } = await aClass(server);
  const threadId = await aThread(teacher, parent);
  const { id } = await send(parent, threadId, 'okapi');
  await server.app.dispatcher.stop();
  await leave(parent);
  expect(await messagesIn(teacher, threadId)).toMatchObject([{ body: 'okapi' }]);
  await server.restart();
  expect(await tablesHolding(server, 'okapi')).toEqual([]);

  await server.app.db.updateTable('messages').set({ body: 'okapi' }).where('id', '=', id).execute();
  server.clock.advance(HOUR + MINUTE);
  expect(await tablesHolding(server, 'okapi')).toEqual([]);
  expect(await tablesHolding(server, parent.id)).not.toContain('account_deletions');
});

test('an upload that nothing took up is swept after three weeks, from the database and the disk', async () => {
  const room = await aClass(server);
  const { teacher, classId } = room;
  const [abandoned, posted] = [await upload(teacher, { classId }), await upload(teacher, { classId })];
  await aStory(room, { photos: [{ id: posted.id }] });
  server.clock.advance(20 * DAY);
  expect(await isOnDisk(server, abandoned)).toBe(true);
  server.clock.advance(2 * DAY);
  expect([await isOnDisk(server, abandoned), await isOnDisk(server, posted)]).toEqual([false, true]);
  expect(await tablesHolding(server, abandoned.id)).toEqual([]);
});
