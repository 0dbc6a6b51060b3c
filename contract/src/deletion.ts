import { type } from 'arktype';
import { TypedPassword } from './accounts';
import { defineEndpoints } from './endpoint';

export const deletionEndpoints = defineEndpoints({
  'GET /api/me/deletion': {
    summary: 'What someone should know before deleting their account',
    reply: type({
      /** Deleting is refused until the district has another. */
      lastAdmin: 'boolean',
      /** A records hold would delay the purge. */
      held: 'boolean',
      /** The store goes on charging until the subscription is cancelled there. */
      subscribed: 'boolean',
    }),
  },
  'POST /api/me/deletion': {
    summary: 'Delete the account. One with no password needs a sign-in from the last ten minutes',
    body: type({ 'password?': TypedPassword }),
    reply: type({ held: 'boolean' }),
  },
});
