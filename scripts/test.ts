/** `npm test`, and with `--slow`, `npm run test:slow`. Every step runs, whatever failed before it. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkCatalogs } from './catalogs';
import { installChromiumIfMissing } from './chromium';
import { filesUnder } from './files';
import { type Env, expoEnv, root, run } from './run';
import { outcomeIn } from './testReports';

/** A step that runs tests has its runner write a JSON report to the path that it is given. */
type Step = (report: string) => Promise<void>;

function vitest(env?: Env, ...flags: string[]): Step {
  return (report) =>
    run(['vitest', 'run', '--reporter=default', '--reporter=json', `--outputFile=${report}`, ...flags], { env });
}

async function exportPhoneBundles(): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  const flags = bytecode ? [] : ['--no-bytecode'];
  const output = join(root, 'client/dist/native');
  rmSync(output, { recursive: true, force: true });
  await run(['npm', 'run', 'export:native', '-w', 'client', '--', ...flags], { env: expoEnv(), quiet: true });
  for (const platform of ['ios', 'android']) {
    const isBundle = (file: string): boolean =>
      file.includes(`/${platform}/`) && file.endsWith(bytecode ? '.hbc' : '.js');
    const bundle = filesUnder(output).find(isBundle);
    if (!bundle) throw new Error(`The export holds no bundle for ${platform}.`);
    console.log(bundle);
  }
}

const usualSteps: Record<string, Step> = {
  'Generated files': () => run(['npm', 'run', 'generate', '-w', 'client'], { quiet: true }),
  Catalogs: checkCatalogs,
  Lint: () => run(['npm', 'run', '--silent', 'lint']),
  Types: () => run(['npm', 'run', '--silent', 'types']),
  'Server and logic tests': vitest(),
  'Phone tests': (report) => run(['npm', 'test', '-w', 'client', '--', '--json', `--outputFile=${report}`]),
  async 'Browser tests'(report) {
    await run(['tsx', 'scripts/build.ts', '--if-stale']);
    await installChromiumIfMissing();
    await run(['playwright', 'test', '--reporter=list,json'], { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report } });
  },
};

const slowSteps: Record<string, Step> = {
  'Server tests on the embedded database': vitest({ TEST_DATABASE: 'embedded' }),
  'Faults, the short version': vitest({}, '--config=faults/vitest.config.ts'),
  async 'Packaging and backups'(report) {
    await run(['tsx', 'scripts/build.ts', '--if-stale']);
    await vitest({}, '--config=packaging/vitest.config.ts')(report);
  },
  'Phone bundles': exportPhoneBundles,
  'Native projects and Swift': vitest({}, '--config', 'vitest.native.config.ts'),
};

// Each tool sets its own, and React's production build cannot be tested.
delete process.env.NODE_ENV;

const reports = mkdtempSync(join(tmpdir(), 'classroom-reports-'));
const total = { passed: 0, failed: 0 };
const failures: string[] = [];
const summary: string[] = [];

for (const [name, step] of Object.entries(process.argv.includes('--slow') ? slowSteps : usualSteps)) {
  console.log(`\n== ${name}`);
  const report = join(reports, `${summary.length}.json`);
  const startedAt = Date.now();
  let succeeded = true;
  await step(report).catch((error: Error) => {
    succeeded = false;
    console.error(error.message);
  });
  const { passed, failed, reasons } = outcomeIn(report);
  failures.push(...reasons);
  total.passed += passed;
  // A step that fails outside any test, as lint or a crash does, counts as one failure.
  total.failed += succeeded ? failed : Math.max(1, failed);
  summary.push(`${succeeded ? 'ok    ' : 'FAILED'} ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
}

rmSync(reports, { recursive: true });
// The end of a long log is often all that is read.
console.log(`\n${[...failures.slice(0, 5), ...summary].join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
