import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

export default defineConfig(({ mode }) => ({
  test: {
    name: 'faults',
    include: ['faults/*.test.ts'],
    globalSetup: ['faults/support/setup.ts'],
    // Much of the time goes to waiting on timeouts.
    maxWorkers: 2,
    testTimeout: (mode === 'full' ? 60 : 10) * MINUTE,
    hookTimeout: 3 * MINUTE,
    expect: { poll: { timeout: 1.5 * MINUTE, interval: 100 } },
  },
}));
