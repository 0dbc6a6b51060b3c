import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { useOnline } from '@/sync/network';
import { Icon } from './icons/Icon';
import { Text } from './Text';
import { space } from './theme/metrics';
import { makeStyles } from './theme/theme';

/** A quiet strip under the top bar. */
export function OfflineNotice() {
  const { t } = useLingui();
  const styles = useStyles();
  const online = useOnline();
  return (
    <View aria-live="polite">
      {!online && (
        <View style={styles.strip}>
          <Icon name="cloud-off-outline" size={16} />
          <Text variant="caption" style={styles.text}>{t`You're offline. Showing what's saved on this device.`}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: 6,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
