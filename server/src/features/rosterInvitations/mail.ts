import type { I18n } from '@lingui/core';
import type { Job } from '../../platform/events/job';
import { i18nFor } from '../../platform/i18n';
import { loadUser } from '../accounts/users';
import { describeAwaited } from './claiming';
import { linkToMail } from './issuing';

function letterIn(
  i18n: I18n,
  role: 'teacher' | 'parent',
  values: { name: string; placeName: string },
): { subject: string; text: string } {
  return {
    subject: i18n._({ id: 'mail.claim.subject', message: '{placeName} invites you to Classroom', values }),
    text:
      role === 'teacher'
        ? i18n._({
            id: 'mail.claim.teacher',
            message: '{name}, your classes are ready. This link is for you alone, and works once:',
            values,
          })
        : i18n._({
            id: 'mail.claim.parent',
            message:
              "{name}, see photos and news from your child's class, and message the teacher. This link is for you alone, and works once:",
            values,
          }),
  };
}

/** In the reader's language and in English. It names no child, since a roster's address may be wrong. */
export const mailRosterInvitation: Job<{ userId: string; email: string }> = {
  name: 'mail-roster-invitation',
  concurrency: 4,
  async run(app, { userId, email }) {
    const awaited = await describeAwaited(app.db, userId);
    if (!awaited) return;
    const user = await loadUser(app.db, userId);
    const link = await app.write((change) => linkToMail(app, change, user, email));
    const letters = [...new Set([i18nFor(user.language), i18nFor('en')])].map((i18n) =>
      letterIn(i18n, awaited.role, awaited),
    );
    await app.sendMail?.({
      to: email,
      subject: letters.map(({ subject }) => subject).join(' / '),
      paragraphs: letters.flatMap(({ text }) => [text, link]),
    });
  },
};
