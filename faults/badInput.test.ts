import { once } from 'node:events';
import { requestLine } from '@classroom/contract/api';
import { endpoints } from '@classroom/contract/endpoints';
import { errorStatus } from '@classroom/contract/errors';
import { LIVE_PATH } from '@classroom/contract/live';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { buildWorld } from '../server/src/testing/accessTable';
import { aStory, aThread, send } from '../server/src/testing/content';
import { useServerWithEveryService } from '../server/src/testing/everyService';
import { aClass, signedIn } from '../server/src/testing/people';
import { badFrame, damaged, damageTo, toJson } from './support/badInput';
import { full, report, seed } from './support/run';

const REQUESTS_EACH = full ? 300 : 12;
const FRAMES = full ? 3_000 : 100;
const HANG_MS = 30_000;

const server = useServerWithEveryService();
const rows = Object.assign(
  {},
  ...Object.values(import.meta.glob('../server/src/features/**/*.access.ts', { eager: true, import: 'default' })),
);

const answers: Record<number, number> = {};
afterAll(() => report('bad input', { seed, endpoints: Object.keys(endpoints).length, answers, FRAMES }));

async function idsAround({ otherRoom, otherSchool, room, story, threadId, people }): Promise<string[]> {
  const others = [otherRoom.classId, otherRoom.parent.studentId, otherRoom.parent.linkId, otherSchool.schoolId];
  const theirs = [(await aStory(otherRoom)).id, await aThread(otherRoom.teacher, otherRoom.parent)];
  const ours = [room.classId, room.parent.studentId, room.districtId, story.id, story.photos[0].id, threadId];
  return [...others, ...theirs, ...ours, ...Object.values(people).map(({ id }) => id)];
}

async function answerTo(name, input, token): Promise<{ status: number; text: string }> {
  const { method, path } = requestLine(name, input);
  const body = method === 'GET' ? undefined : (input.file ?? toJson(input.body));
  const type = input.file === undefined ? 'application/json' : 'application/octet-stream';
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': type }),
    },
    redirect: 'manual',
    signal: AbortSignal.timeout(HANG_MS),
  });
  return { status: response.status, text: await response.text() };
}

/** Answers whether any request passed, the good one at the last, which shows that the bad ones were near misses. */
async function feed(name, { world, ids }): Promise<boolean> {
  const { allowed, input = () => ({}) } = rows[name];
  const aGoodRequest = async () => {
    const caller = allowed[0] === 'anonymous' ? undefined : await signedIn(server, world.people[allowed[0]]);
    return { token: caller?.token, good: await input(world, caller ?? { api: server.anonymous }) };
  };

  let request = await aGoodRequest().catch(() => undefined);
  if (!request) return false;
  let anyPassed = false;
  const numRuns = Object.keys(request.good).length > 0 || endpoints[name].query ? REQUESTS_EACH : 3;
  for (const damage of fc.sample(damageTo(endpoints[name], request.good, ids), { seed, numRuns })) {
    const { status, text } = await answerTo(name, damaged(request.good, damage), request.token);
    answers[status] = (answers[status] ?? 0) + 1;
    const about = JSON.stringify(damage).slice(0, 300);
    expect.soft(status, about).toBeLessThan(500);
    if (status >= 400) expect.soft(errorStatus[JSON.parse(text || '{}').error], `${about} ${text}`).toBe(status);
    // Guesses must reach the code behind the throttle, and a request that passed may have used its object up.
    if (status === 429) await sql`delete from throttles`.execute(server.app.db);
    if (status < 400 && !name.startsWith('GET')) request = await aGoodRequest().catch(() => request);
    anyPassed ||= status < 400;
  }
  return anyPassed || (await answerTo(name, request.good, request.token)).status < 400;
}

let shared;

test.each(Object.keys(endpoints))('%s', async (name) => {
  // A world is slow to build, so it serves until earlier requests have left it unfit.
  if (shared && (await feed(name, shared))) return;
  const world = await buildWorld(server);
  shared = { world, ids: await idsAround(world) };
  expect(await feed(name, shared), 'the good request').toBe(true);
});

test('no job that followed from all that failed', async () => {
  await server.settle();
  const { rows: failed } = await sql`select name, output from pgboss.job where state in ('retry', 'failed')`.execute(
    server.app.db,
  );
  expect(failed).toEqual([]);
});

test('a bad frame is answered, or closes its own socket and no other', async () => {
  const { teacher, parent } = await aClass(server);
  // Or the notification of the parent's approval could be taken for an answer.
  await server.settle();
  const open = async () => {
    const socket = new WebSocket(server.url + LIVE_PATH, { headers: { authorization: `Bearer ${parent.token}` } });
    await once(socket, 'message');
    return socket;
  };
  const bystander = await open();
  const outcomes = new Set();
  for (const [at, frame] of fc.sample(badFrame, { seed, numRuns: FRAMES }).entries()) {
    const socket = await open();
    // Bytes sent as text are seldom UTF-8.
    socket.send(frame, { binary: at % 2 === 0 });
    const answered = once(socket, 'message').then(([data]) => JSON.parse(data).channel);
    outcomes.add(await Promise.race([answered, once(socket, 'close').then(([code]) => code)]));
    socket.terminate();
  }
  expect(['ready', 1007, 1008, 1009]).toEqual(expect.arrayContaining([...outcomes]));

  const heard = [];
  bystander.on('message', (data) => heard.push(JSON.parse(data).message?.body));
  await send(teacher, await aThread(teacher, parent), 'Still here');
  await expect.poll(() => heard).toContain('Still here');
  bystander.terminate();
});
