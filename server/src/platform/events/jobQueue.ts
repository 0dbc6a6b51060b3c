import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { App } from '../app';
import type { Db } from '../database/database';
import { withConnection } from '../database/driver';
import { oneProcessAtATime } from '../database/migrate';
import { withoutInput } from '../log';
import type { Job } from './job';
import { Loop } from './loop';

const POLL_MS = 5_000;
/** A job whose process has not vouched for it this long is taken for abandoned, and is run again. */
const LEASE_SECONDS = 30;
const RENEW_MS = 7_500;
/** The waits double from five seconds, so the last try is some two hours after the first. */
const RETRIES = 10;

/** pg-boss keeps the jobs and their retries. We fetch from it, so that one job's failure is not its batch's. */
export class JobQueue {
  readonly #app: App;
  readonly #jobs: Job<object>[];
  readonly #boss: PgBoss;
  readonly #workers = new Map<string, Loop>();
  readonly #running = new Set<string>();
  readonly #leases: Loop;

  constructor(app: App, jobs: Job<object>[]) {
    this.#app = app;
    this.#jobs = jobs;
    const executeSql = (text: string, values?: unknown[]): Promise<{ rows: unknown[] }> =>
      withConnection(app.driver, (connection) =>
        connection.query(text, values).catch(async (error: unknown) => {
          // pg-boss's scripts open transactions of their own, and a failed one would poison the shared connection.
          if (!values?.length) await connection.query('rollback');
          throw error;
        }),
      );
    this.#boss = new PgBoss({
      db: { executeSql },
      schedule: false,
      archiveCompletedAfterSeconds: 3_600,
      // The console shows failed jobs for this long.
      archiveFailedAfterSeconds: 7 * 86_400,
      deleteAfterDays: 1,
    });
    this.#boss.on('error', (err) => app.log.error({ err }, 'job upkeep failed'));
    this.#leases = new Loop(
      () => this.#renewLeases(),
      (err) => app.log.error({ err }, 'could not renew running jobs'),
    );
  }

  async start(): Promise<void> {
    // Two processes that make pg-boss's tables at once collide or deadlock.
    await oneProcessAtATime(this.#app.driver, async () => {
      await this.#boss.start();
      for (const { name } of this.#jobs) await this.#boss.createQueue(name);
    });
    this.#leases.start(RENEW_MS);
    for (const job of this.#jobs) {
      const onError = (err: unknown): void => this.#app.log.error({ err, job: job.name }, 'could not fetch jobs');
      const worker = new Loop(() => this.#runBatch(job), onError);
      this.#workers.set(job.name, worker);
      worker.start(POLL_MS);
    }
  }

  async add(tx: Db, entries: { job: Job<object>; data: object }[]): Promise<void> {
    if (entries.length === 0) return;
    const executeSql = (text: string, values: unknown[]): Promise<{ rows: unknown[] }> =>
      tx.executeQuery(CompiledQuery.raw(text, values));
    const rows = entries.map(({ job, data }) => ({
      name: job.name,
      data,
      retryLimit: job.retries ?? RETRIES,
      expireInSeconds: LEASE_SECONDS,
      retryDelay: 5,
      retryBackoff: true,
    }));
    await this.#boss.insert(rows, { db: { executeSql } });
  }

  async wake(names: Iterable<string> = this.#workers.keys()): Promise<void> {
    await Promise.all([...names].map((name) => this.#workers.get(name)?.wake()));
  }

  async stop(): Promise<void> {
    await Promise.all([...this.#workers.values()].map((worker) => worker.stop()));
    await this.#leases.stop();
    await this.#boss.stop({ graceful: false });
  }

  /** pg-boss knows only a time limit. Moving a job's start turns that into a lease, which a long import can keep. */
  async #renewLeases(): Promise<boolean> {
    if (this.#running.size > 0)
      await sql`update pgboss.job set started_on = now() where id = any (${[...this.#running]})`.execute(this.#app.db);
    await this.#boss.expire();
    return false;
  }

  async #runBatch(job: Job<object>): Promise<boolean> {
    const batch = await this.#boss.fetch<object>(job.name, { batchSize: job.concurrency ?? 1 });
    await Promise.all(
      batch.map(async ({ id, data }) => {
        this.#running.add(id);
        try {
          await job.run(this.#app, data);
        } catch (err) {
          this.#app.log.warn({ err, job: job.name }, 'a job failed');
          return this.#boss.fail(job.name, id, { reason: withoutInput(err) });
        } finally {
          this.#running.delete(id);
        }
        await this.#boss.deleteJob(job.name, id);
      }),
    );
    return batch.length > 0;
  }
}
