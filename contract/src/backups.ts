import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Instant } from './fields';

export const backupEndpoints = defineEndpoints({
  'GET /api/district/upkeep': {
    summary: "The last backup, and the past week's failed jobs",
    reply: type({
      backup: {
        madeAt: Instant.or('null'),
        overdue: 'boolean',
        /** An attempt that failed since. */
        failure: type({ at: Instant, reason: 'string' }).or('null'),
      },
      failedJobs: type({ name: 'string', count: 'number.integer', lastAt: Instant }).array(),
    }),
  },
});
