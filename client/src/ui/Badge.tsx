import { type StyleProp, View, type ViewStyle } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { Text } from './Text';
import { space } from './theme/metrics';
import type { ColorName } from './theme/palettes';
import { makeStyles, useColors } from './theme/theme';

/** How many things wait. It shows nothing for zero. The control that holds it says what is counted. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" color="onYellow" maxFontSizeMultiplier={1.4} style={styles.bold}>
        {count > 99 ? `${formatNumber(99)}+` : formatNumber(count)}
      </Text>
    </View>
  );
}

export const tones = {
  neutral: { fill: 'surfaceVariant', ink: 'onSurfaceVariant' },
  good: { fill: 'primaryContainer', ink: 'onPrimaryContainer' },
  waiting: { fill: 'tertiaryContainer', ink: 'onTertiaryContainer' },
  error: { fill: 'errorContainer', ink: 'onErrorContainer' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;
export type Tone = keyof typeof tones;

/** A word of status, such as "Pending". */
export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[tones[tone].fill] }]}>
      <Text variant="caption" color={tones[tone].ink} style={styles.bold}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.yellow,
  },
  tag: { paddingHorizontal: space.s, paddingVertical: 2, borderRadius: 6 },
  bold: { fontWeight: '600' },
}));
