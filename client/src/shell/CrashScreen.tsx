import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import { Platform, View } from 'react-native';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useColors } from '@/ui/theme/theme';

/** For a screen that threw, or whose code did not download. It needs no provider, since those can fail too. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { background } = useColors();
  const words = i18n.locale
    ? { title: t`This didn't load`, text: t`Check your connection, then try again.`, action: t`Try again` }
    : { title: "This didn't load", text: 'Check your connection, then try again.', action: 'Try again' };
  return (
    <View role="main" style={{ flex: 1, backgroundColor: background }}>
      <EmptyState doodle="cloud" title={words.title} text={words.text}>
        <Button label={words.action} icon="refresh" onPress={Platform.OS === 'web' ? () => location.reload() : retry} />
      </EmptyState>
    </View>
  );
}
