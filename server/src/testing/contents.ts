import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pino } from 'pino';
import { type Env, readConfig } from '../platform/config';
import { openDriver } from '../platform/database/database';
import { withConnection } from '../platform/database/driver';
import { openStorage } from '../platform/openStorage';

/** Runs statements where no server is running, and answers with the last one's rows. */
export async function withDatabase(settings: Env, work) {
  const driver = await openDriver(readConfig(settings), pino({ level: 'silent' }));
  return withConnection(driver, (connection) => work(async (text) => (await connection.query(text)).rows)).finally(() =>
    driver.end(),
  );
}

export async function filesOf(settings: Env): Promise<Record<string, string>> {
  const storage = await openStorage(readConfig(settings));
  const files = {};
  for await (const { path } of storage.list())
    files[path] = createHash('sha256')
      .update(await buffer(await storage.read(path)))
      .digest('hex');
  return files;
}

/** Every row, key, trigger and file, found without the backup's own code. It leaves out the record of backups. */
export async function contentsOf(settings: Env) {
  const files = await filesOf(settings);
  return withDatabase(settings, async (query) => {
    const tables = await query(`
      select table_schema || '.' || table_name as name from information_schema.tables
      where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
        and (table_schema <> 'pgboss' or table_name = 'job') and table_name <> 'last_backups'`);
    const rows: Record<string, string[]> = {};
    for (const { name } of tables)
      rows[name] = (await query(`select to_jsonb(whole)::text as line from ${name} whole`))
        .map(({ line }) => line)
        .sort();
    const rules = await query(`
      select conrelid::regclass || ' ' || pg_get_constraintdef(oid) as rule from pg_constraint
        where contype = 'f' and connamespace = to_regnamespace('public')
      union all select concat_ws(' ', tgrelid::regclass, tgname, tgenabled) from pg_trigger where not tgisinternal
      union all select concat_ws(' ', sequencename, last_value) from pg_sequences`);
    return { rows, rules: rules.map(({ rule }) => rule).sort(), files };
  });
}
