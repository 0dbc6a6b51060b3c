import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const embedded = process.env.TEST_DATABASE === 'embedded';

const server = {
  test: {
    name: 'server',
    include: ['server/src/**/*.test.ts'],
    setupFiles: 'server/src/cli/schemaSettings.ts',
    globalSetup: 'server/src/testing/globalSetup.ts',
    env: {
      // Far from UTC, and on opposite sides in the two runs, so that a date on the wrong day shows.
      TZ: embedded ? 'Pacific/Auckland' : 'America/Los_Angeles',
      // The same Wednesday morning, so that no test passes or fails by the hour at which it is run.
      TEST_CLOCK: '2026-10-07T14:07:00Z',
    },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
};

const logic = {
  resolve: { alias: { '@': fileURLToPath(new URL('client/src', import.meta.url)) } },
  test: {
    name: 'logic',
    include: ['contract/src/**/*.test.ts', 'client/src/**/*.test.ts', 'scripts/*.test.ts'],
    testTimeout: 60_000,
  },
};

export default defineConfig({ test: { projects: embedded ? [server] : [server, logic] } });
