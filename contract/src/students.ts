import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Id, Instant, Named, QueryNumber, Search, Total } from './fields';
import { limits } from './limits';

export const StudentRecord = Child.merge({
  grade: 'string | null',
  /** The school's own id, exactly as written. */
  sisId: 'string | null',
  schoolName: 'string | null',
  withdrawn: 'boolean',
  classes: Named.array(),
  guardians: type({
    id: Id,
    name: 'string',
    /** False for someone from the school's records who has no account yet. */
    joined: 'boolean',
    identifier: 'string',
  }).array(),
});
export type StudentRecord = typeof StudentRecord.infer;

export const ResetSlip = type({
  name: 'string',
  identifier: 'string',
  language: 'string',
  link: 'string',
  expiresAt: Instant,
});
export type ResetSlip = typeof ResetSlip.infer;

export const studentEndpoints = defineEndpoints({
  'GET /api/students': {
    summary: "The students of the viewer's schools. A search also finds those who have left",
    query: type({ 'search?': Search, 'offset?': QueryNumber }),
    reply: type({ items: StudentRecord.array(), total: Total }),
  },
  'POST /api/students/move': {
    summary: 'Put students in a class, and take them out of others. Their guardians then await its teacher',
    body: type({
      studentIds: Id.array().atLeastLength(1).atMostLength(limits.studentsPerPaste),
      classId: Id,
      leaveClassIds: Id.array().atMostLength(limits.studentsPerPaste),
    }),
  },
  'POST /api/students/:studentId/withdraw': { summary: "Take a student out of every class in the viewer's schools" },
  'POST /api/students/:studentId/merge': {
    summary: "Give this student a duplicate's classes, guardians and points, and delete the duplicate",
    body: type({ duplicateId: Id }),
  },
  'POST /api/users/:userId/reset-slips': {
    summary: 'A 24-hour link that sets a new password, for someone whom the viewer outranks everywhere',
    reply: ResetSlip,
  },
});
