import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Instant } from './fields';

/** How long a school year is kept after it ends. Null is for good. */
const Retention = type({ years: '1 <= number.integer <= 50 | null' });

export const recordEndpoints = defineEndpoints({
  'GET /api/holds': {
    summary: "The district's students whose records are under a hold",
    reply: type({ items: Child.merge({ sisId: 'string | null', placedAt: Instant }).array() }),
  },
  'PUT /api/students/:studentId/hold': { summary: "Keep a student's record from purges and from retention" },
  'DELETE /api/students/:studentId/hold': { summary: 'Lift a hold. What it delayed is deleted within the day' },
  'GET /api/district/retention': { summary: 'How long archived years are kept', reply: Retention },
  'PUT /api/district/retention': { summary: 'Set how long archived years are kept', body: Retention, reply: Retention },
});
