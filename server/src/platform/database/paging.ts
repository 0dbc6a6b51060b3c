import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';

export function readCursor(cursor: string): { instant: string; id: string } {
  const [millis, id = ''] = cursor.split('_');
  return { instant: new Date(Number(millis)).toISOString(), id };
}

/** Rows on the far side of a cursor, in a list ordered by an instant and then an id. */
export function past(cursor: string, side: '<' | '>', instantColumn: string, idColumn: string): RawBuilder<SqlBool> {
  const { instant, id } = readCursor(cursor);
  return sql`(${sql.ref(instantColumn)}, ${sql.ref(idColumn)}) ${sql.raw(side)} (${instant}::timestamptz, ${id}::uuid)`;
}

/** Makes a page from rows fetched with a limit of `size + 1`. */
export function pageOf<Row extends { id: string }>(
  rows: Row[],
  size: number,
  instantOf: (row: Row) => string,
): { items: Row[]; next: string | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next: last ? `${Date.parse(instantOf(last))}_${last.id}` : null };
}

/** The number of rows before `limit` and `offset`, on each row of a table's page. */
export const total = sql<number>`count(*) over ()`.as('total');

export function tableOf<Row extends { total: number }>(rows: Row[]): { items: Row[]; total: number } {
  return { items: rows, total: rows[0]?.total ?? 0 };
}

/** Whether any of the texts holds what was typed, whatever its case and accents. True when nothing was. */
export function contains(search: string | undefined, ...texts: (string | Expression<unknown>)[]): RawBuilder<SqlBool> {
  if (!search) return sql`true`;
  const parts = texts.map((text) => (typeof text === 'string' ? sql.ref(text) : text));
  return sql`strpos(folded(concat_ws(' ', ${sql.join(parts)})), (select folded(${search}))) > 0`;
}

/** Orders names as readers expect, whatever collation the database was made with. */
export function alphabetical(column: string): RawBuilder<string> {
  return sql`alphabetical(${sql.ref(column)})`;
}
