import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { limits } from '@classroom/contract/limits';
import { CLOSE_SIGNED_OUT, type ClientFrame, type LiveEvent, type ServerFrame } from '@classroom/contract/live';
import { type } from 'arktype';
import { Sender, type WebSocket, WebSocketServer } from 'ws';
import type { Actor } from '../auth/tokens';

const HEARTBEAT_MS = 30_000;
/** A reader this far behind is dropped. It catches up when it reconnects. */
const MOST_BUFFERED_BYTES = 1024 * 1024;
const CLOSE_GOING_AWAY = 1001;
const CLOSE_BAD_FRAME = 1008;
const TEXT_FRAME = 1;
const GOODBYE_MS = 1_000;

const Frame = type('string.json.parse').to(
  type({ type: "'ping'" }).or({ type: "'subscribe'", to: type({ channel: 'string', 'threadId?': 'string' }).array() }),
);

type Subscription = Extract<ClientFrame, { type: 'subscribe' }>['to'];

interface Listener {
  socket: WebSocket;
  /** The connection under the socket. */
  stream: Duplex;
  actor: Actor;
  answered: boolean;
  subscription?: Subscription;
}

function wants({ subscription }: Listener, event: LiveEvent): boolean {
  if (!subscription || event.channel === 'access') return true;
  const threadId = 'threadId' in event ? event.threadId : undefined;
  return subscription.some((to) => to.channel === event.channel && (!to.threadId || to.threadId === threadId));
}

/** Made once for all of an event's readers. Nothing is compressed, so ws holds back no frame that this could overtake. */
function frameOf(event: LiveEvent): Buffer {
  return Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(event)), { fin: true, opcode: TEXT_FRAME }));
}

function dropIfBehind(socket: WebSocket): void {
  if (socket.bufferedAmount > MOST_BUFFERED_BYTES) socket.terminate();
}

function answer({ socket }: Listener, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
  dropIfBehind(socket);
}

/** This process's open sockets, by user. */
export class Sockets {
  readonly #server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: limits.socketFrameBytes,
  });
  readonly #byUser = new Map<string, Set<Listener>>();
  readonly #unwritten = new Map<Listener, Buffer[]>();
  readonly #heartbeat = setInterval(() => this.#dropSilent(), HEARTBEAT_MS).unref();

  get isEmpty(): boolean {
    return this.#byUser.size === 0;
  }

  get count(): number {
    return this.#all().length;
  }

  /** Without an actor the socket opens only to be closed, since a browser cannot read the status of a refused upgrade. */
  accept(request: IncomingMessage, stream: Duplex, head: Buffer, actor: Actor | undefined): void {
    this.#server.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', () => socket.terminate());
      if (actor) this.#add({ socket, stream, actor, answered: true });
      else socket.close(CLOSE_SIGNED_OUT);
    });
  }

  send(userIds: Iterable<string>, event: LiveEvent): void {
    let frame: Buffer | undefined;
    for (const userId of userIds) {
      for (const listener of this.#byUser.get(userId) ?? []) {
        frame ??= frameOf(event);
        if (listener.socket.bufferedAmount > MOST_BUFFERED_BYTES) listener.socket.terminate();
        else if (wants(listener, event)) this.#write(listener, frame);
      }
    }
  }

  async closeEnded(userId: string, isLive: (actor: Actor) => Promise<unknown>): Promise<void> {
    for (const { socket, actor } of [...(this.#byUser.get(userId) ?? [])]) {
      if (!(await isLive(actor))) socket.close(CLOSE_SIGNED_OUT);
    }
  }

  /** Clients then reconnect and catch up. */
  dropAll(): void {
    for (const { socket } of this.#all()) socket.terminate();
  }

  close(): void {
    clearInterval(this.#heartbeat);
    this.#server.close();
    for (const { socket } of this.#all()) socket.close(CLOSE_GOING_AWAY);
    setTimeout(() => this.dropAll(), GOODBYE_MS).unref();
  }

  /** Events for one socket in the same turn, such as a batch of notifications, leave in one system call. */
  #write(listener: Listener, frame: Buffer): void {
    if (this.#unwritten.size === 0) queueMicrotask(() => this.#flush());
    if (!this.#unwritten.get(listener)?.push(frame)) this.#unwritten.set(listener, [frame]);
  }

  #flush(): void {
    for (const [{ socket, stream }, frames] of this.#unwritten) {
      if (socket.readyState === socket.OPEN) stream.write(frames.length === 1 ? frames[0] : Buffer.concat(frames));
    }
    this.#unwritten.clear();
  }

  #all(): Listener[] {
    return [...this.#byUser.values()].flatMap((listeners) => [...listeners]);
  }

  #add(listener: Listener): void {
    const { socket, actor } = listener;
    const listeners = this.#byUser.get(actor.userId) ?? new Set();
    this.#byUser.set(actor.userId, listeners.add(listener));
    socket.on('close', () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.#byUser.delete(actor.userId);
    });
    // ws answers each ping by itself, read or not.
    socket.on('ping', () => dropIfBehind(socket));
    socket.on('pong', () => {
      listener.answered = true;
    });
    socket.on('message', (data) => {
      const frame = Frame(data.toString());
      if (frame instanceof type.errors) return socket.close(CLOSE_BAD_FRAME);
      if (frame.type === 'ping') return answer(listener, { channel: 'pong' });
      listener.subscription = frame.to;
      answer(listener, { channel: 'ready' });
    });
    answer(listener, { channel: 'ready' });
  }

  #dropSilent(): void {
    for (const listener of this.#all()) {
      if (listener.answered) listener.socket.ping();
      else listener.socket.terminate();
      listener.answered = false;
    }
  }
}
