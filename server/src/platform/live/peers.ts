import { sql } from 'kysely';
import type { App } from '../app';
import { Loop } from '../events/loop';

const PREFIX = 'classroom ';
const POLL_MS = 2_000;

/** What a process calls its listening connection, so that the others can see it. */
export function listenerName(processId: string): string {
  return PREFIX + processId;
}

/** Notices a process that vanished without a goodbye. It may have committed changes that it never relayed. */
export class Peers {
  readonly #leaving = new Set<string>();
  readonly #loop: Loop;
  #known: string[] = [];

  constructor({ db, log }: App, onLost: () => void) {
    const look = async (): Promise<boolean> => {
      const { rows } = await sql<{ name: string }>`
        select application_name as name from pg_stat_activity
        where datname = current_database() and starts_with(application_name, ${PREFIX})`.execute(db);
      const present = rows.map(({ name }) => name);
      const lost = this.#known.filter((name) => !present.includes(name) && !this.#leaving.delete(name));
      this.#known = present;
      if (lost.length > 0) {
        log.warn('another server was lost, so sockets reconnect and catch up');
        onLost();
      }
      return false;
    };
    this.#loop = new Loop(look, (err) => log.debug({ err }, 'could not look for other servers'));
    this.#loop.start(POLL_MS);
  }

  saidGoodbye(processId: string): void {
    this.#leaving.add(listenerName(processId));
  }

  stop(): Promise<void> {
    return this.#loop.stop();
  }
}
