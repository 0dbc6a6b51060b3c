import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { CodePrompt } from '@/features/secondFactor/CodePrompt';
import { WatchBridge } from '@/features/watch/WatchBridge';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { useLanguage } from '@/sync/language';
import { SyncProvider } from '@/sync/SyncProvider';
import { useSession } from '@/sync/session';
import { ConfirmHost } from '@/ui/confirm';
import { KeyboardProvider } from '@/ui/keyboard/keyboard';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { ToastHost } from '@/ui/toast';
import { ScreenStack } from './ScreenStack';

export function Root() {
  return (
    <KeyboardProvider>
      <StatusBar style="light" />
      <ThemeProvider>
        <SyncProvider>
          <InReadersLanguage>
            <ScreenStack />
            <CodePrompt />
            <ConfirmHost />
            <ToastHost />
            <WatchBridge />
          </InReadersLanguage>
        </SyncProvider>
      </ThemeProvider>
    </KeyboardProvider>
  );
}

function InReadersLanguage({ children }: { children: ReactNode }) {
  const { status } = useSession();
  const language = useLanguage();
  return language && status !== 'loading' ? <LanguageProvider language={language}>{children}</LanguageProvider> : null;
}
