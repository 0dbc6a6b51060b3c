import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, type TestContext } from 'vitest';

const BYTES = 160 * 1024 * 1024;

/** A folder that is a small disk of its own. */
export function aSmallDisk({ skip }: TestContext): string {
  const folder = mkdtempSync(join(tmpdir(), 'classroom-disk-'));
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${BYTES}`, 'tmpfs', folder]).status === 0;
  onTestFinished(() => {
    if (mounted) execFileSync('umount', ['--lazy', folder]);
    rmSync(folder, { recursive: true });
  });
  if (!mounted) skip('A full disk needs a tmpfs, which only root on Linux may mount.');
  return folder;
}

/** Answers with the file that takes up the room. */
export function fill(disk: string): string {
  const filler = join(disk, 'filler');
  expect(() => writeFileSync(filler, Buffer.alloc(BYTES))).toThrow('ENOSPC');
  return filler;
}
