import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { diskStorage } from './storage';

test('the disk store lists its own files only, and a broken stream replaces nothing', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'classroom-storage-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const storage = diskStorage(dataDir);
  const listed = async () => (await Readable.from(storage.list()).toArray()).map(({ path, size }) => [path, size]);
  await writeFile(join(dataDir, 'lock'), '');
  expect(await listed()).toEqual([]);

  await storage.put('a/b/one.jpg', Buffer.from('one'));
  await storage.putStream('a/second.pdf', Readable.from(['sec', 'ond']), 6);
  async function* breaking() {
    yield 'half';
    throw new Error('The stream broke');
  }
  await expect(storage.putStream('a/second.pdf', Readable.from(breaking()), 8)).rejects.toThrow('broke');

  expect((await listed()).sort()).toEqual([
    ['a/b/one.jpg', 3],
    ['a/second.pdf', 6],
  ]);
  expect(await text(await storage.read('a/second.pdf'))).toBe('second');
  expect(await readdir(join(dataDir, 'files/a'))).toEqual(['b', 'second.pdf']);
  await expect(storage.read('a/absent')).rejects.toMatchObject({ code: 'ENOENT' });
});
