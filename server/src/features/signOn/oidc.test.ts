import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { exportJWK, SignJWT } from 'jose';
import { beforeAll, expect, test } from 'vitest';
import { MINUTE } from '../../platform/clock';
import { readConfig } from '../../platform/config';
import { useService } from '../../testing/outside';
import { aPerson, PASSWORD } from '../../testing/people';
import { browse } from '../../testing/providers';
import { outcome } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { answerTo, begin, beginLinking, signOnWith, useAppleKey, useProviders } from '../../testing/signOn';
import { setVerifiedEmail } from '../accounts/addresses';

const teamKey = useAppleKey();
const appleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** A stand-in, for Apple's departures from the standard and for tokens that no real provider would sign. */
let appleToken = { claims: {}, key: appleKey.privateKey };
const apple = useService(async ({ path, body }) => {
  if (path === '/auth/keys') return { status: 200, json: { keys: [await exportJWK(appleKey.publicKey)] } };
  if (path !== '/auth/token') {
    const at = (name) => `${apple.url}/auth/${name}`;
    const methods = ['client_secret_post'];
    return {
      status: 200,
      json: {
        issuer: apple.url,
        authorization_endpoint: at('authorize'),
        token_endpoint: at('token'),
        jwks_uri: at('keys'),
        token_endpoint_auth_methods_supported: methods,
      },
    };
  }
  const secret = new URLSearchParams(String(body)).get('client_secret');
  if (!(await teamKey.hasSigned(secret, apple.url))) return { status: 400, json: { error: 'invalid_client' } };
  const token = new SignJWT({ iss: apple.url, aud: 'classroom', ...appleToken.claims })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuedAt()
    .setExpirationTime('1m');
  return { status: 200, json: { access_token: 'a', token_type: 'Bearer', id_token: await token.sign(appleToken.key) } };
});

const providers = useProviders();
const server = useServer(() => ({
  ...Object.assign({}, ...['SCHOOL', 'GOOGLE', 'MICROSOFT'].map(providers.oidc.settings)),
  OIDC_SCHOOL_NAME: 'School login',
  ...teamKey.settings(apple.url),
}));
beforeAll(() => providers.oidc.allow(server.app.config.publicUrl));

const finish = (body) => server.anonymous('POST /api/sign-on/finish', { body });
function someone(claims = {}) {
  providers.oidc.person = {
    sub: randomUUID(),
    name: 'Sam Ortiz',
    email: `${randomUUID()}@home.example`,
    email_verified: true,
    ...claims,
  };
  return providers.oidc.person;
}

test('only configured providers are offered', async () => {
  expect((await server.anonymous('GET /api/server')).providers.map(({ name }) => name)).toEqual([
    'Apple',
    'Google',
    'Microsoft',
    'School login',
  ]);
  expect(await outcome(begin(server, 'clever'))).toBe('not_found');
  expect(() =>
    readConfig({ OIDC_OKTA_CLIENT_ID: 'a', OIDC_OKTA_NAME: 'Okta', OIDC_OKTA_ISSUER: 'http://okta.example' }),
  ).toThrow(/https/);
  expect(() => readConfig({ OIDC_GOOGLE_CLIENT_ID: 'a' })).toThrow(/OIDC_GOOGLE_CLIENT_SECRET/);
});

test('someone new becomes a parent and nothing else, and is the same person under another address', async () => {
  const { email, sub } = someone();
  const me = await (await signOnWith(server, 'school'))('GET /api/me');
  expect(me).toMatchObject({ name: 'Sam Ortiz', email, emailVerified: true, roles: ['parent'], hasPassword: false });
  someone({ sub });
  expect((await (await signOnWith(server, 'school'))('GET /api/me')).id).toBe(me.id);
});

test('a matching address joins no account', async () => {
  const holder = await aPerson(server);
  await server.app.write((change) => setVerifiedEmail(change, holder.id, holder.identifier));
  someone({ email: holder.identifier });
  expect(await outcome(signOnWith(server, 'school'))).toBe('link_in_settings');
});

test.each([
  ['school', { email_verified: false }, false],
  ['google', {}, false],
  ['google', { hd: 'home.example' }, true],
  ['microsoft', {}, false],
  ['microsoft', { xms_edov: true }, true],
])('an address from %s with %o is believed: %s', async (provider, claims, believed) => {
  const squatter = await aPerson(server);
  someone({ email: squatter.identifier, ...claims });
  const me = await (await signOnWith(server, provider))('GET /api/me');
  expect([me.id === squatter.id, me.email]).toEqual([false, believed ? squatter.identifier : null]);
});

test('an answer works once, in time, and only with the secret of the device that began', async () => {
  someone();
  const [mine, theirs, late] = [
    await answerTo(begin(server, 'school')),
    await answerTo(begin(server, 'school')),
    await answerTo(begin(server, 'school')),
  ];
  for (const secret of [theirs.secret, undefined])
    expect(await outcome(finish({ ...mine, secret }))).toBe('sign_on_expired');
  const stolenCode = mine.answer.replace(/state=[\w-]+/, /state=[\w-]+/.exec(theirs.answer)[0]);
  expect(await outcome(finish({ ...theirs, answer: stolenCode }))).toBe('sign_on_failed');
  const fresh = await answerTo(begin(server, 'school'));
  expect([await outcome(finish(fresh)), await outcome(finish(fresh))]).toEqual(['allowed', 'sign_on_expired']);
  server.clock.advance(16 * MINUTE);
  expect(await outcome(finish(late))).toBe('sign_on_expired');
});

test('the phone app gets its answer by its own scheme, and no token travels in an address', async () => {
  someone();
  const { url, secret } = await begin(server, 'school', 'app');
  expect([...new URL(url).searchParams.keys()]).toEqual(expect.arrayContaining(['state', 'nonce', 'code_challenge']));
  const { landing, answer } = await browse(url);
  expect(landing.href).toMatch(/^classroom:\/\/sign-on\?answer=/);
  expect([...new URLSearchParams(answer).keys()]).toEqual(['code', 'state', 'iss']);
  expect(await outcome(finish({ answer, secret }))).toBe('allowed');
});

test('an identity is linked with the password, to one account, and unlinked unless it is the only way in', async () => {
  const [owner, other] = [await aPerson(server), await aPerson(server)];
  const link = async (who) => who.api('POST /api/me/identities', { body: await answerTo(beginLinking(who, 'school')) });
  const unlink = async (api) =>
    api('DELETE /api/me/identities/:identityId', {
      params: { identityId: (await api('GET /api/me/identities')).items[0].id },
    });
  const { email } = someone();
  expect(await outcome(beginLinking(owner, 'school', `not ${PASSWORD}`))).toBe('wrong_password');
  expect(await outcome(finish(await answerTo(beginLinking(owner, 'school'))))).toBe('sign_on_expired');
  await link(owner);
  expect((await owner.api('GET /api/me/identities')).items).toMatchObject([{ provider: 'school', label: email }]);
  expect([(await (await signOnWith(server, 'school'))('GET /api/me')).id, await outcome(link(other))]).toEqual([
    owner.id,
    'identity_taken',
  ]);

  await unlink(owner.api);
  const passwordless = await signOnWith(server, 'school');
  expect(await outcome(unlink(passwordless))).toBe('last_way_in');
  server.clock.advance(11 * MINUTE);
  const setPassword = (api) => outcome(api('PUT /api/me/password', { body: { newPassword: PASSWORD } }));
  expect([await setPassword(passwordless), await setPassword(await signOnWith(server, 'school'))]).toEqual([
    'sign_in_again',
    'allowed',
  ]);
});

test.each([
  ['google', 'form'],
  ['microsoft', 'form'],
  ['school', 'header'],
])("%s gets the client's secret in the %s", async (provider, place) => {
  someone();
  await signOnWith(server, provider);
  expect(providers.oidc.secretIn).toBe(place);
});

async function withApple(claims, key = appleKey.privateKey) {
  const { url, secret } = await begin(server, 'apple');
  const asked = new URL(url).searchParams;
  expect(asked.get('response_mode')).toBe('form_post');
  appleToken = { key, claims: { sub: randomUUID(), nonce: asked.get('nonce'), ...claims } };
  const body = new URLSearchParams({
    code: 'c',
    state: asked.get('state'),
    user: '{"name":{"firstName":"Ada","lastName":"Li"}}',
  });
  const posted = await fetch(`${server.url}/api/sign-on/apple/callback`, {
    method: 'POST',
    body,
    redirect: 'manual',
    headers: { origin: 'https://appleid.apple.com' },
  });
  const { token } = await finish({
    answer: new URL(posted.headers.get('location')).searchParams.get('answer'),
    secret,
  });
  return server.as(token)('GET /api/me');
}

test("Apple's form post, signed client secret, one-time name and quoted booleans are understood", async () => {
  expect(await withApple({ email: 'ada@relay.example', email_verified: 'false' })).toMatchObject({
    name: 'Ada Li',
    email: null,
  });
  expect(await withApple({ email: 'ada@relay.example', email_verified: 'true' })).toMatchObject({
    email: 'ada@relay.example',
  });
});

test('a token with another nonce, audience, issuer or key is refused', async () => {
  const otherKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
  for (const wrong of [[{ nonce: 'other' }], [{ aud: 'other' }], [{ iss: 'https://other.example' }], [{}, otherKey]]) {
    expect(await outcome(withApple(...wrong))).toBe('sign_on_failed');
  }
});
