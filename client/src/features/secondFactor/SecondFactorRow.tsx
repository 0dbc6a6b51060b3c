import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { refreshMe, useMe } from '@/sync/session';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { SwitchRow } from '@/ui/toggles';
import { CodeField } from './CodeField';
import { TurnOnDialog } from './TurnOnDialog';

function TurnOffDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('POST /api/me/second-factor/off', {
    initial: { code: '' },
    onDone: () => refreshMe().then(onClose),
  });
  return (
    <FormDialog title={t`Turn off two-step sign-in`} action={t`Turn off`} form={form} onClose={onClose}>
      <CodeField autoFocus hint={t`No phone at hand? Use a recovery code.`} {...form.text('code')} />
    </FormDialog>
  );
}

export function SecondFactorRow() {
  const { t } = useLingui();
  const { secondFactor } = useMe();
  const [turning, setTurning] = useState<'on' | 'off'>();
  const close = () => setTurning(undefined);
  return (
    <>
      <SwitchRow
        icon="shield-key-outline"
        title={t`Two-step sign-in`}
        detail={secondFactor.required ? t`Your district requires it.` : undefined}
        disabled={secondFactor.required}
        value={secondFactor.on}
        onChange={(on) => setTurning(on ? 'on' : 'off')}
      />
      {turning === 'on' && <TurnOnDialog onClose={close} />}
      {turning === 'off' && <TurnOffDialog onClose={close} />}
    </>
  );
}
