import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { signOnBrowser } from '@/device/signOn';
import { OwnPasswordField } from '@/features/accounts/OwnPasswordField';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { IconButton } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { leaveFor } from './attempt';

type Provider = { id: string; name: string };

function LinkDialog({ provider: { id, name }, onClose }: { provider: Provider; onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('POST /api/me/identities/:provider/start', {
    params: { provider: id },
    initial: { client: signOnBrowser.client },
    onDone: (started) => leaveFor(started).then(onClose),
  });
  return (
    <FormDialog title={t`Link ${name}`} action={t`Continue`} form={form} onClose={onClose}>
      <Text>{t`You will then be able to sign in here through ${name}.`}</Text>
      <OwnPasswordField autoFocus {...form.text('password')} />
    </FormDialog>
  );
}

export function Identities() {
  const { t } = useLingui();
  const providers = useQuery('GET /api/server').data?.providers ?? [];
  const linked = useQuery('GET /api/me/identities', providers.length > 0 ? {} : null);
  const [linking, setLinking] = useState<Provider>();
  const items = linked.data?.items ?? [];

  async function unlink(identityId: string, name: string) {
    if (!(await confirm({ title: t`Unlink ${name}?`, action: t`Unlink`, danger: true }))) return;
    await api('DELETE /api/me/identities/:identityId', { params: { identityId } });
    await linked.refresh();
  }

  if (!linked.data) return null;
  return (
    <>
      <Section title={t`Linked accounts`}>
        {items.map(({ id, provider, label }) => {
          const name = providers.find((each) => each.id === provider)?.name ?? provider;
          const removal = (
            <IconButton
              icon="link-variant-off"
              label={t`Unlink ${name}`}
              onPress={() => unlink(id, name).catch(toastError)}
            />
          );
          return <Row key={id} icon="check" title={name} detail={label} actions={removal} />;
        })}
        {providers
          .filter(({ id }) => !items.some(({ provider }) => provider === id))
          .map(({ id, name }) => (
            <Row key={id} icon="link-variant" title={t`Link ${name}`} onPress={() => setLinking({ id, name })} />
          ))}
      </Section>
      {linking && <LinkDialog provider={linking} onClose={() => setLinking(undefined)} />}
    </>
  );
}
