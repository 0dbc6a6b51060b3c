import { type Href, Link } from 'expo-router';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { PressArea } from './pressArea';
import type { ControlProps } from './pressArea/types';

/** What a control does: go to an address (a real link in a browser), or run something. */
export type Action = { href?: Href; onPress?: () => unknown };

export type TouchableProps = Action &
  ControlProps & {
    /** Marks the current one among links. */
    current?: boolean;
    style?: StyleProp<ViewStyle>;
  };

/** The base of everything that can be pressed. */
export function Touchable({ href, onPress, role, current, style, ...props }: TouchableProps) {
  const isLink = href !== undefined && !props.disabled;
  const area = (
    <PressArea
      role={role ?? (isLink ? 'link' : 'button')}
      onPress={() => onPress?.()}
      look={style}
      {...(current && Platform.select<object>({ web: { 'aria-current': 'page' }, default: { 'aria-selected': true } }))}
      {...props}
    />
  );
  return isLink ? (
    <Link href={href} asChild>
      {area}
    </Link>
  ) : (
    area
  );
}
