import { ApiError } from '@classroom/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../../platform/app';
import { hashToken } from '../../platform/auth/oneTimeLinks';
import { readCookie, setCookie } from '../../platform/auth/requests';
import { perAddress, spend } from '../../platform/auth/throttle';
import { after, MINUTE } from '../../platform/clock';
import { notFound } from '../../platform/http/route';
import { randomToken } from '../../platform/secrets';
import { cleverProvider } from './clever';
import { oidcProvider } from './oidc';
import type { Identity, Provider } from './provider';

// The provider's answer reaches the server, which hands it on to the app. The app returns it with the secret that it
// got at the start, and only then is the code exchanged. So no token travels in an address, an answer is of no use on
// another device, and a callback that arrives twice does no harm.

const LIFETIME = 15 * MINUTE;
const COOKIE = 'classroom_sign_on';
/** All that the app needs of an answer. */
const PASSED_ON = ['code', 'state', 'iss', 'error', 'user'];

type Exchange = { app: App; request: FastifyRequest; reply: FastifyReply };

const providers = new WeakMap<App, Provider[]>();

export function providersOf(app: App): Provider[] {
  const { clever, oidc } = app.config;
  const known = providers.get(app) ?? [...(clever ? [cleverProvider(clever)] : []), ...oidc.map(oidcProvider)];
  providers.set(app, known);
  return known;
}

function providerNamed(app: App, id: string): Provider {
  const provider = providersOf(app).find((each) => each.id === id);
  if (!provider) throw notFound();
  return provider;
}

const redirectUriOf = ({ config }: App, providerId: string): string =>
  `${config.publicUrl}/api/sign-on/${providerId}/callback`;

function failure(app: App, provider: Provider): (error: unknown) => never {
  return (error) => {
    // The error's own fields may hold tokens and claims.
    app.log.warn({ provider: provider.id, reason: String(error) }, 'a sign-on failed');
    throw new ApiError('sign_on_failed');
  };
}

export async function startAttempt(
  { app, request, reply }: Exchange,
  providerId: string,
  client: 'web' | 'app',
  loginId: string | null = null,
): Promise<{ url: string; secret: string }> {
  const provider = providerNamed(app, providerId);
  await spend(app, perAddress('sign-on', request.ip));
  const [secret, checks] = [
    randomToken(),
    { state: randomToken(), nonce: randomToken(), codeVerifier: randomToken() + randomToken() },
  ];
  const url = await provider
    .authorizationUrl({ ...checks, redirectUri: redirectUriOf(app, providerId) })
    .catch(failure(app, provider));
  const expiresAt = after(app.clock.now(), LIFETIME);
  await app.db
    .insertInto('signOns')
    .values({ ...checks, provider: providerId, client, loginId, secretHash: hashToken(secret), expiresAt })
    .execute();
  setCookie({ app, reply }, COOKIE, secret, LIFETIME / 1000);
  return { url, secret };
}

/** Where the browser goes next. */
export async function passOn(exchange: Exchange, providerId: string, given: URLSearchParams): Promise<string> {
  const { app } = exchange;
  const { id } = providerNamed(app, providerId);
  // Clever's portal sends a code that nobody here asked for. It is dropped, and the sign-in starts over with a state.
  if (id === 'clever' && !given.has('state')) return (await startAttempt(exchange, id, 'web')).url;

  const state = (given.get('state') ?? '').replace(/[^\w-]/g, '');
  const attempt = await app.db
    .selectFrom('signOns')
    .select(['client', 'loginId'])
    .where('state', '=', state)
    .executeTakeFirst();
  const answer = new URLSearchParams([...given].filter(([name]) => PASSED_ON.includes(name))).toString();
  const query = new URLSearchParams({ answer, ...(attempt?.loginId && { linking: 'yes' }) });
  return `${attempt?.client === 'app' ? 'classroom:/' : app.config.publicUrl}/sign-on?${query}`;
}

/** Uses the attempt up. `loginId` is that of the account being linked to, or null for signing in. */
export async function finishAttempt(
  { app, request }: Exchange,
  body: { answer: string; secret?: string },
  loginId: string | null,
): Promise<Identity & { provider: string }> {
  const answer = new URLSearchParams(body.answer);
  const secret = body.secret ?? readCookie(app, request.headers, COOKIE) ?? '';
  const attempt = await app.db
    .deleteFrom('signOns')
    .where('state', '=', (answer.get('state') ?? '').replace(/[^\w-]/g, ''))
    .where('secretHash', '=', hashToken(secret))
    .where('loginId', 'is not distinct from', loginId)
    .where('expiresAt', '>', app.clock.now())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('sign_on_expired'));
  const provider = providerNamed(app, attempt.provider);
  if (answer.has('error')) throw new ApiError('sign_on_failed');
  const identity = await provider
    .identify(answer, { ...attempt, redirectUri: redirectUriOf(app, provider.id) })
    .catch(failure(app, provider));
  return { ...identity, provider: provider.id };
}
