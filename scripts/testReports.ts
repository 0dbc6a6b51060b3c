import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

const REASON_LENGTH = 500;

/** Vitest writes this format too. */
interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  testResults: { name: string; assertionResults: { title: string; status: string; failureMessages: string[] }[] }[];
}

interface Suite {
  suites?: Suite[];
  specs?: { title: string; file: string; ok: boolean; tests: { results: { error?: { message?: string } }[] }[] }[];
}

interface PlaywrightReport extends Suite {
  stats: { expected: number; unexpected: number; flaky: number };
}

function reason(file: string, title: string, message = ''): string {
  const said = stripVTControlCharacters(message).replace(/\s+/g, ' ').slice(0, REASON_LENGTH);
  return `${basename(file)}: ${title}\n    ${said}`;
}

function reasonsIn({ suites = [], specs = [] }: Suite): string[] {
  const own = specs.filter(({ ok }) => !ok);
  return [
    ...own.map(({ file, title, tests }) => reason(file, title, tests[0]?.results[0]?.error?.message)),
    ...suites.flatMap(reasonsIn),
  ];
}

/** The counts in a runner's JSON report, and which tests failed and why. */
export function outcomeIn(path: string): { passed: number; failed: number; reasons: string[] } {
  if (!existsSync(path)) return { passed: 0, failed: 0, reasons: [] };
  const report = JSON.parse(readFileSync(path, 'utf8')) as JestReport | PlaywrightReport;
  if ('stats' in report) {
    const { expected, unexpected, flaky } = report.stats;
    return { passed: expected, failed: unexpected + flaky, reasons: reasonsIn(report) };
  }
  const reasons = report.testResults.flatMap(({ name, assertionResults }) =>
    assertionResults
      .filter(({ status }) => status === 'failed')
      .map(({ title, failureMessages }) => reason(name, title, failureMessages[0])),
  );
  return { passed: report.numPassedTests, failed: report.numFailedTests, reasons };
}
