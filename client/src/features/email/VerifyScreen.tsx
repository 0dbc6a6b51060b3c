import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { isRefusal } from '@/sync/api';
import { refreshMe, useMe } from '@/sync/session';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Note } from '@/ui/Note';
import { Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';

export function VerifyScreen() {
  const { t } = useLingui();
  const { name } = useMe();
  const form = useForm('POST /api/me/email/confirm', {
    initial: { token: useLocalSearchParams<{ token: string }>().token },
    async onDone({ email }) {
      await refreshMe();
      toast(t`${email} is confirmed`);
      router.replace('/');
    },
  });
  return (
    <Screen title={t`Email address`} back="/">
      <EmptyState
        doodle="plane"
        title={t`Confirm your email address`}
        text={t`It will belong to the account of ${name}.`}
      >
        {isRefusal(form.error, 'not_found') ? (
          <Note tone="error" text={t`Another account asked for this link. Sign in as that one.`} />
        ) : (
          <FormError form={form} />
        )}
        <Button label={t`Confirm`} busy={form.busy} onPress={form.submit} />
      </EmptyState>
    </Screen>
  );
}
