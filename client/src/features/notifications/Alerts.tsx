import { type DeepLink, openingPathOf, pathOf } from '@classroom/contract/links';
import { t } from '@lingui/core/macro';
import { router, usePathname } from 'expo-router';
import { use, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { notifier } from '@/device/notifications';
import { api } from '@/sync/api';
import { inBackground } from '@/sync/failures';
import { useLiveEvent } from '@/sync/liveEvents';
import { useOnline } from '@/sync/network';
import { onSignOut } from '@/sync/session';
import { CoveredContext } from '@/ui/frame';
import { toast } from '@/ui/toast';
import { registerDevice, usePushChoice } from './devicePush';
import { useNotifications } from './useNotifications';
import { useSystemAlerts } from './useSystemAlerts';

onSignOut(notifier.unregister);
onSignOut(() => notifier.setBadge(0));

const follow = (link: DeepLink): void => router.push(openingPathOf(link));
const isInFront = (): boolean => AppState.currentState !== 'background';

/** Shows what arrives while the app runs, follows taps, and keeps this device registered. It draws nothing. */
export function Alerts() {
  const path = usePathname();
  const online = useOnline();
  const [choice] = usePushChoice();
  const covered = use(CoveredContext);
  const getsPushes = useRef(false);
  useSystemAlerts();

  useEffect(() => notifier.onTap(follow), []);

  useEffect(() => {
    getsPushes.current = false;
    if (choice !== 'on' || !online) return;
    // Each start registers again, because push services change a device's address.
    inBackground(
      registerDevice().then((registered) => {
        getsPushes.current = registered;
      }),
    );
  }, [choice, online]);

  const seen = useNotifications().items?.find(({ read, link }) => !read && pathOf(link) === path)?.link;
  useEffect(() => {
    if (seen && !covered && isInFront()) inBackground(api('POST /api/notifications/open', { body: seen }));
  }, [seen, covered]);

  async function show(notificationId: string) {
    const alert = await api('GET /api/notifications/:notificationId/alert', { params: { notificationId } });
    if (!isInFront()) return choice === 'on' && !getsPushes.current ? notifier.show(alert) : undefined;
    if (!covered && pathOf(alert.data) !== path)
      toast(alert.title, { action: { label: t`Open`, onPress: () => follow(alert.data) } });
  }
  useLiveEvent('notifications', ({ alertId }) => alertId && inBackground(show(alertId)));

  return null;
}
