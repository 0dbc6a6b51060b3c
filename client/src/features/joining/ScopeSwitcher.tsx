import { useLingui } from '@lingui/react/macro';
import { router, usePathname } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMe } from '@/sync/session';
import { ChildAvatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Picker } from '@/ui/Select';
import { Text } from '@/ui/Text';
import { space, useIsWide } from '@/ui/theme/metrics';
import { MOST_CHIPS, useScope } from './scope';

const FILTERED = ['/', '/calendar', '/points', '/signups', '/signups/wishlist', '/albums'];

type Props = { oneOnly?: boolean; onChosen?: () => void };

function ChoiceList({ oneOnly, onChosen }: Props) {
  const { t } = useLingui();
  const { choices, current, choose } = useScope({ oneOnly });
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.line}>
      <Chip label={current.label} icon="chevron-down" style={styles.opener} onPress={() => setOpen(true)} />
      <Picker
        title={t`Show`}
        open={open}
        onClose={() => setOpen(false)}
        options={choices.map(({ key, label }) => ({ value: key, label }))}
        value={current.key}
        onChange={(key) => {
          choose(key);
          onChosen?.();
        }}
      />
    </View>
  );
}

function Choices({ stacked, oneOnly, onChosen }: Props & { stacked?: boolean }) {
  const { t } = useLingui();
  const { choices, current, choose } = useScope({ oneOnly });
  // Without their faces, three or four children fit across a phone.
  const faces = stacked || choices.length <= 3;
  return (
    <View role="radiogroup" aria-label={t`Show`} style={stacked ? styles.stack : styles.line}>
      {choices.map(({ key, label, filter }) => (
        <Chip
          key={key}
          role="radio"
          label={label}
          start={faces && filter.studentId && <ChildAvatar id={filter.studentId} size={30} />}
          selected={key === current.key}
          onPress={() => {
            choose(key);
            onChosen?.();
          }}
        />
      ))}
    </View>
  );
}

/** For Home's top bar on phones. Wider screens have it in the sidebar. */
export const JoinButton = memo(function JoinButton() {
  const { t } = useLingui();
  const { role } = useMe();
  if (useIsWide() || role !== 'parent') return null;
  return <IconButton icon="account-plus-outline" label={t`Join a class`} href="/join" />;
});

/** The switcher on phones, for a screen's toolbar. */
export const ScopeChips = memo(function ScopeChips({ oneOnly }: { oneOnly?: boolean }) {
  const { choices } = useScope();
  const largeText = useWindowDimensions().fontScale > 1.3;
  if (useIsWide() || choices.length === 0) return null;
  // Class names are longer than children's, and more than three would take too many lines.
  const most = choices[1]?.filter.studentId ? MOST_CHIPS : 4;
  return (
    <View style={styles.chips}>
      {choices.length > most || largeText ? <ChoiceList oneOnly={oneOnly} /> : <Choices oneOnly={oneOnly} />}
    </View>
  );
});

/** The switcher in the sidebar. A choice made on a screen that it does not filter leads to Home. */
export function SidebarSwitcher() {
  const { t } = useLingui();
  const { choices } = useScope();
  const path = usePathname();
  const props = { oneOnly: path === '/points', onChosen: () => FILTERED.includes(path) || router.navigate('/') };
  return (
    <View style={[styles.stack, styles.side]}>
      {choices.length > 0 && (
        <>
          <Text variant="caption">{choices[1]?.filter.studentId ? t`Children` : t`Classes`}</Text>
          {choices.length > MOST_CHIPS ? <ChoiceList {...props} /> : <Choices stacked {...props} />}
        </>
      )}
      {useMe().role === 'parent' && <Chip label={t`Join a class`} icon="plus" href="/join" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  stack: { gap: space.s },
  chips: { paddingHorizontal: space.l, paddingBottom: space.m },
  opener: { flexGrow: 1, flexShrink: 1, flexDirection: 'row-reverse', justifyContent: 'space-between' },
  side: { paddingHorizontal: space.s },
});
