import { createReadStream, createWriteStream } from 'node:fs';
import { link, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { syncFolder } from '../../platform/disk';
import { CHECKSUMS, checkName, checksumOf, type Destination, type Part, parseChecksums } from './format';

/** The stored files' versions, by which the next backup knows those that have not changed. */
const VERSIONS = 'versions.json';

async function contentsOf(folder: string): Promise<{ checksums: Map<string, string>; versions: Map<string, string> }> {
  return {
    checksums: parseChecksums(await readFile(join(folder, CHECKSUMS), 'utf8')),
    versions: new Map(JSON.parse(await readFile(join(folder, VERSIONS), 'utf8'))),
  };
}

/** Unchanged files are hard links into `previous`, so each folder is whole by itself and a photo takes room once. */
export async function folderDestination(path: string, previous?: string): Promise<Destination> {
  const partial = `${path}.partial`;
  const earlier = previous ? await contentsOf(previous).catch(() => undefined) : undefined;
  const versions = new Map<string, string>();
  const folders = new Set<string>();
  const placeFor = async (name: string): Promise<string> => {
    const file = join(partial, name);
    if (!folders.has(dirname(file))) await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    folders.add(dirname(file));
    return file;
  };
  return {
    async add({ name, bytes }, version) {
      await pipeline(bytes, createWriteStream(await placeFor(name), { flags: 'wx', mode: 0o600, flush: true }));
      if (version) versions.set(name, version);
    },
    async share(name, version) {
      if (!previous || earlier?.versions.get(name) !== version) return undefined;
      try {
        // Read again, or one decayed copy would be handed on to every later backup.
        const checksum = await checksumOf(createReadStream(join(previous, name)));
        if (checksum !== earlier.checksums.get(name)) return undefined;
        await link(join(previous, name), await placeFor(name));
        versions.set(name, version);
        return checksum;
      } catch {
        // The copy is gone, or this disk has no hard links.
        return undefined;
      }
    },
    async finish() {
      await writeFile(await placeFor(VERSIONS), JSON.stringify([...versions]), { mode: 0o600 });
      for (const folder of folders) await syncFolder(folder);
      await rename(partial, path);
      await syncFolder(dirname(path));
    },
    discard: () => rm(partial, { recursive: true, force: true }),
  };
}

export async function* folderParts(path: string): AsyncGenerator<Part> {
  const names = parseChecksums(await readFile(join(path, CHECKSUMS), 'utf8')).keys();
  for (const name of [...names, CHECKSUMS]) {
    checkName(name);
    const file = await open(join(path, name));
    try {
      yield { name, size: (await file.stat()).size, bytes: file.createReadStream({ autoClose: false }) };
    } finally {
      await file.close();
    }
  }
}
