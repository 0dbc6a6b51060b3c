import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { OperatorError } from '../operatorError';
import { type Connection, type Driver, withConnection } from './driver';

const MIGRATION_LOCK = 7_301;

interface Script {
  name: string;
  text: string;
}

async function scriptsIn(folder: string): Promise<Script[]> {
  const url = new URL(`./${folder}/`, import.meta.url);
  const names = (await readdir(url)).sort();
  return Promise.all(names.map(async (name) => ({ name, text: await readFile(new URL(name, url), 'utf8') })));
}

/** Applies new migrations and makes the access views current: all of it or none, and in one process at a time. */
export async function migrate(driver: Driver): Promise<void> {
  const [migrations, views] = await Promise.all([scriptsIn('migrations'), scriptsIn('access')]);
  await withConnection(driver, async (connection) => {
    await connection.query('begin');
    try {
      await connection.query(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
      await upgrade(connection, migrations, views.map((view) => view.text).join('\n'));
      await connection.query('commit');
    } catch (error) {
      await connection.query('rollback');
      throw error;
    }
  });
}

async function upgrade(connection: Connection, migrations: Script[], views: string): Promise<void> {
  await connection.query('create table if not exists migrations (name text primary key)');
  const applied = (await connection.query('select name from migrations')).rows as { name: string }[];
  if (applied.some(({ name }) => !migrations.some((known) => known.name === name))) {
    throw new OperatorError('The database was written by a newer release; install that release to open it.');
  }
  const missing = migrations.filter((known) => !applied.some(({ name }) => name === known.name));

  const viewsHash = createHash('sha256').update(views).digest('hex');
  const current = await connection.query(
    "select 1 where obj_description(to_regnamespace('access'), 'pg_namespace') = $1",
    [viewsHash],
  );
  if (missing.length === 0 && current.rows.length > 0) return;

  // Views hold no data, so they are made anew, and each rule has one definition instead of a history.
  await connection.query('drop schema if exists access cascade');
  for (const { name, text } of missing) {
    await connection.query(text);
    await connection.query('insert into migrations values ($1)', [name]);
  }
  await connection.query(`create schema access; comment on schema access is '${viewsHash}'; ${views}`);
}
