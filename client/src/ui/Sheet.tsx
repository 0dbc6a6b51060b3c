import { Children, Fragment, isValidElement, type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { PaneContext } from './frame';
import { Text } from './Text';
import { radius, space, useIsWide } from './theme/metrics';
import { makeStyles } from './theme/theme';

/** Whether paper runs edge to edge: on phones, and in the list beside a detail. */
export function useIsFlush(): boolean {
  const pane = use(PaneContext);
  return !useIsWide() || pane !== 'whole';
}

/** A piece of paper. */
export function Sheet({ padded, style, ...props }: ViewProps & { padded?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.sheet, !useIsFlush() && styles.loose, padded && styles.padded, style]} {...props} />;
}

/** A ruled line. Give it to a list as its separator. */
export function Rule() {
  return <View style={useStyles().rule} />;
}

/** Its children, with a ruled line between each two. */
export function Ruled({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Rule />}
      {child}
    </Fragment>
  ));
}

type SectionProps = { title?: string; action?: ReactNode; hint?: string; children: ReactNode };

/** Ruled rows on one sheet, under an optional heading. */
export function Section({ title, action, hint, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <View style={styles.header}>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      <Sheet>
        <Ruled>{children}</Ruled>
      </Sheet>
      {hint && (
        <Text variant="detail" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  loose: { borderWidth: 1, borderRadius: radius, overflow: 'hidden' },
  padded: { padding: space.l, gap: space.l },
  rule: { height: 1, backgroundColor: colors.outlineVariant },
  section: { gap: space.s },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.l },
  title: { flex: 1 },
  hint: { paddingHorizontal: space.l },
}));
