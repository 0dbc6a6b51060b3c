import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Cursor, Day, Id, Instant, requiredText } from './fields';
import { limits } from './limits';

export const Skill = type({ id: Id, name: 'string', value: 'number' });
export type Skill = typeof Skill.infer;

export const ClassPoints = type({
  /** By name, never by points: there is no leaderboard. */
  students: Child.merge({ subtotal: 'number' }).array(),
  skills: Skill.array(),
  /** `undoUntil` is set on the viewer's own, while they can be undone. */
  recent: type({
    id: Id,
    skillName: 'string',
    value: 'number',
    studentNames: 'string[]',
    createdAt: Instant,
    undoUntil: Instant.or('null'),
  }).array(),
});
export type ClassPoints = typeof ClassPoints.infer;

export const StudentPoints = type({
  child: Child,
  /** Over all classes for a family and the student, and over their own for a teacher. */
  total: 'number',
  positive: 'number',
  /** The milestones reached. */
  achievements: 'number[]',
  /** The last eight, oldest first, each by its Monday. */
  weeks: type({ day: 'string', points: 'number' }).array(),
  items: type({
    id: Id,
    skillName: 'string',
    value: 'number',
    className: 'string',
    createdAt: Instant,
    source: "'phone' | 'watch'",
  }).array(),
  next: 'string | null',
});
export type StudentPoints = typeof StudentPoints.infer;

const Period = type({ from: Day, to: Day });

export const pointEndpoints = defineEndpoints({
  'GET /api/classes/:classId/points': {
    summary: "A class's students with their subtotals, its skills and its latest awards",
    reply: ClassPoints,
  },
  'POST /api/classes/:classId/awards': {
    summary: 'Award a skill to one or more students, under an id made by the caller. A repeat counts once',
    body: type({
      id: Id,
      skillId: Id,
      studentIds: Id.array().atLeastLength(1).atMostLength(limits.studentsPerAward),
      'source?': "'phone' | 'watch'",
      /** For an award that waited on a device: its age, which no wrong clock can skew. */
      'secondsAgo?': '0 <= number.integer <= 2592000',
    }),
    reply: ClassPoints,
  },
  'DELETE /api/awards/:awardId': { summary: "Undo one's own award, within 10 minutes", reply: ClassPoints },
  'PUT /api/classes/:classId/skills/:skillId': {
    summary: 'Add a skill under an id made by the caller, or edit it. Past awards stay as they were',
    body: type({ name: requiredText(40), value: '-5 <= number.integer <= 5' }),
    reply: ClassPoints,
  },
  'DELETE /api/classes/:classId/skills/:skillId': { summary: 'Delete a skill. Past awards stay', reply: ClassPoints },
  'GET /api/classes/:classId/points/report': {
    summary: "Each student's points in a range of the school's days",
    query: Period,
    reply: type({ items: Child.merge({ earned: 'number', lost: 'number', net: 'number' }).array() }),
  },
  'GET /api/classes/:classId/points/report.csv': {
    summary: 'That report, for a spreadsheet',
    query: Period,
    download: 'text/csv; charset=utf-8',
  },
  'GET /api/students/:studentId/points': {
    summary: "A student's total, achievements and weeks, with a page of their history",
    query: type({ 'before?': Cursor }),
    reply: StudentPoints,
  },
});
