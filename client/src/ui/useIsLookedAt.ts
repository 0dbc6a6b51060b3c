import { useIsFocused } from 'expo-router';
import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { CoveredContext } from './frame';

/** Whether this screen is the open one, in an app that is in front and not locked. */
export function useIsLookedAt(): boolean {
  const [active, setActive] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const listening = AppState.addEventListener('change', (state) => setActive(state === 'active'));
    return () => listening?.remove();
  }, []);
  const covered = use(CoveredContext);
  return useIsFocused() && active && !covered;
}
