import { HOUR } from '../clock';
import type { Job } from '../events/job';

export const sweepExpired: Job = {
  name: 'sweep-expired',
  every: HOUR,
  async run({ db, clock }) {
    const now = clock.now();
    await db.deleteFrom('logins').where('expiresAt', '<', now).execute();
    await db.deleteFrom('oneTimeLinks').where('expiresAt', '<', now).execute();
    await db.deleteFrom('signOns').where('expiresAt', '<', now).execute();
    await db.deleteFrom('exports').where('expiresAt', '<', now).execute();
    await db.deleteFrom('throttles').where('resetsAt', '<', now).execute();
  },
};
