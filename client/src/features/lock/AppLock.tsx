import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AppState, Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { biometrics } from '@/device/lock';
import { Cover, useHiddenFromSwitcher } from '@/device/lock/cover';
import { CoveredContext } from '@/ui/frame';
import { useLockChoice, VerifyContext } from './choice';
import { Lock } from './Lock';
import { LockScreen } from './LockScreen';

const clocks = (): number[] => [Date.now(), performance.now()];

/** Mount it once the saved session is known. The app keeps running under the cover, so drafts and sending go on. */
export function AppLock({ children }: { children: ReactNode }) {
  const { t } = useLingui();
  const [on] = useLockChoice();
  const [lock] = useState(() => new Lock({ locked: on, appState: AppState.currentState, clocks }));
  const { locked, away, promptDue } = useStore(lock.state);
  const prompt = t`Unlock Classroom`;
  const verify = useCallback(() => lock.ask(() => biometrics.verify(prompt)), [lock, prompt]);
  const covered = on && (locked || away);
  useHiddenFromSwitcher(on);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => lock.appStateChanged(appState));
    lock.appStateChanged(AppState.currentState);
    return () => subscription.remove();
  }, [lock]);

  useEffect(() => {
    if (!locked) return;
    if (!on) return lock.open();
    Keyboard.dismiss();
    if (promptDue && !away) void verify();
  }, [lock, on, locked, promptDue, away, verify]);

  return (
    <VerifyContext value={verify}>
      <View aria-hidden={covered} collapsable={false} style={{ flex: 1, opacity: covered ? 0 : 1 }}>
        <CoveredContext value={covered}>{children}</CoveredContext>
      </View>
      {covered && (
        <Cover>
          <LockScreen onUnlock={locked ? verify : undefined} />
        </Cover>
      )}
    </VerifyContext>
  );
}
