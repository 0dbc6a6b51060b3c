import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Board } from '@/ui/Board';
import { IconButton } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Modal } from '@/ui/modal';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { ToastOverModal } from '@/ui/toast';
import { useSideInset } from '@/ui/useSideInset';

type Props = { title: string; onClose: () => void; actions?: ReactNode; footer?: ReactNode; children: ReactNode };

/** The whole screen, dark, for a photo or the camera. Escape and Android's Back close it. */
export function Darkroom({ title, onClose, actions, footer, children }: Props) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const side = useSideInset();
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <Board style={[styles.room, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingHorizontal: side }]}>
        <Inline style={styles.bar}>
          <IconButton icon="close" label={t`Close`} onPress={onClose} />
          <Text variant="strong" role="status" style={styles.fill}>
            {title}
          </Text>
          {actions}
        </Inline>
        <View style={[styles.fill, styles.stage]}>{children}</View>
        <Inline style={[styles.bar, styles.footer]}>{footer}</Inline>
      </Board>
      <ToastOverModal />
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: '#070C0A' },
  fill: { flex: 1 },
  stage: { overflow: 'hidden' },
  bar: { padding: space.s },
  footer: { justifyContent: 'center', paddingBottom: space.l },
});
