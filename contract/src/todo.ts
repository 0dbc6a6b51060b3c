import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Id } from './fields';
import { TextKind } from './translation';

export const Todo = type({
  /** `collect` is a teacher's: answers that are still missing. */
  kind: "'sign' | 'acknowledge' | 'rsvp' | 'book' | 'attend' | 'bring' | 'collect'",
  /** The announcement, the event or the claim. */
  id: Id,
  title: 'string',
  /** The text that the title heads, if that can be translated. */
  'source?': { kind: TextKind, id: Id, lang: 'string', text: 'string', urgent: 'boolean' },
  /** When it is due, or takes place. */
  day: 'string | null',
  time: 'string | null',
  /** How many to bring, or how many answers are missing. */
  count: 'number',
  children: Child.array(),
});
export type Todo = typeof Todo.infer;

export const todoEndpoints = defineEndpoints({
  'GET /api/todo': {
    summary: 'What the viewer owes or awaits across all children and schools, soonest first',
    reply: type({ items: Todo.array() }),
  },
  'PUT /api/claims/:claimId/brought': {
    summary: 'Say whether what was claimed has been brought in',
    body: type({ brought: 'boolean' }),
  },
});
