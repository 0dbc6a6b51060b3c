import { once } from 'node:events';
import { CLOSE_SIGNED_OUT, LIVE_PATH } from '@classroom/contract/live';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { aStory, aThread, send } from '../../testing/content';
import { aClass, aPerson } from '../../testing/people';
import { onPostgres, TestServer, useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();

async function aSecondServer() {
  const second = await new TestServer().start(server.settings);
  onTestFinished(() => second.stop());
  return second;
}

test("a subscription narrows what arrives, and another's thread cannot be subscribed to", async () => {
  const room = await aClass(server, { parents: 2 });
  const threadIds = [await aThread(room.teacher, room.parents[0]), await aThread(room.teacher, room.parents[1])];
  const [teacher, eavesdropper] = [await listen(server, room.teacher), await listen(server, room.parents[1])];
  for (const { socket } of [teacher, eavesdropper]) {
    socket.send(JSON.stringify({ type: 'subscribe', to: [{ channel: 'messages', threadId: threadIds[0] }] }));
    await once(socket, 'message');
  }
  for (const threadId of threadIds) await send(room.teacher, threadId, 'Hello');
  await aStory(room);

  expect(await teacher.heard('messages')).toMatchObject([{ threadId: threadIds[0] }]);
  expect(await teacher.heard('stories')).toEqual([]);
  expect(await eavesdropper.heard('messages')).toEqual([]);
});

test.each([
  ['that is no JSON', 'hello', 1008],
  ['over 16 kB', 'x'.repeat(16 * 1024 + 1), 1009],
])('a frame %s closes the socket', async (_name, frame, code) => {
  const { socket, closed } = await listen(server, await aPerson(server));
  socket.send(frame);
  expect(await closed).toBe(code);
});

test("another site's page cannot open a socket", async () => {
  const { token } = await aPerson(server);
  const socket = new WebSocket(server.url + LIVE_PATH, {
    origin: 'https://elsewhere.example',
    headers: { cookie: `classroom_session=${token}` },
  });
  await expect(once(socket, 'open')).rejects.toThrow();
});

test.runIf(onPostgres)('events and sign-outs reach sockets on another server, as ids only', async () => {
  const { teacher, parent } = await aClass(server);
  const threadId = await aThread(teacher, parent);
  const far = await listen(await aSecondServer(), parent);
  await send(teacher, threadId, 'Across');
  await expect
    .poll(() => far.heard('messages'), { timeout: 10_000 })
    .toEqual([{ channel: 'messages', threadId, seq: 1 }]);

  await parent.api('DELETE /api/sessions/current');
  expect(await far.closed).toBe(CLOSE_SIGNED_OUT);
});

test.runIf(onPostgres)(
  'a server that lost its ear to the database drops its sockets, so that they catch up',
  async () => {
    const { closed } = await listen(server, await aPerson(server));
    await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen%'`.execute(
      server.app.db,
    );
    expect(await closed).toBe(1006);
  },
);
