import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { refreshAll } from '@/sync/queryCache';
import { useColors } from './theme/theme';

/** A scrolling view's `refreshControl`. A browser has its own. */
export function usePullToRefresh(refresh = refreshAll): ReactElement<RefreshControlProps> | undefined {
  const { primary, surface } = useColors();
  const [pulled, setPulled] = useState(false);
  if (Platform.OS === 'web') return undefined;

  function pull() {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  }
  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={pull}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
