import { Platform } from 'react-native';

/** Whether someone sits at a desk, where a focused field raises no keyboard over the screen. */
export function hasMouse(): boolean {
  return Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;
}
