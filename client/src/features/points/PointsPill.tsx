import { type StyleProp, View, type ViewStyle } from 'react-native';
import { formatNumber, formatSigned } from '@/i18n/format';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme/theme';

/** A number of points in a small circle. A change carries its sign, so that colour is not its only clue. */
export function PointsPill({ value, total, style }: { value: number; total?: boolean; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const lost = value < 0;
  return (
    <View style={[styles.pill, total ? styles.total : lost && styles.lost, style]}>
      <Text variant="label" color={total ? 'onYellow' : lost ? 'onErrorContainer' : 'onPrimaryContainer'}>
        {total ? formatNumber(value) : formatSigned(value)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: 6,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  lost: { backgroundColor: colors.errorContainer },
  total: { backgroundColor: colors.yellow },
}));
