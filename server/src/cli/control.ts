import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createConnection, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { features } from '../features';
import { resetFromCommandLine } from '../features/accounts/resets';
import { backUpToFile } from '../features/backups/backup';
import { importFromCommandLine } from '../features/rosters/command';
import { App } from '../platform/app';
import { systemClock } from '../platform/clock';
import type { Config } from '../platform/config';
import { FolderInUse } from '../platform/database/folderLock';
import { OperatorError } from '../platform/operatorError';
import { unwatched, type Watcher } from '../platform/progress';
import { examineOpenDatabase } from './doctor/database';

/** What commands do with the database. Each answers with the text to print. */
const tasks = {
  'reset-password': resetFromCommandLine,
  'import-roster': importFromCommandLine,
  backup: backUpToFile,
  'examine-database': async ({ driver, config }) => JSON.stringify(await examineOpenDatabase(driver, config)),
} satisfies Record<string, (app: App, argument: string, watcher: Watcher) => Promise<string>>;

type Request = { task: keyof typeof tasks; argument: string };
type Message = { progress: string } | { text: string } | { failure: string };

/** Holds the socket's path. The socket lives elsewhere, since its path may be only about 100 bytes long. */
function addressFile({ dataDir }: Config): string {
  return join(dataDir, 'control');
}

function send(socket: Socket, message: Request | Message): void {
  socket.write(`${JSON.stringify(message)}\n`);
}

/** The task is called off if its command goes away. */
async function answer(app: App, socket: Socket, stopping: AbortSignal): Promise<void> {
  const left = new AbortController();
  const signal = AbortSignal.any([left.signal, stopping]);
  socket.on('error', () => socket.destroy()).on('close', () => left.abort());
  try {
    const [line] = await once(
      createInterface({ input: socket }).on('error', () => {}),
      'line',
      { signal },
    );
    const { task, argument } = JSON.parse(line) as Request;
    const report = (progress: string): void => send(socket, { progress });
    send(socket, { text: await tasks[task](app, argument, { report, signal }) });
  } catch (error) {
    send(socket, {
      failure: error instanceof OperatorError ? error.message : `The server could not do that (${error}).`,
    });
  }
  socket.end();
}

/** The embedded database opens in one process only, so its server runs commands' tasks. Returns the way to stop. */
export async function acceptTasks(app: App): Promise<() => Promise<void>> {
  // mkdtemp makes a folder that only its owner can enter.
  const folder = await mkdtemp(join(tmpdir(), 'classroom-'));
  const path = join(folder, 'control.sock');
  const stopping = new AbortController();
  const server = createServer((socket) => void answer(app, socket, stopping.signal)).listen(path);
  await once(server, 'listening');
  await writeFile(addressFile(app.config), path, { mode: 0o600 });
  return async () => {
    stopping.abort();
    await once(server.close(), 'close');
    await rm(addressFile(app.config), { force: true });
    await rm(folder, { recursive: true, force: true });
  };
}

async function askServer(socket: Socket, request: Request, { report, signal }: Watcher): Promise<string> {
  send(socket, request);
  try {
    for await (const line of createInterface({ input: socket, signal })) {
      const message = JSON.parse(line) as Message;
      if ('text' in message) return message.text;
      if ('failure' in message) throw new OperatorError(message.failure);
      report(message.progress);
    }
    throw new OperatorError(signal.aborted ? 'Stopped.' : 'The server stopped before it had finished.');
  } finally {
    socket.destroy();
  }
}

async function connectToServer(config: Config): Promise<Socket> {
  const socket = createConnection(await readFile(addressFile(config), 'utf8'));
  await once(socket, 'connect');
  return socket;
}

/** Runs a task on the database: directly, or through the server that holds it. */
export async function runTask(
  config: Config,
  task: Request['task'],
  argument: string,
  watcher = unwatched,
): Promise<string> {
  let app: App;
  try {
    app = await App.open(config, systemClock, features);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    const socket = await connectToServer(config).catch(() => Promise.reject(error));
    return askServer(socket, { task, argument }, watcher);
  }
  return tasks[task](app, argument, watcher).finally(() => app.close());
}
