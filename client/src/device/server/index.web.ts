import type { Server } from './types';

export const server: Server = {
  url: () => location.origin,
  restore: async () => undefined,
  openSocket: (path) => new WebSocket(location.origin.replace(/^http/, 'ws') + path),
};
