import { beforeAll } from 'vitest';
import type { Env } from '../platform/config';
import { useMailbox, useService } from './outside';
import { type TestServer, useServer } from './server';
import { useProviders } from './signOn';
import { useAppStore } from './useAppStore';

/** A server with each outside service on loopback, for tests that call every endpoint. */
export function useServerWithEveryService(more: Env = {}): TestServer {
  const [mailbox, expo, store, providers] = [
    useMailbox(),
    useService(() => ({ status: 400 })),
    useAppStore(),
    useProviders(),
  ];
  const server = useServer(() => ({
    ...mailbox.settings,
    ...store.settings,
    ...providers.clever.settings,
    ...providers.oidc.settings(),
    OIDC_SCHOOL_NAME: 'School login',
    EXPO_PUSH_URL: expo.url,
    ...more,
  }));
  beforeAll(() => providers.oidc.allow(server.app.config.publicUrl));
  return server;
}
