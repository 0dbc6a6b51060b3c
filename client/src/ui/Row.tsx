import { isValidElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { space } from './theme/metrics';
import { makeStyles } from './theme/theme';

export type RowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  /** Cuts the title off after this many lines. */
  titleLines?: number;
  detail?: string;
  /** Cuts the detail off after this many lines. */
  detailLines?: number;
  icon?: IconName;
  /** Before the text, such as an avatar. */
  start?: ReactNode;
  /** After the text and pressed with it, such as a badge. A row with an address shows a chevron by default. */
  end?: ReactNode;
  /** Buttons of their own. They sit beside the pressable part, since controls must not nest. */
  actions?: ReactNode;
  bold?: boolean;
  danger?: boolean;
};

export function Row({
  title,
  titleLines,
  detail,
  detailLines,
  icon,
  start,
  end,
  actions,
  bold,
  danger,
  style,
  ...press
}: RowProps) {
  const styles = useStyles();
  const wraps = Platform.OS === 'web' && isValidElement(actions) && actions.type === RowButton;
  const main = wraps ? [styles.main, styles.wholeWords] : styles.main;
  const content = (
    <>
      {icon ? <Icon name={icon} color={danger ? 'error' : 'primary'} /> : start}
      <View style={styles.text}>
        <Text variant={bold ? 'strong' : 'body'} color={danger ? 'error' : 'onSurface'} numberOfLines={titleLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {end === undefined && press.href && !actions ? <Icon name="chevron-right" /> : end}
    </>
  );
  return (
    <View style={[styles.row, wraps && styles.wraps, press.current && styles.current, style]}>
      {press.href || press.onPress ? (
        <Touchable style={[main, press.disabled && styles.disabled]} {...press}>
          {content}
        </Touchable>
      ) : (
        <View style={main} testID={press.testID}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

/** A filled button for `actions`. It has no blank margin of its own, as an icon has, so it is set in from the edge. */
export function RowButton(props: ButtonProps) {
  return <Button compact style={{ marginEnd: space.s, marginVertical: 6 }} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  current: { backgroundColor: colors.primaryContainer },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  // With enlarged text, a button moves under the words before it would break them.
  wraps: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wholeWords: { flexBasis: 'min-content' as 'auto' },
  disabled: { opacity: 0.45 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingEnd: space.s },
}));
