import { Children, isValidElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Equal cells, as many across as fit at `minWidth` each. */
export function Grid({ minWidth, gap, children }: { minWidth: number; gap: number; children: ReactNode }) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const across = Math.max(1, Math.floor(width / (minWidth * Math.max(1, window.fontScale))));
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ flexDirection: 'row', flexWrap: 'wrap', padding: gap / 2 }}
    >
      {Children.toArray(children).map((child) => (
        <View
          key={isValidElement(child) ? child.key : undefined}
          style={{ width: `${100 / across}%`, padding: gap / 2 }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
