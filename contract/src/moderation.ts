import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Cursor, Id, Instant, optionalText, Person } from './fields';
import { limits } from './limits';
import { Photo } from './photos';

export const ReportKind = type("'message' | 'comment' | 'photo'");
export type ReportKind = typeof ReportKind.infer;

export const ReportOutcome = type("'removed' | 'kept'");
export type ReportOutcome = typeof ReportOutcome.infer;

export const Report = type({
  id: Id,
  kind: ReportKind,
  author: Person,
  reporter: Person,
  reason: 'string',
  /** As it stood when reported. */
  text: 'string',
  /** Shown only while the report waits. */
  photo: Photo.or('null'),
  createdAt: Instant,
  outcome: ReportOutcome.or('null'),
});
export type Report = typeof Report.infer;

export const moderationEndpoints = defineEndpoints({
  'POST /api/reports': {
    summary: "Show the school someone else's message, comment or photo. A repeat changes nothing",
    body: type({ id: Id, kind: ReportKind, targetId: Id, reason: optionalText(limits.comment) }),
  },
  'GET /api/reports': {
    summary: "The school's queue, newest first",
    query: type({ 'status?': "'open' | 'closed'", 'before?': Cursor }),
    reply: type({ items: Report.array(), next: 'string | null', waiting: 'number' }),
  },
  'PUT /api/reports/:reportId/outcome': {
    summary: 'Remove or keep what was reported, which closes every report of it',
    body: type({ outcome: ReportOutcome }),
  },
  'PUT /api/adults/:userId/writing': {
    summary: 'Stop an account from writing, or let it write again',
    body: type({ stopped: 'boolean' }),
  },
});
