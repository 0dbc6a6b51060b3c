import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PaneContext } from './frame';
import { useIsWide } from './theme/metrics';
import { makeStyles } from './theme/theme';

type Props = {
  list: ReactNode;
  /** The open item's screen, if one is open. */
  detail?: ReactNode;
  /** The screen beside the list while nothing is open. */
  placeholder?: ReactNode;
};

/** A list screen beside its detail screen on wide screens; on phones, whichever the address names. */
export function SplitView({ list, detail, placeholder }: Props) {
  const styles = useStyles();
  const wide = useIsWide();
  // The detail keeps its place in the tree, so that turning a tablet loses no draft.
  return (
    <View style={styles.split}>
      {(wide || !detail) && (
        <View style={wide ? styles.list : styles.rest}>
          <PaneContext value={wide ? 'list' : 'whole'}>{list}</PaneContext>
        </View>
      )}
      {wide || detail ? (
        <View style={styles.rest}>
          <PaneContext value={wide ? 'detail' : 'whole'}>{detail || placeholder}</PaneContext>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: { width: '42%', minWidth: 280, maxWidth: 380, borderEndWidth: 1, borderColor: colors.outlineVariant },
  rest: { flex: 1 },
}));
