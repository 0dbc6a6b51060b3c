import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Board } from './Board';
import { Button } from './Button';
import { errorMessage } from './errorMessage';
import { Icon } from './icons/Icon';
import { Text } from './Text';
import { floatingShadow, radius, space } from './theme/metrics';
import { makeStyles } from './theme/theme';
import { useReducedMotion } from './useReducedMotion';

type Options = { action?: { label: string; onPress: () => unknown }; failed?: boolean };

/** Says briefly what happened, to eyes and to screen readers. */
export function toast(text: string, options: Options = {}): void {
  Toast.show({ text1: text, props: options, visibilityTime: options.action || options.failed ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(text);
}

/** For an action that failed outside a form: `api(…).catch(toastError)`. */
export function toastError(error: unknown): void {
  toast(errorMessage(error), { failed: true });
}

function Slip({ text1, isVisible, hide, props: { action, failed } = {} }: ToastConfigParams<Options | undefined>) {
  const styles = useStyles();
  // The live region stays mounted, since browsers announce only changes to one that is already there.
  return (
    <View role="status" style={styles.region} pointerEvents="box-none">
      {isVisible && (
        <Board style={styles.slip} pointerEvents={action ? 'auto' : 'none'}>
          {failed && <Icon name="alert-circle-outline" color="error" />}
          <Text variant="label" style={styles.text}>
            {text1}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="text"
              compact
              onPress={() => {
                hide();
                action.onPress();
              }}
            />
          )}
        </Board>
      )}
    </View>
  );
}

const config = { success: (params: ToastConfigParams<Options>) => <Slip {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? ({ type: 'timing', duration: 0 } as const) : undefined;
  // At the top, where it covers neither the keyboard, a bottom sheet nor the main action.
  return <Toast config={config} animationConfig={animation} topOffset={insets.top + 68} />;
}

const useStyles = makeStyles((colors) => ({
  region: { maxWidth: 520, paddingHorizontal: space.l },
  slip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: floatingShadow,
  },
  text: { flexShrink: 1, paddingVertical: space.m },
}));
