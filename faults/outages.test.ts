import { rmSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../scripts/postgres';
import { onPostgres } from '../server/src/testing/server';
import { aSmallDisk, fill } from './support/disk';
import { aBusyClass, expectExactly, WriteLoad } from './support/load';
import { ServerProcess, withData } from './support/process';
import { Reader } from './support/reader';
import { databases, outcomeOf, report, settingsFor, stopwatch } from './support/run';

async function aServerUnderLoad(settings) {
  const room = await withData(settings, aBusyClass);
  const server = await (await ServerProcess.with(settings)).start();
  const reader = new Reader([server], room.parent, room.threadId);
  const load = new WriteLoad([server], room);
  await load.progress();

  async function expectNothingMissed() {
    await load.finish();
    await expect.poll(() => [...reader.held.values()].sort()).toEqual(load.acknowledged.messages.toSorted());
    expect(await server.stop()).toBe(0);
    await withData(settings, (data) => expectExactly(data, room, load));
  }
  return { room, server, load, expectNothingMissed };
}

test.runIf(onPostgres)('Postgres stops, and then crashes: a clear refusal, and recovery with no help', async () => {
  const postgres = await startPostgres(process.env.TEST_POSTGRES_BIN);
  onTestFinished(postgres.stop);
  const settings = { ...(await settingsFor('embedded')), DATABASE_URL: `${postgres.url}postgres`, LOG_LEVEL: 'info' };
  const { room, server, load, expectNothingMissed } = await aServerUnderLoad(settings);

  const recoveries = [];
  for (const signal of ['SIGINT', 'SIGQUIT'] as const) {
    await postgres.halt(signal);
    expect([await server.statusOf('/api/health'), await server.statusOf('/api/ready')]).toEqual([200, 503]);
    const refused = await fetch(`${server.url}/api/threads`, {
      headers: { authorization: `Bearer ${room.parent.token}` },
    });
    expect(await refused.json()).toEqual({ error: 'unavailable', retryAfterSeconds: 5 });
    // The id that the caller was given finds the cause and the outcome in the log.
    await expect
      .poll(() => server.logLines.filter(({ reqId }) => reqId === refused.headers.get('x-request-id')))
      .toMatchObject([{ err: { code: 'ECONNREFUSED' } }, { route: 'GET /api/threads', status: 503 }]);

    await postgres.start();
    const seconds = stopwatch();
    await load.progress();
    recoveries.push(seconds());
    expect(await server.statusOf('/api/ready')).toBe(200);
  }
  expect(Object.keys(load.failures)).toEqual(['unavailable']);
  await expectNothingMissed();
  report('Postgres restarted', { writes: load.count, recoveries });
});

test.for(databases)(
  'the data folder fills up: a clear refusal, and recovery with no help: %s',
  async (database, context) => {
    const disk = aSmallDisk(context);
    const settings = { ...(await settingsFor(database)), DATA_DIR: disk };
    const { room, server, load, expectNothingMissed } = await aServerUnderLoad(settings);

    const filler = fill(disk);
    await expect.poll(() => load.failures.storage_full).toBeGreaterThan(20);
    const parent = server.as(room.parent);
    // The embedded database is on that disk, and may need room even to read.
    const allowed = database === 'embedded' ? ['done', 'storage_full'] : ['done'];
    expect(allowed).toContain(await outcomeOf(parent.api('GET /api/threads')));

    rmSync(filler);
    const seconds = stopwatch();
    await load.progress();
    report(`disk full, ${database}`, { refusals: load.failures, recovery: seconds() });
    expect(Object.keys(load.failures)).toEqual(['storage_full']);
    await expectNothingMissed();
  },
);
