import { CLOSE_SIGNED_OUT, type ClientFrame, type ServerFrame } from '@classroom/contract/live';
import type { Clock } from './clock';

const PING_EVERY_MS = 25_000;
const ANSWER_MS = 10_000;
const POLL_EVERY_MS = 30_000;
const FIRST_RECONNECT_MS = 1_000;
const MAX_RECONNECT_MS = 30_000;

export interface SocketPorts {
  clock: Clock;
  open(): WebSocket;
  onFrame(frame: ServerFrame): void;
  /** The socket closed, or could not open. */
  onDown(): void;
  /** Called every 30 seconds while the socket is down. */
  onPoll(): void;
  onSignedOut(): void;
}

export interface LiveSocket {
  /** Tests an open socket, or connects without waiting. For when the network or the app comes back. */
  check(): void;
  /** For when the network is known to be gone, which a socket can take minutes to notice. */
  drop(): void;
  stop(): void;
}

export function startSocket({ clock, open, onFrame, onDown, onPoll, onSignedOut }: SocketPorts): LiveSocket {
  let socket: WebSocket | undefined;
  let ready = false;
  let failures = 0;
  let cancelNext: (() => void) | undefined;
  let cancelPoll: (() => void) | undefined;

  // One thing is awaited at a time: an answer, the next ping, or the next attempt.
  function next(ms: number, step: () => void): void {
    cancelNext?.();
    cancelNext = clock.after(ms, step);
  }

  function keepPolling(): void {
    cancelPoll = clock.after(POLL_EVERY_MS, () => {
      keepPolling();
      onPoll();
    });
  }

  function connect(): void {
    socket = open();
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as ServerFrame);
    socket.onclose = ({ code }) => {
      drop();
      if (code === CLOSE_SIGNED_OUT) onSignedOut();
    };
    next(ANSWER_MS, drop);
  }

  function receive(frame: ServerFrame): void {
    if (frame.channel === 'ready') {
      ready = true;
      failures = 0;
      cancelPoll?.();
    }
    if (ready) next(PING_EVERY_MS, ping);
    onFrame(frame);
  }

  function ping(): void {
    socket?.send(JSON.stringify({ type: 'ping' } satisfies ClientFrame));
    next(ANSWER_MS, drop);
  }

  function release(): void {
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function drop(): void {
    if (!socket) return;
    release();
    if (ready) keepPolling();
    ready = false;
    // A random wait, so that a restarted server is not met by every phone at once.
    next(clock.random() * Math.min(MAX_RECONNECT_MS, FIRST_RECONNECT_MS * 2 ** failures), connect);
    failures += 1;
    onDown();
  }

  keepPolling();
  connect();
  return {
    check() {
      if (ready) return ping();
      release();
      failures = 0;
      connect();
    },
    drop,
    stop() {
      release();
      cancelNext?.();
      cancelPoll?.();
    },
  };
}
