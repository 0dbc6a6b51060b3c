import type { Alert } from '@classroom/contract/links';

/** With one tag for each target, a second notice about a thread replaces the first. */
export function webOptionsOf({ body, data }: Alert): NotificationOptions & { renotify: boolean } {
  return { body, data, tag: data.id, renotify: true, icon: '/generated/icon-192.png' };
}
