import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { limits } from '@classroom/contract/limits';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../scripts/postgres';
import { aThread, send, upload } from '../testing/content';
import { aClass, aPerson } from '../testing/people';
import { refusalOf } from '../testing/refusal';
import { useServer } from '../testing/server';
import { listen } from '../testing/socket';
import { readConfig } from './config';

let METRICS_PORT;
beforeAll(async () => {
  METRICS_PORT = String(await freePort());
});
const server = useServer(() => ({ METRICS_PORT }));

test('metrics are on their own loopback port, and name routes by pattern', async () => {
  const { teacher, parent } = await aClass(server);
  const threadId = await aThread(teacher, parent);
  await send(teacher, threadId, 'Hello');
  await listen(server, parent);
  await fetch(`${server.url}/api/${threadId}`);

  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'classroom_request_seconds_count{route="POST /api/threads/:threadId/messages",status="200"} 1',
      'classroom_sockets 1',
      'classroom_database_up 1',
      'classroom_jobs{state="failed"} 0',
      expect.stringMatching(/^classroom_dispatch_delay_seconds \d/),
      expect.stringMatching(/^process_resident_memory_bytes \d/),
    ]),
  );
  expect(metrics).not.toContain(threadId);
  for (const path of ['/metrics', '/api/metrics']) expect((await fetch(server.url + path)).status).toBe(404);
  expect([server.app.config.metrics.host, readConfig({}).metrics]).toEqual(['127.0.0.1', undefined]);
});

test("an answer names its request: by the proxy's id, unless that could be any text", async () => {
  const idFor = async (given) =>
    (await fetch(`${server.url}/api/me`, { headers: { 'x-request-id': given } })).headers.get('x-request-id');
  const given = randomUUID();
  expect(await idFor(given)).toBe(given);
  expect(await idFor('Ana Reyes is absent today')).toMatch(/^[0-9a-f-]{36}$/);
});

test.each([
  [{ S3_URL: 'photos' }, 'S3_URL'],
  [{ S3_URL: 'https://s3.example.org/bucket/folder' }, 'S3_URL'],
  [{ S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 'b' }, 'S3_URL'],
  [{ S3_URL: 'https://s3.example.org/bucket', AWS_ACCESS_KEY_ID: 'a', AWS_SECRET_ACCESS_KEY: 'b' }, 'S3_ACCESS_KEY_ID'],
  [{ METRICS_PORT: 'yes' }, 'METRICS_PORT'],
  [{ DRAIN_SECONDS: '-1' }, 'DRAIN_SECONDS'],
])('the settings %j are refused by name', (settings, name) => {
  expect(() => readConfig(settings)).toThrow(name);
});

test.each([
  [
    'events',
    (_socket, { id }) =>
      server.app.live.publish({ kind: 'user', id }, { channel: 'roster', classId: 'x'.repeat(125) }, [id]),
  ],
  ['the answers to its pings', (socket) => socket.ping(Buffer.alloc(125))],
])('a socket that does not read %s is dropped', async (_name, cause) => {
  const person = await aPerson(server);
  await expect.poll(() => server.app.live.socketCount, { timeout: 10_000 }).toBe(0);
  const { socket } = await listen(server, person);
  socket.on('error', () => {}).pause();
  // The system's own buffers take some megabytes first.
  for (let sent = 0; sent < 250_000 && server.app.live.socketCount > 0; sent++) {
    cause(socket, person);
    if (sent % 100 === 0) await new Promise(setImmediate);
  }
  expect(server.app.live.socketCount).toBe(0);
});

/** Announces the largest photo, and sends none of it. */
async function aStalledUpload({ teacher, classId }) {
  const stalled = request(`${server.url}/api/photos/${randomUUID()}?classId=${classId}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${teacher.token}`,
      'content-type': 'application/octet-stream',
      'content-length': limits.photoBytes,
    },
  });
  onTestFinished(() => void stalled.destroy());
  stalled.on('error', () => {}).flushHeaders();
  return stalled;
}

test('uploads past their share of memory are told to wait, while messages go on', async () => {
  const rooms = await Promise.all(Array.from({ length: 6 }, () => aClass(server)));
  const firstRefusal = async (stalled) => json((await Promise.race(stalled.map((one) => once(one, 'response'))))[0]);
  const busy = { error: 'unavailable', retryAfterSeconds: 10 };
  const stall = (room, length) => Promise.all(Array.from({ length }, () => aStalledUpload(room)));

  const ofOne = await stall(rooms[0], 5);
  expect(await firstRefusal(ofOne)).toEqual(busy);
  const { teacher, parent, classId } = rooms[5];
  await upload(teacher, { classId });

  const ofOthers = (await Promise.all(rooms.slice(1, 5).map((room) => stall(room, 4)))).flat();
  expect(await firstRefusal(ofOthers)).toEqual(busy);
  expect(await send(teacher, await aThread(teacher, parent), 'Still here')).toMatchObject({ seq: 1 });

  for (const stalled of [...ofOne, ...ofOthers]) stalled.destroy();
  const largest = () =>
    refusalOf(upload(rooms[0].teacher, { classId: rooms[0].classId }, Buffer.alloc(limits.photoBytes)));
  await expect.poll(() => largest().catch(String), { timeout: 30_000 }).toEqual({ error: 'not_a_picture' });
});
