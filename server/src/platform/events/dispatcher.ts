import { type Selectable, sql } from 'kysely';
import type { App } from '../app';
import type { Change } from '../change';
import { after } from '../clock';
import type { Tables } from '../database/tables';
import { pushJobName } from '../push/jobs';
import type { Job } from './job';
import { JobQueue } from './jobQueue';
import { Loop } from './loop';
import type { Notice } from './notice';
import { type DueNotice, noticeKind, recordNotices } from './notifications';

const BATCH = 500;
/** Events gather for this long, so that a busy server handles them in few transactions. */
const GATHER_MS = 50;
const POLL_MS = 2_000;

type DueEvent = Pick<Selectable<Tables['events']>, 'id' | 'type' | 'name' | 'payload'>;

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
    this.#loop.wakeWithin(GATHER_MS);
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
    const { taken, queued } = await this.#app.write(async (change) => {
      const events = await this.#takeDue(change);
      return { taken: events.length, queued: await this.#dispatch(change, events) };
    });
    if (taken > 0) this.#batchesDone += 1;
    void this.#queue.wake(queued);
    return taken === BATCH;
  }

  async #takeDue({ tx, now }: Change): Promise<DueEvent[]> {
    const taking = sql<DueEvent>`select id, type, name, payload from take_due_events(${now}, ${BATCH}) order by id`;
    return (await taking.execute(tx)).rows;
  }

  /** Answers with the jobs that it queued. */
  async #dispatch(change: Change, events: DueEvent[]): Promise<Set<string>> {
    const wanted = events.filter(({ type }) => type === 'job').map(({ name, payload }) => ({ name, data: payload }));
    const senders = new Set<string>();
    const alike = new Map<string, { name: string; notices: [DueNotice, ...DueNotice[]] }>();
    for (const { id, name, payload } of events.filter(({ type }) => type === 'notice')) {
      const notice = { ...(payload as Notice), eventId: id };
      const key = `${name} ${notice.audience.kind}`;
      if (!alike.get(key)?.notices.push(notice)) alike.set(key, { name, notices: [notice] });
    }
    for (const { name, notices } of alike.values()) {
      const kind = noticeKind(this.#app, name);
      if (!kind) this.#app.log.error({ notice: name }, 'dropped a notice that no feature lists');
      else
        for (const sender of await recordNotices(this.#app, change, kind, notices[0].audience.kind, notices))
          senders.add(sender);
    }

    const entries = [...wanted, ...[...senders].map((sender) => ({ name: pushJobName(sender), data: {} }))].flatMap(
      ({ name, data }) => {
        const job = this.#jobs.get(name);
        if (!job) this.#app.log.error({ job: name }, 'dropped a job that no feature lists');
        return job ? [{ job, data }] : [];
      },
    );
    for (const { job } of entries.filter((entry) => wanted.some(({ name }) => name === entry.job.name))) {
      if (job.every) await change.enqueue(job, {}, { at: after(change.now, job.every), key: job.name });
    }
    await this.#queue.add(change.tx, entries);
    return new Set(entries.map(({ job }) => job.name));
  }
}
