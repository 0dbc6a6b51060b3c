import { join, resolve } from 'node:path';
import { OperatorError } from '../operatorError';

export interface BackupConfig {
  folder: string;
  /** How many nightly backups are kept. */
  nights: number;
}

/** Off by default on Postgres, which a district usually backs up by its own means. */
export function readBackups(env: NodeJS.ProcessEnv, dataDir: string): BackupConfig {
  const typed = env.NIGHTLY_BACKUPS?.trim() || (env.DATABASE_URL ? '0' : '7');
  if (!/^\d{1,3}$/.test(typed))
    throw new OperatorError(`NIGHTLY_BACKUPS must be the number of nights to keep, or 0 for none, not "${typed}".`);
  return { folder: resolve(env.BACKUP_DIR || join(dataDir, 'backups')), nights: Number(typed) };
}
