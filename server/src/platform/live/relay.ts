import { randomUUID } from 'node:crypto';
import type { LiveEvent } from '@classroom/contract/live';
import { sql } from 'kysely';
import type { App } from '../app';
import type { Audience } from '../audience';
import { Loop } from '../events/loop';
import { listenerName, Peers } from './peers';

const CHANNEL = 'live';
/** A NOTIFY holds 8,000 bytes, and an event with its audience stays under 250. */
const EVENTS_PER_NOTIFY = 30;
const NOTIFIES_AT_ONCE = 100;
const GATHER_MS = 20;
const RETRY_MS = 2_000;
const GOODBYE = 'goodbye';

type Entry = [Audience, LiveEvent];

/** Carries live events to the other processes on this database. In batches, because NOTIFY serialises commits. */
export class Relay {
  readonly #app: App;
  readonly #self = randomUUID();
  readonly #waiting: Entry[] = [];
  readonly #loop: Loop;
  #peers: Peers | undefined;

  constructor(app: App) {
    this.#app = app;
    this.#loop = new Loop(
      () => this.#sendBatch(),
      (err) => app.log.error({ err }, 'could not relay live events'),
    );
    if (app.driver.listen) this.#loop.start(RETRY_MS);
  }

  async listen(onEvent: (...entry: Entry) => void, onGap: () => void): Promise<void> {
    if (!this.#app.driver.listen) return;
    const onPayload = (payload: string): void => {
      const [sender, said] = [payload.slice(0, this.#self.length), payload.slice(this.#self.length)];
      if (sender === this.#self) return;
      if (said === GOODBYE) this.#peers?.saidGoodbye(sender);
      else for (const entry of JSON.parse(said) as Entry[]) onEvent(...entry);
    };
    await this.#app.driver.listen(CHANNEL, onPayload, onGap, listenerName(this.#self));
    this.#peers = new Peers(this.#app, onGap);
  }

  send(audience: Audience, event: LiveEvent): void {
    if (!this.#app.driver.listen) return;
    this.#waiting.push([audience, event.channel === 'messages' ? { ...event, message: undefined } : event]);
    this.#loop.wakeWithin(GATHER_MS);
  }

  async stop(): Promise<void> {
    await this.#loop.wake();
    await this.#loop.stop();
    await this.#peers?.stop();
    // Without it, the others take this process for lost, which is right if anything is still waiting.
    if (this.#peers && this.#waiting.length === 0) await this.#notify(GOODBYE).catch(() => {});
  }

  async #notify(...payloads: string[]): Promise<void> {
    // JSON holds no line break of its own.
    const each = sql`string_to_table(${payloads.join('\n')}, chr(10)) payload`;
    await sql`select count(pg_notify(${CHANNEL}, ${this.#self} || payload)) from ${each}`.execute(this.#app.db);
  }

  async #sendBatch(): Promise<boolean> {
    const batch = this.#waiting.slice(0, EVENTS_PER_NOTIFY * NOTIFIES_AT_ONCE);
    if (batch.length === 0) return false;
    const payloads = Array.from({ length: Math.ceil(batch.length / EVENTS_PER_NOTIFY) }, (_, index) =>
      JSON.stringify(batch.slice(index * EVENTS_PER_NOTIFY, (index + 1) * EVENTS_PER_NOTIFY)),
    );
    await this.#notify(...payloads);
    this.#waiting.splice(0, batch.length);
    return payloads.length === NOTIFIES_AT_ONCE;
  }
}
