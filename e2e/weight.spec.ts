import { randomUUID } from 'node:crypto';
import { expect, signInOnScreen, test } from './support';
import { scriptMeter } from './support/scriptMeter';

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
