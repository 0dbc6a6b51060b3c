import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import writeFileAtomic from 'write-file-atomic';

/** Where files live. Paths are made by the server from ids, never from what a user typed. */
export interface Storage {
  /** Resolves once the whole file is durable. */
  put(path: string, bytes: Buffer): Promise<void>;
  read(path: string): Promise<Readable>;
  remove(path: string): Promise<void>;
}

export function diskStorage(root: string): Storage {
  return {
    async put(path, bytes) {
      const file = join(root, path);
      await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      await writeFileAtomic(file, bytes, { mode: 0o600 });
    },
    read: async (path) => (await open(join(root, path))).createReadStream(),
    remove: (path) => rm(join(root, path), { force: true }),
  };
}
