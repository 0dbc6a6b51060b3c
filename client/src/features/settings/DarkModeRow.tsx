import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Row } from '@/ui/Row';
import { Segmented } from '@/ui/Segmented';
import { space } from '@/ui/theme/metrics';
import { useAppearance } from '@/ui/theme/ThemeProvider';

export function DarkModeRow() {
  const { t } = useLingui();
  const [appearance, setAppearance] = useAppearance();
  return (
    <>
      <Row icon="theme-light-dark" title={t`Dark mode`} />
      <View style={{ paddingHorizontal: space.l, paddingBottom: space.l }}>
        <Segmented
          label={t`Dark mode`}
          options={[
            { value: 'system', label: t`System` },
            { value: 'light', label: t`Light` },
            { value: 'dark', label: t`Dark` },
          ]}
          value={appearance}
          onChange={setAppearance}
        />
      </View>
    </>
  );
}
