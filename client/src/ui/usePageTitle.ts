import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Names the browser's tab and history entry while this screen is in front. */
export function usePageTitle(title: string | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !focused || !title) return;
    document.title = `${title} · Classroom`;
  }, [focused, title]);
}
