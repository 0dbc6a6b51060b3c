import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aSkill, award } from '../../testing/classroom';
import { aStory } from '../../testing/content';
import { aClass, aPerson, aSchool, join, noticesOf, PASSWORD } from '../../testing/people';
import { outcome } from '../../testing/refusal';
import { aDistrict, aSheet, imported, rosterOf, tokenIn } from '../../testing/rosters';
import { useServer } from '../../testing/server';
import { grantRole } from '../accounts/users';
import { STUDENT_TABLES } from './merge';

const server = useServer();
const classIdsOf = async ({ api }) => (await api('GET /api/me')).classes.map(({ id }) => id);
const slipFor = ({ api }, { id: userId }) => api('POST /api/users/:userId/reset-slips', { params: { userId } });
const positionOf = async ({ api }, { name }) => (await api('GET /api/staff', { query: { search: name } })).items[0];

test("the school's roster pages, and is searched by name or id, within the viewer's schools", async () => {
  const { admin, principal, districtId } = await aDistrict(server);
  await imported(server, admin, aSheet(60));
  const search = async (who, query) => who.api('GET /api/students', { query });
  expect([(await search(principal, {})).total, (await search(principal, { offset: 50 })).items.length]).toEqual([
    60, 10,
  ]);
  for (const typed of ['child17 reyes', 'Child17 R.', '00017']) {
    expect((await search(principal, { search: typed })).items, typed).toMatchObject([
      { sisId: '00017', classes: [{ name: 'Owls' }], guardians: [{ name: 'Parent 17', joined: false }] },
    ]);
  }
  const elsewhere = await aPerson(server, {
    role: 'principal',
    schoolId: (await aSchool(server, { districtId })).schoolId,
  });
  expect((await search(elsewhere, {})).total).toBe(0);
});

test("a student is found by a guardian's name, unless that adult is barred", async () => {
  const { admin, principal } = await aDistrict(server);
  await imported(server, admin, 'Class,Student,Parent\nOwls,Zoe Tran,Dana Núñez\nOwls,Bao Cole,Zoe Cole');
  const found = async (search) => (await principal.api('GET /api/students', { query: { search } })).items;
  expect(await found('zoe')).toMatchObject([{ firstName: 'Zoe' }]);
  expect(await found('zoe cole')).toMatchObject([{ firstName: 'Bao' }]);
  expect(await found('ana')).toEqual([]);
  const [zoe, ...others] = await found('nunez');
  expect([zoe.firstName, others]).toEqual(['Zoe', []]);

  await principal.api('POST /api/students/:studentId/restrictions', {
    params: { studentId: zoe.id },
    body: { id: randomUUID(), userId: zoe.guardians[0].id },
  });
  expect(await found('nunez')).toEqual([]);
});

test('a moved student takes their guardians to the new teacher, and a withdrawn one can come back', async () => {
  const { principal, ...school } = await aDistrict(server);
  const [from, to] = [await aClass(server, { school }), await aClass(server, { school, parents: 0 })];
  const { parent } = from;
  const move = async (leaveClassIds) => {
    await principal.api('POST /api/students/move', {
      body: { studentIds: [parent.studentId], classId: to.classId, leaveClassIds },
    });
    expect(await classIdsOf(parent)).toEqual([]);
    await to.teacher.api('POST /api/links/approve-from-records');
    expect(await classIdsOf(parent)).toEqual([to.classId]);
  };
  await move([from.classId]);
  await principal.api('POST /api/students/:studentId/withdraw', { params: { studentId: parent.studentId } });
  expect([await classIdsOf(parent), (await principal.api('GET /api/students')).total]).toEqual([[], 0]);
  expect((await principal.api('GET /api/students', { query: { search: 'Child0' } })).items).toMatchObject([
    { withdrawn: true },
  ]);
  await move([]);
  expect((await principal.api('GET /api/students')).total).toBe(1);
});

test('a merge joins classes, guardians and points, counts a shared award once, and survives the next import', async () => {
  const { principal, ...school } = await aDistrict(server);
  const room = await aClass(server, { school });
  const { teacher, classId, parent } = room;
  await imported(server, teacher, aSheet(1), { classId });
  const duplicateId = (await rosterOf(teacher, '')).students.find(({ id }) => id !== parent.studentId).id;
  const second = await join(await aPerson(server), room, { studentId: duplicateId });
  await award(room, await aSkill(room, 1), [parent.studentId, duplicateId]);
  await award(room, await aSkill(room, 2), [duplicateId]);

  await principal.api('POST /api/students/:studentId/merge', {
    params: { studentId: parent.studentId },
    body: { duplicateId },
  });
  expect((await imported(server, teacher, aSheet(1), { classId })).plan.added).toMatchObject({
    students: 0,
    enrollments: 0,
  });
  expect((await principal.api('GET /api/students')).items).toMatchObject([
    { id: parent.studentId, sisId: '00000', guardians: [{}, {}, {}] },
  ]);
  expect(
    (await second.api('GET /api/students/:studentId/points', { params: { studentId: parent.studentId } })).total,
  ).toBe(3);
});

test('a principal cannot merge a student who also has a class in another school', async () => {
  const { admin, principal, ...school } = await aDistrict(server);
  const [kept, duplicate] = (await aClass(server, { school, parents: 2 })).parents;
  const { classId } = await aClass(server, { school: await aSchool(server, school), parents: 0 });
  await admin.api('POST /api/students/move', { body: { studentIds: [kept.studentId], classId, leaveClassIds: [] } });
  const merge = ({ api }) =>
    outcome(
      api('POST /api/students/:studentId/merge', {
        params: { studentId: kept.studentId },
        body: { duplicateId: duplicate.studentId },
      }),
    );
  expect([await merge(principal), await merge(admin)]).toEqual(['other_school_too', 'allowed']);
});

test('a merge knows every table that names a student', async () => {
  const { rows } =
    await sql`select conrelid::regclass::text as name from pg_constraint where confrelid = 'students'::regclass`.execute(
      server.app.db,
    );
  expect(rows.map(({ name }) => name).sort()).toEqual(Object.keys(STUDENT_TABLES).sort());
});

test('a reset slip is made known, and using it signs the account out everywhere', async () => {
  const { schoolId, teacher, parent } = await aClass(server);
  const slip = await slipFor(await aPerson(server, { role: 'office', schoolId }), parent);
  expect(slip).toMatchObject({ name: parent.name, identifier: parent.identifier });
  expect([await noticesOf(server, parent), await noticesOf(server, teacher)]).toEqual([
    expect.arrayContaining(['slip_for_you']),
    expect.arrayContaining(['slip_for_family']),
  ]);
  await server.anonymous('POST /api/password-resets/complete', {
    body: { token: tokenIn(slip.link), password: `${PASSWORD}!` },
  });
  expect(await outcome(parent.api('GET /api/me'))).toBe('signed_out');
});

test('a slip takes authority over every school and position of the account', async () => {
  const { admin, principal, districtId, schoolId } = await aDistrict(server);
  const room = await aClass(server, { school: { districtId, schoolId }, parents: 2 });
  const [inTwoSchools, alsoAdmin] = room.parents;
  await join(inTwoSchools, await aClass(server, { school: await aSchool(server, { districtId }), parents: 0 }));
  await server.app.write((change) => grantRole(change, alsoAdmin.id, { role: 'district_admin', districtId }));
  const office = await aPerson(server, { role: 'office', schoolId });
  const tries = [
    [principal, inTwoSchools],
    [admin, inTwoSchools],
    [principal, alsoAdmin],
    [admin, alsoAdmin],
    [principal, admin],
    [office, room.teacher],
    [principal, room.teacher],
    [admin, principal],
    [principal, principal],
  ];
  const outcomes = [];
  for (const pair of tries) outcomes.push(await outcome(slipFor(...pair)));
  expect(outcomes).toEqual([
    'outside_authority',
    'allowed',
    'outside_authority',
    'outside_authority',
    'not_found',
    'not_found',
    'allowed',
    'allowed',
    'not_found',
  ]);
});

test('a deactivated teacher is out at once, the class keeps its history, and the position can be given back', async () => {
  const { principal, ...school } = await aDistrict(server);
  const room = await aClass(server, { school });
  await aStory(room, { text: 'Hello' });
  const params = { positionId: (await positionOf(principal, room.teacher)).id };
  await principal.api('DELETE /api/staff/:positionId', { params });
  expect([await outcome(room.teacher.api('GET /api/me')), (await positionOf(principal, room.teacher)).status]).toEqual([
    'signed_out',
    'deactivated',
  ]);
  expect((await room.parent.api('GET /api/stories')).items).toMatchObject([{ author: { name: room.teacher.name } }]);

  await principal.api('POST /api/staff/:positionId/roles', {
    params,
    body: { role: 'teacher', schoolId: school.schoolId },
  });
  const { token } = await server.anonymous('POST /api/sessions', {
    body: { identifier: room.teacher.identifier, password: PASSWORD },
  });
  expect(await classIdsOf({ api: server.as(token) })).toEqual([room.classId]);
  expect(await outcome(room.teacher.api('GET /api/me'))).toBe('signed_out');
  expect((await principal.api('GET /api/staff', { query: { search: room.teacher.name } })).items).toMatchObject([
    { status: 'active' },
  ]);
});

test('an admin makes a school and its principal, a principal cannot, and the last admin stays', async () => {
  const { admin, principal, ...school } = await aDistrict(server);
  const { teacher } = await aClass(server, { school, parents: 0 });
  const body = { id: randomUUID(), name: 'Birch', timeZone: 'America/Denver' };
  for (const _ of [1, 2]) await admin.api('POST /api/schools', { body });
  const params = { positionId: (await positionOf(admin, teacher)).id };
  for (const role of [{ role: 'principal', schoolId: school.schoolId }, { role: 'district_admin' }]) {
    expect(await outcome(principal.api('POST /api/staff/:positionId/roles', { params, body: role }))).toBe('not_found');
  }
  await admin.api('POST /api/staff/:positionId/roles', { params, body: { role: 'principal', schoolId: body.id } });
  expect((await admin.api('GET /api/schools', { query: { search: 'birch' } })).items).toMatchObject([
    { principalNames: [teacher.name] },
  ]);
  expect(
    await outcome(
      admin.api('DELETE /api/staff/:positionId', { params: { positionId: (await positionOf(admin, admin)).id } }),
    ),
  ).toBe('last_admin');
});
