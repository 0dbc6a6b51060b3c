import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { Button, type ButtonProps } from './Button';
import { toast } from './toast';

export function CopyButton({ text, ...button }: ButtonProps & { text: string }) {
  const { t } = useLingui();

  async function copy() {
    if (await setStringAsync(text).catch(() => false)) toast(t`Copied`);
    else toast(t`Couldn't copy. Select the text and copy it yourself.`, { failed: true });
  }

  return <Button icon="content-copy" {...button} onPress={copy} />;
}
