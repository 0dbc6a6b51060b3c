import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildServer } from '../../scripts/buildServer';
import { postgresPrograms, startPostgres } from '../../scripts/postgres';
import { seaweedProgram } from '../../scripts/seaweed';

function missing(program: string, setting: string): void {
  if (process.env.CI) throw new Error(`CI needs ${program}. Install it, or set ${setting}.`);
  console.warn(`${program} was not found, so the faults that need it are skipped. Install it, or set ${setting}.`);
}

/** Builds the command, and starts the Postgres that tests share unless they mean to break it. */
export default async function setup(): Promise<() => Promise<void>> {
  const [programs, weed] = [await postgresPrograms(), await seaweedProgram()];
  if (programs) process.env.TEST_POSTGRES_BIN = programs;
  else missing('Postgres', 'POSTGRES_BIN');
  if (weed) process.env.TEST_SEAWEEDFS = weed;
  else missing('SeaweedFS', 'SEAWEEDFS_BIN');

  // Inside the project, where the bundle finds the packages that stay outside it.
  mkdirSync('node_modules/.cache', { recursive: true });
  const dist = resolve(mkdtempSync('node_modules/.cache/classroom-'));
  await buildServer(dist);
  mkdirSync(join(dist, 'web'));
  process.env.TEST_COMMAND = join(dist, 'classroom.js');

  const postgres = programs ? await startPostgres(programs, ['max_connections=300']) : undefined;
  if (postgres) process.env.TEST_POSTGRES_URL = postgres.url;
  return async () => {
    await postgres?.stop();
    rmSync(dist, { recursive: true });
  };
}
