import type { Server } from './types';

/** React Native's own WebSocket takes headers, which the DOM's types do not know. */
type NativeWebSocket = new (url: string, protocols: undefined, options: { headers: object }) => WebSocket;

export const server: Server = {
  url: () => (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/+$/, ''),
  openSocket: (path, headers) =>
    new (WebSocket as NativeWebSocket)(server.url().replace(/^http/, 'ws') + path, undefined, { headers }),
};
