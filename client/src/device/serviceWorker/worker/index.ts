// The service worker. scripts/buildWeb.ts bundles it apart from the app; handlers for further events are added here.
import { keepAppOffline } from './offline';

declare const self: ServiceWorkerGlobalScope;

keepAppOffline(self);
