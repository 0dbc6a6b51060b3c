import type { Reply } from '@classroom/contract/api';
import type { StaffMember } from '@classroom/contract/staff';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { refresh } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Row';
import { Picker } from '@/ui/Select';
import { Ruled } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { StaffExportRow } from '../exports/StaffExportRow';
import { printResetSlip } from '../students/resetSlip';
import { LinkDialog } from './LinkDialog';
import { describePosition, signsInAs } from './position';

type Position = Reply<'GET /api/staff/invitations'>['grantable'][number];

export function MemberDialog({
  member,
  grantable,
  onClose,
}: {
  member: StaffMember;
  grantable: Position[];
  onClose: () => void;
}) {
  const { t } = useLingui();
  const isDistrictAdmin = useMe().role === 'district_admin';
  const [granting, setGranting] = useState(false);
  const [invitation, setInvitation] = useState<Reply<'POST /api/staff/:positionId/invitation'>>();
  const { name, status, can } = member;
  const params = { positionId: member.id };
  const changed = () => refresh('GET /api/staff').then(onClose);
  const grant = ({ role, schoolId }: Position) =>
    api('POST /api/staff/:positionId/roles', { params, body: { role, ...(schoolId && { schoolId }) } }).then(
      changed,
      toastError,
    );

  async function deactivate() {
    const question = {
      title: t`Deactivate ${name}?`,
      message: t`They lose this role at once. Their classes keep their stories and points.`,
      action: t`Deactivate`,
      danger: true,
    };
    if (await confirm(question)) await api('DELETE /api/staff/:positionId', { params }).then(changed);
  }

  if (invitation) return <LinkDialog {...invitation} onClose={onClose} />;
  if (granting) {
    const options = grantable.map((position, at) => ({ value: String(at), label: describePosition(position) }));
    return (
      <Picker
        title={t`Give another role`}
        open
        options={options}
        value={undefined}
        onClose={() => setGranting(false)}
        onChange={(at) => grant(grantable[Number(at)] as Position)}
      />
    );
  }
  return (
    <Dialog title={name} flush onClose={onClose}>
      <Ruled>
        <Row start={<AdultAvatar name={name} />} title={describePosition(member)} detail={signsInAs(member)} />
        {can.manage && status === 'awaited' && (
          <Row
            icon="link-variant"
            title={t`Get an invitation link`}
            onPress={() => api('POST /api/staff/:positionId/invitation', { params }).then(setInvitation, toastError)}
          />
        )}
        {can.reset && (
          <Row
            icon="lock-reset"
            title={t`Reset the password`}
            onPress={() => printResetSlip({ id: member.userId, name }).catch(toastError)}
          />
        )}
        {can.manage && status === 'active' && (
          <Row icon="account-switch-outline" title={t`Give another role`} onPress={() => setGranting(true)} />
        )}
        {isDistrictAdmin && <StaffExportRow member={member} />}
        {can.manage && status === 'deactivated' && (
          <Row icon="account-check-outline" title={t`Reactivate`} onPress={() => grant(member)} />
        )}
        {can.manage && status !== 'deactivated' && (
          <Row icon="logout" danger title={t`Deactivate`} onPress={() => deactivate().catch(toastError)} />
        )}
      </Ruled>
    </Dialog>
  );
}
