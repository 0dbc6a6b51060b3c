import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../theme/theme';
import { tints } from './tints';
import type { PressAreaProps } from './types';

export function PressArea({ look, children, ...props }: PressAreaProps) {
  return (
    <TouchableRipple borderless rippleColor={tints(useColors()).pressed} {...props} style={look}>
      {/* biome-ignore lint/complexity/noUselessFragments: the ripple takes exactly one child */}
      <>{children}</>
    </TouchableRipple>
  );
}
