import { useLingui } from '@lingui/react';
import { Stack, useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { Fragment, type ReactNode, use, useRef } from 'react';
import { Platform } from 'react-native';
import { CoveredContext } from '@/ui/frame';
import { useReducedMotion } from '@/ui/useReducedMotion';
import { isTopRoute } from './destinations';

/** Screens over one another. Each draws its own top bar. */
export function ScreenStack() {
  const still = useReducedMotion();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: still || isTopRoute(route.name) ? 'none' : 'default',
      })}
      screenLayout={({ route, children }) => {
        const screen =
          route.name === '(app)' ? (
            children
          ) : (
            <OnceUncovered>
              <InCurrentLanguage>{children}</InCurrentLanguage>
            </OnceUncovered>
          );
        return Platform.OS === 'web' ? <WhileRecent routeKey={route.key}>{screen}</WhileRecent> : screen;
      }}
    />
  );
}

/** A screen that a link opens behind the lock waits, so that it does nothing until its reader is there. */
function OnceUncovered({ children }: { children: ReactNode }) {
  const shown = useRef(false);
  if (!use(CoveredContext)) shown.current = true;
  return shown.current ? children : null;
}

/** Lists keep the rows that they have drawn, so a screen behind the open one starts afresh in a new language. */
function InCurrentLanguage({ children }: { children: ReactNode }) {
  const { locale } = useLingui().i18n;
  const drawnIn = useRef(locale);
  if (!useIsFocused()) drawnIn.current = locale;
  return <Fragment key={drawnIn.current}>{children}</Fragment>;
}

/** A browser's history grows all day. Only the screen behind the open one stays mounted, to keep its place. */
function WhileRecent({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const buried = useNavigationState((state) => state.routes.slice(0, -2).some(({ key }) => key === routeKey));
  return buried ? null : children;
}
