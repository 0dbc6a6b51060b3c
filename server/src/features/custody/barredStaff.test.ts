import { expect, test } from 'vitest';
import { aThread, send } from '../../testing/content';
import { aClass, aPerson, askToJoin, noticesOf, PASSWORD } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { aSheet, imported, tokenIn } from '../../testing/rosters';
import { bar, lift, report } from '../../testing/safety';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();
const slipFor = ({ api }, { id: userId }) => api('POST /api/users/:userId/reset-slips', { params: { userId } });
const threadIdsOf = async ({ api }) => (await api('GET /api/threads')).items.map(({ id }) => id);

/** The principal is to be barred from the child of `guardian`. */
async function aSchoolWithFamilies() {
  const room = await aClass(server, { parents: 2 });
  const [guardian, classmate] = room.parents;
  const office = await aPerson(server, { role: 'office', schoolId: room.schoolId });
  const principal = await aPerson(server, { role: 'principal', schoolId: room.schoolId });
  return { room, ...room, guardian, classmate, office, principal, studentId: guardian.studentId };
}

test("a barred principal loses the other guardian's office thread, which goes back to the rest of the office", async () => {
  const { guardian, classmate, office, principal, studentId } = await aSchoolWithFamilies();
  const [threadId, classmates] = [await aThread(office, guardian), await aThread(office, classmate)];
  await send(classmate, classmates, 'A question about lunch');
  await send(guardian, threadId, 'We have moved');
  await principal.api('PUT /api/threads/:threadId/assignee', {
    params: { threadId },
    body: { assigneeId: principal.id, replacing: null },
  });
  await server.settle();
  const restrictionId = await bar(office, principal, studentId);
  await server.app.db.deleteFrom('notifications').where('userId', '=', office.id).execute();
  const socket = await listen(server, principal);

  await send(guardian, threadId, 'Our new address');
  expect(await socket.heard('messages')).toEqual([]);
  expect(await noticesOf(server, office)).toEqual(['message_sent']);
  // The classmate's.
  expect(await noticesOf(server, principal)).toEqual(['message_sent']);
  expect(await threadIdsOf(principal)).toEqual([classmates]);
  expect((await principal.api('GET /api/messages', { query: { search: 'address' } })).items).toEqual([]);
  expect((await principal.api('GET /api/contacts')).items).toMatchObject([{ id: classmate.id }]);
  expect(await refusalOf(send(principal, threadId, 'Where?'))).toEqual(NOT_FOUND);

  await lift(office, studentId, restrictionId);
  expect(await threadIdsOf(principal)).toEqual([threadId, classmates]);
});

test.each(['principal', 'teacher'])("a barred %s can neither see nor end the other guardian's link", async (role) => {
  const { room, guardian, classmate, office, studentId, classId, ...staff } = await aSchoolWithFamilies();
  const { api } = staff[role];
  await bar(office, staff[role], studentId);
  const revoke = ({ linkId }) => api('POST /api/links/:linkId/revoke', { params: { linkId } });
  const linkId = await askToJoin(guardian, room, 'Sibling');

  expect(JSON.stringify(await api('GET /api/classes/:classId', { params: { classId } }))).not.toContain(guardian.id);
  for (const attempt of [
    () => revoke(guardian),
    () => api('POST /api/links/:linkId/reject', { params: { linkId } }),
    () => api('DELETE /api/classes/:classId/students/:studentId', { params: { classId, studentId } }),
  ])
    expect(await refusalOf(attempt())).toEqual(NOT_FOUND);
  expect((await guardian.api('GET /api/me')).classes).toHaveLength(1);
  await revoke(classmate);
  expect((await classmate.api('GET /api/me')).classes).toEqual([]);
});

test('a barred principal cannot look the other guardian up, stop their writing or read their reports', async () => {
  const { teacher, guardian, office, principal, studentId, districtId } = await aSchoolWithFamilies();
  const admin = await aPerson(server, { role: 'district_admin', districtId });
  await report(guardian, 'message', (await send(teacher, await aThread(teacher, guardian), 'Rude')).id);
  const readers = () =>
    Promise.all([principal, office, admin].map(async ({ api }) => (await api('GET /api/reports')).items.length));
  await bar(office, principal, studentId);

  const params = { userId: guardian.id };
  expect(await refusalOf(principal.api('GET /api/adults/:userId', { params }))).toEqual(NOT_FOUND);
  expect(
    await refusalOf(principal.api('PUT /api/adults/:userId/writing', { params, body: { stopped: true } })),
  ).toEqual(NOT_FOUND);
  expect(await readers()).toEqual([0, 1, 0]);
  await bar(admin, office, studentId);
  expect(await readers()).toEqual([0, 0, 1]);
});

test("a barred teacher prints no invitation for the child's guardians", async () => {
  const { teacher, classId, schoolId } = await aClass(server, { parents: 0 });
  await imported(server, teacher, aSheet(2, 'barred-teacher'), { classId });
  const params = { classId };
  const [student] = (await teacher.api('GET /api/classes/:classId', { params })).students;
  await bar(await aPerson(server, { role: 'office', schoolId }), teacher, student.id);
  const { items } = await teacher.api('POST /api/classes/:classId/invitations', { params, body: {} });
  expect(items).toMatchObject([{ name: 'Parent 1' }]);
});

test("a restriction voids the reset slips of the child's guardians, and no other", async () => {
  const { guardian, classmate, office, principal, studentId } = await aSchoolWithFamilies();
  const slips = [await slipFor(principal, guardian), await slipFor(principal, classmate)];
  await bar(office, principal, studentId);
  const use = ({ link }) =>
    server.anonymous('POST /api/password-resets/complete', { body: { token: tokenIn(link), password: PASSWORD } });
  expect(await refusalOf(use(slips[0]))).toEqual({ error: 'link_invalid' });
  expect(await use(slips[1])).toHaveProperty('token');
});

test('a barred principal cannot sign in as the child or as their other guardian', async () => {
  const { guardian, classmate, office, principal, studentId, classId } = await aSchoolWithFamilies();
  await bar(office, principal, studentId);

  expect(await refusalOf(slipFor(principal, guardian))).toEqual({ error: 'outside_authority' });
  expect([await slipFor(principal, classmate), await slipFor(office, guardian)]).toMatchObject([
    { name: classmate.name },
    { name: guardian.name },
  ]);

  const codesFor = (...studentIds) =>
    principal.api('POST /api/classes/:classId/student-codes', { params: { classId }, body: { studentIds } });
  expect(await refusalOf(codesFor(studentId))).toEqual(NOT_FOUND);
  expect((await codesFor(studentId, classmate.studentId)).items).toMatchObject([{ id: classmate.studentId }]);
});
