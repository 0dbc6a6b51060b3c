import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Api, createApi } from '@classroom/contract/api';
import { expect } from '@playwright/test';
import { type Env, root } from '../../scripts/run';

const START_MS = 150_000;

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface ServerOptions {
  /** Settings, on top of a port and a data folder of its own. */
  env?: Env;
  /** Another copy of the built product. */
  dist?: string;
}

/** The built product as its own process, on its embedded database. */
export class Server {
  readonly url: string;
  /** Calls as nobody. */
  readonly api: Api;
  /** What it has printed since it last started. */
  output = '';
  private process: ChildProcess | undefined;

  private constructor(
    private readonly command: 'serve' | 'demo',
    private readonly port: number,
    private readonly folder: string,
    private readonly options: ServerOptions,
  ) {
    this.url = `http://localhost:${port}`;
    this.api = createApi(() => ({ baseUrl: this.url }));
  }

  static async launch(command: 'serve' | 'demo', options: ServerOptions = {}): Promise<Server> {
    const server = new Server(command, await freePort(), await mkdtemp(join(tmpdir(), 'classroom-e2e-')), options);
    await server.start().catch(async (error) => {
      await server.remove();
      throw error;
    });
    return server;
  }

  get pid(): number | undefined {
    return this.process?.pid;
  }

  /** The one-time link that a server with no admin prints. */
  async setupLink(): Promise<string> {
    const link = /http\S+\/setup\/[\w-]+/;
    await expect.poll(() => this.output).toMatch(link);
    return link.exec(this.output)?.[0] ?? '';
  }

  async start(): Promise<void> {
    const { env, dist = join(root, 'dist') } = this.options;
    this.output = '';
    // Neither the developer's environment nor their .env file reaches it.
    const child = spawn(process.execPath, [join(dist, 'classroom.js'), this.command], {
      cwd: this.folder,
      env: { PORT: String(this.port), DATA_DIR: join(this.folder, 'data'), TMPDIR: this.folder, ...env },
    });
    this.process = child;
    await new Promise<void>((resolve, reject) => {
      const fail = (why: string) => () => reject(new Error(`classroom ${this.command} ${why}:\n${this.output}`));
      setTimeout(fail('did not start in time'), START_MS).unref();
      child.on('close', fail('ended'));
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => {
          this.output += chunk;
          if (this.output.includes(env?.PUBLIC_URL ?? this.url)) resolve();
        });
      }
    });
  }

  /** SIGKILL stands for a crash or a power cut. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const child = this.process;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    await this.start();
  }

  async remove(): Promise<void> {
    await this.stop('SIGKILL');
    await rm(this.folder, { recursive: true, force: true });
  }
}
