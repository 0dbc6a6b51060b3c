import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { buildWorld } from '../../testing/accessTable';
import { aThread, send } from '../../testing/content';
import { aClass, aPerson, signedIn } from '../../testing/people';
import { outcome } from '../../testing/refusal';
import { aDistrict, aSheet, imported, rosterOf } from '../../testing/rosters';
import { useServer } from '../../testing/server';
import { nextGrade } from './grades';

const server = useServer();
const endYear = ({ api }, body = {}) => api('POST /api/year-end', { body }).catch((error) => error.code);
const gradesOf = async ({ api }) => (await api('GET /api/students')).items.map(({ grade }) => grade);

test.each([
  ['K', '1'],
  ['KG', '01'],
  ['Pre-K', 'K'],
  ['09', '10'],
  ['2nd', '3rd'],
  ['Grade 3', 'Grade 4'],
  ['12', null],
  ['3/4', undefined],
  ['Ungraded', undefined],
  ['constructor', undefined],
])('after grade %s comes %s', (grade, next) => expect(nextGrade(grade)).toBe(next));

test('the year is previewed, and rolled over twice by mistake it promotes once', async () => {
  const { admin, principal } = await aDistrict(server);
  await imported(server, admin, 'Class,Name,Grade\nOwls,Ana R,K\nOwls,Bao T,12\nLarks,Eli C,2');
  const { items: preview } = await principal.api('GET /api/year-end');
  expect(preview).toMatchObject([{ classes: 2, students: 3, promoted: 2, graduating: 1, endedAt: null }]);
  expect(await gradesOf(admin)).toEqual(['K', '12', '2']);

  const outcomes = await Promise.all([endYear(principal), endYear(admin)]);
  expect(outcomes).toContainEqual({ items: [{ ...preview[0], endedAt: expect.any(String) }] });
  expect(outcomes).toContain('year_already_ended');
  await imported(server, admin, 'Class,Name\nOwls,Zoe B');
  expect(await endYear(admin)).toBe('year_already_ended');
  expect(await gradesOf(admin)).toEqual(['1', '3', null]);
  expect((await admin.api('GET /api/classes', { query: { year: 'past' } })).total).toBe(2);
});

test('a family keeps its account and its stories, and reaches the new class when its teacher approves', async () => {
  const { principal, teacher, parent, room, threadId, story, schoolId } = await buildWorld(server);
  await endYear(principal);
  expect(await parent.api('GET /api/me')).toMatchObject({ classes: [], pastClasses: [{ id: room.classId }] });
  expect((await parent.api('GET /api/stories')).items).toMatchObject([{ id: story.id, archived: true }]);
  expect(
    (await parent.api('GET /api/stories/:storyId/comments', { params: { storyId: story.id } })).items,
  ).toHaveLength(1);
  await expect(send(teacher, threadId, 'Hello')).rejects.toMatchObject({ code: 'thread_closed' });
  await send(principal, await aThread(principal, parent), 'Have a good summer');

  const next = await aClass(server, {
    school: room,
    parents: 0,
    teacher: await aPerson(server, { role: 'teacher', schoolId }),
  });
  await principal.api('POST /api/students/move', {
    body: { studentIds: [parent.studentId], classId: next.classId, leaveClassIds: [] },
  });
  expect((await rosterOf(next.teacher, '')).pending).toMatchObject([{ parent: { id: parent.id }, fromRecords: true }]);
  await next.teacher.api('POST /api/links/approve-from-records');
  expect((await parent.api('GET /api/me')).classes).toMatchObject([
    { id: next.classId, children: [{ id: parent.studentId }] },
  ]);
});

test("next year's classes, imported early, are left open and their students' grades alone", async () => {
  const { admin } = await aDistrict(server);
  await imported(server, admin, aSheet(2));
  server.clock.advance(70 * DAY);
  await imported(server, admin, aSheet(1, 'a', 'Larks').replace(',2,', ',3,'));
  expect((await endYear(admin)).items).toMatchObject([{ classes: 1, recentClasses: 1, promoted: 1 }]);
  expect([await gradesOf(admin), (await rosterOf(admin, 'Larks')).archived]).toEqual([['3', '3'], false]);
});

test("a school that has only next year's classes keeps them, and a child who moves up to it is promoted once", async () => {
  const { admin } = await aDistrict(server);
  await imported(server, admin, 'School,Class,ID,Name,Grade\nBirch,Owls,1,Ana R,5\nBirch,Owls,2,Bao T,4');
  server.clock.advance(70 * DAY);
  await imported(server, admin, 'School,Class,ID,Name,Grade\nCedar,Larks,1,Ana R,6');
  expect((await endYear(admin)).items).toMatchObject([{ schoolName: 'Birch', classes: 1, promoted: 1 }]);
  expect(await endYear(admin)).toBe('year_already_ended');
  expect([await gradesOf(admin), (await rosterOf(admin, 'Larks')).archived]).toEqual([['6', '5'], false]);
});

test("merging this year's record with last year's brings the family to the new class", async () => {
  const { admin, ...school } = await aDistrict(server);
  const { parent } = await aClass(server, { school });
  await endYear(admin);
  await imported(server, admin, 'Class,Name\nHerons,Ana R');
  const [{ id: duplicateId }] = (await rosterOf(admin, 'Herons')).students;
  await admin.api('POST /api/students/:studentId/merge', {
    params: { studentId: parent.studentId },
    body: { duplicateId },
  });
  expect((await rosterOf(admin, 'Herons')).pending).toMatchObject([{ parent: { id: parent.id }, fromRecords: true }]);
});

const rows = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../{albums,calendar,joining,photos,points,stories,studentCodes,wishlist}/*.access.ts', {
      eager: true,
      import: 'default',
    }),
  ),
);
/** These add nothing to a class, or end someone's access. */
const stillAllowed = [
  'POST /api/classes',
  'POST /api/links/approve-from-records',
  'POST /api/links/:linkId/revoke',
  'DELETE /api/comments/:commentId',
  'DELETE /api/classes/:classId/student-logins/:loginId',
  'POST /api/student-sessions',
];
const writes = Object.keys(rows).filter((name) => !name.startsWith('GET') && !stillAllowed.includes(name));

test.each(writes)('an archived class refuses %s', async (name) => {
  const world = await buildWorld(server);
  const caller = await signedIn(server, world.people[rows[name].allowed.find((who) => who !== 'anonymous')]);
  const request = await rows[name].input(world, caller);
  await endYear(world.principal);
  expect(['class_archived', 'not_found', 'code_unknown']).toContain(await outcome(caller.api(name, request)));
});
