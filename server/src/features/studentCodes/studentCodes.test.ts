import { CLOSE_SIGNED_OUT } from '@classroom/contract/live';
import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { aClass } from '../../testing/people';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();
const INVALID = { error: 'student_code_invalid' };

const redeem = (code) => server.anonymous('POST /api/student-sessions', { body: { code } });

async function aCode({ teacher, classId, parent }) {
  return (
    await teacher.api('POST /api/classes/:classId/student-codes', {
      params: { classId },
      body: { studentIds: [parent.studentId] },
    })
  ).items[0].code;
}

test('two tablets redeem one code together: one gets in, as that student', async () => {
  const room = await aClass(server);
  const code = await aCode(room);
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
  expect(JSON.stringify(await server.app.db.selectFrom('studentCodes').selectAll().execute())).not.toContain(code);

  const attempts = await Promise.allSettled([
    redeem(code),
    redeem(`${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase()),
  ]);
  expect(attempts.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: INVALID.error } }]);
  expect(await server.as(attempts.find(({ value }) => value).value.token)('GET /api/me')).toMatchObject({
    name: 'Child0 R.',
    roles: ['student'],
    classes: [{ id: room.classId, children: [{ id: room.parent.studentId }] }],
  });
});

test('a code ends when it is replaced, and after 24 hours', async () => {
  const room = await aClass(server);
  const [replaced, lapsed] = [await aCode(room), await aCode(room)];
  expect(await refusalOf(redeem(replaced))).toMatchObject(INVALID);
  server.clock.advance(DAY);
  expect(await refusalOf(redeem(lapsed))).toMatchObject(INVALID);
});

test('the teacher signs one device out, and withdrawing the student ends the rest', async () => {
  const room = await aClass(server);
  const { teacher, classId, parent } = room;
  const [first, second] = [await redeem(await aCode(room)), await redeem(await aCode(room))];
  const [socket, unused] = [await listen(server, first), await aCode(room)];
  const [{ devices }] = (await teacher.api('GET /api/classes/:classId', { params: { classId } })).students;
  await teacher.api('DELETE /api/classes/:classId/student-logins/:loginId', {
    params: { classId, loginId: devices[0].loginId },
  });
  expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
  await server.as(second.token)('GET /api/me');

  await teacher.api('DELETE /api/classes/:classId/students/:studentId', {
    params: { classId, studentId: parent.studentId },
  });
  expect(await refusalOf(server.as(second.token)('GET /api/me'))).toEqual({ error: 'signed_out' });
  expect(await refusalOf(redeem(unused))).toMatchObject(INVALID);
});
