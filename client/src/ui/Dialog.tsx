import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { space, useIsWide } from './theme/metrics';

type Props = {
  title: string;
  /** Leave it out where the dialog is only rendered while open. */
  open?: boolean;
  onClose: () => void;
  /** Buttons that stay in view, the main one first. */
  actions?: ReactNode;
  /** Lets rows run to the edges. */
  flush?: boolean;
  /** Keeps its height while its content changes, as under a search. */
  tall?: boolean;
  children?: ReactNode;
};

export function Dialog({ title, open = true, onClose, actions, flush, tall, children }: Props) {
  const { t } = useLingui();
  const wide = useIsWide();
  return (
    <Overlay label={title} open={open} onClose={onClose} style={tall && styles.tall}>
      <View style={styles.header}>
        <Text variant="heading" level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t`Close`} color="onSurfaceVariant" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!flush && styles.content}>
        {children}
      </ScrollView>
      {actions ? <View style={[styles.actions, wide && styles.actionsInLine]}>{actions}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tall: { height: 620 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.s, paddingStart: space.l },
  title: { flex: 1, paddingVertical: space.s },
  content: { gap: space.l, padding: space.l, paddingTop: space.xs },
  actions: { gap: space.s, padding: space.l, paddingTop: space.s },
  actionsInLine: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
