import { type Href, Link } from 'expo-router';
import type { KeyboardEvent, ReactNode, Ref } from 'react';
import { Platform, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from './theme/theme';

/** What a control does: go to an address (a real link in a browser), or run something. */
export type Action = { href?: Href; onPress?: () => unknown };

export type TouchableProps = Action &
  Pick<PressableProps, 'role' | 'testID' | Extract<keyof PressableProps, `aria-${string}`>> & {
    disabled?: boolean;
    onLongPress?: () => void;
    /** Marks the current one among links. */
    current?: boolean;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
    children: ReactNode;
  };

/** The base of everything that can be pressed. */
export function Touchable({ href, onPress, role, current, style, children, ...props }: TouchableProps) {
  const colors = useColors();
  const isLink = href !== undefined && !props.disabled;

  // Browsers press only buttons with the space bar, but people expect it of every toggle.
  function pressOnSpace(event: KeyboardEvent) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  const touchable = (
    <TouchableRipple
      borderless
      role={role ?? (isLink ? 'link' : 'button')}
      rippleColor={`${colors.onSurface}29`}
      onPress={() => onPress?.()}
      style={StyleSheet.flatten(style)}
      {...(current && Platform.select<object>({ web: { 'aria-current': 'page' }, default: { 'aria-selected': true } }))}
      {...(Platform.OS === 'web' && props['aria-checked'] !== undefined && ({ onKeyDown: pressOnSpace } as object))}
      {...props}
    >
      {/* biome-ignore lint/complexity/noUselessFragments: the ripple takes exactly one child */}
      <>{children}</>
    </TouchableRipple>
  );
  return isLink ? (
    <Link href={href} asChild>
      {touchable}
    </Link>
  ) : (
    touchable
  );
}
