import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { ApiError } from '@classroom/contract/errors';
import { LIVE_PATH, type LiveEvent } from '@classroom/contract/live';
import { sql } from 'kysely';
import type { App } from '../app';
import { type Audience, audiencesOf } from '../audience';
import { liveActor } from '../auth/logins';
import { authenticate, refuseOtherSites } from '../auth/requests';
import { Relay } from './relay';
import { Sockets } from './sockets';

/** The live channel. A socket holds no rights: each event's audience is read from the access views when it leaves. */
export class Live {
  readonly #app: App;
  readonly #sockets = new Sockets();
  readonly #relay: Relay;
  readonly #delivering = new Set<Promise<void>>();

  constructor(app: App) {
    this.#app = app;
    this.#relay = new Relay(app);
  }

  async attach(server: Server): Promise<void> {
    await this.#relay.listen(
      (audience, event) => this.#deliver(audience, event),
      () => this.#sockets.dropAll(),
    );
    server.on('upgrade', (request, stream, head) => {
      stream.on('error', () => stream.destroy());
      this.#upgrade(request, stream, head).catch(() => stream.destroy());
    });
  }

  /** Call after commit. A statement that has already read the audience passes its `userIds`. */
  publish(audience: Audience, event: LiveEvent, userIds?: string[]): void {
    if (userIds) this.#sockets.send(userIds, event);
    else this.#deliver(audience, event);
    this.#relay.send(audience, event);
  }

  /** Resolves when what has been published is on this process's sockets. */
  async settle(): Promise<void> {
    await Promise.all(this.#delivering);
  }

  get socketCount(): number {
    return this.#sockets.count;
  }

  /** Sends clients to another process. Events of requests still under way go on being relayed until `stop`. */
  closeSockets(): void {
    this.#sockets.close();
  }

  async stop(): Promise<void> {
    await this.settle();
    this.#sockets.close();
    await this.#relay.stop();
  }

  async #upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    if (request.url?.split('?')[0] !== LIVE_PATH) throw new ApiError('not_found');
    refuseOtherSites(this.#app, request.headers);
    const actor = await authenticate(this.#app, request.headers, ['second_factor_required']).catch((error: unknown) => {
      if (error instanceof ApiError) return undefined;
      throw error;
    });
    this.#sockets.accept(request, stream, head, actor);
    // The login may have ended between the check and the socket's listing.
    if (actor) await this.#closeEnded(actor.userId);
  }

  #deliver(audience: Audience, event: LiveEvent): void {
    if (this.#sockets.isEmpty) return;
    if (audience.kind === 'user' && event.channel !== 'access') {
      this.#sockets.send([audience.id], event);
      return;
    }
    const delivery = this.#send(audience, event)
      .catch((err: unknown) => {
        this.#app.log.error({ err }, 'could not deliver a live event');
        this.#sockets.dropAll();
      })
      .finally(() => this.#delivering.delete(delivery));
    this.#delivering.add(delivery);
  }

  async #send(audience: Audience, event: LiveEvent): Promise<void> {
    // Someone who has just lost their last role is in no view, yet must hear of it.
    const userIds = audience.kind === 'user' ? [audience.id] : await this.#membersOf(audience);
    if (event.channel === 'access') for (const userId of userIds) await this.#closeEnded(userId);
    this.#sockets.send(userIds, event);
  }

  async #membersOf({ kind, id }: Audience): Promise<string[]> {
    // One text, which for a whole school is read much sooner than a row each.
    const { rows } = await sql<{ ids: string | null }>`
      select string_agg(user_id::text, ' ') as ids from ${audiencesOf(kind)} where id = ${id}`.execute(this.#app.db);
    return [...new Set(rows[0]?.ids?.split(' '))];
  }

  #closeEnded(userId: string): Promise<void> {
    return this.#sockets.closeEnded(userId, (actor) => liveActor(this.#app, actor));
  }
}
