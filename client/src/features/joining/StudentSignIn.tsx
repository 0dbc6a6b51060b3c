import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { signIn, signOut, useSession } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Note } from '@/ui/Note';

/** Where a student's code leads. It takes a tap, so that a link's preview cannot use the code up. */
export function StudentSignIn({ code }: { code: string }) {
  const { t } = useLingui();
  const { me } = useSession();
  const name = me?.name;
  const form = useForm('POST /api/student-sessions', {
    initial: { code },
    async onDone(session) {
      await signIn(session);
      router.replace('/');
    },
  });
  return (
    <BoardScreen doodle="star" title={t`Hello!`} text={t`Is this your own card?`} back="/join">
      <FormError form={form} />
      {me && !form.busy ? (
        <Note title={t`${name} is signed in on this device`}>
          <Button label={t`Sign out`} compact onPress={signOut} />
        </Note>
      ) : (
        <Button label={t`Yes, let me in`} busy={form.busy} onPress={form.submit} />
      )}
    </BoardScreen>
  );
}
