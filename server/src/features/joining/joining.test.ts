import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { MINUTE } from '../../platform/clock';
import { aStory } from '../../testing/content';
import { aClass, aPerson, askToJoin, join, noticesOf, PASSWORD, revoke } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();

const preview = (code) => server.anonymous('POST /api/class-codes/preview', { body: { code } });
const rosterOf = ({ teacher, classId }) => teacher.api('GET /api/classes/:classId', { params: { classId } });
const approve = (by, linkId, studentId?) =>
  by.api('POST /api/links/:linkId/approve', { params: { linkId }, body: { studentId } });
const addStudents = ({ teacher, classId }, students) =>
  teacher.api('POST /api/classes/:classId/students', { params: { classId }, body: { students } });
const anAna = () => ({ id: randomUUID(), firstName: 'Ana', lastInitial: 'ruiz' });

test('a code has six unmistakable characters, and may be typed in any case or with spaces', async () => {
  const { code, teacher } = await aClass(server);
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  for (const typed of [code.toLowerCase(), ` ${code.slice(0, 3)} ${code.slice(3)} `, [...code].join('-')]) {
    expect((await preview(typed)).teacherNames).toEqual([teacher.name]);
  }
});

test('classes are listed in natural order, whatever their case and accents', async () => {
  const { teacher } = await aClass(server);
  const [{ id: schoolId }] = (await teacher.api('GET /api/me')).schools;
  const inOrder = ['2B', '10A', 'Étoiles', 'Period 1', 'period 2', 'Period 2, set 9', 'Period 2, set 11', 'Period 10'];
  for (const name of [...inOrder].reverse()) await teacher.api('POST /api/classes', { body: { name, schoolId } });
  for (const classes of [(await teacher.api('GET /api/classes')).items, (await teacher.api('GET /api/me')).classes])
    expect(classes.map(({ name }) => name).filter((name) => inOrder.includes(name))).toEqual(inOrder);
});

test.each([
  ['Ana Reyes', '', 'Ana R.'],
  ['Ana Reyes', 'reyes', 'Ana R.'],
  ['Mary Jane', 'W', 'Mary Jane W.'],
  ['Ana', '', 'Ana'],
])('a child typed as "%s" and "%s" is kept as %s', async (firstName, lastInitial, childName) => {
  const [{ code }, parent] = [await aClass(server), await aPerson(server)];
  await parent.api('POST /api/links', { body: { code, firstName, lastInitial } });
  expect((await parent.api('GET /api/me')).requests).toMatchObject([{ childName }]);
});

test('a replaced or switched-off code lets nobody in', async () => {
  const room = await aClass(server);
  const params = { classId: room.classId };
  const { code } = await room.teacher.api('POST /api/classes/:classId/code', { params });
  expect(await refusalOf(preview(room.code))).toMatchObject({ error: 'code_unknown' });
  await preview(code.code);

  await room.teacher.api('PATCH /api/classes/:classId', { params, body: { codeActive: false } });
  expect(await refusalOf(askToJoin(await aPerson(server), { ...room, code: code.code }))).toMatchObject({
    error: 'code_unknown',
  });
});

test('a pending parent learns the class name and nothing more, over HTTP or a subscribed socket', async () => {
  const room = await aClass(server);
  const parent = await aPerson(server);
  const staffSocket = await listen(server, room.teacher);
  const linkId = await askToJoin(parent, room);
  expect(await staffSocket.heard('roster')).toHaveLength(1);

  const socket = await listen(server, parent);
  socket.socket.send(JSON.stringify({ type: 'subscribe', to: [{ channel: 'stories' }, { channel: 'roster' }] }));
  await aStory(room);
  expect(await socket.heard('stories')).toEqual([]);
  expect((await parent.api('GET /api/stories')).items).toEqual([]);
  const me = await parent.api('GET /api/me');
  expect(me.requests).toEqual([
    { id: linkId, className: (await rosterOf(room)).name, childName: 'Ana R.', status: 'pending' },
  ]);
  expect(JSON.stringify(me)).not.toContain(room.classId);

  await approve(room.teacher, linkId);
  expect(await socket.heard('access')).toHaveLength(1);
  expect((await parent.api('GET /api/stories')).items).toHaveLength(1);
  expect(await noticesOf(server, parent)).toEqual(['link_approved']);
});

test('two students are both Ana R.: the parent gets the one whom the teacher chose, and nothing merges by name', async () => {
  const room = await aClass(server, { parents: 0 });
  const [first, second] = [anAna(), anAna()];
  await addStudents(room, [first, second]);
  const matched = await join(await aPerson(server), room, { studentId: second.id });
  expect((await matched.api('GET /api/me')).classes[0].children).toEqual([
    { id: second.id, firstName: 'Ana', lastInitial: 'R' },
  ]);
  expect(await refusalOf(matched.api('GET /api/stories', { query: { studentId: first.id } }))).toEqual(NOT_FOUND);

  await join(await aPerson(server), room);
  expect((await rosterOf(room)).students).toHaveLength(3);
});

test("a repeated paste adds nobody twice, and cannot pull in another class's student", async () => {
  const [room, other] = [await aClass(server, { parents: 0 }), await aClass(server)];
  const students = [anAna(), { ...anAna(), id: other.parent.studentId }];
  await addStudents(room, students);
  expect((await addStudents(room, students)).students.map(({ id }) => id)).toEqual([students[0].id]);

  const linkId = await askToJoin(await aPerson(server), room);
  expect(await refusalOf(approve(room.teacher, linkId, other.parent.studentId))).toEqual(NOT_FOUND);
});

test('a parent picks only from their own children, whose record then serves the second class too', async () => {
  const homeroom = await aClass(server, { parents: 2 });
  const music = await aClass(server, { school: homeroom, parents: 0 });
  const { parent, parents } = homeroom;
  expect((await parent.api('GET /api/children')).items).toMatchObject([{ studentId: parent.studentId }]);
  expect(await refusalOf(askToJoin(parent, music, 'Any', parents[1].studentId))).toEqual(NOT_FOUND);

  const linkId = await askToJoin(parent, music, 'Any', parent.studentId);
  expect((await rosterOf(music)).pending).toMatchObject([{ firstName: 'Child0', knownStudentId: parent.studentId }]);
  await approve(music.teacher, linkId, parent.studentId);
  expect((await parent.api('GET /api/me')).classes.map(({ children }) => children[0].id)).toEqual([
    parent.studentId,
    parent.studentId,
  ]);
});

test('a child who waits in two classes is offered to the second teacher as the record that the first made', async () => {
  const first = await aClass(server, { parents: 0 });
  const second = await aClass(server, { school: first, parents: 0 });
  const parent = await aPerson(server);
  await askToJoin(parent, second);
  const { studentId } = await join(parent, first);
  expect((await rosterOf(second)).pending).toMatchObject([{ knownStudentId: studentId }]);
});

test('asking twice makes one request, and two deciding at once make one student', async () => {
  const room = await aClass(server, { parents: 0 });
  const principal = await aPerson(server, { role: 'principal', schoolId: room.schoolId });
  const parent = await aPerson(server);
  const [linkId, again] = await Promise.all([askToJoin(parent, room), askToJoin(parent, room, 'ANA')]);
  expect(again).toBe(linkId);

  const decisions = await Promise.allSettled([approve(room.teacher, linkId), approve(principal, linkId)]);
  expect(decisions.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already_decided' } },
  ]);
  expect((await rosterOf(room)).students).toHaveLength(1);
});

test("a teacher cannot approve her own link, in a colleague's class or her own", async () => {
  const own = await aClass(server);
  const colleagues = await aClass(server, { school: own });
  expect(await refusalOf(approve(own.teacher, await askToJoin(own.teacher, colleagues)))).toEqual(NOT_FOUND);
  expect(await refusalOf(approve(own.teacher, await askToJoin(own.teacher, own)))).toEqual({ error: 'own_link' });
  expect((await rosterOf(own)).pending).toMatchObject([{ canDecide: false }]);
});

test('one parent can have six requests waiting in a class, and no more', async () => {
  const [room, parent] = [await aClass(server, { parents: 0 }), await aPerson(server)];
  for (const name of ['Ana', 'Bo', 'Cy', 'Di', 'Eli', 'Fay']) await askToJoin(parent, room, name);
  expect(await refusalOf(askToJoin(parent, room, 'Gus'))).toEqual({ error: 'too_many_requests_pending', limit: 6 });
});

test('a rejected parent is told, sees nothing, and may ask again', async () => {
  const room = await aClass(server);
  const parent = await aPerson(server);
  await room.teacher.api('POST /api/links/:linkId/reject', { params: { linkId: await askToJoin(parent, room) } });
  expect(await parent.api('GET /api/me')).toMatchObject({ classes: [], requests: [{ status: 'rejected' }] });
  await askToJoin(parent, room);
  expect((await parent.api('GET /api/me')).requests).toMatchObject([{ status: 'pending' }]);
});

test("ending one child's link keeps the class for a sibling; withdrawing the sibling ends it, audited", async () => {
  const room = await aClass(server);
  const twin = await join(room.parent, room, { firstName: 'Twin' });
  await revoke(room, room.parent);
  expect((await twin.api('GET /api/me')).classes).toMatchObject([{ children: [{ firstName: 'Twin' }] }]);

  const socket = await listen(server, twin);
  await room.teacher.api('DELETE /api/classes/:classId/students/:studentId', {
    params: { classId: room.classId, studentId: twin.studentId },
  });
  expect(await socket.heard('access')).toHaveLength(1);
  expect((await twin.api('GET /api/me')).classes).toEqual([]);
  const entries = await server.app.db
    .selectFrom('auditEntries')
    .select('action')
    .where('actorId', '=', room.teacher.id)
    .orderBy('id')
    .execute();
  expect(entries.map(({ action }) => action)).toEqual([
    'link_approved',
    'link_approved',
    'link_revoked',
    'student_withdrawn',
  ]);
});

test('300 parents on one school network, each mistyping once, all get in; a guesser is stopped', {
  timeout: 240_000,
}, async () => {
  const rooms = [await aClass(server, { parents: 0 }), await aClass(server, { parents: 0 })];
  server.clock.advance(10 * MINUTE);
  const several = pLimit(8);
  await several.map(Array.from({ length: 300 }).keys(), async (index) => {
    await refusalOf(preview('TYPO'));
    const { token } = await server.anonymous('POST /api/accounts', {
      body: { name: 'Parent', identifier: `night${index}`, password: PASSWORD },
    });
    await askToJoin({ api: server.as(token) }, rooms[index % 2]);
  });
  expect((await rosterOf(rooms[0])).pending).toHaveLength(150);

  await several.map(Array.from({ length: 700 }), () => refusalOf(preview('GUESS')));
  expect(await refusalOf(preview(rooms[0].code))).toMatchObject({ error: 'too_many_attempts' });
  server.clock.advance(10 * MINUTE);
});

test('a co-teacher comes from the same school, and the last teacher cannot leave', async () => {
  const room = await aClass(server);
  const { teacher, classId } = room;
  const colleague = await aPerson(server, { role: 'teacher', schoolId: room.schoolId });
  const change = (by, method, { id }) =>
    by.api(`${method} /api/classes/:classId/teachers/:userId`, { params: { classId, userId: id } });
  for (const stranger of [room.parent, (await aClass(server)).teacher])
    expect(await refusalOf(change(teacher, 'PUT', stranger))).toEqual(NOT_FOUND);

  await change(teacher, 'PUT', colleague);
  await aStory({ ...room, teacher: colleague });
  await change(teacher, 'DELETE', teacher);
  expect((await teacher.api('GET /api/me')).classes).toEqual([]);
  expect(await refusalOf(change(colleague, 'DELETE', colleague))).toEqual({ error: 'last_teacher' });
});
