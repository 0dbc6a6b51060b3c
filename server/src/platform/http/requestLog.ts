import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const ID_HEADER = 'x-request-id';
/** As proxies make them. Anything else could be text that does not belong in a log. */
const PROXY_ID = /^[0-9a-f-]{16,64}$/i;

/** The proxy's id if it gave one, so that its log and ours can be read together. */
export function requestIdOf({ headers }: IncomingMessage): string {
  const given = headers[ID_HEADER];
  return typeof given === 'string' && PROXY_ID.test(given) ? given : randomUUID();
}

/** The route's pattern and not its address, which may hold a token or a signature. */
export function routeOf({ method, routeOptions: { url } }: FastifyRequest): string {
  return url?.startsWith('/api/') ? `${method} ${url}` : 'other';
}

/** Every answer names its request's id. From the level `info`, every request also gets a line. */
export function logRequests(http: FastifyInstance, everyRequest: boolean): void {
  http.addHook('onRequest', (request, reply, done) => {
    reply.header(ID_HEADER, request.id);
    done();
  });
  if (!everyRequest) return;
  http.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    request.log.info({ route: routeOf(request), status, ms: Math.round(elapsedTime) }, 'answered');
    done();
  });
}
