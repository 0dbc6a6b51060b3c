import { useLingui } from '@lingui/react/macro';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountRow } from '@/features/accounts/RoleSwitcher';
import { Badge } from '@/ui/Badge';
import { Board } from '@/ui/Board';
import { Icon } from '@/ui/icons/Icon';
import { Rule } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/theme/metrics';
import { makeStyles } from '@/ui/theme/theme';
import type { Destination } from './destinations';
import { NavLink } from './NavLink';
import { destinationAt } from './tabs';
import { Waiting } from './Waiting';

export function Sidebar({ destinations, switcher }: { destinations: Destination[]; switcher?: ReactNode }) {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width < 1024 ? 200 : 256;
  const here = destinationAt(usePathname(), destinations);
  return (
    <Board
      style={[styles.sidebar, { width, paddingTop: insets.top, paddingBottom: insets.bottom }]}
      role="navigation"
      aria-label={t`Main`}
    >
      <View style={styles.brand}>
        <Icon name="send" color="yellow" />
        <Text variant="heading">{t`Classroom`}</Text>
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        <View style={styles.group}>
          {destinations.map((destination) => (
            <Item key={destination.href} destination={destination} current={destination === here} />
          ))}
        </View>
        {switcher}
      </ScrollView>
      <Rule />
      <AccountRow />
    </Board>
  );
}

function Item({ destination, current }: { destination: Destination; current: boolean }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { href, icon } = destination;
  const label = t(destination.label);
  return (
    <Waiting at={[destination]}>
      {(count) => (
        <NavLink
          href={href}
          label={label}
          count={count}
          current={current}
          style={[styles.item, current && styles.current]}
        >
          <Icon name={icon} color={current ? 'yellow' : 'chalkDim'} />
          <Text variant={current ? 'strong' : 'body'} color={current ? 'yellow' : 'chalk'} style={styles.label}>
            {label}
          </Text>
          <Badge count={count} />
        </NavLink>
      )}
    </Waiting>
  );
}

const useStyles = makeStyles((colors) => ({
  sidebar: { borderEndWidth: 1, borderColor: colors.boardRaised },
  brand: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: space.m, paddingHorizontal: 20 },
  links: { gap: space.l, padding: space.s },
  group: { gap: 2 },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius,
  },
  current: { backgroundColor: colors.boardRaised },
  label: { flex: 1 },
}));
