import { useLingui } from '@lingui/react/macro';
import { type Href, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Doodle } from './art/Doodle';
import type { DoodleName } from './art/doodles';
import { Board } from './Board';
import { IconButton } from './Button';
import { useScreenFocus } from './focus/useScreenFocus';
import { FormScrollView } from './keyboard/keyboard';
import { LanguageButton } from './LanguagePicker';
import { Text } from './Text';
import { goBack } from './TopBar';
import { floatingShadow, radius, space, touchTarget, useIsWide } from './theme/metrics';
import { Ground, makeStyles } from './theme/theme';
import { usePageTitle } from './usePageTitle';

type Props = {
  doodle: DoodleName;
  title: string;
  text?: string;
  back?: Href;
  /** In chalk under the title, such as the one main action. */
  onBoard?: ReactNode;
  /** On the paper. */
  children: ReactNode;
};

/** A screen outside the tabs: a drawing and a title on the board, and a sheet of paper pinned in front of it. */
export function BoardScreen({ doodle, title, text, back, onBoard, children }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const short = useWindowDimensions().height < 700;
  const root = useScreenFocus(useIsFocused());
  usePageTitle(title);
  return (
    <Board ref={root} role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <FormScrollView contentContainerStyle={[styles.page, wide && styles.spread]}>
        <View style={[styles.chalk, wide && styles.half]}>
          <Doodle name={doodle} width={wide ? 280 : short ? 120 : 168} />
          <Text variant="display" level={1} centered>
            {title}
          </Text>
          {text && (
            <Text color="onSurfaceVariant" centered>
              {text}
            </Text>
          )}
          {onBoard ? <View style={styles.onBoard}>{onBoard}</View> : null}
        </View>
        {back && <IconButton icon="arrow-left" label={t`Back`} onPress={() => goBack(back)} style={styles.back} />}
        <LanguageButton style={styles.language} />
        <Ground is="paper">
          <View
            style={[
              styles.paper,
              wide ? [styles.half, styles.pinned] : [styles.foot, { paddingBottom: insets.bottom + space.xl }],
            ]}
          >
            {children}
          </View>
        </Ground>
      </FormScrollView>
    </Board>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1 },
  page: { flexGrow: 1 },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxl, padding: space.xl },
  half: { flex: 1, maxWidth: 440 },
  chalk: { alignItems: 'center', gap: space.s, padding: space.xl },
  onBoard: { alignSelf: 'stretch', marginTop: space.m },
  back: { position: 'absolute', top: space.s, start: space.xs },
  language: { position: 'absolute', top: space.s, end: space.xs },
  paper: { gap: space.l, padding: space.xl, backgroundColor: colors.surface },
  // The margin keeps a tall sheet from covering the language button.
  pinned: { marginVertical: touchTarget - space.m, borderRadius: radius, boxShadow: floatingShadow },
  foot: { flexGrow: 1, borderTopStartRadius: radius, borderTopEndRadius: radius },
}));
