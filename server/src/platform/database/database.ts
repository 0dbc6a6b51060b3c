import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Driver } from './driver';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import type { Tables } from './tables';

/** The database, or a transaction on it. Inside a transaction use only that: the embedded database has one connection. */
export type Db = Kysely<Tables>;

/** The database as it is, without migrating it. */
export async function openDriver({ databaseUrl, dataDir }: Config, log: Logger): Promise<Driver> {
  return databaseUrl ? openPostgres(databaseUrl, log) : (await import('./embedded')).openEmbedded(dataDir, log);
}

export function queriesOn(driver: Driver): Db {
  const dialect = new PostgresDialect({ pool: driver as unknown as PostgresPool });
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

export async function openDatabase(config: Config, log: Logger): Promise<{ db: Db; driver: Driver }> {
  const driver = await openDriver(config, log);
  try {
    await migrate(driver);
  } catch (error) {
    await driver.end();
    throw error;
  }
  return { driver, db: queriesOn(driver) };
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === '23505';
}
