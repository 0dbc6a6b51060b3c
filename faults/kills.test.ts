import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aBusyClass, expectExactly, WriteLoad } from './support/load';
import { ServerProcess, withData } from './support/process';
import { databases, full, report, seed, settingsFor, stopwatch } from './support/run';

const KILLS = full ? 50 : 3;

test.each(databases)(`${KILLS} kills under write load lose and double nothing: %s`, async (database) => {
  const settings = await settingsFor(database);
  const room = await withData(settings, aBusyClass);
  const server = await ServerProcess.with(settings);
  const load = new WriteLoad([server], room);

  const starts: number[] = [];
  for (const moment of fc.sample(fc.noBias(fc.nat(500)), { seed, numRuns: KILLS })) {
    const seconds = stopwatch();
    await server.start();
    starts.push(seconds());
    await load.progress();
    await sleep(moment);
    expect(await server.stop('SIGKILL')).toBe('SIGKILL');
  }
  await server.start();
  await load.finish();
  await server.stop('SIGKILL');

  expect(Object.keys(load.failures)).toEqual(['no_answer']);
  await withData(settings, (data) => expectExactly(data, room, load));
  const counts = Object.entries(load.acknowledged).map(([kind, ids]) => [kind, ids.length]);
  report(`kills, ${database}`, {
    KILLS,
    ...Object.fromEntries(counts),
    medianStart: starts.sort((a, b) => a - b)[KILLS >> 1],
  });
});
