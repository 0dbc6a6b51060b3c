import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { offlineApp } from '@/device/serviceWorker';
import { useNewRelease } from '@/sync/release';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { makeStyles } from '@/ui/theme/theme';

export function ReleaseNotice() {
  const { t } = useLingui();
  const styles = useStyles();
  const ready = useNewRelease();
  return (
    <View aria-live="polite">
      {ready && (
        <View style={styles.strip}>
          <Text variant="detail" style={styles.text}>{t`A new version is ready.`}</Text>
          <Button label={t`Reload`} variant="text" compact onPress={offlineApp.restart} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.l,
    paddingEnd: space.s,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
