import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from './config';

const TIMEOUT_MS = 15_000;

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
  /** An address that stops this kind of mail when it is posted to. */
  unsubscribeUrl?: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

export function smtpTransport(url: string): Transporter {
  return createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
}

/** Nothing until SMTP is configured. Call it from a job, which retries. */
export function smtpSender({ smtp }: Config): SendMail | undefined {
  if (!smtp) return undefined;
  const transport = smtpTransport(smtp.url);
  return async ({ to, subject, paragraphs, unsubscribeUrl }) => {
    const headers = unsubscribeUrl
      ? { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }
      : undefined;
    await transport.sendMail({
      from: smtp.from,
      to: { name: '', address: to },
      subject,
      text: `${paragraphs.join('\n\n')}\n`,
      headers,
    });
  };
}
