import type { Reply } from '@classroom/contract/api';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { api, isRefusal } from '@/sync/api';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { errorMessage } from '@/ui/errorMessage';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';

type Preview =
  | 'POST /api/setup/preview'
  | 'POST /api/invitations/preview'
  | 'POST /api/roster-invitations/preview'
  | 'POST /api/password-resets/preview'
  | 'POST /api/family/invitations/preview';

type Props<N extends Preview> = {
  preview: N;
  /** How to get a new link, for when this one is spent. */
  remedy: string;
  children: (link: { token: string } & Reply<N>) => ReactNode;
};

/** Checks the link in the address before anyone fills in its form. Being secret, it stays out of the cache. */
export function OneTimeLink<N extends Preview>({ preview, remedy, children }: Props<N>) {
  const { t } = useLingui();
  const { token } = useLocalSearchParams<{ token: string }>();
  const [{ offer, error }, setAnswer] = useState<{ offer?: Reply<N>; error?: unknown }>({});

  const check = useCallback(() => {
    setAnswer({});
    api<Preview>(preview, { body: { token } }).then(
      (reply) => setAnswer({ offer: reply as Reply<N> }),
      (error) => setAnswer({ error }),
    );
  }, [preview, token]);
  useEffect(check, [check]);

  if (offer) return children({ token, ...offer });
  if (isRefusal(error, 'link_invalid') || isRefusal(error, 'invalid')) {
    return (
      <BoardScreen
        doodle="magnifier"
        title={t`This link no longer works`}
        text={t`It has expired, or was already used.`}
      >
        <Text>{remedy}</Text>
        <Button label={t`Go to sign-in`} href="/welcome" />
      </BoardScreen>
    );
  }
  if (error) {
    return (
      <BoardScreen doodle="cloud" title={t`Can't check this link`}>
        <Text>{errorMessage(error)}</Text>
        <Button label={t`Try again`} icon="refresh" onPress={check} />
      </BoardScreen>
    );
  }
  return (
    <BoardScreen doodle="plane" title={t`Checking your link`}>
      <Spinner size={32} />
    </BoardScreen>
  );
}
