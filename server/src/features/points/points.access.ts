import { randomUUID } from 'node:crypto';
import type { Rows, World } from '../../testing/accessTable';
import { aSkill, award } from '../../testing/classroom';

const withSkill = async ({ room, classId }: World) => ({ params: { classId, skillId: await aSkill(room, 1) } });
const aPeriod = ({ classId }: World) => ({ params: { classId }, query: { from: '2027-01-01', to: '2027-12-31' } });

export default {
  'GET /api/classes/:classId/points': { allowed: ['teacher'], input: withSkill },
  'POST /api/classes/:classId/awards': {
    allowed: ['teacher'],
    async input(world) {
      const { params } = await withSkill(world);
      return { params, body: { id: randomUUID(), skillId: params.skillId, studentIds: [world.parent.studentId] } };
    },
  },
  'DELETE /api/awards/:awardId': {
    allowed: ['teacher'],
    input: async ({ room, parent }) => ({
      params: { awardId: await award(room, await aSkill(room, 1), [parent.studentId]) },
    }),
  },
  'PUT /api/classes/:classId/skills/:skillId': {
    allowed: ['teacher'],
    input: async (world) => ({ ...(await withSkill(world)), body: { name: 'Focus', value: 2 } }),
  },
  'DELETE /api/classes/:classId/skills/:skillId': { allowed: ['teacher'], input: withSkill },
  'GET /api/classes/:classId/points/report': { allowed: ['teacher'], input: aPeriod },
  'GET /api/classes/:classId/points/report.csv': { allowed: ['teacher'], input: aPeriod },
  'GET /api/students/:studentId/points': {
    allowed: ['parent', 'student', 'teacher'],
    input: ({ parent }) => ({ params: { studentId: parent.studentId } }),
  },
} satisfies Rows;
