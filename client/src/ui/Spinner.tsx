import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { ColorName } from './theme/palettes';
import { useColors } from './theme/theme';

/** Decoration inside something that says it is busy. Content that is loading shows a `Skeleton`. */
export function Spinner({ size = 20, color = 'primary' }: { size?: number; color?: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
}
