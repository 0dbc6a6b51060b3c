import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import type { TestServer } from './server';

/** The tables in which any of these texts stands, in any column, once all that is due has run. */
export async function tablesHolding(server: TestServer, ...texts: string[]): Promise<string[]> {
  await server.settle();
  const { db } = server.app;
  const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const searches = tables.map(
    ({ tablename }) =>
      sql`select ${tablename}::text as name from ${sql.table(tablename)} t where t::text ilike any (${texts.map((text) => `%${text}%`)}::text[])`,
  );
  return (await sql`${sql.join(searches, sql` union `)} order by name`.execute(db)).rows.map(({ name }) => name);
}

export async function isOnDisk(server: TestServer, photo: { id: string }): Promise<boolean> {
  await server.settle();
  return (await readdir(server.app.config.dataDir, { recursive: true })).some((path) => path.includes(photo.id));
}

/** How many statements are waiting for a lock. */
export async function lockWaits({ app }: TestServer): Promise<number> {
  const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await blocked.execute(app.db)).rows.length;
}
