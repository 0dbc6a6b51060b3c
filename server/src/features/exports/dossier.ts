import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { PhotoPlace } from '../photos/files';
import type { Words } from './words';

export type Cell = string | number | PhotoPlace[];

export interface Sheet {
  /** Its file's name, which never comes from what a user typed. */
  file: string;
  title: string;
  columns: string[];
  rows: Cell[][];
}

/** All that one export holds, but for messages and photos, which are read as the zip is sent. */
export interface Dossier {
  title: string;
  notes: string[];
  sheets: Sheet[];
  threadIds: string[];
  /** Which messages `m` of those threads `t`. */
  messages: RawBuilder<unknown>;
}

/** Whom an export is written for. */
export interface Reader {
  db: Db;
  words: Words;
  language: string;
  timeZone: string;
  /** A user's name, by a column that holds their id. */
  nameOf(idColumn: string): RawBuilder<string>;
}

export const currentName: Reader['nameOf'] = (idColumn) =>
  sql`(select named.name from users named where named.id = ${sql.ref(idColumn)})`;

/** A record under a hold still says who wrote what, after they have deleted their account. */
export const recordedName: Reader['nameOf'] = (idColumn) =>
  sql`coalesce((select gone.name from account_deletions gone where gone.user_id = ${sql.ref(idColumn)}), ${currentName(idColumn)})`;

/** An instant on the reader's wall clock, in a form that sorts and that every language reads. */
export function timeOf({ timeZone }: Reader, column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone ${timeZone}::text, 'YYYY-MM-DD HH24:MI')`;
}

export function childName(students: string): RawBuilder<string> {
  return sql`concat(${sql.ref(`${students}.firstName`)}, ' ', nullif(${sql.ref(`${students}.lastInitial`)}, '') || '.')`;
}

/** The reader's word for what a column holds, such as a status. */
export function worded(value: RawBuilder<unknown>, words: Record<string, string>): RawBuilder<string> {
  return sql`${JSON.stringify(words)}::jsonb ->> ${value}::text`;
}

/** A sheet from its columns, each a heading and an expression, and the rest of the query, from `from` on. */
export async function sheetOf(
  { db }: Reader,
  [file, title]: [file: string, title: string],
  columns: [heading: string, value: RawBuilder<unknown>][],
  from: RawBuilder<unknown>,
): Promise<Sheet> {
  const { rows } = await sql<{ cells: (Cell | null)[] }>`
    select json_build_array(${sql.join(columns.map(([, value]) => value))}) as cells ${from}`.execute(db);
  return {
    file,
    title,
    columns: columns.map(([heading]) => heading),
    rows: rows.map(({ cells }) => cells.map((cell) => cell ?? '')),
  };
}
