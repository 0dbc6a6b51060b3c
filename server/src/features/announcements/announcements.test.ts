import { randomUUID } from 'node:crypto';
import { limits } from '@classroom/contract/limits';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { A_PDF, announce, attachPdf, withEmail } from '../../testing/announcements';
import { aStory, comment, upload } from '../../testing/content';
import { useMailbox } from '../../testing/outside';
import { aClass, aPerson, aSchool, askToJoin, join, noticesOf } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';
import { translated } from '../../testing/translation';

const mailbox = useMailbox();
const server = useServer(() => mailbox.settings);

const feedOf = ({ api }, query = {}) => api('GET /api/stories', { query });
const idsIn = async (person, query = {}) => (await feedOf(person, query)).items.map(({ id }) => id);
const principalOf = ({ schoolId }) => aPerson(server, { role: 'principal', schoolId });
const announcementsOf = async (person) => (await noticesOf(server, person)).filter((kind) => !kind.includes('link'));

test('a guardian of three in two schools gets a district announcement once, and nobody outside gets it', async () => {
  const room = await aClass(server);
  const { districtId, parent } = room;
  await join(parent, await aClass(server, { school: room }), { firstName: 'Leo' });
  await join(parent, await aClass(server, { school: await aSchool(server, { districtId }) }), { firstName: 'Mia' });
  const [pending, elsewhere] = [await aPerson(server), await aClass(server)];
  await askToJoin(pending, room);
  const student = await aPerson(server, { role: 'student', studentId: parent.studentId });

  const admin = await aPerson(server, { role: 'district_admin', districtId });
  const id = randomUUID();
  for (const _retry of [1, 2]) await announce(admin, { id, wholeDistrict: true });

  const { items } = await feedOf(parent);
  expect(items).toMatchObject([{ id, announcement: { title: 'Zoo trip', to: 'District' }, can: { react: false } }]);
  expect(items[0].children).toHaveLength(3);
  expect(await idsIn(parent, { studentId: parent.studentId })).toEqual([id]);
  expect(await announcementsOf(parent)).toEqual(['announced']);
  expect(await idsIn(room.teacher)).toEqual([id]);
  for (const other of [pending, student, elsewhere.parent, elsewhere.teacher]) {
    expect(await idsIn(other)).toEqual([]);
    expect(await announcementsOf(other)).toEqual([]);
  }
  expect(await refusalOf(comment(parent, id, 'Hello'))).toEqual(NOT_FOUND);
  expect(
    await refusalOf((await principalOf(room)).api('DELETE /api/stories/:storyId', { params: { storyId: id } })),
  ).toEqual(NOT_FOUND);
});

test("a class's announcement is for its adults, and rank decides who may address whom", async () => {
  const room = await aClass(server);
  const { teacher, classId, schoolId } = room;
  const [office, principal] = [await aPerson(server, { role: 'office', schoolId }), await principalOf(room)];
  const { id } = await announce(teacher, { classIds: [classId] });
  expect(await idsIn(room.parent)).toEqual([id]);
  expect(await idsIn(await aPerson(server, { role: 'student', studentId: room.parent.studentId }))).toEqual([]);
  expect(await idsIn(principal)).toEqual([]);

  for (const [by, audience] of [
    [teacher, { schoolId }],
    [teacher, { classIds: [classId], urgent: true }],
    [office, { schoolId, urgent: true }],
    [principal, { wholeDistrict: true }],
    [principal, { classIds: [classId] }],
  ])
    expect(await refusalOf(announce(by, audience))).toEqual(NOT_FOUND);
});

test('an urgent alert passes mutes and quiet hours, goes by mail too, and is translated without premium', async () => {
  const room = await aClass(server, { parents: 0 });
  const reader = await join(await aPerson(server, { role: 'parent' }, 'es'), room);
  const address = await withEmail(server, reader);
  const principal = await principalOf(room);
  const settings = { mutedTopics: ['announcements'], previews: true, unreadMail: false };
  const hour = (offset) => new Date(Date.parse(server.clock.now()) + offset * 3_600_000).toISOString().slice(11, 16);
  await reader.api('PUT /api/me/notification-settings', {
    body: { ...settings, quietHours: { starts: hour(-1), ends: hour(2), timeZone: 'UTC' } },
  });
  await server.settle();
  const socket = await listen(server, reader);
  const alerts = async () => (await socket.heard('notifications')).filter((event) => event.alertId);
  const words = { schoolId: room.schoolId, title: 'School is closed today because of the weather.', text: '' };

  const ordinary = await announce(principal, words);
  await server.settle();
  expect(await alerts()).toEqual([]);
  expect(await translated(reader, 'story', ordinary.id)).toBe('premium_required');

  const urgent = await announce(principal, { ...words, urgent: true });
  await server.settle();
  expect(await alerts()).toHaveLength(1);
  const spanish = await translated(reader, 'story', urgent.id);
  expect(spanish).toMatch(/escuela/);
  const params = { notificationId: (await alerts())[0].alertId };
  expect((await reader.api('GET /api/notifications/:notificationId/alert', { params })).body).toBe(spanish);
  expect(mailbox.of(address)).toHaveLength(1);
  const [{ subject, text }] = mailbox.of(address);
  expect(subject).toMatch(/^Alerta urgente/);
  expect(text).toContain(spanish);
  expect(text).toContain(words.title);
  expect(text).toContain(`/open/story/${urgent.id}`);

  expect((await feedOf(reader)).pinned.map(({ id }) => id)).toEqual([urgent.id]);
  server.clock.advance(DAY);
  expect((await feedOf(reader)).pinned).toEqual([]);
});

test('a fault and a restart in the middle of an alert neither drop nor repeat a notification', async () => {
  const room = await aClass(server, { parents: 6 });
  const principal = await principalOf(room);
  const { db } = server.app;
  await server.settle();
  // Fails the statement at one reader's row, after others have been written.
  const breaks = sql.raw(`user_id <> '${room.parents[4].id}' or not urgent`);
  await sql`alter table notifications add constraint breaks check (${breaks})`.execute(db);
  const { id } = await announce(principal, { schoolId: room.schoolId, urgent: true });
  await server.settle();
  const told = () => server.app.db.selectFrom('notifications').select('userId').where('linkId', '=', id).execute();
  expect(await told()).toEqual([]);

  await server.app.dispatcher.stop();
  await sql`alter table notifications drop constraint breaks`.execute(db);
  for (const _restart of [1, 2]) {
    await server.restart();
    await server.settle();
    expect((await told()).map(({ userId }) => userId).sort()).toEqual(
      [room.teacher, ...room.parents].map((each) => each.id).sort(),
    );
  }
});

test('a pinned announcement stays above the feed, however far it has fallen, until it is unpinned', async () => {
  const room = await aClass(server);
  const { id } = await announce(room.teacher, { classIds: [room.classId], pinned: true });
  for (let count = 0; count < 22; count++) await aStory(room);
  const first = await feedOf(room.parent);
  expect(first.pinned.map((story) => story.id)).toEqual([id]);
  expect(first.items).toHaveLength(20);
  const rest = await idsIn(room.parent, { before: first.next });
  expect(rest).toHaveLength(3);
  expect(rest.at(-1)).toBe(id);

  await room.teacher.api('PUT /api/stories/:storyId/pinned', { params: { storyId: id }, body: { pinned: false } });
  expect((await feedOf(room.parent)).pinned).toEqual([]);
});

test("a school's announcement carries photos and PDFs, which go when it is deleted", async () => {
  const room = await aClass(server);
  const principal = await principalOf(room);
  const [pdf, photo] = [await attachPdf(principal), await upload(principal, { schoolId: room.schoolId })];
  const { id } = await announce(principal, {
    schoolId: room.schoolId,
    attachmentIds: [pdf.id],
    photos: [{ id: photo.id }],
  });

  const [story] = (await feedOf(room.parent)).items;
  expect(story.announcement.attachments).toEqual([{ id: pdf.id, name: 'Menu.pdf', bytes: A_PDF.length }]);
  expect((await fetch(server.url + story.photos[0].links.small)).status).toBe(200);
  const download = () => room.parent.api('GET /api/attachments/:attachmentId', { params: { attachmentId: pdf.id } });
  const file = await download();
  expect([await file.text(), file.headers.get('content-disposition')]).toEqual([A_PDF, 'attachment']);

  await principal.api('DELETE /api/stories/:storyId', { params: { storyId: id } });
  expect(await idsIn(room.parent)).toEqual([]);
  expect(await refusalOf(download())).toEqual(NOT_FOUND);
  server.clock.advance(DAY);
  await server.settle();
  await expect(server.app.storage.read(`attachments/${pdf.id}.pdf`)).rejects.toThrow();
});

test('a wrong attachment or an empty audience is refused by name, and stores nothing', async () => {
  const room = await aClass(server);
  const { teacher, classId } = room;
  expect((await refusalOf(attachPdf(teacher, 'PK a Word file'))).error).toBe('not_a_pdf');
  expect(await refusalOf(attachPdf(teacher, Buffer.alloc(limits.attachmentBytes + 1, '%PDF-')))).toEqual({
    error: 'too_large',
    limit: limits.attachmentBytes,
  });
  const theirs = await attachPdf(await principalOf(room));
  expect(await refusalOf(announce(teacher, { classIds: [classId], attachmentIds: [theirs.id] }))).toEqual(NOT_FOUND);

  const empty = await aClass(server, { parents: 0, school: room, teacher });
  for (const classIds of [[], [empty.classId]])
    expect((await refusalOf(announce(teacher, { classIds }))).fields).toEqual({
      classIds: { problem: 'empty_audience' },
    });
  expect(await idsIn(teacher)).toEqual([]);
});
