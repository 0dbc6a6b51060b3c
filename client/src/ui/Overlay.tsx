import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AvoidKeyboard } from './keyboard/keyboard';
import { Modal } from './modal';
import { floatingShadow, radius, space, useIsWide } from './theme/metrics';
import { Ground, makeStyles } from './theme/theme';
import { ToastOverModal } from './toast';
import { useSideInset } from './useSideInset';

type Props = {
  label: string;
  open: boolean;
  onClose: () => void;
  /** Called once it has gone. Android never calls it. */
  onClosed?: () => void;
  /** Wide screens only: pins the paper here, with no dimming, in place of centring it. */
  anchor?: ViewStyle;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Paper over the screen: a bottom sheet on phones. It traps the focus, and Escape and Android's Back close it. */
export function Overlay({ label, open, onClosed, ...props }: Props) {
  // It waits with its screen while another one is opened over that.
  const isOnTop = useIsFocused();
  return (
    <Modal
      visible={open && isOnTop}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
      onDismiss={onClosed}
    >
      <Ground is="paper">
        <Paper {...props} />
        <ToastOverModal />
      </Ground>
    </Modal>
  );
}

function Paper({ onClose, anchor, style, children }: Omit<Props, 'label' | 'open'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const side = useSideInset();
  const pinned = wide && anchor;
  return (
    <AvoidKeyboard>
      {/* Not a Pressable: a browser's focus trap would start on it. */}
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, !pinned && styles.backdrop]}
        {...Platform.select<object>({ web: { onClick: onClose }, default: { onTouchEnd: onClose } })}
      />
      <View
        style={[
          wide ? styles.centre : styles.bottom,
          { paddingTop: insets.top + space.xl },
          !wide && { paddingHorizontal: side },
        ]}
        pointerEvents="box-none"
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.paper, wide ? styles.floating : { paddingBottom: insets.bottom }, style, pinned]}
        >
          {children}
        </View>
      </View>
    </AvoidKeyboard>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  centre: { flex: 1, justifyContent: 'center', alignItems: 'center', padding: space.xl },
  paper: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopStartRadius: radius,
    borderTopEndRadius: radius,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  floating: { width: 460, borderRadius: radius, borderWidth: 1, borderColor: colors.outlineVariant },
}));
