import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Id, Instant, QueryNumber } from './fields';
import { pageSizes } from './limits';

export const MissReason = type("'not_joined' | 'no_channel' | 'failed' | 'not_opened'");
export type MissReason = typeof MissReason.infer;

/** A family is the children who have the same guardians. It has seen a post once any of those guardians has. */
const Tally = type({ seen: 'number', families: 'number' });

export const MissedFamily = type({
  id: Id,
  children: Child.array(),
  className: 'string',
  guardians: 'string[]',
  /** Empty where nobody has said. */
  language: 'string',
  reason: MissReason,
});
export type MissedFamily = typeof MissedFamily.infer;

export const Reach = Tally.merge({
  reasons: type({ reason: MissReason, families: 'number' }).array(),
  /** The lowest reach first. */
  byClass: Tally.merge({ id: Id, name: 'string' }).array(),
  byLanguage: Tally.merge({ language: 'string' }).array(),
  items: MissedFamily.array(),
  total: 'number',
  nudgedAt: Instant.or('null'),
});
export type Reach = typeof Reach.infer;

export const reachEndpoints = defineEndpoints({
  'POST /api/stories/seen': {
    summary: "Note that these posts were on a parent's screen",
    body: type({ ids: Id.array().atMostLength(pageSizes.table) }),
  },
  'GET /api/stories/:storyId/seen': {
    summary: "How many families in the viewer's classes have seen a post",
    reply: Tally,
  },
  'GET /api/stories/:storyId/reach': {
    summary: 'The same by class and language, with the families that have not, and why',
    query: type({ 'offset?': QueryNumber }),
    reply: Reach,
  },
  'POST /api/stories/:storyId/nudge': {
    summary: 'Notify the families that have not seen a post, or that owe its answer. Once an hour',
    body: type({ who: "'unseen' | 'owing'" }),
  },
});
