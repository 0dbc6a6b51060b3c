import type { KeyboardEvent, MouseEvent } from 'react';
import { View, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/theme';
import { tints } from './tints';
import type { PressAreaProps } from './types';

/** The page's own CSS tints it. Paper's ripple would render, measure and lay out several times for each tap. */
export function PressArea({ look, disabled, onPress, ...props }: PressAreaProps) {
  const styles = useStyles();

  function onClick(event: MouseEvent) {
    event.stopPropagation();
    if (!disabled) onPress(event);
  }

  // A browser presses its own buttons and links.
  function onKeyDown(event: KeyboardEvent) {
    const presses = event.key === 'Enter' || (event.key === ' ' && props['aria-checked'] !== undefined);
    if (!presses || disabled || event.currentTarget.matches('a, button')) return;
    event.preventDefault();
    if (!event.repeat) onPress(event);
  }

  return (
    <View
      {...props}
      {...({ onClick, onKeyDown, dataSet: disabled ? undefined : pressable } as object)}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[styles.area, look]}
    />
  );
}

const pressable = { pressable: '' };

const useStyles = makeStyles((colors) => {
  const { hovered, pressed } = tints(colors);
  return { area: { overflow: 'hidden', '--hovered': hovered, '--pressed': pressed } as ViewStyle };
});
