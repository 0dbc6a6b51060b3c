import type { OfflineApp } from './types';

/** The first screen gets the network to itself. */
const INSTALL_AFTER_MS = 3_000;

// Plain-HTTP pages have no service workers, and the development server builds none.
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

async function update(): Promise<void> {
  const registration = await workers?.getRegistration();
  await (registration?.active ? registration.update() : workers?.register('/service-worker.js'));
}

let settled = false;

export const offlineApp: OfflineApp = {
  install(onNewRelease) {
    // The first worker to take a page over holds the release that the page is already running.
    let controlled = Boolean(workers?.controller);
    const takenOver = (): void => {
      if (controlled) onNewRelease();
      controlled = true;
    };
    workers?.addEventListener('controllerchange', takenOver);
    const timer = setTimeout(() => {
      settled = true;
      offlineApp.checkForRelease();
    }, INSTALL_AFTER_MS);
    return () => {
      clearTimeout(timer);
      workers?.removeEventListener('controllerchange', takenOver);
    };
  },
  checkForRelease() {
    // It fails while offline, and the next reconnection tries again.
    if (settled) update().catch(() => undefined);
  },
  restart: () => location.reload(),
};
