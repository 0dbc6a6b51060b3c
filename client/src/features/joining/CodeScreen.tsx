import { CLASS_CODE_LENGTH, normalizeCode } from '@classroom/contract/codes';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { typeScale } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { toast } from '@/ui/toast';
import { useQrScanner } from './useQrScanner';

/** The code in what was typed, or in a join link that was scanned or pasted. */
function codeIn(text: string): string {
  return normalizeCode(/\/join\/([^/?#\s]+)/.exec(text)?.[1] ?? text);
}

export function CodeScreen() {
  const { t } = useLingui();
  const form = useForm('POST /api/class-codes/preview', {
    initial: { code: '' },
    prepare: ({ code }) => ({ code: codeIn(code) }),
    onDone: (): void => router.push(`/join/${codeIn(form.values.code)}`),
  });
  const { scan, overlays } = useQrScanner((text) => {
    if (codeIn(text).length === CLASS_CODE_LENGTH) router.push(`/join/${codeIn(text)}`);
    else toast(t`That QR code isn't a class code.`, { failed: true });
  });

  return (
    <BoardScreen
      doodle="plane"
      title={t`Join a class`}
      text={t`Enter the code that your child's teacher gave you.`}
      back="/"
    >
      <TextField
        label={t`Code`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        style={styles.code}
        {...form.text('code')}
      />
      <FormError form={form} />
      <Button label={t`Continue`} busy={form.busy} onPress={form.submit} />
      <Button label={t`Scan a QR code`} icon="qrcode-scan" variant="outlined" onPress={scan} />
      {overlays}
    </BoardScreen>
  );
}

const styles = StyleSheet.create({
  code: { ...typeScale.title, letterSpacing: 4, textAlign: 'center', writingDirection: 'ltr' },
});
