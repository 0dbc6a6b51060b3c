import { pageSizes } from '@classroom/contract/limits';
import type { Message } from '@classroom/contract/messages';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '../../device/storage/types';
import { coalesce } from '../coalesce';
import { inBackground, isRefusal } from '../failures';
import {
  earliestOf,
  emptyLog,
  isBehind,
  type Log,
  latestOf,
  type Page,
  withEvent,
  withLatestPage,
  withoutUnsent,
  withPageAfter,
  withPageBefore,
} from './log';

export interface ThreadPorts {
  storage: Pick<Storage, 'get' | 'set' | 'remove'>;
  storageKey: string;
  readPage(query: { before?: number; after?: number }): Promise<Page>;
  /** These are on the server, whatever the outbox believes. */
  onMessages(messages: Message[]): void;
}

export interface ThreadState {
  log: Log;
  error: unknown;
  isLoadingOlder: boolean;
  olderError: unknown;
  /** The server has nothing before the first message, even if its `seq` is above 1. */
  reachedStart: boolean;
  /** The log holds a stretch from further back. It is not caught up, and not kept on disk. */
  lookingBack: boolean;
}

/** How many earlier messages come with one that is reached for. */
const LEAD_IN = 20;

/** Scrolling back past this many lets the newest go, since the list places all that follow each row it measures. */
const MOST_HELD = 500;

const blank: ThreadState = {
  log: emptyLog,
  error: undefined,
  isLoadingOlder: false,
  olderError: undefined,
  reachedStart: false,
  lookingBack: false,
};

/** Keeps one thread's log complete, from the disk, the server's pages and live events. */
export class ThreadReader {
  readonly state = createStore<ThreadState>(() => blank);
  private readonly ports: ThreadPorts;
  private readonly restored: Promise<void>;

  constructor(ports: ThreadPorts) {
    this.ports = ports;
    this.restored = ports.storage.get<Log>(ports.storageKey).then(
      (saved) => {
        if (!saved) return;
        const meanwhile = this.log.messages;
        this.state.setState({ log: meanwhile.reduce((log, message) => withEvent(log, message.seq, message), saved) });
      },
      () => undefined,
    );
  }

  private get log(): Log {
    return this.state.getState().log;
  }

  private get lookingBack(): boolean {
    return this.state.getState().lookingBack;
  }

  /** Reads the latest page, which also renews its photo links, and then whatever lies between. It never fails. */
  readonly catchUp = coalesce(async () => {
    await this.restored;
    try {
      await this.read({}, (log, page) => (this.lookingBack ? withEvent(log, page.lastSeq) : withLatestPage(log, page)));
      while (isBehind(this.log) && !this.lookingBack) {
        const after = this.log.through ?? 0;
        await this.readAfter(after);
        if ((this.log.through ?? 0) <= after) break;
      }
      this.state.setState({ error: undefined });
    } catch (error) {
      if (isRefusal(error, 'not_found')) this.forget();
      this.state.setState({ error });
    }
  });

  receive(seq: number, message?: Message): void {
    this.show(withEvent(this.log, seq, this.lookingBack ? undefined : message), message ? [message] : []);
    if (isBehind(this.log) && !this.lookingBack) inBackground(this.catchUp());
  }

  /** Holds this message, at the cost of one page however far back it is. With no answer, what is held stays. */
  async reach(seq: number): Promise<void> {
    await this.catchUp();
    if (seq >= (this.log.messages[0]?.seq ?? 0)) return;
    const page = await this.ports.readPage({ after: Math.max(0, seq - 1 - LEAD_IN) }).catch(() => undefined);
    if (!page) return;
    const log = withLatestPage({ ...emptyLog, lastSeq: this.log.lastSeq }, page);
    this.state.setState({ log, lookingBack: isBehind(log), reachedStart: false });
  }

  /** Never fails. */
  async reachLatest(): Promise<void> {
    if (!this.lookingBack) return;
    this.state.setState({ lookingBack: false, reachedStart: false });
    await this.catchUp();
  }

  readonly loadNewer = coalesce(async () => {
    if (!this.lookingBack) return;
    await this.readAfter(this.log.through ?? 0);
    if (!isBehind(this.log)) this.state.setState({ lookingBack: false });
  });

  async loadOlder(): Promise<void> {
    const before = this.log.messages[0]?.seq ?? 1;
    const { isLoadingOlder, reachedStart } = this.state.getState();
    if (before === 1 || isLoadingOlder || reachedStart || this.log.through === null) return;
    this.state.setState({ isLoadingOlder: true, olderError: undefined });
    try {
      const page = await this.ports.readPage({ before });
      // Meanwhile `reach` may have moved the log, and the page would then lie beyond a gap.
      const longer = before > (this.log.through ?? 0) + 1 ? this.log : withPageBefore(this.log, before, page);
      const kept = earliestOf(longer, MOST_HELD);
      // Not saved, since the disk holds only the latest page.
      this.state.setState({
        log: withoutUnsent(kept, page),
        lookingBack: this.lookingBack || kept !== longer,
        isLoadingOlder: false,
        reachedStart: page.items.length === 0,
      });
      this.ports.onMessages(page.items);
    } catch (olderError) {
      this.state.setState({ isLoadingOlder: false, olderError });
    }
  }

  /** Reads a held message again, with those before it. */
  async reread(seq: number): Promise<void> {
    await this.read({ before: seq + 1 }, (log, page) => withPageBefore(log, seq + 1, page));
  }

  private readAfter(after: number): Promise<Page> {
    return this.read({ after }, (log, page) => withPageAfter(log, after, page));
  }

  private forget(): void {
    this.state.setState(blank);
    inBackground(this.ports.storage.remove(this.ports.storageKey));
  }

  private async read(
    query: Parameters<ThreadPorts['readPage']>[0],
    merge: (log: Log, page: Page) => Log,
  ): Promise<Page> {
    const page = await this.ports.readPage(query);
    this.show(withoutUnsent(merge(this.log, page), page), page.items);
    return page;
  }

  private show(log: Log, arrived: Message[]): void {
    this.state.setState({ log });
    this.ports.onMessages(arrived);
    if (log.through === null || this.lookingBack) return;
    inBackground(this.ports.storage.set(this.ports.storageKey, latestOf(log, pageSizes.messages)));
  }
}
