import type { Config } from '../../platform/config';
import { reasonOf } from '../../platform/operatorError';
import { runTask } from '../control';
import { refuseRoot } from '../owner';
import { examineDatabase } from './database';
import { type Finding, fail, ok } from './finding';
import { examineFolders, examineInstall, examineStorage } from './machine';
import { examineAddress, examineServices } from './services';

async function* examine(settings: () => Promise<Config>): AsyncGenerator<Finding> {
  yield examineInstall();
  let config: Config;
  try {
    config = await settings();
    refuseRoot(config);
  } catch (error) {
    yield fail('Settings', reasonOf(error), 'Mend that, and run this again for the other checks.');
    return;
  }
  yield ok('Settings', 'All can be read');
  yield* await examineFolders(config);
  yield* await examineStorage(config);
  yield* await examineDatabase(config, async () => JSON.parse(await runTask(config, 'examine-database', '')));
  yield examineAddress(config);
  yield* await examineServices(config);
}

/** Prints each finding, and answers whether none is a failure. */
export async function doctor(settings: () => Promise<Config>): Promise<boolean> {
  const counts = { ok: 0, warn: 0, FAIL: 0 };
  for await (const finding of examine(settings)) {
    counts[finding.level] += 1;
    console.log(`${finding.level.padEnd(4)}  ${finding.subject}: ${finding.found}`);
    if (finding.level !== 'ok') console.log(`      ${finding.mend}`);
  }
  console.log(`\n${counts.ok} fine, ${counts.warn} to look at, ${counts.FAIL} failed`);
  return counts.FAIL === 0;
}
