import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Modal } from 'react-native';

/** Over everything, open dialogs included. Back leaves the app. */
export function Cover({ children }: { children: ReactNode }) {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

/** Android pictures an app for the switcher before it says that the app has left, so only a secure window is in time. */
export function useHiddenFromSwitcher(hidden: boolean): void {
  useEffect(() => {
    if (!hidden) return;
    preventScreenCaptureAsync().catch(console.warn);
    return () => void allowScreenCaptureAsync().catch(console.warn);
  }, [hidden]);
}
