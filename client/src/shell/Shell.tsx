import { Redirect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useBackLeadsTo } from '@/device/back';
import { useMe, useSession } from '@/sync/session';
import { TabsContext } from '@/ui/frame';
import { useIsWide } from '@/ui/theme/metrics';
import { destinationsOf } from './destinations';
import { ReleaseNotice } from './ReleaseNotice';
import { ScreenStack } from './ScreenStack';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

type Props = {
  /** The class and child switcher, under the sidebar's links. */
  switcher?: ReactNode;
  /** What runs while someone is signed in, and draws nothing. */
  unseen?: ReactNode;
};

/** Frames the signed-in screens. Anyone else signs in first, and then arrives where they were going. */
export function Shell(props: Props) {
  const { me } = useSession();
  const href = useUnstableGlobalHref();
  // After a sign-out, the next person must not be led to the last one's screen.
  const next = useRef(me || href === '/' ? undefined : href).current;
  if (me?.secondFactor.required && !me.secondFactor.on) return <Redirect href="/two-step" />;
  return me ? <Frame {...props} /> : <Redirect href={{ pathname: '/welcome', params: next ? { next } : {} }} />;
}

function Frame({ switcher, unseen }: Props) {
  const destinations = destinationsOf(useMe().role);
  const wide = useIsWide();
  const [hiders, setHiders] = useState(0);
  const shown = !wide && hiders === 0;
  const hide = useCallback(() => {
    setHiders((count) => count + 1);
    return () => setHiders((count) => count - 1);
  }, []);
  const tabs = useMemo(() => ({ shown, hide }), [shown, hide]);
  const start = destinations[0]?.href ?? '/';
  const path = usePathname();
  const lacksHome = path === '/' && start !== '/';
  useBackLeadsTo(path === start ? undefined : start);

  return (
    <View style={{ flex: 1, flexDirection: wide ? 'row' : 'column' }}>
      {wide && <Sidebar destinations={destinations} switcher={switcher} />}
      <View style={{ flex: 1 }}>
        <TabsContext value={tabs}>
          <ScreenStack />
        </TabsContext>
        <ReleaseNotice />
      </View>
      {shown && <TabBar destinations={destinations} />}
      {unseen}
      {lacksHome && <Redirect href={start} />}
    </View>
  );
}
