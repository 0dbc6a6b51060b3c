import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { withConnection } from './driver';
import { keepTidy, openEmbedded, POSTGRES_VERSION } from './embedded';
import { FolderInUse } from './folderLock';
import { migrate } from './migrate';

const log = pino({ level: 'silent' });
const folder = fs.mkdtempSync(join(tmpdir(), 'classroom-embedded-'));
let driver;
const query = (text) => withConnection(driver, async (connection) => (await connection.query(text)).rows);

beforeAll(async () => {
  driver = await openEmbedded(folder, log);
  await migrate(driver);
});
afterAll(async () => {
  await driver.end();
  fs.rmSync(folder, { recursive: true });
});

test('a commit reaches the disk with fsync', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await query("insert into secrets values ('durable', 'yes')");
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
});

test('a folder in use cannot be opened again', async () => {
  await expect(openEmbedded(folder, log)).rejects.toBeInstanceOf(FolderInUse);
});

test('the version that folders are held to is the one that PGlite writes', () => {
  expect(fs.readFileSync(join(folder, 'database/PG_VERSION'), 'utf8').trim()).toBe(POSTGRES_VERSION);
});

test('upkeep gives back the space of dead rows', async () => {
  const size = async () => (await query("select pg_relation_size('throttles') as bytes"))[0].bytes;
  await query('insert into throttles select n, 1, now() from generate_series(1, 5000) n; delete from throttles');
  expect(await size()).toBeGreaterThan(100_000);
  await keepTidy(driver);
  expect(await size()).toBe(0);
});

test('changed access views are made anew, and a database from a newer release is refused', async () => {
  await query("drop view access.to_class; comment on schema access is 'older'");
  await migrate(driver);
  expect(await query('select * from access.to_class')).toEqual([]);

  await query("insert into migrations values ('999_future.sql')");
  await expect(migrate(driver)).rejects.toThrow('newer release');
});
