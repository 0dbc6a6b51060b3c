import { useLingui } from '@lingui/react/macro';
import { IconButton } from './Button';
import { confirm } from './confirm';

/** For the top bar of a form that keeps a draft. It asks first. */
export function DiscardButton({ disabled, onDiscard }: { disabled?: boolean; onDiscard: () => void }) {
  const { t } = useLingui();
  async function ask() {
    if (await confirm({ title: t`Discard what you entered?`, action: t`Discard`, danger: true })) onDiscard();
  }
  return <IconButton icon="delete-outline" label={t`Discard draft`} disabled={disabled} onPress={ask} />;
}
