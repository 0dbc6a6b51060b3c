import { administration, ourAdministration, type Rows } from '../../testing/accessTable';
import { aPerson, join } from '../../testing/people';

const aStudent = async ({ server, room }) => (await join(await aPerson(server), room)).studentId;

export default {
  'GET /api/students': { allowed: administration },
  'POST /api/students/move': {
    allowed: ourAdministration,
    input: async (world) => ({
      body: { studentIds: [await aStudent(world)], classId: world.otherRoom.classId, leaveClassIds: [world.classId] },
    }),
  },
  'POST /api/students/:studentId/withdraw': {
    allowed: ourAdministration,
    input: async (world) => ({ params: { studentId: await aStudent(world) } }),
  },
  'POST /api/students/:studentId/merge': {
    allowed: ourAdministration,
    input: async (world) => ({
      params: { studentId: await aStudent(world) },
      body: { duplicateId: await aStudent(world) },
    }),
  },
  'POST /api/users/:userId/reset-slips': {
    allowed: ourAdministration,
    input: ({ parent }) => ({ params: { userId: parent.id } }),
  },
} satisfies Rows;
