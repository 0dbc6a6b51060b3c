import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, touchTarget } from './theme/metrics';
import { makeStyles } from './theme/theme';

type Props<T> = {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
};

/** One of two to four short choices, all in view. */
export function Segmented<T extends string>({ label, options, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? 'onPrimary' : 'onSurface'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius, backgroundColor: colors.surfaceVariant },
  segment: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius,
  },
  chosen: { backgroundColor: colors.primary },
}));
