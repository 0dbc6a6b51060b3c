import { openingPathOf } from '@classroom/contract/links';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { after, DAY, MINUTE } from '../../platform/clock';
import type { Job } from '../../platform/events/job';
import { alertOf, noticeKind, stillInAudience } from '../../platform/events/notifications';
import { i18nFor } from '../../platform/i18n';
import { loadUser } from '../accounts/users';
import { todoOf } from '../todo/lists';

export const USUAL_HOUR = 18;
const MOST_LINES = 30;
/** After downtime a digest still goes, but not in the middle of the night. */
const LATE_BY_AT_MOST = '3 hours';

interface Digest {
  userId: string;
  since: string;
  until: string;
}

export function digestLinkParts(userId: string): string[] {
  return ['unsubscribe-digest', userId];
}

/** What the parent has not read in the app, each thing once, and only while it is still theirs to see. */
async function newsOf(app: App, { userId, since, until }: Digest, language: string): Promise<string[]> {
  const rows = await app.db
    .selectFrom('notifications as n')
    .leftJoin('notificationSettings as s', 's.userId', 'n.userId')
    .where('n.userId', '=', userId)
    .where('n.readAt', 'is', null)
    .where('n.createdAt', '>', since)
    .where('n.createdAt', '<=', until)
    .where(stillInAudience)
    .selectAll('n')
    .select('s.previews')
    .orderBy('n.createdAt')
    .orderBy('n.id')
    .execute();
  const lines = new Map<string, string>();
  for (const row of rows) {
    const alert = await alertOf(app, { ...row, language, previews: noticeKind(app, row.kind)?.titled ?? row.previews });
    if (alert)
      lines.set(
        row.linkId,
        [alert.title, alert.body, app.config.publicUrl + openingPathOf(alert.data)].filter(Boolean).join('\n'),
      );
  }
  return [...lines.values()];
}

export const mailDigest: Job<Digest> = {
  name: 'mail-digest',
  concurrency: 4,
  async run(app, digest) {
    const { userId } = digest;
    const { email, emailVerifiedAt, language } = await loadUser(app.db, userId);
    const news = await newsOf(app, digest, language);
    if (!email || !emailVerifiedAt || news.length === 0) return;
    const [i18n, { publicUrl }] = [i18nFor(language), app.config];
    const count = (await todoOf(app, { userId, role: 'parent' })).length;
    const owed = i18n._({
      id: 'mail.digest.todo',
      message: '{count, plural, one {You have # thing to do:} other {You have # things to do:}}',
      values: { count },
    });
    await app.sendMail?.({
      to: email,
      subject: i18n._({ id: 'mail.digest.subject', message: 'Your day at school' }),
      paragraphs: [
        ...(count > 0 ? [`${owed}\n${publicUrl}/`] : []),
        ...news.slice(-MOST_LINES),
        `${i18n._({ id: 'mail.digest.stop', message: 'To change the hour of this mail, or stop it:' })}\n${publicUrl}/notifications/settings`,
      ],
      unsubscribeUrl: `${publicUrl}/api/unsubscribe-digest/${userId}/${app.tokens.signLink(digestLinkParts(userId))}`,
    });
  },
};

/** Claims each parent whose hour has come and who has news from before it. The claim and its job commit together. */
export const findDigests: Job = {
  name: 'find-digests',
  every: 10 * MINUTE,
  async run(app) {
    if (!app.sendMail) return;
    await app.write(async ({ tx, now, enqueueEach }) => {
      const { rows } = await sql<Digest>`
        with readers as (
          select u.id as user_id, d.sent_until, make_interval(hours => coalesce(d.hour, ${USUAL_HOUR})) as hour,
            coalesce(d.time_zone, school.time_zone) as zone
          from users u left join digests d on d.user_id = u.id, lateral (
            select s.time_zone from access.school_families f join schools s on s.id = f.school_id where f.user_id = u.id limit 1
          ) school
          where u.email_verified_at is not null and d.enabled is not false
            and u.id in (select user_id from notifications where read_at is null and created_at > ${after(now, -2 * DAY)})
        ), slots as (
          select user_id, sent_until, (date_trunc('day', (${now}::timestamptz at time zone zone) - hour) + hour) at time zone zone as until
          from readers
        ), due as (
          select user_id, until, greatest(sent_until, until - interval '25 hours') as since from slots
          where until > ${now}::timestamptz - ${LATE_BY_AT_MOST}::interval and coalesce(sent_until < until - interval '12 hours', true)
        ), claimed as (
          insert into digests as d (user_id, sent_until) select user_id, until from due
          on conflict (user_id) do update set sent_until = excluded.sent_until where d.sent_until is distinct from excluded.sent_until
          returning user_id
        )
        select due.* from due join claimed using (user_id)`.execute(tx);
      await enqueueEach(mailDigest, rows);
    });
  },
};
