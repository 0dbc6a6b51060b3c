import { everyone, type Rows, type World } from '../../testing/accessTable';
import { signedIn } from '../../testing/people';

const forOneStudent = ({ classId, parent }: World) => ({
  params: { classId },
  body: { studentIds: [parent.studentId] },
});

export default {
  'POST /api/classes/:classId/student-codes': { allowed: ['teacher', 'principal'], input: forOneStudent },
  'POST /api/student-sessions': {
    allowed: everyone,
    input: async (world) => ({
      body: {
        code: (await world.teacher.api('POST /api/classes/:classId/student-codes', forOneStudent(world))).items[0].code,
      },
    }),
  },
  'DELETE /api/classes/:classId/student-logins/:loginId': {
    allowed: ['teacher', 'principal'],
    async input({ server, classId, student }) {
      return {
        params: { classId, loginId: (await server.app.tokens.read((await signedIn(server, student)).token)).loginId },
      };
    },
  },
} satisfies Rows;
