import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's navigator moves the screen reader's focus by itself. */
export function useScreenFocus(_inFront: boolean): Ref<View> {
  return null;
}
