import { randomUUID } from 'node:crypto';
import { adults, everyone, type Rows, staff, type Who, type World } from '../../testing/accessTable';
import { aPerson, askToJoin, join } from '../../testing/people';

const managers: Who[] = ['teacher', 'principal'];
const name = { firstName: 'Eli', lastInitial: 'S' };

const aRequest = async ({ server, room }: World) => ({
  params: { linkId: await askToJoin(await aPerson(server), room) },
});
const aFamily = async ({ server, room }: World) => join(await aPerson(server), room);
const aColleague = async ({ server, classId, schoolId }: World) => ({
  params: { classId, userId: (await aPerson(server, { role: 'teacher', schoolId })).id },
});

export default {
  'GET /api/classes': { allowed: staff },
  'POST /api/links/approve-from-records': { allowed: ['teacher', 'otherTeacher', 'principal', 'otherPrincipal'] },
  'POST /api/classes': {
    allowed: ['teacher', 'otherTeacher', 'principal'],
    input: ({ schoolId }) => ({ body: { name: 'Art', schoolId } }),
  },
  'GET /api/classes/:classId': {
    allowed: [...managers, 'office', 'districtAdmin'],
    input: ({ classId }) => ({ params: { classId } }),
  },
  'PATCH /api/classes/:classId': {
    allowed: managers,
    input: ({ classId }) => ({ params: { classId }, body: { codeActive: false } }),
  },
  'POST /api/classes/:classId/code': { allowed: managers, input: ({ classId }) => ({ params: { classId } }) },
  'POST /api/classes/:classId/students': {
    allowed: managers,
    input: ({ classId }) => ({ params: { classId }, body: { students: [{ id: randomUUID(), ...name }] } }),
  },
  'PATCH /api/classes/:classId/students/:studentId': {
    allowed: managers,
    input: ({ classId, parent }) => ({ params: { classId, studentId: parent.studentId }, body: name }),
  },
  'DELETE /api/classes/:classId/students/:studentId': {
    allowed: managers,
    input: async (world) => ({ params: { classId: world.classId, studentId: (await aFamily(world)).studentId } }),
  },
  'GET /api/classes/:classId/colleagues': { allowed: managers, input: ({ classId }) => ({ params: { classId } }) },
  'PUT /api/classes/:classId/teachers/:userId': { allowed: managers, input: aColleague },
  'DELETE /api/classes/:classId/teachers/:userId': {
    allowed: managers,
    async input(world) {
      const colleague = await aColleague(world);
      await world.teacher.api('PUT /api/classes/:classId/teachers/:userId', colleague);
      return colleague;
    },
  },
  'POST /api/class-codes/preview': { allowed: everyone, input: ({ room }) => ({ body: { code: room.code } }) },
  'GET /api/children': { allowed: adults },
  'POST /api/links': { allowed: adults, input: ({ room }) => ({ body: { code: room.code, ...name } }) },
  'DELETE /api/links/:linkId': {
    allowed: ['pending'],
    input: ({ pendingLinkId }) => ({ params: { linkId: pendingLinkId } }),
  },
  'POST /api/links/:linkId/approve': {
    allowed: managers,
    input: async (world) => ({ ...(await aRequest(world)), body: {} }),
  },
  'POST /api/links/:linkId/reject': { allowed: managers, input: aRequest },
  'POST /api/links/:linkId/revoke': {
    allowed: managers,
    input: async (world) => ({ params: { linkId: (await aFamily(world)).linkId } }),
  },
} satisfies Rows;
