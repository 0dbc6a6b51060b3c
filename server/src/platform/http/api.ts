import type { Endpoint } from '@classroom/contract/endpoint';
import { endpoints } from '@classroom/contract/endpoints';
import { ApiError } from '@classroom/contract/errors';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../app';
import { authenticate, claimedActor, refuseOtherSites } from '../auth/requests';
import type { Actor } from '../auth/tokens';
import { isWriting } from '../auth/writingStops';
import { outageOf } from '../outage';
import { routeOf } from './requestLog';
import type { Route } from './route';
import { serializerOf } from './serialization';
import { UploadBudget } from './uploadBudget';
import { checkParams, parserOf } from './validation';

const RETRY_SECONDS = 5;
const MOST_DISCARDED_BYTES = 64 * 1024 * 1024;

function register(http: FastifyInstance, app: App, uploads: UploadBudget, { name, handle, shortCut }: Route): void {
  const endpoint: Endpoint = endpoints[name];
  const [method = '', url = ''] = name.split(' ');
  const writing = isWriting(name);
  const parseQuery = parserOf(endpoint.query);
  const parseBody = endpoint.upload
    ? (body: unknown) => (Buffer.isBuffer(body) ? body : Buffer.alloc(0))
    : parserOf(endpoint.body);
  const serialize = endpoint.reply && serializerOf(endpoint.reply);
  const checkLogin = ({ headers }: FastifyRequest): Promise<Actor> =>
    authenticate(app, headers, endpoint.despite, writing);

  function contextOf(request: FastifyRequest, reply: FastifyReply): object {
    const params = request.params as Record<string, string>;
    checkParams(endpoint, params);
    const actor = request.getDecorator<Actor | undefined>('actor');
    return { app, actor, params, query: parseQuery(request.query), body: parseBody(request.body), request, reply };
  }

  async function answerTo(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    let early: unknown;
    try {
      if (shortCut) early = await shortCut(contextOf(request, reply) as never);
    } finally {
      // A refusal of the login outranks any other.
      if (shortCut && !early) await checkLogin(request);
    }
    return early ?? handle(contextOf(request, reply) as never);
  }

  http.route({
    method,
    url,
    bodyLimit: endpoint.upload?.maxBytes,
    // Before the body is read, so that strangers cannot make the server hold an upload.
    async onRequest(request, reply) {
      reply.header('cache-control', 'private, no-store');
      if (method !== 'GET' && !endpoint.fromProvider) refuseOtherSites(app, request.headers);
      if (endpoint.public) return;
      const actor = await (shortCut ? claimedActor(app, request.headers) : checkLogin(request));
      if (endpoint.upload?.roles?.includes(actor.role) === false) throw new ApiError('not_found');
      if (endpoint.upload) uploads.admit(actor.userId, request, reply);
      request.setDecorator('actor', actor);
    },
    async handler(request, reply) {
      const handling = answerTo(request, reply);
      const answer = await (endpoint.upload ? uploads.holdDuring(request, handling) : handling);
      if (endpoint.fromProvider) return reply.redirect(String(answer), 303);
      if (endpoint.download) reply.type(endpoint.download);
      else if (!serialize) return reply.code(204).send();
      else reply.type('application/json; charset=utf-8');
      return serialize ? serialize(answer, reply) : answer;
    },
  });
}

function refusalOf(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('too_large', { limit: request.routeOptions.bodyLimit });
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid');
  request.log.error({ err: error, route: routeOf(request) }, 'a request failed');
  const outage = outageOf(error);
  return new ApiError(outage ?? 'server_error', outage === 'unavailable' ? { retryAfterSeconds: RETRY_SECONDS } : {});
}

export function serveApi(http: FastifyInstance, app: App): void {
  const routes = app.features.flatMap((feature) => feature.routes);
  const missing = Object.keys(endpoints).filter((name) => !routes.some((route) => route.name === name));
  if (missing.length > 0) throw new Error(`No route implements ${missing.join(', ')}`);

  http.decorateRequest('actor', undefined);
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  http.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const { status, code, details } = refusalOf(error, request);
    // Fastify would hang up, and a client that is still sending may then lose the refusal.
    if (status === 413 && Number(request.headers['content-length']) <= MOST_DISCARDED_BYTES)
      reply.removeHeader('connection');
    if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    return reply
      .code(status)
      .type('application/json')
      .send({ error: code, ...details });
  });
  const uploads = new UploadBudget();
  for (const route of routes) register(http, app, uploads, route);
}
