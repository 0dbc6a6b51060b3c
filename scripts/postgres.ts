import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { canInstall, installPackages } from './packages';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65_534;

function findPrograms(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  const folders = [process.env.POSTGRES_BIN ?? '', ...debian, ...(process.env.PATH ?? '').split(delimiter)];
  return folders.find((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'postgres')));
}

/** The folder of Postgres's programs, installed if that is missing and allowed. */
export async function postgresPrograms(): Promise<string | undefined> {
  if (!findPrograms() && canInstall()) await installPackages('postgresql');
  return findPrograms();
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export interface TestPostgres {
  /** Lacks only the database's name. */
  url: string;
  /** Keeps the data for `start`. SIGINT is an orderly stop, and SIGQUIT is as a crash. */
  halt(signal: 'SIGINT' | 'SIGQUIT'): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** A throwaway Postgres on loopback. */
export async function startPostgres(programs: string, settings: string[] = []): Promise<TestPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'classroom-postgres-'));
  // Postgres refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  execFileSync(
    join(programs, 'initdb'),
    ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'],
    options,
  );

  const port = await freePort();
  const all = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=', ...settings];
  let child: ChildProcess;
  const start = (): Promise<void> =>
    new Promise((resolve, reject) => {
      child = spawn(join(programs, 'postgres'), ['-D', 'data', ...all.flatMap((setting) => ['-c', setting])], options);
      let log = '';
      child.once('exit', () => reject(new Error(`Postgres did not start:\n${log}`)));
      child.stderr?.on('data', (chunk: Buffer) => {
        log = (log + chunk).slice(-2_000);
        if (log.includes('ready to accept connections')) resolve();
      });
    });
  const halt: TestPostgres['halt'] = async (signal) => {
    if (child.kill(signal)) await once(child, 'exit');
  };
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/`,
    start,
    halt,
    async stop() {
      await halt('SIGINT');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
