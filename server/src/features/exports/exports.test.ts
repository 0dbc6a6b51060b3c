import { Readable } from 'node:stream';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '../../platform/clock';
import { aJob, anEvent, anItem, aSkill, award, claim, signUp } from '../../testing/classroom';
import { aStory, aThread, comment, send, upload } from '../../testing/content';
import { exported, positionOf, recordOf } from '../../testing/exports';
import { aClass, aPerson, aSchool, join, signedIn } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { bar } from '../../testing/safety';
import { useServer } from '../../testing/server';
import { grantRole } from '../accounts/users';

const server = useServer();
const unsend = ({ api }, { id }) => api('DELETE /api/messages/:messageId', { params: { messageId: id } });
const officeThread = async ({ api }, { schoolId }) =>
  (await api('POST /api/offices/:schoolId/thread', { params: { schoolId } })).id;

/** A child with two guardians, each of whom has written to the teacher, and another family who has too. */
async function aFamily() {
  const room = await aClass(server, { parents: 2 });
  const [mother, neighbour] = room.parents;
  const father = await join(await aPerson(server, { role: 'parent' }, 'es'), room, {
    studentId: mother.studentId,
    firstName: 'Child0',
  });
  const threads = {};
  for (const [who, parent] of Object.entries({ mother, father, neighbour })) {
    threads[who] = await aThread(room.teacher, parent);
    await send(parent, threads[who], `words of the ${who}`);
  }
  const principal = await aPerson(server, { role: 'principal', schoolId: room.schoolId });
  return { room, teacher: room.teacher, mother, father, neighbour, threads, principal };
}

test("a student's record holds their points, classes, links, threads and photos, and nothing of another child", async () => {
  const { room, teacher, mother, father, neighbour, threads, principal } = await aFamily();
  await award(room, await aSkill(room, -2), [mother.studentId, neighbour.studentId]);
  const photo = await upload(teacher, { threadId: threads.mother });
  await unsend(teacher, await send(teacher, threads.mother, 'taken back', { photoId: photo.id }));
  await send(mother, await officeThread(mother, room), 'words to the office');
  await aStory(room, { photos: [{ id: (await upload(teacher, { classId: room.classId })).id }] });

  const { files, text, read } = await recordOf(principal, mother);
  for (const words of ['of the mother', 'of the father', 'to the office', father.name, teacher.name])
    expect(text).toContain(words);
  expect(text).toMatch(/<mark>Unsent \d{4}-[^<]+<\/mark><p>taken back/);
  for (const words of ['of the neighbour', 'Child1', neighbour.name]) expect(text).not.toContain(words);
  expect(parse(read('sheets/points.csv'), { columns: true, bom: true })).toMatchObject([
    { Student: 'Child0 R.', Skill: 'Kindness', Points: '-2' },
  ]);
  expect(Object.keys(files).filter((path) => path.startsWith('photos/'))).toEqual([`photos/${photo.id}.jpg`]);
  expect(await sharp(files[`photos/${photo.id}.jpg`]).metadata()).toMatchObject({ width: 64 });
  for (const [, path] of text.matchAll(/(?:href|src)="([^"]+)"/g)) expect(Object.keys(files)).toContain(path);
});

test("a guardian's copy is in their language, and tells nothing of the other guardian", async () => {
  const { mother, father, neighbour, principal } = await aFamily();
  const { text } = await recordOf(principal, mother, { guardianId: father.id });
  expect(text).toContain('words of the father');
  expect(text).toContain('Conversaciones');
  for (const words of ['of the mother', mother.name]) expect(text).not.toContain(words);
  expect(await refusalOf(recordOf(principal, mother, { guardianId: neighbour.id }))).toEqual(NOT_FOUND);
});

test("a sibling's threads stay out, and one that both share is counted, and added only when asked for", async () => {
  const { room, mother, principal } = await aFamily();
  const otherRoom = await aClass(server, { school: room, parents: 0 });
  await join(mother, otherRoom, { firstName: 'Sibling' });
  await send(mother, await aThread(otherRoom.teacher, mother), 'about the sibling');
  await send(mother, await officeThread(mother, room), 'about both');

  const { text } = await recordOf(principal, mother);
  expect(text).toContain('also concern another child: 1');
  expect(text).not.toMatch(/about both|sibling/i);
  const wider = await recordOf(principal, mother, { withSharedThreads: true });
  expect(wider.text).toContain('about both');
  expect(wider.text).not.toMatch(/sibling/i);
});

test("a thread with the child's former teacher stays in the record, though it began in a sibling's class", async () => {
  const { room, mother, principal } = await aFamily();
  const { teacher, ...otherRoom } = await aClass(server, { school: room, parents: 0 });
  await join(mother, { teacher, ...otherRoom }, { firstName: 'Sibling' });
  const threadId = await aThread(teacher, mother);
  const params = { classId: room.classId, userId: teacher.id };
  await principal.api('PUT /api/classes/:classId/teachers/:userId', { params });
  await send(mother, threadId, 'about both');
  await principal.api('DELETE /api/classes/:classId/teachers/:userId', { params });

  expect((await recordOf(principal, mother)).text).toContain('also concern another child: 1');
  expect((await recordOf(principal, mother, { withSharedThreads: true })).text).toContain('about both');
});

test("a record keeps its threads after the student leaves, and a principal gets only their own school's", async () => {
  const { room, mother, principal } = await aFamily();
  const admin = await aPerson(server, { role: 'district_admin', districtId: room.districtId });
  const next = await aClass(server, { school: await aSchool(server, room), parents: 0 });
  await admin.api('POST /api/students/move', {
    body: { studentIds: [mother.studentId], classId: next.classId, leaveClassIds: [room.classId] },
  });
  expect((await recordOf(admin, mother)).text).toContain('words of the mother');
  const nextPrincipal = await aPerson(server, { role: 'principal', schoolId: next.schoolId });
  expect((await recordOf(nextPrincipal, mother)).text).not.toContain('words of the mother');
  expect(await refusalOf(recordOf(principal, mother))).toEqual(NOT_FOUND);
  const stranger = await aPerson(server, { role: 'district_admin', districtId: (await aSchool(server)).districtId });
  expect(await refusalOf(recordOf(stranger, mother))).toEqual(NOT_FOUND);
});

test('a name that starts with = or holds <script> stays text in every page and sheet', async () => {
  const room = await aClass(server, { parents: 0 });
  const parent = await join(await aPerson(server), room, { firstName: '=1+1' });
  await parent.api('PATCH /api/me', { body: { name: '<script>alert(1)</script>' } });
  await send(parent, await aThread(parent, room.teacher), '"><img src=x onerror=alert(1)>');
  const principal = await aPerson(server, { role: 'principal', schoolId: room.schoolId });
  for (const { files, read } of [await recordOf(principal, parent), await exported(parent, 'POST /api/me/exports')]) {
    const pages = Object.keys(files)
      .filter((path) => path.endsWith('.html'))
      .map(read)
      .join('');
    expect(pages).toContain('&#60;script&#62;');
    expect(pages).not.toMatch(/<script|<img src=x/);
    const cells = Object.keys(files)
      .filter((path) => path.endsWith('.csv'))
      .flatMap((path) => parse(read(path), { bom: true }).flat());
    expect(cells).toContain("'=1+1 R.");
    expect(cells.filter((cell) => cell.startsWith('='))).toEqual([]);
  }
});

test('a long thread comes whole and in order, and a lost photo is named instead of failing the export', async () => {
  const { room, teacher, mother, threads, principal } = await aFamily();
  const photo = await upload(teacher, { threadId: threads.mother });
  await send(teacher, threads.mother, '', { photoId: photo.id });
  await server.app.storage.remove(`classes/${room.classId}/${photo.id}.jpg`);
  await sql`insert into messages (id, thread_id, seq, sender_id, body, lang, sent_at)
    select gen_random_uuid(), ${threads.mother}, n + 2, ${mother.id}, 'line ' || n, 'en', now() from generate_series(1, 1200) n`.execute(
    server.app.db,
  );
  const { text, read } = await recordOf(principal, mother);
  expect([...text.matchAll(/<p>line (\d+)/g)].map(([, n]) => Number(n))).toEqual(
    Array.from({ length: 1200 }, (_, at) => at + 1),
  );
  expect(read('missing.txt')).toContain(photo.id);
});

test('only the login that asked may download, for five minutes, and while it still may', async () => {
  const { mother, principal } = await aFamily();
  const ask = () =>
    principal.api('POST /api/students/:studentId/exports', { params: { studentId: mother.studentId }, body: {} });
  const fetchAs = ({ api }, { id }) => api('GET /api/exports/:exportId', { params: { exportId: id } });
  const first = await ask();
  expect(await refusalOf(fetchAs(await signedIn(server, principal), first))).toEqual(NOT_FOUND);
  server.clock.advance(6 * MINUTE);
  expect(await refusalOf(fetchAs(principal, first))).toEqual(NOT_FOUND);

  const second = await ask();
  await server.app.db
    .insertInto('memberships')
    .values({ userId: principal.id, role: 'parent', createdAt: server.clock.now() })
    .execute();
  const { token } = await principal.api('PUT /api/sessions/current/role', { body: { role: 'parent' } });
  expect(await refusalOf(fetchAs({ api: server.as(token) }, second))).toEqual(NOT_FOUND);
});

test("my data holds what I wrote and can read, and neither another family's nor an unsent message of the teacher's", async () => {
  const { room, teacher, mother, father, neighbour, threads } = await aFamily();
  const story = await aStory(room, { commentsOpen: true });
  await comment(mother, story.id, 'my comment');
  await comment(neighbour, story.id, 'their comment');
  await mother.api('PUT /api/stories/:storyId/like', { params: { storyId: story.id }, body: { liked: true } });
  const job = aJob(1);
  const event = await anEvent(room, { jobs: [job] });
  await signUp(mother, job.id);
  await mother.api('PUT /api/events/:eventId/rsvp', {
    params: { eventId: event.id },
    body: { answer: 'maybe', guests: 1 },
  });
  await claim(mother, (await anItem(room)).id, 1);
  await send(teacher, threads.mother, 'an answer');
  await unsend(teacher, await send(teacher, threads.mother, 'taken back'));
  const photo = await upload(mother, { threadId: threads.mother });
  await send(mother, threads.mother, '', { photoId: photo.id });

  const { text, files } = await exported(mother, 'POST /api/me/exports');
  for (const words of [
    mother.identifier,
    'Child0 R.',
    'my comment',
    'Zoo Drive',
    'Maybe',
    'Glue',
    'Likes',
    'of the mother',
    'an answer',
  ])
    expect(text).toContain(words);
  for (const words of ['taken back', 'their comment', 'of the father', father.name, neighbour.name, 'argon2'])
    expect(text).not.toContain(words);
  expect(Object.keys(files)).toContain(`photos/${photo.id}.jpg`);
  expect((await exported(teacher, 'POST /api/me/exports')).text).toMatch(/We planted beans.*taken back/s);
});

test("an export by staff member holds what they did on those days, by the school's clock", async () => {
  server.clock.set('2031-03-04T04:59:00Z');
  const { room, teacher, mother, threads, principal } = await aFamily();
  const admin = await aPerson(server, { role: 'district_admin', districtId: room.districtId });
  await send(teacher, threads.mother, 'the night before');
  server.clock.set('2031-03-05T04:58:00Z');
  await send(teacher, threads.mother, 'on the day');
  await send(mother, threads.mother, 'her answer');
  await comment(teacher, (await aStory(room)).id, 'a remark');
  await award(room, await aSkill(room, 1), [mother.studentId]);
  await send(principal, await officeThread(mother, room), 'from the office');
  const colleague = await aClass(server, { school: room });
  await send(colleague.teacher, await aThread(colleague.teacher, colleague.parent), 'a colleague');
  server.clock.set('2031-03-05T05:00:00Z');
  await send(teacher, threads.mother, 'the day after');

  const by = async (member, body = { from: '2031-03-04', to: '2031-03-04' }) =>
    exported(admin, 'POST /api/staff/:positionId/exports', {
      params: { positionId: await positionOf(admin, member) },
      body,
    });
  const { text } = await by(teacher);
  for (const words of ['on the day', 'her answer', 'We planted beans', 'a remark', 'Kindness', '2031-03-04 23:58'])
    expect(text).toContain(words);
  expect(text).not.toMatch(/night before|day after|a colleague|from the office|of the father/);
  expect((await by(principal)).text).toContain('from the office');
  expect(await refusalOf(by(teacher, { from: '2031-03-05', to: '2031-03-04' }))).toMatchObject({
    error: 'ends_before_start',
  });
});

test('a barred adult gets nothing of the child through a copy, their own data, their rank or the audit log', async () => {
  const { room, teacher, mother, father, principal } = await aFamily();
  await award(room, await aSkill(room, 1), [mother.studentId]);
  await bar(principal, father, mother.studentId);
  expect(await refusalOf(recordOf(principal, mother, { guardianId: father.id }))).toEqual(NOT_FOUND);
  expect((await exported(father, 'POST /api/me/exports')).text).not.toContain('words of');
  expect((await recordOf(principal, mother)).text).toContain('words of the father');

  await server.app.write((change) =>
    grantRole(change, father.id, { role: 'district_admin', districtId: room.districtId }),
  );
  const admin = await signedIn(server, father, 'district_admin');
  expect(await refusalOf(recordOf(admin, mother))).toEqual(NOT_FOUND);
  const { text } = await exported(admin, 'POST /api/staff/:positionId/exports', {
    params: { positionId: await positionOf(admin, teacher) },
    body: { from: '2020-01-01', to: '2090-01-01' },
  });
  expect(text).toContain('words of the neighbour');
  expect(text).not.toMatch(/of the mother|Child0/);
  const log = JSON.stringify(await admin.api('GET /api/audit'));
  expect(log).toContain('Child1');
  expect(log).not.toContain('Child0');
});

test('a download starts before its photos are read, closes them if it is given up, and breaks off if one fails', async () => {
  const { teacher, threads } = await aFamily();
  await send(teacher, threads.mother, '', { photoId: (await upload(teacher, { threadId: threads.mother })).id });
  const read = vi.spyOn(server.app.storage, 'read');
  onTestFinished(() => read.mockRestore());
  async function startOnSlowDisk(signal?: AbortSignal) {
    const file = new Readable({ read: () => undefined });
    read.mockResolvedValueOnce(file);
    const { id } = await teacher.api('POST /api/me/exports');
    const response = await teacher.api('GET /api/exports/:exportId', { params: { exportId: id }, signal });
    await expect.poll(() => file.readableFlowing, { timeout: 10_000 }).toBe(true);
    return { file, response };
  }

  const givingUp = new AbortController();
  const abandoned = await startOnSlowDisk(givingUp.signal);
  givingUp.abort();
  await expect.poll(() => abandoned.file.destroyed, { timeout: 10_000 }).toBe(true);

  const { file, response } = await startOnSlowDisk();
  file.destroy(new Error('The disk failed'));
  await expect(response.arrayBuffer()).rejects.toThrow();
});
