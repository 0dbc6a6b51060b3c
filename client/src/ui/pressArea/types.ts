import type { ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

export type ControlProps = Pick<PressableProps, 'role' | 'testID' | Extract<keyof PressableProps, `aria-${string}`>> & {
  disabled?: boolean;
  ref?: Ref<View>;
  children: ReactNode;
};

export type PressAreaProps = ControlProps & {
  /** A `Link` around it needs the event. */
  onPress: (event: unknown) => void;
  /** Its style, under a name that a `Link` does not flatten. A browser works out a flat style on every render. */
  look: StyleProp<ViewStyle>;
};
