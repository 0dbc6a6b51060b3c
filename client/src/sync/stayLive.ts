import { LIVE_PATH, type ServerFrame } from '@classroom/contract/live';
import { connection } from '@/device/connection';
import { server } from '@/device/server';
import { tabs } from '@/device/tabs';
import type { Account, Login } from './account';
import { systemClock } from './clock';
import { inBackground } from './failures';
import { catchUps, liveEvents } from './liveEvents';
import { dropContent } from './lostAccess';
import { useNetwork } from './network';
import { outboxOf } from './outbox';
import { refreshAll } from './queryCache';
import { headersFor } from './request';
import { refreshMe } from './session';
import { startSocket } from './socket';

function catchUp(): void {
  inBackground(refreshMe());
  inBackground(refreshAll());
  catchUps.emit();
}

/** Runs the socket and the outbox for a login, until the function that it answers is called. */
export function stayLive(account: Account, login: Login): () => void {
  const outbox = outboxOf(account);
  let state: 'starting' | 'live' | 'down' = 'starting';

  function receive(frame: ServerFrame): void {
    useNetwork.setState({ answering: true });
    if (frame.channel === 'pong') return;
    if (frame.channel === 'ready') {
      state = 'live';
      catchUp();
      inBackground(outbox.sendNow());
      return;
    }
    if (frame.channel === 'access') {
      inBackground(refreshMe());
      inBackground(dropContent(account, { evenOnScreen: false }));
    }
    liveEvents.emit(frame);
  }

  const socket = startSocket({
    clock: systemClock,
    open: () => server.openSocket(LIVE_PATH, headersFor(login)),
    onFrame: receive,
    onPoll: catchUp,
    onDown() {
      // A request tells a server that is gone from a network that only blocks sockets.
      if (state !== 'down') inBackground(refreshMe());
      state = 'down';
    },
    // In a browser the socket may have opened with another tab's newer cookie, so a request decides.
    onSignedOut: () => inBackground(refreshMe()),
  });

  function resume(): void {
    socket.check();
    if (state !== 'live') catchUp();
    inBackground(outbox.sendNow());
  }

  const stops = [
    socket.stop,
    outbox.start(),
    tabs.listen('outbox', () => inBackground(outbox.load())),
    connection.onForeground(resume),
    useNetwork.subscribe(({ connected }, before) => {
      if (connected === before.connected) return;
      if (connected) return resume();
      socket.drop();
      outbox.pause();
    }),
  ];
  return () => {
    for (const stop of stops) stop();
  };
}
