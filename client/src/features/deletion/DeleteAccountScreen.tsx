import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { isRefusal } from '@/sync/api';
import { forgetDeletedAccount, signOut } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast, toastError } from '@/ui/toast';
import { OwnPasswordField } from '../accounts/OwnPasswordField';

function ProofDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('POST /api/me/deletion', {
    initial: {},
    async onDone({ held }) {
      await forgetDeletedAccount();
      toast(held ? t`Your account is closed. The rest is erased when the hold ends.` : t`Your account is deleted.`);
    },
  });
  const action = isRefusal(form.error, 'sign_in_again') ? (
    <Button label={t`Sign out`} onPress={() => signOut().catch(toastError)} />
  ) : (
    <Button label={t`Delete for good`} variant="danger" busy={form.busy} onPress={form.submit} />
  );
  return (
    <Dialog title={t`Delete your account?`} onClose={onClose} actions={action}>
      <Text>{t`This cannot be undone.`}</Text>
      <OwnPasswordField autoFocus {...form.text('password')} />
      <FormError form={form} />
    </Dialog>
  );
}

export function DeleteAccountScreen() {
  const { t } = useLingui();
  const outlook = useQuery('GET /api/me/deletion');
  const [proving, setProving] = useState(false);
  const store = t`Deleting your account does not cancel a subscription. Cancel it in the App Store.`;
  return (
    <Screen title={t`Delete account`} back="/settings">
      <Loaded query={outlook}>
        {({ lastAdmin, held, subscribed }) => (
          <>
            <Section title={t`What goes`}>
              <Row
                icon="logout"
                title={t`At once`}
                detail={t`Your name, your sign-in on every device, and your places in classes and sign-ups.`}
              />
              <Row
                icon="delete-outline"
                title={t`Within 7 days`}
                detail={t`Your messages, comments and photos, and their translations.`}
              />
            </Section>
            <Section title={t`What stays`} hint={subscribed ? undefined : store}>
              <Row
                icon="school-outline"
                title={t`The school's records`}
                detail={t`Students and their points, and what others wrote to you.`}
              />
              <Row
                icon="account-circle-outline"
                title={t`Under “Former member”`}
                detail={t`The text of your stories, your events and your wishlist claims.`}
              />
            </Section>
            <Column padded>
              {subscribed && <Note icon="star-outline" title={t`You have a subscription`} text={store} />}
              {held && (
                <Note
                  icon="archive-outline"
                  title={t`The district has placed a records hold`}
                  text={t`Your account closes at once, but your name, messages, comments and photos are kept until the hold ends.`}
                />
              )}
              {lastAdmin && (
                <Note icon="alert-circle-outline" text={t`The district needs an admin. Add another first.`} />
              )}
              <Button label={t`Download my data first`} variant="outlined" href="/my-data" />
              <Button
                label={t`Delete account`}
                variant="danger"
                disabled={lastAdmin}
                onPress={() => setProving(true)}
              />
            </Column>
          </>
        )}
      </Loaded>
      {proving && <ProofDialog onClose={() => setProving(false)} />}
    </Screen>
  );
}
