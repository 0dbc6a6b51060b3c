import { type } from 'arktype';
import { defineEndpoints } from './endpoint';

export const FirstSteps = type({
  hasClass: 'boolean',
  /** A family has asked to join, whatever the answer was. */
  invited: 'boolean',
  approved: 'boolean',
  posted: 'boolean',
});
export type FirstSteps = typeof FirstSteps.infer;

export const firstStepEndpoints = defineEndpoints({
  'GET /api/first-steps': {
    summary: 'How far a new teacher has come. Null once every step is done, or the list is hidden',
    reply: type({ steps: FirstSteps.or('null') }),
  },
  'DELETE /api/first-steps': { summary: "Hide a new teacher's checklist, on every device" },
});
