import { existsSync } from 'node:fs';
import { type ImportCommand, previewAlone } from '../features/rosters/command';
import { readingsOf } from '../features/rosters/read/dates';
import type { Config } from '../platform/config';
import { OperatorError } from '../platform/operatorError';

function dayFrom(typed: string): string {
  const [day, other] = new Set(readingsOf(typed));
  if (day && !other) return day;
  throw new OperatorError(`--as-of must be a date written as YYYY-MM-DD, not "${typed}".`);
}

export async function importRoster(config: Config, given: ImportCommand): Promise<void> {
  const command = { ...given, asOf: given.asOf && dayFrom(given.asOf) };
  // A preview on a machine with no data must not make a database.
  const isSetUp = config.databaseUrl !== undefined || existsSync(config.dataDir);
  console.log(
    isSetUp
      ? await (await import('./control')).runTask(config, 'import-roster', JSON.stringify(command))
      : await previewAlone(command),
  );
}
