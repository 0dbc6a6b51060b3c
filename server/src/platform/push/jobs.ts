import type { Alert } from '@classroom/contract/links';
import { sql } from 'kysely';
import type { App } from '../app';
import { MINUTE } from '../clock';
import type { Job } from '../events/job';
import { alertOf, noticeKind, stillInAudience } from '../events/notifications';
import { expoSender, readExpoReceipts } from './expo';
import { localSender } from './local';
import { mailSender } from './mail';
import type { Outcome, Push, PushSender } from './sender';
import { webSender } from './web';

const BATCH = 100;
/** The waits double from a minute, so the last try is about an hour after the first. */
const MOST_ATTEMPTS = 7;

/** A retry can fall into quiet hours, and so can a push that waited for hours which have changed since. */
async function holdForQuietHours({ db, clock }: App, sender: PushSender): Promise<void> {
  const now = clock.now();
  await sql`
    update pushes set due_at = held.until from (
      select p.id, after_quiet_hours(s.quiet_hours, ${now}) as until
      from pushes p join notifications n on n.id = p.notification_id join notification_settings s on s.user_id = n.user_id
      where p.sender = ${sender.name} and p.due_at <= ${now} and not n.urgent and after_quiet_hours(s.quiet_hours, ${now}) > ${now}
      for update of p skip locked
    ) held where pushes.id = held.id`.execute(db);
}

/** Taking a push also sets its next try, so one whose sender crashes is retried like one that failed. */
async function takeDue({ db, clock }: App, sender: PushSender): Promise<number[]> {
  const now = clock.now();
  const { rows } = await sql<{ id: number }>`
    update pushes set attempts = attempts + 1, due_at = ${now}::timestamptz + interval '1 minute' * 2 ^ attempts
    where id = any (array(
      select id from pushes where sender = ${sender.name} and due_at <= ${now} order by due_at, id limit ${sql.lit(BATCH)} for update skip locked
    ))
    returning id`.execute(db);
  return rows.map((row) => row.id);
}

/** Leaves out what has been read, muted or taken back since, and whoever has lost access or whose login has lapsed. */
async function stillWanted(app: App, ids: number[]): Promise<(Push & { id: number; attempts: number })[]> {
  const rows = await app.db
    .selectFrom('pushes as p')
    .innerJoin('notifications as n', 'n.id', 'p.notificationId')
    .innerJoin('users as u', 'u.id', 'n.userId')
    .leftJoin('notificationSettings as s', 's.userId', 'n.userId')
    .leftJoin('pushDevices as d', 'd.loginId', 'p.loginId')
    .leftJoin('logins as l', 'l.id', 'p.loginId')
    .where(sql<boolean>`p.id = any (${ids})`)
    .where((eb) => eb('p.loginId', 'is', null).or('l.expiresAt', '>', app.clock.now()))
    .where('n.readAt', 'is', null)
    .where(stillInAudience)
    .selectAll('n')
    .select(['p.id as pushId', 'p.attempts', 'u.language', 's.previews', 's.mutedTopics', 'd.address', 'd.keys'])
    .select(
      sql<string | null>`case when p.sender = 'mail' and u.email_verified_at is not null then u.email end`.as('email'),
    )
    .orderBy('p.id')
    .execute();
  const pushes = [];
  // A batch is often one post to many readers.
  const alerts = new Map<string, Alert | undefined>();
  for (const row of rows) {
    if (!row.urgent && row.mutedTopics?.some((topic) => topic === noticeKind(app, row.kind)?.topic)) continue;
    const { pushId, attempts, userId, address, email, keys, kind, params, language } = row;
    const same = JSON.stringify([kind, params, row.linkId, language, row.previews]);
    if (!alerts.has(same)) alerts.set(same, await alertOf(app, row));
    const alert = alerts.get(same);
    if (alert)
      pushes.push({
        id: pushId,
        attempts,
        notificationId: row.id,
        userId,
        alert,
        notice: { kind, params, language },
        address: address ?? email ?? '',
        keys: keys ?? undefined,
      });
  }
  return pushes;
}

/** One way that got through is enough, whatever the others did. */
async function recordDelivery({ db }: App, pushes: Push[], outcomes: Outcome[]): Promise<void> {
  const tried = pushes.map((push) => push.notificationId);
  const sent = tried.filter((_, index) => outcomes[index] === 'sent');
  await sql`
    update notifications set delivered = id = any (${sent}::uuid[])
    where id = any (array(
      select id from notifications where id = any (${tried}::uuid[]) and delivered is not true order by id for no key update
    ))`.execute(db);
}

async function sendBatch(app: App, sender: PushSender, ids: number[]): Promise<void> {
  const pushes = await stillWanted(app, ids);
  const outcomes = await (pushes.length > 0 ? sender.send(app, pushes) : Promise.resolve([])).catch(
    (error: unknown): Outcome[] => {
      app.log.warn({ reason: String(error), sender: sender.name }, 'a batch of pushes failed');
      return pushes.map(() => 'retry');
    },
  );
  const retried = pushes
    .filter(({ attempts }, index) => outcomes[index] === 'retry' && attempts < MOST_ATTEMPTS)
    .map(({ id }) => id);
  const dead = pushes.filter((_, index) => outcomes[index] === 'gone').map(({ address }) => address);
  if (sender !== localSender) await recordDelivery(app, pushes, outcomes);
  await sql`delete from pushes where id = any (${ids.filter((id) => !retried.includes(id))})`.execute(app.db);
  if (dead.length > 0) await app.db.deleteFrom('pushDevices').where('address', 'in', dead).execute();
}

/** A job for each sender, so that a slow service holds up no other. Its recurrence picks up retries and ended quiet hours. */
function sendingJob(sender: PushSender): Job {
  return {
    name: pushJobName(sender.name),
    every: MINUTE,
    async run(app) {
      await holdForQuietHours(app, sender);
      for (let ids = await takeDue(app, sender); ids.length > 0; ids = await takeDue(app, sender))
        await sendBatch(app, sender, ids);
    },
  };
}

export function pushJobName(sender: string): string {
  return `push-${sender}`;
}

export const pushJobs: Job<object>[] = [
  ...[localSender, webSender, expoSender, mailSender].map(sendingJob),
  readExpoReceipts,
];
