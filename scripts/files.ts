import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The files at or under `path`, relative to `base`, in a fixed order. */
export function filesUnder(base: string, path = '', skip?: RegExp): string[] {
  if (skip?.test(path)) return [];
  if (!statSync(join(base, path)).isDirectory()) return [path];
  const names = readdirSync(join(base, path)).sort();
  return names.flatMap((name) => filesUnder(base, join(path, name), skip));
}

export function hashOf(base: string, files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(`\0${file}\0`).update(readFileSync(join(base, file)));
  return hash.digest('hex');
}
