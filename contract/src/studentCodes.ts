import { type } from 'arktype';
import { Session } from './accounts';
import { defineEndpoints } from './endpoint';
import { Child, Id, Instant } from './fields';
import { Roster, TypedCode } from './joining';
import { limits } from './limits';

export const StudentCard = Child.merge({ code: 'string', link: 'string', expiresAt: Instant });
export type StudentCard = typeof StudentCard.infer;

export const studentCodeEndpoints = defineEndpoints({
  'POST /api/classes/:classId/student-codes': {
    summary: 'Make a one-time code for each of these students, which voids their last. The codes are shown once',
    body: type({ studentIds: Id.array().atLeastLength(1).atMostLength(limits.studentsPerAward) }),
    reply: type({ items: StudentCard.array() }),
  },
  'POST /api/student-sessions': {
    summary: 'Sign a student in with a one-time code',
    public: true,
    body: type({ code: TypedCode }),
    reply: Session,
  },
  'DELETE /api/classes/:classId/student-logins/:loginId': {
    summary: "Sign one of a student's devices out",
    reply: Roster,
  },
});
