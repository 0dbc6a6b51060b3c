import { once } from 'node:events';
import { LIVE_PATH, type LiveEvent, type ServerFrame } from '@classroom/contract/live';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { TestServer } from './server';

export interface Listening {
  socket: WebSocket;
  /** The close code. */
  closed: Promise<number>;
  /** Every event on a channel so far, once all that is due has arrived. An empty list proves that none came. */
  heard<C extends LiveEvent['channel']>(channel: C): Promise<Extract<LiveEvent, { channel: C }>[]>;
}

export async function listen(server: TestServer, { token }: { token: string }): Promise<Listening> {
  await server.settle();
  const socket = new WebSocket(server.url + LIVE_PATH, { headers: { authorization: `Bearer ${token}` } });
  onTestFinished(() => socket.terminate());
  const frames: ServerFrame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await Promise.race([once(socket, 'message'), closed]);

  const pongs = (): number => frames.filter((frame) => frame.channel === 'pong').length;
  return {
    socket,
    closed,
    async heard(channel) {
      await server.settle();
      const before = pongs();
      socket.send(JSON.stringify({ type: 'ping' }));
      await expect.poll(pongs, { interval: 5, timeout: 10_000 }).toBeGreaterThan(before);
      return frames.filter((frame) => frame.channel === channel) as never;
    },
  };
}
