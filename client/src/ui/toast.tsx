import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './Button';
import { errorMessage } from './errorMessage';
import { Icon } from './icons/Icon';
import { Text } from './Text';
import { topBarHeight } from './TopBar';
import { floatingShadow, radius, space, touchTarget, useIsWide } from './theme/metrics';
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
  const narrow = !useIsWide();
  // The live region stays mounted, since browsers announce only changes to one that is already there.
  return (
    <View
      role="status"
      style={[styles.region, narrow && styles.across, narrow && action && styles.shortOfTheEnd]}
      pointerEvents="box-none"
    >
      {isVisible && (
        <View
          testID="toast"
          style={[styles.slip, failed && styles.failed, action && styles.withAction]}
          pointerEvents={action ? 'box-none' : 'none'}
        >
          {failed && <Icon name="alert-circle-outline" color="error" />}
          <Text variant="label" color={failed ? 'onErrorContainer' : 'onPrimaryContainer'} style={styles.text}>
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
        </View>
      )}
    </View>
  );
}

const config = { success: (params: ToastConfigParams<Options>) => <Slip {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? ({ type: 'timing', duration: 0 } as const) : undefined;
  // Over the top bar's title, where it hides no content, and no keyboard or bottom sheet hides it.
  return <Toast config={config} animationConfig={animation} topOffset={insets.top + space.xs} />;
}

const useStyles = makeStyles((colors) => ({
  region: { maxWidth: 560, paddingHorizontal: space.s },
  // Or the title's first letters would show beside it.
  across: { width: '100%' },
  // Only its button takes presses, and that must not lie on the last of the bar's.
  shortOfTheEnd: { paddingEnd: touchTarget + space.s },
  slip: {
    minHeight: topBarHeight - 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.primaryContainer,
    boxShadow: floatingShadow,
  },
  failed: { backgroundColor: colors.errorContainer },
  withAction: { gap: 0, paddingEnd: space.xs },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs, pointerEvents: 'none' },
}));
