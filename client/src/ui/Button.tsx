import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icons/Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { radius, space, touchTarget } from './theme/metrics';
import type { ColorName } from './theme/palettes';
import { useColors } from './theme/theme';

type Look = { ink: ColorName; fill?: ColorName; border?: ColorName };

const looks = {
  filled: { ink: 'onPrimary', fill: 'primary' },
  tonal: { ink: 'onPrimaryContainer', fill: 'primaryContainer' },
  outlined: { ink: 'onSurface', border: 'outline' },
  text: { ink: 'primary' },
  danger: { ink: 'onError', fill: 'error' },
  yellow: { ink: 'onYellow', fill: 'yellow' },
} satisfies Record<string, Look>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof looks;
  icon?: IconName;
  /** Shows a spinner and ignores presses, without taking the keyboard's focus away. */
  busy?: boolean;
  /** For use inside a row or a bar. */
  compact?: boolean;
  /** For a name in a table, which may wrap. */
  alignStart?: boolean;
};

export function Button({
  label,
  variant = 'filled',
  icon,
  busy,
  compact,
  alignStart,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { ink, fill, border }: Look = looks[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered={!alignStart} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  filled?: boolean;
};

export function IconButton({ icon, label, color = 'onSurface', filled, style, ...props }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.round, filled && { backgroundColor: colors.primary }, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={filled ? 'onPrimary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.xl,
    paddingVertical: space.s,
    borderRadius: radius,
  },
  compact: { minWidth: touchTarget, minHeight: touchTarget, paddingHorizontal: space.m },
  label: { flexShrink: 1 },
  round: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
