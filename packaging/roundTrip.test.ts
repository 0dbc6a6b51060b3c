import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createApi } from '@classroom/contract/api';
import { expect, onTestFinished, test } from 'vitest';
import { root } from '../scripts/run';
import { seaweedProgram, startSeaweed } from '../scripts/seaweed';
import { DEMO_PASSWORD } from '../server/src/demo/accounts';
import { fillDemo } from '../server/src/demo/fill';
import { features } from '../server/src/features';
import { SettableClock } from '../server/src/platform/clock';
import { readConfig } from '../server/src/platform/config';
import { startServer } from '../server/src/platform/server';
import { contentsOf, filesOf } from '../server/src/testing/contents';
import { freshSettings, onPostgres } from '../server/src/testing/server';
import { start, succeed, useScratch } from './support';

const scratch = useScratch();
const command = (...args: string[]) => [process.execPath, join(root, 'dist/classroom.js'), ...args];
const classroom = (env, ...args: string[]) => succeed(command(...args), { cwd: scratch, env });

/** The Postgres leg keeps its files in an S3 store. Outside CI, with none to be had, it keeps them on disk and says so. */
async function aBucket(): Promise<Record<string, string>> {
  const program = await seaweedProgram();
  if (!program) {
    expect(process.env.CI, 'CI needs SeaweedFS. Install it, or set SEAWEEDFS_BIN.').toBeUndefined();
    console.warn('SeaweedFS was not found, so backups are not tried with an S3 store.');
    return {};
  }
  const store = await startSeaweed(program);
  onTestFinished(() => store.stop());
  return store.newBucket('backups');
}

test("the demo's data goes from the embedded database to Postgres and back, with equal rows and photos", async () => {
  expect(onPostgres, 'This test needs Postgres').toBe(true);
  const [first, postgres, last] = [
    { DATA_DIR: join(scratch, 'first') },
    { ...(await freshSettings()), ...(await aBucket()) },
    { DATA_DIR: join(scratch, 'last') },
  ];
  onTestFinished(() => rmSync(postgres.DATA_DIR, { recursive: true }));
  const clock = new SettableClock();
  const demo = await startServer({ config: readConfig({ ...first, PORT: '0' }), clock, features });
  await fillDemo(demo, clock).finally(() => demo.stop());
  const original = await contentsOf(first);
  expect(original.rows['public.messages'].length).toBeGreaterThan(5);
  expect(Object.keys(original.files).length).toBeGreaterThan(20);

  await classroom(first, 'backup', 'embedded.tar');
  await classroom(postgres, 'restore', 'embedded.tar');
  expect(await contentsOf(postgres)).toEqual(original);
  expect(await classroom(postgres, 'doctor')).toMatch(/^ok +Storage/m);
  await classroom(postgres, 'backup', 'postgres.tar');
  await classroom(last, 'restore', 'postgres.tar');
  expect(await contentsOf(last)).toEqual(original);

  // The server makes the night's backup as it starts, and takes a backup command through its socket.
  const server = await start(command('serve'), { cwd: scratch, env: last });
  const body = { identifier: 'district@demo.example', password: DEMO_PASSWORD };
  const { token } = await createApi(() => ({ baseUrl: server.url }))('POST /api/sessions', { body });
  const nightly = join(last.DATA_DIR, 'backups');
  await expect
    .poll(() => (existsSync(nightly) ? readdirSync(nightly) : []))
    .toEqual([expect.stringMatching(/^[\d-]+$/)]);
  expect(await classroom(last, 'backup', 'running.tar')).toMatch(/Saving rows….*Saving files….*Saved \d+ rows/s);
  const asAdmin = createApi(() => ({ baseUrl: server.url, headers: { authorization: `Bearer ${token}` } }));
  expect(await asAdmin('GET /api/district/upkeep')).toMatchObject({
    backup: { overdue: false, failure: null },
    failedJobs: [],
  });
  expect(await classroom(last, 'doctor')).toMatch(/^ok +Backups/m);
  await server.stop();

  for (const backup of ['running.tar', join(nightly, readdirSync(nightly)[0])]) {
    await classroom(postgres, 'restore', backup, '--overwrite');
    const { rows, files } = await contentsOf(postgres);
    expect(rows['public.photos']).toEqual(original.rows['public.photos']);
    expect(Object.keys(files).sort()).toEqual(Object.keys(await filesOf(last)).sort());
  }
});
