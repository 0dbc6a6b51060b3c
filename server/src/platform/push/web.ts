import pLimit from 'p-limit';
import { generateRequestDetails, generateVAPIDKeys, type VapidKeys } from 'web-push';
import type { App } from '../app';
import type { Config } from '../config';
import { storedSecret } from '../secrets';
import {
  type Outcome,
  outcomeOfStatus,
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type Push,
  type PushSender,
} from './sender';

const BROWSER_MAKERS =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|[\w.-]+\.(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;
const AT_ONCE = 20;

/** An endpoint comes from a user, who must not be able to make the server call any host that they like. */
export function isPushService({ webPushOrigins }: Config, endpoint: string): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { origin } = new URL(endpoint);
  return BROWSER_MAKERS.test(origin) || webPushOrigins.includes(origin);
}

export async function vapidKeys({ db }: App): Promise<VapidKeys> {
  return JSON.parse(await storedSecret(db, 'web-push', () => JSON.stringify(generateVAPIDKeys()))) as VapidKeys;
}

async function sendOne({ config, log }: App, vapid: VapidKeys, { address, keys, alert }: Push): Promise<Outcome> {
  if (!keys || !isPushService(config, address)) return 'gone';
  // The subject must be https or mailto, and Safari refuses localhost.
  const subject = config.publicUrl.startsWith('https:') ? config.publicUrl : 'mailto:classroom@example.org';
  try {
    const options = { vapidDetails: { subject, ...vapid }, TTL: PUSH_LIFETIME_SECONDS, urgency: 'high' } as const;
    const { headers, body } = generateRequestDetails({ endpoint: address, keys }, JSON.stringify(alert), options);
    const response = await fetch(address, {
      method: 'POST',
      headers,
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) log.warn({ status: response.status, service: new URL(address).host }, 'a web push failed');
    return response.status === 404 || response.status === 410 ? 'gone' : outcomeOfStatus(response.status);
  } catch (error) {
    log.warn({ reason: String(error), service: new URL(address).host }, 'a web push failed');
    return 'retry';
  }
}

export const webSender: PushSender = {
  name: 'web',
  async send(app, pushes) {
    const vapid = await vapidKeys(app);
    return pLimit(AT_ONCE).map(pushes, (push) => sendOne(app, vapid, push));
  },
};
