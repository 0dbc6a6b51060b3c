import { CLOSE_SIGNED_OUT } from '@classroom/contract/live';
import { expect, test } from 'vitest';
import { MINUTE } from '../../platform/clock';
import { aThread, send } from '../../testing/content';
import { aClass, PASSWORD } from '../../testing/people';
import { outcome } from '../../testing/refusal';
import { aDistrict, tokenIn } from '../../testing/rosters';
import { useServer } from '../../testing/server';
import { codeFor, turnOnSecondFactor } from '../../testing/signOn';
import { listen } from '../../testing/socket';
import { createResetLink } from '../accounts/resets';

const server = useServer();
const tokenFor = async ({ identifier }) =>
  (await server.anonymous('POST /api/sessions', { body: { identifier, password: PASSWORD } })).token;
const give = (api, code) => outcome(api('POST /api/sessions/current/second-factor', { body: { code } }));

test('a password alone opens nothing, and each code works once', async () => {
  const { principal } = await aDistrict(server);
  const earlier = server.as(await tokenFor(principal));
  const { secret, recoveryCodes } = await turnOnSecondFactor(server, principal);
  expect([await outcome(earlier('GET /api/me')), recoveryCodes.length]).toEqual(['signed_out', 10]);

  const token = await tokenFor(principal);
  const api = server.as(token);
  for (const name of ['GET /api/me', 'GET /api/staff']) expect(await outcome(api(name))).toBe('second_factor_needed');
  expect(await (await listen(server, { token })).closed).toBe(CLOSE_SIGNED_OUT);
  server.clock.advance(2 * MINUTE);
  const code = codeFor(server, secret, 1);
  expect([
    await give(api, codeFor(server, secret, 3)),
    await give(api, `${code.slice(0, 3)} ${code.slice(3)}`),
    await outcome(api('GET /api/me')),
  ]).toEqual(['wrong_code', 'allowed', 'allowed']);

  const next = server.as(await tokenFor(principal));
  const typed = recoveryCodes[0].toLowerCase();
  expect([
    await give(next, code),
    await give(next, typed),
    await give(server.as(await tokenFor(principal)), typed),
  ]).toEqual(['wrong_code', 'allowed', 'wrong_code']);
});

test('a password alone sends no message', async () => {
  const { teacher, parent } = await aClass(server);
  const threadId = await aThread(teacher, parent);
  await turnOnSecondFactor(server, teacher);
  const halfIn = { api: server.as(await tokenFor(teacher)) };
  expect(await outcome(send(halfIn, threadId, 'Hello'))).toBe('second_factor_needed');
  expect(await send(teacher, threadId, 'Hello')).toMatchObject({ seq: 1 });
});

test('a factor that is on cannot be replaced without turning it off', async () => {
  const { principal } = await aDistrict(server);
  await turnOnSecondFactor(server, principal);
  expect(await outcome(turnOnSecondFactor(server, principal))).toBe('second_factor_on');
});

test('guessing is throttled across logins', async () => {
  const { principal } = await aDistrict(server);
  const { secret } = await turnOnSecondFactor(server, principal);
  const api = server.as(await tokenFor(principal));
  for (let tries = 0; tries < 10; tries++) await give(api, 'wrong');
  expect(await give(server.as(await tokenFor(principal)), codeFor(server, secret, 1))).toBe('too_many_attempts');
});

test('a mailed reset keeps the second factor, and one from the rank above removes it', async () => {
  const { admin, principal } = await aDistrict(server);
  await turnOnSecondFactor(server, principal);
  const meAfter = async (token) =>
    outcome(
      server.as(
        (await server.anonymous('POST /api/password-resets/complete', { body: { token, password: PASSWORD } })).token,
      )('GET /api/me'),
    );
  const mailed = await server.app.write((change) =>
    createResetLink(change, principal.id, principal.id, { mailedTo: principal.identifier }),
  );
  expect(await meAfter(mailed.split('/').at(-1))).toBe('second_factor_needed');
  const { link } = await admin.api('POST /api/users/:userId/reset-slips', { params: { userId: principal.id } });
  expect(await meAfter(tokenIn(link))).toBe('allowed');
});

test('a district can require it of admins and principals, who can then only turn it on', async () => {
  const { admin, principal } = await aDistrict(server);
  const require = () => outcome(admin.api('PUT /api/district/second-factor', { body: { required: true } }));
  expect(await require()).toBe('second_factor_first');
  await turnOnSecondFactor(server, admin);
  expect([await require(), await outcome(principal.api('GET /api/students'))]).toEqual([
    'allowed',
    'second_factor_required',
  ]);
  expect((await principal.api('GET /api/me')).secondFactor).toEqual({ on: false, required: true });

  const { recoveryCodes } = await turnOnSecondFactor(server, principal);
  const turnOff = () => outcome(principal.api('POST /api/me/second-factor/off', { body: { code: recoveryCodes[0] } }));
  expect([await outcome(principal.api('GET /api/students')), await turnOff()]).toEqual([
    'allowed',
    'second_factor_required',
  ]);
  await admin.api('PUT /api/district/second-factor', { body: { required: false } });
  expect([await turnOff(), await outcome(server.as(await tokenFor(principal))('GET /api/me'))]).toEqual([
    'allowed',
    'allowed',
  ]);
});
