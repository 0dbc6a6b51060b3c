import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { requestLine } from '@classroom/contract/api';
import { endpoints } from '@classroom/contract/endpoints';
import { limits } from '@classroom/contract/limits';
import { LIVE_PATH } from '@classroom/contract/live';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { buildWorld } from '../server/src/testing/accessTable';
import { aJpeg, aStory, send, upload } from '../server/src/testing/content';
import { PASSWORD } from '../server/src/testing/people';
import { refusalOf } from '../server/src/testing/refusal';
import { zipOf } from '../server/src/testing/rosters';
import { aBlankPng, aWorkbookWith, aZipBomb, MEGABYTE, repeated, understated } from './support/bombs';
import { ServerProcess, withData } from './support/process';
import { databases, outcomeOf, report, settingsFor, stopwatch } from './support/run';

/** The embedded database takes some 400 of its own. */
const MOST_MEGABYTES = databases[0] === 'embedded' ? 1_400 : 1_000;
const MOST_SECONDS = 10;

/** A server that is killed if it outgrows its memory, and `timed`, which holds one refusal to its time. */
async function aCappedServer(what: string) {
  const settings = await settingsFor(databases[0]);
  const world = await withData(settings, buildWorld);
  const server = await (await ServerProcess.with(settings)).start();
  const watch = setInterval(() => server.isRunning && server.peakMemory > MOST_MEGABYTES && server.stop('SIGKILL'), 50);
  onTestFinished(() => clearInterval(watch));

  const figures = { restingMegabytes: server.peakMemory, slowest: 0 };
  async function timed<T>(attempt: () => Promise<T>): Promise<T> {
    const seconds = stopwatch();
    const result = await attempt();
    expect(seconds()).toBeLessThan(MOST_SECONDS);
    figures.slowest = Math.max(figures.slowest, seconds());
    return result;
  }
  async function expectUnharmed(): Promise<void> {
    expect(await server.statusOf('/api/ready')).toBe(200);
    expect(server.peakMemory).toBeLessThan(MOST_MEGABYTES);
    expect(server.logLines).toEqual([]);
    report(what, { ...figures, peakMegabytes: server.peakMemory });
  }
  return { server, world, teacher: server.as(world.teacher), timed, expectUnharmed };
}

/** Sends until the server answers, which it must do without having read everything. */
async function answerToStream(url: string, method: string, headers: object, bytes: number) {
  const sending = request(url, { method, headers });
  // A server that closes while bytes are still coming resets the connection, and its answer can be lost.
  if ('content-length' in headers) sending.flushHeaders();
  else repeated(' ', bytes).pipe(sending, { end: false });
  const [response] = await once(sending, 'response');
  return json(response).finally(() => sending.on('error', () => {}).destroy());
}

// Memory is read from /proc.
describe.runIf(process.platform === 'linux')(`within ${MOST_MEGABYTES} MB and ${MOST_SECONDS} seconds`, () => {
  test('text, photos in a story, bodies, uploads, frames and guesses past their limits are refused', async () => {
    const { server, world, teacher, timed, expectUnharmed } = await aCappedServer('limits');
    const [room, text] = [{ ...world.room, teacher }, 'x'.repeat(limits.text + 1)];
    const photos = Array.from({ length: limits.photosPerStory + 1 }, () => ({ id: randomUUID() }));
    const problems = async (call) => (await timed(() => refusalOf(call()))).fields;
    const tooLong = { problem: 'too_long', limit: limits.text };
    expect(await problems(() => send(teacher, world.threadId, text))).toEqual({ body: tooLong });
    expect(await problems(() => aStory(room, { text }))).toEqual({ text: tooLong });
    expect(await problems(() => aStory(room, { photos }))).toEqual({
      photos: { problem: 'too_many', limit: limits.photosPerStory },
    });

    const uploads = Object.entries(endpoints).filter(([, endpoint]) => endpoint.upload && !endpoint.public);
    for (const [name, { upload }] of [...uploads, ['POST /api/stories', {}]]) {
      const limit = upload?.maxBytes ?? limits.jsonBytes;
      const { method, path } = requestLine(name, { params: new Proxy({}, { get: () => randomUUID() }) });
      const { token } = Object.values(world.people).find(({ role }) => upload?.roles?.includes(role)) ?? teacher;
      const headers = {
        authorization: `Bearer ${token}`,
        'content-type': upload ? 'application/octet-stream' : 'application/json',
      };
      for (const length of [{ 'content-length': limit + 1 }, {}]) {
        const answer = await timed(() =>
          answerToStream(server.url + path, method, { ...headers, ...length }, limit + 1),
        );
        expect(answer, name).toEqual({ error: 'too_large', limit });
      }
    }

    const socket = new WebSocket(server.url + LIVE_PATH, { headers: { authorization: `Bearer ${teacher.token}` } });
    await once(socket, 'message');
    socket.send('x'.repeat(limits.socketFrameBytes + 1));
    expect((await timed(() => once(socket, 'close')))[0]).toBe(1009);

    const signIn = ({ identifier }, password) =>
      outcomeOf(teacher.api('POST /api/sessions', { body: { identifier, password } }));
    const guesses = await timed(() =>
      Promise.all(Array.from({ length: 100 }, (_, at) => signIn(teacher, `guess ${at}`))),
    );
    expect(guesses.sort()).toEqual([...Array(90).fill('too_many_attempts'), ...Array(10).fill('wrong_credentials')]);
    expect(await signIn(world.parent, PASSWORD)).toBe('done');
    await expectUnharmed();
  });

  test('pixel bombs are refused', async () => {
    const { world, teacher, timed, expectUnharmed } = await aCappedServer('pixel bombs');
    const overstated = await aJpeg();
    overstated.fill(0xfd, overstated.indexOf('ffc0', 0, 'hex') + 5, overstated.indexOf('ffc0', 0, 'hex') + 9);
    const refusalTo = (bytes) => timed(() => refusalOf(upload(teacher, { classId: world.classId }, bytes)));
    for (const bomb of [overstated, await aBlankPng(10_960), await aBlankPng(40_000)])
      expect(await refusalTo(bomb)).toEqual({ error: 'too_many_pixels', limit: limits.photoMegapixels });
    // Under 120 megapixels, yet a gigabyte to decode.
    expect(await refusalTo(await aBlankPng(10_944, true))).toEqual({ error: 'too_many_pixels', limit: 60 });
    await expectUnharmed();
  });

  test('a crowd of the largest photos holds up no message', async () => {
    const { world, teacher, timed, expectUnharmed } = await aCappedServer('a crowd of photos');
    const photos = [...Array(2).fill(await aBlankPng(7_744, true)), ...Array(10).fill(await aJpeg(12_000, 10_000))];
    let waiting = photos.length;
    const uploads = photos.map((bytes) => upload(teacher, { classId: world.classId }, bytes).finally(() => waiting--));
    let sent = 0;
    for (; waiting > 0; sent++) await timed(() => send(teacher, world.threadId, 'Still here'));
    expect((await Promise.all(uploads)).map(({ width }) => width)).toEqual(Array(12).fill(limits.photoSide));
    expect(sent).toBeGreaterThan(uploads.length);
    await expectUnharmed();
  });

  test('zip bombs and workbook bombs are refused', async () => {
    const { server, world, timed, expectUnharmed } = await aCappedServer('zip bombs');
    const { api } = server.as(world.districtAdmin);
    const [overLimit, underLimit] = await Promise.all([
      aZipBomb(limits.rosterUnpackedBytes / MEGABYTE + 1),
      aZipBomb(900),
    ]);
    const cell = (address) => `<c r="${address}"><v>1</v></c>`;
    const bombs = {
      'past the limit': [overLimit, 'too_large'],
      'under it, and tiny': [underLimit, 'too_large'],
      'understating its size': [understated(overLimit), 'damaged_file'],
      'of many files': [
        zipOf(Object.fromEntries(Array.from({ length: 5_000 }, (_, at) => [`${at}.csv`, 'a']))),
        'too_large',
      ],
      'with a cell in the far corner': [
        await aWorkbookWith(`<row r="1048576">${cell('XFD1048576')}</row>`),
        'too_large',
      ],
      'with a row past the last': [await aWorkbookWith('<row r="4e9"></row>'), 'damaged_file'],
    };
    for (const [what, [bytes, cause]] of Object.entries(bombs)) {
      await timed(async () => {
        const { id: importId } = await api('POST /api/imports', {
          query: { fileName: 'a.zip' },
          file: new Blob([bytes]),
        });
        await expect
          .poll(() => api('GET /api/imports/:importId', { params: { importId } }), {
            message: what,
            timeout: MOST_SECONDS * 1000,
          })
          .toMatchObject({ status: 'refused', refusal: { cause } });
      });
    }
    await expectUnharmed();
  });
});
