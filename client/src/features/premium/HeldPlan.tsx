import type { Subscription } from '@classroom/contract/premium';
import { useLingui } from '@lingui/react/macro';
import { store } from '@/device/purchases';
import { formatDate } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { removeFromFamily } from './FamilyPlan';
import { planName } from './plans';

/** Each way in which the reader holds premium, and how to end it. */
export function HeldPlan({ own, familyOwnerName: owner }: Subscription) {
  const { t } = useLingui();
  const { id, premium } = useMe();
  const sponsored = premium.source === 'district';
  const until = own && formatDate(own.until);
  const leaving = { title: t`Leave this family plan?`, action: t`Leave` };
  if (!sponsored && !own && !owner) return null;
  return (
    <Section title={t`Your plan`}>
      {sponsored && (
        <Row icon="school-outline" bold title={t`Provided by your district`} detail={t`There is nothing to pay.`} />
      )}
      {own && <Row icon="star" bold title={planName(own.plan)} detail={t`Paid until ${until}`} />}
      {own && (
        <Row
          icon="cog-outline"
          title={t`Change or cancel`}
          detail={store ? undefined : t`On your iPhone or iPad, open Settings, tap your name, then Subscriptions.`}
          onPress={store && (() => store?.manage().catch(toastError))}
        />
      )}
      {owner && (
        <Row
          icon="account-group-outline"
          bold
          title={t`Family plan of ${owner}`}
          detail={premium.active ? undefined : t`This plan has ended.`}
        />
      )}
      {owner && (
        <Row icon="logout" danger title={t`Leave the family plan`} onPress={() => removeFromFamily(id, leaving)} />
      )}
    </Section>
  );
}
