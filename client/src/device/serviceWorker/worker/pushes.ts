import { type Alert, type DeepLink, openingPathOf } from '@classroom/contract/links';
import { webOptionsOf } from '../../notifications/webOptions';

export function showPushes(worker: ServiceWorkerGlobalScope): void {
  const tabs = (): Promise<readonly WindowClient[]> => worker.clients.matchAll({ type: 'window' });

  async function show(alert: Alert): Promise<void> {
    await worker.registration.showNotification(alert.title, webOptionsOf(alert));
    // A tab in front shows a toast of its own. Safari ends a subscription whose push shows nothing, hence the detour.
    if (!(await tabs()).some((tab) => tab.focused)) return;
    for (const shown of await worker.registration.getNotifications({ tag: alert.data.id })) shown.close();
  }

  async function open(link: DeepLink): Promise<unknown> {
    const [tab] = await tabs();
    if (!tab) return worker.clients.openWindow(openingPathOf(link));
    tab.postMessage({ tapped: link });
    return tab.focus();
  }

  worker.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(show(event.data.json() as Alert));
  });
  worker.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data as DeepLink));
  });
}
