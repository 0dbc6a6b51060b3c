import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { symbols } from 'pino';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { exported } from '../../testing/exports';
import { aPerson } from '../../testing/people';
import { startOidc } from '../../testing/providers';
import { outcome } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { answerTo, beginLinking, signOnWith, useAppleKey, useProviders } from '../../testing/signOn';
import { tablesHolding } from '../../testing/stored';

const teamKey = useAppleKey();
const providers = useProviders();
let apple: Awaited<ReturnType<typeof startOidc>>;
beforeAll(async () => {
  apple = await startOidc({ acceptsSecret: (secret) => teamKey.hasSigned(secret, apple.url) });
  return apple.stop;
});
const server = useServer(() => ({ ...teamKey.settings(apple.url), ...providers.oidc.settings('GOOGLE') }));
beforeAll(() => {
  for (const service of [apple, providers.oidc]) service.allow(server.app.config.publicUrl);
});
beforeEach(() => {
  apple.person = { sub: randomUUID(), email: `${randomUUID()}@relay.example` };
});

const deleteAccount = (api) => api('POST /api/me/deletion', { body: {} });

async function unlink(api) {
  const [{ id: identityId }] = (await api('GET /api/me/identities')).items;
  return outcome(api('DELETE /api/me/identities/:identityId', { params: { identityId } }));
}

async function isLatestTokenValid(): Promise<boolean> {
  await server.settle();
  return apple.isValid(apple.refreshTokens.at(-1));
}

async function retryJobs(): Promise<void> {
  await sql`update pgboss.job set start_after = now() where state = 'retry'`.execute(server.app.db);
  await server.settle();
}

async function deleteDuringOutage(api): Promise<void> {
  apple.isDown = true;
  await deleteAccount(api);
  await server.settle();
  apple.isDown = false;
}

test("deleting an account revokes the token of its latest sign-in with Apple, and nobody else's", async () => {
  await signOnWith(server, 'apple');
  const strangers = apple.refreshTokens.at(-1);
  apple.person = { sub: randomUUID() };
  await signOnWith(server, 'apple');
  const api = await signOnWith(server, 'apple');
  expect(await isLatestTokenValid()).toBe(true);
  await deleteAccount(api);
  expect([await isLatestTokenValid(), await apple.isValid(strangers)]).toEqual([false, true]);
  expect(await tablesHolding(server, ...apple.refreshTokens.slice(-2))).toEqual([]);
  expect((await sql`select from pgboss.job where name = 'revoke-sign-on'`.execute(server.app.db)).rows).toEqual([]);
});

test('unlinking revokes, unless it is refused', async () => {
  const owner = await aPerson(server);
  await owner.api('POST /api/me/identities', { body: await answerTo(beginLinking(owner, 'apple')) });
  expect([await unlink(owner.api), await isLatestTokenValid()]).toEqual(['allowed', false]);
  expect([await unlink(await signOnWith(server, 'apple')), await isLatestTokenValid()]).toEqual(['last_way_in', true]);
});

test("only Apple's token is kept, and it is in no reply, export or log", async () => {
  await signOnWith(server, 'google');
  expect(providers.oidc.refreshTokens).toHaveLength(1);
  expect(await tablesHolding(server, ...providers.oidc.refreshTokens)).toEqual([]);

  const api = await signOnWith(server, 'apple');
  const token = apple.refreshTokens.at(-1);
  expect(await tablesHolding(server, token)).toEqual(['identities']);
  for (const shown of [
    JSON.stringify(await api('GET /api/me/identities')),
    (await exported({ api }, 'POST /api/me/exports')).text,
  ]) {
    expect(shown).toContain(apple.person.email);
    expect(shown).not.toContain(token);
  }

  const log = vi.spyOn(server.app.log[symbols.streamSym], 'write').mockReturnValue(true);
  server.app.log.level = 'debug';
  await deleteDuringOutage(api);
  server.app.log.level = 'error';
  expect(log.mock.calls.join()).toContain('revoke-sign-on');
  expect(log.mock.calls.join()).not.toContain(token);
  log.mockRestore();
});

test('a revocation that is still waiting is dropped for someone who has signed in with Apple again', async () => {
  await deleteDuringOutage(await signOnWith(server, 'apple'));
  const first = apple.refreshTokens.at(-1);
  await signOnWith(server, 'apple');
  await retryJobs();
  expect(await apple.isValid(first)).toBe(true);
});

test('an outage at Apple stops no deletion, and the revocation outlasts a restart', async () => {
  const api = await signOnWith(server, 'apple');
  await deleteDuringOutage(api);
  expect([await outcome(api('GET /api/me')), await isLatestTokenValid()]).toEqual(['signed_out', true]);
  await server.restart();
  await retryJobs();
  expect(await isLatestTokenValid()).toBe(false);
});
