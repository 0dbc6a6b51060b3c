import { type RawBuilder, sql } from 'kysely';
import type { Db } from './database';

/**
 * Deletes whatever refers to some rows of a table, to any depth, by the schema's own foreign keys. So a table that is
 * added later is cleared too. `ids` is a subquery. Tables in `spare` are left alone.
 */
export async function deleteDependents(
  tx: Db,
  table: string,
  ids: RawBuilder<unknown>,
  spare: string[] = [],
): Promise<void> {
  const { rows } = await sql<{ child: string; key: string }>`
    select k.conrelid::regclass::text as child, a.attname::text as key
    from pg_constraint k join pg_attribute a on a.attrelid = k.conrelid and a.attnum = k.conkey[1]
    where k.confrelid = ${table}::text::regclass and k.conrelid <> k.confrelid and k.confdeltype not in ('c', 'n')`.execute(
    tx,
  );
  for (const { child, key } of rows.filter((row) => !spare.includes(row.child))) {
    const referring = sql`from ${sql.table(child)} where ${sql.ref(key)} in (${ids})`;
    await deleteDependents(tx, child, sql`select ${sql.table(child)}.id ${referring}`, [...spare, table]);
    await sql`delete ${referring}`.execute(tx);
  }
}

export async function deleteWithDependents(tx: Db, table: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await deleteDependents(tx, table, sql`select unnest(${ids}::uuid[])`);
  await sql`delete from ${sql.table(table)} where id = any (${ids}::uuid[])`.execute(tx);
}
