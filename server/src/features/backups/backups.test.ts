import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { readConfig } from '../../platform/config';
import { unwatched } from '../../platform/progress';
import { aStory, aThread, send, upload } from '../../testing/content';
import { contentsOf, filesOf, withDatabase } from '../../testing/contents';
import { aClass, aPerson } from '../../testing/people';
import { freshSettings, onPostgres, TestServer, useServer } from '../../testing/server';
import { backUpToFile } from './backup';
import { checksumLine, checksumOf, parseChecksums, partOf } from './format';
import { backUpIfDue } from './nightly';
import { restore } from './restore';
import { verifyBackup } from './verify';

const AWKWARD = 'Tab\there, "quoted", \\N, a line\nbreak \u2028 and 🌱 مرحبا';

const scratch = mkdtempSync(join(tmpdir(), 'classroom-backups-'));
const dataDirs: string[] = [];
afterAll(() => {
  for (const folder of [scratch, ...dataDirs]) rmSync(folder, { recursive: true, force: true });
});

async function emptyPlace() {
  const settings = await freshSettings();
  dataDirs.push(settings.DATA_DIR);
  return settings;
}

const restoreInto = (settings, path, overwrite = false, watcher = unwatched) =>
  restore(readConfig(settings), { path, overwrite }, watcher);

async function aSchoolWithAPhoto(server) {
  const room = await aClass(server);
  const admin = await aPerson(server, { role: 'district_admin', districtId: room.districtId });
  const photo = await upload(room.teacher, { classId: room.classId });
  const story = await aStory(room, { text: AWKWARD, photos: [{ id: photo.id, description: '' }] });
  await send(room.teacher, await aThread(room.teacher, room.parent), AWKWARD);
  await server.settle();
  return { ...room, admin, photo, story, photoPath: `classes/${room.classId}/${photo.id}.jpg` };
}

describe('a backup file', { timeout: 240_000 }, () => {
  const archive = join(scratch, 'school.tar');
  let source;
  let school;
  let saved;

  beforeAll(async () => {
    source = await emptyPlace();
    const server = await new TestServer().start(source);
    school = await aSchoolWithAPhoto(server);
    await server.app.dispatcher.stop();
    await sql`insert into throttles select 'key ' || n, n, now() + interval '1 day' from generate_series(1, 4500) n`.execute(
      server.app.db,
    );
    await sql`insert into pgboss.job (name, data, start_after) values
      ('remove-photo-files', '{"photos": []}', now() + interval '1 day'), ('sweep-expired', 'null', now() + interval '1 day')`.execute(
      server.app.db,
    );
    await backUpToFile(server.app, archive, unwatched);
    await expect(backUpToFile(server.app, archive, unwatched)).rejects.toThrow('already exists');
    await server.stop();
    saved = await contentsOf(source);
  });

  let copies = 0;
  /** The archive unpacked by tar itself, changed, and given checksums that fit. */
  async function rewritten(change: (header, folder: string) => void) {
    const folder = join(scratch, `copy-${copies++}`);
    mkdirSync(folder);
    execFileSync('tar', ['-xf', archive, '-C', folder]);
    const header = JSON.parse(readFileSync(join(folder, 'backup.json'), 'utf8'));
    change(header, folder);
    writeFileSync(join(folder, 'backup.json'), JSON.stringify(header));
    let lines = '';
    for (const name of parseChecksums(readFileSync(join(folder, 'SHA256SUMS'), 'utf8')).keys())
      lines += checksumLine(name, await checksumOf(partOf(name, readFileSync(join(folder, name))).bytes));
    writeFileSync(join(folder, 'SHA256SUMS'), lines);
    return folder;
  }

  test('restores every row, job, secret and photo, and people carry on where they were', async () => {
    expect(statSync(archive).mode & 0o777).toBe(0o600);
    expect(saved.rows['pgboss.job']).toHaveLength(2);
    expect(Object.keys(saved.files)).toContain(school.photoPath);
    const target = await emptyPlace();
    const lines: string[] = [];
    await restoreInto(target, archive, false, { ...unwatched, report: (line) => lines.push(line) });
    expect(lines).toEqual(expect.arrayContaining(['Checking the backup…', 'Restoring…']));
    expect(await contentsOf(target)).toEqual(saved);

    const server = await new TestServer().start(target);
    onTestFinished(() => server.stop());
    const story = await server.as(school.parent.token)('GET /api/stories/:storyId', {
      params: { storyId: school.story.id },
    });
    expect(story.text).toBe(AWKWARD);
    await aSchoolWithAPhoto(server);
    await expect(restoreInto(target, archive, true)).rejects.toThrow('Another classroom process');
  });

  test('replaces data only when told to, and a restore that fails or is stopped changes nothing', async () => {
    const target = await emptyPlace();
    const server = await new TestServer().start(target);
    await aSchoolWithAPhoto(server);
    await server.app.storage.put(school.photoPath, Buffer.from('The backup holds another file of this name.'));
    await server.stop();
    const before = await contentsOf(target);

    await expect(restoreInto(target, archive)).rejects.toThrow('--overwrite');
    // It fails after the rows and files have gone in.
    const failing = await rewritten((header) => header.sequences.push({ name: 'absent', value: '1' }));
    await expect(restoreInto(target, failing, true)).rejects.toThrow('the data here is as it was');
    const stopping = new AbortController();
    const watcher = { signal: stopping.signal, report: (line) => line === 'Restoring…' && stopping.abort() };
    await expect(restoreInto(target, archive, true, watcher)).rejects.toThrow('did not finish');
    expect(await contentsOf(target)).toEqual(before);

    await restoreInto(target, archive, true);
    expect(await contentsOf(target)).toEqual(saved);

    await withDatabase(target, (query) => query("insert into migrations values ('999_future.sql')"));
    await expect(restoreInto(target, archive, true)).rejects.toThrow('database was written by a newer release');
    expect(await withDatabase(target, (query) => query("select from migrations where name like '999%'"))).toHaveLength(
      1,
    );
  });

  test("does not take the place of files or of another program's tables", async () => {
    const target = await emptyPlace();
    mkdirSync(join(target.DATA_DIR, 'files'));
    writeFileSync(join(target.DATA_DIR, 'files/other.jpg'), 'a photo');
    await expect(restoreInto(target, archive)).rejects.toThrow('Files are stored here');
    await withDatabase(target, (query) => query('create table payroll (id int)'));
    await expect(restoreInto(target, archive, true)).rejects.toThrow("another program's tables");
    expect(await contentsOf(target)).toMatchObject({
      rows: { 'public.payroll': [] },
      files: { 'other.jpg': expect.any(String) },
    });
  });

  test('that is damaged, cut short or too new is refused before anything is made', async () => {
    const target = { DATA_DIR: join(scratch, 'never made') };
    const whole = readFileSync(archive);
    const flipped = (at: number) => Buffer.from(whole).fill(whole[at] ^ 1, at, at + 1);
    const broken = [
      flipped(10),
      flipped(whole.indexOf('001_people')),
      flipped(whole.indexOf('rows/') + 520),
      flipped(whole.lastIndexOf(Buffer.from([0xff, 0xd8, 0xff])) + 20),
      flipped(whole.lastIndexOf('  backup.json') - 3),
      whole.subarray(0, Math.floor(whole.length / 2)),
      whole.subarray(0, whole.lastIndexOf('SHA256SUMS')),
      Buffer.alloc(0),
      Buffer.from('Not a backup. '.repeat(100)),
    ];
    for (const bytes of broken) {
      writeFileSync(join(scratch, 'broken.tar'), bytes);
      await expect(restoreInto(target, join(scratch, 'broken.tar'))).rejects.toThrow('damaged');
    }
    for (const change of [(header) => header.format++, (header) => header.migrations.push('999_future.sql')])
      await expect(restoreInto(target, await rewritten(change))).rejects.toThrow('made by a newer release');

    const folder = await rewritten(() => {});
    const sums = readFileSync(join(folder, 'SHA256SUMS'), 'utf8');
    writeFileSync(join(folder, 'SHA256SUMS'), sums.replace(/^.*\.jpg\n/m, ''));
    await expect(restoreInto(target, folder)).rejects.toThrow('parts are missing');
    writeFileSync(join(folder, 'SHA256SUMS'), sums.replace('  files/', '  files/../../'));
    await expect(restoreInto(target, folder)).rejects.toThrow('bad name');
    await expect(restoreInto(target, join(scratch, 'absent.tar'))).rejects.toThrow('cannot be opened');
    expect(existsSync(target.DATA_DIR)).toBe(false);
  });

  test('from an earlier release is migrated as it is restored', async () => {
    const earlier = await rewritten((header, folder) => {
      header.migrations = header.migrations.filter((name) => name !== '018_backups.sql');
      // Its table has no rows here, so any other can hold its place.
      const index = header.tables.findIndex(({ name }) => name === 'last_backups');
      header.tables[index] = header.tables[0];
      const migrations = `rows/${header.tables.findIndex(({ name }) => name === 'migrations')}/0.jsonl.gz`;
      writeFileSync(join(folder, migrations), gzipSync(header.migrations.map((name) => `["${name}"]`).join('\n')));
      const totals = JSON.parse(readFileSync(join(folder, 'totals.json'), 'utf8'));
      writeFileSync(join(folder, 'totals.json'), JSON.stringify({ ...totals, rows: totals.rows - 1 }));
    });
    const target = await emptyPlace();
    await restoreInto(target, earlier);
    expect(await contentsOf(target)).toEqual(saved);
    expect(await withDatabase(target, (query) => query('select from last_backups'))).toEqual([]);
  });

  test('from a database that folds letters another way gets the search keys of this one', async () => {
    const foreign = await rewritten((header, folder) => {
      const index = header.tables.findIndex(({ name }) => name === 'memberships');
      const path = join(folder, `rows/${index}/0.jsonl.gz`);
      const [rows, { identifier }] = [gunzipSync(readFileSync(path)).toString(), school.teacher];
      expect(rows).toContain(identifier);
      writeFileSync(path, gzipSync(rows.replaceAll(identifier, identifier.toUpperCase())));
    });
    const target = await emptyPlace();
    await restoreInto(target, foreign);
    expect(await contentsOf(target)).toEqual(saved);
  });

  test.runIf(onPostgres)("needs no more than the rights of the database's owner", async () => {
    const target = await emptyPlace();
    const name = target.DATABASE_URL.split('/').at(-1);
    await withDatabase(target, (query) => query(`create user ${name}; alter database ${name} owner to ${name}`));
    const asOwner = { ...target, DATABASE_URL: target.DATABASE_URL.replace('postgres@', `${name}@`) };
    await restoreInto(asOwner, archive);
    await restoreInto(asOwner, archive, true);
    expect(await contentsOf(asOwner)).toEqual(saved);
  });

  test.runIf(!onPostgres)('replaces an embedded database that this release cannot open', async () => {
    writeFileSync(join(source.DATA_DIR, 'database/PG_VERSION'), '17\n');
    await expect(new TestServer().start(source)).rejects.toThrow('of Postgres 17');
    await expect(restoreInto(source, archive)).rejects.toThrow('--overwrite');
    await restoreInto(source, archive, true);
    expect(await contentsOf(source)).toEqual(saved);
  });
});

describe('while the server runs', { timeout: 240_000 }, () => {
  const nightly = join(scratch, 'nightly');
  const server = useServer(() => ({ NIGHTLY_BACKUPS: '7', BACKUP_DIR: nightly }));
  let school;

  test('nothing is backed up before a school is set up', async () => {
    await backUpIfDue(server.app, unwatched);
    await expect(backUpToFile(server.app, join(scratch, 'empty.tar'), unwatched)).rejects.toThrow('No school');
    expect(existsSync(nightly)).toBe(false);
    school = await aSchoolWithAPhoto(server);
    expect((await school.admin.api('GET /api/district/upkeep')).backup).toEqual({
      madeAt: null,
      overdue: true,
      failure: null,
    });
  });

  test('a photo that is deleted after the rows were read is in the backup, and then leaves the store', async () => {
    const { teacher, story, photoPath } = await aSchoolWithAPhoto(server);
    const { storage } = server.app;
    const list = storage.list;
    onTestFinished(() => void Object.assign(storage, { list }));
    storage.list = async function* (folder) {
      if (!folder) {
        await teacher.api('DELETE /api/stories/:storyId', { params: { storyId: story.id } });
        await server.settle();
        expect(await filesOf(server.settings)).not.toHaveProperty([photoPath]);
      }
      yield* list(folder);
    };
    const archive = join(scratch, 'busy.tar');
    await backUpToFile(server.app, archive, unwatched);
    expect((await verifyBackup(archive, unwatched)).checksums.has(`files/${photoPath}`)).toBe(true);
    expect(Object.keys(await filesOf(server.settings)).filter((path) => path.endsWith(photoPath))).toEqual([]);
  });

  test('the rows are those of one moment, however many are being written', async () => {
    const threadId = await aThread(school.teacher, school.parent);
    await send(school.teacher, threadId, 'First');
    let writing = true;
    const writers = [1, 2, 3].map(async () => {
      while (writing) await send(school.teacher, threadId, 'Again');
    });
    // Either may get its turn first, and before any write.
    const finished: string[] = [];
    const backups = ['one.tar', 'two.tar'].map(async (name) => {
      await backUpToFile(server.app, join(scratch, name), unwatched);
      finished.push(join(scratch, name));
    });
    await Promise.all(backups).finally(() => (writing = false));
    await Promise.all(writers);
    const target = await emptyPlace();
    await restoreInto(target, finished[1]);
    const [{ counted, last }] = await withDatabase(target, (query) =>
      query(
        `select (select count(*) from messages where thread_id = t.id) as counted, last_seq as last from threads t where id = '${threadId}'`,
      ),
    );
    expect(counted).toBeGreaterThan(1);
    expect(counted).toBe(last);
  });

  test('the console shows the last backup, one that failed since, and jobs that gave up', async () => {
    const upkeep = () => school.admin.api('GET /api/district/upkeep');
    const { backup, failedJobs } = await upkeep();
    expect([backup, failedJobs]).toEqual([{ madeAt: expect.any(String), overdue: false, failure: null }, []]);

    mkdirSync(join(scratch, 'blocked.tar.partial'));
    await expect(backUpToFile(server.app, join(scratch, 'blocked.tar'), unwatched)).rejects.toThrow('backup failed');
    await sql`insert into pgboss.job (name, data, retry_limit) values ('remove-photo-files', '{}', 0)`.execute(
      server.app.db,
    );
    await server.settle();
    expect(await upkeep()).toEqual({
      backup: { ...backup, failure: { at: expect.any(String), reason: expect.stringContaining('EISDIR') } },
      failedJobs: [{ name: 'remove-photo-files', count: 1, lastAt: expect.any(String) }],
    });
    await backUpToFile(server.app, join(scratch, 'mended.tar'), unwatched);
    expect((await upkeep()).backup.failure).toBeNull();
  });

  test('a backup that finds none of the photos keeps the rows, and counts as failed', async () => {
    const { storage } = server.app;
    const list = storage.list;
    onTestFinished(() => void Object.assign(storage, { list }));
    storage.list = () => list('elsewhere/');
    const archive = join(scratch, 'bare.tar');
    server.clock.advance(1_000);
    await expect(backUpToFile(server.app, archive, unwatched)).rejects.toThrow('none of their photos');
    expect((await verifyBackup(archive, unwatched)).totals.rows).toBeGreaterThan(0);
    const { backup } = await school.admin.api('GET /api/district/upkeep');
    expect(backup.failure.reason).toContain('none of their photos');
  });

  test('a backup that is stopped leaves nothing', async () => {
    const stopping = new AbortController();
    const watcher = { signal: stopping.signal, report: (line) => line === 'Saving files…' && stopping.abort() };
    await expect(backUpToFile(server.app, join(scratch, 'stopped.tar'), watcher)).rejects.toThrow('stopped');
    expect(readdirSync(scratch).filter((name) => name.startsWith('stopped'))).toEqual([]);
  });

  test("seven nights are kept by the school's clock, for their owner only, and share unchanged photos", async () => {
    const copyIn = (night: string) => join(nightly, night, 'files', school.photoPath);
    const at = async (instant: string) => {
      server.clock.set(instant);
      await backUpIfDue(server.app, unwatched);
      return readdirSync(nightly);
    };
    // 01:30 and 02:30 in New York.
    expect(await at('2040-01-02T06:30:00Z')).toEqual(['2040-01-01']);
    mkdirSync(join(nightly, '2040-01-02.partial'));
    expect(await at('2040-01-02T07:30:00Z')).toEqual(['2040-01-01', '2040-01-02']);
    expect(await at('2040-01-02T23:00:00Z')).toHaveLength(2);
    for (let night = 0; night < 7; night++) await at(new Date(Date.parse(server.clock.now()) + DAY).toISOString());
    expect(readdirSync(nightly)).toEqual([3, 4, 5, 6, 7, 8, 9].map((day) => `2040-01-0${day}`));
    expect(statSync(copyIn('2040-01-09')).nlink).toBe(7);
    for (const path of ['', ...readdirSync(nightly, { recursive: true })])
      expect(statSync(join(nightly, path)).mode & 0o077).toBe(0);

    writeFileSync(copyIn('2040-01-09'), 'decayed');
    await at('2040-01-10T12:00:00Z');
    await expect(verifyBackup(join(nightly, '2040-01-09'), unwatched)).rejects.toThrow('damaged');
    const target = await emptyPlace();
    await restoreInto(target, join(nightly, '2040-01-10'));
    expect((await filesOf(target))[school.photoPath]).toBe((await filesOf(server.settings))[school.photoPath]);
  });
});

test('nightly backups are on by default for the embedded database only', () => {
  const nights = (env) => readConfig(env).backups.nights;
  expect([
    nights({}),
    nights({ DATABASE_URL: 'postgres://127.0.0.1/school' }),
    nights({ NIGHTLY_BACKUPS: '0' }),
  ]).toEqual([7, 0, 0]);
  expect(() => nights({ NIGHTLY_BACKUPS: 'yes' })).toThrow('NIGHTLY_BACKUPS');
});
