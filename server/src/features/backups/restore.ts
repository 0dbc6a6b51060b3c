import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pino } from 'pino';
import { prepareFolder } from '../../platform/app';
import type { Config } from '../../platform/config';
import type { Connection } from '../../platform/database/driver';
import { openStorage } from '../../platform/openStorage';
import { OperatorError, reasonOf } from '../../platform/operatorError';
import { stage, type Watcher } from '../../platform/progress';
import { BACKUP_WORK, stopSettingAside } from '../../platform/setAside';
import type { Storage, StoredFile } from '../../platform/storage';
import { describe } from './backup';
import { checksumOf, DamagedBackup, FILES, type Part, ROWS } from './format';
import { startLoad } from './load';
import { openTarget, type Target } from './target';
import { stillIntact, type VerifiedBackup, verifyBackup } from './verify';

/** How each file that is already in the store compares with the backup. */
type Present = Map<string, 'same' | 'different' | 'extra'>;

async function compareFiles(storage: Storage, { checksums }: VerifiedBackup, watcher: Watcher): Promise<Present> {
  const step = stage(watcher, 'Looking at what is here');
  const present: Present = new Map();
  for await (const { path } of storage.list()) {
    if (path.startsWith(BACKUP_WORK)) continue;
    const saved = checksums.get(FILES + path);
    if (!saved) present.set(path, 'extra');
    else present.set(path, saved === (await checksumOf(await storage.read(path))) ? 'same' : 'different');
    step(`${present.size} files`);
  }
  return present;
}

function refuseOverwriting(what: string): never {
  throw new OperatorError(`${what}; to replace everything here with the backup, add --overwrite.`);
}

/** Where a file waits while the one that it will replace is still in use. */
const WAITING = `${BACKUP_WORK}restored/`;

/** New files go in before the rows commit. Others are replaced or removed only afterwards, so a failure changes nothing. */
async function replaceData(
  { target, storage, present }: { target: Target; storage: Storage; present: Present },
  backup: VerifiedBackup,
  watcher: Watcher,
): Promise<void> {
  const added: string[] = [];
  const replacements: Pick<StoredFile, 'path' | 'size'>[] = [];
  let filled = false;
  const restoreFile = async (part: Part): Promise<void> => {
    const path = part.name.slice(FILES.length);
    if (present.get(path) === 'same') return void (await checksumOf(part.bytes));
    const place = present.has(path) ? WAITING + path : path;
    if (place !== path) replacements.push({ path, size: part.size });
    added.push(place);
    await storage.putStream(place, Readable.from(stillIntact(backup, part), { objectMode: false }), part.size);
  };
  const fill = async (connection: Connection): Promise<void> => {
    const step = stage(watcher, 'Restoring');
    const load = await startLoad(connection, backup.header);
    const { totals } = backup;
    let [rows, files] = [0, 0];
    for await (const part of backup.parts()) {
      if (part.name.startsWith(ROWS))
        rows += await load.addRows(Number(part.name.split('/')[1]), await buffer(stillIntact(backup, part)));
      else if (part.name.startsWith(FILES)) await restoreFile(part).then(() => files++);
      else await checksumOf(part.bytes);
      step(`${rows} of ${totals.rows} rows, ${files} of ${totals.files} files`);
    }
    if (rows !== totals.rows || files !== totals.files) throw new DamagedBackup('parts are missing');
    await load.finish();
    filled = true;
  };

  try {
    await target.replace(fill);
    for (const { path, size } of replacements) await storage.putStream(path, await storage.read(WAITING + path), size);
  } catch (error) {
    // The commit may have gone through, and then its rows need their files.
    if (filled)
      throw new OperatorError(
        `The restore failed at its last step (${reasonOf(error)}); run it again with --overwrite.`,
      );
    for (const path of added) await storage.remove(path);
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The restore did not finish (${reasonOf(error)}); the data here is as it was.`);
  }
  for (const [path, state] of present) if (state === 'extra') await storage.remove(path);
  await stopSettingAside(storage);
}

export async function restore(
  config: Config,
  { path, overwrite }: { path: string; overwrite?: boolean },
  watcher: Watcher,
): Promise<string> {
  const backup = await verifyBackup(path, watcher);
  await prepareFolder(config.dataDir);
  const storage = await openStorage(config);
  const target = await openTarget(config, pino({ level: 'silent' }));
  try {
    if ((await target.holdsData()) && !overwrite) refuseOverwriting('The database already holds data');
    const present = await compareFiles(storage, backup, watcher);
    if (!overwrite && [...present.values()].some((state) => state !== 'same'))
      refuseOverwriting('Files are stored here that the backup does not hold');
    await replaceData({ target, storage, present }, backup, watcher);
  } finally {
    await target.close();
  }
  return `Restored ${describe(backup.totals)}, as they were at ${backup.header.madeAt}.`;
}
