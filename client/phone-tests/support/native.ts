// What the replaced native modules hold, for tests to arrange and to look at.

import { EventEmitter } from 'node:events';

/** A file that the picker hands over, and the codes that a scanner would find in it. */
export type Picture = {
  uri: string;
  fileName: string;
  type: string;
  width: number;
  fileSize: number;
  codes?: { format: number; value: string }[];
};

const atRest = () => ({
  appState: 'active',
  connected: true,
  /** What the owner will choose in the gallery, and photograph next. */
  gallery: [] as Picture[],
  shots: [] as Picture[],
  /** The text of the file that the owner will choose. */
  document: '',
  camera: 'granted' as 'granted' | 'blocked' | 'missing',
  enrolled: true,
  /** Each biometric prompt that was shown, with a way to answer it. */
  prompts: [] as { options: object; answer(result: { success: boolean; error?: string }): void }[],
  secureWindow: false,
  haptics: [] as string[],
  badge: 0,
  channels: new Map<string, string>(),
  notificationsAllowed: false,
  /** The notifications that the app has asked the system to show. */
  shown: [],
  /** The notification whose tap started the app. The system keeps it until the app clears it. */
  lastTap: null as object | null,
  /** Android's date and time dialogs, each waiting for its answer. */
  dialogs: [],
  printed: [] as string[],
  shared: [] as string[],
});

export const phone = atRest();
beforeEach(() => {
  Object.assign(phone, atRest());
});

/** What the system tells the app: `appState`, `network` and `tap`. */
export const system = new EventEmitter().setMaxListeners(0);

export function listenTo(event: string, listener: (value) => void) {
  system.on(event, listener);
  return { remove: () => void system.off(event, listener) };
}
