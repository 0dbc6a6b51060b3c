import type { Child } from '@classroom/contract/fields';
import { plural } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { ChildAvatar } from '@/ui/Avatar';
import { Board } from '@/ui/Board';
import { useIsFlush } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/theme/metrics';
import { Cheer } from './Cheer';

/** A child's creature and points, in chalk. */
export function Scoreboard({ child, heading, total }: { child: Child; heading: string; total: number }) {
  return (
    <Board style={[styles.slate, useIsFlush() && styles.inset]}>
      <Cheer points={total}>
        <ChildAvatar id={child.id} size={84} />
      </Cheer>
      <View style={{ flex: 1 }}>
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {heading}
        </Text>
        <Text variant="display" color="yellow" role="status" maxFontSizeMultiplier={1.4}>
          {plural(total, { one: '# point', other: '# points' })}
        </Text>
      </View>
    </Board>
  );
}

const styles = StyleSheet.create({
  slate: { flexDirection: 'row', alignItems: 'center', gap: space.l, padding: space.l, borderRadius: radius },
  inset: { marginHorizontal: space.l },
});
