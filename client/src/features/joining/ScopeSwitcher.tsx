import { useLingui } from '@lingui/react/macro';
import { router, usePathname } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMe } from '@/sync/session';
import { ChildAvatar } from '@/ui/Avatar';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { space, useIsWide } from '@/ui/theme/metrics';
import { useScope } from './scope';

function Choices({ stacked, onChosen }: { stacked?: boolean; onChosen?: () => void }) {
  const { t } = useLingui();
  const { choices, current, choose } = useScope();
  const layout = stacked ? styles.stack : styles.line;
  return (
    <View style={layout}>
      {choices.length > 0 && (
        <View role="radiogroup" aria-label={t`Show`} style={layout}>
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
      )}
      {useMe().role === 'parent' && <Chip label={t`Join a class`} icon="plus" href="/join" />}
    </View>
  );
}

/** The switcher on phones, for a screen's toolbar. */
export function ScopeChips() {
  const { choices } = useScope();
  if (useIsWide() || choices.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      <Choices />
    </ScrollView>
  );
}

/** The switcher in the sidebar. It filters Home, so a choice made elsewhere leads there. */
export function SidebarSwitcher() {
  const { t } = useLingui();
  const { choices } = useScope();
  const atHome = usePathname() === '/';
  return (
    <View style={[styles.stack, styles.side]}>
      {choices.length > 0 && <Text variant="caption">{choices[1]?.filter.studentId ? t`Children` : t`Classes`}</Text>}
      <Choices stacked onChosen={() => atHome || router.navigate('/')} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.s },
  stack: { gap: space.s },
  chips: { paddingHorizontal: space.l, paddingBottom: space.m },
  side: { paddingHorizontal: space.s },
});
