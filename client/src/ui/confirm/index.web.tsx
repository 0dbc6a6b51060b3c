import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import type { Confirm, Question } from './types';

type Asked = Question & { resolve: (confirmed: boolean) => void };

let ask: (asked: Asked) => void;

export const confirm: Confirm = (question) => new Promise((resolve) => ask({ ...question, resolve }));

export function ConfirmHost() {
  const { t } = useLingui();
  const [asked, setAsked] = useState<Asked>();
  useEffect(() => {
    ask = setAsked;
  }, []);
  if (!asked) return null;

  const answer = (confirmed: boolean) => () => {
    setAsked(undefined);
    asked.resolve(confirmed);
  };
  return (
    <Dialog
      title={asked.title}
      onClose={answer(false)}
      actions={
        <>
          <Button label={asked.action} variant={asked.danger ? 'danger' : 'filled'} onPress={answer(true)} />
          <Button label={t`Cancel`} variant="outlined" onPress={answer(false)} />
        </>
      }
    >
      {asked.message && <Text>{asked.message}</Text>}
    </Dialog>
  );
}
