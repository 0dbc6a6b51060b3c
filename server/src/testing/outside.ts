import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { beforeAll } from 'vitest';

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

/** A real SMTP server on loopback, for one test file. */
export function useMailbox() {
  const all: ParsedMail[] = [];
  const mailbox = {
    settings: {},
    /** While set, it turns mail away as a busy server does. */
    busy: false,
    of: (address: string) => all.filter((mail) => mail.to.text === address),
  };
  beforeAll(async () => {
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onMailFrom: (_from, _session, done) =>
        done(mailbox.busy ? Object.assign(new Error('Try later'), { responseCode: 451 }) : undefined),
      onData: (stream, _session, done) => void simpleParser(stream).then((mail) => all.push(mail) && done()),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    mailbox.settings = {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'School <office@school.example>',
    };
    return () => new Promise((resolve) => smtp.close(resolve));
  });
  return mailbox;
}
