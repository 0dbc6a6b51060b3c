import { cachedFiles, keptFiles } from '@/device/files';
import { storage } from '@/device/storage';
import { ACCOUNTS_PREFIX, storagePrefix } from './account';

async function accountsOnDisk(): Promise<Set<string>> {
  return new Set((await storage.keys(ACCOUNTS_PREFIX)).map((key) => key.split('/')[1] ?? ''));
}

/** What came from the server and can be fetched again, in every role. */
export async function wipeCachedContent(): Promise<void> {
  for (const userId of await accountsOnDisk()) await storage.clear(`${storagePrefix(userId)}cache/`);
  await cachedFiles.clear('');
}

/** Cache, outbox, drafts and photos, of every account but the one named. */
export async function wipeAccounts({ except }: { except?: string } = {}): Promise<void> {
  for (const userId of await accountsOnDisk()) if (userId !== except) await storage.clear(storagePrefix(userId));
  for (const files of [keptFiles, cachedFiles]) {
    const fileOwners = new Set((await files.names()).map((name) => name.split('.')[0]));
    for (const userId of fileOwners) if (userId !== except) await files.clear(`${userId}.`);
  }
}
