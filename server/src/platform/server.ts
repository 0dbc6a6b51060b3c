import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { limits } from '@classroom/contract/limits';
import { type FastifyBaseLogger, type FastifyInstance, type FastifyReply, fastify, LogController } from 'fastify';
import { App } from './app';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Feature } from './feature';
import { serveApi } from './http/api';
import { serveAppLinks } from './http/appLinks';
import { drain } from './http/drain';
import { sendSafetyHeaders } from './http/headers';
import { listen } from './http/listen';
import { logRequests, requestIdOf } from './http/requestLog';
import { serveWebApp } from './http/webApp';

export interface ServerOptions {
  config: Config;
  clock: Clock;
  features: Feature[];
  webDir?: string;
}

export interface RunningServer {
  app: App;
  port: number;
  stop(): Promise<void>;
}

function createHttp(app: App): FastifyInstance {
  const http = fastify({
    loggerInstance: app.log as FastifyBaseLogger,
    // Addresses hold one-time tokens and signatures.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBytes,
    trustProxy: app.config.trustedProxies,
    genReqId: requestIdOf,
    // An address that is too long or cannot be decoded. Fastify's own answer has no code of ours, and repeats it.
    frameworkErrors: (_error, _request, reply: FastifyReply) => reply.code(404).send({ error: 'not_found' }),
  });
  logRequests(http, app.log.isLevelEnabled('info'));
  return http;
}

async function addRoutes(http: FastifyInstance, app: App, webDir: string | undefined): Promise<void> {
  sendSafetyHeaders(http, app.config.publicUrl);
  serveApi(http, app);
  serveAppLinks(http, app.config.phoneApps);
  await serveWebApp(http, webDir);
  await http.ready();
}

/** Takes the port first, so that a busy one is reported at once, and holds early requests until it can answer them. */
export async function startServer({ config, clock, features, webDir }: ServerOptions): Promise<RunningServer> {
  const server = await listen(config.host, config.port);
  const early: [IncomingMessage, ServerResponse][] = [];
  server.on('request', (request, response) => early.push([request, response]));

  const { port } = server.address() as AddressInfo;
  const publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);
  let opened: App | undefined;
  let stopMetrics: (() => void) | undefined;
  try {
    const app = await App.open({ ...config, port, publicUrl }, clock, features);
    opened = app;
    const http = createHttp(app);
    if (config.metrics) stopMetrics = await (await import('./metrics')).serveMetrics(http, app, config.metrics);
    await addRoutes(http, app, webDir);
    await app.dispatcher.start();
    await app.live.attach(server);
    server.removeAllListeners('request').on('request', http.routing);
    for (const [request, response] of early.splice(0)) http.routing(request, response);
    const stop = async (): Promise<void> => {
      app.draining = true;
      await drain(server, config.drainMs, () => app.live.closeSockets());
      stopMetrics?.();
      await app.close();
    };
    return { app, port, stop };
  } catch (error) {
    server.close().closeAllConnections();
    stopMetrics?.();
    await opened?.close();
    throw error;
  }
}
