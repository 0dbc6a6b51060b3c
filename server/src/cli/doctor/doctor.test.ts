import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../../scripts/postgres';
import { backUpToFile } from '../../features/backups/backup';
import { readConfig } from '../../platform/config';
import { unwatched } from '../../platform/progress';
import { withDatabase } from '../../testing/contents';
import { useMailbox, useService } from '../../testing/outside';
import { aPerson, aSchool } from '../../testing/people';
import { freshSettings, onPostgres, useServer } from '../../testing/server';
import { useProviders } from '../../testing/signOn';
import { acceptTasks } from '../control';
import { doctor } from '.';
import { judgeSpace } from './machine';

const server = useServer();
const [mailbox, providers] = [useMailbox(), useProviders()];
const expo = useService(({ headers }) => ({ status: headers.authorization === 'Bearer right' ? 200 : 401, json: {} }));
const engine = useService(({ path }) => ({
  status: 200,
  json: path === '/languages' ? [{ code: 'en' }, { code: 'es' }] : { translatedText: 'Buenos días' },
}));

/** Each subject's level, and the whole text. */
async function examined(settings) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const healthy = await doctor(async () => readConfig(settings));
  const text = log.mock.calls.join('\n');
  log.mockRestore();
  const levels = Object.fromEntries(
    [...text.matchAll(/^(ok|warn|FAIL) +([^:]+):/gm)].map(([, level, subject]) => [subject, level]),
  );
  return { healthy, levels, text };
}

const services = () => ({
  ...mailbox.settings,
  ...providers.clever.settings,
  ...providers.oidc.settings(),
  OIDC_SCHOOL_NAME: 'School',
  EXPO_PUSH_URL: expo.url,
  EXPO_ACCESS_TOKEN: 'right',
  TRANSLATE_ENGINE: 'libretranslate',
  TRANSLATE_URL: engine.url,
});
const everyService = (level: string) =>
  Object.fromEntries(
    ['Mail', 'Translation', 'Expo push', 'Sign-on with School', 'Clever'].map((name) => [name, level]),
  );

test('it follows a running server from set-up to its first backup, and to one that fails', async () => {
  onTestFinished(await acceptTasks(server.app));
  providers.oidc.allow(server.app.config.publicUrl);
  expect((await examined({ ...server.settings, ...services() })).levels).toMatchObject({
    Settings: 'ok',
    DATA_DIR: 'ok',
    Storage: 'ok',
    Database: 'ok',
    School: 'warn',
    PUBLIC_URL: 'warn',
    ...everyService('ok'),
  });
  await aPerson(server, { role: 'district_admin', districtId: (await aSchool(server)).districtId });
  expect((await examined(server.settings)).levels).toMatchObject({ Backups: 'warn', Jobs: 'ok' });
  const archive = join(server.app.config.dataDir, 'backup.tar');
  // The command goes by the real time.
  server.clock.set(new Date().toISOString());
  await backUpToFile(server.app, archive, unwatched);
  rmSync(archive);
  expect((await examined(server.settings)).levels.Backups).toBe('ok');
  await expect(backUpToFile(server.app, join(archive, 'a.tar'), unwatched)).rejects.toThrow('There is no folder');
  expect((await examined(server.settings)).levels.Backups).toBe('ok');

  mkdirSync(`${archive}.partial`);
  server.clock.advance(1_000);
  await expect(backUpToFile(server.app, archive, unwatched)).rejects.toThrow('backup failed');
  const { levels, text } = await examined(server.settings);
  expect(levels.Backups).toBe('FAIL');
  expect(text).not.toContain('Make room');
});

test.runIf(onPostgres)('it fails a Postgres that lacks an extension, before the first start does', async () => {
  const settings = await freshSettings();
  onTestFinished(() => rmSync(settings.DATA_DIR, { recursive: true }));
  expect((await examined(settings)).levels.Database).toBe('ok');
  await withDatabase(settings, (query) =>
    query(`
      create view pg_available_extensions as select * from pg_available_extensions where name <> 'pg_trgm';
      alter database ${settings.DATABASE_URL.split('/').at(-1)} set search_path = public, pg_catalog`),
  );
  expect((await examined(settings)).text).toMatch(/FAIL +Database: .*pg_trgm/);
});

test('it names the setting to mend for all that is broken, shows no password, and makes nothing', async () => {
  const closed = `127.0.0.1:${await freePort()}`;
  const DATA_DIR = join(server.app.config.dataDir, 'absent');
  const { healthy, levels, text } = await examined({
    ...services(),
    DATA_DIR,
    NIGHTLY_BACKUPS: '7',
    BACKUP_DIR: '/dev/null/backups',
    DATABASE_URL: `postgres://user:hunter2@${closed}/school`,
    SMTP_URL: `smtp://user:hunter2@${closed}`,
    TRANSLATE_URL: `http://${closed}`,
    OIDC_SCHOOL_ISSUER: `http://${closed}`,
    CLEVER_CLIENT_SECRET: 'hunter2',
    EXPO_ACCESS_TOKEN: 'hunter2',
  });
  expect(levels).toMatchObject({ Database: 'FAIL', BACKUP_DIR: 'FAIL', ...everyService('FAIL') });
  for (const name of [
    'DATABASE_URL',
    'SMTP_URL',
    'TRANSLATE_URL',
    'OIDC_SCHOOL_ISSUER',
    'CLEVER_CLIENT_SECRET',
    'EXPO_ACCESS_TOKEN',
  ])
    expect(text).toMatch(new RegExp(`^ +Check .*${name}`, 'm'));
  expect([healthy, text.includes('hunter2'), existsSync(DATA_DIR)]).toEqual([false, false, false]);
  expect((await examined({ PORT: 'eighty' })).text).toMatch(/FAIL +Settings: PORT must be/);
});

test('little disk space is a warning, and hardly any a failure', () => {
  expect([50e9, 1e9, 50e6].map((free) => judgeSpace('/data', free).level)).toEqual(['ok', 'warn', 'FAIL']);
});
