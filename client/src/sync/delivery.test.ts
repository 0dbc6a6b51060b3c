import { ApiError } from '@classroom/contract/errors';
import type { Message } from '@classroom/contract/messages';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NoAnswerError } from './failures';
import { Outbox } from './outbox/Outbox';
import type { Item } from './outbox/queue';
import { FakeClock, settle, storageOn } from './testing/fakes';
import { notYetIn } from './threads/log';
import { ThreadReader } from './threads/ThreadReader';

// The real outbox and thread reader, in two tabs, against a model of the server behind a network that the test steers.

const THREADS = ['a', 'b'];
const PAGE = 3;
const FATES = ['arrives', 'arrives', 'lost', 'doubled'] as const;

/** A request, reply or event on its way. It can arrive in any order, twice, or never. */
interface Packet {
  arrive(): void;
  lose(): void;
}

class World {
  clock = new FakeClock();
  disk = new Map<string, string>();
  online = true;
  packets: Packet[] = [];
  stored: Record<string, Message[]> = { a: [], b: [] };
  typed: Record<string, string[]> = { a: [], b: [] };
  uploaded = new Set<string>();
  ids = 0;
  tabs = [new Tab(this), new Tab(this)];

  store(threadId: string, id: string, senderId: string) {
    const thread = this.stored[threadId]!;
    const first = thread.find((message) => message.id === id);
    if (first) return first;
    const message = { id, threadId, senderId, seq: thread.length + 1 } as Message;
    thread.push(message);
    for (const tab of this.tabs) {
      // From another server process, an event comes without its message.
      const arrive = () =>
        tab.alive && tab.readers[threadId]!.receive(message.seq, message.seq % 4 ? message : undefined);
      this.packets.push({ arrive, lose() {} });
    }
    return message;
  }

  page(threadId: string, { before, after }: { before?: number; after?: number }) {
    const all = this.stored[threadId]!;
    const items =
      after === undefined ? all.slice(0, before && before - 1).slice(-PAGE) : all.slice(after, after + PAGE);
    return { items, lastSeq: all.length };
  }

  /** A caller that has given up does not stop its request from arriving later. */
  call<T>(tab: Tab, handle: () => T, signal?: AbortSignal) {
    return new Promise<T>((resolve, reject) => {
      const lose = () => tab.alive && reject(new NoAnswerError());
      if (!this.online || signal?.aborted) return void lose();
      signal?.addEventListener('abort', lose);
      this.clock.after(15_000, lose);
      const arrive = () => {
        const reply = handle();
        this.packets.push({ arrive: () => tab.alive && resolve(reply), lose });
      };
      this.packets.push({ arrive, lose });
    });
  }

  async reconnect() {
    this.online = true;
    for (const tab of this.tabs) {
      await tab.outbox.sendNow();
      for (const reader of Object.values(tab.readers)) void reader.catchUp();
    }
  }

  async retryByHand() {
    const { outbox } = this.tabs[0]!;
    for (const { id } of outbox.state.getState().items) await outbox.retry(id);
  }

  async deliverAll() {
    await settle();
    while (this.packets.length > 0) {
      for (const packet of this.packets.splice(0)) packet.arrive();
      await settle();
    }
  }
}

class Tab {
  alive = true;
  outbox: Outbox;
  readers: Record<string, ThreadReader> = {};

  constructor(world: World) {
    const storage = storageOn(world.disk, () => this.alive);
    this.outbox = new Outbox({
      storage,
      clock: world.clock,
      sender: `tab ${world.ids++}`,
      role: 'parent',
      isOnline: () => world.online && this.alive,
      dropPhotos: async () => {},
      onChange: () => {
        for (const tab of world.tabs) if (tab !== this) void tab.outbox.load();
      },
      sendPhoto: (_, photo, signal) => world.call(this, () => void world.uploaded.add(photo.id), signal),
      send: async ({ id, lane, photos }: Item, signal) => {
        if (photos.some((photo) => !world.uploaded.has(photo.id))) throw new ApiError('not_found');
        const message = await world.call(this, () => world.store(lane, id, 'me'), signal);
        this.readers[lane]!.receive(message.seq, message);
      },
    });
    for (const threadId of THREADS) {
      this.readers[threadId] = new ThreadReader({
        storage,
        storageKey: threadId,
        readPage: (query) => world.call(this, () => world.page(threadId, query)),
        onMessages: (messages) => {
          for (const { id } of this.outbox.state.getState().items) {
            if (messages.some((message) => message.id === id)) void this.outbox.settle(id);
          }
        },
      });
      void this.readers[threadId].catchUp();
    }
    this.outbox.start();
    void this.outbox.load();
  }
}

const aTab = fc.nat(1);
const aThread = fc.constantFrom(...THREADS);
const step = (name: string, run: (world: World) => unknown) => ({ run, toString: () => name });

const typing = fc.tuple(aTab, aThread, fc.boolean()).map(([tab, thread, withPhoto]) =>
  step(`tab ${tab} types in ${thread}`, (world) => {
    const id = `mine ${world.ids++}`;
    world.typed[thread]!.push(id);
    const photos = withPhoto ? [{ id: `photo of ${id}` }] : [];
    return world.tabs[tab]!.outbox.add({ id, kind: 'message', lane: thread, content: {}, photos });
  }),
);

const answering = fc.tuple(aThread, fc.integer({ min: 1, max: 8 })).map(([thread, count]) =>
  step(`${count} answers in ${thread}`, (world) => {
    for (let at = 0; at < count; at += 1) world.store(thread, `theirs ${world.ids++}`, 'them');
  }),
);

const traffic = fc
  .array(fc.tuple(fc.nat(99), fc.constantFrom(...FATES)), { minLength: 1, maxLength: 12 })
  .map((moves) =>
    step(`packets ${moves.join(' ')}`, async (world) => {
      for (const [pick, fate] of moves) {
        const at = pick % world.packets.length;
        const packet = fate === 'doubled' ? world.packets[at] : world.packets.splice(at, 1)[0];
        if (fate === 'lost') packet?.lose();
        else packet?.arrive();
        await settle();
        expectSoundScreens(world);
      }
    }),
  );

const restarting = aTab.map((tab) =>
  step(`tab ${tab} is killed and reopened`, (world) => {
    world.tabs[tab]!.alive = false;
    world.tabs[tab] = new Tab(world);
  }),
);

const others = fc.oneof(
  fc.constantFrom(1_000, 10_000, 120_000).map((ms) => step(`${ms} ms pass`, (world) => world.clock.advance(ms))),
  fc
    .tuple(aTab, aThread)
    .map(([tab, thread]) =>
      step(`tab ${tab} scrolls up in ${thread}`, (world) => void world.tabs[tab]!.readers[thread]!.loadOlder()),
    ),
  fc.constantFrom(
    step('the network goes', (world) => {
      world.online = false;
      for (const tab of world.tabs) tab.outbox.pause();
    }),
    step('the network returns', (world) => world.reconnect()),
    step('Retry is tapped', (world) => world.retryByHand()),
    step('everything arrives', (world) => world.deliverAll()),
  ),
);

/** At every moment: one bubble for each message, in order, no hole in what counts as complete, and nothing lost. */
function expectSoundScreens(world: World) {
  for (const { readers, outbox } of world.tabs) {
    for (const thread of THREADS) {
      const { log } = readers[thread]!.state.getState();
      const queued = outbox.state.getState().items.filter(({ lane }) => lane === thread);
      const bubbles = [...log.messages, ...notYetIn(log, queued)].map(({ id }) => id);
      expect(new Set(bubbles).size).toBe(bubbles.length);

      const complete = log.messages.filter(({ seq }) => seq <= (log.through ?? 0));
      const from = complete[0]?.seq;
      if (from) expect(complete).toEqual(world.stored[thread]!.slice(from - 1, log.through!));

      const sent = world.stored[thread]!.filter(({ senderId }) => senderId === 'me');
      const accountedFor = new Set([...sent, ...queued].map(({ id }) => id));
      expect([...accountedFor]).toEqual(world.typed[thread]);
    }
  }
}

test('through lost replies, duplicates, reordering and restarts, every message shows exactly once and in order', async () => {
  const steps = fc.oneof(typing, typing, answering, traffic, traffic, traffic, restarting, others, others, others);
  const property = fc.asyncProperty(fc.array(steps, { maxLength: 60, size: 'max' }), async (script) => {
    const world = new World();
    await settle();
    for (const { run } of script) {
      await run(world);
      await settle();
      expectSoundScreens(world);
    }

    await world.reconnect();
    await world.retryByHand();
    for (let round = 0; round < 4; round += 1) {
      await world.deliverAll();
      await world.clock.advance(10_000);
      await world.retryByHand();
    }
    await world.reconnect();
    await world.deliverAll();

    for (const thread of THREADS) {
      const stored = world.stored[thread]!;
      expect(stored.filter(({ senderId }) => senderId === 'me').map(({ id }) => id)).toEqual(world.typed[thread]);
      for (const { readers, outbox } of world.tabs) {
        const reader = readers[thread]!;
        for (let page = 0; page < stored.length / PAGE; page += 1) {
          void reader.loadOlder();
          await world.deliverAll();
        }
        expect(reader.state.getState().log.messages).toEqual(stored);
        expect(outbox.state.getState().items).toEqual([]);
      }
    }
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: 200 });
}, 120_000);
