import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { type Api, createApi } from '@classroom/contract/api';
import { expect, onTestFinished } from 'vitest';
import { freePort } from '../../scripts/postgres';
import type { Env } from '../../server/src/platform/config';
import { TestServer } from '../../server/src/testing/server';

const command = process.env.TEST_COMMAND as string;

/** The built `classroom serve`, as a process of its own. It keeps its port when it is started again. */
export class ServerProcess {
  readonly settings: Env;
  /** All that it has printed since it last started. */
  output = '';
  /** The exit code, or the signal that ended it. */
  ended!: Promise<number | string>;
  #child: ChildProcess | undefined;

  /** Not yet started. It is killed when the test ends. */
  static async with(settings: Env): Promise<ServerProcess> {
    const server = new ServerProcess({ PORT: String(await freePort()), ...settings });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  constructor(settings: Env) {
    this.settings = settings;
  }

  get url(): string {
    return `http://127.0.0.1:${this.settings.PORT}`;
  }

  get isRunning(): boolean {
    return this.#child?.exitCode === null && this.#child.signalCode === null;
  }

  /** The most that it has held at once, in MB. Linux only. */
  get peakMemory(): number {
    return Math.round(
      Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${this.#child.pid}/status`, 'utf8'))?.[1]) / 1024,
    );
  }

  get logLines(): Record<string, unknown>[] {
    return (this.output.match(/^\{.*\}$/gm) ?? []).map((line) => JSON.parse(line));
  }

  launch(): void {
    this.output = '';
    // The folder for its control socket, which a killed process leaves behind.
    const env = { TMPDIR: this.settings.TMPDIR ?? this.settings.DATA_DIR, ...this.settings };
    this.#child = spawn(process.execPath, [command, 'serve'], { env, cwd: dirname(command) });
    for (const stream of [this.#child.stdout, this.#child.stderr]) stream.on('data', (chunk) => (this.output += chunk));
    this.ended = once(this.#child, 'close').then(([code, signal]) => code ?? signal);
  }

  async start(): Promise<this> {
    this.launch();
    await expect.poll(() => this.output.includes('is running') || !this.isRunning).toBe(true);
    if (!this.isRunning) throw new Error(`The server did not start:\n${this.output}`);
    return this;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | string> {
    this.#child?.kill(signal);
    return this.ended;
  }

  /** The same person, talking to this process. */
  as<P extends { token: string }>(person: P): P & { api: Api } {
    const headers = { authorization: `Bearer ${person.token}` };
    return { ...person, api: createApi(() => ({ baseUrl: this.url, headers })) };
  }

  /** Zero if nothing answers. */
  statusOf(path: string): Promise<number> {
    return fetch(this.url + path).then(
      (response) => response.arrayBuffer().then(() => response.status),
      () => 0,
    );
  }
}

/** Opens the data in the test's own process for a while, to fill it or to look inside. */
export async function withData<T>(settings: Env, work: (server: TestServer) => Promise<T>): Promise<T> {
  const server = await new TestServer().start({ ...settings, PORT: '0', LOG_LEVEL: 'error' });
  try {
    return await work(server);
  } finally {
    await server.settle();
    await server.stop();
  }
}
