import type { IncomingMessage, RequestListener, Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { limits } from '@classroom/contract/limits';
import { type FastifyBaseLogger, fastify, LogController } from 'fastify';
import { App } from './app';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Feature } from './feature';
import { serveApi } from './http/api';
import { serveAppLinks } from './http/appLinks';
import { sendSafetyHeaders } from './http/headers';
import { listen } from './http/listen';
import { serveWebApp } from './http/webApp';

const DRAIN_MS = 5_000;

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

async function requestHandler(app: App, webDir: string | undefined): Promise<RequestListener> {
  const { publicUrl, trustedProxies } = app.config;
  const http = fastify({
    loggerInstance: app.log as FastifyBaseLogger,
    // Addresses hold one-time tokens and signatures.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBytes,
    trustProxy: trustedProxies,
  });
  await sendSafetyHeaders(http, publicUrl);
  serveApi(http, app);
  serveAppLinks(http, app.config.phoneApps);
  await serveWebApp(http, webDir);
  await http.ready();
  return http.routing;
}

async function drain(server: Server): Promise<void> {
  const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearTimeout(cutOff);
}

/** Takes the port first, so that a busy one is reported at once, and holds early requests until it can answer them. */
export async function startServer({ config, clock, features, webDir }: ServerOptions): Promise<RunningServer> {
  const server = await listen(config.host, config.port);
  const early: [IncomingMessage, ServerResponse][] = [];
  server.on('request', (request, response) => early.push([request, response]));

  const { port } = server.address() as AddressInfo;
  const publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);
  let opened: App | undefined;
  try {
    const app = await App.open({ ...config, port, publicUrl }, clock, features);
    opened = app;
    const handler = await requestHandler(app, webDir);
    await app.dispatcher.start();
    await app.live.attach(server);
    server.removeAllListeners('request').on('request', handler);
    for (const [request, response] of early.splice(0)) handler(request, response);
    const stop = async (): Promise<void> => {
      await Promise.all([drain(server), app.live.stop()]);
      await app.close();
    };
    return { app, port, stop };
  } catch (error) {
    server.close().closeAllConnections();
    await opened?.close();
    throw error;
  }
}
