import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Board } from '@/ui/Board';
import { Skeleton } from '@/ui/Skeleton';
import { topBarHeight } from '@/ui/TopBar';
import { readingWidth, space } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

/** The shape of a screen whose code is still on its way. */
export function ScreenOutline() {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <Board style={{ height: useSafeAreaInsets().top + topBarHeight }} />
      <View style={{ width: '100%', maxWidth: readingWidth, alignSelf: 'center', paddingTop: space.l }}>
        <Skeleton />
      </View>
    </View>
  );
}
