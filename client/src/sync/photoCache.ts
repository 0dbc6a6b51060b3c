import type { PhotoSize } from '@classroom/contract/photoSizes';
import { cachedFiles } from '@/device/files';
import type { OpenFile } from '@/device/files/types';
import { server } from '@/device/server';
import { perAccount } from './account';
import { createEmitter } from './emitter';
import { inBackground } from './failures';
import { accessChanges } from './lostAccess';
import { refreshAll } from './queryCache';

const MAX_BYTES = 100 * 1024 * 1024;
const MAX_FILES = 2_000;
const INDEX_KEY = 'cache/photos';
const NEW_LINKS_EVERY_MS = 60_000;

/** Oldest first. */
type Index = [name: string, bytes: number][];

/** The id of a photo whose link the server refused, most likely because it has expired. */
export const refusedLinks = createEmitter<string>();

export const photoCacheOf = perAccount((account) => {
  const downloads = new Map<string, Promise<boolean>>();
  const fileName = (id: string, size: PhotoSize): string => `${account.userId}.${id}.${size}.jpg`;
  let askedForLinksAt = 0;
  let wipes = 0;

  const stopListening = accessChanges.listen(() => {
    wipes += 1;
  });
  account.closed.addEventListener('abort', stopListening);

  function askForNewLink(id: string): void {
    refusedLinks.emit(id);
    if (Date.now() - askedForLinksAt < NEW_LINKS_EVERY_MS) return;
    askedForLinksAt = Date.now();
    inBackground(refreshAll());
  }

  async function makeRoom(name: string, bytes: number): Promise<void> {
    let evicted: Index = [];
    await account.storage.update<Index>(INDEX_KEY, (before = []) => {
      const index: Index = [...before.filter(([other]) => other !== name), [name, bytes]];
      let total = index.reduce((sum, [, size]) => sum + size, 0);
      let cut = 0;
      while (total > MAX_BYTES || index.length - cut > MAX_FILES) total -= index[cut++]?.[1] ?? total;
      evicted = index.slice(0, cut);
      return index.slice(cut);
    });
    for (const [old] of evicted) await cachedFiles.clear(old);
  }

  /** Answers false when the bytes came but were not kept. */
  async function download(id: string, name: string, link: string): Promise<boolean> {
    const wipesBefore = wipes;
    const response = await fetch(server.url() + link);
    if (!response.ok) askForNewLink(id);
    if (!response.headers.get('content-type')?.startsWith('image/')) throw new Error('The link gave no photo');
    const bytes = await response.arrayBuffer();
    try {
      await makeRoom(name, bytes.byteLength);
      if (account.closed.aborted || wipes !== wipesBefore) return false;
      await cachedFiles.write(name, bytes);
      return true;
    } catch {
      return false;
    }
  }

  return {
    async open(id: string, size: PhotoSize, link: string): Promise<OpenFile | undefined> {
      const name = fileName(id, size);
      const cached = await cachedFiles.open(name);
      if (cached) return cached;
      const downloading = downloads.get(link) ?? download(id, name, link).finally(() => downloads.delete(link));
      downloads.set(link, downloading);
      // A full disk must not hide the photo.
      return (await downloading) ? cachedFiles.open(name) : { uri: server.url() + link, close: () => undefined };
    },

    async openAnySize(id: string): Promise<OpenFile | undefined> {
      for (const size of ['full', 'medium', 'small'] as const) {
        const file = await cachedFiles.open(fileName(id, size));
        if (file) return file;
      }
      return undefined;
    },
  };
});
