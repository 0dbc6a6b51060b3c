import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, PanResponder, useWindowDimensions } from 'react-native';

const MOST_ZOOM = 4;
const TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;
const DOUBLE_TAP_MS = 300;

function spread({ nativeEvent }: GestureResponderEvent): number {
  const [one, other] = nativeEvent.touches;
  return one && other ? Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) : 0;
}

const within = (value: number, most: number): number => Math.max(-most, Math.min(most, value));

/** Pinch or double tap to zoom, drag to look around, and swipe while not zoomed. `onSwipe` gets -1 for left. */
export function useZoom(onSwipe: (side: -1 | 1) => void) {
  const latest = useRef({ onSwipe, window: useWindowDimensions() });
  latest.current = { onSwipe, window: useWindowDimensions() };

  return useState(() => {
    const [scale, offset] = [new Animated.Value(1), new Animated.ValueXY()];
    let now = { scale: 1, x: 0, y: 0 };
    let start = { ...now, spread: 0 };
    let tappedAt = 0;

    function show(zoom: number, x = 0, y = 0): void {
      const { width, height } = latest.current.window;
      now = { scale: zoom, x: within(x, (width * (zoom - 1)) / 2), y: within(y, (height * (zoom - 1)) / 2) };
      scale.setValue(now.scale);
      offset.setValue(now);
    }
    const toggle = (): void => show(now.scale > 1 ? 1 : TAP_ZOOM);

    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant() {
        start = { ...now, spread: 0 };
      },
      onPanResponderMove(event, { dx, dy }) {
        const fingers = spread(event);
        start.spread ||= fingers;
        if (fingers) show(Math.max(1, Math.min(MOST_ZOOM, (start.scale * fingers) / start.spread)), now.x, now.y);
        else if (now.scale > 1) show(now.scale, start.x + dx, start.y + dy);
        else if (!start.spread) offset.setValue({ x: dx, y: 0 });
      },
      onPanResponderRelease(_event, { dx, dy }) {
        show(now.scale, now.x, now.y);
        if (start.spread) return;
        if (now.scale === 1 && Math.abs(dx) > SWIPE_DISTANCE) latest.current.onSwipe(dx < 0 ? -1 : 1);
        if (Math.hypot(dx, dy) > 10) return;
        if (Date.now() - tappedAt < DOUBLE_TAP_MS) toggle();
        tappedAt = Date.now();
      },
    });
    return { panHandlers, toggle, reset: () => show(1), transform: [...offset.getTranslateTransform(), { scale }] };
  })[0];
}
