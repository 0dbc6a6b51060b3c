import { features } from '../features';
import { keepNightlyBackups } from '../features/backups/nightly';
import { issueSetupLink } from '../features/setup/setupLink';
import { systemClock } from '../platform/clock';
import type { Config } from '../platform/config';
import { startServer } from '../platform/server';
import { acceptTasks } from './control';
import { stopOnSignal, webDir } from './lifecycle';

export async function serve(config: Config): Promise<void> {
  const { app, stop } = await startServer({ config, clock: systemClock, features, webDir });
  const stopAccepting = config.databaseUrl ? undefined : await acceptTasks(app);
  const stopBackups = keepNightlyBackups(app);
  stopOnSignal(async () => {
    await Promise.all([stopAccepting?.(), stopBackups()]);
    await stop();
  }, config.drainMs);

  const setupLink = await issueSetupLink(app);
  const kept = config.databaseUrl ? `photos in ${config.s3?.url ?? config.dataDir}` : `data in ${config.dataDir}`;
  console.log(`Classroom is running at ${app.config.publicUrl}, with its ${kept}`);
  if (setupLink) console.log(`\nTo set up your school, open this link. It works once:\n${setupLink}`);
}
