import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { type AwaitedCode, useAwaitedCode } from '@/sync/awaitedCode';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { errorMessage } from '@/ui/errorMessage';
import { CodeField } from './CodeField';

function Prompt({ submit, cancel }: AwaitedCode) {
  const { t } = useLingui();
  const [code, setCode] = useState('');
  const [{ busy, error }, setState] = useState<{ busy?: boolean; error?: string }>({});

  function send() {
    if (busy || code.trim() === '') return;
    setState({ busy: true });
    submit(code).catch((failure) => setState({ error: errorMessage(failure) }));
  }

  return (
    <Dialog
      title={t`Two-step sign-in`}
      onClose={cancel}
      actions={<Button label={t`Continue`} busy={busy} onPress={send} />}
    >
      <CodeField
        autoFocus
        hint={t`No phone at hand? Use a recovery code.`}
        value={code}
        onChange={setCode}
        error={error}
        onSubmitEditing={send}
      />
    </Dialog>
  );
}

export function CodePrompt() {
  const awaited = useAwaitedCode();
  return awaited && <Prompt {...awaited} />;
}
