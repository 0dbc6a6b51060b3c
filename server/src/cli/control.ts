import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createConnection, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { features } from '../features';
import { resetFromCommandLine } from '../features/accounts/resets';
import { importFromCommandLine } from '../features/rosters/command';
import { App } from '../platform/app';
import { systemClock } from '../platform/clock';
import type { Config } from '../platform/config';
import { FolderInUse } from '../platform/database/folderLock';
import { OperatorError } from '../platform/operatorError';

/** What commands do with the database. Each answers with the text to print. */
const tasks = {
  'reset-password': resetFromCommandLine,
  'import-roster': importFromCommandLine,
} satisfies Record<string, (app: App, argument: string) => Promise<string>>;

type Request = { task: keyof typeof tasks; argument: string };
type Outcome = { text: string } | { failure: string };

/** Holds the socket's path. The socket lives elsewhere, since its path may be only about 100 bytes long. */
function addressFile({ dataDir }: Config): string {
  return join(dataDir, 'control');
}

async function readLine<T>(socket: Socket): Promise<T> {
  for await (const line of createInterface({ input: socket })) return JSON.parse(line) as T;
  throw new Error('The connection closed');
}

async function outcomeOf(app: App, socket: Socket): Promise<Outcome> {
  try {
    const { task, argument } = await readLine<Request>(socket);
    return { text: await tasks[task](app, argument) };
  } catch (error) {
    return { failure: error instanceof OperatorError ? error.message : `The server could not do that (${error}).` };
  }
}

/** The embedded database opens in one process only, so its server runs commands' tasks. Returns the way to stop. */
export async function acceptTasks(app: App): Promise<() => Promise<void>> {
  // mkdtemp makes a folder that only its owner can enter.
  const folder = await mkdtemp(join(tmpdir(), 'classroom-'));
  const path = join(folder, 'control.sock');
  const server = createServer(async (socket) => {
    socket.on('error', () => socket.destroy());
    socket.end(`${JSON.stringify(await outcomeOf(app, socket))}\n`);
  }).listen(path);
  await once(server, 'listening');
  await writeFile(addressFile(app.config), path, { mode: 0o600 });
  return async () => {
    server.close();
    await rm(addressFile(app.config), { force: true });
    await rm(folder, { recursive: true, force: true });
  };
}

async function askServer(config: Config, request: Request): Promise<Outcome> {
  const socket = createConnection(await readFile(addressFile(config), 'utf8'));
  await once(socket, 'connect');
  socket.write(`${JSON.stringify(request)}\n`);
  return readLine<Outcome>(socket).finally(() => socket.destroy());
}

/** Runs a task on the database: directly, or through the server that holds it. */
export async function runTask(config: Config, task: Request['task'], argument: string): Promise<string> {
  let app: App;
  try {
    app = await App.open(config, systemClock, features);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    const outcome = await askServer(config, { task, argument }).catch(() => ({ failure: error.message }));
    if ('failure' in outcome) throw new OperatorError(outcome.failure);
    return outcome.text;
  }
  return tasks[task](app, argument).finally(() => app.close());
}
