import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { buffer, json, text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { CLOSE_SIGNED_OUT } from '@classroom/contract/live';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../server/src/platform/config';
import { openStorage } from '../server/src/platform/openStorage';
import { buildWorld } from '../server/src/testing/accessTable';
import { aStory, send, upload } from '../server/src/testing/content';
import { PASSWORD } from '../server/src/testing/people';
import { aDistrict, aSheet } from '../server/src/testing/rosters';
import { onPostgres } from '../server/src/testing/server';
import { aBusyClass, expectExactly, WriteLoad } from './support/load';
import { ServerProcess, withData } from './support/process';
import { Reader } from './support/reader';
import { outcomeOf, report, settingsFor, stopwatch } from './support/run';
import { hasS3, useS3 } from './support/s3';

const run = promisify(execFile);

describe.runIf(onPostgres && hasS3)('two processes on one Postgres and one S3 store', () => {
  const s3 = useS3();

  /** Each has a data folder of its own, as on two machines. */
  async function twoServers(more = {}) {
    const { DATA_DIR, ...shared } = { ...(await settingsFor('Postgres')), ...(await s3.newBucket()) };
    const start = async () =>
      (await ServerProcess.with({ ...shared, ...(await settingsFor('embedded')), ...more })).start();
    // Together and on an empty database, so that both try to migrate it.
    const [a, b] = await Promise.all([start(), start()]);
    const settings = { ...shared, DATA_DIR };
    const seeded = await withData(settings, async (data) => [await aBusyClass(data), await aDistrict(data)] as const);
    return { a, b, settings, room: seeded[0], admin: seeded[1].admin };
  }

  test('they share events, photos, jobs, throttles and sign-outs', async () => {
    const { a, b, room, admin } = await twoServers();
    const { teacher, parent, threadId, classId } = room;
    const reader = new Reader([b], parent, threadId);
    await expect.poll(() => reader.isConnected).toBe(true);
    const message = await send(a.as(teacher), threadId, 'Across');
    await expect.poll(() => reader.held.get(1)).toBe(message.id);

    const photo = await upload(a.as(teacher), { classId });
    const { id: storyId } = await aStory({ ...room, teacher: a.as(teacher) }, { photos: [{ id: photo.id }] });
    const { links } = (await b.as(parent).api('GET /api/stories/:storyId', { params: { storyId } })).photos[0];
    const download = await fetch(b.url + links.full);
    expect([download.status, (await buffer(download.body)).toString('hex', 0, 2)]).toEqual([200, 'ffd8']);

    const file = new Blob([aSheet(3)]);
    const { id: importId } = await a.as(admin).api('POST /api/imports', { query: { fileName: 'a.csv' }, file });
    await expect
      .poll(() => b.as(admin).api('GET /api/imports/:importId', { params: { importId } }))
      .toMatchObject({ status: 'previewed' });
    expect([a, b].flatMap(({ settings }) => readdirSync(settings.DATA_DIR))).toEqual([]);

    const signIn = (server, password) =>
      outcomeOf(server.as(teacher).api('POST /api/sessions', { body: { identifier: teacher.identifier, password } }));
    for (let guess = 0; guess < 10; guess++) expect(await signIn([a, b][guess % 2], 'wrong')).toBe('wrong_credentials');
    expect([await signIn(a, PASSWORD), await signIn(b, PASSWORD)]).toEqual(['too_many_attempts', 'too_many_attempts']);

    await a.as(teacher).api('POST /api/links/:linkId/revoke', { params: { linkId: parent.linkId } });
    expect(await b.statusOf(links.full)).toBe(404);
    await a.as(parent).api('DELETE /api/sessions/current');
    await expect.poll(() => reader.closeCodes[0]).toBe(CLOSE_SIGNED_OUT);
    expect([...a.logLines, ...b.logLines]).toEqual([]);
  });

  test('SIGTERM ends readiness, finishes and relays what is under way, and disturbs no other server', async () => {
    const { a, b, room } = await twoServers({ DRAIN_SECONDS: '3' });
    const [near, far] = [[a, b], [b]].map((servers) => new Reader(servers, room.parent, room.threadId));
    await expect.poll(() => near.isConnected && far.isConnected).toBe(true);
    const slow = request(`${a.url}/api/threads/${room.threadId}/messages`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${room.teacher.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');
    expect(await a.statusOf('/api/ready')).toBe(200);

    const ended = a.stop('SIGTERM');
    await expect.poll(() => a.statusOf('/api/ready')).toBe(503);
    expect(await a.statusOf('/api/health')).toBe(200);
    await expect.poll(() => near.closeCodes[0]).toBe(1001);
    expect(await a.statusOf('/api/health')).toBe(0);

    const id = randomUUID();
    const [answer] = await once(slow.end(JSON.stringify({ id, body: 'Just in time' })), 'response');
    expect(await json(answer)).toMatchObject({ id, seq: 1 });
    expect(await ended).toBe(0);
    await expect.poll(() => [near.held.get(1), far.held.get(1)]).toEqual([id, id]);

    // Long enough for the other to have looked for lost servers.
    await expect(expect.poll(() => far.closeCodes.length, { timeout: 3_000 }).toBe(1)).rejects.toThrow();
  });

  test('one is killed under load: writers and readers move to the other, and miss nothing', async () => {
    const { a, b, room, settings } = await twoServers();
    const [near, far] = [[a, b], [b]].map((servers) => new Reader(servers, room.parent, room.threadId));
    const load = new WriteLoad([a, b], room);
    await expect.poll(() => load.count).toBeGreaterThan(300);
    await a.stop('SIGKILL');
    const seconds = stopwatch();
    // The killed one may have stored a message and not lived to tell of it, so this reader must be made to look.
    await expect.poll(() => far.closeCodes).toHaveLength(1);
    const noticed = seconds();
    await load.progress();
    await load.finish();

    const sent = load.acknowledged.messages.toSorted();
    for (const { held } of [near, far]) await expect.poll(() => [...held.values()].sort()).toEqual(sent);
    expect(Object.keys(load.failures)).toEqual(['no_answer']);
    await withData(settings, (data) => expectExactly(data, room, load));
    report('one of two killed', { writes: load.count, noticed });
  });

  test('while the store hangs, photos are refused and messages go on', async () => {
    const { a, room } = await twoServers();
    const [teacher, photoId] = [a.as(room.teacher), randomUUID()];
    const uploading = () => upload(teacher, { classId: room.classId }, undefined, photoId);
    s3.signal('SIGSTOP');
    onTestFinished(() => s3.signal('SIGCONT'));
    const seconds = stopwatch();
    const refused = outcomeOf(uploading());
    expect(await Promise.race([send(teacher, room.threadId, 'Still here'), refused])).toMatchObject({ seq: 1 });
    expect(await refused).toBe('unavailable');
    report('S3 hanging', { refusedAfter: seconds() });

    s3.signal('SIGCONT');
    expect(await a.statusOf((await uploading()).links.small)).toBe(200);
  });

  test('doctor, backup and restore use the store, which is how photos move into one', async () => {
    const onDisk = await settingsFor('Postgres');
    const { parent, story } = await withData(onDisk, buildWorld);
    const inStore = { ...(await settingsFor('Postgres')), ...(await s3.newBucket()) };
    const classroom = (env, ...args) =>
      run(process.execPath, [process.env.TEST_COMMAND, ...args], { env, cwd: onDisk.DATA_DIR });
    await classroom(onDisk, 'backup', 'first.tar');
    await classroom(inStore, 'restore', 'first.tar');
    expect(readdirSync(inStore.DATA_DIR)).not.toContain('files');
    const server = await (await ServerProcess.with(inStore)).start();
    const { photos } = await server.as(parent).api('GET /api/stories/:storyId', { params: { storyId: story.id } });
    expect(await server.statusOf(photos[0].links.full)).toBe(200);

    const backedUp = await classroom(inStore, 'backup', 'second.tar');
    expect(backedUp.stdout).toContain('3 files');
    const examined = await classroom({ ...inStore, S3_SECRET_ACCESS_KEY: 'wrong' }, 'doctor').catch((error) => error);
    expect(examined).toMatchObject({ code: 1, stdout: expect.stringContaining('Check S3_URL') });
  });

  test('the store keeps, streams, lists and removes files, and tells a missing file from a wrong setting', async () => {
    const bucket = await s3.newBucket();
    const storage = await openStorage(readConfig(bucket));
    const listed = () => Readable.from(storage.list()).toArray();
    const large = randomBytes(6_000_000);
    await storage.putStream('a/large', Readable.from([large.subarray(0, 99), large.subarray(99)]), large.length);
    expect((await buffer(await storage.read('a/large'))).equals(large)).toBe(true);

    await storage.put('a/007', Buffer.from('one'));
    async function* failingAtItsEnd() {
      yield Buffer.from('two');
      throw new Error('The stream broke');
    }
    await expect(storage.putStream('a/007', Readable.from(failingAtItsEnd()), 3)).rejects.toThrow('broke');
    expect(await text(await storage.read('a/007'))).toBe('one');

    for (const _ of ['once', 'again']) await storage.remove('a/large');
    await expect(storage.read('a/large')).rejects.toMatchObject({ code: 'ENOENT' });
    const [before, ...others] = await listed();
    expect([before, others]).toMatchObject([{ path: 'a/007', size: 3 }, []]);
    await storage.put('a/007', Buffer.from('two'));
    expect((await listed())[0].version).not.toBe(before.version);

    // A listing comes in pages of 1,000.
    const putting = (name) => storage.put(`b/${name}`, Buffer.from('x'));
    await Readable.from(Array(1_001).keys()).map(putting, { concurrency: 8 }).toArray();
    expect(new Set((await listed()).map(({ path }) => path)).size).toBe(1_002);

    expect(await Readable.from(storage.list('a/')).toArray()).toMatchObject([{ path: 'a/007' }]);

    const wronglySet = (wrong) => openStorage(readConfig({ ...bucket, ...wrong })).then((other) => other.read('a/007'));
    await expect(wronglySet({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow('403 SignatureDoesNotMatch');
    await expect(wronglySet({ S3_URL: `${bucket.S3_URL}x` })).rejects.toThrow('404 NoSuchBucket');
  });
});
