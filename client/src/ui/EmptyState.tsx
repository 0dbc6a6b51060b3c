import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slate } from './art/Doodle';
import type { DoodleName } from './art/doodles';
import { Text } from './Text';
import { space } from './theme/metrics';

type Props = {
  doodle: DoodleName;
  title: string;
  /** What to do next. */
  text?: string;
  /** Buttons. */
  children?: ReactNode;
};

export function EmptyState({ doodle, title, text, children }: Props) {
  return (
    <View style={styles.empty}>
      <Slate doodle={doodle} />
      <Text variant="heading" level={2} centered style={styles.title}>
        {title}
      </Text>
      {text && (
        <Text color="onSurfaceVariant" centered style={styles.text}>
          {text}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  title: { marginTop: space.l },
  text: { maxWidth: 340 },
  actions: { gap: space.s, marginTop: space.l },
});
