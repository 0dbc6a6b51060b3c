import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useOfferedLanguages } from '@/sync/language';
import { useMe } from '@/sync/session';
import { toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';
import { setAlwaysTranslate } from './alwaysTranslate';

export function AlwaysTranslateRow() {
  const { t } = useLingui();
  const { premium, alwaysTranslate } = useMe();
  const { hasEngine } = useOfferedLanguages();
  const reach =
    hasEngine === false ? t`Your school translates common phrases only.` : t`Messages, stories, comments and events.`;

  async function turn(on: boolean) {
    await setAlwaysTranslate(on);
    if (on && !premium.active) router.push('/premium');
  }

  return (
    <SwitchRow
      icon="message-text-fast-outline"
      title={t`Always translate`}
      detail={premium.active ? reach : t`With premium`}
      value={alwaysTranslate && premium.active}
      onChange={(on) => turn(on).catch(toastError)}
    />
  );
}
