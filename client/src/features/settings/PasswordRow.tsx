import { useLingui } from '@lingui/react/macro';
import { NewPasswordField } from '@/features/accounts/AccountFields';
import { OwnPasswordField } from '@/features/accounts/OwnPasswordField';
import { refreshMe } from '@/sync/session';
import { DialogRow } from '@/ui/DialogRow';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { toast } from '@/ui/toast';

export function PasswordRow() {
  const { t } = useLingui();
  return <DialogRow icon="lock-outline" title={t`Change password`} dialog={PasswordDialog} />;
}

function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('PUT /api/me/password', {
    initial: { newPassword: '' },
    onDone() {
      toast(t`Password changed. Your other devices are signed out.`);
      onClose();
      return refreshMe();
    },
  });
  return (
    <FormDialog title={t`Change password`} action={t`Save`} form={form} onClose={onClose}>
      <OwnPasswordField label={t`Current password`} autoFocus {...form.text('currentPassword')} />
      <NewPasswordField label={t`New password`} {...form.text('newPassword')} />
    </FormDialog>
  );
}
