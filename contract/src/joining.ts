import { type } from 'arktype';
import { Session } from './accounts';
import { defineEndpoints } from './endpoint';
import { Child, Id, Instant, Name, nameOf, Person, QueryNumber, Search, Total } from './fields';
import { limits } from './limits';
import { initialOf } from './studentNames';

/** A whole last name may be typed; only its initial is kept. */
const LastInitial = type('string').atMostLength(limits.name).pipe(initialOf);
const StudentName = type({ firstName: nameOf(40), lastInitial: LastInitial });

export const TypedCode = type(/\S/).atMostLength(40);

export const ClassSummary = type({
  id: Id,
  name: 'string',
  schoolName: 'string',
  teacherNames: 'string[]',
  studentCount: 'number',
  pendingCount: 'number',
  archived: 'boolean',
});
export type ClassSummary = typeof ClassSummary.infer;

export const ClassCode = type({
  code: 'string',
  active: 'boolean',
  /** What the QR code holds. */
  joinLink: 'string',
  /** False while PUBLIC_URL is a loopback address. */
  phonesCanReach: 'boolean',
});
export type ClassCode = typeof ClassCode.infer;

const Guardian = type({
  linkId: Id,
  parent: Person,
  identifier: 'string',
  language: 'string',
  /** False for someone from the school's records who has no account yet. */ joined: 'boolean',
});

export const RosterStudent = Child.merge({
  guardians: Guardian.array(),
  /** Some adult is barred from this child. */
  restricted: 'boolean',
  /** Where the student is signed in. */
  devices: type({ loginId: Id, since: Instant }).array(),
});
export type RosterStudent = typeof RosterStudent.infer;

export const PendingLink = Guardian.merge({
  firstName: 'string',
  lastInitial: 'string',
  /** Set when the parent picked a child whom the school already knows, perhaps from another class. */
  knownStudentId: Id.or('null'),
  requestedAt: Instant,
  /** The school's records name this guardian, and no teacher has refused them: one step approves all such links. */
  fromRecords: 'boolean',
  /** False for one's own request. */
  canDecide: 'boolean',
  /** What a custody restriction keeps from the viewer: any approval, or one for a new or restricted student. */
  leftToOffice: "'all' | 'some' | null",
});
export type PendingLink = typeof PendingLink.infer;

export const Roster = type({
  id: Id,
  name: 'string',
  schoolName: 'string',
  teachers: Person.array(),
  /** Null for staff who may only look. */
  code: ClassCode.or('null'),
  students: RosterStudent.array(),
  pending: PendingLink.array(),
  /** Its year is over, and it can only be read. */
  archived: 'boolean',
  can: { manage: 'boolean', endAccess: 'boolean', message: 'boolean', import: 'boolean' },
});
export type Roster = typeof Roster.infer;

export const joiningEndpoints = defineEndpoints({
  'GET /api/classes': {
    summary: 'The classes whose roster the viewer may see',
    query: type({ 'search?': Search, 'offset?': QueryNumber, 'year?': "'current' | 'past'" }),
    reply: type({ items: ClassSummary.array(), total: Total, pendingTotal: 'number', hasPast: 'boolean' }),
  },
  'POST /api/classes': {
    summary: 'Create a class. A teacher teaches it, and a principal then adds its teacher',
    body: type({ name: Name, schoolId: Id }),
    reply: Roster,
  },
  'GET /api/classes/:classId': {
    summary: 'A class with its students, their parents and waiting requests',
    reply: Roster,
  },
  'PATCH /api/classes/:classId': {
    summary: 'Rename a class, or switch its code on or off',
    body: type({ 'name?': Name, 'codeActive?': 'boolean' }),
    reply: Roster,
  },
  'POST /api/classes/:classId/code': { summary: 'Replace the class code. The old one stops working', reply: Roster },
  'POST /api/classes/:classId/students': {
    summary: 'Add students. Their ids are made by the caller, so a repeat adds nobody twice',
    body: type({
      students: StudentName.merge({ id: Id }).array().atLeastLength(1).atMostLength(limits.studentsPerPaste),
    }),
    reply: Roster,
  },
  'PATCH /api/classes/:classId/students/:studentId': {
    summary: "Correct a student's name",
    body: StudentName,
    reply: Roster,
  },
  'DELETE /api/classes/:classId/students/:studentId': {
    summary: "Take a student out of the class, which ends their parents' access to it",
    reply: Roster,
  },

  'GET /api/classes/:classId/colleagues': {
    summary: "The school's other teachers",
    reply: type({ items: Person.array() }),
  },
  'PUT /api/classes/:classId/teachers/:userId': { summary: 'Add a co-teacher from the same school' },
  'DELETE /api/classes/:classId/teachers/:userId': { summary: 'Take a teacher off a class, unless they are its last' },

  'POST /api/class-codes/preview': {
    summary: 'The class that a code belongs to',
    public: true,
    body: type({ code: TypedCode }),
    reply: type({ className: 'string', teacherNames: 'string[]' }),
  },
  'GET /api/children': {
    summary: "The caller's own children, to pick from when joining another class",
    /** A child who awaits a first approval has no id yet. */
    reply: type({ items: type({ studentId: Id.or('null'), firstName: 'string', lastInitial: 'string' }).array() }),
  },
  'POST /api/links': {
    summary: 'Ask to join a class as the parent of a child. The answer is a token in the parent role',
    body: StudentName.merge({ code: TypedCode, 'studentId?': Id }),
    reply: Session.merge({ linkId: Id }),
  },
  'DELETE /api/links/:linkId': { summary: "Withdraw one's own request, or dismiss its rejection" },
  'POST /api/links/approve-from-records': {
    summary: "Approve the guardians from the school's records, in all of the caller's classes",
    reply: type({ approved: 'number' }),
  },
  'POST /api/links/:linkId/approve': {
    summary:
      'Approve a request, for a student on the roster or the known child; without `studentId`, for a new student',
    body: type({ 'studentId?': Id }),
    reply: Roster,
  },
  'POST /api/links/:linkId/reject': { summary: 'Turn a request down', reply: Roster },
  'POST /api/links/:linkId/revoke': { summary: "End a parent's access to a class", reply: Roster },
});
