import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { signIn, useSession } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Column } from '@/ui/layout';
import { ProviderButtons } from '../signOn/ProviderButtons';
import { AccountFields, blankAccount } from './AccountFields';
import { returnPath } from './returnPath';

export function SignUpScreen() {
  const { t } = useLingui();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const form = useForm('POST /api/accounts', { initial: blankAccount(), onDone: signIn });
  if (useSession().me) return <Redirect href={returnPath(next)} />;

  const welcome = { pathname: '/welcome', params: next ? { next } : {} };
  return (
    <BoardScreen
      doodle="sprout"
      title={t`Create your account`}
      text={t`One account for all your children. No ads, ever.`}
      back={welcome}
    >
      <ProviderButtons next={next} />
      <AccountFields form={form} />
      <FormError form={form} />
      <Column gap="xs">
        <Button label={t`Create account`} busy={form.busy} onPress={form.submit} />
        <Button label={t`I already have an account`} variant="text" compact href={welcome} />
        <Button label={t`How your data is used`} variant="text" compact href="/privacy" />
      </Column>
    </BoardScreen>
  );
}
