import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useState } from 'react';
import { server } from '@/device/server';
import { useSession, useUnsentCount } from '@/sync/session';
import { isClassroomServer, switchServer } from '@/sync/switchServer';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { errorMessage } from '@/ui/errorMessage';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { goBack } from '@/ui/TopBar';
import { returnPath } from '../accounts/returnPath';
import { useQrScanner } from '../joining/useQrScanner';
import { parseLink, type ServerLink } from './links';

/** Passwords travel over it, so only a development build takes plain http. */
function usableLink(text: string): ServerLink | undefined {
  const link = parseLink(text.includes('://') ? text : `https://${text.trim()}`);
  return link && (link.origin.startsWith('https:') || __DEV__) ? link : undefined;
}

/** Takes a link or an address, and shows whose server it is before the app says a word to it. */
export function ServerScreen() {
  const { link = '' } = useLocalSearchParams<{ link?: string }>();
  const [entered, setEntered] = useState<ServerLink>();
  const target = usableLink(String(link)) ?? entered;
  return target ? (
    <Consent key={target.origin} {...target} />
  ) : (
    <AddressForm given={String(link)} onLink={setEntered} />
  );
}

function AddressForm({ given, onLink }: { given: string; onLink: (link: ServerLink) => void }) {
  const { t } = useLingui();
  const [typed, setTyped] = useState(given);
  const [wrong, setWrong] = useState(given !== '');

  function submit(text: string) {
    const link = usableLink(text);
    if (link) onLink(link);
    else setWrong(true);
  }
  const { scan, overlays } = useQrScanner(submit);

  return (
    <BoardScreen
      doodle="school"
      title={t`Find your school`}
      text={t`Scan the QR code from your school, or paste its link.`}
      back={server.url() ? '/' : undefined}
    >
      <Button label={t`Scan a QR code`} icon="qrcode-scan" onPress={scan} />
      <TextField
        label={t`Link or address`}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => submit(typed)}
        error={wrong ? t`A school's link starts with https://` : undefined}
      />
      <Button label={t`Continue`} variant="outlined" onPress={() => submit(typed)} />
      {overlays}
    </BoardScreen>
  );
}

function Consent({ origin, host, path }: ServerLink) {
  const { t } = useLingui();
  const { me } = useSession();
  const navigation = useNavigation();
  const unsent = useUnsentCount();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const isNew = origin !== server.url();
  const current = parseLink(server.url())?.host ?? '';

  async function connect() {
    if (isNew) {
      if (!(await isClassroomServer(origin))) return setError(t`No Classroom server answered at that address.`);
      // The screens underneath hold the old server's codes and links, and would try them on the new one.
      const state = navigation.getState();
      if (state) navigation.dispatch(CommonActions.reset({ ...state, index: 0, routes: state.routes.slice(-1) }));
      await switchServer(origin);
    }
    router.replace(returnPath(path));
  }

  async function submit() {
    setError(undefined);
    setBusy(true);
    await connect().catch((failure) => setError(errorMessage(failure)));
    setBusy(false);
  }

  return (
    <BoardScreen doodle="school" title={t`Connect to this school?`}>
      <Text variant="title" centered style={{ writingDirection: 'ltr' }}>
        {host}
      </Text>
      <Text
        centered
      >{t`Go on only if this is your school's address. It will get your password and your messages.`}</Text>
      {me && isNew && (
        <Note
          icon="logout"
          title={t`You will be signed out of ${current}.`}
          text={unsent > 0 ? t`What you haven't sent yet will be deleted.` : undefined}
        />
      )}
      {error && <Note tone="error" text={error} />}
      <Button label={t`Connect`} busy={busy} onPress={submit} />
      <Button label={t`Cancel`} variant="outlined" disabled={busy} onPress={() => goBack('/')} />
    </BoardScreen>
  );
}
