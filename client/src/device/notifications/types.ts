import type { Alert, Channel, DeepLink } from '@classroom/contract/links';
import type { PushDevice } from '@classroom/contract/notifications';

export type Permission = 'granted' | 'denied' | 'unasked' | 'unsupported';

export interface Notifier {
  permission(): Promise<Permission>;
  /** Call it straight from a tap, or browsers refuse. */
  ask(): Promise<Permission>;
  /** This device's address for pushes, if both it and the server can do them. */
  register(server: { webPushKey: string; expo: boolean }): Promise<PushDevice | undefined>;
  /** Stops pushes, and clears those that are showing. It needs no server. */
  unregister(): Promise<void>;
  /** The number on the app's icon. */
  setBadge(count: number): Promise<void>;
  /** Android lets people silence each channel. Naming one again renames it. */
  nameChannels(channels: { id: Channel; name: string }[]): Promise<void>;
  show(alert: Alert): Promise<void>;
  /** Calls back once for each tap, the one that started the app included. Answers a function that stops listening. */
  onTap(listener: (link: DeepLink) => void): () => void;
}
