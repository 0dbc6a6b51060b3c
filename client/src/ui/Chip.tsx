import type { ReactNode } from 'react';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { space, touchTarget } from './theme/metrics';
import { makeStyles } from './theme/theme';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  /** Before the label, such as a small avatar. */
  start?: ReactNode;
  /** Makes the chip a toggle. Pass `role="radio"` where only one of a group can be on. */
  selected?: boolean;
};

export function Chip({ label, icon, start, selected, style, ...props }: Props) {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      role={selected === undefined ? undefined : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, start ? styles.withStart : null, selected && styles.selected, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={18} color={ink} /> : start}
      <Text variant="label" color={ink} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  withStart: { paddingStart: space.s },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
