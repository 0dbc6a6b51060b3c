import { useLingui } from '@lingui/react/macro';
import { InvitationOffer } from '@/features/accounts/InvitationOffer';
import { OneTimeLink } from '@/features/accounts/OneTimeLink';

export function ClaimScreen() {
  const { t } = useLingui();
  return (
    <OneTimeLink
      preview="POST /api/roster-invitations/preview"
      remedy={t`If you have used it already, sign in. If not, ask your school for a new one.`}
    >
      {(invitation) => {
        const { name } = invitation;
        return (
          <InvitationOffer
            kind="roster-invitations"
            invitation={invitation}
            text={t`This invitation is for ${name}.`}
          />
        );
      }}
    </OneTimeLink>
  );
}
