import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Cursor, Day, Id, Instant, requiredText } from './fields';
import { limits } from './limits';

/** A starter skill has one until it is renamed, so that each reader can see it in their own language. */
const SkillKey = type("'helping' | 'on_task' | 'taking_part' | 'teamwork' | 'kindness' | 'persistence' | 'off_task'");
export type SkillKey = typeof SkillKey.infer;

export const Skill = type({ id: Id, name: 'string', key: SkillKey.or('null'), value: 'number' });
export type Skill = typeof Skill.infer;

/** With its skill as it was at the time. */
const Award = type({ id: Id, skillName: 'string', skillKey: SkillKey.or('null'), value: 'number', createdAt: Instant });

export const ClassPoints = type({
  /** By name, never by points: there is no leaderboard. */
  students: Child.merge({ subtotal: 'number' }).array(),
  skills: Skill.array(),
  /** `undoMs` is how long the viewer can still undo one, else 0: a span, which no wrong clock can skew. */
  recent: Award.merge({ students: Child.array(), undoMs: 'number' }).array(),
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
  items: Award.merge({ className: 'string', source: "'phone' | 'watch'" }).array(),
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
    summary: 'Add a skill under an id made by the caller, edit it, or bring it back. Past awards stay as they were',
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
