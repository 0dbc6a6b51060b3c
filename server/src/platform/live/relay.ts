import { randomUUID } from 'node:crypto';
import type { LiveEvent } from '@classroom/contract/live';
import { sql } from 'kysely';
import type { App } from '../app';
import type { Audience } from '../audience';
import { Loop } from '../events/loop';

const CHANNEL = 'live';
/** A NOTIFY holds 8,000 bytes, and an event with its audience stays under 250. */
const EVENTS_PER_NOTIFY = 30;
const RETRY_MS = 2_000;

type Entry = [Audience, LiveEvent];

/** Carries live events to the other processes on this database. In batches, because NOTIFY serialises commits. */
export class Relay {
  readonly #app: App;
  readonly #self = randomUUID();
  readonly #waiting: Entry[] = [];
  readonly #loop: Loop;

  constructor(app: App) {
    this.#app = app;
    this.#loop = new Loop(
      () => this.#sendBatch(),
      (err) => app.log.error({ err }, 'could not relay live events'),
    );
    if (app.driver.listen) this.#loop.start(RETRY_MS);
  }

  async listen(onEvent: (...entry: Entry) => void, onGap: () => void): Promise<void> {
    const onPayload = (payload: string): void => {
      if (payload.startsWith(this.#self)) return;
      for (const entry of JSON.parse(payload.slice(this.#self.length)) as Entry[]) onEvent(...entry);
    };
    await this.#app.driver.listen?.(CHANNEL, onPayload, onGap);
  }

  send(audience: Audience, event: LiveEvent): void {
    if (!this.#app.driver.listen) return;
    this.#waiting.push([audience, event.channel === 'messages' ? { ...event, message: undefined } : event]);
    void this.#loop.wake();
  }

  async stop(): Promise<void> {
    await this.#loop.wake();
    await this.#loop.stop();
  }

  async #sendBatch(): Promise<boolean> {
    const batch = this.#waiting.slice(0, EVENTS_PER_NOTIFY);
    if (batch.length === 0) return false;
    await sql`select pg_notify(${CHANNEL}, ${this.#self + JSON.stringify(batch)})`.execute(this.#app.db);
    this.#waiting.splice(0, batch.length);
    return true;
  }
}
