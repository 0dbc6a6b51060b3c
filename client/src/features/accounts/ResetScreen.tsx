import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { signIn } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Text } from '@/ui/Text';
import { NewPasswordField } from './AccountFields';
import { OneTimeLink } from './OneTimeLink';

export function ResetScreen() {
  const { t } = useLingui();
  return (
    <OneTimeLink preview="POST /api/password-resets/preview" remedy={t`Ask your school for a new reset link.`}>
      {(link) => <ResetForm {...link} />}
    </OneTimeLink>
  );
}

function ResetForm({ token, name, identifier }: { token: string; name: string; identifier: string }) {
  const { t } = useLingui();
  const form = useForm('POST /api/password-resets/complete', {
    initial: { token, password: '' },
    async onDone(session) {
      await signIn(session);
      router.replace('/');
    },
  });
  return (
    <BoardScreen doodle="pencil" title={t`Choose a new password`} text={t`For ${name}, who signs in as ${identifier}.`}>
      <NewPasswordField label={t`New password`} {...form.text('password')} />
      <FormError form={form} />
      <Button label={t`Save and sign in`} busy={form.busy} onPress={form.submit} />
      <Text variant="detail" centered>{t`This signs you out on your other devices.`}</Text>
    </BoardScreen>
  );
}
