import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { LIVE_PATH } from '@classroom/contract/live';
import { sql } from 'kysely';
import { symbols } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { aStory, aThread, send, upload } from '../../testing/content';
import { aClass, aPerson, askToJoin, PASSWORD } from '../../testing/people';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { perAddress } from '../auth/throttle';
import { withoutInput } from '../log';

// Only a name in headers: every request here goes to loopback.
const HOST = 'families.example.org';
const server = useServer(() => ({ PUBLIC_URL: `https://${HOST}`, LOG_LEVEL: 'debug' }));
const unproxied = useServer(() => ({ TRUSTED_PROXIES: '10.0.0.0/8' }));

/** As a proxy would pass it on. `fetch` may not set Host. */
async function call(method, path, headers = {}, body?, to = server) {
  const sent = request(to.url + path, {
    method,
    headers: { host: HOST, ...(body && { 'content-type': 'application/json' }), ...headers },
  });
  const [reply] = await once(sent.end(JSON.stringify(body)), 'response');
  return reply.resume();
}

async function aCookie() {
  const { identifier } = await aPerson(server);
  const { headers } = await call('POST', '/api/sessions', {}, { identifier, password: PASSWORD });
  return headers['set-cookie'][0];
}

test.each(['/api/health', '/api/me', '/nothing.js'])(
  '%s allows no outside or inline script, frame or referrer',
  async (path) => {
    const { headers } = await call('GET', path);
    const policy = headers['content-security-policy'].split(';');
    expect(policy).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(policy.join().match(/\S*(\/\/|\*)\S*/g)).toEqual([`wss://${HOST}`]);
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'cross-origin-resource-policy': 'same-origin',
      'permissions-policy': expect.stringContaining('geolocation=()'),
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  },
);

test('over HTTPS the cookie is one that neither a script nor a neighbouring subdomain can read or plant', async () => {
  const cookie = await aCookie();
  expect(cookie).toMatch(/^__Host-classroom_session=[^;]+; Max-Age=\d+; Path=\/; HttpOnly; Secure; SameSite=Lax$/);
  const [pair] = cookie.split(';');
  expect((await call('GET', '/api/me', { cookie: pair })).statusCode).toBe(200);
  expect((await call('GET', '/api/me', { cookie: pair.replace('__Host-', '') })).statusCode).toBe(401);
});

test.each([
  [{ origin: `https://${HOST}`, 'sec-fetch-site': 'same-origin' }, true],
  [{}, true],
  [{ origin: 'https://elsewhere.example' }, false],
  [{ origin: 'https://lunch.example.org' }, false],
  [{ origin: `http://${HOST}` }, false],
  [{ origin: 'null' }, false],
  [{ 'sec-fetch-site': 'cross-site' }, false],
  [{ 'sec-fetch-site': 'same-site' }, false],
])('a write, a sign-in or a socket from %o is accepted: %s', async (from, accepted) => {
  const headers = { ...from, host: HOST, cookie: (await aCookie()).split(';')[0] };
  expect((await call('PATCH', '/api/me', headers, { name: 'Changed' })).statusCode).toBe(accepted ? 200 : 403);
  const signIn = await call('POST', '/api/sessions', from, { identifier: 'nobody', password: PASSWORD });
  expect(signIn.statusCode).toBe(accepted ? 401 : 403);
  const socket = new WebSocket(server.url + LIVE_PATH, { headers });
  onTestFinished(() => socket.terminate());
  expect(
    await once(socket, 'message').then(
      () => true,
      () => false,
    ),
  ).toBe(accepted);
});

test.each([
  ['the address that a trusted proxy reports', server, '203.0.113.7', '203.0.113.7'],
  ['that address, and not one that the client claims', server, '198.51.100.1, 203.0.113.8', '203.0.113.8'],
  ['that address without its port', server, '203.0.113.9:51234', '203.0.113.9'],
  ['the IPv4 address inside a mapped one', server, '::ffff:203.0.113.10', '203.0.113.10'],
  ['a whole IPv6 network', server, '[2001:db8:0:1:aaaa::1]:51234', '2001:db8::1:0:0:0:2'],
  ['the connection itself when its sender is no trusted proxy', unproxied, '203.0.113.11', '127.0.0.1'],
])('guesses count against %s', async (_name, to, forwarded, counted) => {
  const guess = async (address) =>
    (await call('POST', '/api/class-codes/preview', { 'x-forwarded-for': address }, { code: 'WRONG2' }, to)).statusCode;
  expect(await guess(forwarded)).toBe(404);
  const { key, attempts } = perAddress('code', counted);
  await to.app.db.updateTable('throttles').set({ attempts }).where('key', '=', key).execute();
  expect(await guess(forwarded)).toBe(429);
  expect(await guess('2001:db8:0:2::1')).toBe(to === server ? 404 : 429);
});

test("the log holds no token, code, message or child's name, even when requests and jobs fail over them", async () => {
  const written = vi.spyOn(server.app.log[symbols.streamSym], 'write').mockImplementation(() => true);
  onTestFinished(() => written.mockRestore());
  const room = await aClass(server);
  const { teacher, parent, classId } = room;
  const threadId = await aThread(teacher, parent);
  const photo = await upload(teacher, { classId });
  await aStory(room, { text: 'Zebedee painted a volcano', photos: [{ id: photo.id }] });
  await call('GET', `/join/${room.code}`);
  await call('POST', '/api/sessions', {}, { identifier: parent.identifier, password: 'Zebedee is my password' });

  // The database now repeats each of these in an error, and the photo's file is missing.
  await sql`
    alter table messages add check (body::int > 0) not valid;
    alter table parent_links add check (first_name <> 'Zebedee') not valid`.execute(server.app.db);
  await server.app.storage.remove(`classes/${classId}/${photo.id}.jpg`);
  expect(await refusalOf(send(parent, threadId, 'Zebedee has\n    at Zebedee a "fever"'))).toEqual({
    error: 'server_error',
  });
  expect(await refusalOf(askToJoin(parent, room, 'Zebedee'))).toEqual({ error: 'server_error' });
  await call('GET', photo.links.full);
  await server.app.write(({ enqueue }) => enqueue({ name: 'mail-unread' }, { userId: `Zebedee ${randomUUID()}` }));
  await server.settle();

  const log = written.mock.calls.join('');
  for (const clue of [
    'POST /api/threads/:threadId/messages',
    'invalid input syntax',
    'parent_links_first_name_check',
    'a job failed',
    'send.ts',
  ])
    expect(log).toContain(clue);
  for (const secret of ['Zebedee', room.code, parent.token, parent.identifier, photo.links.full.split('signature=')[1]])
    expect(log).not.toContain(secret);
});

test.each([
  ['550 <rosa@home.example> is unknown', '550 <address> is unknown'],
  ['Failed to parse URL from https://push.example/send/abc?key=def', 'Failed to parse URL from https://push.example/…'],
  ['Reply was already sent in /join/K7PX3M (GET)', 'Reply was already sent in /… (GET)'],
  ['connect ECONNREFUSED 127.0.0.1:25', 'connect ECONNREFUSED 127.0.0.1:25'],
])('"%s" is logged as "%s"', (reason, logged) => {
  expect(withoutInput(reason)).toBe(logged);
});
