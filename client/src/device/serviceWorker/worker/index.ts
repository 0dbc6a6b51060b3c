// The service worker. scripts/buildWeb.ts bundles it apart from the app.
import { keepAppOffline } from './offline';
import { showPushes } from './pushes';

declare const self: ServiceWorkerGlobalScope;

keepAppOffline(self);
showPushes(self);
