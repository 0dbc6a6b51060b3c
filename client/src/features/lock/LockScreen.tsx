import { useLingui } from '@lingui/react/macro';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Doodle } from '@/ui/art/Doodle';
import { Board } from '@/ui/Board';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { useSignOut } from '../settings/useSignOut';

/** Without `onUnlock` it is only the app switcher's cover. It names nobody. */
export function LockScreen({ onUnlock }: { onUnlock?: () => unknown }) {
  const { t } = useLingui();
  const signOut = useSignOut();
  return (
    <Board style={{ flex: 1 }}>
      <ScrollView contentContainerStyle={styles.page}>
        <Doodle name="school" width={168} />
        <Text variant="display" level={1} centered>
          {onUnlock ? t`Classroom is locked` : t`Classroom`}
        </Text>
        {onUnlock && (
          <View style={styles.actions}>
            <Button label={t`Unlock`} icon="lock-outline" variant="yellow" onPress={onUnlock} />
            <Button label={t`Sign out`} variant="text" onPress={signOut} />
          </View>
        )}
      </ScrollView>
    </Board>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.l, padding: space.xxxl },
  actions: { width: '100%', maxWidth: 360, gap: space.s },
});
