import type { Message } from '@classroom/contract/messages';
import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { type Account, useAccount } from './account';
import { api } from './api';
import { inBackground } from './failures';
import { catchUps, useEmitted, useLiveEvent } from './liveEvents';
import { accessChanges } from './lostAccess';
import { settleUnsent, type Unsent, useHasUnsent, useOutbox } from './outbox';
import { refusedLinks } from './photoCache';
import { notYetIn } from './threads/log';
import { ThreadReader } from './threads/ThreadReader';

const MAX_THREADS_ON_DISK = 100;
const REREAD_EVERY_MS = 60_000;

export interface ThreadMessages {
  /** Oldest first. */
  messages: Message[];
  /** There is nothing to show yet, and no error. */
  isLoading: boolean;
  /** Why the last read failed. What was cached stays readable beside it, except after `not_found`. */
  error: unknown;
  /** Nothing up to this `seq` is missing, so it is safe to mark as read. */
  completeThrough: number;
  olderError: unknown;
  loadOlder(): void;
  /** `messages` is a stretch from further back, which `loadNewer` extends and `reachLatest` leaves. */
  hasNewer: boolean;
  loadNewer(): void;
  reachLatest(): Promise<void>;
  refresh(): Promise<void>;
}

const storageKey = (account: Account, name: string): string => `cache/${account.role}/thread/${name}`;

async function noteOpened(account: Account, threadId: string): Promise<void> {
  let evicted: string[] = [];
  await account.storage.update<string[]>(storageKey(account, 'recent'), (before = []) => {
    const recent = [threadId, ...before.filter((id) => id !== threadId)];
    evicted = recent.splice(MAX_THREADS_ON_DISK);
    return recent;
  });
  for (const id of evicted) await account.storage.remove(storageKey(account, id));
}

function readerFor(account: Account, threadId: string): ThreadReader {
  return new ThreadReader({
    storage: account.storage,
    storageKey: storageKey(account, threadId),
    readPage: (query) => api('GET /api/threads/:threadId/messages', { params: { threadId }, query }),
    onMessages: (messages) => inBackground(settleUnsent(messages, account)),
  });
}

/** A thread's outbox items, to show below its `messages`. Each keeps its id when it moves there. */
export function useUnsentMessages(threadId: string, messages: Message[]): Unsent<'message'>[] {
  const outbox = useOutbox('message');
  return useMemo(() => {
    const ofThread = outbox.filter(({ content }) => content.threadId === threadId);
    return notYetIn({ messages }, ofThread);
  }, [messages, outbox, threadId]);
}

/** Whether a thread has nothing to show, sent or unsent. Once it has messages, a send does not draw its caller again. */
export function useIsEmpty(threadId: string, messages: Message[]): boolean {
  const noneSent = messages.length === 0;
  return !useHasUnsent('message', (content) => noneSent && content.threadId === threadId) && noneSent;
}

/** Keeps one thread live and complete. Its caller is not drawn again as messages come: `useThreadMessages` is for that. */
export function useThreadReader(threadId: string): ThreadReader {
  const account = useAccount();
  const reader = useMemo(() => readerFor(account, threadId), [account, threadId]);

  useEffect(() => {
    inBackground(reader.catchUp());
    inBackground(noteOpened(account, threadId));
  }, [reader, account, threadId]);

  useLiveEvent('messages', (event) => {
    if (event.threadId === threadId) reader.receive(event.seq, event.message);
  });
  useLiveEvent('threads', (event) => {
    if (event.threadId === threadId && event.unsent) inBackground(reader.catchUp());
  });
  useEmitted(catchUps, () => inBackground(reader.catchUp()));
  useEmitted(accessChanges, () => inBackground(reader.catchUp()));

  const rereadAt = useRef(new Map<string, number>());
  useEmitted(refusedLinks, (photoId) => {
    const message = reader.state.getState().log.messages.find(({ photo }) => photo?.id === photoId);
    if (!message || Date.now() - (rereadAt.current.get(photoId) ?? 0) < REREAD_EVERY_MS) return;
    rereadAt.current.set(photoId, Date.now());
    inBackground(reader.reread(message.seq));
  });

  return reader;
}

/** Apart from the messages, because it changes in the middle of a scroll. */
export function useIsLoadingOlder(reader: ThreadReader): boolean {
  return useStore(reader.state, ({ isLoadingOlder }) => isLoadingOlder);
}

/** A thread's messages, each once however it arrived. */
export function useThreadMessages(reader: ThreadReader): ThreadMessages {
  const { log, error, olderError, lookingBack } = useStore(
    reader.state,
    useShallow(({ isLoadingOlder, ...rest }) => rest),
  );
  return {
    messages: log.messages,
    isLoading: log.through === null && !error,
    error,
    completeThrough: log.through ?? 0,
    olderError,
    loadOlder: () => inBackground(reader.loadOlder()),
    hasNewer: lookingBack,
    loadNewer: () => inBackground(reader.loadNewer()),
    reachLatest: () => reader.reachLatest(),
    refresh: reader.catchUp,
  };
}
