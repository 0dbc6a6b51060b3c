import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The room for a notch or system buttons on a phone held sideways. It is the same on both sides, so mirroring is safe. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}
