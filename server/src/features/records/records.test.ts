import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../platform/clock';
import { aJob, anEvent, anItem, aSkill, award, claim, signUp } from '../../testing/classroom';
import { aStory, aThread, comment, send, upload } from '../../testing/content';
import { hold, liftHold, positionOf, recordOf } from '../../testing/exports';
import { aClass, aPerson, aSchool, join, PASSWORD, signedIn } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { isOnDisk, tablesHolding } from '../../testing/stored';

const server = useServer();
const leave = ({ api }) => api('POST /api/me/deletion', { body: { password: PASSWORD } });
const adminOf = ({ districtId }) => aPerson(server, { role: 'district_admin', districtId });
const keepFor = ({ api }, years) => api('PUT /api/district/retention', { body: { years } });
const endYear = ({ api }) => api('POST /api/year-end', { body: {} });

/** A class with a little of everything, all marked with `mark`. */
async function aBusyClass(mark, school = undefined) {
  const room = await aClass(server, { school });
  const { teacher, parent, classId } = room;
  const threadId = await aThread(teacher, parent);
  const photos = [
    await upload(teacher, { classId }),
    await upload(teacher, { classId }),
    await upload(parent, { threadId }),
  ];
  const story = await aStory(room, { text: mark, photos: [{ id: photos[0].id }] });
  await comment(teacher, story.id, mark, (await comment(parent, story.id, mark)).id);
  await send(parent, threadId, mark, { photoId: photos[2].id });
  await send(
    parent,
    (await parent.api('POST /api/offices/:schoolId/thread', { params: { schoolId: room.schoolId } })).id,
    mark,
  );
  const job = aJob(1);
  await anEvent(room, { title: mark, jobs: [job] });
  await signUp(parent, job.id);
  await claim(parent, (await anItem(room, 3, randomUUID(), { name: mark, photoId: photos[1].id })).id, 1);
  await award(room, await aSkill(room, 2), [parent.studentId]);
  return { ...room, photos, threadId };
}

test('a hold delays the purge and is disclosed, while the login ends at once', async () => {
  const room = await aBusyClass('quokka');
  const { teacher, parent, photos } = room;
  const admin = await adminOf(room);
  const bystander = (await aClass(server, { school: room })).parent;
  const positionId = await positionOf(admin, teacher);
  await hold(admin, parent);
  expect(await parent.api('GET /api/me/deletion')).toMatchObject({ held: true });
  expect([await leave(parent), await leave(teacher), await leave(bystander)]).toEqual([
    { held: true },
    { held: true },
    { held: false },
  ]);
  expect(await refusalOf(parent.api('GET /api/me'))).toEqual({ error: 'signed_out' });
  expect(
    await refusalOf(
      admin.api('POST /api/staff/:positionId/roles', {
        params: { positionId },
        body: { role: 'teacher', schoolId: room.schoolId },
      }),
    ),
  ).toEqual(NOT_FOUND);

  server.clock.advance(40 * DAY);
  expect(await tablesHolding(server, parent.identifier, teacher.identifier, bystander.name)).toEqual([]);
  expect(await tablesHolding(server, teacher.name)).toEqual(['account_deletions']);
  const { text } = await recordOf(admin, parent);
  for (const words of ['quokka', parent.name, teacher.name]) expect(text).toContain(words);
  expect(await isOnDisk(server, photos[2])).toBe(true);

  await liftHold(admin, parent);
  expect(await tablesHolding(server, parent.name, teacher.name)).toEqual([]);
  expect(await tablesHolding(server, 'quokka')).toEqual(['calendar_events', 'posts', 'wishlist_items']);
  expect(await isOnDisk(server, photos[2])).toBe(false);
});

test("a hold follows a student through a merge and a withdrawal, and is no other district's to place", async () => {
  const room = await aClass(server, { parents: 2 });
  const [kept, duplicate] = room.parents;
  const admin = await adminOf(room);
  expect(await refusalOf(hold(await adminOf(await aSchool(server)), kept))).toEqual(NOT_FOUND);
  await hold(admin, duplicate);
  const params = { studentId: kept.studentId };
  await admin.api('POST /api/students/:studentId/merge', { params, body: { duplicateId: duplicate.studentId } });
  await admin.api('POST /api/students/:studentId/withdraw', { params });
  expect((await admin.api('GET /api/holds')).items).toMatchObject([{ id: kept.studentId }]);
  expect(await duplicate.api('GET /api/me/deletion')).toMatchObject({ held: true });
});

test('retention deletes an archived year when its time is up, but for what is held, current or elsewhere', async () => {
  const old = await aBusyClass('numbat');
  const held = await aBusyClass('wombat', old);
  const elsewhere = await aBusyClass('bilby');
  let admin = await adminOf(old);
  await hold(admin, held.parent);
  await endYear(admin);
  await endYear(await adminOf(elsewhere));
  await keepFor(admin, 1);

  server.clock.advance(HOUR);
  const current = await aClass(server, { school: old, teacher: old.teacher, parents: 0 });
  await join(old.parent, current);
  await send(old.parent, old.threadId, 'dunnart');
  await aStory(current, { text: 'dunnart' });

  server.clock.advance(363 * DAY);
  const everywhere = ['calendar_events', 'comments', 'messages', 'posts', 'wishlist_items'];
  expect(await tablesHolding(server, 'numbat')).toEqual(everywhere);
  server.clock.advance(4 * DAY);
  expect(await tablesHolding(server, 'numbat')).toEqual([]);
  for (const photo of old.photos) expect(await isOnDisk(server, photo)).toBe(false);
  expect(await tablesHolding(server, old.parent.studentId)).not.toContain('awards');
  expect(await tablesHolding(server, 'dunnart')).toEqual(['messages', 'posts']);
  for (const mark of ['wombat', 'bilby']) expect(await tablesHolding(server, mark)).toEqual(everywhere);

  admin = await signedIn(server, admin);
  await liftHold(admin, held.parent);
  server.clock.advance(DAY + HOUR);
  expect(await tablesHolding(server, 'wombat')).toEqual([]);
  expect(await tablesHolding(server, held.classId)).toEqual(['audit_entries']);
  const { items } = await admin.api('GET /api/audit', { query: { kind: 'holds' } });
  expect(items.filter(({ action }) => action === 'retention_enforced')).toHaveLength(2);
});

test('a student who left goes with their last year, and a new period waits a day', async () => {
  const room = await aClass(server, { parents: 0 });
  const { studentId } = await join(await aPerson(server), room, { firstName: 'Quoll' });
  const child = await aPerson(server, { role: 'student', studentId });
  const admin = await adminOf(room);
  await admin.api('POST /api/students/:studentId/withdraw', { params: { studentId } });
  await endYear(admin);
  server.clock.advance(800 * DAY);
  await server.settle();
  await keepFor(await signedIn(server, admin), 2);
  server.clock.advance(23 * HOUR);
  expect(await tablesHolding(server, 'Quoll')).toContain('students');
  server.clock.advance(2 * HOUR);
  expect(await tablesHolding(server, 'Quoll', child.name)).toEqual([]);
});
