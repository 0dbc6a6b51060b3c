import { channelOf, type DeepLink, linkTypes } from '@classroom/contract/links';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Permission } from './types';

// While the app is in front it shows a toast of its own, and none for what is already on screen.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

let lastTapped: string | undefined;

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  ask: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  async register({ expo }) {
    const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
    if (!expo || !projectId) return undefined;
    return { kind: 'expo', address: (await Notifications.getExpoPushTokenAsync({ projectId })).data };
  },
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
  setBadge: async (count) => void (await Notifications.setBadgeCountAsync(count)),
  async nameChannels(channels) {
    if (Platform.OS !== 'android') return;
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    const popsUp = ['messages', 'urgent'];
    for (const { id, name } of channels)
      await Notifications.setNotificationChannelAsync(id, { name, importance: popsUp.includes(id) ? HIGH : DEFAULT });
  },
  async show(alert) {
    const { title, body, data } = alert;
    const trigger = Platform.OS === 'android' ? { channelId: channelOf(alert) } : null;
    await Notifications.scheduleNotificationAsync({ content: { title, body, data: { ...data } }, trigger });
  },
  onTap(listener) {
    function tapped(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      // The tap that starts the app can arrive both ways.
      if (!request || request.identifier === lastTapped) return;
      lastTapped = request.identifier;
      Notifications.clearLastNotificationResponse();
      const link = request.content.data as Partial<DeepLink> | undefined;
      if (link?.id && link.type && linkTypes.includes(link.type)) listener({ type: link.type, id: link.id });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    tapped(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
