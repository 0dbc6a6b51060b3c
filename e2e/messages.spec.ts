import { randomUUID } from 'node:crypto';
import {
  aStory,
  aThread,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  expectPhotos,
  jpeg,
  School,
  send,
  shown,
  storedOnDevice,
  test,
} from './support';

const box = (page) => page.getByRole('textbox', { name: 'Message', exact: true });
const bubbles = (page, text) => page.getByTestId('bubble').filter({ hasText: text, visible: true });

async function type(page, text) {
  await box(page).fill(text);
  await button(page, 'Send').click();
}

async function aConversation(school) {
  const room = await school.aClass();
  const parent = room.parents[0];
  const threadId = await aThread(room.teacher, parent);
  const stored = async () =>
    (await parent.api('GET /api/threads/:threadId/messages', { params: { threadId } })).items.map(({ body }) => body);
  return { ...room, parent, threadId, stored, path: `/messages/${threadId}` };
}

test('a message reaches the other browser without a reload, with badges and read status', async ({ school, open }) => {
  const { teacher, parents } = await school.aClass();
  const [desk, phone] = [await open(teacher, '/messages', { size: 'tablet' }), await open(parents[0]!)];
  await expect(shown(phone, 'No posts yet.')).toBeVisible();
  await desk.getByRole('link', { name: 'New message' }).click();
  await expect(button(desk, /Rosa Reyes.*Parent of Ana R/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /Rosa Reyes/).click();
  await box(desk).fill('The form is at https://school.example/form.');
  await box(desk).press('Enter');
  await expect(bubbles(desk, 'The form')).toContainText('Sent');

  await phone.getByRole('link', { name: 'Messages, 1 waiting' }).click();
  await expect(phone.getByRole('img', { name: '1 unread' })).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole('link', { name: /Priya Shah/ }).click();
  await expect(phone.getByRole('link', { name: 'https://school.example/form', exact: true })).toHaveAttribute(
    'href',
    'https://school.example/form',
  );
  await expect(shown(phone, 'Unread messages')).toBeVisible();
  await expect(shown(phone, 'Today')).toBeVisible();
  await expect(button(phone, 'Show translation')).toHaveCount(0);
  await expect(bubbles(desk, 'The form')).toContainText('Read');

  await button(phone, 'Add a photo').click();
  await chooseFiles(phone, button(phone, 'Gallery'), [{ name: 'form.jpg', buffer: await jpeg() }]);
  await expect(button(phone, 'Remove photo')).toBeVisible();
  await type(phone, 'Signed');
  await expectPhotos(bubbles(desk, 'Signed'), 1);
  await expect(box(phone)).toBeFocused();
  await expectAccessible(phone);
  await expectAccessible(desk);
});

test('accounts, the class, its photos and messages survive a crash, and what was written meanwhile is sent', async ({
  startServer,
  open,
}) => {
  const server = await startServer();
  const room = await aConversation(await School.setUp(server));
  await aStory(room, 'Before the crash', ['A kite']);
  const page = await open(room.parent, room.path);
  await type(page, 'First');
  await expect(bubbles(page, 'First')).toContainText('Sent');

  await server.stop('SIGKILL');
  await type(page, 'Second');
  await server.start();
  await expect.poll(room.stored, { timeout: 60_000 }).toEqual(['First', 'Second']);
  await expectPhotos((await open(room.parent)).getByRole('article').filter({ hasText: 'Before the crash' }), 1);
});

test('a lost reply, and an event before its reply, each leave one row and one bubble', async ({ school, open }) => {
  const { parent, path, stored } = await aConversation(school);
  const page = await open(parent, path);
  await page.route(
    '**/messages',
    async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await expect(bubbles(page, 'Hello')).toContainText('Sent');
      await route.abort().catch(() => undefined);
    },
    { times: 1 },
  );
  await type(page, 'Hello');
  await expect(bubbles(page, 'Hello')).toHaveText([/Sent/]);
  await expect(box(page)).toHaveValue('');
  await type(page, 'Hello');
  await expect(bubbles(page, 'Hello')).toHaveText([/Sent/, /Sent/]);
  expect(await stored()).toEqual(['Hello', 'Hello']);
});

test('a message that the disk refuses goes back to its field, and its draft never left the disk', async ({
  school,
  open,
}) => {
  const { parent, path, stored } = await aConversation(school);
  const page = await open(parent, path);
  await box(page).fill('Not to be lost');
  await expect.poll(() => storedOnDevice(page)).toContain('Not to be lost');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await button(page, 'Send').click();
  await expect(box(page)).toHaveAttribute('aria-invalid', 'true');
  await expect(box(page)).toHaveValue('Not to be lost');
  await expect(bubbles(page, 'Not to be lost')).toHaveCount(0);

  await page.reload();
  await expect(box(page)).toHaveValue('Not to be lost');
  await button(page, 'Send').click();
  await expect(bubbles(page, 'Not to be lost')).toHaveText([/Sent/]);
  expect(await stored()).toEqual(['Not to be lost']);
  expect(await storedOnDevice(page)).not.toContain('draft/message');
});

test('a question asked from a menu holds the focus, and then returns it to the button of the menu', async ({
  school,
  open,
}) => {
  const { teacher, threadId, path } = await aConversation(school);
  await send(teacher, threadId, 'Second thoughts');
  const page = await open(teacher, path);
  const question = page.getByRole('dialog', { name: 'Unsend this message?' });
  await button(page, 'Message options').focus();
  for (const [key, focused] of [
    ['Enter', button(page, 'Unsend')],
    ['Enter', button(question, 'Close')],
    ['Shift+Tab', button(question, 'Cancel')],
    ['Tab', button(question, 'Close')],
    ['Escape', button(page, 'Message options')],
  ] as const) {
    await page.keyboard.press(key);
    await expect(focused).toBeFocused();
  }
});

test('after three retries a message has failed; Retry and reconnecting together send it once, from two tabs', async ({
  school,
  open,
}) => {
  const { parent, path, stored } = await aConversation(school);
  const page = await open(parent, path);
  const context = page.context();
  let attempts = 0;
  await context.route('**/api/threads/*/messages', (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    attempts += 1;
    return route.abort();
  });
  await type(page, 'Stubborn');
  await expect(bubbles(page, 'Stubborn')).toContainText('Failed', { timeout: 60_000 });
  expect(attempts).toBe(4);
  await expectAccessible(page);

  const otherTab = await context.newPage();
  await otherTab.goto(path);
  await expect(bubbles(otherTab, 'Stubborn')).toContainText('Failed');
  await context.unrouteAll();
  await context.setOffline(true);
  await Promise.all([context.setOffline(false), button(page, 'Retry').click()]);
  for (const tab of [page, otherTab]) await expect(bubbles(tab, 'Stubborn')).toHaveText([/Sent/]);
  expect(await stored()).toEqual(['Stubborn']);
});

test('a device that was offline learns what was read and unsent elsewhere, and keeps its draft', async ({
  school,
  open,
}) => {
  const { teacher, parent, threadId, path } = await aConversation(school);
  for (const text of ['One', 'Two', 'Wrong family']) await send(teacher, threadId, text);
  const tablet = await open(parent);
  await expect(tablet.getByRole('link', { name: 'Messages, 3 waiting' })).toBeVisible();
  await tablet.context().setOffline(true);

  const [phone, desk] = [await open(parent, path), await open(teacher, path)];
  await expect(bubbles(desk, 'Wrong family')).toContainText('Read');
  await box(phone).fill('Half a thought');
  await phone.context().setOffline(true);
  await button(bubbles(desk, 'Wrong family'), 'Message options').click();
  await button(desk, 'Unsend').click();
  await button(desk.getByRole('dialog', { name: 'Unsend this message?' }), 'Unsend').click();
  await expect(bubbles(desk, 'Message unsent')).toBeVisible();

  for (const device of [tablet, phone]) await device.context().setOffline(false);
  await expect(tablet.getByRole('link', { name: 'Messages', exact: true })).toBeVisible();
  await expect(bubbles(phone, 'Message unsent')).toBeVisible();
  await expect(bubbles(phone, 'Wrong family')).toHaveCount(0);
  await phone.reload();
  await expect(box(phone)).toHaveValue('Half a thought');
});

test('with no socket, the app polls', async ({ school, open }) => {
  const { teacher, parent, threadId, path } = await aConversation(school);
  const page = await open(parent, path, {
    prepare: (tab) => tab.routeWebSocket('**/api/live', (socket) => socket.close()),
  });
  await expect(shown(page, 'Say hello')).toBeVisible();
  await send(teacher, threadId, 'By poll');
  await expect(bubbles(page, 'By poll')).toBeVisible({ timeout: 45_000 });
});

test('a teacher writes to a class at once and sets her hours; a parent sees them and finds the message', async ({
  school,
  open,
}) => {
  const { teacher, parents } = await school.aClass({ parents: 2 });
  const desk = await open(teacher, '/settings');
  await button(desk, /Working hours/).click();
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(button(desk, /Working hours.*Mon–Fri/)).toBeVisible();
  await desk.goto('/messages/new');
  await desk.getByRole('switch', { name: 'Write to several families' }).click();
  await desk.getByRole('checkbox', { name: 'Everyone in Room 12' }).click();
  await type(desk, 'La excursión es mañana');
  await expect(shown(desk, 'Sent to 2 parents')).toBeVisible();

  const phone = await open(parents[1]!, '/messages');
  await button(phone, 'Search').click();
  await phone.getByLabel('Search messages').fill('EXCURSION');
  await phone.getByRole('link', { name: /· La excursión es mañana/ }).click();
  await expect(phone.getByTestId('found')).toContainText('La excursión');
  await expectAccessible(phone);
  await expect(phone.getByText(/orking hours: Mon–Fri, 8:00.AM–4:00.PM/)).toBeVisible();
});

test('a thread opens at its first unread message or at a search result, and is read only once its end is seen', async ({
  school,
  open,
}) => {
  const { teacher, parent, threadId, path } = await aConversation(school);
  for (let seq = 1; seq <= 130; seq++) await send(teacher, threadId, `Note ${seq}.`);
  await parent.api('PUT /api/threads/:threadId/read', { params: { threadId }, body: { seq: 60 } });
  const unread = async () => (await parent.api('GET /api/unread')).messages;

  const page = await open(parent, path);
  await expect(shown(page, 'Unread messages')).toBeInViewport();
  await expect(bubbles(page, 'Note 61.')).toBeInViewport();
  await expect(button(page, 'New messages')).toBeVisible();
  expect(await unread()).toBe(70);
  await button(page, 'New messages').click();
  await expect(bubbles(page, 'Note 130.')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await page.goto(`${path}?at=30`);
  await expect(page.getByTestId('found').filter({ hasText: 'Note 30.' })).toBeInViewport();
  await type(page, 'Thank you');
  await expect(bubbles(page, /Thank you.*Sent/)).toBeInViewport();

  await page.context().setOffline(true);
  await bubbles(page, 'Thank you').hover();
  await page.mouse.wheel(0, -2_000);
  await expect(bubbles(page, 'Thank you')).not.toBeInViewport();
  for (const text of ['From further up', 'From the end']) {
    await type(page, text);
    await expect(bubbles(page, `${text}Queued`)).toBeInViewport({ ratio: 1 });
  }
});

// Sending 10,000 takes minutes, so that length is asked for with THREAD_LENGTH.
const threadLength = Number(process.env.THREAD_LENGTH ?? 600);

test(`scrolling back through ${threadLength} messages keeps the place, with a flat number of nodes`, async ({
  school,
  open,
}) => {
  test.setTimeout(120_000 + threadLength * 100);
  const { teacher, parent, threadId, path } = await aConversation(school);
  // The teacher's own, in a thread of her own, sent eight at a time. Their length varies with their number.
  for (let sent = 0; sent < threadLength; sent += 8) {
    await Promise.all(
      Array.from({ length: 8 }, (_, at) =>
        send(teacher, threadId, `${randomUUID()} ${'word '.repeat(((sent + at) * 7) % 40)}`),
      ),
    );
  }
  const page = await open(teacher, path, { size: 'phone' });
  await expect(page.getByTestId('bubble').first()).toBeVisible();

  /** The text and place of the bubble nearest the middle, or of the one that holds `text`. */
  const inView = (text?: string) =>
    page.evaluate(async (wanted) => {
      for (const _ of [1, 2, 3]) await new Promise(requestAnimationFrame);
      const all = [...document.querySelectorAll('[data-testid=bubble]')].map((bubble) => ({
        text: bubble.textContent!.slice(0, 36),
        top: bubble.getBoundingClientRect().top,
      }));
      return wanted
        ? all.find((bubble) => bubble.text === wanted)
        : all.sort((a, b) => Math.abs(a.top - 400) - Math.abs(b.top - 400))[0];
    }, text);
  const nodes = () => page.locator('*').count();
  const nodesAtFirst = await nodes();

  const held = [];
  await page.route('**/messages?before=*', (route) => void held.push(route));
  const list = await page
    .getByTestId('bubble')
    .first()
    .evaluateHandle((bubble) => {
      let scroller = bubble;
      while (scroller.scrollHeight <= scroller.clientHeight || getComputedStyle(scroller).overflowY !== 'auto')
        scroller = scroller.parentElement!;
      return scroller;
    });
  for (let pages = 1; pages < threadLength / 50; pages++) {
    await expect(async () => {
      await list.evaluate((scroller) => scroller.scrollTo({ top: 300 }));
      await expect.poll(() => held.length, { intervals: [20], timeout: 1_000 }).toBe(1);
    }).toPass();
    let before = await inView();
    await expect
      .poll(async () => JSON.stringify(before) === JSON.stringify((before = await inView())), { intervals: [0] })
      .toBe(true);
    await held.pop().continue();
    await expect
      .poll(() => list.evaluate((scroller) => scroller.scrollTop), { intervals: [20] })
      .toBeGreaterThan(2_000);
    await expect
      .poll(async () => Math.abs(((await inView(before!.text))?.top ?? 0) - before!.top), {
        intervals: [20],
        message: `page ${pages}`,
      })
      .toBeLessThanOrEqual(2);
  }
  expect(await nodes()).toBeLessThan(nodesAtFirst * 3);

  const place = await inView();
  await send(parent, threadId, 'Something new');
  await expect(button(page, 'New messages')).toBeVisible();
  expect(Math.abs((await inView(place!.text))!.top - place!.top)).toBeLessThanOrEqual(2);
  await button(page, 'New messages').click();
  await expect(bubbles(page, 'Something new')).toBeInViewport();
});
