import { useLingui } from '@lingui/react/macro';
import { usePathname } from 'expo-router';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/ui/Badge';
import { Board } from '@/ui/Board';
import { Icon, type IconName } from '@/ui/icons/Icon';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { makeStyles } from '@/ui/theme/theme';
import type { Destination } from './destinations';
import { NavLink } from './NavLink';
import { destinationAt, splitTabs } from './tabs';
import { Waiting } from './Waiting';

export function TabBar({ destinations }: { destinations: Destination[] }) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { tabs, more } = splitTabs(destinations);
  const pathname = usePathname();
  const here = destinationAt(pathname, destinations);
  const inMore = pathname === '/more' || more.some((each) => each === here);
  return (
    <Board
      role="navigation"
      aria-label={t`Main`}
      style={{ flexDirection: 'row', flexWrap: 'wrap', paddingBottom: insets.bottom }}
    >
      {tabs.map((tab) => (
        <Tab
          key={tab.href}
          href={tab.href}
          label={t(tab.shortLabel ?? tab.label)}
          icon={tab.icon}
          holds={[tab]}
          current={tab === here}
        />
      ))}
      {more.length > 0 && <Tab href="/more" label={t`More`} icon="dots-horizontal" holds={more} current={inMore} />}
    </Board>
  );
}

type TabProps = { href: Destination['href']; label: string; icon: IconName; holds: Destination[]; current: boolean };

function Tab({ href, label, icon, holds, current }: TabProps) {
  const styles = useStyles();
  const color = current ? 'yellow' : 'chalkDim';
  return (
    <Waiting at={holds}>
      {(count) => (
        <NavLink href={href} label={label} count={count} current={current} style={styles.tab}>
          <View style={[styles.mark, current && styles.currentMark]} />
          <View>
            <Icon name={icon} color={color} />
            <Badge count={count} style={styles.badge} />
          </View>
          <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </NavLink>
      )}
    </Waiting>
  );
}

const useStyles = makeStyles((colors) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingBottom: space.s,
    // A browser's enlarged text cannot be capped, so there a tab is as wide as its label, and the bar wraps.
    ...Platform.select<object>({ web: { minWidth: 'max-content', paddingHorizontal: space.xs } }),
  },
  mark: { width: 36, height: 3, marginBottom: 6, borderBottomStartRadius: 3, borderBottomEndRadius: 3 },
  currentMark: { backgroundColor: colors.yellow },
  badge: { position: 'absolute', top: -6, start: 16 },
}));
