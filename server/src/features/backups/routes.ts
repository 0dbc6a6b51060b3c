import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { accessDistrict } from '../accounts/access';
import { backupStatus, failedJobs } from './status';

export const backups: Feature = {
  routes: [
    route('GET /api/district/upkeep', async ({ app, actor }) => {
      await accessDistrict(app.db, actor);
      return { backup: await backupStatus(app.db, app.clock.now()), failedJobs: await failedJobs(app.db) };
    }),
  ],
};
