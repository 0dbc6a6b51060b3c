import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { type } from 'arktype';
import { knowsMigrations } from '../../platform/database/migrate';
import { formatBytes } from '../../platform/disk';
import { OperatorError, reasonOf } from '../../platform/operatorError';
import { stage, type Watcher } from '../../platform/progress';
import { folderParts } from './folder';
import {
  CHECKSUMS,
  checkName,
  checksumLine,
  checksumOf,
  DamagedBackup,
  FORMAT,
  HEADER,
  Header,
  hashing,
  type Part,
  TOTALS,
  Totals,
} from './format';
import { tarParts } from './tarFile';

export interface VerifiedBackup {
  header: Header;
  totals: Totals;
  checksums: Map<string, string>;
  parts(): AsyncGenerator<Part>;
}

const Versioned = type({ format: 'number' });

function tooNew(): OperatorError {
  return new OperatorError('The backup was made by a newer release; install that release to restore it.');
}

function readHeader(found: unknown): Header {
  if (Versioned.allows(found) && found.format > FORMAT) throw tooNew();
  if (!Header.allows(found)) throw new DamagedBackup('its header cannot be read');
  return found;
}

async function readThrough(parts: AsyncIterable<Part>, watcher: Watcher): Promise<Omit<VerifiedBackup, 'parts'>> {
  const step = stage(watcher, 'Checking the backup');
  const checksums = new Map<string, string>();
  const expected = createHash('sha256');
  let header: Header | undefined;
  let totals: unknown;
  let bytesRead = 0;
  for await (const { name, size, bytes } of parts) {
    checkName(name);
    if (!header && name !== HEADER) break;
    if (header && name === CHECKSUMS) {
      if ((await checksumOf(bytes)) !== expected.digest('hex')) throw new DamagedBackup('a checksum does not match');
      if (!Totals.allows(totals) || totals.parts !== checksums.size - 1) break;
      return { header, totals, checksums };
    }
    const hash = createHash('sha256');
    if (name === HEADER) header = readHeader(await json(hashing(bytes, hash)));
    else if (name === TOTALS) totals = await json(hashing(bytes, hash));
    else for await (const chunk of bytes) hash.update(chunk);
    const checksum = hash.digest('hex');
    checksums.set(name, checksum);
    expected.update(checksumLine(name, checksum));
    bytesRead += size;
    step(formatBytes(bytesRead));
  }
  throw new DamagedBackup('parts are missing');
}

/** Reads a backup file or a nightly folder to its end, and refuses one that is damaged or too new. */
export async function verifyBackup(path: string, watcher: Watcher): Promise<VerifiedBackup> {
  const found = await stat(path).catch((error: unknown) => {
    throw new OperatorError(`The backup cannot be opened (${reasonOf(error)}).`);
  });
  const parts = (): AsyncGenerator<Part> => (found.isDirectory() ? folderParts(path) : tarParts(path));
  const backup = await readThrough(parts(), watcher).catch((error: unknown) => {
    if (error instanceof OperatorError || watcher.signal.aborted) throw error;
    // The parser's own message would quote the damaged bytes.
    throw new DamagedBackup(error instanceof SyntaxError ? 'a part cannot be read' : reasonOf(error));
  });
  if (!(await knowsMigrations(backup.header.migrations))) throw tooNew();
  return { ...backup, parts };
}

/** A part's bytes, which fail at their end if they are no longer those that were verified. */
export async function* stillIntact({ checksums }: VerifiedBackup, { name, bytes }: Part): Part['bytes'] {
  const hash = createHash('sha256');
  yield* hashing(bytes, hash);
  if (hash.digest('hex') !== checksums.get(name)) throw new DamagedBackup('it changed while it was being read');
}
