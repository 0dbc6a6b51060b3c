import type { IncomingHttpHeaders } from 'node:http';
import { ACCOUNT_HEADER } from '@classroom/contract/api';
import type { LoginHold } from '@classroom/contract/endpoint';
import { ApiError } from '@classroom/contract/errors';
import { parse, type SerializeOptions, serialize } from 'cookie';
import type { FastifyReply } from 'fastify';
import type { App } from '../app';
import { deviceName } from './deviceName';
import { heldActor } from './logins';
import type { Actor } from './tokens';

export const SESSION_COOKIE = 'classroom_session';
/** The longest that browsers allow. The login's row decides how long it really lasts. */
const COOKIE_SECONDS = 400 * 86_400;

export function cookieOptions({ config }: App): SerializeOptions {
  return { httpOnly: true, sameSite: 'lax', path: '/api', secure: config.publicUrl.startsWith('https:') };
}

export async function authenticate(
  app: App,
  headers: IncomingHttpHeaders,
  despite: readonly LoginHold[] = [],
  writing = false,
): Promise<Actor> {
  const token = headers.authorization?.replace(/^Bearer /i, '') ?? parse(headers.cookie ?? '')[SESSION_COOKIE];
  const claimed = token ? await app.tokens.read(token) : undefined;
  const { actor, hold, writingStopped } = (claimed && (await heldActor(app, claimed))) || {};
  if (!actor || (headers[ACCOUNT_HEADER] ?? actor.userId) !== actor.userId) throw new ApiError('signed_out');
  if (hold && !despite.includes(hold)) throw new ApiError(hold);
  if (writing && writingStopped) throw new ApiError('writing_stopped');
  return actor;
}

/** Browsers name the page behind a write or a socket. Another site's page must not ride on the cookie. */
export function refuseOtherSites({ config }: App, { origin, host }: IncomingHttpHeaders): void {
  if (origin === undefined || origin === config.publicUrl) return;
  if (!URL.canParse(origin) || new URL(origin).host !== host) throw new ApiError('cross_site');
}

/** The answer of every endpoint that signs someone in or changes their role. */
export async function sessionFor(
  { app, reply }: { app: App; reply: FastifyReply },
  actor: Actor,
): Promise<{ token: string }> {
  const token = await app.tokens.issue(actor);
  const device = deviceName(reply.request.headers['user-agent']);
  await app.db.updateTable('logins').set({ device }).where('id', '=', actor.loginId).execute();
  reply.header('set-cookie', serialize(SESSION_COOKIE, token, { ...cookieOptions(app), maxAge: COOKIE_SECONDS }));
  return { token };
}

export function clearSessionCookie({ app, reply }: { app: App; reply: FastifyReply }): void {
  reply.header('set-cookie', serialize(SESSION_COOKIE, '', { ...cookieOptions(app), maxAge: 0 }));
}
