import { t } from '@lingui/core/macro';
import { notifier } from '@/device/notifications';
import { api } from '@/sync/api';
import { type Draft, useDraft } from '@/sync/useDraft';
import { toast } from '@/ui/toast';

type Choice = 'on' | 'off' | 'unasked';

/** What this account chose on this device. Another account that signs in here starts unasked. */
export function usePushChoice(): Draft<Choice> {
  return useDraft<Choice>('push', 'unasked');
}

/** Answers whether pushes now reach this device while the app is closed. */
export async function registerDevice(): Promise<boolean> {
  if ((await notifier.permission()) !== 'granted') return false;
  const device = await notifier.register(await api('GET /api/push-device'));
  if (device) await api('PUT /api/push-device', { body: device });
  return device !== undefined;
}

export async function askForPush(): Promise<Choice> {
  const permission = await notifier.ask();
  if (permission === 'granted') return 'on';
  toast(
    permission === 'unsupported'
      ? t`This browser can't show notifications. On an iPhone, first add this page to the Home Screen.`
      : t`Notifications are blocked. Allow them in your browser's or phone's settings.`,
    { failed: true },
  );
  return 'off';
}
