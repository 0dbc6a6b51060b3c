import type { Connection } from '../../platform/database/driver';

export async function rowsOf<Row>(connection: Connection, text: string, values?: unknown[]): Promise<Row[]> {
  return (await connection.query(text, values)).rows as Row[];
}

/** Values travel as text, which these settings make the same on every server. They last for the transaction. */
export const PORTABLE_TEXT = `
  set local datestyle = 'ISO, YMD'; set local intervalstyle = 'postgres'; set local extra_float_digits = 1;
  set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`;

/** A condition: the object is in our schema, and no extension's. */
export function isOurs(oid: string, namespace: string): string {
  return `${namespace} = to_regnamespace(quote_ident(current_schema()))
    and not exists (select from pg_depend where objid = ${oid} and deptype = 'e')`;
}

/** Names are quoted, ready for a statement. */
export interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

/** Every table of ours and pg-boss's jobs, without the columns that the database computes. */
export function tablesIn(connection: Connection): Promise<Table[]> {
  return rowsOf(
    connection,
    `select c.oid::regclass::text as name, json_agg(
       json_build_object('name', quote_ident(a.attname), 'type', format_type(a.atttypid, a.atttypmod)) order by a.attnum
     ) as columns
     from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
     where c.relkind in ('r', 'p') and not c.relispartition
       and (${isOurs('c.oid', 'c.relnamespace')} or c.oid = to_regclass('pgboss.job'))
     group by c.oid order by 1`,
  );
}

export function hasTable(tables: { name: string }[], wanted: string): boolean {
  return tables.some(({ name }) => name === wanted);
}

export async function namesIn(
  connection: Connection,
  table: 'migrations' | 'pgboss.queue' | 'pg_available_extensions',
): Promise<string[]> {
  const rows = await rowsOf<{ name: string }>(connection, `select name from ${table} order by name`);
  return rows.map(({ name }) => name);
}
