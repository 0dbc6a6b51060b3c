import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { limits } from '@classroom/contract/limits';
import { type Entry, fromBufferPromise } from 'yauzl';
import { Refused } from './refusal';

const MOST_ENTRIES = 1_000;
/** A workbook is parsed whole, at many times its size in memory. */
const WORKBOOK_UNPACKED_BYTES = 200 * 1024 * 1024;
/** Rosters pack to a tenth or a thirtieth. What packs far better than that is made to fill memory. */
const MOST_GROWTH = 100;
const HARMLESS_BYTES = 32 * 1024 * 1024;

const ZIP = Buffer.from('PK');
const OLD_EXCEL = Buffer.from('d0cf11e0', 'hex');

export interface RosterFile {
  name: string;
  size: number;
  bytes(): Promise<Buffer>;
}

export function isZip(bytes: Buffer): boolean {
  return bytes.subarray(0, 2).equals(ZIP) && (bytes[2] ?? 0) < 9;
}

function requireWithin(bytes: number, limit: number): void {
  if (bytes > limit) throw new Refused('too_large', `${Math.round(limit / 1024 / 1024)} MB`);
}

function requireNoBomb(files: RosterFile[], archive: Buffer): RosterFile[] {
  requireWithin(totalSize(files), Math.max(HARMLESS_BYTES, archive.length * MOST_GROWTH));
  return files;
}

/** Leaves out what operating systems and Excel put beside people's files. */
function isRosterFile(path: string): boolean {
  return /\.(csv|tsv|txt|xlsx)$/i.test(path) && !/(^|\/)(__MACOSX\/|\.|~\$)/.test(path);
}

async function entriesOf(name: string, archive: Buffer): Promise<RosterFile[]> {
  const damaged = (): never => {
    throw new Refused('damaged_file', name);
  };
  const zip = await fromBufferPromise(archive).catch(damaged);
  if (zip.entryCount > MOST_ENTRIES) throw new Refused('too_large', `${MOST_ENTRIES} files`);
  const entries: Entry[] = [];
  try {
    for await (const entry of zip.eachEntry()) entries.push(entry);
  } catch {
    damaged();
  }
  // yauzl fails a stream that outgrows its stated size, so the stated sizes can be trusted.
  return entries.map((entry) => ({
    name: entry.fileName,
    size: entry.uncompressedSize,
    bytes: () => zip.openReadStreamPromise(entry).then(buffer).catch(damaged),
  }));
}

export function totalSize(files: RosterFile[]): number {
  return files.reduce((sum, file) => sum + file.size, 0);
}

/** Without its pictures and the like. */
export async function workbookParts(name: string, bytes: Buffer): Promise<RosterFile[]> {
  const parts = (await entriesOf(name, bytes)).filter((part) => /\.(xml|rels)$/i.test(part.name));
  requireWithin(totalSize(parts), WORKBOOK_UNPACKED_BYTES);
  return requireNoBomb(parts, bytes);
}

function chooseFrom(files: RosterFile[]): RosterFile[] {
  const chosen = files
    .filter((file) => isRosterFile(file.name))
    .map((file) => ({ ...file, name: basename(file.name) }));
  requireWithin(totalSize(chosen), limits.rosterUnpackedBytes);
  return chosen;
}

/** The files in a zip, or the one sheet that the bytes are. */
export async function filesInUpload(name: string, bytes: Buffer): Promise<RosterFile[]> {
  const itself = [{ name, size: bytes.length, bytes: async () => bytes }];
  if (bytes.subarray(0, 4).equals(OLD_EXCEL))
    throw new Refused('unsupported_format', 'Excel 97-2003, or a workbook with a password');
  if (bytes.subarray(0, 4).toString() === '%PDF') throw new Refused('unsupported_format', 'PDF');
  if (!isZip(bytes)) return itself;

  const entries = await entriesOf(name, bytes);
  const holds = (path: string): boolean => entries.some((entry) => entry.name === path);
  if (holds('content.xml')) throw new Refused('unsupported_format', 'OpenDocument');
  if (holds('Index/Document.iwa')) throw new Refused('unsupported_format', 'Apple Numbers');
  return holds('xl/workbook.xml') ? itself : requireNoBomb(chooseFrom(entries), bytes);
}

export async function filesAtPath(path: string): Promise<RosterFile[]> {
  const found = await stat(path).catch(() => {
    throw new Refused('missing_file', path);
  });
  if (!found.isDirectory()) {
    requireWithin(found.size, limits.rosterBytes);
    return filesInUpload(basename(path), await readFile(path));
  }
  const files = (await readdir(path)).filter(isRosterFile).map(async (name) => {
    const file = join(path, name);
    return { name, size: (await stat(file)).size, bytes: () => readFile(file) };
  });
  return chooseFrom(await Promise.all(files));
}
