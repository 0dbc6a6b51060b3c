import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Appearance as DeviceAppearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { create } from 'zustand';
import { storage } from '@/device/storage';
import { inBackground } from '@/sync/failures';
import { palettes } from './palettes';
import { type Scheme, SchemeContext } from './theme';

type Appearance = Scheme | 'system';

const storageKey = 'appearance';

/** Undefined until it has been read from the device. */
const useChosen = create<Appearance | undefined>(() => undefined);

function choose(appearance: Appearance): void {
  useChosen.setState(appearance);
  inBackground(storage.set(storageKey, appearance));
}

/** The choice belongs to the device, so it outlasts a sign-out. */
export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  return [useChosen() ?? 'system', choose];
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const chosen = useChosen();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'light' || chosen === 'dark' ? chosen : system;

  useEffect(() => {
    void storage
      .get<Appearance>(storageKey)
      .catch(() => undefined)
      .then((saved) => useChosen.setState(saved ?? 'system'));
  }, []);

  // Scroll bars, keyboards and the system's own dialogs follow the choice too.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else if (chosen) DeviceAppearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen, scheme]);

  const [paper, navigation] = useMemo(() => {
    const dark = scheme === 'dark';
    const { background } = palettes[scheme];
    return [
      { dark, colors: palettes[scheme] },
      { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } },
    ] as const;
  }, [scheme]);

  if (!chosen) return null;
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={paper}>
        <NavigationThemeProvider value={navigation}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </SchemeContext>
  );
}
