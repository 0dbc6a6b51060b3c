import { useLingui } from '@lingui/react/macro';
import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  return (
    <View role="radiogroup" aria-label={t`Show`} style={stacked ? styles.stack : styles.line}>
      {choices.map(({ key, label, filter }) => (
        <Chip
          key={key}
          role="radio"
          label={label}
          start={filter.studentId && <ChildAvatar id={filter.studentId} size={30} />}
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
export function JoinButton() {
  const { t } = useLingui();
  const { role } = useMe();
  if (useIsWide() || role !== 'parent') return null;
  return <IconButton icon="account-plus-outline" label={t`Join a class`} href="/join" />;
}

/** The switcher on phones, for a screen's toolbar. */
export function ScopeChips({ oneOnly }: { oneOnly?: boolean }) {
  const { choices } = useScope();
  if (useIsWide() || choices.length === 0) return null;
  if (choices.length > MOST_CHIPS)
    return (
      <View style={styles.chips}>
        <ChoiceList oneOnly={oneOnly} />
      </View>
    );
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      <Choices oneOnly={oneOnly} />
    </ScrollView>
  );
}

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
  line: { flexDirection: 'row', gap: space.s },
  stack: { gap: space.s },
  chips: { paddingHorizontal: space.l, paddingBottom: space.m },
  opener: { flexGrow: 1, flexShrink: 1, flexDirection: 'row-reverse', justifyContent: 'space-between' },
  side: { paddingHorizontal: space.s },
});
