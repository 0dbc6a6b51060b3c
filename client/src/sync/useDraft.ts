import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { type Account, perAccount, readAll, useAccount } from './account';
import { inBackground } from './failures';

const DRAFTS_PREFIX = 'unsent/draft/';

const draftsOf = perAccount(() => createStore<Record<string, unknown>>(() => ({})));

/** Read before the account opens, so that a form never starts empty and then fills. */
export async function loadDrafts(account: Account): Promise<void> {
  draftsOf(account).setState(Object.fromEntries(await readAll(account.storage, DRAFTS_PREFIX)));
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
      drafts.setState({ [key]: value });
      const { storage } = account;
      inBackground(value === blank ? storage.remove(DRAFTS_PREFIX + key) : storage.set(DRAFTS_PREFIX + key, value));
    },
    [account, drafts, key, blank],
  );
  const clearDraft = useCallback(() => setDraft(blank), [setDraft, blank]);
  return [draft, setDraft, clearDraft];
}
