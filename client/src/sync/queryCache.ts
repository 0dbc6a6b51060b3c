import { type AnyInput, type Name, type Reply, requestLine } from '@classroom/contract/api';
import { mutate, SWRConfig } from 'swr';
import { type Account, currentAccount, perAccount, readAll } from './account';
import { coalesce } from './coalesce';
import { inBackground } from './failures';

const MAX_QUERIES = 150;
const MAX_PAGES_ON_DISK = 3;

export type ReadName = Extract<Name, `GET ${string}`>;

/** Every query holds a list of replies: one, or one for each page. */
export type Pages = unknown[];

interface Saved {
  pages: Pages;
  savedAt: number;
}

export function queryId(name: ReadName, input: AnyInput, paged: boolean): string {
  return `${name} ${requestLine(name, input).path}${paged ? ' paged' : ''}`;
}

/** One account's share of SWR's cache, and its copy on disk. */
class QueryCache {
  private readonly account: Account;
  private readonly folder: string;
  /** The least recently saved comes first. */
  private readonly saved = new Set<string>();
  private readonly onScreen = new Map<string, { users: number; reload: () => Promise<void> }>();

  constructor(account: Account) {
    this.account = account;
    this.folder = `cache/${account.role}/query/`;
    account.closed.addEventListener('abort', () => {
      for (const key of [...SWRConfig.defaultValue.cache.keys()]) {
        if (key.startsWith(account.key)) SWRConfig.defaultValue.cache.delete(key);
      }
    });
  }

  swrKey(id: string): string {
    return `${this.account.key} ${id}`;
  }

  pages(id: string): Pages | undefined {
    return SWRConfig.defaultValue.cache.get(this.swrKey(id))?.data;
  }

  ids(name?: ReadName): string[] {
    const all = new Set([...this.saved, ...this.onScreen.keys()]);
    return [...all].filter((id) => !name || id.startsWith(`${name} `));
  }

  async load(): Promise<void> {
    const entries = await readAll<Saved>(this.account.storage, this.folder);
    for (const [id, { pages }] of entries.sort(([, a], [, b]) => a.savedAt - b.savedAt)) {
      this.saved.add(id);
      this.show(id, pages);
    }
  }

  save(id: string, pages: Pages): void {
    this.saved.delete(id);
    this.saved.add(id);
    const saved: Saved = { pages: pages.slice(0, MAX_PAGES_ON_DISK), savedAt: Date.now() };
    inBackground(this.account.storage.set(this.folder + id, saved));
    for (const oldest of this.saved) {
      if (this.saved.size <= MAX_QUERIES) break;
      if (!this.onScreen.has(oldest)) this.forget(oldest);
    }
  }

  /** SWR discards whatever request is under way for the query, so the caller may need to reload it. */
  put(id: string, pages: Pages): void {
    this.show(id, pages);
    this.save(id, pages);
  }

  forget(id: string): void {
    this.saved.delete(id);
    this.show(id, undefined);
    inBackground(this.account.storage.remove(this.folder + id));
  }

  forgetOffScreen(): void {
    for (const id of this.ids()) if (!this.onScreen.has(id)) this.forget(id);
  }

  /** Marks a query as on screen, until the function that it answers is called. */
  watch(id: string): () => void {
    const watched = this.onScreen.get(id) ?? { users: 0, reload: coalesce(() => mutate(this.swrKey(id))) };
    watched.users += 1;
    this.onScreen.set(id, watched);
    return () => {
      watched.users -= 1;
      if (watched.users === 0) this.onScreen.delete(id);
    };
  }

  /** A query that is off screen reloads anyway when it is next shown. */
  async reload(ids: string[]): Promise<void> {
    await Promise.all(ids.map((id) => this.onScreen.get(id)?.reload()));
  }

  private show(id: string, pages: Pages | undefined): void {
    if (!this.account.closed.aborted) inBackground(mutate(this.swrKey(id), pages, { revalidate: false }));
  }
}

export const queryCacheOf = perAccount((account) => new QueryCache(account));

/** Reads these endpoints again wherever they are on screen, whatever their input. It never fails. */
export function refresh(...names: ReadName[]): Promise<void> {
  const cache = queryCacheOf(currentAccount());
  return cache.reload(names.flatMap((name) => cache.ids(name)));
}

export function refreshAll(): Promise<void> {
  const cache = queryCacheOf(currentAccount());
  return cache.reload(cache.ids());
}

/** Every reply of an endpoint that the device holds, whatever its input. It does not re-render when they change. */
export function cachedReplies<N extends ReadName>(name: N): Reply<N>[] {
  const cache = queryCacheOf(currentAccount());
  return cache.ids(name).flatMap((id) => (cache.pages(id) ?? []) as Reply<N>[]);
}

/**
 * Changes every cached reply of an endpoint: each input and each page, so check ids in `change`.
 * Answers a function that takes the change back.
 */
export function updateCached<N extends ReadName>(name: N, change: (reply: Reply<N>) => Reply<N>): () => void {
  const cache = queryCacheOf(currentAccount());
  const undos = cache.ids(name).map((id) => {
    const before = cache.pages(id) as Reply<N>[] | undefined;
    if (!before) return undefined;
    const after = before.map((reply) => change(reply));
    if (after.every((reply, at) => reply === before[at])) return undefined;
    cache.put(id, after);
    return () => cache.pages(id) === after && cache.put(id, before);
  });
  return () => {
    for (const undo of undos) undo?.();
  };
}

export type CacheChanges = { [N in ReadName]?: (reply: Reply<N>) => Reply<N> };

/** Shows `changes` at once, runs `write`, and reads those endpoints again. If `write` fails, undoes them and throws. */
export async function optimistic<T>(changes: CacheChanges, write: () => Promise<T>): Promise<T> {
  const names = Object.keys(changes) as ReadName[];
  const undos = names.map((name) => updateCached(name, changes[name] as <R>(reply: R) => R));
  try {
    return await write();
  } catch (error) {
    for (const undo of undos) undo();
    throw error;
  } finally {
    inBackground(refresh(...names));
  }
}
