import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Id, Instant, Name, Named, Role, Search } from './fields';

export const Adult = type({ id: Id, name: 'string', identifier: 'string', writingStopped: 'boolean' });
export type Adult = typeof Adult.infer;

export const Restriction = type({
  id: Id,
  /** Null for an adult with no account. */
  userId: Id.or('null'),
  name: 'string',
  placedAt: Instant,
  /** The other children through whom the adult still reads a class. `shared` if the barred child is in it too. */
  siblings: type({ child: Child, className: 'string', shared: 'boolean' }).array(),
  worksHere: 'boolean',
});
export type Restriction = typeof Restriction.infer;

const Restrictions = type({ items: Restriction.array() });

export const AdultAccess = Adult.merge({
  positions: type({ role: Role, schoolName: 'string' }).array(),
  /** Whose stories, photos and calendar they read. Without `children`, as its teacher. */
  classes: Named.merge({ archived: 'boolean', children: Child.array() }).array(),
  /** Whose points they read as a parent. */
  points: Child.array(),
  /** Whom each conversation is with, and nothing of what it says. */
  threads: Named.merge({ open: 'boolean' }).array(),
  /** Classes of which they see only the name. */
  requests: Named.array(),
  barredFrom: Child.array(),
  can: { stopWriting: 'boolean' },
});
export type AdultAccess = typeof AdultAccess.infer;

export const custodyEndpoints = defineEndpoints({
  'GET /api/students/:studentId/restrictions': {
    summary: 'The adults who are barred from a student, with the access that each still has',
    reply: Restrictions,
  },
  'POST /api/students/:studentId/restrictions': {
    summary: 'Bar an adult from a student: an account by `userId`, or by `name` someone who has none',
    body: type({ id: Id, 'userId?': Id, 'name?': Name }),
    reply: Restrictions,
  },
  'DELETE /api/students/:studentId/restrictions/:restrictionId': {
    summary: 'Lift a restriction. No link comes back by itself',
    reply: Restrictions,
  },
  'GET /api/adults': {
    summary: "The parents and teachers whom the viewer's schools know. With `studentId`, that student's adults lead",
    query: type({ 'search?': Search, 'studentId?': Id, 'only?': "'stopped'" }),
    reply: type({ items: Adult.array() }),
  },
  'GET /api/adults/:userId': {
    summary: "What an adult can see in the viewer's schools, read from the views that enforce it",
    reply: AdultAccess,
  },
});
