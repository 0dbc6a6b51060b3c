import { View } from 'react-native';
import { Icon } from './icons/Icon';
import { Row, type RowProps } from './Row';
import { makeStyles } from './theme/theme';

type ToggleProps = Pick<RowProps, 'title' | 'detail' | 'icon' | 'start' | 'disabled' | 'style'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A choice that takes effect with its form. */
export function CheckboxRow({ value, onChange, ...row }: ToggleProps) {
  const box = (
    <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} color={value ? 'primary' : 'outline'} />
  );
  return <Row {...row} role="checkbox" aria-checked={value} onPress={() => onChange(!value)} end={box} />;
}

/** One of several. Put the rows in a view with the role `radiogroup`. */
export function RadioRow({ value, onChange, ...row }: ToggleProps) {
  const dot = <Icon name={value ? 'radiobox-marked' : 'radiobox-blank'} color={value ? 'primary' : 'outline'} />;
  return <Row {...row} role="radio" aria-checked={value} onPress={() => onChange(true)} end={dot} />;
}

/** A setting that takes effect at once. The whole row is the control, so the switch is only drawn. */
export function SwitchRow({ value, onChange, ...row }: ToggleProps) {
  const styles = useStyles();
  const drawn = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} end={drawn} />;
}

const useStyles = makeStyles((colors) => ({
  track: { width: 48, padding: 4, borderRadius: 16, borderWidth: 1, borderColor: colors.outline },
  trackOn: { backgroundColor: colors.primary, borderColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
