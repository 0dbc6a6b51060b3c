import { rm } from 'node:fs/promises';
import { ApiError } from '@classroom/contract/errors';
import { onTestFinished } from 'vitest';
import type { Env } from '../../server/src/platform/config';
import { freshSettings, onPostgres } from '../../server/src/testing/server';

/** `npm run test:faults`, as against the short version. */
export const full = import.meta.env.MODE === 'full';

/** The same seed gives the same input. */
export const seed = Number(process.env.FAULTS_SEED ?? 1);

export const databases = onPostgres ? ['Postgres', 'embedded'] : ['embedded'];

export async function settingsFor(database: string): Promise<Env & { DATA_DIR: string }> {
  const settings = await freshSettings();
  onTestFinished(() => rm(settings.DATA_DIR, { recursive: true, force: true }));
  return database === 'embedded' ? { DATA_DIR: settings.DATA_DIR } : settings;
}

/** `done`, the refusal's code, or `no_answer`. */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'done',
    (error) => (error instanceof ApiError ? error.code : 'no_answer'),
  );
}

/** Prints what was measured, for docs/faults.md. */
export function report(what: string, figures: object): void {
  process.stdout.write(`FIGURES ${what}: ${JSON.stringify(figures)}\n`);
}

/** Answers with the way to read the seconds since now. */
export function stopwatch(): () => number {
  const startedAt = performance.now();
  return () => Math.round((performance.now() - startedAt) / 10) / 100;
}
