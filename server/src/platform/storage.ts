import { createWriteStream, type Dirent } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import writeFileAtomic from 'write-file-atomic';

export interface StoredFile {
  path: string;
  size: number;
  /** Differs once the file has been written again. */
  version: string;
}

/** Where files live. Paths are made by the server from ids, never from what a user typed. */
export interface Storage {
  /** Resolves once the whole file is durable. */
  put(path: string, bytes: Buffer): Promise<void>;
  /** The same for a stream of `size` bytes. If the stream fails, the path keeps what it held. */
  putStream(path: string, source: Readable, size: number): Promise<void>;
  /** Rejects with the code ENOENT if there is no such file. */
  read(path: string): Promise<Readable>;
  remove(path: string): Promise<void>;
  /** Every file, or those under a `folder/`, in no particular order. */
  list(folder?: string): AsyncIterable<StoredFile>;
}

function isMissingFile(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** A `catch` handler that lets a missing file pass. */
export function unlessMissing(error: unknown): undefined {
  if (!isMissingFile(error)) throw error;
}

/** A folder of their own, so that listing the files never meets the database or a backup. */
function filesFolder(dataDir: string): string {
  return join(dataDir, 'files');
}

/** A file that is still being written has a number after its name. */
const UNFINISHED = /\.\d+$/;

async function* filesIn(root: string, folder: string): AsyncGenerator<StoredFile> {
  const entries: Dirent[] = (await readdir(join(root, folder), { withFileTypes: true }).catch(unlessMissing)) ?? [];
  for (const entry of entries) {
    const path = folder + entry.name;
    const found = UNFINISHED.test(path) ? undefined : await stat(join(root, path)).catch(unlessMissing);
    if (found?.isDirectory()) yield* filesIn(root, `${path}/`);
    else if (found) yield { path, size: found.size, version: String(found.mtimeMs) };
  }
}

export function diskStorage(dataDir: string): Storage {
  const root = filesFolder(dataDir);
  const placeFor = async (path: string): Promise<string> => {
    const file = join(root, path);
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    return file;
  };
  return {
    put: async (path, bytes) => writeFileAtomic(await placeFor(path), bytes, { mode: 0o600 }),
    async putStream(path, source) {
      const file = await placeFor(path);
      const unfinished = `${file}.${process.pid}`;
      try {
        await pipeline(source, createWriteStream(unfinished, { mode: 0o600, flush: true }));
        await rename(unfinished, file);
      } finally {
        await rm(unfinished, { force: true });
      }
    },
    read: async (path) => (await open(join(root, path))).createReadStream(),
    remove: (path) => rm(join(root, path), { force: true }),
    list: (folder = '') => filesIn(root, folder),
  };
}
