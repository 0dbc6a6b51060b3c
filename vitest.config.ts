import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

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

/** Two short files try every endpoint, and take as long as most others together. Started last, they would run alone. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const isLong = ({ moduleId }: TestSpecification): number => Number(/(accessTable|http\/api)\.test/.test(moduleId));
    return (await super.sort(files)).sort((a, b) => isLong(b) - isLong(a));
  }
}

export default defineConfig({
  test: {
    projects: embedded ? [server] : [server, logic],
    maxWorkers: Math.max(2, availableParallelism() - 1),
    sequence: { sequencer: LongestFirst },
  },
});
