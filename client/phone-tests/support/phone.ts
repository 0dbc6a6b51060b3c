// Makes Node stand for a phone: a real network, Hermes's smaller Intl, and native modules kept in memory.

import './layout';
import './nativeModules';
import { phone } from './native';

const real = globalThis.realNetwork;
const network = {
  ...real,
  fetch: (...args) => (phone.connected ? real.fetch(...args) : Promise.reject(new TypeError('Network request failed'))),
  WebSocket: class extends real.WebSocket {
    constructor(...args) {
      super(...args);
      if (!phone.connected) this.terminate();
    }
  },
};
for (const [name, value] of Object.entries(network)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

const hermesIntl = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!hermesIntl.includes(name)) delete Intl[name];
}

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
require('./nativeWatch').installNativeWatch();
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'America/Chicago' }],
}));

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    removeItemAsync: async (key: string) => values.delete(key),
    getAllKeysAsync: async () => [...values.keys()],
  };
});

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

// Replies from a real server arrive when they will, outside any act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
