import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { notifier } from '@/device/notifications';
import { inBackground } from '@/sync/failures';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { askForPush, usePushChoice } from './devicePush';

/** Asks once, where the reason is plain, and only where the answer can be yes. */
export function PushOffer() {
  const { t } = useLingui();
  const [choice, choose] = usePushChoice();
  const [possible, setPossible] = useState(false);
  useEffect(
    () =>
      inBackground(
        notifier.permission().then((permission) => setPossible(permission === 'unasked' || permission === 'granted')),
      ),
    [],
  );
  if (choice !== 'unasked' || !possible) return null;
  return (
    <Note
      icon="bell-outline"
      title={t`Hear about new messages, even when the app is closed`}
      style={{ margin: space.m }}
    >
      <Button label={t`Turn on`} compact onPress={() => askForPush().then(choose, toastError)} />
      <Button label={t`Not now`} variant="outlined" compact onPress={() => choose('off')} />
    </Note>
  );
}
