/**
 * A backup reads the rows first and the files afterwards, and a photo may be deleted in between. So while one runs,
 * a file that is removed leaves a copy. The signal is itself a file, which every server process sees.
 */
import { buffer } from 'node:stream/consumers';
import { type Storage, unlessMissing } from './storage';

export const BACKUP_WORK = 'backup-work/';
export const SET_ASIDE = `${BACKUP_WORK}removed/`;
const RUNNING = `${BACKUP_WORK}running`;

export function keepingForBackups(storage: Storage): Storage {
  return {
    ...storage,
    async remove(path) {
      const signal = path.startsWith(BACKUP_WORK) ? undefined : await storage.read(RUNNING).catch(unlessMissing);
      signal?.destroy();
      const file = signal && (await storage.read(path).catch(unlessMissing));
      if (file) await storage.put(SET_ASIDE + path, await buffer(file));
      await storage.remove(path);
    },
  };
}

export function startSettingAside(storage: Storage): Promise<void> {
  return storage.put(RUNNING, Buffer.from('A backup is running.\n'));
}

/** Also clears what a backup that was killed left behind. */
export async function stopSettingAside(storage: Storage): Promise<void> {
  await storage.remove(RUNNING);
  for await (const { path } of storage.list(BACKUP_WORK)) if (path.startsWith(BACKUP_WORK)) await storage.remove(path);
}
