import { CLASS_CODE_LENGTH, normalizeCode, STUDENT_CODE_LENGTH } from '@classroom/contract/codes';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '@/sync/api';
import { signIn, useSession } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { errorMessage } from '@/ui/errorMessage';
import { typeScale } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { detourFor } from '../servers/links';
import { useQrScanner } from './useQrScanner';

/** The code in what was typed, or in a join link that was scanned or pasted. */
function codeIn(text: string): string {
  return normalizeCode(/\/join\/([^/?#\s]+)/.exec(text)?.[1] ?? text);
}

/** Takes a class's code and a student's alike, and tells them apart by length. */
export function CodeScreen() {
  const { t } = useLingui();
  const { me } = useSession();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function follow(code: string) {
    if (code.length === STUDENT_CODE_LENGTH && !me) {
      await signIn(await api('POST /api/student-sessions', { body: { code } }));
      return router.replace('/');
    }
    if (code.length === CLASS_CODE_LENGTH) await api('POST /api/class-codes/preview', { body: { code } });
    router.push(`/join/${code}`);
  }

  async function submit(text: string) {
    const detour = detourFor(text);
    if (detour) return router.push(detour);
    const code = codeIn(text);
    if (code.length !== CLASS_CODE_LENGTH && code.length !== STUDENT_CODE_LENGTH) {
      return setError(t`A class code has 6 letters and digits, and a student's code has 8.`);
    }
    if (busy) return;
    setError(undefined);
    setBusy(true);
    await follow(code).catch((failure) => setError(errorMessage(failure)));
    setBusy(false);
  }
  const { scan, overlays } = useQrScanner(submit);

  return (
    <BoardScreen doodle="plane" title={t`Join a class`} text={t`Enter the code that the teacher gave you.`} back="/">
      <TextField
        label={t`Code`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        style={styles.code}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => submit(typed)}
        error={error}
      />
      <Button label={t`Continue`} busy={busy} onPress={() => submit(typed)} />
      <Button label={t`Scan a QR code`} icon="qrcode-scan" variant="outlined" onPress={scan} />
      {overlays}
    </BoardScreen>
  );
}

const styles = StyleSheet.create({
  code: { ...typeScale.title, letterSpacing: 4, textAlign: 'center', writingDirection: 'ltr' },
});
