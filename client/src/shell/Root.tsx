import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { AppLock } from '@/features/lock/AppLock';
import { CodePrompt } from '@/features/secondFactor/CodePrompt';
import { WatchBridge } from '@/features/watch/WatchBridge';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { useLanguage } from '@/sync/language';
import { SyncProvider } from '@/sync/SyncProvider';
import { useSession } from '@/sync/session';
import { ConfirmHost } from '@/ui/confirm';
import { keepFocus } from '@/ui/focus/keepFocus';
import { KeyboardProvider } from '@/ui/keyboard/keyboard';
import { preloadList } from '@/ui/List';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { useColors } from '@/ui/theme/theme';
import { ToastHost } from '@/ui/toast';
import { useSideInset } from '@/ui/useSideInset';
import { ScreenStack } from './ScreenStack';

export function Root() {
  useEffect(keepFocus, []);
  return (
    <KeyboardProvider>
      <StatusBar style="light" />
      <SyncProvider>
        <ThemeProvider>
          <InReadersLanguage>
            <AppLock>
              <ClearOfTheSides>
                <ScreenStack />
              </ClearOfTheSides>
              <CodePrompt />
              <ConfirmHost />
              <ToastHost />
            </AppLock>
            <WatchBridge />
          </InReadersLanguage>
        </ThemeProvider>
      </SyncProvider>
    </KeyboardProvider>
  );
}

function InReadersLanguage({ children }: { children: ReactNode }) {
  const { status } = useSession();
  const language = useLanguage();
  // Beside the catalog, and not after the first list's rows have come.
  useEffect(() => {
    if (status === 'signedIn') preloadList();
  }, [status]);
  return language && status !== 'loading' ? <LanguageProvider language={language}>{children}</LanguageProvider> : null;
}

function ClearOfTheSides({ children }: { children: ReactNode }) {
  const style = { flex: 1, paddingHorizontal: useSideInset(), backgroundColor: useColors().board };
  return <View style={style}>{children}</View>;
}
