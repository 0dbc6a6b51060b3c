import type { Reply } from '@classroom/contract/api';
import { staffRoles } from '@classroom/contract/roles';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { roleName } from '@/features/accounts/roleNames';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Select } from '@/ui/Select';
import { TextField } from '@/ui/TextField';
import { toast } from '@/ui/toast';
import { useSendsMail } from '../email/useSendsMail';
import { LinkDialog } from './LinkDialog';

type Props = {
  grantable: Reply<'GET /api/staff/invitations'>['grantable'];
  onInvited: () => unknown;
  onClose: () => void;
};

export function InviteDialog({ grantable, onInvited, onClose }: Props) {
  const { t } = useLingui();
  const [made, setMade] = useState<Reply<'POST /api/staff/invitations'>>();
  const sendsMail = useSendsMail();
  const roles = staffRoles.filter((role) => grantable.some((position) => position.role === role));
  const schoolsFor = (role: string) =>
    grantable.flatMap(({ schoolId, schoolName, ...position }) =>
      position.role === role && schoolId ? [{ value: schoolId, label: schoolName ?? '' }] : [],
    );

  const form = useForm('POST /api/staff/invitations', {
    initial: { name: '', role: roles[0] ?? 'teacher' },
    prepare({ schoolId, email, ...typed }) {
      const values = email?.trim() ? { ...typed, email } : typed;
      const schools = schoolsFor(values.role);
      if (schools.length === 0) return values;
      return { ...values, schoolId: (schools.length === 1 ? schools[0]?.value : schoolId) ?? '' };
    },
    onDone(invitation) {
      setMade(invitation);
      onInvited();
      if (invitation.link) return;
      toast(t`Invitation sent`);
      onClose();
    },
  });

  if (made?.link) return <LinkDialog {...made} link={made.link} onClose={onClose} />;

  const schools = schoolsFor(form.values.role);
  return (
    <FormDialog
      title={t`Invite staff`}
      action={form.values.email ? t`Send invitation` : t`Create link`}
      form={form}
      onClose={onClose}
    >
      <TextField label={t`Their name`} kind="name" autoComplete="off" autoFocus {...form.text('name')} />
      <Select
        label={t`Role`}
        options={roles.map((role) => ({ value: role, label: roleName(role) }))}
        {...form.field('role')}
      />
      {schools.length > 1 && <Select label={t`School`} options={schools} {...form.field('schoolId')} />}
      {sendsMail && (
        <TextField
          label={t`Their email`}
          kind="email"
          hint={t`Leave it empty to get a link to pass on yourself.`}
          {...form.text('email')}
        />
      )}
    </FormDialog>
  );
}
