import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useMe } from '@/sync/session';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { destinationsOf } from './destinations';
import { splitTabs } from './tabs';
import { Waiting } from './Waiting';

export function MoreScreen() {
  const { t } = useLingui();
  const { more } = splitTabs(destinationsOf(useMe().role));
  if (more.length === 0) return <Redirect href="/" />;
  return (
    <Screen title={t`More`}>
      <Section>
        {more.map((item) => (
          <Waiting key={item.href} at={[item]}>
            {(count) => (
              <Row
                title={t(item.label)}
                icon={item.icon}
                href={item.href}
                end={count > 0 ? <Badge count={count} /> : undefined}
              />
            )}
          </Waiting>
        ))}
      </Section>
    </Screen>
  );
}
