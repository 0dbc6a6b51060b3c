import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { App } from './app';
import type { Config } from './config';
import { databaseAnswers } from './database/answers';
import { listen } from './http/listen';
import { routeOf } from './http/requestLog';

const JOB_STATES = ['created', 'retry', 'active', 'failed'];

function measureRequests(http: FastifyInstance, registers: Registry[]): void {
  const durations = new Histogram({
    name: 'classroom_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers,
  });
  http.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    durations.observe({ route: routeOf(request), status }, elapsedTime / 1000);
    done();
  });
}

/** Answers with the way to read them anew. Without the database, the rest must still be told. */
function stateGauges({ db, clock, live }: App, registers: Registry[]): () => Promise<void> {
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name: `classroom_${name}`, help, labelNames, registers });
  const sockets = gauge('sockets', 'Live sockets open on this process');
  const up = gauge('database_up', 'Whether the database answers this process');
  const delay = gauge('dispatch_delay_seconds', 'How long the oldest due event has waited, on any process');
  const jobs = gauge('jobs', 'Jobs of all processes', ['state']);

  return async () => {
    sockets.set(live.socketCount);
    const answers = await databaseAnswers(db);
    up.set(Number(answers));
    if (!answers) return;
    const oldest = await db.selectFrom('events').select('dueAt').orderBy('dueAt').limit(1).executeTakeFirst();
    delay.set(oldest ? Math.max(0, Date.parse(clock.now()) - Date.parse(oldest.dueAt)) / 1000 : 0);
    const { rows } = await sql<{ state: string; count: number }>`
      select state::text, count(*) from pgboss.job group by state`.execute(db);
    for (const state of JOB_STATES) jobs.set({ state }, rows.find((row) => row.state === state)?.count ?? 0);
  };
}

/** Prometheus metrics, on a port of their own, which no proxy rule can expose by mistake. Answers with their stop. */
export async function serveMetrics(
  http: FastifyInstance,
  app: App,
  { host, port }: NonNullable<Config['metrics']>,
): Promise<() => void> {
  const server = await listen(host, port, 'METRICS_');
  const register = new Registry();
  collectDefaultMetrics({ register });
  measureRequests(http, [register]);
  const readState = stateGauges(app, [register]);

  server.on('request', async (request, response) => {
    if (request.url?.split('?')[0] !== '/metrics') return void response.writeHead(404).end();
    await readState().catch((err: unknown) => app.log.warn({ err }, 'could not read all metrics'));
    response.writeHead(200, { 'content-type': register.contentType }).end(await register.metrics());
  });
  return () => server.close().closeAllConnections();
}
