import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { isRefusal, isServerTrouble } from '@/sync/failures';
import { signIn } from '@/sync/session';
import { Button } from '@/ui/Button';
import { errorMessage } from '@/ui/errorMessage';
import { useForm } from '@/ui/form/useForm';
import { Column } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { ForgotPassword } from '../email/ForgotPassword';

export function SignInForm() {
  const { t } = useLingui();
  const [helping, setHelping] = useState(false);
  const form = useForm('POST /api/sessions', { initial: { identifier: '', password: '' }, onDone: signIn });
  return (
    <>
      <Text variant="heading" level={2}>{t`Sign in`}</Text>
      <TextField label={t`Email or username`} kind="username" {...form.text('identifier')} />
      <TextField label={t`Password`} kind="password" enterKeyHint="go" {...form.text('password')} />
      <SignInFailure error={form.error} />
      <Column gap="xs">
        <Button label={t`Sign in`} busy={form.busy} onPress={form.submit} />
        <Button label={t`Forgot your password?`} variant="text" compact onPress={() => setHelping(true)} />
      </Column>
      {helping && <ForgotPassword typed={form.values.identifier} onClose={() => setHelping(false)} />}
    </>
  );
}

export function SignInFailure({ error }: { error: unknown }) {
  const { t } = useLingui();
  if (!error) return null;
  const refused = isRefusal(error) && !isServerTrouble(error);
  return (
    <Note
      tone="error"
      icon={refused ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={refused ? undefined : t`Can't sign in right now`}
      text={errorMessage(error)}
    />
  );
}
