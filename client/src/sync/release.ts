import { create } from 'zustand';
import { offlineApp } from '@/device/serviceWorker';
import { catchUps } from './liveEvents';

/** True once the web app has a newer release than this tab runs. Reloading is left to the reader, who may be typing. */
export const useNewRelease = create<boolean>(() => false);

export function followReleases(): () => void {
  const stopInstalling = offlineApp.install(() => useNewRelease.setState(true));
  // An upgrade restarts the server, and so every socket.
  const stopChecking = catchUps.listen(offlineApp.checkForRelease);
  return () => {
    stopInstalling();
    stopChecking();
  };
}
