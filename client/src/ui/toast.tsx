import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { Button } from './Button';
import { errorMessage } from './errorMessage';
import { Icon } from './icons/Icon';
import { Text } from './Text';
import { topBarHeight } from './TopBar';
import { floatingShadow, radius, space, touchTarget, useIsWide } from './theme/metrics';
import { makeStyles } from './theme/theme';
import { useReducedMotion } from './useReducedMotion';

type Options = { action?: { label: string; onPress: () => unknown }; failed?: boolean };

const openModals: string[] = [];

/** A toast that a modal shows, since it would hide the app's own. One with a button stays with its screen. */
const useRaised = create<{ modalId: string; text: string; failed?: boolean } | null>(() => null);
const lower = () => useRaised.setState(null, true);

/** Says briefly what happened, to eyes and to screen readers. */
export function toast(text: string, options: Options = {}): void {
  const { action, failed } = options;
  const modalId = openModals.at(-1);
  useRaised.setState(modalId && !action ? { modalId, text, failed } : null, true);
  Toast.show({ text1: text, props: options, visibilityTime: action || failed ? 8000 : 4000, onHide: lower });
  AccessibilityInfo.announceForAccessibility(text);
}

/** For an action that failed outside a form: `api(…).catch(toastError)`. */
export function toastError(error: unknown): void {
  toast(errorMessage(error), { failed: true });
}

function Slip({ text, action, failed, role = 'status' }: Options & { text?: string; role?: 'status' | 'alert' }) {
  const styles = useStyles();
  const narrow = !useIsWide();
  // The live region stays mounted, since browsers announce only changes to one that is already there.
  return (
    <View
      role={role}
      style={[styles.region, narrow && styles.across, narrow && action && styles.shortOfTheEnd]}
      pointerEvents="box-none"
    >
      {text !== undefined && (
        <View
          testID="toast"
          style={[styles.slip, failed && styles.failed, action && styles.withAction]}
          pointerEvents={action ? 'box-none' : 'none'}
        >
          {failed && <Icon name="alert-circle-outline" color="error" />}
          <Text variant="label" color={failed ? 'onErrorContainer' : 'onPrimaryContainer'} style={styles.text}>
            {text}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="text"
              compact
              onPress={() => {
                Toast.hide();
                action.onPress();
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}

function OverScreen({ text1, isVisible, props }: ToastConfigParams<Options>) {
  const raised = useRaised();
  return <Slip {...props} text={isVisible && !raised ? text1 : undefined} />;
}

const config = { success: (params: ToastConfigParams<Options>) => <OverScreen {...params} /> };

/** The last child of a modal. When the modal closes, its toast passes to whatever lies beneath. */
export function ToastOverModal() {
  const id = useId();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + space.xs;
  const raised = useRaised((shown) => (shown?.modalId === id ? shown : null));
  useEffect(() => {
    openModals.push(id);
    return () => {
      openModals.splice(openModals.indexOf(id), 1);
      const modalId = openModals.at(-1);
      useRaised.setState((shown) => (shown && modalId ? { ...shown, modalId } : null), true);
    };
  }, [id]);
  return (
    raised && (
      <View style={[styles.overModal, { top }]} pointerEvents="none">
        <Slip text={raised.text} failed={raised.failed} role="alert" />
      </View>
    )
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? ({ type: 'timing', duration: 0 } as const) : undefined;
  // Over the top bar's title, where it hides no content, and no keyboard hides it.
  return <Toast config={config} animationConfig={animation} topOffset={insets.top + space.xs} />;
}

const useStyles = makeStyles((colors) => ({
  region: { maxWidth: 560, paddingHorizontal: space.s },
  overModal: { position: 'absolute', start: 0, end: 0, alignItems: 'center' },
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
