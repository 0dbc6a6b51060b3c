import { useLingui } from '@lingui/react/macro';
import { type ComponentType, useState } from 'react';
import { Button, IconButton } from '@/ui/Button';
import { toastError } from '@/ui/toast';
import type { PhraseDialogProps } from './PhraseDialog';

type Props = { text: string; onChange: (text: string) => void; labelled?: boolean };

/** Adds a sentence that can be translated with no engine. The dictionary loads on the first tap. */
export function PhraseButton({ text, onChange, labelled }: Props) {
  const { t } = useLingui();
  const [opened, setOpened] = useState<{ PhraseDialog: ComponentType<PhraseDialogProps> }>();
  const button = {
    label: t`Common phrases`,
    icon: 'translate',
    onPress: () => import('./PhraseDialog').then(setOpened, toastError),
  } as const;

  function add(sentence: string) {
    const typed = text.trimEnd();
    // Without a stop or a new line between them, two sentences would be read as one.
    onChange(typed === '' ? sentence : `${typed}${/\p{P}$/u.test(typed) ? ' ' : '\n'}${sentence}`);
    setOpened(undefined);
  }

  return (
    <>
      {labelled ? (
        <Button {...button} variant="text" compact style={{ alignSelf: 'flex-start' }} />
      ) : (
        <IconButton {...button} />
      )}
      {opened && <opened.PhraseDialog onPick={add} onClose={() => setOpened(undefined)} />}
    </>
  );
}
