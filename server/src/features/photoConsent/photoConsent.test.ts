import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { anItem } from '../../testing/classroom';
import { aStory, aThread, send, upload } from '../../testing/content';
import { aClass, aPerson, join, noticesOf, revoke } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { consent } from '../../testing/safety';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();
const refusedIn = async ({ api }) => (await api('GET /api/photo-refusals')).items.map(({ id }) => id);
const takeDown = ({ api }, photoId) => api('DELETE /api/photos/:photoId', { params: { photoId } });

test('one no outweighs every yes, and only the office learns whose it is', async () => {
  const room = await aClass(server);
  const { parent, teacher, schoolId } = room;
  const { studentId } = parent;
  const other = await join(await aPerson(server), room, { studentId });
  const office = await aPerson(server, { role: 'office', schoolId });
  expect(await refusedIn(teacher)).toEqual([]);

  await consent(parent, studentId, false);
  expect(await consent(other, studentId, true)).toEqual({ allowed: false, own: true, refusedBy: [] });
  expect(await consent(office, studentId, true)).toMatchObject({ allowed: false, refusedBy: [{ id: parent.id }] });
  expect(await refusedIn(teacher)).toEqual([studentId]);
  expect(await refusedIn((await aClass(server, { school: room })).teacher)).toEqual([]);
  expect(await noticesOf(server, teacher)).toContain('consent_withdrawn');

  await consent(office, studentId, false);
  expect((await consent(parent, studentId, true)).allowed).toBe(false);
  await consent(office, studentId, true);
  expect(await refusedIn(teacher)).toEqual([]);
});

test("a no outlasts its giver's link until the office clears it, which it cannot do to a guardian", async () => {
  const room = await aClass(server);
  const { parent, teacher, schoolId } = room;
  const office = await aPerson(server, { role: 'office', schoolId });
  const params = { studentId: parent.studentId, userId: parent.id };
  const clear = () => office.api('DELETE /api/students/:studentId/photo-consent/:userId', { params });
  await consent(parent, parent.studentId, false);
  expect(await refusalOf(clear())).toEqual(NOT_FOUND);
  await revoke(room, parent);
  expect(await refusedIn(teacher)).toEqual([parent.studentId]);
  expect((await clear()).allowed).toBe(true);
});

test('a merge keeps the stricter answer', async () => {
  const room = await aClass(server, { parents: 2 });
  const [studentId, duplicateId] = room.parents.map((parent) => parent.studentId);
  const office = await aPerson(server, { role: 'office', schoolId: room.schoolId });
  await consent(office, studentId, true);
  await consent(office, duplicateId, false);
  await office.api('POST /api/students/:studentId/merge', { params: { studentId }, body: { duplicateId } });
  expect(await refusedIn(room.teacher)).toEqual([studentId]);
});

test('a photo that is taken down leaves stories, albums, the wishlist, its links and the disk', async () => {
  const room = await aClass(server);
  const { teacher, parent, classId } = room;
  const [{ id }, kept] = [await upload(teacher, { classId }), await upload(teacher, { classId })];
  const albumId = randomUUID();
  await teacher.api('POST /api/albums', { body: { id: albumId, classId, title: 'Spring' } });
  await aStory(room, { photos: [{ id }, { id: kept.id }], albumId });
  await aStory(room, { text: '', photos: [{ id }] });
  await anItem(room, 1, undefined, { photoId: id });
  const { links } = (await parent.api('GET /api/stories')).items[0].photos[0];
  const onDisk = async () =>
    (await readdir(`${server.app.config.dataDir}/files/classes/${classId}`)).filter((name) => name.startsWith(id));
  expect(await onDisk()).toHaveLength(3);
  const socket = await listen(server, parent);

  await takeDown(teacher, id);
  expect((await parent.api('GET /api/stories')).items).toMatchObject([{ photos: [{ id: kept.id }] }]);
  expect((await parent.api('GET /api/albums/:albumId', { params: { albumId } })).items).toMatchObject([
    { id: kept.id },
  ]);
  expect((await parent.api('GET /api/wishlist')).items).toMatchObject([{ photo: null }]);
  expect((await fetch(server.url + links.small)).status).toBe(404);
  expect(await socket.heard('access')).toHaveLength(1);
  expect(await onDisk()).toEqual([]);
});

test("a message with the photo is hidden, and a family's own photo is not the teacher's to take down", async () => {
  const room = await aClass(server);
  const { teacher, parent, classId } = room;
  const threadId = await aThread(teacher, parent);
  const [shared, theirs] = [await upload(teacher, { classId }), await upload(parent, { threadId })];
  await aStory(room, { photos: [{ id: shared.id }] });
  await send(teacher, threadId, 'Look', { photoId: shared.id });
  await send(parent, threadId, 'Ours', { photoId: theirs.id });
  await takeDown(teacher, shared.id);
  expect(await server.app.db.selectFrom('photos').select('id').where('id', '=', shared.id).execute()).toEqual([]);
  expect(await refusalOf(takeDown(teacher, theirs.id))).toEqual(NOT_FOUND);
  const { items } = await parent.api('GET /api/threads/:threadId/messages', { params: { threadId } });
  expect(items).toMatchObject([{ unsent: true, photo: null }, { photo: { id: theirs.id } }]);
  expect((await fetch(server.url + shared.links.full)).status).toBe(404);
});
