import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll } from 'vitest';
import { appStoreSettings } from './appStore';

export function useAppStore() {
  const store = { settings: {} };
  beforeAll(async () => {
    const folder = await mkdtemp(join(tmpdir(), 'classroom-store-'));
    store.settings = await appStoreSettings(folder);
    return () => rm(folder, { recursive: true });
  });
  return store;
}
