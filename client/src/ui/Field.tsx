import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icons/Icon';
import { Text } from './Text';
import { radius, space } from './theme/metrics';
import { makeStyles } from './theme/theme';

export type FieldProps = {
  label: string;
  /** Leaves the label to screen readers, where the place already explains the field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
};

type Props = FieldProps & { noteId?: string; counter?: ReactNode; children: ReactNode };

/** The label above a control, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, noteId, counter, children }: Props) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error || hint || counter ? (
        <View style={styles.under}>
          {error ? <Icon name="alert-circle-outline" size={20} color="error" /> : null}
          <Text
            key={error ? 'error' : 'hint'}
            id={noteId}
            role={error ? 'alert' : undefined}
            variant="detail"
            color={error ? 'error' : undefined}
            style={styles.note}
          >
            {error ?? hint}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  under: { flexDirection: 'row', gap: space.xs },
  note: { flex: 1 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1.5px ${colors.primary}` },
  invalid: { borderColor: colors.error },
}));
