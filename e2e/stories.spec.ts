import { readFile } from 'node:fs/promises';
import type { Route } from '@playwright/test';
import { aStory, button, chooseFiles, expect, expectAccessible, expectPhotos, jpeg, shown, test } from './support';

const words = (page) => page.getByRole('textbox', { name: "What's happening in class?" });

test('check 2: a story with two camera photos reaches the top of the parent’s feed', async ({ school, open }) => {
  const room = await school.aClass();
  await aStory(room, 'An older story');
  const parent = await open(room.parents[0]!);
  await expect(shown(parent, 'An older story')).toBeVisible();

  const teacher = await open(room.teacher);
  await teacher.getByRole('link', { name: 'New story' }).click();
  await words(teacher).fill('We built towers');
  await button(teacher, 'Camera').click();
  for (const count of ['1 photo', '2 photos']) {
    await button(teacher, 'Take photo').click();
    await expect(shown(teacher, count)).toBeVisible();
  }
  await expectAccessible(teacher);
  await button(teacher, 'Done').click();
  await expect(button(teacher, 'Photo 2 of 2')).toBeVisible();
  await expectAccessible(teacher);
  await button(teacher, 'Post').click();

  const story = parent.getByRole('article').filter({ hasText: 'We built towers' });
  await expectPhotos(story, 2);
  await expect
    .poll(async () => (await story.boundingBox())!.y < (await shown(parent, 'An older story').boundingBox())!.y)
    .toBe(true);
  await expect(story.getByText(room.teacher.name)).toBeInViewport();
  await expectAccessible(parent);
});

test('check 3: a story written offline is queued, and posts by itself after reconnecting', async ({ school, open }) => {
  const room = await school.aClass();
  const [parent, teacher] = [await open(room.parents[0]!), await open(room.teacher, '/', { installed: true })];
  await expect(shown(teacher, 'No posts yet.')).toBeVisible();
  await teacher.context().setOffline(true);
  await teacher.getByRole('link', { name: 'New story' }).click();
  await words(teacher).fill('From the basement');
  await button(teacher, 'Post').click();
  await expect(teacher.getByRole('article')).toHaveText([/Queued.*From the basement/]);
  await expectAccessible(teacher);
  await expect(shown(parent, 'No posts yet.')).toBeVisible();

  await teacher.context().setOffline(false);
  await expect(shown(parent, 'From the basement')).toBeVisible();
  await expect(teacher.getByRole('article')).toHaveText([/Priya Shah.*From the basement/]);
});

test('a 20-photo story survives a restart as a draft and in the queue, and posts once, in order', async ({
  school,
  open,
}) => {
  const { teacher } = await school.aClass();
  const page = await open(teacher, '/stories/new', { installed: true });
  await page.context().setOffline(true);
  const files = await Promise.all(
    Array.from({ length: 21 }, async (_, at) => ({
      name: `${at}.jpg`,
      buffer: await jpeg('#4c9f70', at === 0 ? 3000 : 100 + at, 80),
    })),
  );
  await words(page).fill('Field day');
  await chooseFiles(page, button(page, 'Gallery'), files);
  await expect(shown(page, 'The limit is 20 photos.')).toBeVisible();
  await page.reload();
  await expect(words(page)).toHaveValue('Field day');
  await expect(button(page, 'Photo 20 of 20')).toBeVisible();
  await button(page, 'Post').click();
  await expect(shown(page, 'Queued')).toBeVisible();

  const context = page.context();
  await page.close();
  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(shown(reopened, '+16')).toBeVisible({ timeout: 60_000 });
  const { items } = await teacher.api('GET /api/stories');
  expect(items.map(({ photos }) => photos.map(({ width }) => width))).toEqual([
    [2048, ...Array.from({ length: 19 }, (_, at) => 101 + at)],
  ]);
});

test('bad input is explained and loses nothing', async ({ school, open }) => {
  const { teacher } = await school.aClass();
  await school.aClass({ teacher, name: 'Music', parents: 0 });
  const page = await open(teacher, '/stories/new', {
    prepare: (tab) =>
      tab.addInitScript(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('No', 'NotAllowedError'));
      }),
  });
  await button(page, 'Post').click();
  await expect(shown(page, 'Write something, or add a photo.')).toBeVisible();
  await words(page).fill('x'.repeat(5001));
  await expect(page.getByText(/Use at most 5,000 characters/)).toBeVisible();
  await words(page).fill('Kept');

  await button(page, 'Camera').click();
  await expect(page.getByRole('heading', { name: 'The camera is blocked' })).toBeVisible();
  await button(page, 'Close').click();
  await chooseFiles(page, button(page, 'Gallery'), [
    { name: 'notes.jpg', buffer: Buffer.from('no picture') },
    { name: 'real.jpg', buffer: await jpeg() },
  ]);
  await expect(shown(page, "notes.jpg: This file isn't a picture.")).toBeVisible();
  await button(page, 'Post').click();
  await expect(shown(page, 'Choose at least one class.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await button(page, 'Post').click();
  await expect(page.getByRole('article')).toHaveText([/Music.*Kept/]);
  await expectPhotos(page.getByRole('article'), 1);
});

test('a parent likes, views and comments privately; the teacher replies, edits and deletes', async ({
  school,
  open,
}) => {
  const room = await school.aClass({ parents: 2 });
  const { id } = await aStory(room, 'Art day', ['A red kite', 'A blue boat']);
  const [parent, other, teacher] = [
    await open(room.parents[0]!),
    await open(room.parents[1]!, `/stories/${id}`),
    await open(room.teacher, `/stories/${id}`),
  ];

  await parent.getByRole('checkbox', { name: 'Like, 0 likes' }).click();
  await expect(teacher.getByRole('checkbox', { name: 'Like, 1 like' })).not.toBeChecked();
  await button(parent, 'A red kite').click();
  await expect(shown(parent, 'Photo 1 of 2')).toBeVisible();
  await expectAccessible(parent);
  await parent.mouse.move(300, 400);
  await parent.mouse.down();
  await parent.mouse.move(100, 400, { steps: 5 });
  await parent.mouse.up();
  await expect(shown(parent, 'A blue boat')).toBeVisible();
  await parent.keyboard.press('ArrowLeft');
  await expect(shown(parent, 'Photo 1 of 2')).toBeVisible();
  await parent.keyboard.press('Escape');

  await parent.getByRole('link', { name: 'Comment', exact: true }).click();
  await expect(shown(parent, 'Only the teachers will see this.')).toBeVisible();
  await parent.getByRole('textbox', { name: 'Write a comment' }).fill('Which one is Ana’s?');
  await button(parent, 'Send').click();
  await button(teacher, 'Reply to Rosa Reyes').click();
  await teacher.getByRole('textbox', { name: 'Write a comment' }).fill('The kite');
  await expectAccessible(teacher);
  await button(teacher, 'Send').click();
  await expect(shown(parent, 'The kite')).toBeVisible();
  await parent.goBack();
  await expect(parent.getByRole('link', { name: '2 comments' })).toBeVisible();

  await button(teacher, 'Story options').click();
  await button(teacher, 'Edit').click();
  await words(teacher).fill('Art week');
  await button(teacher, 'Photo 1 of 2').click();
  await button(teacher, 'Remove').click();
  await button(teacher, 'Save').click();
  await expect(shown(other, 'Art week')).toBeVisible();
  await expectPhotos(other.getByRole('article'), 1);
  await expect(other.getByText(/Rosa|The kite/)).toHaveCount(0);

  await button(teacher, 'Story options').click();
  await button(teacher, 'Delete').click();
  await button(teacher.getByRole('dialog', { name: 'Delete this story?' }), 'Delete').click();
  await expect(shown(teacher, 'No posts yet.')).toBeVisible();
  await expect(shown(other, 'Nothing here')).toBeVisible();
});

test('a like shows before the server answers, and is taken back if it fails', async ({ school, open }) => {
  const room = await school.aClass();
  await aStory(room, 'Art day');
  const page = await open(room.parents[0]!);
  const held: Route[] = [];
  await page.route('**/like', (route) => void held.push(route));

  await page.getByRole('checkbox', { name: 'Like, 0 likes' }).press('Space');
  await expect.poll(() => held.length).toBe(1);
  await expect(page.getByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked();
  await held[0]!.abort();
  await expect(page.getByRole('checkbox', { name: 'Like, 0 likes' })).not.toBeChecked();
});

test('the feed pages as it scrolls', async ({ school, open }) => {
  const room = await school.aClass();
  for (let number = 1; number <= 25; number++) await aStory(room, `Story ${number}`);
  const page = await open(room.parents[0]!);
  await shown(page, 'Story 25').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, 'Story 1')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a HEIC that the browser cannot decode is posted, and one over the limit is refused by name', async ({
  school,
  open,
}) => {
  const { teacher } = await school.aClass();
  const page = await open(teacher, '/stories/new');
  const heic = await readFile(new URL('../server/src/testing/sideways.heic', import.meta.url));
  await chooseFiles(page, button(page, 'Gallery'), [
    { name: 'huge.heic', buffer: Buffer.concat([heic, Buffer.alloc(15 * 1024 * 1024)]) },
    { name: 'sideways.heic', buffer: heic },
  ]);
  await expect(shown(page, "huge.heic: That's too large. The limit is 15 MB.")).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Post').click();
  await expectPhotos(page.getByRole('article').filter({ hasText: teacher.name }), 1);
  expect((await teacher.api('GET /api/stories')).items).toMatchObject([{ photos: [{ width: 1365, height: 2048 }] }]);
});

test("the browser's Back closes the viewer and the camera, and the screen stays as it was", async ({
  school,
  open,
}) => {
  const room = await school.aClass();
  await aStory(room, 'Art day', ['A red kite']);
  for (let number = 1; number <= 6; number++) await aStory(room, `Story ${number}`);
  const page = await open(room.teacher);
  await shown(page, 'Story 6').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, 'Art day')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await button(page, 'A red kite').click();
  await expect(shown(page, 'Photo 1 of 1')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'Art day')).toBeInViewport();

  await page.getByRole('link', { name: 'New story' }).click();
  await words(page).fill('Kept');
  for (const close of [() => page.goBack(), () => button(page, 'Done').click()]) {
    await button(page, 'Camera').click();
    await expect(button(page, 'Take photo')).toBeEnabled();
    await close();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(words(page)).toHaveValue('Kept');
  }
  // Neither way of closing leaves a step behind in the history.
  await page.goBack();
  await expect(shown(page, 'Art day')).toBeInViewport();
});

test('a draft waits until it is discarded', async ({ school, open }) => {
  const { teacher } = await school.aClass();
  const page = await open(teacher);
  const compose = () => page.getByRole('link', { name: 'New story' }).click();
  await compose();
  await words(page).fill('Second thoughts');
  await page.goBack();
  await compose();
  await expect(words(page)).toHaveValue('Second thoughts');
  await button(page, 'Discard draft').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await compose();
  await expect(words(page)).toHaveValue('');
});

test('a refused story is marked failed, and can be retried, edited and discarded', async ({ school, open }) => {
  const { teacher } = await school.aClass();
  const page = await open(teacher);
  let refusing = true;
  await page.route('**/api/stories', (route) =>
    refusing && route.request().method() === 'POST'
      ? route.fulfill({ status: 404, json: { error: 'not_found' } })
      : route.fallback(),
  );
  async function postAndFail(text: string) {
    await words(page).fill(text);
    await button(page, 'Post').click();
    await expect(page.getByRole('article').filter({ hasText: text })).toContainText('Failed');
  }

  await page.getByRole('link', { name: 'New story' }).click();
  await postAndFail('Unwanted');
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(shown(page, 'No posts yet.')).toBeVisible();

  await page.getByRole('link', { name: 'New story' }).click();
  await postAndFail('First try');
  await button(page, 'Edit').click();
  await expect(words(page)).toHaveValue('First try');
  await postAndFail('Second try');
  refusing = false;
  await button(page, 'Retry').click();
  await expect(page.getByRole('article')).toHaveText([/Priya Shah.*Second try/]);
  expect((await teacher.api('GET /api/stories')).items).toMatchObject([{ text: 'Second try' }]);
});

test('a teacher removes a photo from an album, and it leaves the open album of a parent', async ({ school, open }) => {
  const { teacher, parents } = await school.aClass();
  const desk = await open(teacher, '/albums');
  await button(desk, 'New album').click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Spring');
  await button(desk, 'Create album').click();
  await chooseFiles(desk, button(desk, 'Add photos'), [{ name: 'one.jpg', buffer: await jpeg() }]);
  const phone = await open(parents[0]!, new URL(desk.url()).pathname);
  await expect(button(phone, 'Open photo')).toHaveCount(1);
  await button(desk, 'Open photo').click();
  await button(desk, 'Remove photo').click();
  await button(desk, 'Remove').click();
  for (const page of [desk, phone]) await expect(shown(page, 'No photos yet')).toBeVisible();
});

test('an upload that times out is retried three times, and then its story is marked failed', async ({
  school,
  open,
}) => {
  const { teacher } = await school.aClass();
  const page = await open(teacher, '/stories/new', { prepare: (tab) => tab.clock.install() });
  let attempts = 0;
  await page.route('**/api/photos/*', () => void (attempts += 1));
  await chooseFiles(page, button(page, 'Gallery'), [{ name: 'one.jpg', buffer: await jpeg() }]);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Post').click();

  for (const attempt of [1, 2, 3, 4]) {
    await expect.poll(() => attempts, { timeout: 60_000 }).toBe(attempt);
    await expect(page.getByRole('article')).not.toContainText('Failed');
    await page.clock.runFor(45_000);
  }
  await expect(page.getByRole('article')).toContainText('Failed');
  expect(attempts).toBe(4);
});

test('a story is posted without what browsers withhold from a plain-HTTP page', async ({ school, open }) => {
  const { teacher } = await school.aClass();
  const page = await open(teacher, '/stories/new', {
    prepare: (tab) =>
      tab.addInitScript(() => {
        for (const name of ['randomUUID', 'subtle']) Reflect.deleteProperty(Crypto.prototype, name);
        for (const name of ['mediaDevices', 'serviceWorker', 'locks', 'clipboard', 'storage'])
          Reflect.deleteProperty(Navigator.prototype, name);
      }),
  });
  await words(page).fill('Over the school network');
  await chooseFiles(page, button(page, 'Camera'), [{ name: 'taken.jpg', buffer: await jpeg() }]);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Post').click();
  await expectPhotos(page.getByRole('article').filter({ hasText: teacher.name }), 1);
});
