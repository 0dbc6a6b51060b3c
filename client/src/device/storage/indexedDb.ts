import { createStore, del, get, promisifyRequest, set, update } from 'idb-keyval';
import type { Storage } from './types';

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export function indexedDbStorage(database: string): Storage {
  const store = createStore(database, 'values');
  return {
    get: (key) => get(key, store),
    set: (key, value) => set(key, value, store),
    async update<T>(key: string, change: (value: T | undefined) => T) {
      let changed: T | undefined;
      const remember = (value: T | undefined): T => {
        changed = change(value);
        return changed;
      };
      await update(key, remember, store);
      return changed as T;
    },
    remove: (key) => del(key, store),
    keys: async (prefix) =>
      (await store('readonly', (values) => promisifyRequest(values.getAllKeys(startingWith(prefix))))).map(String),
    clear: (prefix) =>
      store('readwrite', (values) => {
        values.delete(startingWith(prefix));
        return promisifyRequest(values.transaction);
      }),
  };
}
