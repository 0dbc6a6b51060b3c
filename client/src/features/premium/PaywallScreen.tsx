import { plans } from '@classroom/contract/plans';
import type { Subscription } from '@classroom/contract/premium';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { store } from '@/device/purchases';
import { useOfferedLanguages } from '@/sync/language';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Loaded } from '@/ui/Loaded';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section, useIsFlush } from '@/ui/Sheet';
import { space } from '@/ui/theme/metrics';
import { FamilyPlan } from './FamilyPlan';
import { HeldPlan } from './HeldPlan';
import { planName, planTerms } from './plans';
import { Shop } from './Shop';

function Benefits() {
  const { t } = useLingui();
  const { hasEngine } = useOfferedLanguages();
  return (
    <Section title={t`What premium adds`}>
      <Row
        icon="translate"
        title={t`Translation`}
        detail={
          hasEngine === false
            ? t`Common school phrases, in your language. Your school does not translate other text.`
            : t`Messages, stories, comments and events, in your language.`
        }
      />
      <Row
        icon="calendar-sync-outline"
        title={t`Calendar sync`}
        detail={t`School events appear in your own calendar.`}
      />
    </Section>
  );
}

function Offer({ products }: Subscription) {
  const { t } = useLingui();
  const flush = useIsFlush();
  const sold = products.length > 0;
  if (store && sold) return <Shop {...{ store, products }} />;
  return (
    <>
      <Note
        style={flush && { marginHorizontal: space.l }}
        icon="information-outline"
        title={t`Premium can't be bought here`}
        text={
          sold
            ? t`Buy it in the app on an iPhone or iPad, and it works here too. Or ask your school: its district can provide it free of charge.`
            : t`Your school does not sell it. Ask the school office: the district can provide it free of charge.`
        }
      />
      <Section
        title={t`Plans`}
        hint={sold ? t`The app on an iPhone or iPad shows the prices.` : t`None is on sale at your school.`}
      >
        {plans.map((plan) => (
          <Row key={plan} title={planName(plan)} detail={planTerms(plan)} />
        ))}
      </Section>
    </>
  );
}

/** The paywall for those without premium, and the plan for those with it. */
export function PaywallScreen() {
  const { t } = useLingui();
  const { role, premium } = useMe();
  const query = useQuery('GET /api/me/subscription', role === 'student' ? null : {}, { staleOn: ['access'] });
  if (role === 'student') return <Redirect href="/" />;
  return (
    <Screen title={t`Premium`} back="/settings">
      <Benefits />
      <Loaded query={query}>
        {(subscription) => (
          <>
            <HeldPlan {...subscription} />
            <FamilyPlan {...subscription} />
            {!premium.active && <Offer {...subscription} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
