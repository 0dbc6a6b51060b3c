import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jwtVerify } from 'jose';
import { TOTP } from 'otpauth';
import { afterAll, beforeAll } from 'vitest';
import { PASSWORD } from './people';
import { browse, startClever, startOidc } from './providers';
import type { TestServer } from './server';

export const providers = { clever: undefined, oidc: undefined };

/** Starts both for one test file. Call it before `useServer`, and `oidc.allow` after. */
export function useProviders(): typeof providers {
  beforeAll(async () => {
    const { clever, oidc } = Object.assign(providers, { clever: await startClever(), oidc: await startOidc() });
    return () => {
      clever.stop();
      oidc.stop();
    };
  });
  return providers;
}

/** A team's key for Sign in with Apple, for one test file. */
export function useAppleKey() {
  const folder = mkdtempSync(join(tmpdir(), 'classroom-apple-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(join(folder, 'key.p8'), privateKey.export({ type: 'pkcs8', format: 'pem' }));
  return {
    settings: (issuer: string) => ({
      OIDC_APPLE_CLIENT_ID: 'classroom',
      OIDC_APPLE_ISSUER: issuer,
      OIDC_APPLE_TEAM_ID: 'TEAM',
      OIDC_APPLE_KEY_ID: 'KEY',
      OIDC_APPLE_KEY_FILE: join(folder, 'key.p8'),
    }),
    hasSigned: (secret: string, audience: string): Promise<boolean> =>
      jwtVerify(secret, publicKey, { issuer: 'TEAM', subject: 'classroom', audience }).then(
        ({ protectedHeader }) => protectedHeader.kid === 'KEY',
        () => false,
      ),
  };
}

/** The body that finishes a sign-on which `starting` began. */
export async function answerTo(starting: Promise<{ url: string; secret: string }>) {
  const { url, secret } = await starting;
  return { answer: (await browse(url)).answer, secret };
}

export const begin = (server: TestServer, provider: string, client = 'web') =>
  server.anonymous('POST /api/sign-on/:provider/start', { params: { provider }, body: { client } });

export const beginLinking = ({ api }, provider: string, password = PASSWORD) =>
  api('POST /api/me/identities/:provider/start', { params: { provider }, body: { client: 'web', password } });

export async function signOnWith(server: TestServer, provider: string) {
  return server.as(
    (await server.anonymous('POST /api/sign-on/finish', { body: await answerTo(begin(server, provider)) })).token,
  );
}

export const codeFor = (server: TestServer, secret: string, steps = 0): string =>
  new TOTP({ secret }).generate({ timestamp: Date.parse(server.clock.now()) + steps * 30_000 });

export async function turnOnSecondFactor(server: TestServer, { api }) {
  const { secret } = await api('POST /api/me/second-factor', { body: { password: PASSWORD } });
  return { secret, ...(await api('POST /api/me/second-factor/confirm', { body: { code: codeFor(server, secret) } })) };
}

/** Gives any account a confirmed factor, as if it had once been staff. */
export async function withFactor(server: TestServer, person) {
  const secret = 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP';
  await server.app.db.insertInto('secondFactors').values({ userId: person.id, secret, confirmed: true }).execute();
  return { body: { code: codeFor(server, secret) } };
}
