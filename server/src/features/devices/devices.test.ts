import { createApi } from '@classroom/contract/api';
import { CLOSE_SIGNED_OUT } from '@classroom/contract/live';
import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { aPerson, PASSWORD } from '../../testing/people';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';

const server = useServer();
const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0';

async function signInFrom({ identifier }, agent) {
  const api = createApi(() => ({ baseUrl: server.url, headers: { 'user-agent': agent } }));
  const { token } = await api('POST /api/sessions', { body: { identifier, password: PASSWORD } });
  return { token, api: server.as(token) };
}

test('devices are listed by name and last use, and signing one out closes its socket', async () => {
  const person = await aPerson(server);
  const [laptop, phone] = [await signInFrom(person, FIREFOX), await signInFrom(person, 'okhttp/4.12.0')];
  await signInFrom(person, 'Call 555 0100 for help/1.0 (x)');
  server.clock.advance(3 * DAY);
  await phone.api('GET /api/me');
  const { items } = await laptop.api('GET /api/me/devices');
  expect(items.map(({ name, current }) => [name, current])).toEqual([
    ['Firefox · Windows', true],
    ['Android', false],
    ['', false],
    ['', false],
  ]);
  expect(Math.round((Date.parse(items[1].lastUsedAt) - Date.parse(items[1].signedInAt)) / DAY)).toBe(3);

  const { closed } = await listen(server, phone);
  await laptop.api('DELETE /api/me/devices/:deviceId', { params: { deviceId: items[1].id } });
  expect(await closed).toBe(CLOSE_SIGNED_OUT);
  await person.api('GET /api/me');
  await laptop.api('DELETE /api/me/devices');
  expect(await refusalOf(person.api('GET /api/me'))).toEqual({ error: 'signed_out' });
  expect((await laptop.api('GET /api/me/devices')).items).toHaveLength(1);
});
