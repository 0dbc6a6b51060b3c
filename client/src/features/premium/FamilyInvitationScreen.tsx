import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { OneTimeLink } from '@/features/accounts/OneTimeLink';
import { refreshMe } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Text } from '@/ui/Text';

function Invitation({ token, ownerName }: { token: string; ownerName: string }) {
  const { t } = useLingui();
  const form = useForm('POST /api/family/invitations/accept', {
    initial: { token },
    async onDone() {
      await refreshMe();
      router.replace('/premium');
    },
  });
  return (
    <BoardScreen doodle="star" title={t`${ownerName} invites you to a family plan`} back="/">
      <Text>{t`You get premium free of charge. They see your name, and nothing about your children or messages.`}</Text>
      <FormError form={form} />
      <Button label={t`Join the plan`} busy={form.busy} onPress={form.submit} />
    </BoardScreen>
  );
}

export function FamilyInvitationScreen() {
  const { t } = useLingui();
  return (
    <OneTimeLink preview="POST /api/family/invitations/preview" remedy={t`Ask whoever sent it for a new one.`}>
      {(link) => <Invitation {...link} />}
    </OneTimeLink>
  );
}
