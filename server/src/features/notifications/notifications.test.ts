import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { decrypt } from 'http_ece';
import { importJWK, jwtVerify } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { after, DAY, HOUR, MINUTE } from '../../platform/clock';
import { aStory, aThread, send } from '../../testing/content';
import { useService } from '../../testing/outside';
import { aClass, aPerson, join, revoke, signedIn } from '../../testing/people';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const browsers = new Map();
const pushService = useService(({ path, headers, body }) => {
  const browser = browsers.get(path);
  if (body.length > 4096) return { status: 413 };
  if (browser.status !== 201) return { status: browser.status };
  browser.headers = headers;
  browser.shown.push(
    JSON.parse(decrypt(body, { version: 'aes128gcm', privateKey: browser.curve, authSecret: browser.auth })),
  );
  return { status: 201 };
});

const expo = { status: 200, batches: [], ticketErrors: {}, receiptErrors: {} };
const failure = (error) => ({ status: 'error', message: 'It failed', details: { error } });
const expoService = useService(({ path, headers, body }) => {
  const sent = JSON.parse(body);
  if (headers.authorization !== 'Bearer secret') return { status: 401, json: { errors: [{ code: 'UNAUTHORIZED' }] } };
  if (expo.status !== 200) return { status: expo.status, json: { errors: [{ code: 'TOO_MANY_REQUESTS' }] } };
  if (path === '/--/api/v2/push/getReceipts') {
    return {
      status: 200,
      json: {
        data: Object.fromEntries(
          sent.ids.filter((id) => expo.receiptErrors[id]).map((id) => [id, failure(expo.receiptErrors[id])]),
        ),
      },
    };
  }
  if (path !== '/--/api/v2/push/send' || sent.length > 100)
    return { status: 400, json: { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] } };
  expo.batches.push(sent);
  return {
    status: 200,
    json: {
      data: sent.map(({ to }) => (expo.ticketErrors[to] ? failure(expo.ticketErrors[to]) : { status: 'ok', id: to })),
    },
  };
});
beforeEach(() => void Object.assign(expo, { status: 200, batches: [] }));

const server = useServer(() => ({
  WEB_PUSH_ORIGINS: pushService.url,
  EXPO_PUSH_URL: expoService.url,
  EXPO_ACCESS_TOKEN: 'secret',
}));

async function aBrowser(person, path = `/${randomUUID()}`) {
  await server.settle();
  const curve = createECDH('prime256v1');
  const browser = { path, curve, auth: randomBytes(16).toString('base64url'), status: 201, shown: [] };
  browsers.set(path, browser);
  const keys = { p256dh: curve.generateKeys('base64url'), auth: browser.auth };
  await person.api('PUT /api/push-device', { body: { kind: 'web', address: pushService.url + path, keys } });
  return browser;
}

async function aPhone(person) {
  const address = `ExponentPushToken[${randomUUID()}]`;
  await person.api('PUT /api/push-device', { body: { kind: 'expo', address } });
  return address;
}

async function aConversation() {
  const room = await aClass(server);
  const threadId = await aThread(room.teacher, room.parent);
  await server.settle();
  return { room, ...room, threadId };
}

const prefer = (person, settings) =>
  person.api('PUT /api/me/notification-settings', {
    body: { mutedTopics: [], previews: false, quietHours: null, unreadMail: true, ...settings },
  });
const isRegistered = async (person) => (await person.api('GET /api/push-device')).registered;

async function later(milliseconds = 0) {
  await server.settle();
  server.clock.advance(milliseconds);
  await server.settle();
}

test('a message is one signed, encrypted push with a deep link, and shows its text only when asked to', async () => {
  const { teacher, parent, threadId } = await aConversation();
  const browser = await aBrowser(parent);
  const { id } = await send(teacher, threadId, 'Ana has lice');
  await send(teacher, threadId, 'Ana has lice', { id });
  await later();
  expect(browser.shown).toEqual([
    { title: `New message from ${teacher.name}`, body: '', data: { type: 'thread', id: threadId } },
  ]);

  const key = Buffer.from((await parent.api('GET /api/push-device')).webPushKey, 'base64url');
  const jwk = {
    kty: 'EC',
    crv: 'P-256',
    x: key.subarray(1, 33).toString('base64url'),
    y: key.subarray(33).toString('base64url'),
  };
  const [, token] = /^vapid t=([^,]+), k=/.exec(browser.headers.authorization);
  await jwtVerify(token, await importJWK(jwk, 'ES256'), { audience: pushService.url });

  await prefer(parent, { previews: true });
  await send(teacher, threadId, '😀'.repeat(2500));
  await later();
  expect(browser.shown[1].body).toBe('😀'.repeat(200));
});

test('the local sender alerts open apps, and the list follows what is read', async () => {
  const { teacher, parent, threadId } = await aConversation();
  const socket = await listen(server, parent);
  await send(teacher, threadId, 'Hello');
  const { alertId } = (await socket.heard('notifications')).find((event) => event.alertId);
  expect(
    await parent.api('GET /api/notifications/:notificationId/alert', { params: { notificationId: alertId } }),
  ).toMatchObject({ data: { id: threadId } });
  expect(await parent.api('GET /api/notifications')).toMatchObject({
    unread: 2,
    items: [{ id: alertId, read: false }, { topic: 'joining' }],
  });

  await parent.api('PUT /api/threads/:threadId/read', { params: { threadId }, body: { seq: 1 } });
  expect((await parent.api('GET /api/notifications')).unread).toBe(1);
  await parent.api('POST /api/notifications/read');
  expect((await parent.api('GET /api/notifications')).unread).toBe(0);
});

test('a link opens in the role that can read it, and in none once access is lost', async () => {
  const own = await aClass(server);
  const colleagues = await aClass(server, { school: own });
  const asParent = await join(own.teacher, colleagues);
  const { id } = await aStory(colleagues);
  const open = () => own.teacher.api('POST /api/notifications/open', { body: { type: 'story', id } });
  expect(await open()).toEqual({ role: 'parent' });
  await revoke(colleagues, asParent);
  expect(await open()).toEqual({ role: null });
});

test('the list drops what told of a class that was lost, and keeps a thread that stays readable', async () => {
  const room = await aClass(server);
  const { teacher, parent } = room;
  await aStory(room);
  await send(teacher, await aThread(teacher, parent), 'Hello');
  await server.settle();
  expect((await parent.api('GET /api/notifications')).unread).toBe(3);
  await revoke(room, parent);
  expect(await parent.api('GET /api/notifications')).toMatchObject({ unread: 1, items: [{ topic: 'messages' }] });
});

test('a muted topic is listed and not pushed', async () => {
  const { room, parent } = await aConversation();
  const browser = await aBrowser(parent);
  await prefer(parent, { mutedTopics: ['stories'] });
  await aStory(room);
  await later();
  expect([browser.shown, (await parent.api('GET /api/notifications')).items[0].topic]).toEqual([[], 'stories']);
});

test('quiet hours hold a push until they end, across a restart, unless it was read or access was lost meanwhile', async () => {
  server.clock.set('2027-03-14T04:00:00Z'); // 23:00 in New York, on the night that the clocks go forward.
  const room = await aClass(server, { parents: 3 });
  const [sleeper, reader, leaver] = room.parents;
  const devices = [];
  for (const parent of room.parents) {
    devices.push(await aBrowser(parent));
    await prefer(parent, { quietHours: { starts: '21:00', ends: '07:00', timeZone: 'America/New_York' } });
  }
  expect(
    (await refusalOf(prefer(sleeper, { quietHours: { starts: '21:00', ends: '07:00', timeZone: 'Nowhere/Land' } })))
      .error,
  ).toBe('invalid');
  await aStory(room);
  await later();
  await reader.api('POST /api/notifications/read');
  await revoke(room, leaver);
  await server.restart();

  await later(7 * HOUR - 2 * MINUTE);
  expect(devices[0].shown).toEqual([]);
  await later(3 * MINUTE);
  expect(devices.map(({ shown }) => shown.length)).toEqual([1, 0, 0]);
});

function quietBetween(from, to) {
  const timeIn = (milliseconds) => after(server.clock.now(), milliseconds).slice(11, 16);
  return { starts: timeIn(from), ends: timeIn(to), timeZone: 'UTC' };
}

test('a held push follows the settings of the moment: it is dropped once muted, and sent once quiet hours are off', async () => {
  const room = await aClass(server, { parents: 2 });
  const [muter, waker] = room.parents;
  const devices = [await aBrowser(muter), await aBrowser(waker)];
  const counts = () => devices.map(({ shown }) => shown.length);
  const quietHours = quietBetween(-HOUR, HOUR);
  for (const parent of room.parents) await prefer(parent, { quietHours });
  await aStory(room);
  await later();
  expect(counts()).toEqual([0, 0]);

  await prefer(muter, { quietHours, mutedTopics: ['stories'] });
  await prefer(waker, { quietHours: null });
  await later(2 * MINUTE);
  expect(counts()).toEqual([0, 1]);
  await later(2 * HOUR);
  expect(counts()).toEqual([0, 1]);
});

test('a retry that falls into quiet hours waits for their end', async () => {
  const { teacher, parent, threadId } = await aConversation();
  const browser = Object.assign(await aBrowser(parent), { status: 429 });
  await prefer(parent, { quietHours: quietBetween(2 * MINUTE, 8 * HOUR) });
  await send(teacher, threadId, 'Hello');
  await later();
  browser.status = 201;
  await later(5 * MINUTE);
  expect(browser.shown).toEqual([]);
  await later(8 * HOUR);
  expect(browser.shown).toHaveLength(1);
});

test('a login that has lapsed gets no push', async () => {
  const { teacher, parent, threadId } = await aConversation();
  const browser = await aBrowser(parent);
  const expiresAt = after(server.clock.now(), -MINUTE);
  await server.app.db.updateTable('logins').set({ expiresAt }).where('userId', '=', parent.id).execute();
  await send(teacher, threadId, 'Hello');
  await later();
  expect(browser.shown).toEqual([]);
});

test('a busy push service is tried again without repeating what went through, and a dead endpoint is dropped', async () => {
  const { teacher, parent, threadId } = await aConversation();
  const logins = [
    parent,
    await signedIn(server, parent),
    await signedIn(server, parent),
    await signedIn(server, parent),
  ];
  const devices = [];
  for (const [index, status] of [201, 429, 410, 403].entries())
    devices.push(Object.assign(await aBrowser(logins[index]), { status }));
  await send(teacher, threadId, 'Hello');
  await later();
  expect(await parent.api('GET /api/unread')).toEqual({ messages: 1 });

  for (const device of devices) device.status = 201;
  await later(2 * MINUTE);
  await later(HOUR);
  expect(devices.map(({ shown }) => shown.length)).toEqual([1, 1, 0, 0]);
  expect(await Promise.all(logins.map(isRegistered))).toEqual([true, true, false, true]);
});

test('a device gets nothing of a login that signed out, or of the account before it', async () => {
  const { teacher, parent, threadId } = await aConversation();
  const laptop = await signedIn(server, parent);
  const signedOut = await aBrowser(laptop);
  await laptop.api('DELETE /api/sessions/current');
  const handedOn = await aBrowser(await aPerson(server), (await aBrowser(parent)).path);
  await send(teacher, threadId, 'Private');
  await later();
  expect([signedOut.shown, handedOn.shown, await isRegistered(parent)]).toEqual([[], [], false]);
});

test('an endpoint that is no push service is refused', async () => {
  const { api } = await aPerson(server);
  const keys = { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) };
  for (const address of [
    server.url,
    'https://fcm.googleapis.com.school.example/x',
    'https://push.apple.com@school.example/',
    'nonsense',
  ]) {
    expect((await refusalOf(api('PUT /api/push-device', { body: { kind: 'web', address, keys } }))).fields).toEqual({
      address: { problem: 'malformed' },
    });
  }
});

test('Expo gets at most 100 at a time, again after a 429, and loses the tokens that tickets and receipts call dead', async () => {
  const { teacher, parent, threadId } = await aConversation();
  const logins = [];
  const tokens = [];
  for (let index = 0; index < 105; index++) {
    logins.push(await signedIn(server, parent));
    tokens.push(await aPhone(logins[index]));
  }
  expo.ticketErrors = { [tokens[0]]: 'DeviceNotRegistered', [tokens[2]]: 'MessageTooBig' };
  expo.receiptErrors = { [tokens[1]]: 'DeviceNotRegistered', [tokens[3]]: 'InvalidCredentials' };
  expo.status = 429;
  await send(teacher, threadId, 'Hello');
  await later();

  expo.status = 200;
  await later(2 * MINUTE);
  expect(expo.batches.map((batch) => batch.length)).toEqual([100, 5]);
  expect(expo.batches[0][0]).toMatchObject({
    data: { type: 'thread', id: threadId },
    body: '',
    channelId: 'messages',
    badge: (await parent.api('GET /api/notifications')).unread,
  });
  const registered = () => Promise.all(logins.slice(0, 4).map(isRegistered));
  expect(await registered()).toEqual([false, true, true, true]);
  await later(15 * MINUTE);
  expect(await registered()).toEqual([false, false, true, true]);
  expect(expo.batches).toHaveLength(2);
});

test('old notifications are swept', async () => {
  const { parent } = await aConversation();
  await later(61 * DAY);
  expect((await parent.api('GET /api/notifications')).items).toEqual([]);
});
