import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { App } from '../../platform/app';
import { type Connection, inTransaction } from '../../platform/database/driver';
import { formatBytes } from '../../platform/disk';
import { stage, type Watcher } from '../../platform/progress';
import { BACKUP_WORK, SET_ASIDE } from '../../platform/setAside';
import { type StoredFile, unlessMissing } from '../../platform/storage';
import { version as release } from '../../platform/version';
import { hasTable, isOurs, namesIn, PORTABLE_TEXT, rowsOf, type Table, tablesIn } from './catalog';
import {
  CHECKSUMS,
  checksumLine,
  type Destination,
  FILES,
  FORMAT,
  HEADER,
  type Header,
  hashing,
  type Part,
  partOf,
  ROWS,
  TOTALS,
  type Totals,
} from './format';

const ROWS_IN_A_PART = 2_000;

/** Writes the parts of one backup, in their order. */
export class Dump {
  readonly #app: App;
  readonly #destination: Destination;
  readonly #watcher: Watcher;
  readonly #checksums = new Map<string, string>();
  readonly #totals = { rows: 0, files: 0, bytes: 0 };

  constructor(app: App, destination: Destination, watcher: Watcher) {
    this.#app = app;
    this.#destination = destination;
    this.#watcher = watcher;
  }

  /** Rows before files: a file is stored before its row, so every row in the snapshot has its file by then. */
  async write(): Promise<Totals> {
    await inTransaction(this.#app.driver, (connection) => this.#writeSnapshot(connection));
    await this.#writeFiles();
    const totals = { ...this.#totals, parts: this.#checksums.size };
    await this.#add(partOf(TOTALS, JSON.stringify(totals)));
    const lines = [...this.#checksums].map(([name, checksum]) => checksumLine(name, checksum));
    await this.#destination.add(partOf(CHECKSUMS, lines.join('')));
    await this.#destination.finish();
    return totals;
  }

  async #add(part: Part, version?: string): Promise<void> {
    const hash = createHash('sha256');
    await this.#destination.add({ ...part, bytes: hashing(part.bytes, hash) }, version);
    this.#checksums.set(part.name, hash.digest('hex'));
  }

  async #headerOf(connection: Connection, tables: Table[]): Promise<Header> {
    return {
      format: FORMAT,
      release,
      madeAt: this.#app.clock.now(),
      migrations: await namesIn(connection, 'migrations'),
      tables: tables.map(({ name, columns }) => ({ name, columns: columns.map((column) => column.name) })),
      sequences: await rowsOf(
        connection,
        `select c.oid::regclass::text as name, s.last_value::text as value
         from pg_class c join pg_sequences s on s.sequencename = c.relname and s.schemaname = current_schema()
         where ${isOurs('c.oid', 'c.relnamespace')} and s.last_value is not null`,
      ),
      queues: hasTable(tables, 'pgboss.job') ? await namesIn(connection, 'pgboss.queue') : [],
    };
  }

  /** Each row is a line: a JSON array of its values as text. */
  async #writeSnapshot(connection: Connection): Promise<void> {
    await connection.query(`set transaction isolation level repeatable read, read only; ${PORTABLE_TEXT}`);
    const tables = await tablesIn(connection);
    await this.#add(partOf(HEADER, JSON.stringify(await this.#headerOf(connection, tables))));
    const step = stage(this.#watcher, 'Saving rows');
    for (const [index, { name, columns }] of tables.entries()) {
      const values = columns.map((column) => `${column.name}::text`).join(', ');
      await connection.query(
        `declare dump no scroll cursor for select to_json(array[${values}])::text as line from ${name}`,
      );
      for (let number = 0; ; number++) {
        const rows = await rowsOf<{ line: string }>(connection, `fetch ${ROWS_IN_A_PART} from dump`);
        if (rows.length === 0) break;
        const packed = await promisify(gzip)(rows.map(({ line }) => line).join('\n'), { level: 1 });
        await this.#add(partOf(`${ROWS}${index}/${number}.jsonl.gz`, packed));
        this.#totals.rows += rows.length;
        this.#totals.bytes += packed.length;
        step(`${this.#totals.rows} rows`);
      }
      await connection.query('close dump');
    }
  }

  async #writeFiles(): Promise<void> {
    const { storage } = this.#app;
    const step = stage(this.#watcher, 'Saving files');
    const save = async (file: StoredFile, path: string): Promise<void> => {
      await this.#writeFile(file, FILES + path);
      step(`${this.#totals.files} files, ${formatBytes(this.#totals.bytes)}`);
    };
    for await (const file of storage.list()) if (!file.path.startsWith(BACKUP_WORK)) await save(file, file.path);
    for await (const file of storage.list(SET_ASIDE))
      if (file.path.startsWith(SET_ASIDE)) await save(file, file.path.slice(SET_ASIDE.length));
  }

  async #writeFile({ path, size, version }: StoredFile, name: string): Promise<void> {
    if (this.#checksums.has(name)) return;
    const shared = await this.#destination.share?.(name, version);
    if (shared) this.#checksums.set(name, shared);
    else {
      // Removed since it was listed, and so among those set aside.
      const bytes = await this.#app.storage.read(path).catch(unlessMissing);
      if (!bytes) return;
      await this.#add({ name, size, bytes }, version).finally(() => bytes.destroy());
    }
    this.#totals.files += 1;
    this.#totals.bytes += size;
  }
}
