import { ApiError } from '@classroom/contract/errors';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Files whose name holds a hash of their content. */
const FINGERPRINTED = /[.-][0-9a-f]{32}\./;

/** Serves the web build, if there is one, and its one page for every address of the app. */
export async function serveWebApp(http: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await http.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header('cache-control', FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  http.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage = /^(GET|HEAD)$/.test(request.method) && !/^\/api\/|\.\w+$/.test(path);
    if (webDir && isPage) return reply.sendFile('index.html');
    throw new ApiError('not_found');
  });
}
