import { fieldError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { announceAccess } from '../../platform/auth/logins';
import { createLink, voidLinks } from '../../platform/auth/oneTimeLinks';
import type { Change } from '../../platform/change';
import { DAY } from '../../platform/clock';
import type { Job } from '../../platform/events/job';
import { i18nFor } from '../../platform/i18n';
import { loadUser } from './users';

/** The link is made when the mail leaves, so its token is never stored. */
export const mailVerification: Job<{ userId: string; email: string }> = {
  name: 'mail-verification',
  concurrency: 4,
  async run(app, { userId, email }) {
    const i18n = i18nFor((await loadUser(app.db, userId)).language);
    const { path } = await app.write(async (change) => {
      await voidLinks(change, 'verify', userId);
      return createLink(change, 'verify', { lifetime: 3 * DAY, userId, email });
    });
    // No name in it: anyone can have this mail sent to any address.
    await app.sendMail?.({
      to: email,
      subject: i18n._({ id: 'mail.verify.subject', message: 'Confirm your email address' }),
      paragraphs: [
        i18n._({
          id: 'mail.verify.body',
          message: 'Open this link to confirm this address for your Classroom account:',
        }),
        app.config.publicUrl + path,
        i18n._({ id: 'mail.ignore', message: 'If you did not ask for this, you can ignore it.' }),
      ],
    });
  },
};

/** Frees an address for someone who has proved it. An unverified holder keeps it as a username, to sign in with. */
export async function takeFromUnverified(change: Change, email: string, exceptUserId?: string): Promise<void> {
  const holder = await change.tx
    .selectFrom('users')
    .select(['id', 'emailVerifiedAt'])
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!holder || holder.id === exceptUserId) return;
  if (holder.emailVerifiedAt) throw fieldError('identifier', 'identifier_taken');
  await change.tx
    .updateTable('users')
    .set({ email: null, username: sql`coalesce(username, email)` })
    .where('id', '=', holder.id)
    .execute();
  await audit(change, { actorId: exceptUserId ?? null, action: 'email_taken_over', subjectId: holder.id });
  announceAccess(change, holder.id);
}

export async function setVerifiedEmail(change: Change, userId: string, email: string): Promise<void> {
  await takeFromUnverified(change, email, userId);
  await change.tx.updateTable('users').set({ email, emailVerifiedAt: change.now }).where('id', '=', userId).execute();
  await voidLinks(change, 'reset', userId);
  await audit(change, { actorId: userId, action: 'email_verified', subjectId: userId });
}
