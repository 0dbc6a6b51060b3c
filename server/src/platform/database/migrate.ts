import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { OperatorError } from '../operatorError';
import { type Connection, type Driver, inTransaction, withConnection } from './driver';

export const MIGRATION_LOCK = 7_301;

interface Script {
  name: string;
  text: string;
}

async function scriptsIn(folder: string): Promise<Script[]> {
  const url = new URL(`./${folder}/`, import.meta.url);
  const names = (await readdir(url)).sort();
  return Promise.all(names.map(async (name) => ({ name, text: await readFile(new URL(name, url), 'utf8') })));
}

const CREATE_RECORD = 'create table if not exists migrations (name text primary key)';

export async function knowsMigrations(names: string[]): Promise<boolean> {
  const migrations = await scriptsIn('migrations');
  return names.every((name) => migrations.some((known) => known.name === name));
}

/** For changes to the schema that a library makes on connections of its own. */
export function oneProcessAtATime(driver: Driver, work: () => Promise<void>): Promise<void> {
  // The embedded database has one process, and no connection to spare for a lock.
  if (!driver.listen) return work();
  return withConnection(driver, async (connection) => {
    await connection.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await work().finally(() => connection.query(`select pg_advisory_unlock(${MIGRATION_LOCK})`));
  });
}

/** Refuses a database that has had a migration which this release lacks. */
export async function pendingMigrations(applied: string[]): Promise<Script[]> {
  if (!(await knowsMigrations(applied)))
    throw new OperatorError('The database was written by a newer release; install that release to open it.');
  return (await scriptsIn('migrations')).filter(({ name }) => !applied.includes(name));
}

async function apply(connection: Connection, migrations: Script[]): Promise<void> {
  for (const { name, text } of migrations) {
    await connection.query(text);
    await connection.query('insert into migrations values ($1)', [name]);
  }
}

/** Gives an empty database the schema of the release that had these migrations. */
export async function migrateTo(connection: Connection, names: string[]): Promise<void> {
  await connection.query(CREATE_RECORD);
  await apply(
    connection,
    (await scriptsIn('migrations')).filter(({ name }) => names.includes(name)),
  );
}

/** Applies new migrations and makes the access views current: all of it or none, and in one process at a time. */
export function migrate(driver: Driver): Promise<void> {
  return inTransaction(driver, migrateWithin);
}

/** The same, in the caller's transaction. */
export async function migrateWithin(connection: Connection): Promise<void> {
  const views = (await scriptsIn('access')).map((view) => view.text).join('\n');
  await connection.query(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await connection.query(CREATE_RECORD);
  const { rows } = await connection.query('select name from migrations');
  const missing = await pendingMigrations((rows as { name: string }[]).map(({ name }) => name));

  const viewsHash = createHash('sha256').update(views).digest('hex');
  const current = await connection.query(
    "select 1 where obj_description(to_regnamespace('access'), 'pg_namespace') = $1",
    [viewsHash],
  );
  if (missing.length === 0 && current.rows.length > 0) return;

  // Views hold no data, so they are made anew, and each rule has one definition instead of a history.
  await connection.query('drop schema if exists access cascade');
  await apply(connection, missing);
  await connection.query(`create schema access; comment on schema access is '${viewsHash}'; ${views}`);
}
