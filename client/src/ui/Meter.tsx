import { View } from 'react-native';
import { makeStyles } from './theme/theme';

/** How far along something is, from 0 to 1. */
export function Meter({ label, value }: { label: string; value: number }) {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={Math.round(value * 100)} style={styles.track}>
      <View style={[styles.done, { width: `${Math.min(1, value) * 100}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  done: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));
