import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { App } from '../../platform/app';
import { withConnection } from '../../platform/database/driver';
import { formatBytes } from '../../platform/disk';
import { OperatorError, reasonOf } from '../../platform/operatorError';
import type { Watcher } from '../../platform/progress';
import { startSettingAside, stopSettingAside } from '../../platform/setAside';
import { needsSetup } from '../setup/setupLink';
import { rowsOf } from './catalog';
import { Dump } from './dump';
import type { Destination, Totals } from './format';
import { refuseUnfitPath, tarDestination } from './tarFile';

const BACKUP_LOCK = 7_302;
const RETRY_LOCK_MS = 500;

const inTurn = pLimit(1);

/** One backup at a time, across processes, since they share the files that are set aside. */
export function alone<T>({ driver, config }: App, { signal }: Watcher, work: () => Promise<T>): Promise<T> {
  if (!config.databaseUrl) return inTurn(work);
  return withConnection(driver, async (connection) => {
    const take = `select 1 where pg_try_advisory_lock(${BACKUP_LOCK})`;
    while ((await rowsOf(connection, take)).length === 0) await sleep(RETRY_LOCK_MS, undefined, { signal });
    return work().finally(() => connection.query(`select pg_advisory_unlock(${BACKUP_LOCK})`));
  });
}

async function record({ db, clock }: App, outcome: 'made' | 'failed', reason: string | null): Promise<void> {
  const row = { outcome, at: clock.now(), reason };
  await db
    .insertInto('lastBackups')
    .values(row)
    .onConflict((conflict) => conflict.column('outcome').doUpdateSet(row))
    .execute();
}

/** Call inside `alone`. The outcome is kept for the console. */
export async function writeBackup(app: App, open: () => Promise<Destination>, watcher: Watcher): Promise<Totals> {
  let destination: Destination | undefined;
  try {
    destination = await open();
    await stopSettingAside(app.storage);
    await startSettingAside(app.storage);
    const aPhoto = await app.db.selectFrom('photos').select('id').limit(1).executeTakeFirst();
    const totals = await new Dump(app, destination, watcher).write();
    // The rows are worth keeping, but this must not pass for a backup, or push whole ones out.
    if (aPhoto && totals.files === 0)
      throw new OperatorError(
        "The rows were saved, but none of their photos was found; check that DATA_DIR and the S3 settings are the server's.",
      );
    await record(app, 'made', null);
    return totals;
  } catch (error) {
    await destination?.discard();
    if (watcher.signal.aborted) throw new OperatorError('The backup was stopped.');
    await record(app, 'failed', reasonOf(error)).catch((err) => app.log.error({ err }, 'could not record a backup'));
    throw error instanceof OperatorError ? error : new OperatorError(`The backup failed (${reasonOf(error)}).`);
  } finally {
    await stopSettingAside(app.storage).catch((err) => app.log.error({ err }, 'could not clear up after a backup'));
  }
}

export function describe({ rows, files, bytes }: Totals): string {
  return `${rows} rows and ${files} files (${formatBytes(bytes)})`;
}

export async function backUpToFile(app: App, path: string, watcher: Watcher): Promise<string> {
  // Run under the wrong settings, a nightly command would otherwise save an empty database for years.
  if (await needsSetup(app.db))
    throw new OperatorError(
      'No school is set up here; run this with the same DATA_DIR and DATABASE_URL as the server.',
    );
  // A mistyped path is no failed backup, and must not leave an alarm on the console.
  refuseUnfitPath(path);
  const totals = await alone(app, watcher, () => writeBackup(app, () => tarDestination(path), watcher));
  return `Saved ${describe(totals)} to ${path}`;
}
