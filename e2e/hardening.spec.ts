import { once } from 'node:events';
import { createServer } from 'node:http';
import { pathToFileURL } from 'node:url';
import { root } from '../scripts/run';
import { Mailbox } from '../server/src/testing/mailbox';
import { aStory, aThread, expect, expectPhotos, School, send, shown, test } from './support';

const watched = {
  NODE_OPTIONS: `--import ${pathToFileURL(`${root}/e2e/support/connections.mjs`)}`,
  LOG_LEVEL: 'debug',
};
/** Listening on 127.0.0.1 looks that address up, which asks nobody. */
const attemptsOf = ({ output }) => output.match(/^Attempt: (?!lookup 127\.0\.0\.1$).*/gm) ?? [];

test('with default settings, neither server nor browser contacts another host', async ({ startServer, open }) => {
  test.slow();
  const server = await startServer({ env: watched });
  const school = await School.setUp(server);
  const room = await school.aClass();
  const [parent] = room.parents;
  await aStory(room, 'See https://zoo.example/tickets', ['The class']);
  const threadId = await aThread(room.teacher, parent);
  await send(room.teacher, threadId, 'Field trip Friday');

  const contacted = new Set<string>();
  const prepare = (page) => {
    page.context().on('request', (request) => contacted.add(new URL(request.url().replace(/^blob:/, '')).host));
    page.on('websocket', (socket) => contacted.add(`socket ${new URL(socket.url()).host}`));
  };
  const phone = await open(parent, '/', { prepare, installed: true });
  await expectPhotos(phone.getByRole('article'), 1);
  const desk = await open(school.admin, '/students', { prepare });
  const visitor = await open(server, '/welcome', { prepare });
  for (const [page, paths] of [
    [phone, [`/messages/${threadId}`, '/calendar', '/points', '/premium', '/notifications/settings', '/settings']],
    [desk, ['/import', '/reports']],
    [visitor, ['/join', '/sign-up']],
  ]) {
    for (const path of paths) {
      await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
    }
  }
  await parent.api('PATCH /api/me', { body: { language: 'zh-Hans' } });
  await phone.goto(`/messages/${threadId}`);
  await expect(shown(phone, 'Field trip Friday')).toBeVisible();

  const { host } = new URL(server.url);
  expect([...contacted].filter(Boolean).sort()).toEqual([host, `socket ${host}`]);
  await server.stop();
  expect(attemptsOf(server)).toEqual([]);
  for (const secret of [room.code, 'Ana', 'Field trip', 'signature=', parent.password])
    expect(server.output.replace(/\/setup\/\S+/, '')).not.toContain(secret);
});

test('the same watch sees a connection once mail is set up', async ({ startServer }) => {
  const mailbox = new Mailbox();
  await mailbox.open();
  const server = await startServer({ env: { ...watched, ...mailbox.settings } });
  const { admin } = await School.setUp(server);
  await admin.api('POST /api/staff/invitations', {
    body: { name: 'Noor', role: 'district_admin', email: 'noor@school.example' },
  });
  await expect.poll(() => attemptsOf(server)).toContain('Attempt: connect 127.0.0.1');
  await server.stop();
  await mailbox.close();
});

test("the app's page runs no injected script, and another site's page cannot use the cookie", async ({
  school,
  open,
  faults,
}) => {
  const parent = await school.aParent('Sam Ortiz');
  const page = await open(parent, '/settings');
  await expect(page.getByText('Sam Ortiz')).toBeVisible();
  const inject = () => {
    document.body.append(Object.assign(document.createElement('script'), { textContent: 'window.injected = true' }));
    return { ran: 'injected' in window, cookies: document.cookie };
  };
  expect(await page.evaluate(inject)).toEqual({ ran: false, cookies: '' });
  await expect.poll(() => faults).toEqual([expect.stringContaining('script-src')]);
  faults.length = 0;

  // Another port of the same host, to which the browser does send the cookie.
  const neighbour = createServer((_request, response) => response.end('A neighbour')).listen(0, '127.0.0.1');
  await once(neighbour, 'listening');
  await page.goto(`http://localhost:${neighbour.address().port}`);
  const socket = await page.evaluate((url) => {
    return new Promise((resolve) => {
      const live = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
      live.onopen = () => resolve('opened');
      live.onerror = () => resolve('refused');
    });
  }, school.server.url);
  expect(socket).toBe('refused');
  await page.setContent(
    `<form method="post" action="${school.server.url}/api/notifications/read"><button>Go</button></form>`,
  );
  await page.getByRole('button').click();
  await expect(page.getByText('cross_site')).toBeVisible();
  neighbour.close().closeAllConnections();
});
