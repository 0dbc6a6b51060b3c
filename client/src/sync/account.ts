import type { Me } from '@classroom/contract/accounts';
import { create } from 'zustand';
import { newId } from '@/device/ids';
import { storage } from '@/device/storage';
import type { Storage } from '@/device/storage/types';

/** One account in one role, from when it opens on this device until it closes. */
export interface Account {
  /** New each time that an account opens. */
  key: string;
  /** Both are empty while nobody is signed in. */
  userId: string;
  role: string;
  /** Wiped at sign-out. Once the account closes it takes no more writes, so a late reply leaves nothing behind. */
  storage: Storage;
  closed: AbortSignal;
  close(): void;
}

/** What requests are made with. */
export interface Login {
  id: string;
  userId: string;
  /** Null in browsers. */
  token: string | null;
}

export type Session =
  | { status: 'loading'; me: null }
  /** `returningId` is the account whose unsent work waits for it, or null. It is unknown if the disk could not be read. */
  | { status: 'signedOut'; me: null; returningId?: string | null }
  | { status: 'signedIn'; me: Me };

export const ACCOUNTS_PREFIX = 'account/';

export function storagePrefix(userId: string): string {
  return `${ACCOUNTS_PREFIX}${userId}/`;
}

export function createAccount(me: Me | null): Account {
  const lifetime = new AbortController();
  const userId = me?.id ?? '';
  const prefix = storagePrefix(userId);
  const writable = (): boolean => me !== null && !lifetime.signal.aborted;
  return {
    key: newId(),
    userId,
    role: me?.role ?? '',
    closed: lifetime.signal,
    close: () => lifetime.abort(),
    storage: {
      get: (key) => storage.get(prefix + key),
      set: async (key, value) => (writable() ? storage.set(prefix + key, value) : undefined),
      update: async (key, change) => (writable() ? storage.update(prefix + key, change) : change(undefined)),
      remove: (key) => storage.remove(prefix + key),
      keys: async (start) => (await storage.keys(prefix + start)).map((key) => key.slice(prefix.length)),
      clear: (start) => storage.clear(prefix + start),
    },
  };
}

export const useCurrent = create<{ session: Session; account: Account; login: Login | null }>(() => ({
  session: { status: 'loading', me: null },
  account: createAccount(null),
  login: null,
}));

export const currentAccount = (): Account => useCurrent.getState().account;
export const useAccount = (): Account => useCurrent((current) => current.account);

/** State in memory that belongs to one account. The next account starts with its own. */
export function perAccount<T>(make: (account: Account) => T): (account: Account) => T {
  const made = new WeakMap<Account, T>();
  return (account) => {
    const value = made.get(account) ?? make(account);
    made.set(account, value);
    return value;
  };
}

/** Every value under a prefix, keyed by the rest of its key. */
export async function readAll<T>(from: Storage, prefix: string): Promise<[string, T][]> {
  const keys = await from.keys(prefix);
  const values = await Promise.all(keys.map((key) => from.get<T>(key)));
  return keys.flatMap((key, at): [string, T][] => {
    const value = values[at];
    return value === undefined ? [] : [[key.slice(prefix.length), value as T]];
  });
}
