import type { Channel } from '@classroom/contract/links';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { notifier } from '@/device/notifications';
import { inBackground } from '@/sync/failures';
import { useNotifications } from './useNotifications';

const channelNames: Record<Channel, MessageDescriptor> = {
  messages: msg`Messages`,
  stories: msg`Stories`,
  calendar: msg`Calendar`,
  signups: msg`Wishlist`,
  points: msg`Points`,
  school: msg`School`,
  urgent: msg`Urgent`,
};

/** Keeps the icon's badge at the bell's count, and Android's channels in the reader's language. */
export function useSystemAlerts(): void {
  const { t } = useLingui();
  const { data } = useNotifications();
  const names = JSON.stringify(Object.entries(channelNames).map(([id, name]) => ({ id, name: t(name) })));

  useEffect(() => inBackground(notifier.nameChannels(JSON.parse(names))), [names]);
  // After each reply, since a push may have set another count while the app was closed.
  useEffect(() => data && inBackground(notifier.setBadge(data.unread)), [data]);
}
