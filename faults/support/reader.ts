import { LIVE_PATH } from '@classroom/contract/live';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { Person } from '../../server/src/testing/people';
import type { ServerProcess } from './process';

/**
 * A reader of one thread who follows the protocol as the app does, and never polls: it fetches after connecting and
 * after an event, and reconnects to the next server when its socket closes.
 */
export class Reader {
  /** The messages' ids, by sequence number. */
  readonly held = new Map<number, string>();
  readonly closeCodes: number[] = [];
  isConnected = false;
  #socket: WebSocket;
  #stopped = false;

  constructor(
    private readonly servers: ServerProcess[],
    private readonly person: Person,
    private readonly threadId: string,
  ) {
    this.#connect();
    onTestFinished(() => {
      this.#stopped = true;
      this.#socket.terminate();
    });
  }

  #connect(): void {
    if (this.#stopped) return;
    const server = this.servers[this.closeCodes.length % this.servers.length];
    const socket = new WebSocket(server.url + LIVE_PATH, { headers: { authorization: `Bearer ${this.person.token}` } });
    this.#socket = socket;
    let fetching = Promise.resolve();
    socket.on('error', () => {});
    socket.on('message', (data) => {
      const { channel, seq = Number.POSITIVE_INFINITY } = JSON.parse(String(data));
      if (channel !== 'ready' && channel !== 'messages') return;
      this.isConnected = true;
      fetching = fetching.then(() => this.#catchUp(server, seq)).catch(() => socket.terminate());
    });
    socket.on('close', (code) => {
      this.isConnected = false;
      this.closeCodes.push(code);
      setTimeout(() => this.#connect(), 200);
    });
  }

  async #catchUp(server: ServerProcess, upTo: number): Promise<void> {
    while (this.held.size < upTo) {
      const { items } = await server.as(this.person).api('GET /api/threads/:threadId/messages', {
        params: { threadId: this.threadId },
        query: { after: this.held.size },
      });
      if (items.length === 0) return;
      for (const { seq, id } of items) this.held.set(seq, id);
    }
  }
}
