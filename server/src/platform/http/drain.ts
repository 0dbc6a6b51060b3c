import type { Server, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const REQUESTS_MS = 10_000;
const SWEEP_MS = 50;

/** Keeps answering for `noticeMs`, while a load balancer notices. Then lets the requests under way finish. */
export async function drain(server: Server, noticeMs: number, dropSockets: () => void): Promise<void> {
  // Clients then open their next connection elsewhere, and none is cut just as it is reused.
  server.prependListener('request', (_request, response: ServerResponse) => response.setHeader('connection', 'close'));
  await sleep(noticeMs);

  const closed = new Promise((resolve) => server.close(resolve));
  dropSockets();
  // Node closes only the connections that are idle now, and not those that become so.
  const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
  const cutOff = setTimeout(() => server.closeAllConnections(), REQUESTS_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(cutOff);
}
