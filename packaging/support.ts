import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished } from 'vitest';

/** A folder outside the checkout, for one test file. */
export function useScratch(): string {
  const folder = mkdtempSync(join(tmpdir(), 'classroom-packaging-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

type Options = { cwd: string; env: Record<string, string | undefined> };

function launch([command = '', ...args]: string[], options: Options) {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) child[stream].on('data', (chunk) => (output[stream] += chunk));
  return { child, output, ended: once(child, 'close').then(([code]) => code) };
}

/** Runs a command that must succeed, and answers with what it printed. */
export async function succeed(command: string[], options: Options): Promise<string> {
  const { output, ended } = launch(command, options);
  expect(await ended, `${command.join(' ')}\n${output.stdout}${output.stderr}`).toBe(0);
  return output.stdout;
}

/** Starts `serve` or `demo`, and waits until it has printed its address. */
export async function start(command: string[], options: Options): Promise<{ url: string; stop(): Promise<void> }> {
  const { child, output, ended } = launch(command, { ...options, env: { ...options.env, PORT: '0' } });
  onTestFinished(async () => void (child.kill() && (await ended)));
  const port = () => /(?:ready|running) at http:\/\/localhost:(\d+)/.exec(output.stdout)?.[1];
  await expect.poll(() => port() ?? child.exitCode).not.toBeNull();
  expect(port(), output.stderr).toBeDefined();
  return {
    url: `http://127.0.0.1:${port()}`,
    async stop() {
      child.kill();
      expect(await ended, output.stderr).toBe(0);
    },
  };
}
