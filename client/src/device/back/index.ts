import { router } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** On phones, a modal gets Android's Back by itself. */
export function useBackCloses(_onClose: () => void): void {}

/** Where Android's Back leads when there is no screen behind. With no address, it leaves the app. */
export function useBackLeadsTo(href: `/${string}` | undefined): void {
  useEffect(() => {
    if (!href) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      router.replace(href);
      return true;
    });
    return () => subscription.remove();
  }, [href]);
}
