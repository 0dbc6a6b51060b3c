import { randomUUID } from 'node:crypto';
import { administration, ourAdministration, type Rows } from '../../testing/accessTable';
import { bar } from '../../testing/safety';

export default {
  'GET /api/students/:studentId/restrictions': {
    allowed: ourAdministration,
    input: ({ parent }) => ({ params: { studentId: parent.studentId } }),
  },
  'POST /api/students/:studentId/restrictions': {
    allowed: ourAdministration,
    input: ({ parent }) => ({ params: { studentId: parent.studentId }, body: { id: randomUUID(), userId: parent.id } }),
  },
  'DELETE /api/students/:studentId/restrictions/:restrictionId': {
    allowed: ourAdministration,
    input: async ({ office, otherFamily: adult }) => ({
      params: { studentId: adult.studentId, restrictionId: await bar(office, adult, adult.studentId) },
    }),
  },
  'GET /api/adults': { allowed: administration },
  'GET /api/adults/:userId': { allowed: ourAdministration, input: ({ parent }) => ({ params: { userId: parent.id } }) },
} satisfies Rows;
