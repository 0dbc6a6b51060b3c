import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';
import { syncFolder } from '../../platform/disk';
import { OperatorError } from '../../platform/operatorError';
import type { Bytes, Destination, Part } from './format';

/** tar-stream's streams work as Node's do, under types of their own. */
const asWritable = (stream: unknown): NodeJS.WritableStream => stream as NodeJS.WritableStream;

export function refuseUnfitPath(path: string): void {
  if (existsSync(path)) throw new OperatorError(`${path} already exists; give the backup a new name.`);
  if (!existsSync(dirname(path)))
    throw new OperatorError(`There is no folder ${dirname(path)}; check the path, or make it.`);
}

export async function tarDestination(path: string): Promise<Destination> {
  // Again, since another backup may have taken the name while this one waited its turn.
  refuseUnfitPath(path);
  const partial = `${path}.partial`;
  await rm(partial, { force: true });
  const file = await open(partial, 'wx', 0o600);
  const archive = pack();
  const written = pipeline(Readable.from(archive as Bytes), file.createWriteStream({ flush: true }));
  // Its failure is reported by the next `add` or by `finish`.
  const settled = written.catch(() => {});
  return {
    async add({ name, size, bytes }) {
      try {
        await pipeline(bytes, asWritable(archive.entry({ name, size, mode: 0o600 })));
      } catch (error) {
        archive.destroy(error as Error);
        // A full disk shows here first as a closed stream.
        await written;
        throw error;
      }
    },
    async finish() {
      archive.finalize();
      await written;
      await rename(partial, path);
      await syncFolder(dirname(path));
    },
    async discard() {
      archive.destroy();
      await settled;
      await rm(partial, { force: true });
    },
  };
}

export async function* tarParts(path: string): AsyncGenerator<Part> {
  const source = (await open(path)).createReadStream();
  const archive = extract();
  source.on('error', (error) => archive.destroy(error)).pipe(asWritable(archive));
  try {
    for await (const entry of archive)
      yield { name: entry.header.name, size: entry.header.size, bytes: entry as Bytes };
  } finally {
    source.destroy();
  }
}
