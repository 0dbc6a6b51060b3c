import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Tone, tones } from './Badge';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';
import { radius, space } from './theme/metrics';
import { useColors } from './theme/theme';

type Props = {
  title?: string;
  text?: string;
  icon?: IconName;
  tone?: Tone;
  /** Compact buttons, under the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A sticky note: something waits for the reader. In the `error` tone, screen readers announce it. */
export function Note({ title, text, icon, tone = 'waiting', children, style }: Props) {
  const colors = useColors();
  const { fill, ink } = tones[tone];
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.note, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={22} color={ink} />}
      <View style={styles.words}>
        {title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        {text && (
          <Text variant="detail" color={ink}>
            {text}
          </Text>
        )}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius,
  },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.s },
});
