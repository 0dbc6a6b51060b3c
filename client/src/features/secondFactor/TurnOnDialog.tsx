import type { Reply } from '@classroom/contract/api';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { OwnPasswordField } from '@/features/accounts/OwnPasswordField';
import { QrCode } from '@/features/joining/QrCode';
import { inBackground } from '@/sync/failures';
import { refreshMe } from '@/sync/session';
import { Button } from '@/ui/Button';
import { CopyButton } from '@/ui/CopyButton';
import { Dialog } from '@/ui/Dialog';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Text, UserText } from '@/ui/Text';
import { CodeField } from './CodeField';

type Secret = Reply<'POST /api/me/second-factor'>;
type Step<Result> = { onDone: (result: Result) => void; onClose: () => void };

function Prove({ onDone, onClose }: Step<Secret>) {
  const { t } = useLingui();
  const form = useForm('POST /api/me/second-factor', { initial: {}, onDone });
  return (
    <FormDialog title={t`Two-step sign-in`} action={t`Continue`} form={form} onClose={onClose}>
      <Text>{t`Each time you sign in, you will also type a code from an authenticator app on your phone.`}</Text>
      <OwnPasswordField autoFocus {...form.text('password')} />
    </FormDialog>
  );
}

function Scan({ secret, uri, onDone, onClose }: Secret & Step<string[]>) {
  const { t } = useLingui();
  const form = useForm('POST /api/me/second-factor/confirm', {
    initial: { code: '' },
    onDone: ({ recoveryCodes }) => onDone(recoveryCodes),
  });
  return (
    <FormDialog title={t`Scan this with your authenticator app`} action={t`Turn on`} form={form} onClose={onClose}>
      <QrCode text={uri} label={t`QR code for your authenticator app`} size={200} />
      <UserText variant="label" selectable centered testID="second-factor-key">
        {secret.replace(/.{4}(?!$)/g, '$& ')}
      </UserText>
      <CodeField inputMode="numeric" {...form.text('code')} />
    </FormDialog>
  );
}

export function TurnOnDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const [secret, setSecret] = useState<Secret>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  if (!secret) return <Prove onDone={setSecret} onClose={onClose} />;
  if (!recoveryCodes) return <Scan {...secret} onDone={setRecoveryCodes} onClose={onClose} />;

  function close() {
    onClose();
    inBackground(refreshMe());
  }

  const listed = recoveryCodes.join('\n');
  return (
    <Dialog
      title={t`Keep these recovery codes`}
      onClose={close}
      actions={
        <>
          <Button label={t`I have kept them`} onPress={close} />
          <CopyButton label={t`Copy`} variant="outlined" text={listed} />
        </>
      }
    >
      <Text>{t`Each one signs you in once if you lose your phone. They are shown only now.`}</Text>
      <UserText variant="strong" selectable centered testID="recovery-codes">
        {listed}
      </UserText>
    </Dialog>
  );
}
