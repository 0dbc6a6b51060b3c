import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useLayoutEffect } from 'react';
import { Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { useScreenFocus } from './focus/useScreenFocus';
import { PaneContext, TabsContext } from './frame';
import type { IconName } from './icons/Icon';
import { AvoidKeyboard, FormScrollView } from './keyboard/keyboard';
import { OfflineNotice } from './OfflineNotice';
import { useIsFlush } from './Sheet';
import { TopBar, type TopBarProps } from './TopBar';
import type { Action } from './Touchable';
import { floatingShadow, readingWidth, space } from './theme/metrics';
import { makeStyles } from './theme/theme';
import { usePageTitle } from './usePageTitle';
import { usePullToRefresh } from './usePullToRefresh';

type Props = TopBarProps & {
  /** `scroll` stacks the children in a scrolling column. `fill` leaves the scrolling to a `List`. */
  layout?: 'scroll' | 'fill';
  /** Widens the column, for a table or a grid. */
  wide?: boolean;
  /** Floats over the content, in yellow. */
  mainAction?: Action & { label: string; icon: IconName };
  /** Stays at the foot and above the keyboard, in place of the tabs: a composer, or a form's button. */
  footer?: ReactNode;
  children?: ReactNode;
};

const ColumnContext = createContext<ViewStyle>({});

/** The screen's column, as a content style for whatever scrolls in a `fill` screen. */
export function useColumnStyle(): ViewStyle {
  return use(ColumnContext);
}

export function Screen({ layout = 'scroll', wide, mainAction, footer, children, ...bar }: Props) {
  const styles = useStyles();
  const pane = use(PaneContext);
  const { shown: tabsShown, hide: hideTabs } = use(TabsContext);
  const insets = useSafeAreaInsets();
  const flush = useIsFlush();
  const focused = useIsFocused();
  const hasFooter = Boolean(footer);
  const refreshControl = usePullToRefresh();
  // Beside a list, a screen with no way back only fills the space until something is opened.
  const root = useScreenFocus(focused && (pane !== 'detail' || Boolean(bar.back)));
  usePageTitle(pane === 'list' ? undefined : bar.title);
  useLayoutEffect(() => (focused && hasFooter ? hideTabs() : undefined), [focused, hasFooter, hideTabs]);

  const homeBar = tabsShown || hasFooter ? 0 : insets.bottom;
  const gutter = flush ? 0 : space.xl;
  const width: ViewStyle = { width: '100%', maxWidth: (wide ? 1040 : readingWidth) + 2 * gutter, alignSelf: 'center' };
  const column: ViewStyle = {
    ...width,
    // Each side by name, as a `List` in a browser needs.
    paddingLeft: gutter,
    paddingRight: gutter,
    paddingTop: gutter,
    paddingBottom: homeBar + (mainAction ? 96 : space.xl),
  };
  const Scroller = hasFooter ? ScrollView : FormScrollView;

  const body = (
    <>
      <View style={styles.fill}>
        {/* First, or a keyboard would reach it only past the end of an endless list. */}
        {mainAction && (
          <Button {...mainAction} variant="yellow" style={[styles.floating, { bottom: homeBar + space.l }]} />
        )}
        {layout === 'scroll' ? (
          <Scroller
            // Lets a keyboard scroll content that holds no control.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            refreshControl={hasFooter ? undefined : refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.stack, flush && styles.inset]}
          >
            {children}
          </Scroller>
        ) : (
          <ColumnContext value={column}>{children}</ColumnContext>
        )}
      </View>
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[width, { paddingHorizontal: gutter }]}>{footer}</View>
        </View>
      )}
    </>
  );

  return (
    <View
      ref={root}
      {...(pane === 'list' ? { role: 'region', 'aria-label': bar.title } : { role: 'main' })}
      style={styles.screen}
    >
      <TopBar {...bar} />
      {pane !== 'list' && <OfflineNotice />}
      {hasFooter || layout === 'fill' ? <AvoidKeyboard>{body}</AvoidKeyboard> : body}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  stack: { flexGrow: 1, gap: space.xl },
  inset: { paddingTop: space.l },
  floating: {
    position: 'absolute',
    zIndex: 1,
    end: space.l,
    marginStart: space.l,
    minHeight: 56,
    paddingStart: 20,
    boxShadow: floatingShadow,
  },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
