import { useLingui } from '@lingui/react/macro';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';

export function PaywallScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Premium`} back="/">
      <Section title={t`What premium adds`}>
        <Row
          icon="calendar-sync-outline"
          title={t`Calendar sync`}
          detail={t`School events appear in your own calendar.`}
        />
      </Section>
      <Note
        icon="information-outline"
        text={t`Premium can't be bought here. Ask your school: its district can provide it free of charge.`}
      />
    </Screen>
  );
}
