import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from './postgres';
import { run } from './run';

const INSTALLED = join(homedir(), '.cache', 'classroom', 'seaweedfs');
const KEYS = { accessKeyId: 'classroom', secretAccessKey: 'for-tests-only' };
const START_MS = 90_000;

function find(program: string, ...first: (string | undefined)[]): string | undefined {
  const folders = [...first, ...(process.env.PATH ?? '').split(delimiter)];
  return folders.flatMap((folder) => (folder ? [join(folder, program)] : [])).find((path) => existsSync(path));
}

/** SeaweedFS's `weed`, installed from conda-forge if it is missing and micromamba is not. */
export async function seaweedProgram(): Promise<string | undefined> {
  const findWeed = (): string | undefined => find('weed', process.env.SEAWEEDFS_BIN, join(INSTALLED, 'bin'));
  if (!findWeed() && find('micromamba')) {
    console.log('Installing SeaweedFS...');
    await run(['micromamba', 'create', '-y', '-p', INSTALLED, '-c', 'conda-forge', 'seaweedfs'], { quiet: true });
  }
  return findWeed();
}

export interface S3Server {
  /** What a server needs to keep its files in a new, empty bucket. */
  newBucket(name: string): Promise<Record<string, string>>;
  /** SIGSTOP makes it hang, and SIGCONT ends that. */
  signal(signal: NodeJS.Signals): void;
  stop(): Promise<void>;
}

/** A throwaway S3 server on loopback, which checks signatures and reports to nobody. */
export async function startSeaweed(program: string): Promise<S3Server> {
  const folder = mkdtempSync(join(tmpdir(), 'classroom-s3-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'classroom', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const flags: Record<string, string | number | boolean> = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 100,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const port of ['port', 'port.grpc']) flags[`${part}.${port}`] = await freePort();
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(program, ['server', ...args], { cwd: folder, env: { HOME: folder }, stdio: 'ignore' });
  const ended = once(child, 'exit');

  const client = new AwsClient({ ...KEYS, service: 's3', retries: 0 });
  const succeeds = (url: string, method: string, body?: string): Promise<boolean> =>
    client.fetch(url, { method, body, signal: AbortSignal.timeout(START_MS) }).then(
      ({ ok }) => ok,
      () => false,
    );
  return {
    async newBucket(name) {
      const url = `http://127.0.0.1:${flags['s3.port']}/${name}`;
      const deadline = Date.now() + START_MS;
      // It takes buckets some seconds before it takes files.
      for (const [path, method, body] of [
        ['', 'PUT'],
        ['/probe', 'PUT', 'x'],
        ['/probe', 'DELETE'],
      ] as const) {
        while (!(await succeeds(url + path, method, body))) {
          if (child.exitCode !== null || Date.now() > deadline) throw new Error('SeaweedFS did not start.');
          await sleep(200);
        }
      }
      return { S3_URL: url, S3_ACCESS_KEY_ID: KEYS.accessKeyId, S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey };
    },
    signal: (signal) => void child.kill(signal),
    async stop() {
      child.kill('SIGKILL');
      await ended;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
