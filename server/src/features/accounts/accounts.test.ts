import { randomUUID } from 'node:crypto';
import { ACCOUNT_HEADER } from '@classroom/contract/api';
import { CLOSE_SIGNED_OUT } from '@classroom/contract/live';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../platform/clock';
import { aClass, aPerson, join, PASSWORD, signedIn } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { listen } from '../../testing/socket';
import { resetFromCommandLine } from './resets';

const server = useServer();
const SIGNED_OUT = { error: 'signed_out' };

const signUp = (body) =>
  server.anonymous('POST /api/accounts', { body: { name: 'Dana', password: PASSWORD, ...body } });
const signIn = (identifier, password = PASSWORD) =>
  server.anonymous('POST /api/sessions', { body: { identifier, password } });
const resetToken = async ({ identifier }) => (await resetFromCommandLine(server.app, identifier)).split('/reset/')[1];

test('signing up makes a parent and nothing else, with a hashed password and a signed token', async () => {
  const { token } = await signUp({ identifier: ' Dana@Example.org ', language: 'es' });
  const me = await server.as(token)('GET /api/me');
  expect(me).toMatchObject({ email: 'dana@example.org', roles: ['parent'], language: 'es', classes: [] });
  expect(decodeJwt(token)).toMatchObject({ sub: me.id, role: 'parent' });
  const stored = await server.app.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', me.id)
    .executeTakeFirst();
  expect(stored.passwordHash).toMatch(/^\$argon2id\$/);

  expect(await refusalOf(signUp({ identifier: 'sly', role: 'teacher' }))).toMatchObject({ error: 'invalid' });
  expect((await refusalOf(signUp({ identifier: 'DANA@example.org' }))).fields).toEqual({
    identifier: { problem: 'identifier_taken' },
  });
});

test('a username works in place of an email, however its case and accents are typed', async () => {
  await signUp({ identifier: 'José', password: 'contraseña larga' });
  const { token } = await signIn(' JOSÉ'.normalize('NFD'), 'contraseña larga'.normalize('NFD'));
  expect(await server.as(token)('GET /api/me')).toMatchObject({ username: 'josé', email: null });
});

test('each bad field is named, with its limit', async () => {
  expect((await refusalOf(signUp({ name: ' ', identifier: 'a@b', password: 'short' }))).fields).toEqual({
    name: { problem: 'required' },
    identifier: { problem: 'malformed' },
    password: { problem: 'too_short', limit: 10 },
  });
});

test('a name is one visible line', async () => {
  const { api } = await aPerson(server);
  const rename = (name) => api('PATCH /api/me', { body: { name } });
  expect((await rename(' \u202eRosa \n Reyes ')).name).toBe('Rosa Reyes');
  expect((await rename('علی\u200cرضا')).name).toBe('علی\u200cرضا');
  expect((await refusalOf(rename('\u200b'))).fields).toEqual({ name: { problem: 'malformed' } });
});

test('a wrong password and an unknown account get the same answer', async () => {
  const { identifier } = await aPerson(server);
  expect(await refusalOf(signIn(identifier, 'wrong'))).toEqual({ error: 'wrong_credentials' });
  expect(await refusalOf(signIn('nobody'))).toEqual({ error: 'wrong_credentials' });
});

test('guesses are throttled for the account, parallel ones too, and the lock lifts by itself', async () => {
  const [victim, neighbour] = [await aPerson(server), await aPerson(server)];
  const guesses = await Promise.all(Array.from({ length: 15 }, () => refusalOf(signIn(victim.identifier, 'guess'))));
  expect(guesses.filter(({ error }) => error === 'wrong_credentials')).toHaveLength(10);
  expect(await refusalOf(signIn(victim.identifier.toUpperCase()))).toMatchObject({ error: 'too_many_attempts' });
  await signIn(neighbour.identifier);

  server.clock.advance(10 * MINUTE);
  for (let time = 0; time < 12; time++) await signIn(victim.identifier);
});

test('a token with another role or no signature is refused', async () => {
  const { token } = await aPerson(server);
  const claims = { ...decodeJwt(token), role: 'district_admin' };
  const [header, , signature] = token.split('.');
  const altered = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.${signature}`;
  for (const forged of [altered, new UnsecuredJWT(decodeJwt(token)).encode(), 'nonsense']) {
    expect(await refusalOf(server.as(forged)('GET /api/me'))).toEqual(SIGNED_OUT);
  }
});

test("signing out ends that device's token and socket, and leaves the others", async () => {
  const phone = await aPerson(server);
  const laptop = await signedIn(server, phone);
  const [phoneSocket, laptopSocket] = [await listen(server, phone), await listen(server, laptop)];
  await phone.api('DELETE /api/sessions/current');

  expect(await phoneSocket.closed).toBe(CLOSE_SIGNED_OUT);
  expect(await refusalOf(phone.api('GET /api/me'))).toEqual(SIGNED_OUT);
  expect(await (await listen(server, phone)).closed).toBe(CLOSE_SIGNED_OUT);
  expect(await laptopSocket.heard('access')).toHaveLength(1);
});

test('changing the password needs the old one, and signs out every other device', async () => {
  const phone = await aPerson(server);
  const laptop = await signedIn(server, phone);
  const change = (currentPassword) =>
    phone.api('PUT /api/me/password', { body: { currentPassword, newPassword: 'a brand new one' } });
  expect((await refusalOf(change('wrong'))).fields).toEqual({ currentPassword: { problem: 'wrong_password' } });

  await change(PASSWORD);
  await phone.api('GET /api/me');
  expect(await refusalOf(laptop.api('GET /api/me'))).toEqual(SIGNED_OUT);
  expect(await refusalOf(signIn(phone.identifier))).toEqual({ error: 'wrong_credentials' });
  await signIn(phone.identifier, 'a brand new one');
});

test('a reset link works once, lifts a lock-out, signs out everywhere and is audited', async () => {
  const person = await aPerson(server);
  for (let time = 0; time < 11; time++) await refusalOf(signIn(person.identifier, 'forgot'));
  const [replaced, token] = [await resetToken(person), await resetToken(person)];
  const complete = (link) =>
    server.anonymous('POST /api/password-resets/complete', { body: { token: link, password: 'remembered now' } });

  expect(await refusalOf(complete(replaced))).toEqual({ error: 'link_invalid' });
  const attempts = await Promise.allSettled([complete(token), complete(token)]);
  expect(attempts.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await refusalOf(person.api('GET /api/me'))).toEqual(SIGNED_OUT);
  await signIn(person.identifier, 'remembered now');

  const entries = await server.app.db
    .selectFrom('auditEntries')
    .select('action')
    .where('subjectId', '=', person.id)
    .orderBy('id')
    .execute();
  expect(entries.map(({ action }) => action)).toEqual([
    'password_reset_issued',
    'password_reset_issued',
    'password_reset',
  ]);
});

test('a reset link lapses after a day', async () => {
  const token = await resetToken(await aPerson(server));
  server.clock.advance(DAY);
  expect(await refusalOf(server.anonymous('POST /api/password-resets/preview', { body: { token } }))).toEqual({
    error: 'link_invalid',
  });
});

test('one login is a teacher and a parent, and sees in each role only what that role may', async () => {
  const own = await aClass(server);
  const colleagues = await aClass(server, { school: own });
  await join(own.teacher, colleagues);

  expect(await own.teacher.api('GET /api/me')).toMatchObject({
    roles: ['teacher', 'parent'],
    classes: [{ id: own.classId }],
  });
  const asParent = server.as(
    (await own.teacher.api('PUT /api/sessions/current/role', { body: { role: 'parent' } })).token,
  );
  expect(await asParent('GET /api/me')).toMatchObject({ classes: [{ id: colleagues.classId }], can: { post: false } });
  expect(await refusalOf(asParent('GET /api/classes/:classId', { params: { classId: own.classId } }))).toEqual(
    NOT_FOUND,
  );
});

test('a token stops working when its membership ends', async () => {
  const { teacher } = await aClass(server);
  await server.app.db
    .updateTable('memberships')
    .set({ endedAt: server.clock.now() })
    .where('userId', '=', teacher.id)
    .execute();
  expect(await refusalOf(teacher.api('GET /api/me'))).toEqual(SIGNED_OUT);
});

test('a login lasts while it is used, and lapses after 90 idle days', async () => {
  const { api } = await aPerson(server);
  for (const _ of [1, 2]) {
    server.clock.advance(89 * DAY);
    await api('GET /api/me');
  }
  server.clock.advance(90 * DAY);
  expect(await refusalOf(api('GET /api/me'))).toEqual(SIGNED_OUT);
});

test("a browser's cookie is HttpOnly, and serves neither another site nor a tab that expects another account", async () => {
  const { identifier } = await aPerson(server);
  const headers = { 'content-type': 'application/json' };
  const reply = await fetch(`${server.url}/api/sessions`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ identifier, password: PASSWORD }),
  });
  expect(reply.headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Lax/);

  const cookie = reply.headers.get('set-cookie').split(';')[0];
  const rename = async (more) =>
    (
      await fetch(`${server.url}/api/me`, {
        method: 'PATCH',
        headers: { ...headers, cookie, ...more },
        body: '{"name":"New"}',
      })
    ).status;
  expect(await rename({ origin: server.url })).toBe(200);
  expect(await rename({ origin: 'https://elsewhere.example' })).toBe(403);
  expect(await rename({ origin: 'null' })).toBe(403);
  expect(await rename({ [ACCOUNT_HEADER]: randomUUID() })).toBe(401);
});
