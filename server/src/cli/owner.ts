import { existsSync, statSync } from 'node:fs';
import type { Config } from '../platform/config';
import { OperatorError } from '../platform/operatorError';

/** Run by root, a command would leave files in the data folder that the server can no longer open. */
export function refuseRoot({ dataDir }: Config): void {
  if (process.getuid?.() === 0 && existsSync(dataDir) && statSync(dataDir).uid !== 0)
    throw new OperatorError(`Run this as the user who owns ${dataDir}, not as root.`);
}
