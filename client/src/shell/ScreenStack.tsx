import { Stack } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { isTopRoute } from './destinations';

/** Screens over one another. Each draws its own top bar. */
export function ScreenStack() {
  return (
    <Stack
      screenOptions={({ route }) => ({ headerShown: false, animation: isTopRoute(route.name) ? 'none' : 'default' })}
      screenLayout={
        Platform.OS === 'web'
          ? ({ route, children }) => <WhileRecent routeKey={route.key}>{children}</WhileRecent>
          : undefined
      }
    />
  );
}

/** A browser's history grows all day. Only the screen behind the open one stays mounted, to keep its place. */
function WhileRecent({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const buried = useNavigationState((state) => state.routes.slice(0, -2).some(({ key }) => key === routeKey));
  return buried ? null : children;
}
