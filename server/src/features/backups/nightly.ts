import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Temporal } from 'temporal-polyfill';
import type { App } from '../../platform/app';
import { HOUR } from '../../platform/clock';
import { Loop } from '../../platform/events/loop';
import { unwatched, type Watcher } from '../../platform/progress';
import { stopSettingAside } from '../../platform/setAside';
import { alone, writeBackup } from './backup';
import { folderDestination } from './folder';
import type { Destination } from './format';

/** By the clock of the district's schools. */
const NIGHT_HOUR = 2;
const NIGHT = /^\d{4}-\d\d-\d\d$/;
const UNFINISHED_NIGHT = /^\d{4}-\d\d-\d\d\.partial$/;

/** The day of the latest night that has come. Nothing until a school is set up. */
async function latestNight({ db, clock }: App): Promise<string | undefined> {
  const school = await db.selectFrom('schools').select('timeZone').orderBy('id').limit(1).executeTakeFirst();
  if (!school) return undefined;
  const now = Temporal.Instant.from(clock.now()).toZonedDateTimeISO(school.timeZone).toPlainDateTime();
  return now.subtract({ hours: NIGHT_HOUR }).toPlainDate().toString();
}

/** Newest first. */
async function foldersIn(folder: string, pattern: RegExp): Promise<string[]> {
  const names = (await readdir(folder).catch(() => [])).filter((name) => pattern.test(name));
  return names.sort((a, b) => b.localeCompare(a)).map((name) => join(folder, name));
}

async function removeAll(folders: string[]): Promise<void> {
  for (const folder of folders) await rm(folder, { recursive: true, force: true });
}

/** Makes the latest night's backup unless it exists, so a server that was off at night catches up. */
export async function backUpIfDue(app: App, watcher: Watcher): Promise<void> {
  const { folder, nights } = app.config.backups;
  const night = nights > 0 && (await latestNight(app));
  await alone(app, watcher, async () => {
    const earlier = await foldersIn(folder, NIGHT);
    if (!night || earlier.includes(join(folder, night))) return stopSettingAside(app.storage);
    const open = async (): Promise<Destination> => {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await removeAll(await foldersIn(folder, UNFINISHED_NIGHT));
      return folderDestination(join(folder, night), earlier[0]);
    };
    await writeBackup(app, open, watcher);
    await removeAll(earlier.slice(nights - 1));
  });
}

/** Not a queued job: it may outlast a job's time limit, and must give way when the server stops. Returns the way to stop. */
export function keepNightlyBackups(app: App): () => Promise<void> {
  const stopping = new AbortController();
  const loop = new Loop(
    () => backUpIfDue(app, { ...unwatched, signal: stopping.signal }).then(() => false),
    (err) => stopping.signal.aborted || app.log.error({ err }, 'the nightly backup failed'),
  );
  loop.start(HOUR);
  return () => {
    stopping.abort();
    return loop.stop();
  };
}
