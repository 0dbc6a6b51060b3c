import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { confirm } from '../confirm';
import { Dialog } from '../Dialog';
import { FormError } from './FormError';
import type { Form } from './useForm';

type Props = {
  title: string;
  /** The label of the button that submits. */
  action: string;
  form: Pick<Form<unknown>, 'busy' | 'changed' | 'error' | 'submit'>;
  onClose: () => void;
  children: ReactNode;
};

/** A short form in a dialog, which asks before losing what was typed. Render it only while it is open. */
export function FormDialog({ title, action, form, onClose, children }: Props) {
  const { t } = useLingui();

  async function close() {
    if (!form.changed || (await confirm({ title: t`Discard what you entered?`, action: t`Discard`, danger: true }))) {
      onClose();
    }
  }

  return (
    <Dialog title={title} onClose={close} actions={<Button label={action} busy={form.busy} onPress={form.submit} />}>
      {children}
      <FormError form={form} />
    </Dialog>
  );
}
