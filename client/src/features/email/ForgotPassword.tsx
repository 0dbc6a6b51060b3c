import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Dialog } from '@/ui/Dialog';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useSendsMail } from './useSendsMail';

export function ForgotPassword({ typed, onClose }: { typed: string; onClose: () => void }) {
  const { t } = useLingui();
  const sendsMail = useSendsMail();
  const [sent, setSent] = useState(false);
  const form = useForm('POST /api/password-resets', {
    initial: { email: typed.includes('@') ? typed : '' },
    onDone: () => setSent(true),
  });
  const title = t`Forgot your password?`;
  const askSchool = t`Ask your school for a reset link. Whoever runs its server can make one, and it lets you choose a new password.`;

  if (!sendsMail || sent) {
    return (
      <Dialog title={title} onClose={onClose}>
        {sent && (
          <Text role="status">{t`If an account has confirmed that address, a link is on its way. If none comes:`}</Text>
        )}
        <Text>{askSchool}</Text>
      </Dialog>
    );
  }
  return (
    <FormDialog title={title} action={t`Send a reset link`} form={form} onClose={onClose}>
      <TextField label={t`Email`} kind="email" autoFocus {...form.text('email')} />
      <Text variant="detail">
        {t`No email address?`} {askSchool}
      </Text>
    </FormDialog>
  );
}
