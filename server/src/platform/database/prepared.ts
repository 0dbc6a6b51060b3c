import { type RawBuilder, sql } from 'kysely';
import type { Db } from './database';
import { type Driver, withConnection } from './driver';

export interface Database {
  db: Db;
  driver: Driver;
}

class Slot {
  constructor(readonly name: string) {}
}

/**
 * For a hot path: the statement is built and compiled once, and its rows come as the driver read them, so columns
 * are named by quoted aliases. `build` gets a placeholder for each value, to put in the SQL and not to read.
 */
export function prepared<Values extends object, Row>(
  build: (slots: Values) => RawBuilder<unknown>,
): (database: Database, values: Values) => Promise<Row[]> {
  let compiled: { sql: string; parameters: readonly unknown[] } | undefined;
  return async ({ db, driver }, values) => {
    compiled ??= build(new Proxy({} as Values, { get: (_, name) => new Slot(String(name)) })).compile(db);
    const { sql: text, parameters } = compiled;
    const filled = parameters.map((each) => (each instanceof Slot ? values[each.name as keyof Values] : each));
    return (await withConnection(driver, (connection) => connection.query(text, filled))).rows as Row[];
  };
}

/** `exists`, as one look-up for each outer row. Given a real `exists`, the planner may read the whole of a view instead. */
export function lookUp(rows: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`((select true from ${rows} limit 1) is true)`;
}

/** An instant inside JSON, spelled as everywhere else. */
export function isoInstant(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
