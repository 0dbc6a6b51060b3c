import type { ComponentPropsWithRef } from 'react';
import { View } from 'react-native';
import { Ground, useColors } from './theme/theme';

/** The green chalkboard. Text, buttons and rows inside it turn to chalk by themselves. */
export function Board({ style, ...props }: ComponentPropsWithRef<typeof View>) {
  const colors = useColors();
  return (
    <Ground is="board">
      <View style={[{ backgroundColor: colors.board }, style]} {...props} />
    </Ground>
  );
}
