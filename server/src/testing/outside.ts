import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { beforeAll } from 'vitest';
import { Mailbox } from './mailbox';

export interface Received {
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

interface Answer {
  status: number;
  json?: unknown;
}

/** An outside HTTP service on loopback, for one test file. */
export function useService(answer: (request: Received) => Answer | Promise<Answer>): { url: string } {
  const service = { url: '' };
  beforeAll(async () => {
    const server = createServer(async (request, response) => {
      const { status, json } = await answer({
        path: request.url ?? '',
        headers: request.headers,
        body: await buffer(request),
      });
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json));
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    service.url = `http://127.0.0.1:${server.address().port}`;
    return () => void server.close().closeAllConnections();
  });
  return service;
}

/** A mailbox for one test file. */
export function useMailbox(): Mailbox {
  const mailbox = new Mailbox();
  beforeAll(async () => {
    await mailbox.open();
    return () => mailbox.close();
  });
  return mailbox;
}
