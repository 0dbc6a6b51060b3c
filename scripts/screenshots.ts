// Remakes the README's pictures from the demo.

import { join } from 'node:path';
import { type Browser, chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, sizes } from '../e2e/support/browser';
import { demoPerson } from '../e2e/support/school';
import { Server } from '../e2e/support/server';
import { installChromiumIfMissing } from './chromium';
import { root } from './run';

interface Shot {
  /** One of the demo's accounts. */
  who: string;
  path: string;
  dark?: boolean;
  /** Resolves once the screen shows what the picture is of. */
  arrange(page: Page): Promise<unknown>;
}

const GAP = 16;
const CORNER = 18;
const WIDTH = 1_600;

const see = (text: string) => (page: Page) => page.getByText(text).filter({ visible: true }).first().waitFor();

async function showTranslation(page: Page): Promise<void> {
  await page.getByRole('link', { name: /Maya Okafor/ }).click();
  const bubble = page.getByTestId('bubble').filter({ hasText: 'Field trip Friday' });
  await bubble.getByRole('button', { name: 'Ver traducción' }).click();
  await see('Excursión el viernes.')(page);
}

async function showStory(page: Page): Promise<void> {
  const story = page.getByRole('article').filter({ hasText: 'Our bean seeds' });
  await story.evaluate((card) => card.scrollIntoView({ block: 'start' }));
  await story.locator('img').nth(1).waitFor();
}

async function showOfficeThread(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('link', { name: /Daniel Reyes/ }).click();
  await see('after-school care')(page);
}

async function showMonth(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Month' }).click();
  // The demo's events lie in the next three weeks.
  if (new Date().getDate() > 20) await page.getByRole('button', { name: 'Next month' }).click();
  await page
    .getByRole('radio', { name: /events?$/ })
    .first()
    .click();
}

const pictures: { file: string; size: keyof typeof sizes; shots: Shot[] }[] = [
  {
    file: 'phones.png',
    size: 'phone',
    shots: [
      { who: 'parent', path: '/', arrange: showStory },
      { who: 'premium', path: '/messages', arrange: showTranslation },
      { who: 'parent', path: '/calendar', dark: true, arrange: see('Garden morning') },
      { who: 'teacher', path: '/points', arrange: see('Amara O.') },
    ],
  },
  {
    file: 'tablets.png',
    size: 'tablet',
    shots: [
      { who: 'teacher', path: '/calendar', arrange: showMonth },
      { who: 'office', path: '/messages', arrange: showOfficeThread },
    ],
  },
];

/** The demo's times count back from now, so they look like a school day's wherever it is now 15:00. */
function zoneInAfternoon(): string {
  const hoursWest = ((new Date().getUTCHours() - 15 + 36) % 24) - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

async function take(browser: Browser, demo: Server, viewport: { width: number; height: number }, shot: Shot) {
  const context = await browser.newContext({
    baseURL: demo.url,
    viewport,
    colorScheme: shot.dark ? 'dark' : 'light',
    timezoneId: zoneInAfternoon(),
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const { identifier, password } = await demoPerson(demo, shot.who);
  await context.request.post('/api/sessions', { data: { identifier, password } });
  const page = await context.newPage();
  await page.goto(shot.path, { waitUntil: 'networkidle' });
  await shot.arrange(page);
  await page.mouse.click(0, 0);
  const { width, height } = viewport;
  const corners = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`;
  const picture = sharp(await page.screenshot({ animations: 'disabled' })).composite([
    { input: Buffer.from(corners), blend: 'dest-in' },
  ]);
  await context.close();
  return picture.toBuffer();
}

await installChromiumIfMissing();
const demo = await Server.launch('demo');
try {
  const browser = await chromium.launch(launchOptions());
  for (const { file, size, shots } of pictures) {
    const taken: Buffer[] = [];
    for (const shot of shots) taken.push(await take(browser, demo, sizes[size], shot));
    const row = await sharp(taken, { join: { across: taken.length, shim: GAP, background: '#0000' } })
      .png()
      .toBuffer();
    await sharp(row)
      .resize(WIDTH)
      .png({ palette: true })
      .toFile(join(root, 'docs', file));
    console.log(`Made docs/${file}`);
  }
  await browser.close();
} finally {
  await demo.remove();
}
