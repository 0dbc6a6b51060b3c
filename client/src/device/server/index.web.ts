import type { Server } from './types';

export const server: Server = {
  url: () => location.origin,
  openSocket: (path) => new WebSocket(location.origin.replace(/^http/, 'ws') + path),
};
