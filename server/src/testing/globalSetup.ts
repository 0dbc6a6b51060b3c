import { postgresPrograms, startPostgres } from '../../../scripts/postgres';

/** Starts the Postgres on which each test file makes a database of its own. */
export default async function setup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_DATABASE === 'embedded') return;
  const programs = await postgresPrograms();
  if (!programs && process.env.CI) throw new Error('CI needs Postgres. Install it, or set POSTGRES_BIN.');
  if (!programs) {
    console.warn('No Postgres was found, so the server tests run on the embedded database, where races cannot happen.');
    return;
  }
  const postgres = await startPostgres(programs, ['fsync=off', 'max_connections=300']);
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}
