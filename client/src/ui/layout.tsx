import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme/metrics';

type Props = ViewProps & { gap?: keyof typeof space; padded?: boolean };

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));
const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

/** Things one under another. */
export function Column({ gap = 'l', padded, style, ...props }: Props) {
  return <View style={[gaps[gap], padded && { padding: space.l }, style]} {...props} />;
}

/** Things side by side. With `wrap`, they flow onto further lines when the text is large. */
export function Inline({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column gap={gap} style={[styles.inline, wrap && styles.wrap, style]} {...props} />;
}

/** Two fields side by side, or stacked where there is no room. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }) {
  const half = { flexGrow: 1, flexBasis: 150 };
  return (
    <Inline wrap gap="m" style={{ alignItems: 'flex-start' }}>
      <View style={half}>{children[0]}</View>
      <View style={half}>{children[1]}</View>
    </Inline>
  );
}
