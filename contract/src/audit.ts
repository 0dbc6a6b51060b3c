import { type } from 'arktype';
import { auditActions, auditKinds } from './auditActions';
import { defineEndpoints } from './endpoint';
import { Instant, QueryNumber, Role, Search } from './fields';

export const AuditLine = type({
  id: 'number',
  at: Instant,
  action: type.enumerated(...Object.values(auditActions).flat()),
  /** Null for the server's own jobs and commands. */
  actorName: 'string | null',
  /** The people, students, classes and schools that it is about, by the names that they have now. */
  about: 'string[]',
  role: Role.or('null'),
  /** Dates or a number of years, where the action has them. */
  from: 'string | null',
  to: 'string | null',
  years: 'number | null',
});
export type AuditLine = typeof AuditLine.infer;

export const auditEndpoints = defineEndpoints({
  'GET /api/audit': {
    summary: "The audit log of the viewer's schools or district, newest first. A search looks in the names",
    query: type({ 'search?': Search, 'kind?': type.enumerated(...auditKinds), 'offset?': QueryNumber }),
    reply: type({ items: AuditLine.array(), total: 'number' }),
  },
});
