import { View } from 'react-native';
import type { ColorName } from './theme/palettes';
import { useColors } from './theme/theme';
import { Wheel } from './wheel';

/** Decoration inside something that says it is busy. Content that is loading shows a `Skeleton`. */
export function Spinner({ size = 20, color = 'primary' }: { size?: number; color?: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Wheel size={size} color={colors[color]} />
    </View>
  );
}
