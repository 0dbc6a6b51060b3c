import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { hasTable, namesIn, rowsOf, tablesIn } from '../../features/backups/catalog';
import { backupStatus, failedJobs } from '../../features/backups/status';
import { needsSetup } from '../../features/setup/setupLink';
import { systemClock } from '../../platform/clock';
import type { Config } from '../../platform/config';
import { type Db, openDriver, queriesOn } from '../../platform/database/database';
import { type Connection, type Driver, withConnection } from '../../platform/database/driver';
import { FolderInUse } from '../../platform/database/folderLock';
import { pendingMigrations } from '../../platform/database/migrate';
import { formatBytes } from '../../platform/disk';
import { reasonOf } from '../../platform/operatorError';
import { type Finding, fail, ok, warn } from './finding';

const SUBJECT = 'Database';
const EXTENSIONS = ['pg_trgm', 'unaccent'];

function mendFor(reason: string): string {
  if (/ENOSPC|EDQUOT|EFBIG/.test(reason)) return 'Make room on that disk';
  return /EACCES|EPERM|EROFS/.test(reason) ? 'Let this user write to that folder' : 'Mend that cause';
}

async function examineBackups(db: Db, { databaseUrl, backups }: Config): Promise<Finding> {
  const { madeAt, overdue, failure } = await backupStatus(db, systemClock.now());
  if (failure)
    return fail(
      'Backups',
      `The backup at ${failure.at} failed: ${failure.reason}`,
      `${mendFor(failure.reason)}, then run "classroom backup FILE". Nightly backups go to ${backups.folder}.`,
    );
  if (!overdue) return ok('Backups', `The last was made at ${madeAt}`);
  const ownMeans = databaseUrl ? ', unless Postgres and the photos are backed up by other means' : '';
  return warn(
    'Backups',
    madeAt ? `The last was made at ${madeAt}` : 'None has been made',
    backups.nights > 0
      ? 'Keep the server running, and it makes one within the hour; or run "classroom backup FILE".'
      : `Set NIGHTLY_BACKUPS=7 or schedule "classroom backup FILE"${ownMeans}.`,
  );
}

async function examineJobs(db: Db): Promise<Finding> {
  const failed = (await failedJobs(db)).map(({ name, count }) => `${name} (${count})`);
  if (failed.length === 0) return ok('Jobs', 'None failed in the past week');
  return warn('Jobs', `Failed in the past week: ${failed.join(', ')}`, 'Search the log for "a job failed".');
}

async function examineSchema(connection: Connection, config: Config): Promise<{ finding: Finding; usable?: boolean }> {
  const [facts] = await rowsOf<{ version: string; bytes: number; canCreate: boolean; encoding: string }>(
    connection,
    `select split_part(current_setting('server_version'), ' ', 1) as version, current_setting('server_encoding') as encoding,
       pg_database_size(current_database()) as bytes,
       has_database_privilege(current_database(), 'create') and has_schema_privilege(current_schema(), 'create') as "canCreate"`,
  );
  if (!facts?.canCreate)
    return { finding: fail(SUBJECT, 'This user cannot create tables', 'Make the user in DATABASE_URL its owner.') };
  if (facts.encoding !== 'UTF8')
    return { finding: fail(SUBJECT, `Its encoding is ${facts.encoding}`, "Create it again with ENCODING 'UTF8'.") };
  const available = await namesIn(connection, 'pg_available_extensions');
  const lacking = EXTENSIONS.filter((name) => !available.includes(name));
  if (lacking.length > 0)
    return { finding: fail(SUBJECT, `It lacks ${lacking.join(' and ')}`, "Install Postgres's contrib modules.") };
  const tables = await tablesIn(connection);
  const found = `Postgres ${facts.version}${config.databaseUrl ? '' : ' (embedded)'}, ${formatBytes(facts.bytes)}`;
  if (!hasTable(tables, 'migrations')) return { finding: ok(SUBJECT, `${found}, empty until the first start`) };
  const pending = await pendingMigrations(await namesIn(connection, 'migrations'));
  if (pending.length === 0) return { finding: ok(SUBJECT, found), usable: hasTable(tables, 'pgboss.job') };
  return { finding: warn(SUBJECT, `${found}, from an earlier release`, 'Start the server, which upgrades it.') };
}

export async function examineOpenDatabase(driver: Driver, config: Config): Promise<Finding[]> {
  const { finding, usable } = await withConnection(driver, (connection) => examineSchema(connection, config));
  if (!usable) return [finding];
  const db = queriesOn(driver);
  if (await needsSetup(db))
    return [finding, warn('School', 'None is set up', 'Open the link that the server prints when it starts.')];
  return [finding, await examineBackups(db, config), await examineJobs(db)];
}

/** Changes nothing, so it does not migrate. `askServer` reaches an embedded database that a server holds. */
export async function examineDatabase(config: Config, askServer: () => Promise<Finding[]>): Promise<Finding[]> {
  if (!config.databaseUrl && !existsSync(join(config.dataDir, 'database')))
    return [ok(SUBJECT, 'Embedded, and made at the first start')];
  try {
    const driver = await openDriver(config, pino({ level: 'silent' })).catch((error: unknown) => {
      if (!(error instanceof FolderInUse)) throw error;
    });
    return await (driver ? examineOpenDatabase(driver, config).finally(() => driver.end()) : askServer());
  } catch (error) {
    const mend = config.databaseUrl
      ? 'Check DATABASE_URL, that Postgres is running, and that this is the release that the server runs.'
      : 'Check that this is the release that the server runs. If the folder is damaged, use "classroom restore --overwrite".';
    return [fail(SUBJECT, reasonOf(error), mend)];
  }
}
