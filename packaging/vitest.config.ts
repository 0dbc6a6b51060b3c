import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

export default defineConfig({
  test: {
    name: 'packaging',
    include: ['packaging/*.test.ts'],
    globalSetup: ['server/src/testing/globalSetup.ts'],
    maxWorkers: 2,
    testTimeout: 15 * MINUTE,
    hookTimeout: 10 * MINUTE,
    expect: { poll: { timeout: 5 * MINUTE, interval: 200 } },
  },
});
