import type { Connection } from './types';

export const connection: Connection = {
  watch(listener) {
    const report = (): void => listener(navigator.onLine);
    report();
    addEventListener('online', report);
    addEventListener('offline', report);
    return () => {
      removeEventListener('online', report);
      removeEventListener('offline', report);
    };
  },
  onForeground(listener) {
    const report = (): void => {
      if (document.visibilityState === 'visible') listener();
    };
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};
