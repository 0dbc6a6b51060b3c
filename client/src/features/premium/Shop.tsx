import { type Plan, plans } from '@classroom/contract/plans';
import type { Subscription } from '@classroom/contract/premium';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import type { Store } from '@/device/purchases/types';
import { isNoAnswer, isRefusal } from '@/sync/failures';
import { useMe } from '@/sync/session';
import { Button } from '@/ui/Button';
import { errorMessage } from '@/ui/errorMessage';
import { Column } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Ruled, Section } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { goBack } from '@/ui/TopBar';
import { toast } from '@/ui/toast';
import { RadioRow } from '@/ui/toggles';
import { planName, planTerms } from './plans';
import { claim, restoreAll } from './receipts';

const APPLE_TERMS = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** The plans at the store's prices. A purchase or a restore leads back to whatever sent the user here. */
export function Shop({ store, products }: { store: Store; products: Subscription['products'] }) {
  const { t } = useLingui();
  const me = useMe();
  const [prices, setPrices] = useState<Record<string, string>>();
  const [picked, setPicked] = useState<Plan>('annual');
  const [busy, setBusy] = useState<'buy' | 'restore'>();
  const [note, setNote] = useState<{ text: string; failed?: boolean }>();
  const ids = products.map(({ id }) => id).join(' ');
  const unreachable = t`Can't reach the App Store. Any premium that you hold is kept.`;

  const loadPrices = useCallback(
    () => void store.prices(ids.split(' ')).then(setPrices, () => setPrices({})),
    [store, ids],
  );
  useEffect(loadPrices, [loadPrices]);

  function succeed() {
    toast(t`Premium is on`);
    goBack('/');
  }

  async function restore() {
    if (await restoreAll(await store.restore())) succeed();
    else setNote({ text: t`This Apple Account has no subscription to restore.` });
  }

  async function buy(productId: string) {
    const outcome = await store.buy(productId, me.id);
    if (outcome === 'owned') await restore();
    else if (outcome === 'waiting')
      setNote({ text: t`The purchase is waiting for approval. Premium starts by itself once it is approved.` });
    else if (outcome !== 'cancelled') await claim(outcome).then(succeed);
  }

  async function attempt(what: 'buy' | 'restore', work: () => Promise<void>) {
    setBusy(what);
    setNote(undefined);
    await work().catch((error) =>
      setNote({ text: isRefusal(error) || isNoAnswer(error) ? errorMessage(error) : unreachable, failed: true }),
    );
    setBusy(undefined);
  }

  if (!prices) return <Skeleton />;
  const onSale = plans.flatMap((plan) => products.filter((product) => product.plan === plan && prices[product.id]));
  const chosen = onSale.find(({ plan }) => plan === picked) ?? onSale[0];
  return (
    <>
      {chosen && (
        <Section title={t`Plans`}>
          <View role="radiogroup" aria-label={t`Plans`}>
            <Ruled>
              {onSale.map(({ plan, id }) => (
                <RadioRow
                  key={id}
                  title={planName(plan)}
                  detail={planTerms(plan, prices[id])}
                  value={id === chosen.id}
                  onChange={() => setPicked(plan)}
                />
              ))}
            </Ruled>
          </View>
        </Section>
      )}
      <Column padded gap="m">
        {note && <Note tone={note.failed ? 'error' : 'waiting'} text={note.text} />}
        {chosen ? (
          <Button
            label={t`Subscribe`}
            busy={busy === 'buy'}
            disabled={busy === 'restore'}
            onPress={() => attempt('buy', () => buy(chosen.id))}
          />
        ) : (
          <Note tone="error" text={unreachable}>
            <Button label={t`Try again`} variant="outlined" compact onPress={loadPrices} />
          </Note>
        )}
        <Button
          label={t`Restore purchases`}
          variant="outlined"
          busy={busy === 'restore'}
          disabled={busy === 'buy'}
          onPress={() => attempt('restore', restore)}
        />
        <Text variant="caption">{t`Your Apple Account is charged when you confirm. The plan renews at the same price until you cancel it in the App Store, at least 24 hours before the period ends.`}</Text>
        <Button label={t`Terms of use`} variant="text" compact onPress={() => Linking.openURL(APPLE_TERMS)} />
      </Column>
    </>
  );
}
