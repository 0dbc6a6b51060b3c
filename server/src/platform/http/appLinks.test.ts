import { describe, expect, test } from 'vitest';
import { useServer } from '../../testing/server';
import { readConfig } from '../config';

const FINGERPRINT = Array(32).fill('A1').join(':');
const settings = { APP_ID: 'org.example.classroom', APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: FINGERPRINT };
const read = (server, file) => fetch(`${server.url}/.well-known/${file}`, { redirect: 'error' });

describe('with the builds named', () => {
  const server = useServer(() => settings);

  test('iOS is told to open join links in the app, and neither sign-on nor the API', async () => {
    const response = await read(server, 'apple-app-site-association');
    expect(response.headers.get('content-type')).toMatch(/^application\/json/);
    const [{ appIDs, components }] = (await response.json()).applinks.details;
    expect(appIDs).toEqual(['ABCDE12345.org.example.classroom']);
    const opens = (path) => components.some((each) => path.startsWith(each['/'].replace(/\*$/, '')));
    const paths = ['/join/ABC234', '/reset/token', '/', '/sign-on', '/setup/token', '/api/unsubscribe/a/b'];
    expect(paths.filter(opens)).toEqual(['/join/ABC234', '/reset/token']);
  });

  test('Android is told the package and its certificate', async () => {
    expect(await (await read(server, 'assetlinks.json')).json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: settings.APP_ID, sha256_cert_fingerprints: [FINGERPRINT] },
      },
    ]);
  });
});

describe('with none named', () => {
  const server = useServer();

  test.each(['apple-app-site-association', 'assetlinks.json'])('there is no %s', async (file) => {
    expect((await read(server, file)).status).toBe(404);
  });
});

test.each(Object.keys(settings))('a mistyped %s stops the server, and is named', (name) => {
  expect(() => readConfig({ ...settings, [name]: 'oops' })).toThrow(name);
});
