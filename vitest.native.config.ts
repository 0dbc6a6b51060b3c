import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['scripts/native/*.test.ts'], testTimeout: 60_000, hookTimeout: 180_000 },
});
