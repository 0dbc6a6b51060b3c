import { useLingui } from '@lingui/react/macro';
import { type Href, router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Board } from './Board';
import { IconButton } from './Button';
import { PaneContext } from './frame';
import { Text } from './Text';
import { space } from './theme/metrics';

export type TopBarProps = {
  title: string;
  subtitle?: string;
  /** Shows Back. This is where it leads when there is no history, as after following a link. */
  back?: Href;
  /** Before the title, such as an avatar. */
  titleStart?: ReactNode;
  /** Icon buttons, a menu or one compact button. */
  actions?: ReactNode;
  /** On the board under the title, such as a row of chips. */
  toolbar?: ReactNode;
};

export const topBarHeight = 60;

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function TopBar({ title, subtitle, back, titleStart, actions, toolbar }: TopBarProps) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const besideItsList = use(PaneContext) === 'detail';
  return (
    <Board style={{ paddingTop: insets.top }}>
      <View style={styles.bar}>
        {back && !besideItsList && (
          <IconButton icon="arrow-left" label={t`Back`} onPress={() => goBack(back)} style={styles.back} />
        )}
        {titleStart}
        <View style={styles.titles}>
          <Text variant={back || subtitle ? 'heading' : 'title'} level={1} numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {toolbar}
    </Board>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: topBarHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingStart: space.l,
    paddingEnd: space.s,
    paddingVertical: space.xs,
  },
  back: { marginStart: -space.m, marginEnd: -space.xs },
  titles: { flex: 1 },
});
