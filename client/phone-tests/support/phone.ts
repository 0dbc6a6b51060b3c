// Makes Node stand for a phone: a real network, Hermes's smaller Intl, and native modules kept in memory.

import './layout';
import { phone as mockPhone } from './native';

for (const [name, value] of Object.entries(globalThis.realNetwork)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

const hermesIntl = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!hermesIntl.includes(name)) delete Intl[name];
}

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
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

// A phone whose owner has not yet been asked about notifications or the calendar.
const mockUnasked = async () => ({ granted: false, canAskAgain: true });

jest.mock('expo-calendar', () => ({ getCalendarPermissions: mockUnasked }));

jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  getPermissionsAsync: mockUnasked,
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse() {
    mockPhone.lastTap = null;
  },
  addNotificationResponseReceivedListener(listener) {
    mockPhone.tapListeners.add(listener);
    return { remove: () => mockPhone.tapListeners.delete(listener) };
  },
  dismissAllNotificationsAsync: async () => {},
  unregisterForNotificationsAsync: async () => {},
}));

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: async () => ({ assets: mockPhone.gallery }) }));

function mockDialog() {
  return {
    __esModule: true,
    default: {
      open: ({ value }) => new Promise((answer) => mockPhone.dialogs.push({ value, answer })),
      dismiss: async () => true,
    },
  };
}
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => mockDialog());

// The preset keeps files in memory, but its upload sends nothing.
require('expo-file-system').File.prototype.upload = async function (url: string, { httpMethod, headers, signal }) {
  const response = await fetch(url, { method: httpMethod, headers, signal, body: Buffer.from(await this.bytes()) });
  return { status: response.status, body: await response.text() };
};

// Replies from a real server arrive when they will, outside any act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
