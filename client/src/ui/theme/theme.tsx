import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { boardPalettes, type Colors, palettes } from './palettes';

export type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>('light');
const OnBoardContext = createContext(false);

export function useColors(): Colors {
  return (use(OnBoardContext) ? boardPalettes : palettes)[use(SchemeContext)];
}

/** Says what its children are drawn on, which decides their colours. */
export function Ground({ is, children }: { is: 'board' | 'paper'; children: ReactNode }) {
  return <OnBoardContext value={is === 'board'}>{children}</OnBoardContext>;
}

/** Makes a hook for styles that depend on the colours. Each palette's sheet is built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = new Map<Colors, T>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
