import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { createApi } from '@classroom/contract/api';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../../../scripts/buildServer';
import { freePort } from '../../../scripts/postgres';
import { PASSWORD } from '../testing/people';
import { aSheet } from '../testing/rosters';
import { freshSettings, onPostgres } from '../testing/server';

// Inside the project, where the bundle finds the packages that stay outside it.
mkdirSync('node_modules/.cache', { recursive: true });
const dist = resolve(mkdtempSync('node_modules/.cache/classroom-'));
beforeAll(async () => {
  await buildServer(dist);
  mkdirSync(join(dist, 'web'));
  writeFileSync(join(dist, 'web/index.html'), '<title>The app</title>');
});
afterAll(() => rmSync(dist, { recursive: true }));

function classroom(args, env, cwd = dist) {
  const child = spawn(process.execPath, [join(dist, 'classroom.js'), ...args], { env, cwd });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) child[stream].on('data', (chunk) => (output[stream] += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop());
  const printed = async (pattern) => {
    await expect.poll(() => output.stdout + output.stderr, { timeout: 100_000 }).toMatch(pattern);
    return output.stdout.match(pattern)[1];
  };
  return { ended, stop, printed };
}

async function newSettings() {
  const settings = { ...(await freshSettings()), PORT: String(await freePort()) };
  onTestFinished(() => rmSync(settings.DATA_DIR, { recursive: true, force: true }));
  return settings;
}

async function expectOneSentence(run, about) {
  const { code, stderr } = await run.ended;
  expect(code).toBe(1);
  expect(stderr).toMatch(/^[^\n]+\.\n$/);
  expect(stderr).toContain(about);
}

test.each([
  ['PORT', 'eighty'],
  ['HOST', 'not a host'],
  ['PUBLIC_URL', 'http://school.example'],
  ['PUBLIC_URL', 'https://school.example/families'],
  ['DATABASE_URL', 'mysql://localhost/school'],
  ['DATABASE_URL', 'postgres://127.0.0.1:1/closed'],
  ['DATA_DIR', '/dev/null/data'],
])('%s=%s gets one plain sentence and a non-zero exit', async (name, value) => {
  await expectOneSentence(classroom(['serve'], { ...(await newSettings()), [name]: value }), name);
});

test('settings come from .env, and the environment wins', async () => {
  const { DATA_DIR } = await newSettings();
  writeFileSync(join(DATA_DIR, '.env'), 'PORT=from-file\n');
  await expectOneSentence(classroom(['serve'], {}, DATA_DIR), 'from-file');
  await expectOneSentence(classroom(['serve'], { PORT: 'from-environment' }, DATA_DIR), 'from-environment');
});

test('a school is set up, survives kill -9, and an account is recovered while the server runs or is stopped', {
  timeout: 240_000,
}, async () => {
  const settings = await newSettings();
  const baseUrl = `http://127.0.0.1:${settings.PORT}`;
  const api = createApi(() => ({ baseUrl }));
  const first = classroom(['serve'], settings);
  const form = {
    name: 'Pat',
    identifier: 'pat',
    password: PASSWORD,
    districtName: 'D',
    schoolName: 'S',
    timeZone: 'UTC',
  };
  const { token } = await api('POST /api/setup', { body: { ...form, token: await first.printed(/\/setup\/(\S+)\n/) } });
  expect(await (await fetch(`${baseUrl}/messages/any`)).text()).toContain('The app');
  await expectOneSentence(classroom(['serve'], settings), 'already in use');
  if (!onPostgres) {
    await expectOneSentence(classroom(['serve'], { ...settings, PORT: '0' }), 'data folder');
    const socketFolder = dirname(readFileSync(join(settings.DATA_DIR, 'control'), 'utf8'));
    expect(statSync(socketFolder).mode & 0o777).toBe(0o700);
    onTestFinished(() => rmSync(socketFolder, { recursive: true }));
  }
  await first.stop('SIGKILL');

  const whileStopped = await classroom(['reset-password', 'PAT'], settings).ended;
  expect(whileStopped).toMatchObject({ code: 0, stdout: expect.stringContaining('/reset/') });

  const second = classroom(['serve'], settings);
  await second.printed(/(running)/);
  expect((await fetch(`${baseUrl}/api/me`, { headers: { authorization: `Bearer ${token}` } })).status).toBe(200);
  await expectOneSentence(classroom(['reset-password', 'nobody'], settings), 'No account');
  const link = await classroom(['reset-password', 'pat'], settings).printed(/\/reset\/(\S+)\n/);
  await api('POST /api/password-resets/complete', { body: { token: link, password: 'a new password' } });
  await api('POST /api/sessions', { body: { identifier: 'pat', password: 'a new password' } });
  expect(await refusedDemoAccount(api)).toBe('wrong_credentials');

  const sheet = join(settings.DATA_DIR, 'class.csv');
  writeFileSync(sheet, aSheet(12));
  const importing = async (...flags) =>
    JSON.parse((await classroom(['import-roster', sheet, '--json', ...flags], settings).ended).stdout);
  expect(await importing()).toMatchObject({ applied: false, plan: { added: { students: 12 } } });
  expect(await importing('--apply')).toMatchObject({ applied: true, plan: { added: { students: 12 } } });
  writeFileSync(sheet, aSheet(2));
  await expectOneSentence(classroom(['import-roster', sheet, '--apply'], settings), '--confirm-withdrawals');
  expect((await importing('--apply', '--confirm-withdrawals')).plan.withdrawn.students).toBe(10);

  const { code, stdout } = await second.stop();
  expect([code, stdout.includes('/setup/')]).toEqual([0, false]);
});

test('a roster is previewed with no set-up, and what cannot be read is refused', async () => {
  const { DATA_DIR: folder } = await newSettings();
  const run = (...args) => classroom(['import-roster', ...args], { DATA_DIR: join(folder, 'data') }, folder);
  writeFileSync(join(folder, 'class.csv'), aSheet(2));
  const { counts, problems, records } = JSON.parse(
    (await run('class.csv', '--json', '--as-of', '2027-01-15').ended).stdout,
  );
  expect([counts.enrollments, problems, records.students[1].sisId, readdirSync(folder)]).toEqual([
    2,
    [],
    '00001',
    ['class.csv'],
  ]);
  await expectOneSentence(run('class.csv', '--apply'), 'set-up link');
  await expectOneSentence(run('class.csv', '--as-of', '01/02/2027'), 'YYYY-MM-DD');
  await expectOneSentence(run('absent.zip'), 'absent.zip');
});

function refusedDemoAccount(api) {
  return api('POST /api/sessions', { body: { identifier: 'teacher@demo.example', password: 'classroom-demo' } }).catch(
    (error) => error.code,
  );
}

test('the demo ignores real settings, lets each of its accounts in, and leaves nothing behind', {
  timeout: 240_000,
}, async () => {
  const { DATA_DIR: TMPDIR } = await newSettings();
  const demo = classroom(['demo'], {
    PORT: '0',
    TMPDIR,
    DATABASE_URL: 'wrong',
    DATA_DIR: '/dev/null/data',
    PUBLIC_URL: 'wrong',
  });
  const baseUrl = (await demo.printed(/ready at (\S+)\n/)).replace('localhost', '127.0.0.1');
  const api = createApi(() => ({ baseUrl }));
  const { demoAccounts } = await api('GET /api/server');
  for (const kind of ['teacher', 'parent', 'premium', 'pending', 'outsider', 'office', 'principal', 'district']) {
    const identifier = `${kind}@demo.example`;
    expect(demoAccounts).toContainEqual(expect.objectContaining({ identifier }));
    await api('POST /api/sessions', { body: { identifier, password: 'classroom-demo' } });
  }
  const { token } = await api('POST /api/sessions', {
    body: { identifier: 'principal@demo.example', password: 'classroom-demo' },
  });
  const principal = createApi(() => ({ baseUrl, headers: { authorization: `Bearer ${token}` } }));
  const pinned = (await principal('GET /api/stories')).items.find(({ announcement }) => announcement?.pinned);
  const { seen, families } = await principal('GET /api/stories/:storyId/seen', { params: { storyId: pinned.id } });
  expect(seen).toBeGreaterThan(families * 0.6);
  expect(seen).toBeLessThan(families);
  expect(await demo.stop()).toMatchObject({ code: 0, stderr: '' });
  expect(readdirSync(TMPDIR)).toEqual([]);
});
