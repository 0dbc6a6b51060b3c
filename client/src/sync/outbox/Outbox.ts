import { createStore } from 'zustand/vanilla';
import type { Storage } from '../../device/storage/types';
import type { Clock } from '../clock';
import { inBackground, isRefusal } from '../failures';
import {
  afterFailedAttempt,
  CLAIM_MS,
  dueAt,
  type Item,
  laneHeads,
  type NewItem,
  type OutboxPhoto,
  requeued,
} from './queue';

const KEY = 'unsent/outbox';

export interface OutboxPorts {
  storage: Pick<Storage, 'get' | 'update'>;
  clock: Clock;
  /** Tells this copy of the app from other tabs, and from itself before a restart. */
  sender: string;
  role: string;
  isOnline(): boolean;
  sendPhoto(item: Item, photo: OutboxPhoto, signal: AbortSignal, onProgress: (fraction: number) => void): Promise<void>;
  /** Resolves once the server has the item and the screens show it. */
  send(item: Item, signal: AbortSignal): Promise<void>;
  dropPhotos(item: Item): Promise<void>;
  /** The queue on disk has changed. */
  onChange(): void;
}

export interface OutboxState {
  items: Item[];
  /** On their way to the disk. They can be shown, and are not sent before they are there. */
  saving: Item[];
  /** How much of the photo under way has gone, by item id. */
  photoProgress: Record<string, number>;
}

const notIn = (held: Item[], items: Item[]): Item[] => items.filter((item) => !held.some(({ id }) => id === item.id));

/** Sends what is queued on disk. Every change is one atomic update there, so several tabs can run one each. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ items: [], saving: [], photoProgress: {} }));
  private readonly ports: OutboxPorts;
  /** By lane. */
  private readonly attempts = new Map<string, AbortController>();
  private running = false;
  private cancelWake: (() => void) | undefined;

  constructor(ports: OutboxPorts) {
    this.ports = ports;
  }

  /** Answers a function that stops it. */
  start(): () => void {
    this.running = true;
    this.sendDue();
    return () => {
      this.running = false;
      this.pause();
    };
  }

  /** Gives up the attempts under way, at no cost in retries. */
  pause(): void {
    this.cancelWake?.();
    for (const attempt of this.attempts.values()) attempt.abort();
  }

  async load(): Promise<void> {
    this.show((await this.ports.storage.get<Item[]>(KEY)) ?? []);
  }

  /** Resolves once the item is on disk. */
  async add(item: NewItem): Promise<void> {
    const { role, clock } = this.ports;
    const queued: Item = { ...item, role, queuedAt: clock.now(), photosSent: 0, failedAttempts: 0, notBefore: 0 };
    this.state.setState(({ items, saving }) => ({ saving: notIn(items, [...saving, queued]) }));
    try {
      await this.change((items) => [...items, ...notIn(items, [queued])]);
    } catch (error) {
      this.state.setState(({ saving }) => ({ saving: notIn([queued], saving) }));
      throw error;
    }
  }

  /** Skips the waits between retries, because the server is likely to answer now. */
  async sendNow(): Promise<void> {
    await this.change((items) => items.map((item) => ({ ...item, notBefore: 0 })));
  }

  async retry(id: string): Promise<void> {
    await this.changeItem(id, requeued);
  }

  /** Takes an item out, and leaves its photos to the caller. Answers nothing if it has gone, or is on its way. */
  async take(id: string): Promise<Item | undefined> {
    const now = this.ports.clock.now();
    return this.remove((item) => item.id === id && !(item.claim && item.claim.until > now));
  }

  /** The server has the item, even if its reply never came. */
  async settle(id: string): Promise<void> {
    const item = await this.remove((each) => each.id === id);
    if (item) await this.ports.dropPhotos(item);
  }

  private async remove(matches: (item: Item) => boolean): Promise<Item | undefined> {
    let removed: Item | undefined;
    await this.change((items) => {
      removed = items.find(matches);
      return items.filter((item) => item !== removed);
    });
    return removed;
  }

  private async change(change: (items: Item[]) => Item[]): Promise<Item[]> {
    const items = await this.ports.storage.update<Item[]>(KEY, (saved = []) => change(saved));
    this.ports.onChange();
    this.show(items);
    return items;
  }

  private async changeItem(id: string, change: (item: Item, all: Item[]) => Item): Promise<Item | undefined> {
    const items = await this.change((all) => all.map((item) => (item.id === id ? change(item, all) : item)));
    return items.find((item) => item.id === id);
  }

  /** Does nothing once another tab has taken the item over. */
  private changeClaimed(id: string, change: (item: Item) => Item): Promise<unknown> {
    return this.changeItem(id, (item) => (item.claim?.by === this.ports.sender ? change(item) : item));
  }

  private show(items: Item[]): void {
    this.state.setState(({ saving }) => ({ items, saving: notIn(items, saving) }));
    this.sendDue();
  }

  private sendDue(): void {
    const { clock, role, sender, isOnline } = this.ports;
    this.cancelWake?.();
    if (!this.running || !isOnline()) return;
    const now = clock.now();
    let wakeAt = Number.POSITIVE_INFINITY;
    for (const item of laneHeads(this.state.getState().items, role)) {
      if (item.failure || this.attempts.has(item.lane)) continue;
      const due = dueAt(item, sender, now);
      if (due <= now) inBackground(this.occupyLane(item));
      else wakeAt = Math.min(wakeAt, due);
    }
    if (Number.isFinite(wakeAt)) this.cancelWake = clock.after(wakeAt - now, () => this.sendDue());
  }

  private async occupyLane({ id, lane }: Item): Promise<void> {
    const attempt = new AbortController();
    this.attempts.set(lane, attempt);
    try {
      const item = await this.claim(id);
      if (item) await this.attempt(item, attempt.signal);
    } catch (error) {
      // The disk failed. Going straight on would spin.
      await new Promise<void>((resolve) => this.ports.clock.after(CLAIM_MS, resolve));
      throw error;
    } finally {
      this.attempts.delete(lane);
      this.sendDue();
    }
  }

  private async claim(id: string): Promise<Item | undefined> {
    const { clock, role, sender } = this.ports;
    let won = false;
    const claimed = await this.changeItem(id, (item, all) => {
      const now = clock.now();
      won = !item.failure && laneHeads(all, role).includes(item) && dueAt(item, sender, now) <= now;
      return won ? this.withFreshClaim(item) : item;
    });
    return won ? claimed : undefined;
  }

  private withFreshClaim(item: Item): Item {
    return { ...item, claim: { by: this.ports.sender, until: this.ports.clock.now() + CLAIM_MS } };
  }

  private keepClaimed(id: string): () => void {
    let cancel: () => void;
    const renewSoon = (): void => {
      cancel = this.ports.clock.after(CLAIM_MS / 3, () => {
        inBackground(this.changeClaimed(id, (item) => this.withFreshClaim(item)));
        renewSoon();
      });
    };
    renewSoon();
    return () => cancel();
  }

  private async attempt(item: Item, signal: AbortSignal): Promise<void> {
    const { clock, isOnline, send } = this.ports;
    const stopRenewing = this.keepClaimed(item.id);
    try {
      await this.sendPhotos(item, signal);
      await send(item, signal);
    } catch (error) {
      const free = signal.aborted || !isOnline() || isRefusal(error, 'signed_out');
      await this.changeClaimed(item.id, (claimed) =>
        free
          ? { ...claimed, claim: undefined, notBefore: signal.aborted ? 0 : clock.now() + CLAIM_MS }
          : afterFailedAttempt(claimed, error, clock.now(), clock.random()),
      );
      return;
    } finally {
      stopRenewing();
    }
    await this.settle(item.id);
  }

  private async sendPhotos(item: Item, signal: AbortSignal): Promise<void> {
    const report = (fraction: number): void =>
      this.state.setState(({ photoProgress }) => {
        const { [item.id]: _, ...others } = photoProgress;
        return { photoProgress: fraction > 0 ? { ...others, [item.id]: fraction } : others };
      });
    for (const [at, photo] of item.photos.entries()) {
      if (at < item.photosSent) continue;
      try {
        await this.ports.sendPhoto(item, photo, signal, report);
        // Headway earns the retries back, or a weak signal could never carry twenty photos.
        await this.changeClaimed(item.id, (claimed) => ({ ...claimed, photosSent: at + 1, failedAttempts: 0 }));
      } finally {
        report(0);
      }
    }
  }
}
