import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { act } from 'expo-router/testing-library';
import { redirectSystemPath } from '@/app/+native-intent';
import { server } from '@/device/server';
import { storage } from '@/device/storage';
import { tokens } from '@/device/token';
import { request } from '@/sync/request';
import { signIn } from '@/sync/session';
import { switchServer } from '@/sync/switchServer';
import { api, demoLogin, fill, openApp, press, screen, waitFor } from './support/app';

const builtIn = process.env.EXPO_PUBLIC_SERVER_URL;

/** A second address for the demo, which notes all that it is sent. To the app it is another school's server. */
let other: { url: string; host: string; heard: string[]; close(): void };

beforeEach(async () => {
  const heard: string[] = [];
  const note = ({ method, url, headers }) => heard.push(`${method} ${url} ${headers.authorization ?? ''}`);
  const relay = createServer((incoming, outgoing) => {
    note(incoming);
    const { method, headers } = incoming;
    const passed = forward(builtIn + incoming.url, { method, headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
    );
    incoming.pipe(passed);
  });
  relay.on('upgrade', (incoming, socket) => {
    note(incoming);
    socket.destroy();
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${relay.address().port}`;
  other = { url: `http://${host}`, host, heard, close: () => relay.close().closeAllConnections() };
});

afterEach(async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = builtIn;
  await act(() => switchServer(builtIn));
  await storage.remove('server');
  await server.restore();
  other.close();
});

async function demoClass() {
  const { token } = await api('POST /api/sessions', { body: demoLogin('teacher') });
  const [{ id: classId }] = (await request({ token }, 'GET /api/me')).classes;
  const { name, code } = await request({ token }, 'GET /api/classes/:classId', { params: { classId } });
  return { name, code: code.code };
}

test("another server's join link is shown first, and agreeing signs out and takes no token along", async () => {
  const { name, code } = await demoClass();
  await openApp('/join', demoLogin('parent'));
  const token = await tokens.read('current');
  expect(token).toBeTruthy();

  await fill('Code', `${other.url}/join/${code}`);
  await press('button', 'Continue');
  await screen.findByText(other.host);
  expect(screen.getByText(`You will be signed out of ${new URL(builtIn).host}.`)).toBeTruthy();
  await press('button', 'Cancel');
  await screen.findByText('Join a class');
  expect([server.url(), other.heard]).toEqual([builtIn, []]);

  await press('button', 'Continue');
  await press('button', 'Connect');
  await screen.findByText(name);
  await screen.findByText('To join, you need an account. It takes a minute.');
  expect(await storage.get('server')).toBe(other.url);
  expect((await fetch(`${builtIn}/api/me`, { headers: { authorization: `Bearer ${token}` } })).status).toBe(401);

  // As a request that was begun before the change, and is tried again after it.
  await expect(request({ token }, 'GET /api/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(other.heard).toContain('POST /api/class-codes/preview ');
  expect(other.heard.join()).not.toContain('Bearer');
});

test('a saved token is not used once a new build names another server', async () => {
  await signIn(await api('POST /api/sessions', { body: demoLogin('parent') }));
  process.env.EXPO_PUBLIC_SERVER_URL = other.url;
  expect(await tokens.read('current')).toBeNull();
  process.env.EXPO_PUBLIC_SERVER_URL = builtIn;
  expect(await tokens.read('current')).toBeTruthy();
});

test('a sign-in that is answered after the server has changed gives no token', async () => {
  const signingIn = request({}, 'POST /api/sessions', { body: demoLogin('parent') });
  await server.choose(other.url);
  await expect(signingIn).rejects.toThrow('no_answer');
});

test('a build with no server asks for one, and keeps none that does not answer', async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = '';
  await openApp('/');
  await fill('Link or address', 'https://school.example@127.0.0.1');
  await press('button', 'Continue');
  await screen.findByText("A school's link starts with https://");

  await fill('Link or address', other.url);
  await press('button', 'Continue');
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await press('button', 'Connect');
  await screen.findByText('No Classroom server answered at that address.');
  expect(server.url()).toBe('');

  network.mockRestore();
  await press('button', 'Connect');
  await screen.findByText(`Not ${other.host}? Change school`);
  await waitFor(() => expect(screen.getByText(/^Photos, news and messages from (?!your child)/)).toBeTruthy());
});

test('a release build takes no plain http link', async () => {
  await openApp('/server');
  await fill('Link or address', other.url);
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  await press('button', 'Continue');
  development.restore();
  await screen.findByText("A school's link starts with https://");
});

test("a link from the system goes straight in only if it is the current server's", async () => {
  for (const path of [`${builtIn}/reset/secret`, 'classroom://join/ABC234'])
    expect(await redirectSystemPath({ path })).toBe(path);
  const path = `${other.url}/reset/secret`;
  expect(await redirectSystemPath({ path })).toBe(`/server?link=${encodeURIComponent(path)}`);
});
