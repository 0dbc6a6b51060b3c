import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aJob, anEvent, signUp } from '../../testing/classroom';
import { aStory, aThread, send, upload } from '../../testing/content';
import { aClass, aPerson, askToJoin, join, noticesOf, PASSWORD } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { aDistrict, aSheet, imported, rosterOf, tokenIn } from '../../testing/rosters';
import { bar, lift } from '../../testing/safety';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';
import { grantRole } from '../accounts/users';

const server = useServer();
const classIdsOf = async ({ api }) => {
  const { classes, pastClasses } = await api('GET /api/me');
  return [...classes, ...pastClasses].map(({ id }) => id);
};
const approve = ({ api }, linkId, studentId?) =>
  api('POST /api/links/:linkId/approve', { params: { linkId }, body: { studentId } });
const accessOf = ({ api }, { id: userId }) => api('GET /api/adults/:userId', { params: { userId } });
const threadIdsOf = async ({ api }) => (await api('GET /api/threads')).items.map(({ id }) => id);

async function aFamily() {
  const room = await aClass(server);
  const { studentId } = room.parent;
  const office = await aPerson(server, { role: 'office', schoolId: room.schoolId });
  const other = await join(await aPerson(server), room, { studentId });
  return { room, ...room, studentId, office, other };
}

test('a restriction ends every link, thread, socket event, photo link, feed, place and notification of that child', async () => {
  const { room, teacher, parent, other, office, studentId, classId, schoolId, districtId } = await aFamily();
  await server.app.db.updateTable('districts').set({ sponsorship: 'everyone' }).where('id', '=', districtId).execute();
  await join(parent, await aClass(server, { parents: 0 }));
  const story = await aStory(room, { photos: [{ id: (await upload(teacher, { classId })).id }] });
  const threadId = await aThread(teacher, parent);
  const sent = await send(teacher, threadId, 'Pickup is at three', {
    photoId: (await upload(teacher, { threadId })).id,
  });
  const officeThread = await parent.api('POST /api/offices/:schoolId/thread', { params: { schoolId } });
  await send(office, officeThread.id, 'The form is ready');
  const job = aJob(1);
  await anEvent(room, { jobs: [job] });
  await signUp(parent, job.id);
  const { url: feed } = await parent.api('PUT /api/calendar-feed');
  const links = [
    (await parent.api('GET /api/stories/:storyId', { params: { storyId: story.id } })).photos[0].links.full,
    (await parent.api('GET /api/threads/:threadId/messages', { params: { threadId } })).items[0].photo.links.full,
  ];
  const statuses = () => Promise.all(links.map(async (link) => (await fetch(server.url + link)).status));
  expect(await statuses()).toEqual([200, 200]);
  expect(await (await fetch(feed)).text()).toContain('Zoo');
  expect(await noticesOf(server, parent)).toContain('message_sent');
  const socket = await listen(server, parent);

  await bar(office, parent, studentId);
  expect(await socket.heard('access')).toHaveLength(1);
  await aStory(room);
  expect(await socket.heard('stories')).toEqual([]);
  expect(await classIdsOf(parent)).not.toContain(classId);
  expect(await statuses()).toEqual([404, 404]);
  expect(await threadIdsOf(parent)).toEqual([]);
  expect((await parent.api('GET /api/messages', { query: { search: 'Pickup' } })).items).toEqual([]);
  expect(await refusalOf(send(parent, threadId, 'Hello?'))).toEqual(NOT_FOUND);
  expect(await refusalOf(send(teacher, threadId, 'Hello?'))).toEqual({ error: 'thread_closed' });
  expect(await (await fetch(feed)).text()).not.toContain('Zoo');
  // The one that is left is from the other district's class.
  expect(await noticesOf(server, parent)).toEqual(['link_approved']);
  await signUp(other, job.id);

  expect((await teacher.api('GET /api/threads/:threadId/messages', { params: { threadId } })).items[0].id).toBe(
    sent.id,
  );
  expect(await classIdsOf(other)).toEqual([classId]);
  expect(await accessOf(office, parent)).toMatchObject({
    classes: [],
    points: [],
    threads: [],
    barredFrom: [{ id: studentId }],
  });
});

test('the views refuse a barred adult even where a link says otherwise, and lifting brings no link back', async () => {
  const { parent, office, studentId } = await aFamily();
  const restrictionId = await bar(office, parent, studentId);
  await server.app.db.updateTable('parentLinks').set({ status: 'approved' }).where('id', '=', parent.linkId).execute();
  expect(await classIdsOf(parent)).toEqual([]);
  expect(await lift(office, studentId, restrictionId)).toEqual({ items: [] });
  expect(await classIdsOf(parent)).toEqual([]);
  const entries = await server.app.db
    .selectFrom('auditEntries')
    .select('action')
    .where('subjectId', '=', studentId)
    .orderBy('id')
    .execute();
  expect(entries.map(({ action }) => action)).toEqual(['restriction_placed', 'restriction_lifted']);
});

test("the child's codes and logins are void", async () => {
  const { teacher, parent, office, studentId, classId } = await aFamily();
  const aCode = async () =>
    (
      await teacher.api('POST /api/classes/:classId/student-codes', {
        params: { classId },
        body: { studentIds: [studentId] },
      })
    ).items[0].code;
  const redeem = (code) => server.anonymous('POST /api/student-sessions', { body: { code } });
  const login = await redeem(await aCode());
  const [socket, unused] = [await listen(server, login), await aCode()];
  await bar(office, parent, studentId);
  expect(await socket.closed).toBe(4401);
  expect(await refusalOf(server.as(login.token)('GET /api/me'))).toEqual({ error: 'signed_out' });
  expect(await refusalOf(redeem(unused))).toMatchObject({ error: 'student_code_invalid' });
});

test('a new account with the class code gets in only through the office', async () => {
  const { room, teacher, parent, office, studentId, classId } = await aFamily();
  const classmate = await join(await aPerson(server), room, { firstName: 'Bao' });
  await office.api('POST /api/students/:studentId/restrictions', {
    params: { studentId },
    body: { id: randomUUID(), name: 'Someone with no account' },
  });
  const newcomer = await aPerson(server);
  const linkId = await askToJoin(newcomer, room);
  for (const chosen of [studentId, undefined])
    expect(await refusalOf(approve(teacher, linkId, chosen))).toEqual({ error: 'office_decides' });
  expect(await noticesOf(server, office)).toEqual(['link_requested']);
  expect((await office.api('GET /api/classes')).pendingTotal).toBe(1);
  await approve(office, linkId, studentId);
  expect(await classIdsOf(newcomer)).toEqual([classId]);

  // The teacher still approves other children's parents, but not the barred adult for any of them.
  await approve(teacher, await askToJoin(await aPerson(server), room), classmate.studentId);
  await bar(office, parent, studentId);
  const again = await askToJoin(parent, room);
  expect(await refusalOf(approve(teacher, again, classmate.studentId))).toEqual({ error: 'office_decides' });
  expect(await refusalOf(approve(office, again, studentId))).toEqual({ error: 'adult_barred' });
});

test('deleting the barred account leaves the child guarded, and the office still knows from whom', async () => {
  const { room, teacher, parent, office, studentId } = await aFamily();
  await bar(office, parent, studentId);
  await parent.api('POST /api/me/deletion', { body: { password: PASSWORD } });
  await server.settle();
  const linkId = await askToJoin(await aPerson(server), room);
  expect(await refusalOf(approve(teacher, linkId, studentId))).toEqual({ error: 'office_decides' });
  const { items } = await office.api('GET /api/students/:studentId/restrictions', { params: { studentId } });
  expect(items).toMatchObject([{ name: parent.name }]);
});

test('a barred clerk neither lifts the restriction nor approves a new account', async () => {
  const { room, parent, office, studentId, schoolId } = await aFamily();
  await server.app.write((change) => grantRole(change, parent.id, { role: 'principal', schoolId }));
  const restrictionId = await bar(office, parent, studentId);
  const { token } = await parent.api('PUT /api/sessions/current/role', { body: { role: 'principal' } });
  const barred = { api: server.as(token) };
  expect(await refusalOf(lift(barred, studentId, restrictionId))).toEqual(NOT_FOUND);
  const linkId = await askToJoin(await aPerson(server), room);
  expect(await refusalOf(approve(barred, linkId, studentId))).toEqual({ error: 'office_decides' });
  const { items } = await office.api('GET /api/students/:studentId/restrictions', { params: { studentId } });
  expect(items).toMatchObject([{ worksHere: true }]);
});

test('the office is shown what remains through a sibling', async () => {
  const { room, teacher, parent, office, studentId, classId } = await aFamily();
  const sibling = await join(parent, room, { firstName: 'Leo' });
  const threadId = await aThread(teacher, parent);
  await send(teacher, threadId, 'About Leo');
  await bar(office, parent, studentId);
  const { items } = await office.api('GET /api/students/:studentId/restrictions', { params: { studentId } });
  expect(items[0].siblings).toMatchObject([{ child: { firstName: 'Leo' }, shared: true }]);
  expect(await accessOf(office, parent)).toMatchObject({
    classes: [{ id: classId, children: [{ id: sibling.studentId }] }],
    points: [{ id: sibling.studentId }],
    threads: [{ id: threadId, name: teacher.name, open: true }],
  });
  expect(await threadIdsOf(parent)).toEqual([threadId]);
  expect(await refusalOf(parent.api('GET /api/students/:studentId/points', { params: { studentId } }))).toEqual(
    NOT_FOUND,
  );
});

test.each(['kept', 'duplicate'])('a restriction on the %s record survives a merge', async (side) => {
  const { room, parent, office, studentId } = await aFamily();
  const twin = (await join(parent, await aClass(server, { school: room, parents: 0 }))).studentId;
  await bar(office, parent, studentId);
  expect(await classIdsOf(parent)).toHaveLength(1);
  const [keptId, duplicateId] = side === 'kept' ? [studentId, twin] : [twin, studentId];
  await office.api('POST /api/students/:studentId/merge', { params: { studentId: keptId }, body: { duplicateId } });
  expect(await classIdsOf(parent)).toEqual([]);
  expect((await accessOf(office, parent)).barredFrom).toMatchObject([{ id: keptId }]);
});

async function anImportedClass(tag) {
  const district = await aDistrict(server);
  await imported(server, district.admin, aSheet(2, tag));
  await district.principal.api('POST /api/links/approve-from-records');
  const roster = await rosterOf(district.principal, 'Owls');
  const { items } = await district.principal.api('POST /api/classes/:classId/invitations', {
    params: { classId: roster.id },
    body: {},
  });
  const [student] = roster.students;
  return { ...district, studentId: student.id, guardian: student.guardians[0].parent, token: tokenIn(items[0].link) };
}

test("it voids an invitation, and survives an import, the year's end and next year's import", async () => {
  const { admin, principal, studentId, guardian, token } = await anImportedClass('survives');
  await bar(principal, guardian, studentId);
  const body = { token, name: 'Anyone', identifier: 'anyone', password: PASSWORD };
  expect(await refusalOf(server.anonymous('POST /api/roster-invitations/sign-up', { body }))).toEqual({
    error: 'link_invalid',
  });

  const adultsIn = async (name) => {
    const { students, pending } = await rosterOf(principal, name);
    return [...students.flatMap(({ guardians }) => guardians), ...pending].map(({ parent }) => parent.name);
  };
  await imported(server, admin, aSheet(2, 'survives'));
  expect(await adultsIn('Owls')).toEqual(['Parent 1']);
  await principal.api('POST /api/year-end', { body: {} });
  await imported(server, admin, aSheet(2, 'survives', 'Hawks'));
  expect(await adultsIn('Hawks')).toEqual(['Parent 1']);
  expect((await accessOf(principal, guardian)).barredFrom).toMatchObject([{ id: studentId }]);
});

test("a barred account gains nothing from someone else's invitation, and approving in bulk skips the child", async () => {
  const { admin, principal, studentId, schoolId, districtId } = await anImportedClass('invited');
  const elsewhere = await aClass(server, { school: { schoolId, districtId } });
  await bar(principal, elsewhere.parent, studentId);
  const { id: classId } = await rosterOf(principal, 'Owls');
  const { items } = await principal.api('POST /api/classes/:classId/invitations', { params: { classId }, body: {} });
  await elsewhere.parent.api('POST /api/roster-invitations/accept', { body: { token: tokenIn(items[0].link) } });
  expect(await classIdsOf(elsewhere.parent)).toEqual([elsewhere.classId]);

  await imported(server, admin, aSheet(2, 'under-new-addresses'));
  await principal.api('POST /api/links/approve-from-records');
  expect((await rosterOf(principal, 'Owls')).pending).toMatchObject([
    { knownStudentId: studentId, fromRecords: false },
  ]);
});

test('an invitation that is printed afterwards leads to the child only through the office', async () => {
  const { principal, studentId } = await anImportedClass('reprinted');
  await principal.api('POST /api/students/:studentId/restrictions', {
    params: { studentId },
    body: { id: randomUUID(), name: 'Someone with no account' },
  });
  const { id: classId } = await rosterOf(principal, 'Owls');
  const { items } = await principal.api('POST /api/classes/:classId/invitations', { params: { classId }, body: {} });
  async function claim({ link }, identifier) {
    const body = { token: tokenIn(link), name: 'Anyone', identifier, password: PASSWORD };
    return { api: server.as((await server.anonymous('POST /api/roster-invitations/sign-up', { body })).token) };
  }
  const [finder, classmates] = [await claim(items[0], 'finder'), await claim(items[1], 'classmates')];
  expect([await classIdsOf(finder), await classIdsOf(classmates)]).toEqual([[], [classId]]);
  expect(await noticesOf(server, principal)).toContain('link_requested');

  expect(await principal.api('POST /api/links/approve-from-records')).toEqual({ approved: 0 });
  await approve(principal, (await rosterOf(principal, 'Owls')).pending[0].linkId, studentId);
  expect(await classIdsOf(finder)).toEqual([classId]);
});
