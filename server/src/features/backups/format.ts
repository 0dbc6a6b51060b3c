/** A backup is a series of named parts, in a tar file or a folder: a header, rows, stored files, totals and checksums. */
import { createHash, type Hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { type } from 'arktype';
import { OperatorError } from '../../platform/operatorError';

/** Raise it with any change that an earlier release would misread. */
export const FORMAT = 1;

export const HEADER = 'backup.json';
export const TOTALS = 'totals.json';
/** In the format of `sha256sum`. */
export const CHECKSUMS = 'SHA256SUMS';
export const ROWS = 'rows/';
export const FILES = 'files/';

export const Header = type({
  format: 'number',
  release: 'string',
  madeAt: 'string',
  migrations: 'string[]',
  tables: type({ name: 'string', columns: 'string[]' }).array(),
  sequences: type({ name: 'string', value: 'string' }).array(),
  queues: 'string[]',
});
export type Header = typeof Header.infer;

/** `parts` counts those before it. */
export const Totals = type({ parts: 'number', rows: 'number', files: 'number', bytes: 'number' });
export type Totals = typeof Totals.infer;

export type Bytes = AsyncIterable<Uint8Array>;

export interface Part {
  name: string;
  size: number;
  bytes: Bytes;
}

/** Where a backup is written. Nothing appears under its final name before `finish`. */
export interface Destination {
  add(part: Part, version?: string): Promise<void>;
  /** Takes an unchanged file from an earlier backup, if it can, and answers with its checksum. */
  share?(name: string, version: string): Promise<string | undefined>;
  finish(): Promise<void>;
  discard(): Promise<void>;
}

export class DamagedBackup extends OperatorError {
  constructor(reason: string) {
    super(`The backup is damaged or is not a backup (${reason}); nothing was changed.`);
  }
}

export function partOf(name: string, content: Buffer | string): Part {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: Readable.from([bytes]) };
}

export async function* hashing(bytes: Bytes, hash: Hash): Bytes {
  for await (const chunk of bytes) {
    hash.update(chunk);
    yield chunk;
  }
}

export async function checksumOf(bytes: Bytes): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of bytes) hash.update(chunk);
  return hash.digest('hex');
}

export function checksumLine(name: string, checksum: string): string {
  return `${checksum}  ${name}\n`;
}

export function parseChecksums(text: string): Map<string, string> {
  return new Map([...text.matchAll(/^(\w{64}) {2}(.+)$/gm)].map(([, checksum = '', name = '']) => [name, checksum]));
}

/** A name becomes a path, and must stay inside its folder. */
export function checkName(name: string): void {
  if (name.split('/').some((step) => /^\.{0,2}$|[\\\0\n]/.test(step))) throw new DamagedBackup('a part has a bad name');
}
