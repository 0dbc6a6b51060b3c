import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Ruled, Sheet } from './Sheet';
import { radius, space } from './theme/metrics';
import { makeStyles } from './theme/theme';

const lineWidths = ['62%', '44%', '70%', '52%'] as const;

/** The outline of what is loading: ruled rows, or a story with its photo. */
export function Skeleton({ shape = 'rows' }: { shape?: 'rows' | 'story' }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Sheet role="progressbar" aria-label={t`Loading`}>
      <Ruled>
        {lineWidths.slice(0, shape === 'rows' ? undefined : 1).map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.avatar} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.short]} />
            </View>
          </View>
        ))}
      </Ruled>
      {shape === 'story' && <View style={styles.photo} />}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.l },
  avatar: { width: 40, height: 40, borderRadius: 20, backgroundColor: colors.surfaceVariant },
  lines: { flex: 1, gap: space.s },
  line: { height: 12, borderRadius: radius, backgroundColor: colors.surfaceVariant },
  short: { width: '28%' },
  photo: { aspectRatio: 4 / 3, backgroundColor: colors.surfaceVariant },
}));
