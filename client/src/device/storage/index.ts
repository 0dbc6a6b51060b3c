import Store from 'expo-sqlite/kv-store';
import type { Storage } from './types';

let lastTurn: Promise<unknown> = Promise.resolve();

// The store's own transactions fail with "database is locked" when they overlap, so calls take turns.
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function read<T>(key: string): Promise<T | undefined> {
  const text = await Store.getItemAsync(key);
  return text === null ? undefined : (JSON.parse(text) as T);
}

async function keysFrom(prefix: string): Promise<string[]> {
  return (await Store.getAllKeysAsync()).filter((key) => key.startsWith(prefix));
}

export const storage: Storage = {
  get: (key) => inTurn(() => read(key)),
  set: (key, value) => inTurn(() => Store.setItemAsync(key, JSON.stringify(value))),
  update: <T>(key: string, change: (value: T | undefined) => T) =>
    inTurn(async () => {
      const value = change(await read<T>(key));
      await Store.setItemAsync(key, JSON.stringify(value));
      return value;
    }),
  remove: (key) => inTurn(async () => void (await Store.removeItemAsync(key))),
  keys: (prefix) => inTurn(() => keysFrom(prefix)),
  clear: (prefix) =>
    inTurn(async () => {
      for (const key of await keysFrom(prefix)) await Store.removeItemAsync(key);
    }),
};
