import type { Transporter } from 'nodemailer';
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

export async function smtpTransport(url: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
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
  let transport: Transporter | undefined;
  return async ({ to, subject, paragraphs, unsubscribeUrl }) => {
    const headers = unsubscribeUrl
      ? { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }
      : undefined;
    transport ??= await smtpTransport(smtp.url);
    await transport.sendMail({
      from: smtp.from,
      to: { name: '', address: to },
      subject,
      text: `${paragraphs.join('\n\n')}\n`,
      headers,
    });
  };
}
