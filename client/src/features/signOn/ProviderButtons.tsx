import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { signOnBrowser } from '@/device/signOn';
import { SignInFailure } from '@/features/accounts/SignInForm';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { leaveFor } from './attempt';

/** One button for each provider that the district has set up. */
export function ProviderButtons({ next }: { next?: string }) {
  const { t } = useLingui();
  const providers = useQuery('GET /api/server').data?.providers ?? [];
  const [{ busy, error }, setState] = useState<{ busy?: string; error?: unknown }>({});

  function begin(provider: string) {
    setState({ busy: provider });
    api('POST /api/sign-on/:provider/start', { params: { provider }, body: { client: signOnBrowser.client } })
      .then((started) => leaveFor(started, next))
      .then(
        () => setState({}),
        (failure) => setState({ error: failure }),
      );
  }

  if (providers.length === 0) return null;
  return (
    <Column gap="s">
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          label={t`Continue with ${name}`}
          variant="tonal"
          busy={busy === id}
          onPress={() => begin(id)}
        />
      ))}
      <SignInFailure error={error} />
    </Column>
  );
}
