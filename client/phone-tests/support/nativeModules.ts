// Stand-ins for native modules, written from each one's source. They hold their state in native.ts.

import { AppState, NativeModules, Platform } from 'react-native';
import { listenTo as mockListenTo, phone as mockPhone, type Picture } from './native';

Object.defineProperty(AppState, 'currentState', { get: () => mockPhone.appState });
AppState.addEventListener = (_change, listener) => mockListenTo('appState', listener);

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    const tell = () => listener({ isConnected: mockPhone.connected });
    tell();
    return mockListenTo('network', tell).remove;
  },
}));

let lastShot: Picture | undefined;
NativeModules.ImagePicker = {
  launchImageLibrary: (_options, answer) => answer({ assets: mockPhone.gallery }),
  // It never checks the permission.
  launchCamera(_options, answer) {
    if (mockPhone.camera === 'missing') return answer({ errorCode: 'camera_unavailable' });
    lastShot = mockPhone.shots.shift();
    answer(lastShot ? { assets: [lastShot] } : { didCancel: true });
  },
};
NativeModules.BarcodeScanning = {
  scan: async (uri: string) => (uri === lastShot?.uri ? (lastShot.codes ?? []) : Promise.reject(new Error('No file'))),
};
if (Platform.OS === 'ios') {
  NativeModules.RNPermissions = { request: async () => (mockPhone.camera === 'blocked' ? 'blocked' : 'granted') };
}

jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => mockPhone.enrolled,
  authenticateAsync: (options) => new Promise((answer) => mockPhone.prompts.push({ options, answer })),
}));

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => void Object.assign(mockPhone, { secureWindow: true }),
  allowScreenCaptureAsync: async () => void Object.assign(mockPhone, { secureWindow: false }),
}));

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: async (type: string) => void mockPhone.haptics.push(type),
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
    const { File, Paths } = require('expo-file-system');
    const isIos = require('react-native').Platform.OS === 'ios';
    const copies = [isIos && 'inbox', copyToCacheDirectory && 'picker'].filter(Boolean);
    const files = copies.map((name) => new File(Paths.cache, `${name}.csv`));
    for (const file of files) file.write(mockPhone.document);
    return { canceled: false, assets: [{ name: 'roster.csv', uri: files.at(-1).uri }] };
  },
}));

jest.mock('expo-print', () => ({ printAsync: async ({ html }) => void mockPhone.printed.push(html) }));
jest.mock('expo-sharing', () => ({ shareAsync: async (uri: string) => void mockPhone.shared.push(uri) }));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: mockPhone.notificationsAllowed, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: Object.assign(mockPhone, { notificationsAllowed: true }) && true }),
  setBadgeCountAsync: async (badge: number) => void Object.assign(mockPhone, { badge }),
  setNotificationChannelAsync: async (id: string, { name }) => void mockPhone.channels.set(id, name),
  scheduleNotificationAsync: async (request) => void mockPhone.shown.push(request),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => void Object.assign(mockPhone, { lastTap: null }),
  addNotificationResponseReceivedListener: (listener) => mockListenTo('tap', listener),
  dismissAllNotificationsAsync: async () => {},
  unregisterForNotificationsAsync: async () => {},
}));

jest.unmock('expo-calendar');
jest.mock('../../../node_modules/expo-calendar/src/ExpoCalendar', () => require('./nativeCalendar'));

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
