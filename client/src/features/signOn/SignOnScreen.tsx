import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { returnPath } from '@/features/accounts/returnPath';
import { SignInFailure } from '@/features/accounts/SignInForm';
import { useLanguage } from '@/sync/language';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { Spinner } from '@/ui/Spinner';
import { finish } from './attempt';

/** Where a provider's answer arrives. */
export function SignOnScreen() {
  const { t } = useLingui();
  const { answer = '', linking } = useLocalSearchParams<{ answer?: string; linking?: string }>();
  const language = useRef(useLanguage()).current;
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    finish(answer, Boolean(linking), language).then(
      (next) => router.replace(linking ? '/settings' : returnPath(next)),
      setError,
    );
  }, [answer, linking, language]);

  return (
    <BoardScreen doodle={error ? 'cloud' : 'plane'} title={error ? t`That didn't work` : t`One moment…`}>
      {error ? <SignInFailure error={error} /> : <Spinner size={32} />}
      {Boolean(error) && (
        <Button
          label={linking ? t`Back` : t`Go to sign-in`}
          onPress={() => router.replace(linking ? '/settings' : '/welcome')}
        />
      )}
    </BoardScreen>
  );
}
