import type { ReactNode } from 'react';
import { View } from 'react-native';

// A browser makes room for its keyboard by itself, and the phones' library would bring Reanimated along.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView } from 'react-native';

export function AvoidKeyboard({ children }: { children: ReactNode }) {
  return <View style={{ flex: 1 }}>{children}</View>;
}
