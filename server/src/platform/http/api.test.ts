import { randomUUID } from 'node:crypto';
import { endpoints } from '@classroom/contract/endpoints';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accessRows } from '../../testing/accessRows';
import { buildWorld } from '../../testing/accessTable';
import { useServerWithEveryService } from '../../testing/everyService';
import { aPerson, signedIn } from '../../testing/people';

const server = useServerWithEveryService();

function request(token, method, path, body?) {
  const headers = {
    authorization: `Bearer ${token}`,
    ...(body !== undefined && { 'content-type': 'application/json' }),
  };
  return fetch(server.url + path, { method, headers, body });
}

test('the OpenAPI document holds every endpoint, with its security', async () => {
  const { paths } = await server.anonymous('GET /api/openapi.json');
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const [method, path] = name.split(' ');
    const { security } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(security.length === 0, name).toBe(endpoint.public === true);
  }
  const { schema } = paths['/api/stories'].post.requestBody.content['application/json'];
  expect(schema.properties.text).toMatchObject({ type: 'string', maxLength: 5000 });
});

test.each([
  ['broken JSON', '{"name":', 400, { error: 'invalid' }],
  ['an undeclared key', '{"passwordHash":"x"}', 400, { fields: { passwordHash: { problem: 'malformed' } } }],
  ['endless nesting', `{"name":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 400, { error: 'invalid' }],
  ['a NUL', '{"name":"a\\u0000"}', 400, { fields: { name: { problem: 'malformed' } } }],
  ['half a surrogate pair', '{"name":"a\\ud800"}', 400, { fields: { name: { problem: 'malformed' } } }],
  [
    'a body over 1 MB',
    JSON.stringify({ name: 'x'.repeat(1024 * 1024) }),
    413,
    { error: 'too_large', limit: 1024 * 1024 },
  ],
])('%s is refused clearly', async (_name, body, status, refusal) => {
  const reply = await request((await aPerson(server)).token, 'PATCH', '/api/me', body);
  expect([reply.status, await reply.json()]).toMatchObject([status, refusal]);
});

test('an unknown address and a malformed id are not found', async () => {
  const { token } = await aPerson(server);
  for (const path of [
    '/api/nothing',
    '/api/stories/1%27--',
    '/api/stories/%E0%',
    `/api/stories/${'a'.repeat(200)}`,
    `/api/stories/${randomUUID()}`,
  ]) {
    expect(await (await request(token, 'GET', path)).json()).toEqual({ error: 'not_found' });
  }
});

const awkward = [
  null,
  '',
  ' ',
  '\0',
  '\ud800',
  "'; --",
  -1,
  0,
  1.5,
  2 ** 31,
  1e308,
  true,
  [],
  {},
  [null],
  '9999-99-99',
  '0000-01-01',
  randomUUID(),
];

test('no endpoint fails on a good request with one field spoiled', { timeout: 900_000 }, async () => {
  for (const [name, { allowed, input }] of accessRows) {
    if (!input) continue;
    const world = await buildWorld(server);
    const caller =
      allowed[0] === 'anonymous' ? { api: server.anonymous } : await signedIn(server, world.people[allowed[0]]);
    const good = await input(world, caller);
    const fields = ['params', 'query', 'body'].flatMap((part) => {
      const declared = endpoints[name][part]?.in.props?.map(({ key }) => key) ?? [];
      return [...new Set([...Object.keys(good[part] ?? {}), ...declared])].map((key) => [part, key]);
    });
    if (fields.length === 0) continue;

    const spoiled = fc.tuple(fc.constantFrom(...fields), fc.constantFrom(...awkward));
    for (const [[part, key], value] of fc.sample(spoiled, { seed: 7, numRuns: 8 * fields.length })) {
      // Half a surrogate pair cannot be put in an address.
      if (part === 'params' && value === '\ud800') continue;
      const outcome = await caller
        .api(name, { ...good, [part]: { ...good[part], [key]: value } })
        .catch((error) => error);
      if (outcome instanceof Error) expect(outcome.status, `${name} ${key}=${JSON.stringify(value)}`).toBeLessThan(500);
    }
  }
});
