import { StyleSheet } from 'react-native';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { space } from './theme/metrics';

type Props = FieldProps & { shown: string; empty?: boolean; icon?: IconName; onPress: () => void };

/** A field whose value is picked in a dialog, and never typed. */
export function PickedField({ shown, empty, icon = 'chevron-down', onPress, ...field }: Props) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalid, styles.box]}
      >
        <Text color={empty ? 'onSurfaceVariant' : 'onSurface'} style={styles.value}>
          {shown}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.m, paddingVertical: space.s, gap: space.s },
  value: { flex: 1 },
});
