import { cacheNames, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// The build fills these in.
declare const RELEASE: string;
declare const RELEASE_FILES: PrecacheEntry[];

const CACHE_PREFIX = 'release';

/** In the cache of a replaced release: the ids of the tabs that may still be running it. */
const TABS_ENTRY = '/tabs';

async function olderCaches(): Promise<string[]> {
  return (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheNames.precache);
}

async function openTabs(worker: ServiceWorkerGlobalScope): Promise<string[]> {
  return (await worker.clients.matchAll({ includeUncontrolled: true })).map(({ id }) => id);
}

async function tabsOn(cacheName: string): Promise<string[] | undefined> {
  return (await caches.match(TABS_ENTRY, { cacheName }))?.json();
}

async function takeOver(worker: ServiceWorkerGlobalScope): Promise<void> {
  const tabs = JSON.stringify(await openTabs(worker));
  for (const name of await olderCaches()) {
    if (!(await tabsOn(name))) await (await caches.open(name)).put(TABS_ENTRY, new Response(tabs));
  }
  await worker.clients.claim();
}

async function dropUnusedReleases(worker: ServiceWorkerGlobalScope): Promise<void> {
  const open = await openTabs(worker);
  for (const name of await olderCaches()) {
    const tabs = await tabsOn(name);
    if (tabs?.every((id) => !open.includes(id))) await caches.delete(name);
  }
}

/** Holds the whole app, and nothing from the API: what belongs to an account is the app's to keep and to wipe. */
export function keepAppOffline(worker: ServiceWorkerGlobalScope): void {
  // Before the routes, since no listener runs after the one that answers.
  worker.addEventListener('fetch', (event) => {
    if (event.request.mode === 'navigate') event.waitUntil(dropUnusedReleases(worker));
  });

  // A cache for each release lets a new one take over at once, while open tabs go on loading their own chunks.
  setCacheNameDetails({ prefix: CACHE_PREFIX, suffix: RELEASE });
  precacheAndRoute(RELEASE_FILES);
  registerRoute(
    new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/api\//, /^[^?]*\.\w+$/] }),
  );
  registerRoute(/\/(_expo|assets)\//, async ({ request }) => (await caches.match(request)) ?? fetch(request));

  worker.addEventListener('install', () => void worker.skipWaiting());
  worker.addEventListener('activate', (event) => event.waitUntil(takeOver(worker)));
}
