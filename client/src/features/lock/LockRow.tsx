import { useLingui } from '@lingui/react/macro';
import { use, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { connection } from '@/device/connection';
import { biometrics } from '@/device/lock';
import { inBackground } from '@/sync/failures';
import { SwitchRow } from '@/ui/toggles';
import { useLockChoice, VerifyContext } from './choice';

export function LockRow() {
  const { t } = useLingui();
  const [on, choose] = useLockChoice();
  const verify = use(VerifyContext);
  const [enrolled, setEnrolled] = useState<boolean>();

  // People leave to enrol a finger, and come back.
  useEffect(() => {
    const check = (): void => inBackground(biometrics.isEnrolled().then(setEnrolled));
    check();
    return connection.onForeground(check);
  }, []);

  const whyNot =
    Platform.OS === 'web'
      ? t`Only in the phone and tablet app`
      : t`First set up face or fingerprint unlock in this device's settings`;
  return (
    <SwitchRow
      icon="lock-outline"
      title={t`Biometric lock`}
      detail={enrolled === false && !on ? whyNot : t`Asks when the app opens, and after 5 minutes away`}
      disabled={!enrolled && !on}
      value={on}
      onChange={async (wanted) => (await verify()) && choose(wanted)}
    />
  );
}
