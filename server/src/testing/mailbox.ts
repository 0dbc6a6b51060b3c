import { once } from 'node:events';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. */
export class Mailbox {
  /** What a server needs to send here. */
  settings = {};
  /** While set, it turns mail away as a busy server does. */
  busy = false;
  private readonly all: ParsedMail[] = [];
  private readonly smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, done) =>
      done(this.busy ? Object.assign(new Error('Try later'), { responseCode: 451 }) : undefined),
    onData: (stream, _session, done) => void simpleParser(stream).then((mail) => this.all.push(mail) && done()),
  });

  async open(): Promise<void> {
    await once(this.smtp.listen(0, '127.0.0.1'), 'listening');
    this.settings = {
      SMTP_URL: `smtp://127.0.0.1:${this.smtp.server.address().port}`,
      MAIL_FROM: 'School <office@school.example>',
    };
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtp.close(resolve));
  }

  of(address: string): ParsedMail[] {
    return this.all.filter((mail) => mail.to.text === address);
  }
}
