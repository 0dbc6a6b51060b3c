import type { IncomingHttpHeaders } from 'node:http';
import { ACCOUNT_HEADER } from '@classroom/contract/api';
import type { LoginHold } from '@classroom/contract/endpoint';
import { ApiError } from '@classroom/contract/errors';
import { parse, serialize } from 'cookie';
import type { FastifyReply } from 'fastify';
import type { App } from '../app';
import { deviceName } from './deviceName';
import { heldActor } from './logins';
import type { Actor } from './tokens';

export const SESSION_COOKIE = 'classroom_session';
/** The longest that browsers allow. The login's row decides how long it really lasts. */
const COOKIE_SECONDS = 400 * 86_400;

const isSecure = ({ config }: App): boolean => config.publicUrl.startsWith('https:');

/** A district has many sites under one domain. With this prefix, none of them can plant a cookie for ours. */
const fullName = (app: App, name: string): string => (isSecure(app) ? `__Host-${name}` : name);

export function setCookie(
  { app, reply }: { app: App; reply: FastifyReply },
  name: string,
  value: string,
  maxAge: number,
): void {
  const options = { httpOnly: true, sameSite: 'lax', path: '/', secure: isSecure(app), maxAge } as const;
  reply.header('set-cookie', serialize(fullName(app, name), value, options));
}

export function readCookie(app: App, headers: IncomingHttpHeaders, name: string): string | undefined {
  return parse(headers.cookie ?? '')[fullName(app, name)];
}

/** Whom the request's token names. Their login may have ended since. */
export async function claimedActor(app: App, headers: IncomingHttpHeaders): Promise<Actor> {
  const token = headers.authorization?.replace(/^Bearer /i, '') ?? readCookie(app, headers, SESSION_COOKIE);
  const actor = token ? await app.tokens.read(token) : undefined;
  if (!actor || (headers[ACCOUNT_HEADER] ?? actor.userId) !== actor.userId) throw new ApiError('signed_out');
  return actor;
}

export async function authenticate(
  app: App,
  headers: IncomingHttpHeaders,
  despite: readonly LoginHold[] = [],
  writing = false,
): Promise<Actor> {
  const { actor, hold, writingStopped } = (await heldActor(app, await claimedActor(app, headers))) ?? {};
  if (!actor) throw new ApiError('signed_out');
  if (hold && !despite.includes(hold)) throw new ApiError(hold);
  if (writing && writingStopped) throw new ApiError('writing_stopped');
  return actor;
}

/** Browsers name the page behind a write or a socket. Another site's page must not ride on the cookie. */
export function refuseOtherSites(app: App, { origin, host, 'sec-fetch-site': site }: IncomingHttpHeaders): void {
  // The scheme counts too: anyone on the network can forge a plain-HTTP page under our name.
  const ours = [app.config.publicUrl, `https://${host}`, !isSecure(app) && `http://${host}`];
  const isOurs = origin === undefined ? site !== 'cross-site' && site !== 'same-site' : ours.includes(origin);
  if (!isOurs) throw new ApiError('cross_site');
}

/** The answer of every endpoint that signs someone in or changes their role. */
export async function sessionFor(
  { app, reply }: { app: App; reply: FastifyReply },
  actor: Actor,
): Promise<{ token: string }> {
  const token = await app.tokens.issue(actor);
  const device = deviceName(reply.request.headers['user-agent']);
  await app.db.updateTable('logins').set({ device }).where('id', '=', actor.loginId).execute();
  setCookie({ app, reply }, SESSION_COOKIE, token, COOKIE_SECONDS);
  return { token };
}

export function clearSessionCookie({ app, reply }: { app: App; reply: FastifyReply }): void {
  setCookie({ app, reply }, SESSION_COOKIE, '', 0);
}
