import { useLingui } from '@lingui/react/macro';
import { OwnPasswordField } from '@/features/accounts/OwnPasswordField';
import { useMe } from '@/sync/session';
import { DialogRow } from '@/ui/DialogRow';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { TextField } from '@/ui/TextField';
import { toast } from '@/ui/toast';

export function EmailRow() {
  const { t } = useLingui();
  const { email, emailVerified } = useMe();
  const detail = email
    ? emailVerified
      ? t`Confirmed`
      : t`Not confirmed yet`
    : t`Add one, to reset your password by yourself`;
  return <DialogRow icon="email-outline" title={t`Email address`} detail={detail} dialog={EmailDialog} />;
}

function EmailDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('POST /api/me/email', {
    initial: { email: useMe().email ?? '' },
    onDone() {
      toast(t`Open the link in the mail that is on its way.`);
      onClose();
    },
  });
  return (
    <FormDialog title={t`Email address`} action={t`Send a link to confirm it`} form={form} onClose={onClose}>
      <TextField label={t`Email`} kind="email" {...form.text('email')} />
      <OwnPasswordField {...form.text('password')} />
    </FormDialog>
  );
}
