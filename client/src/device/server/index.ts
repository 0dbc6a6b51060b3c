import { storage } from '../storage';
import type { Server } from './types';

/** React Native's own WebSocket takes headers, which the DOM's types do not know. */
type NativeWebSocket = new (url: string, protocols: undefined, options: { headers: object }) => WebSocket;

const KEY = 'server';

let chosen: string | undefined;

function builtIn(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  return url ? new URL(url).origin : '';
}

export const server: Server = {
  url: () => chosen ?? builtIn(),
  async restore() {
    chosen = await storage.get<string>(KEY);
  },
  async choose(url) {
    await storage.set(KEY, url);
    chosen = url;
  },
  openSocket: (path, headers) =>
    new (WebSocket as NativeWebSocket)(server.url().replace(/^http/, 'ws') + path, undefined, { headers }),
};
