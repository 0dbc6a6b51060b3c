import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { type Account, currentAccount, perAccount, readAll, useAccount } from './account';
import { inBackground } from './failures';

const DRAFTS_PREFIX = 'unsent/draft/';

const draftsOf = perAccount(() => createStore<Record<string, unknown>>(() => ({})));

/** Read before the account opens, so that a form never starts empty and then fills. */
export async function loadDrafts(account: Account): Promise<void> {
  draftsOf(account).setState(Object.fromEntries(await readAll(account.storage, DRAFTS_PREFIX)));
}

function saveDraft(account: Account, key: string, value: unknown, blank: unknown): void {
  draftsOf(account).setState({ [key]: value });
  const { storage } = account;
  inBackground(value === blank ? storage.remove(DRAFTS_PREFIX + key) : storage.set(DRAFTS_PREFIX + key, value));
}

/** Empties text drafts on screen at once, and on disk only when what they held is `saved` elsewhere. If that fails, they come back. */
export async function handOverDrafts(keys: string[], saved: Promise<unknown>): Promise<void> {
  const account = currentAccount();
  const drafts = draftsOf(account);
  const textOf = (key: string): string => String(drafts.getState()[key] ?? '');
  const held = keys.map((key) => ({ key, text: textOf(key) })).filter(({ text }) => text !== '');
  for (const { key } of held) drafts.setState({ [key]: '' });
  // By the time it settles, a quick typist is into the next text.
  try {
    await saved;
    for (const { key } of held) saveDraft(account, key, textOf(key), '');
  } catch (error) {
    for (const { key, text } of held) saveDraft(account, key, text + textOf(key), '');
    throw error;
  }
}

export type Draft<T> = [draft: T, setDraft: (next: T | ((draft: T) => T)) => void, clearDraft: () => void];

/** `useState` that survives a restart, for this account only. The draft must be plain JSON. */
export function useDraft(key: string): Draft<string>;
export function useDraft<T>(key: string, empty: T): Draft<T>;
export function useDraft(key: string, empty: unknown = ''): Draft<unknown> | Draft<string> {
  const account = useAccount();
  const drafts = draftsOf(account);
  const [blank] = useState(empty);
  const draft = useStore(drafts, (all) => all[key] ?? blank);

  const setDraft = useCallback(
    (next: unknown) => {
      const value: unknown = typeof next === 'function' ? next(drafts.getState()[key] ?? blank) : next;
      saveDraft(account, key, value, blank);
    },
    [account, drafts, key, blank],
  );
  const clearDraft = useCallback(() => setDraft(blank), [setDraft, blank]);
  return [draft, setDraft, clearDraft];
}
