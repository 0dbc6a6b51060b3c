import { AxeBuilder } from '@axe-core/playwright';
import { type Browser, type BrowserContextOptions, test as base, chromium, expect, type Page } from '@playwright/test';
import { launchOptions, sizes, watchForFaults, writeQrFilm } from './browser';
import { type Person, School } from './school';
import { Server, type ServerOptions } from './server';

export { expect } from '@playwright/test';
export { sizes } from './browser';
export { demoPerson, type Parent, type Person, School, type TestClass } from './school';
export type { Server } from './server';
export { storedOnDevice } from './stored';

export interface OpenOptions extends BrowserContextOptions {
  size?: keyof typeof sizes;
  /** Lets the service worker run, and waits until it holds the whole app. Needed to load a page or a route offline. */
  installed?: boolean;
  /** The camera sees a QR code of this text. */
  cameraQr?: string;
  /** Runs before the first page loads. */
  prepare?(page: Page): unknown;
}

interface TestFixtures {
  /** Opens a path on a device of its own: signed in as a person, or signed out on a server. */
  open(who: Person | Server, path?: string, options?: OpenOptions): Promise<Page>;
  /** A server for this test alone, not yet set up. Use one to stop it, or to change its settings. */
  startServer(options?: ServerOptions): Promise<Server>;
  /** The test fails unless this ends empty. */
  faults: string[];
}

interface WorkerFixtures {
  school: School;
  /** Shared by the worker's tests, so leave it as others expect it. */
  demo: Server;
}

const shared = { scope: 'worker', timeout: 180_000 } as const;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  school: [
    async ({ browserName: _ }, use) => {
      const server = await Server.launch('serve');
      try {
        await use(await School.setUp(server));
      } finally {
        await server.remove();
      }
    },
    shared,
  ],

  demo: [
    async ({ browserName: _ }, use) => {
      const server = await Server.launch('demo');
      await use(server);
      await server.remove();
    },
    shared,
  ],

  async startServer({ browserName: _ }, use) {
    const servers: Server[] = [];
    await use(async (options) => {
      const server = await Server.launch('serve', options);
      servers.push(server);
      return server;
    });
    for (const server of servers) await server.remove();
  },

  async faults({ browserName: _ }, use) {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  async context({ context, faults }, use) {
    watchForFaults(context, faults);
    await use(context);
  },

  async open({ browser, faults }, use, testInfo) {
    const opened: Pick<Browser, 'close'>[] = [];
    await use(async (who, path = '/', { size = 'phone', installed, cameraQr, prepare, ...options } = {}) => {
      let device = browser;
      if (cameraQr) {
        const film = await writeQrFilm(testInfo.outputPath(`camera-${opened.length}.y4m`), cameraQr);
        device = await chromium.launch(launchOptions(film));
        opened.push(device);
      }
      const context = await device.newContext({
        baseURL: who instanceof Server ? who.url : who.server.url,
        viewport: sizes[size],
        locale: 'en-US',
        timezoneId: 'America/Chicago',
        reducedMotion: 'reduce',
        serviceWorkers: installed ? 'allow' : 'block',
        ...options,
      });
      opened.push(context);
      watchForFaults(context, faults);
      if (!(who instanceof Server)) {
        const data = { identifier: who.identifier, password: who.password };
        await expect(await context.request.post('/api/sessions', { data })).toBeOK();
      }
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      if (installed)
        await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
      return page;
    });
    for (const each of opened.reverse()) await each.close();
  },
});

/** Checks what is on screen against WCAG 2.1 AA. Wait for the screen's content first. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(found).toEqual([]);
}

/** Signs in on the welcome screen. `open(person)` is quicker where signing in is not the point. */
export async function signInOnScreen(page: Page, { identifier, password }: Person): Promise<void> {
  await page.getByLabel('Email or username').fill(identifier);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).not.toHaveURL(/\/welcome/);
}
export * from './content';
