import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operatorError';
import { type Driver, type Result, sessionSettings, statementNames, typeParsers } from './driver';

const OLDEST_VERSION = 15;
const RELISTEN_MS = 1_000;

export async function openPostgres(url: string, log: Logger): Promise<Driver> {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(typeParsers)) types.setTypeParser(Number(oid), parse);
  const settings = {
    connectionString: url,
    types,
    // By which a restore sees that a server is running.
    application_name: 'classroom',
    options: Object.entries(sessionSettings)
      .map(([name, value]) => `-c ${name}=${value}`)
      .join(' '),
    connectionTimeoutMillis: 10_000,
  };
  const pool = new pg.Pool({ ...settings, max: 10, idleTimeoutMillis: 600_000 });
  pool.on('error', (error) => log.warn({ reason: error.message }, 'lost an idle database connection'));
  // A connection that breaks while in use fails its query. Unheard, its error event would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  await checkVersion(pool);

  const nameOf = statementNames();

  let listener: pg.Client | undefined;
  const listen: NonNullable<Driver['listen']> = async (channel, onPayload, onGap, name) => {
    const client = new pg.Client({ ...settings, keepAlive: true });
    listener = client;
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && onPayload(payload));
    await client.connect();
    await client.query(`set application_name = ${client.escapeLiteral(name)}`);
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    client.once('end', async () => {
      while (!pool.ending) {
        try {
          await listen(channel, onPayload, onGap, name);
          return onGap();
        } catch {
          await sleep(RELISTEN_MS);
        }
      }
    });
  };

  return {
    width: 3,
    listen,
    async connect() {
      const client = await pool.connect();
      return {
        release: () => client.release(),
        async query(text, values = []) {
          const result = await client.query({
            text,
            values: [...values],
            name: values.length ? nameOf(text) : undefined,
          });
          return (Array.isArray(result) ? result.at(-1) : result) as Result;
        },
      };
    },
    async end() {
      await Promise.all([pool.end(), listener?.end()]);
    },
  };
}

async function checkVersion(pool: pg.Pool): Promise<void> {
  const { rows } = await pool
    .query<{ major: number }>("select current_setting('server_version_num')::int / 10000 as major")
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`The database in DATABASE_URL cannot be opened (${error.message || error.code}).`);
    });
  if ((rows[0]?.major ?? 0) < OLDEST_VERSION) {
    await pool.end();
    throw new OperatorError(`The database in DATABASE_URL must be Postgres ${OLDEST_VERSION} or newer.`);
  }
}
