import { pageSizes } from '@classroom/contract/limits';
import type { Message } from '@classroom/contract/messages';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '../../device/storage/types';
import { coalesce } from '../coalesce';
import { inBackground, isRefusal } from '../failures';
import {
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
}

const blank: ThreadState = {
  log: emptyLog,
  error: undefined,
  isLoadingOlder: false,
  olderError: undefined,
  reachedStart: false,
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

  /** Reads the latest page, which also renews its photo links, and then whatever lies between. It never fails. */
  readonly catchUp = coalesce(async () => {
    await this.restored;
    try {
      await this.read({}, withLatestPage);
      while (isBehind(this.log)) {
        const after = this.log.through ?? 0;
        await this.read({ after }, (log, page) => withPageAfter(log, after, page));
        if ((this.log.through ?? 0) <= after) break;
      }
      this.state.setState({ error: undefined });
    } catch (error) {
      if (isRefusal(error, 'not_found')) this.forget();
      this.state.setState({ error });
    }
  });

  receive(seq: number, message?: Message): void {
    this.show(withEvent(this.log, seq, message), message ? [message] : []);
    if (isBehind(this.log)) inBackground(this.catchUp());
  }

  async loadOlder(): Promise<void> {
    const before = this.log.messages[0]?.seq ?? 1;
    const { isLoadingOlder, reachedStart } = this.state.getState();
    if (before === 1 || isLoadingOlder || reachedStart || this.log.through === null) return;
    this.state.setState({ isLoadingOlder: true, olderError: undefined });
    try {
      const { items } = await this.read({ before }, (log, page) => withPageBefore(log, before, page));
      this.state.setState({ isLoadingOlder: false, reachedStart: items.length === 0 });
    } catch (olderError) {
      this.state.setState({ isLoadingOlder: false, olderError });
    }
  }

  /** Reads a held message again, with those before it. */
  async reread(seq: number): Promise<void> {
    await this.read({ before: seq + 1 }, (log, page) => withPageBefore(log, seq + 1, page));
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
    if (log.through === null) return;
    inBackground(this.ports.storage.set(this.ports.storageKey, latestOf(log, pageSizes.messages)));
  }
}
