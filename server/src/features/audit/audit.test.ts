import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { exported, hold, liftHold, positionOf, recordOf } from '../../testing/exports';
import { aClass, aPerson, aSchool, askToJoin, PASSWORD, revoke } from '../../testing/people';
import { bar } from '../../testing/safety';
import { useServer } from '../../testing/server';

const server = useServer();
const logOf = async ({ api }, query = {}) => (await api('GET /api/audit', { query })).items;
const actionsOf = async (viewer, query = {}) => (await logOf(viewer, query)).map(({ action }) => action).reverse();

async function aDistrict() {
  const room = await aClass(server, { parents: 2 });
  const { districtId, schoolId } = room;
  const admin = await aPerson(server, { role: 'district_admin', districtId });
  return { room, admin, principal: await aPerson(server, { role: 'principal', schoolId }) };
}

test('role changes, approvals, restrictions, resets, imports, exports and holds are each written', async () => {
  const { room, admin, principal } = await aDistrict();
  const { teacher, parent, schoolId, classId } = room;
  const positionId = await positionOf(admin, teacher);

  const linkId = await askToJoin(await aPerson(server), room);
  await teacher.api('POST /api/links/:linkId/reject', { params: { linkId } });
  await revoke(room, room.parents[1]);
  const { link } = await principal.api('POST /api/users/:userId/reset-slips', { params: { userId: parent.id } });
  await server.anonymous('POST /api/password-resets/complete', {
    body: { token: link.split('/').at(-1), password: PASSWORD },
  });
  const restrictionId = await bar(principal, room.parents[1], room.parents[1].studentId);
  await principal.api('DELETE /api/students/:studentId/restrictions/:restrictionId', {
    params: { studentId: room.parents[1].studentId, restrictionId },
  });
  await importInto(teacher, classId);
  await recordOf(principal, parent);
  await exported(admin, 'POST /api/staff/:positionId/exports', {
    params: { positionId },
    body: { from: '2027-01-01', to: '2027-02-01' },
  });
  await exported(teacher, 'POST /api/me/exports');
  await teacher.api('GET /api/classes/:classId/points/report.csv', {
    params: { classId },
    query: { from: '2027-01-01', to: '2027-02-01' },
  });
  await Promise.all([hold(admin, parent), hold(admin, parent)]);
  await liftHold(admin, parent);
  await admin.api('PUT /api/district/retention', { body: { years: 7 } });
  await admin.api('POST /api/staff/:positionId/roles', { params: { positionId }, body: { role: 'office', schoolId } });
  await admin.api('DELETE /api/staff/:positionId', { params: { positionId } });

  const expected = {
    approvals: ['link_approved', 'link_approved', 'link_rejected', 'link_revoked'],
    restrictions: ['restriction_placed', 'restriction_lifted'],
    resets: ['password_reset_issued', 'password_reset'],
    rosters: ['roster_imported'],
    exports: ['student_exported', 'staff_exported', 'own_data_exported', 'points_exported'],
    holds: ['hold_placed', 'hold_lifted', 'retention_changed'],
    roles: ['role_granted', 'role_ended'],
  };
  for (const [kind, actions] of Object.entries(expected)) expect(await actionsOf(admin, { kind })).toEqual(actions);
  expect((await logOf(admin))[0]).toMatchObject({
    actorName: admin.name,
    about: [teacher.name, 'School'],
    role: 'teacher',
  });
  const districtOnly = ['staff_exported', 'retention_changed'];
  expect(await actionsOf(principal)).toEqual(
    (await actionsOf(admin)).filter((action) => !districtOnly.includes(action)),
  );
});

async function importInto({ api }, classId) {
  const file = new Blob(['ID,Name\n1,Zed R']);
  const { id: importId } = await api('POST /api/imports', { query: { fileName: 'class.csv', classId }, file });
  await server.settle();
  await api('POST /api/imports/:importId/apply', { params: { importId }, body: {} });
  await server.settle();
}

test("a principal reads their school's entries, an admin their district's, and a search finds names", async () => {
  const { room, admin, principal } = await aDistrict();
  const sister = await aClass(server, { school: await aSchool(server, room) });
  const stranger = await aDistrict();
  expect([await logOf(principal), await logOf(admin), await logOf(stranger.admin)].map(({ length }) => length)).toEqual(
    [2, 3, 2],
  );

  expect(await logOf(principal, { search: sister.parent.name })).toEqual([]);
  expect(await logOf(admin, { search: sister.parent.name.toUpperCase() })).toMatchObject([
    { actorName: sister.teacher.name },
  ]);
  expect(await logOf(admin, { search: room.teacher.name })).toHaveLength(2);
  expect(await logOf(admin, { search: 'child1' })).toMatchObject([
    { about: [room.parents[1].name, 'Child1 R.', expect.any(String)] },
  ]);
  expect(await logOf(admin, { search: "%' or 1=1" })).toEqual([]);

  await room.parent.api('POST /api/me/deletion', { body: { password: PASSWORD } });
  expect(await logOf(principal, { search: room.parent.name })).toEqual([]);
  expect(await actionsOf(principal, { search: 'Former member' })).toEqual(['link_approved', 'account_deleted']);
});

test('the database itself refuses to change, delete or empty the log', async () => {
  await aDistrict();
  for (const statement of [
    "update audit_entries set action = 'x'",
    'delete from audit_entries',
    'truncate audit_entries',
  ])
    await expect(sql.raw(statement).execute(server.app.db)).rejects.toThrow('append-only');
});

test("a student's entries follow them through merges, and stay hidden from someone who is barred from them", async () => {
  const room = await aClass(server, { parents: 3 });
  const [first, second, kept] = room.parents;
  const admin = await aPerson(server, { role: 'district_admin', districtId: room.districtId });
  const principal = await aPerson(server, { role: 'principal', schoolId: room.schoolId });
  await recordOf(admin, first);
  const merge = ({ studentId }, { studentId: duplicateId }) =>
    admin.api('POST /api/students/:studentId/merge', { params: { studentId }, body: { duplicateId } });
  await merge(second, first);
  await merge(kept, second);

  expect(await logOf(principal, { search: 'Child2', kind: 'exports' })).toMatchObject([{ about: ['Child2 R.'] }]);
  await bar(admin, principal, kept.studentId);
  expect(await logOf(principal)).toEqual([]);
});
