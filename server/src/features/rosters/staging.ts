import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { RecordKind } from '../../platform/database/tables/rosters';
import type { Roster } from './read/roster';

const CHUNK_ROWS = 5_000;
const TABLES = ['import_records', 'import_pairs', 'import_scopes'];

function* recordRows({ records, absent }: Roster): Generator<object> {
  for (const kind of Object.keys(records) as RecordKind[]) {
    for (const [key, { sisId, schoolKey, grade, ...record }] of records[kind]) {
      yield {
        kind,
        key,
        state: 'present',
        ...record,
        grade: grade || null,
        sis_id: sisId || null,
        school_key: schoolKey,
      };
    }
    for (const [key, state] of absent[kind]) if (!records[kind].has(key)) yield { kind, key, state };
  }
}

function* pairRows({ pairs }: Roster): Generator<object> {
  for (const [kind, byFirst] of Object.entries(pairs)) {
    for (const [a, others] of byFirst) for (const [b, state] of others) yield { kind, a, b, state };
  }
}

async function insertInChunks(
  db: Db,
  table: string,
  importId: string,
  rows: Iterable<object>,
  onChunk: () => void,
): Promise<void> {
  let chunk: object[] = [];
  const flush = async (): Promise<void> => {
    const name = sql.table(table);
    await sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${JSON.stringify(chunk)}::json)`.execute(
      db,
    );
    chunk = [];
    onChunk();
  };
  for (const row of rows) if (chunk.push({ import_id: importId, ...row }) === CHUNK_ROWS) await flush();
  await flush();
}

/** Each chunk is a short statement of its own, so that even the embedded database keeps answering meanwhile. */
export async function stage(
  db: Db,
  importId: string,
  roster: Roster,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { counts } = roster;
  // Students and guardians also bring about one pair and one scope each.
  const expected = Object.values(counts).reduce((sum, count) => sum + count, 2 * (counts.students + counts.guardians));
  let done = 0;
  const onChunk = (): void => {
    done += CHUNK_ROWS;
    onProgress(Math.min(1, done / expected));
  };
  await unstage(db, importId);
  await insertInChunks(db, 'import_records', importId, recordRows(roster), onChunk);
  await insertInChunks(db, 'import_pairs', importId, pairRows(roster), onChunk);
  await insertInChunks(db, 'import_scopes', importId, roster.scopes(), onChunk);
}

export async function unstage(db: Db, importId: string): Promise<void> {
  for (const table of TABLES) await sql`delete from ${sql.table(table)} where import_id = ${importId}`.execute(db);
}
