import type { Reply } from '@classroom/contract/api';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccountFields, blankAccount } from '@/features/accounts/AccountFields';
import { OneTimeLink } from '@/features/accounts/OneTimeLink';
import { roleName } from '@/features/accounts/roleNames';
import { signIn, useSession } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

type Invitation = { token: string } & Reply<'POST /api/invitations/preview'>;

export function InvitationScreen() {
  const { t } = useLingui();
  return (
    <OneTimeLink preview="POST /api/invitations/preview" remedy={t`Ask whoever invited you for a new link.`}>
      {(invitation) => <Offer invitation={invitation} />}
    </OneTimeLink>
  );
}

function Offer({ invitation }: { invitation: Invitation }) {
  const { t } = useLingui();
  const { me } = useSession();
  const [separate, setSeparate] = useState(false);
  const { placeName, invitedBy } = invitation;
  const role = roleName(invitation.role);
  return (
    <BoardScreen
      doodle="plane"
      title={t`Join ${placeName}`}
      text={t`${invitedBy} has invited you. Your role: ${role}.`}
    >
      {me && !separate ? (
        <WithThisAccount invitation={invitation} name={me.name} onSeparate={() => setSeparate(true)} />
      ) : (
        <WithNewAccount invitation={invitation} offerSignIn={!me} />
      )}
    </BoardScreen>
  );
}

async function start(session: { token: string }) {
  await signIn(session);
  router.replace('/classes');
}

function WithThisAccount({
  invitation,
  name,
  onSeparate,
}: {
  invitation: Invitation;
  name: string;
  onSeparate: () => void;
}) {
  const { t } = useLingui();
  const form = useForm('POST /api/invitations/accept', { initial: { token: invitation.token }, onDone: start });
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

function WithNewAccount({
  invitation: { token, name, email },
  offerSignIn,
}: {
  invitation: Invitation;
  offerSignIn: boolean;
}) {
  const { t } = useLingui();
  const form = useForm('POST /api/invitations/sign-up', {
    initial: { ...blankAccount(), name, identifier: email ?? '', token },
    onDone: start,
  });
  return (
    <>
      <AccountFields form={form} />
      <FormError form={form} />
      <Column gap="xs">
        <Button label={t`Create account and join`} busy={form.busy} onPress={form.submit} />
        {offerSignIn && (
          <Button
            label={t`I already have an account`}
            variant="text"
            compact
            href={{ pathname: '/welcome', params: { next: `/invite/${token}` } }}
          />
        )}
      </Column>
    </>
  );
}
