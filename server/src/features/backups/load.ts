/** Replaces a database's contents. It needs only the rights of the database's owner, and runs in the caller's transaction. */
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import PgBoss from 'pg-boss';
import type { Connection } from '../../platform/database/driver';
import { migrateTo, migrateWithin } from '../../platform/database/migrate';
import { hasTable, isOurs, PORTABLE_TEXT, rowsOf, type Table, tablesIn } from './catalog';
import { DamagedBackup, type Header } from './format';

/** The statements that a query of the catalog writes, as one script. */
async function scriptFrom(connection: Connection, query: string): Promise<string> {
  const rows = await rowsOf<{ statement: string }>(connection, `select * from (${query}) found (statement)`);
  return ['select 1', ...rows.map(({ statement }) => statement)].join(';\n');
}

async function dropEverything(connection: Connection): Promise<void> {
  await connection.query('drop schema if exists access, pgboss cascade');
  for (const query of [
    `select format('drop %s if exists %s cascade',
       case relkind when 'v' then 'view' when 'm' then 'materialized view' when 'S' then 'sequence' else 'table' end,
       c.oid::regclass)
     from pg_class c where relkind in ('r', 'p', 'v', 'm', 'S') and ${isOurs('c.oid', 'relnamespace')}
     order by relkind = 'S'`,
    `select format('drop routine if exists %s cascade', p.oid::regprocedure)
     from pg_proc p where ${isOurs('p.oid', 'pronamespace')}`,
    `select format('drop type if exists %s cascade', t.oid::regtype)
     from pg_type t where typtype in ('c', 'd', 'e') and ${isOurs('t.oid', 'typnamespace')}`,
  ])
    await connection.query(await scriptFrom(connection, query));
}

async function createJobQueues(connection: Connection, names: string[]): Promise<void> {
  // pg-boss's script would commit our transaction, and put time limits on it.
  await connection.query(PgBoss.getConstructionPlans('pgboss').replace(/^\s*(BEGIN|COMMIT|SET LOCAL .*);$/gm, ''));
  for (const name of names) await connection.query(`select pgboss.create_queue($1, '{"policy": "standard"}')`, [name]);
}

/** Rows arrive in any order, and must not set off triggers again. Answers with the script that puts both back. */
async function suspendRules(connection: Connection): Promise<string> {
  const keys = `from pg_constraint where contype = 'f' and conparentid = 0 and ${isOurs('conrelid', 'connamespace')}`;
  const triggers = `from pg_trigger join pg_class c on c.oid = tgrelid
    where not tgisinternal and tgenabled <> 'D' and ${isOurs('c.oid', 'relnamespace')}`;
  const resume = await scriptFrom(
    connection,
    `select format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) ${keys}
     union all select format('alter table %s enable %s trigger %I', tgrelid::regclass,
       case tgenabled when 'A' then 'always' when 'R' then 'replica' end, tgname) ${triggers}`,
  );
  await connection.query(
    await scriptFrom(
      connection,
      `select format('alter table %s drop constraint %I', conrelid::regclass, conname) ${keys}
       union all select format('alter table %s disable trigger %I', tgrelid::regclass, tgname) ${triggers}`,
    ),
  );
  return resume;
}

/** Every name in the statement is the database's own, never the backup's. */
function insertionInto(tables: Table[], saved: Header['tables'][number]): string {
  const table = tables.find(({ name }) => name === saved.name);
  const columns = saved.columns.flatMap((wanted) => table?.columns.find(({ name }) => name === wanted) ?? []);
  if (!table || columns.length < saved.columns.length)
    throw new DamagedBackup(`its table ${saved.name} is not as this release's migrations make it`);
  return `insert into ${table.name} (${columns.map(({ name }) => name).join(', ')}) overriding system value
    select ${columns.map(({ type }, index) => `(line ->> ${index})::${type}`).join(', ')}
    from jsonb_array_elements($1::text::jsonb) line`;
}

export interface Load {
  /** Answers with the number of rows. */
  addRows(table: number, packed: Buffer): Promise<number>;
  finish(): Promise<void>;
}

/** Builds the schema that the backup had. Later migrations run on its rows, as they would have in an upgrade. */
export async function startLoad(connection: Connection, header: Header): Promise<Load> {
  await connection.query(PORTABLE_TEXT);
  await dropEverything(connection);
  await migrateTo(connection, header.migrations);
  const hasJobs = hasTable(header.tables, 'pgboss.job');
  if (hasJobs) await createJobQueues(connection, header.queues);
  const tables = await tablesIn(connection);
  const insertions = header.tables.map((saved) => insertionInto(tables, saved));
  const resumeRules = await suspendRules(connection);
  // The backup has its own copy of whatever rows the migrations made.
  await connection.query(tables.map(({ name }) => `delete from ${name}`).join(';'));

  return {
    async addRows(table, packed) {
      const insertion = insertions[table];
      if (!insertion) throw new DamagedBackup('it has rows of no table');
      const lines = (await promisify(gunzip)(packed)).toString().split('\n');
      await connection.query(insertion, [`[${lines.join(',')}]`]);
      return lines.length;
    },
    async finish() {
      for (const { name, value } of header.sequences)
        await connection.query('select setval($1::text::regclass, $2::text::bigint)', [name, value]);
      // Whoever was running these is not here.
      if (hasJobs) await connection.query("update pgboss.job set state = 'created' where state = 'active'");
      await connection.query(`set constraints all immediate; ${resumeRules}`);
      await migrateWithin(connection);
      // Positions copy their holders' search keys anew, since the backup's database may have folded letters another way.
      await connection.query('update memberships set user_id = user_id where sort_name is not null');
      await connection.query(`analyze ${(await tablesIn(connection)).map(({ name }) => name).join(', ')}`);
    },
  };
}
