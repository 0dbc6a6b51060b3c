import { randomUUID } from 'node:crypto';
import type { Page, Response } from '@playwright/test';
import { expect, signInOnScreen, test } from './support';

/** What the page itself asks for. The service worker fetches the rest of the app later, in the background. */
function scriptMeter() {
  const scripts = new Map<string, Response>();
  return {
    prepare: (page: Page) =>
      page.on('response', (response) => {
        if (new URL(response.url()).pathname.endsWith('.js')) scripts.set(response.url(), response);
      }),
    async kilobytes() {
      expect(scripts.size).toBeGreaterThan(0);
      let bytes = 0;
      for (const response of scripts.values()) {
        expect(await response.headerValue('content-encoding'), response.url()).toBe('br');
        bytes += (await response.request().sizes()).responseBodySize;
      }
      console.log(`${test.info().title}: ${Math.round(bytes / 1000)} kB`);
      return bytes / 1000;
    },
  };
}

test('the first screen needs at most 400 kB of JavaScript', async ({ school, open }) => {
  const meter = scriptMeter();
  const page = await open(school.server, '/', { prepare: meter.prepare });
  await expect(page.getByText('I have a code')).toBeVisible();
  expect(await meter.kilobytes()).toBeLessThanOrEqual(400);
});

test("signing in and reaching a parent's feed needs at most 500 kB of JavaScript", async ({ school, open }) => {
  const { classId, teacher, parents } = await school.aClass();
  const story = { id: randomUUID(), classIds: [classId], text: 'We planted beans today.', photos: [] };
  await teacher.api('POST /api/stories', { body: story });
  const meter = scriptMeter();
  const page = await open(school.server, '/', { prepare: meter.prepare });
  await signInOnScreen(page, parents[0]!);
  await expect(page.getByText(story.text)).toBeVisible();
  expect(await meter.kilobytes()).toBeLessThanOrEqual(500);
});
