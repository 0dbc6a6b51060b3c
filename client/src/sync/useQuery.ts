import type { AnyInput, Input, Query, Reply } from '@classroom/contract/api';
import type { Channel, LiveEvent } from '@classroom/contract/live';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import useSWR from 'swr';
import { useAccount } from './account';
import { callEndpoint } from './api';
import { inBackground, isPassing, isRefusal } from './failures';
import { liveEvents, useEmitted } from './liveEvents';
import { settleUnsent } from './outbox';
import { type Pages, queryCacheOf, queryId, type ReadName } from './queryCache';

export { cachedReplies, optimistic, refresh, updateCached } from './queryCache';

export interface QueryOptions {
  /** The live channels that make it stale. An event that names another `classId`, `threadId`... than `params` is skipped. */
  staleOn?: Channel[];
  /** Keeps the last input's answer on screen while the next loads, as a search wants. */
  keepPrevious?: boolean;
}

/** A null input asks for nothing yet. */
type QueryArgs<N extends ReadName, Options> =
  object extends Input<N> ? [input?: Input<N> | null, options?: Options] : [input: Input<N> | null, options?: Options];

export interface QueryState {
  /** Why the last read failed. What was cached stays readable beside it, except after `not_found`. */
  error: unknown;
  /** There is nothing to show yet, and no error. */
  isLoading: boolean;
  refresh(): Promise<void>;
}

export interface QueryResult<Data> extends QueryState {
  data: Data | undefined;
  /** Replaces the data, as with the reply to a write. */
  set(data: Data): void;
}

type NextInput = (pages: Pages) => AnyInput | undefined;

function concerns(event: LiveEvent, params: AnyInput['params'] = {}): boolean {
  return Object.entries(event).every(([key, value]) => !(key in params) || params[key] === value);
}

function usePages(name: ReadName, input: AnyInput | null, options: QueryOptions, nextInput?: NextInput) {
  const cache = queryCacheOf(useAccount());
  const id = input && queryId(name, input, nextInput !== undefined);

  // As many pages as are held, each from the cursor of the one before, so that no row is skipped or repeated.
  const read = async (wanted: string): Promise<Pages> => {
    try {
      const pages = [await callEndpoint(name, input ?? {})];
      while (pages.length < (cache.pages(wanted)?.length ?? 0) && nextInput?.(pages)) {
        pages.push(await callEndpoint(name, nextInput(pages)));
      }
      return pages;
    } catch (error) {
      if (isRefusal(error, 'not_found')) cache.forget(wanted);
      throw error;
    }
  };

  const { data, error } = useSWR<Pages, unknown>(id && cache.swrKey(id), id ? () => read(id) : null, {
    onSuccess: (pages) => id && cache.save(id, pages),
    keepPreviousData: options.keepPrevious && id !== null,
    shouldRetryOnError: isPassing,
    errorRetryCount: 3,
    dedupingInterval: 0,
    // The socket and its poll decide when to read again.
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
  });

  useEffect(() => (id ? cache.watch(id) : undefined), [cache, id]);
  const refresh = useCallback(() => cache.reload(id ? [id] : []), [cache, id]);
  useEmitted(liveEvents, (event) => {
    if (options.staleOn?.includes(event.channel) && concerns(event, input?.params)) inBackground(refresh());
  });

  const pages = isRefusal(error, 'not_found') ? undefined : data;
  const state: QueryState = { error, isLoading: id !== null && !pages && !error, refresh };
  return { cache, id, pages, state };
}

/** Reads an endpoint: at once from this account's cache, then from the server. */
export function useQuery<N extends ReadName>(name: N, ...args: QueryArgs<N, QueryOptions>): QueryResult<Reply<N>> {
  const [input = {}, options = {}] = args as [AnyInput | null | undefined, QueryOptions?];
  const { cache, id, pages, state } = usePages(name, input, options);
  const set = useCallback((data: Reply<N>) => void (id && cache.put(id, [data])), [cache, id]);
  return { ...state, data: pages?.[0] as Reply<N> | undefined, set };
}

type Page = { items: unknown[] } & ({ next: string | null } | { total: number });
type PagedName = { [N in ReadName]: Reply<N> extends Page ? N : never }[ReadName];
type ItemOf<N extends PagedName> = Reply<N> extends { items: (infer Item)[] } ? Item : never;

export interface PagedOptions<N extends PagedName> extends QueryOptions {
  /** Where a reply's `next` goes; `before` unless given. A reply with a `total` instead is paged by `offset`. */
  cursor?: keyof Query<N> & string;
}

export interface PagedResult<N extends PagedName> extends QueryState {
  /** The rows of every page so far. */
  items: ItemOf<N>[] | undefined;
  /** The first page, for what stands beside its rows, such as `total`. */
  data: Reply<N> | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  moreError: unknown;
  loadMore(): void;
}

/** `useQuery` for a list that grows by pages. */
export function usePagedQuery<N extends PagedName>(name: N, ...args: QueryArgs<N, PagedOptions<N>>): PagedResult<N> {
  const [input = {}, options = {}] = args as [AnyInput | null | undefined, PagedOptions<N>?];

  const nextInput: NextInput = (held) => {
    const last = held.at(-1) as Page | undefined;
    const from = (start: AnyInput['query']): AnyInput => ({ ...input, query: { ...input?.query, ...start } });
    if (!last) return undefined;
    if ('next' in last) return last.next ? from({ [options.cursor ?? 'before']: last.next }) : undefined;
    const offset = (held as Page[]).reduce((count, page) => count + page.items.length, 0);
    return last.items.length > 0 && offset < last.total ? from({ offset }) : undefined;
  };

  const { cache, id, pages, state } = usePages(name, input, options, nextInput);
  const [more, setMore] = useState<{ id: string; error?: unknown }>();
  const loadingId = useRef<string>(undefined);

  const appendPage = async (to: string): Promise<void> => {
    const asked = nextInput(cache.pages(to) ?? []);
    if (!asked) return;
    const page = await callEndpoint(name, asked);
    const held = cache.pages(to) ?? [];
    // A reload may have moved the end of the list meanwhile.
    if (JSON.stringify(nextInput(held)) !== JSON.stringify(asked)) return appendPage(to);
    cache.put(to, [...held, page]);
  };

  const loadMore = (): void => {
    if (!id || loadingId.current === id) return;
    loadingId.current = id;
    setMore({ id });
    appendPage(id)
      .finally(() => {
        loadingId.current = undefined;
      })
      .then(
        () => setMore(undefined),
        (error: unknown) => setMore({ id, error }),
      );
  };

  const items = useMemo(() => (pages as Page[] | undefined)?.flatMap((page) => page.items) as ItemOf<N>[], [pages]);
  // A queued story whose reply was lost turns up here, under the id that the outbox gave it.
  useEffect(() => inBackground(settleUnsent((items ?? []) as { id?: string }[])), [items]);

  return {
    ...state,
    items,
    data: pages?.[0] as Reply<N> | undefined,
    hasMore: nextInput(pages ?? []) !== undefined,
    isLoadingMore: more?.id === id && !more.error,
    moreError: more?.id === id ? more.error : undefined,
    loadMore,
  };
}
