import type { ClassCode } from '@classroom/contract/joining';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Board } from '@/ui/Board';
import { useIsFlush } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/theme/metrics';

/** The class code in chalk, with something beside it. */
export function CodeSlate({ code: { code, active }, children }: { code: ClassCode; children: ReactNode }) {
  const { t } = useLingui();
  return (
    <Board style={[styles.slate, useIsFlush() && styles.inset]}>
      <View>
        <Text variant="caption">{active ? t`Class code` : t`Class code, switched off`}</Text>
        <Text
          variant="display"
          selectable
          testID="class-code"
          color={active ? 'chalk' : 'chalkDim'}
          style={[styles.code, !active && styles.off]}
        >
          {code}
        </Text>
      </View>
      {children}
    </Board>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
    padding: space.l,
    borderRadius: radius,
  },
  inset: { marginHorizontal: space.l },
  code: { letterSpacing: 2, writingDirection: 'ltr' },
  off: { textDecorationLine: 'line-through' },
});
