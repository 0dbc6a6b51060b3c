import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { restore } from '../features/backups/restore';
import type { Config } from '../platform/config';
import { OperatorError } from '../platform/operatorError';
import type { Watcher } from '../platform/progress';
import { runTask } from './control';
import { refuseRoot } from './owner';

/** Prints progress, and lets Ctrl-C end the work tidily. A second Ctrl-C ends it at once. */
async function watched(work: (watcher: Watcher) => Promise<string>): Promise<void> {
  const interrupted = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => interrupted.abort(new OperatorError('Stopped; nothing was changed.')));
  console.log(await work({ report: console.log, signal: interrupted.signal }));
}

export function backup(config: Config, path: string): Promise<void> {
  refuseRoot(config);
  if (!config.databaseUrl && !existsSync(join(config.dataDir, 'database')))
    throw new OperatorError(`There is no database in ${config.dataDir}; run this with the server's settings.`);
  return watched((watcher) => runTask(config, 'backup', path, watcher));
}

export function restoreBackup(config: Config, command: Parameters<typeof restore>[1]): Promise<void> {
  refuseRoot(config);
  return watched((watcher) => restore(config, command, watcher));
}
