import { renewLink } from '../../platform/auth/oneTimeLinks';
import type { Job } from '../../platform/events/job';
import { i18nFor } from '../../platform/i18n';
import { accessInvitation } from './invitations';

export const mailInvitation: Job<{ invitationId: string; language: string }> = {
  name: 'mail-invitation',
  async run(app, { invitationId, language }) {
    const letter = await app.write(async (change) => {
      const link = await renewLink(change, invitationId);
      return link && { ...link, invitation: await accessInvitation(change, link.token) };
    });
    if (!letter?.invitation.email) return;
    const i18n = i18nFor(language);
    const { email, invitedBy, placeName } = letter.invitation;
    await app.sendMail?.({
      to: email,
      subject: i18n._({
        id: 'mail.invite.subject',
        message: '{invitedBy} invites you to {placeName}',
        values: { invitedBy, placeName },
      }),
      paragraphs: [
        i18n._({ id: 'mail.invite.body', message: 'Open this link to join the staff on Classroom. It works once:' }),
        app.config.publicUrl + letter.path,
      ],
    });
  },
};
