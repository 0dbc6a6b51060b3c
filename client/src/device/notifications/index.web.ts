import type { DeepLink } from '@classroom/contract/links';
import type { PushDevice } from '@classroom/contract/notifications';
import type { Notifier, Permission } from './types';
import { webOptionsOf } from './webOptions';

// Absent on plain-HTTP pages, and on iPhones until the app is added to the home screen.
const workers =
  'Notification' in globalThis ? (navigator.serviceWorker as ServiceWorkerContainer | undefined) : undefined;

const permissionOf = (state: NotificationPermission): Permission => (state === 'default' ? 'unasked' : state);

export const notifier: Notifier = {
  permission: async () => (workers ? permissionOf(Notification.permission) : 'unsupported'),
  ask: async () => (workers ? permissionOf(await Notification.requestPermission()) : 'unsupported'),
  async register({ webPushKey }) {
    const manager = (await workers?.ready)?.pushManager;
    const subscription = await manager?.subscribe({ userVisibleOnly: true, applicationServerKey: webPushKey });
    return (
      subscription && {
        kind: 'web',
        address: subscription.endpoint,
        keys: subscription.toJSON().keys as PushDevice['keys'],
      }
    );
  },
  async unregister() {
    const registration = await workers?.getRegistration();
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
    await (await registration?.pushManager?.getSubscription())?.unsubscribe();
  },
  setBadge: async (count) => navigator.setAppBadge?.(count).catch(() => undefined),
  nameChannels: async () => {},
  async show(alert) {
    await (await workers?.getRegistration())?.showNotification(alert.title, webOptionsOf(alert));
  },
  onTap(listener) {
    const onMessage = ({ data }: MessageEvent<{ tapped?: DeepLink }>): void => data.tapped && listener(data.tapped);
    workers?.addEventListener('message', onMessage);
    return () => workers?.removeEventListener('message', onMessage);
  },
};
