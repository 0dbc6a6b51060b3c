import { cp, mkdtemp, readFile, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finishWebBuild } from '../scripts/buildWeb';
import { filesUnder } from '../scripts/files';
import { root } from '../scripts/run';
import { aStory, expect, expectAccessible, School, shown, storedOnDevice, test } from './support';

const OFFLINE = /You're offline/;

/** An address for each route file, with a made-up value for each parameter. */
function everyRoute() {
  const files = filesUnder(join(root, 'client/src/app')).filter((file) => !/(^|\/)[_+]/.test(file));
  return files.map((file) =>
    `/${file}`
      .replace(/\/\([^)]+\)|(index)?\.tsx$/g, '')
      .replace(/\[[^\]]+\]/g, '00000000-0000-4000-8000-000000000000'),
  );
}

test('the web app is installable', async ({ school, open }) => {
  const page = await open(school.server, '/', { installed: true });
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // A test's browser context is always a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, display } = JSON.parse(data!);
  expect(display).toBe('standalone');
  const measured = await page.evaluate(
    (all) =>
      Promise.all(
        all.map(async ({ src }) => {
          const { width, height } = await createImageBitmap(await (await fetch(src)).blob());
          return `${width}x${height}`;
        }),
      ),
    icons,
  );
  expect(measured).toEqual(['192x192', '512x512', '512x512']);
});

test('with no server, every route opens and what was read stays readable', async ({ startServer, open }) => {
  test.slow();
  const school = await School.setUp(await startServer());
  await school.aStaffMember('teacher', 'Priya Shah');
  const page = await open(school.admin, '/staff', { installed: true });
  await expect(page.getByText('Priya Shah')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).toContain('Priya Shah');

  await school.server.stop();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await page.context().setOffline(true);
  const missing: string[] = [];
  page.on('requestfailed', (request) => {
    const cutShort = request.failure()?.errorText === 'net::ERR_ABORTED';
    if (!cutShort && !request.url().includes('/api/')) missing.push(request.url());
  });

  const routes = everyRoute();
  expect(routes).toContain('/settings');
  for (const route of routes) {
    await page.goto(route);
    await expect(page.getByRole('heading', { level: 1 }).first(), route).toBeVisible();
  }
  expect(missing).toEqual([]);

  await page.goto('/staff');
  await expect(page.getByText('Priya Shah')).toBeVisible();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expectAccessible(page);

  await school.server.start();
  await school.aStaffMember('teacher', 'Omar Haddad');
  await page.context().setOffline(false);
  await expect(page.getByText('Omar Haddad')).toBeVisible();
  await expect(page.getByText(OFFLINE)).toBeHidden();
});

test('opened again, the app shows the cached feed before any request returns', async ({ school, open }) => {
  const room = await school.aClass();
  await aStory(room, 'We planted beans');
  const page = await open(room.parents[0]!, '/');
  await expect.poll(() => storedOnDevice(page)).toContain('We planted beans');
  await page.goto('about:blank');
  await aStory(room, 'They have sprouted');

  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/**', (route) => released.then(() => route.continue()));
  await page.routeWebSocket(/./, () => {});
  await page.goto('/');
  await expect(shown(page, 'We planted beans')).toBeVisible();
  await expect(shown(page, 'They have sprouted')).toBeHidden();
  release();
  await expect(shown(page, 'They have sprouted')).toBeVisible();
});

/** Gives every script a new name, as a release that changed them all would, and removes the old ones. */
async function turnIntoNextRelease(web: string) {
  const renamed = (text: string) =>
    text.replace(/-([0-9a-f]{32})\.js/g, (_, hash) => `-${[...hash].reverse().join('')}.js`);
  for (const file of filesUnder(web)) {
    const path = join(web, file);
    if (/\.(br|gz)$|^service-worker/.test(file)) await rm(path);
    else if (/\.(js|html)$/.test(file)) {
      await writeFile(path, renamed(await readFile(path, 'utf8')));
      await rename(path, renamed(path));
    }
  }
  await finishWebBuild(web);
}

test('a new release reaches open tabs, which keep working until they reload', async ({ startServer, open }) => {
  test.slow();
  const install = await mkdtemp(join(tmpdir(), 'classroom-release-'));
  try {
    const dist = join(install, 'dist');
    await cp(join(root, 'dist'), dist, { recursive: true });
    for (const name of ['node_modules', 'package.json']) await symlink(join(root, name), join(install, name));
    const school = await School.setUp(await startServer({ dist }));
    const page = await open(school.admin, '/staff', { installed: true, size: 'tablet' });
    const other = await page.context().newPage();
    await other.goto('/staff');
    await expect(other.getByRole('heading', { name: 'Staff', level: 1 })).toBeVisible();
    const entryOf = (tab) => tab.locator('script[src*="/entry-"]').getAttribute('src');
    const oldEntry = await entryOf(page);

    await school.server.stop();
    await turnIntoNextRelease(join(dist, 'web'));
    await school.server.start();
    expect((await fetch(school.server.url + oldEntry)).status).toBe(404);
    await expect(page.getByText('A new version is ready.')).toBeVisible({ timeout: 60_000 });
    await expectAccessible(page);
    await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Reload' }).click()]);
    expect(await entryOf(page)).not.toBe(oldEntry);

    // This tab has not loaded the settings screen, whose old code the server no longer has.
    await other.getByRole('link', { name: /Settings/ }).click();
    await expect(other.getByRole('button', { name: 'Sign out' })).toBeVisible();
    expect(await entryOf(other)).toBe(oldEntry);

    await other.close();
    await page.reload();
    await expect.poll(() => page.evaluate(() => caches.keys())).toHaveLength(1);
  } finally {
    await rm(install, { recursive: true, force: true });
  }
});
