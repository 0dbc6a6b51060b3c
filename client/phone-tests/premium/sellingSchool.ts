// The shared demo takes no settings, so these tests run a server of their own, which takes sandbox purchases.
import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApi } from '@classroom/contract/api';
import { server } from '@/device/server';
import { appStoreSettings } from '../../../server/src/testing/appStore';
import { api, newLogin } from '../support/app';

const as = ({ token }) => createApi(() => ({ baseUrl: server.url(), headers: { authorization: `Bearer ${token}` } }));

let folder: string;
let child: ChildProcess;
let teacher: ReturnType<typeof as>;
let code: string;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'classroom-phone-'));
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');

  child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'serve'], {
    cwd: join(__dirname, '../../..'),
    env: { PORT: String(port), DATA_DIR: join(folder, 'data'), ...(await appStoreSettings(folder)) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const token = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const link = /\/setup\/([\w-]+)/.exec(output);
      if (link) resolve(link[1]);
    });
    child.on('exit', () => reject(new Error('The server ended before it was ready.')));
  });
  jest.spyOn(server, 'url').mockReturnValue(`http://127.0.0.1:${port}`);

  const school = { schoolName: 'Maple', timeZone: 'America/Chicago', className: 'Owls', sponsorship: 'nobody' };
  const session = await api('POST /api/setup', { body: { ...newLogin(), ...school, name: 'Priya Shah', token } });
  teacher = as(session);
  code = (await teacher('GET /api/classes/:classId', { params: { classId: session.classId } })).code.code;
});

afterAll(async () => {
  if (child?.kill('SIGKILL')) await once(child, 'exit');
  await rm(folder, { recursive: true, force: true });
});

/** A parent without premium, to whom the teacher has written "Field trip Friday". */
export async function aReader(language: string) {
  const login = newLogin();
  const parent = as(await api('POST /api/accounts', { body: { ...login, name: 'Rosa Reyes', language } }));
  const { id } = await parent('GET /api/me');
  const { linkId } = await parent('POST /api/links', { body: { code, firstName: 'Ana', lastInitial: 'R' } });
  await teacher('POST /api/links/:linkId/approve', { params: { linkId }, body: {} });
  const { id: threadId } = await teacher('POST /api/threads', { body: { userId: id } });
  const body = { id: randomUUID(), body: 'Field trip Friday' };
  await teacher('POST /api/threads/:threadId/messages', { params: { threadId }, body });
  return { id, login, threadId, plan: async () => (await parent('GET /api/me/subscription')).own?.plan };
}
