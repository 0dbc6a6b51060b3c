import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { afterPaint } from '@/ui/afterPaint';
import { Icon } from '@/ui/icons/Icon';

const STARS = [0, 1, 2, 3, 4, 5].map((index) => (index * Math.PI) / 3);
const REACH = 46;

/** Its creature hops in a ring of stars whenever `points` rises. A loss gets no show: the class may be watching. */
export function Cheer({ points, children }: { points: number; children: ReactNode }) {
  const [progress] = useState(() => new Animated.Value(0));
  const [cheering, setCheering] = useState(false);
  const before = useRef(points);

  useEffect(() => {
    const rose = points > before.current;
    before.current = points;
    if (!rose) return;
    // The new number shows first.
    return afterPaint(async () => {
      if (await AccessibilityInfo.isReduceMotionEnabled()) return;
      setCheering(true);
      progress.setValue(0);
      Animated.timing(progress, {
        toValue: 1,
        duration: 900,
        easing: Easing.out(Easing.quad),
        useNativeDriver: Platform.OS !== 'web',
      }).start(({ finished }) => setCheering(!finished));
    });
  }, [points, progress]);

  const through = (...outputRange: number[]) =>
    progress.interpolate({ inputRange: outputRange.map((_, step) => step / (outputRange.length - 1)), outputRange });
  return (
    <View>
      <Animated.View style={{ transform: [{ translateY: through(0, -10, 0, -4, 0) }] }}>{children}</Animated.View>
      {cheering &&
        STARS.map((angle) => (
          <Animated.View
            key={angle}
            style={[
              styles.star,
              {
                opacity: through(0, 1, 1, 1, 1, 0),
                transform: [
                  { translateX: through(0, Math.cos(angle) * REACH) },
                  { translateY: through(0, Math.sin(angle) * REACH) },
                ],
              },
            ]}
          >
            <Icon name="star" size={20} color="yellow" />
          </Animated.View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  star: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
