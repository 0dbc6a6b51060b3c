import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export type Env = Record<string, string | undefined>;

/** Runs a command in the project's root, and fails unless it succeeds. `quiet` shows its output only if it fails. */
export function run([command = '', ...args]: string[], { env, quiet }: { env?: Env; quiet?: boolean } = {}) {
  const PATH = `${join(root, 'node_modules', '.bin')}${delimiter}${process.env.PATH}`;
  const child = spawn(command, args, {
    cwd: root,
    env: { ...process.env, PATH, ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : ['ignore', 'inherit', 'inherit'],
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk: Buffer) => output.push(chunk));
  return new Promise<void>((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code) => {
      if (code === 0) return resolve();
      process.stderr.write(Buffer.concat(output));
      reject(new Error(`"${[command, ...args].join(' ')}" failed.`));
    });
  });
}

export function expoEnv(): Env {
  // Metro caches in the temporary folder under keys that two checkouts share, and would mix up their routes.
  const TMPDIR = join(tmpdir(), `classroom-${createHash('sha256').update(root).digest('hex').slice(0, 8)}`);
  mkdirSync(TMPDIR, { recursive: true, mode: 0o700 });
  return { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: undefined, TMPDIR };
}
