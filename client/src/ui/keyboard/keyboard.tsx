import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '../theme/metrics';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Fills its parent, and shrinks to stay above the keyboard. */
export function AvoidKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field, and the error under it, clear of the keyboard. */
export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={space.xxxl} keyboardShouldPersistTaps="handled" {...props} />;
}
