import type { Role } from '@classroom/contract/roles';
import { useLingui } from '@lingui/react/macro';
import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { signIn, useSession } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { ProviderButtons } from '../signOn/ProviderButtons';
import { AccountFields, blankAccount } from './AccountFields';

type Props = {
  /** To a position, or to be someone whom a roster names. Their endpoints are alike. */
  kind: 'invitations' | 'roster-invitations';
  invitation: { token: string; name: string; role: Role; placeName: string; email: string | null };
};

async function start(session: { token: string }) {
  const { role } = await signIn(session);
  router.replace(role === 'parent' ? '/' : '/classes');
}

function WithThisAccount({ kind, invitation, name, onSeparate }: Props & { name: string; onSeparate: () => void }) {
  const { t } = useLingui();
  const form = useForm(`POST /api/${kind}/accept`, { initial: { token: invitation.token }, onDone: start });
  return (
    <>
      <Text>{t`You are signed in as ${name}. Accepting adds this role to your account, and you keep the ones you have.`}</Text>
      <FormError form={form} />
      <Column gap="xs">
        <Button label={t`Accept invitation`} busy={form.busy} onPress={form.submit} />
        <Button label={t`Create a separate account`} variant="text" compact onPress={onSeparate} />
      </Column>
    </>
  );
}

function WithNewAccount({ kind, invitation: { token, name, email }, offerSignIn }: Props & { offerSignIn: boolean }) {
  const { t } = useLingui();
  const next = usePathname();
  const form = useForm(`POST /api/${kind}/sign-up`, {
    initial: { ...blankAccount(), name, identifier: email ?? '', token },
    onDone: start,
  });
  return (
    <>
      {offerSignIn && <ProviderButtons next={next} />}
      <AccountFields form={form} />
      <FormError form={form} />
      <Column gap="xs">
        <Button label={t`Create account and join`} busy={form.busy} onPress={form.submit} />
        {offerSignIn && (
          <Button
            label={t`I already have an account`}
            variant="text"
            compact
            href={{ pathname: '/welcome', params: { next } }}
          />
        )}
      </Column>
    </>
  );
}

export function InvitationOffer({ text, ...props }: Props & { text: string }) {
  const { t } = useLingui();
  const { me } = useSession();
  const [separate, setSeparate] = useState(false);
  const { placeName } = props.invitation;
  return (
    <BoardScreen doodle="plane" title={t`Join ${placeName}`} text={text}>
      {me && !separate ? (
        <WithThisAccount {...props} name={me.name} onSeparate={() => setSeparate(true)} />
      ) : (
        <WithNewAccount {...props} offerSignIn={!me} />
      )}
    </BoardScreen>
  );
}
