import { ApiError } from '@classroom/contract/errors';
import type { Message } from '@classroom/contract/messages';
import { expect, test } from 'vitest';
import { NoAnswerError } from '../failures';
import { settle, storageOn } from '../testing/fakes';
import { ThreadReader } from './ThreadReader';

const range = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, at) => from + at);

function aThread(lastSeq: number) {
  const disk = new Map<string, string>();
  const thread = {
    lastSeq,
    disk,
    failure: undefined as Error | undefined,
    async open() {
      const reader = new ThreadReader({
        storage: storageOn(disk),
        storageKey: 'thread',
        onMessages() {},
        async readPage({ before = thread.lastSeq + 1, after }) {
          if (thread.failure) throw thread.failure;
          const from = after === undefined ? Math.max(1, before - 50) : after + 1;
          const seqs = range(from, Math.min(from + 49, before - 1));
          return { items: seqs.map((seq) => ({ id: `m${seq}`, seq }) as Message), lastSeq: thread.lastSeq };
        },
      });
      await reader.catchUp();
      await settle();
      return { reader, seqs: () => reader.state.getState().log.messages.map(({ seq }) => seq) };
    },
  };
  return thread;
}

test('a gap of several pages is filled exactly', async () => {
  const thread = aThread(60);
  const { reader, seqs } = await thread.open();
  thread.lastSeq = 333;
  reader.receive(333);
  await settle();
  expect(seqs()).toEqual(range(11, 333));
});

test('far behind, it starts again from the latest page', async () => {
  const thread = aThread(60);
  await thread.open();
  thread.lastSeq = 100_000;
  const { reader, seqs } = await thread.open();
  await reader.loadOlder();
  expect(seqs()).toEqual(range(99_901, 100_000));
});

test('a message far back is reached with one page, read on from, and left for the latest', async () => {
  const thread = aThread(100_000);
  const { reader, seqs } = await thread.open();
  await reader.reach(521);
  reader.receive(++thread.lastSeq, { id: 'new', seq: thread.lastSeq } as Message);
  await reader.catchUp();
  await reader.loadNewer();
  expect(seqs()).toEqual(range(501, 600));

  thread.failure = new NoAnswerError();
  expect((await thread.open()).seqs()).toEqual(range(99_951, 100_000));
  thread.failure = undefined;
  await reader.reachLatest();
  expect(seqs()).toEqual(range(99_952, 100_001));
});

test('scrolling far back lets the newest messages go, and scrolling on brings them back', async () => {
  const thread = aThread(1_000);
  const { reader, seqs } = await thread.open();
  for (const _ of range(1, 11)) await reader.loadOlder();
  reader.receive(++thread.lastSeq, { id: 'new', seq: thread.lastSeq } as Message);
  await reader.catchUp();
  expect(seqs()).toEqual(range(401, 900));

  for (const _ of range(1, 3)) await reader.loadNewer();
  reader.receive(++thread.lastSeq, { id: 'newer', seq: thread.lastSeq } as Message);
  expect(seqs()).toEqual(range(401, 1_002));
});

test('reading on to the end makes the thread live again', async () => {
  const { reader, seqs } = await aThread(120).open();
  await reader.reach(60);
  await reader.loadNewer();
  reader.receive(121, { id: 'new', seq: 121 } as Message);
  expect(seqs()).toEqual(range(40, 121));
});

test('the latest page is readable offline after a restart, and is gone once the thread is refused', async () => {
  const thread = aThread(120);
  await (await thread.open()).reader.loadOlder();
  thread.failure = new NoAnswerError();
  expect((await thread.open()).seqs()).toEqual(range(71, 120));

  thread.failure = new ApiError('not_found');
  expect((await thread.open()).seqs()).toEqual([]);
  expect(thread.disk.size).toBe(0);
});
