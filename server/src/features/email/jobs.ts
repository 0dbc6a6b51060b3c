import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { after, HOUR, MINUTE } from '../../platform/clock';
import type { Job } from '../../platform/events/job';
import { i18nFor } from '../../platform/i18n';
import { createResetLink } from '../accounts/resets';
import { loadUser } from '../accounts/users';
import { messageSent } from '../messages/send';

const UNREAD_FOR = HOUR;

export const mailReset: Job<{ email: string }> = {
  name: 'mail-reset',
  async run(app, { email }) {
    const user = await app.db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .where('emailVerifiedAt', 'is not', null)
      .executeTakeFirst();
    if (!user) return;
    const i18n = i18nFor(user.language);
    const path = await app.write((change) =>
      createResetLink(change, user.id, user.id, { lifetime: HOUR, mailedTo: email }),
    );
    await app.sendMail?.({
      to: email,
      subject: i18n._({ id: 'mail.reset.subject', message: 'Choose a new password' }),
      paragraphs: [
        i18n._({ id: 'mail.reset.body', message: 'Open this link within an hour to choose a new Classroom password:' }),
        app.config.publicUrl + path,
        i18n._({ id: 'mail.ignore', message: 'If you did not ask for this, you can ignore it.' }),
      ],
    });
  },
};

export function unsubscribeSignature({ tokens }: App, userId: string): string {
  return tokens.signLink(['unsubscribe', userId]);
}

export const mailUnread: Job<{ userId: string; count: number }> = {
  name: 'mail-unread',
  concurrency: 4,
  async run(app, { userId, count }) {
    const { email, emailVerifiedAt, language } = await loadUser(app.db, userId);
    if (!email || !emailVerifiedAt) return;
    const [i18n, { publicUrl }] = [i18nFor(language), app.config];
    await app.sendMail?.({
      to: email,
      subject: i18n._({
        id: 'mail.unread.subject',
        message:
          '{count, plural, one {You have an unread message from school} other {You have # unread messages from school}}',
        values: { count },
      }),
      paragraphs: [
        i18n._({ id: 'mail.unread.body', message: 'Read and answer here:' }),
        `${publicUrl}/notifications`,
        i18n._({
          id: 'mail.unread.stop',
          message: "To stop these notes, use your mail app's Unsubscribe button, or go to:",
        }),
        `${publicUrl}/notifications/settings`,
      ],
      unsubscribeUrl: `${publicUrl}/api/unsubscribe/${userId}/${unsubscribeSignature(app, userId)}`,
    });
  },
};

/** One note to each person with messages unread for an hour, outside their quiet hours. Each message counts once. */
export const findUnread: Job = {
  name: 'find-unread',
  every: 30 * MINUTE,
  async run(app) {
    if (!app.sendMail) return;
    await app.write(async ({ tx, now, enqueue }) => {
      const { rows } = await sql<{ userId: string; count: number }>`
        with due as (
          update notifications n set mailed = true
          where n.kind = ${messageSent.name} and n.read_at is null and not n.mailed and n.created_at < ${after(now, -UNREAD_FOR)}
            and after_quiet_hours((select quiet_hours from notification_settings where user_id = n.user_id), ${now}) = ${now}
          returning n.user_id, (n.params ->> 'messageId')::uuid as message_id
        )
        select due.user_id, count(*) as count from due
        join users u on u.id = due.user_id and u.email_verified_at is not null
        left join notification_settings s on s.user_id = u.id
        join messages m on m.id = due.message_id and m.unsent_at is null
        join threads t on t.id = m.thread_id
        where s.unread_mail is not false and m.seq > case when t.parent_id = u.id then t.parent_read_seq else t.staff_read_seq end
          and exists (select from access.thread_readers r where r.thread_id = t.id and r.user_id = u.id)
        group by due.user_id`.execute(tx);
      for (const row of rows) await enqueue(mailUnread, row);
    });
  },
};
