import type { StaffInvitation } from '@classroom/contract/staff';
import { useLingui } from '@lingui/react/macro';
import { formatDate } from '@/i18n/format';
import { api } from '@/sync/api';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { toast, toastError } from '@/ui/toast';
import { describePosition } from './position';

export function OpenInvitations({ items, onWithdrawn }: { items: StaffInvitation[]; onWithdrawn: () => unknown }) {
  const { t } = useLingui();

  async function withdraw({ id, name }: StaffInvitation) {
    const title = t`Withdraw the invitation for ${name}?`;
    if (!(await confirm({ title, message: t`Its link stops working.`, action: t`Withdraw`, danger: true }))) return;
    await api('DELETE /api/staff/invitations/:invitationId', { params: { invitationId: id } });
    toast(t`Invitation withdrawn`);
  }

  return (
    <Section title={t`Invited`}>
      {items.map((invitation) => {
        const { name } = invitation;
        const position = describePosition(invitation);
        const date = formatDate(invitation.expiresAt);
        return (
          <Row
            key={invitation.id}
            icon="clock-outline"
            title={name}
            detail={t`${position} · until ${date}`}
            actions={
              <Button
                label={t`Withdraw`}
                aria-label={t`Withdraw the invitation for ${name}`}
                variant="text"
                compact
                onPress={() => withdraw(invitation).catch(toastError).finally(onWithdrawn)}
              />
            }
          />
        );
      })}
    </Section>
  );
}
