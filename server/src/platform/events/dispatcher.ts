import type { App } from '../app';
import type { Change } from '../change';
import { after } from '../clock';
import type { Job } from './job';
import { JobQueue } from './jobQueue';
import { Loop } from './loop';
import type { Notice } from './notice';
import { recordNotice } from './notifications';

const BATCH = 100;
const POLL_MS = 2_000;

/** Turns due event rows into notifications and jobs. Taking a row and acting on it commit together, so each acts once. */
export class Dispatcher {
  readonly #app: App;
  readonly #jobs: Map<string, Job<object>>;
  readonly #queue: JobQueue;
  readonly #loop: Loop;
  #batchesDone = 0;

  constructor(app: App, jobs: Job<object>[]) {
    this.#app = app;
    this.#jobs = new Map(jobs.map((job) => [job.name, job]));
    this.#queue = new JobQueue(app, jobs);
    this.#loop = new Loop(
      () => this.#drainBatch(),
      (err) => app.log.error({ err }, 'could not dispatch events'),
    );
  }

  async start(): Promise<void> {
    await this.#queue.start();
    for (const { name, every } of this.#jobs.values()) {
      if (!every) continue;
      await this.#app.db
        .insertInto('events')
        .values({ type: 'job', name, payload: '{}', dueAt: this.#app.clock.now(), key: name })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    this.#loop.start(POLL_MS);
  }

  wake(): void {
    void this.#loop.wake();
  }

  /** Resolves when everything due by the clock has run, with all that it caused. */
  async settle(): Promise<void> {
    let before: number;
    do {
      before = this.#batchesDone;
      await this.#queue.wake();
      await this.#loop.wake();
      await this.#queue.wake();
      await this.#loop.wake();
    } while (this.#batchesDone !== before);
  }

  async stop(): Promise<void> {
    await this.#loop.stop();
    await this.#queue.stop();
  }

  async #drainBatch(): Promise<boolean> {
    const events = await this.#app.write((change) => this.#dispatchDue(change));
    if (events.length === 0) return false;
    this.#batchesDone += 1;
    void this.#queue.wake(new Set(events.map((event) => event.name)));
    return true;
  }

  async #dispatchDue(change: Change): Promise<{ name: string }[]> {
    const { tx, now } = change;
    const due = tx.selectFrom('events').select('id').where('dueAt', '<=', now).orderBy('dueAt').orderBy('id');
    const events = await tx
      .with(
        (cte) => cte('due').materialized(),
        () => due.limit(BATCH).forUpdate().skipLocked(),
      )
      .deleteFrom('events')
      .using('due')
      .whereRef('events.id', '=', 'due.id')
      .returning(['events.id', 'type', 'name', 'payload'])
      .execute();

    const entries: { job: Job<object>; data: object }[] = [];
    for (const { type, name, payload } of events.sort((a, b) => a.id - b.id)) {
      const job = this.#jobs.get(name);
      if (type === 'notice') await recordNotice(change, name, payload as Notice);
      else if (!job) this.#app.log.error({ job: name }, 'dropped a job that no feature lists');
      else {
        entries.push({ job, data: payload });
        if (job.every) await change.enqueue(job, {}, { at: after(now, job.every), key: name });
      }
    }
    await this.#queue.add(tx, entries);
    return events;
  }
}
