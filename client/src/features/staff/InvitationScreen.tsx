import { useLingui } from '@lingui/react/macro';
import { InvitationOffer } from '@/features/accounts/InvitationOffer';
import { OneTimeLink } from '@/features/accounts/OneTimeLink';
import { roleName } from '@/features/accounts/roleNames';

export function InvitationScreen() {
  const { t } = useLingui();
  return (
    <OneTimeLink preview="POST /api/invitations/preview" remedy={t`Ask whoever invited you for a new link.`}>
      {(invitation) => {
        const [{ invitedBy }, role] = [invitation, roleName(invitation.role)];
        return (
          <InvitationOffer
            kind="invitations"
            invitation={invitation}
            text={t`${invitedBy} has invited you. Your role: ${role}.`}
          />
        );
      }}
    </OneTimeLink>
  );
}
