import type { OfflineApp } from './types';

export const offlineApp: OfflineApp = {
  install: () => () => undefined,
  checkForRelease: () => undefined,
  restart: () => undefined,
};
