import { channelOf } from '@classroom/contract/links';
import type { App } from '../app';
import { after, MINUTE } from '../clock';
import type { Config } from '../config';
import type { Job } from '../events/job';
import { stillInAudience } from '../events/notifications';
import { type Outcome, outcomeOfStatus, PUSH_LIFETIME_SECONDS, PUSH_TIMEOUT_MS, type PushSender } from './sender';

const RECEIPT_WAIT = 15 * MINUTE;

/** A ticket and a receipt have the same shape. */
interface Verdict {
  status: 'ok' | 'error';
  id?: string;
  details?: { error?: string };
}

export function isExpoToken(address: string): boolean {
  return /^Expo(nent)?PushToken\[[^\]]+\]$/.test(address);
}

export function postToExpo(
  { url, accessToken }: NonNullable<Config['expoPush']>,
  action: string,
  body: unknown,
): Promise<Response> {
  return fetch(`${url}/--/api/v2/push/${action}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
  });
}

function outcomeOf({ log }: App, verdict: Verdict | undefined): Outcome {
  if (verdict?.status === 'ok') return 'sent';
  // The code only: Expo's message repeats the token.
  const reason = verdict?.details?.error;
  log.warn({ reason }, 'an Expo push failed');
  if (reason === 'DeviceNotRegistered') return 'gone';
  return reason === 'MessageRateExceeded' ? 'retry' : 'refused';
}

/** A ticket only says that Expo took a push. Its receipt, later, says whether Apple or Google did. */
export const readExpoReceipts: Job<{ tickets: { id: string; address: string }[] }> = {
  name: 'read-expo-receipts',
  async run(app, { tickets }) {
    if (!app.config.expoPush) return;
    const response = await postToExpo(app.config.expoPush, 'getReceipts', { ids: tickets.map(({ id }) => id) });
    if (!response.ok) throw new Error(`Expo answered ${response.status}`);
    const { data } = (await response.json()) as { data: Record<string, Verdict> };
    const dead = tickets
      .filter(({ id }) => data[id] && outcomeOf(app, data[id]) === 'gone')
      .map(({ address }) => address);
    if (dead.length > 0) await app.db.deleteFrom('pushDevices').where('address', 'in', dead).execute();
  },
};

/** For the app's icon, which the app itself cannot change while it is closed. */
async function unreadCounts({ db }: App, userIds: string[]): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('notifications as n')
    .where('n.userId', 'in', userIds)
    .where('n.readAt', 'is', null)
    .where(stillInAudience)
    .groupBy('n.userId')
    .select((eb) => ['n.userId', eb.fn.countAll<number>().as('unread')])
    .execute();
  return new Map(rows.map(({ userId, unread }) => [userId, unread]));
}

export const expoSender: PushSender = {
  name: 'expo',
  async send(app, pushes) {
    if (!app.config.expoPush) return pushes.map(() => 'refused');
    const unread = await unreadCounts(
      app,
      pushes.map(({ userId }) => userId),
    );
    const messages = pushes.map(({ address, alert, userId }) => ({
      to: address,
      title: alert.title,
      body: alert.body,
      data: alert.data,
      channelId: channelOf(alert),
      badge: unread.get(userId),
      sound: 'default',
      priority: 'high',
      ttl: PUSH_LIFETIME_SECONDS,
    }));
    const response = await postToExpo(app.config.expoPush, 'send', messages);
    if (!response.ok) {
      await response.body?.cancel();
      app.log.warn({ status: response.status }, 'Expo refused a batch of pushes');
      return pushes.map(() => outcomeOfStatus(response.status));
    }

    const { data } = (await response.json()) as { data: Verdict[] };
    const tickets = pushes.flatMap(({ address }, index) => (data[index]?.id ? [{ id: data[index].id, address }] : []));
    if (tickets.length > 0)
      await app.write(({ enqueue, now }) => enqueue(readExpoReceipts, { tickets }, { at: after(now, RECEIPT_WAIT) }));
    return pushes.map((_, index) => outcomeOf(app, data[index]));
  },
};
