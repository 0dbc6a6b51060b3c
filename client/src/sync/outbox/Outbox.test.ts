import { ApiError } from '@classroom/contract/errors';
import { expect, test } from 'vitest';
import { NoAnswerError } from '../failures';
import { FakeClock, settle, storageOn } from '../testing/fakes';
import { Outbox } from './Outbox';

const HOUR = 3_600_000;
const never = () => new Promise<void>(() => {});
const noAnswer = () => Promise.reject(new NoAnswerError());

function aDevice() {
  const disk = new Map<string, string>();
  const tabs: Outbox[] = [];
  const device = {
    clock: new FakeClock(),
    online: true,
    /** The ids of items and photos, once for each attempt. */
    tried: [] as string[],
    dropped: [] as string[],
    answer: async (_id: string, _signal: AbortSignal) => {},
    async openTab(role = 'teacher') {
      let alive = true;
      const attempt = (id: string, signal: AbortSignal) => {
        device.tried.push(id);
        return device.answer(id, signal);
      };
      const outbox = new Outbox({
        storage: storageOn(disk, () => alive),
        clock: device.clock,
        sender: `tab ${tabs.length}`,
        role,
        isOnline: () => device.online,
        sendPhoto: (_, { id }, signal) => attempt(id, signal),
        send: ({ id }, signal) => attempt(id, signal),
        dropPhotos: async ({ photos }) => void device.dropped.push(...photos.map(({ id }) => id)),
        onChange: () => {
          for (const tab of tabs) if (tab !== outbox) void tab.load();
        },
      });
      tabs.push(outbox);
      outbox.start();
      await outbox.load();
      return {
        outbox,
        items: () => outbox.state.getState().items,
        add: (id: string, lane = 'thread', photoIds: string[] = []) =>
          outbox.add({ id, kind: 'any', lane, content: {}, photos: photoIds.map((photoId) => ({ id: photoId })) }),
        kill: () => {
          alive = false;
        },
      };
    },
  };
  return device;
}

test('an item can be shown at once, and is sent only from the disk', async () => {
  const device = aDevice();
  const tab = await device.openTab();
  device.answer = never;
  await tab.add('saved');
  tab.kill();
  void tab.add('unsaved', 'another thread');
  await device.clock.advance(HOUR);
  expect(tab.outbox.state.getState()).toMatchObject({ items: [{ id: 'saved' }], saving: [{ id: 'unsaved' }] });
  expect(device.tried).toEqual(['saved']);
});

test('an item fails after three retries, holds its lane, and goes first when retried by hand', async () => {
  const device = aDevice();
  const tab = await device.openTab();
  device.answer = noAnswer;
  await tab.add('first');
  await tab.add('second');
  await device.clock.advance(HOUR);
  expect(device.tried.splice(0)).toEqual(['first', 'first', 'first', 'first']);
  expect(tab.items().map(({ failure }) => failure?.code)).toEqual(['no_answer', undefined]);

  device.answer = async () => {};
  await Promise.all([tab.outbox.retry('first'), tab.outbox.sendNow(), tab.outbox.retry('first')]);
  await settle();
  expect(device.tried).toEqual(['first', 'second']);
  expect(tab.items()).toEqual([]);
});

test('a refused photo fails its item at once and by name, keeps the photos, and lets the lane move on', async () => {
  const device = aDevice();
  const tab = await device.openTab();
  device.answer = (id) => (id === 'notes.txt' ? Promise.reject(new ApiError('not_a_picture')) : Promise.resolve());
  await tab.add('story', 'stories', ['beans.jpg', 'notes.txt']);
  await tab.add('next', 'stories');
  await device.clock.advance(HOUR);
  expect(device.tried).toEqual(['beans.jpg', 'notes.txt', 'next']);
  expect(tab.items()).toMatchObject([{ failure: { code: 'not_a_picture', refused: true, photoId: 'notes.txt' } }]);
  expect(device.dropped).toEqual([]);
});

test('a 20-photo story waits out hours offline and a restart, then posts once with its photos in order', async () => {
  const device = aDevice();
  const photos = Array.from({ length: 20 }, (_, at) => `photo ${at}`);
  device.online = false;
  const before = await device.openTab();
  await before.add('story', 'stories', photos);
  await device.clock.advance(5 * HOUR);
  before.kill();

  device.online = true;
  const after = await device.openTab();
  await settle();
  expect(device.tried).toEqual([...photos, 'story']);
  expect(device.dropped).toEqual(photos);
  expect(after.items()).toEqual([]);
});

test('attempts that the network cuts off use no retries', async () => {
  const device = aDevice();
  const tab = await device.openTab();
  device.answer = (_, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  await tab.add('message');
  for (let drop = 0; drop < 10; drop += 1) {
    await settle();
    device.online = false;
    tab.outbox.pause();
    await device.clock.advance(HOUR);
    device.online = true;
    await tab.outbox.sendNow();
  }
  expect(device.tried.length).toBeGreaterThanOrEqual(10);
  expect(tab.items()[0]).toMatchObject({ failedAttempts: 0 });
});

test('a story that is uploading holds up no message', async () => {
  const device = aDevice();
  const tab = await device.openTab();
  device.answer = (id) => (id === 'photo' ? never() : Promise.resolve());
  await tab.add('story', 'stories', ['photo']);
  await tab.add('message');
  await settle();
  expect(tab.items().map(({ id }) => id)).toEqual(['story']);
  expect(await tab.outbox.take('story')).toBeUndefined();
});

test('of two tabs one sends, and the other carries on from the same photo if the first is closed', async () => {
  const device = aDevice();
  const [first, second] = [await device.openTab(), await device.openTab()];
  device.answer = (id) => (id === 'two' ? never() : Promise.resolve());
  await first.add('story', 'stories', ['one', 'two']);
  await device.clock.advance(60_000);
  expect(device.tried.splice(0)).toEqual(['one', 'two']);

  first.kill();
  device.answer = async () => {};
  await device.clock.advance(10_000);
  expect(device.tried).toEqual(['two', 'story']);
  expect(second.items()).toEqual([]);
});

test('an item waits for the role that wrote it', async () => {
  const device = aDevice();
  device.online = false;
  const asTeacher = await device.openTab('teacher');
  await asTeacher.add('story');
  asTeacher.kill();
  device.online = true;
  await device.openTab('parent');
  await device.clock.advance(HOUR);
  expect(device.tried).toEqual([]);

  await device.openTab('teacher');
  await settle();
  expect(device.tried).toEqual(['story']);
});

test('a retry waits as long as the server asks', async () => {
  const device = aDevice();
  const tab = await device.openTab();
  device.answer = () => Promise.reject(new ApiError('too_many_attempts', { retryAfterSeconds: 90 }));
  await tab.add('message');
  await device.clock.advance(89_000);
  expect(device.tried).toHaveLength(1);
  await device.clock.advance(1_000);
  expect(device.tried).toHaveLength(2);
});
