const light = {
  board: '#17453A',
  boardRaised: '#265A4C',
  chalk: '#F7F5EA',
  chalkDim: '#BBD2C8',
  yellow: '#FFD45E',
  onYellow: '#2B2100',
  background: '#F6F4EC',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEEE5',
  onSurface: '#1C2622',
  onSurfaceVariant: '#515E58',
  outline: '#7B8882',
  outlineVariant: '#DDE2D8',
  primary: '#1B6450',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9EEE3',
  onPrimaryContainer: '#0E3B2E',
  tertiaryContainer: '#FFF1C2',
  onTertiaryContainer: '#3D3000',
  error: '#B3341F',
  onError: '#FFFFFF',
  errorContainer: '#FCE6E0',
  onErrorContainer: '#6E1A0B',
  backdrop: '#06140F99',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  board: '#0E2A23',
  boardRaised: '#1D4338',
  chalk: '#F1EFE4',
  chalkDim: '#A3BDB2',
  yellow: '#F5CB57',
  onYellow: '#2B2100',
  background: '#121816',
  surface: '#1B2320',
  surfaceVariant: '#27312D',
  onSurface: '#E9ECE6',
  onSurfaceVariant: '#AEBAB3',
  outline: '#75837C',
  outlineVariant: '#313C37',
  primary: '#8AD5B9',
  onPrimary: '#00382A',
  primaryContainer: '#1D4A3D',
  onPrimaryContainer: '#D2F2E4',
  tertiaryContainer: '#453A12',
  onTertiaryContainer: '#FFEFBD',
  error: '#FFB4A4',
  onError: '#5A1205',
  errorContainer: '#4D1F16',
  onErrorContainer: '#FFDAD2',
  backdrop: '#000000B3',
};

export const palettes = { light, dark };

/** The same roles in chalk, so that any component can be drawn on the board unchanged. */
function inChalk(colors: Colors): Colors {
  return {
    ...colors,
    background: colors.board,
    surface: colors.board,
    surfaceVariant: colors.boardRaised,
    onSurface: colors.chalk,
    onSurfaceVariant: colors.chalkDim,
    outline: colors.chalkDim,
    outlineVariant: colors.boardRaised,
    primary: colors.yellow,
    onPrimary: colors.onYellow,
    primaryContainer: colors.boardRaised,
    onPrimaryContainer: colors.chalk,
    error: dark.error,
    onError: dark.onError,
  };
}

export const boardPalettes = { light: inChalk(light), dark: inChalk(dark) };

/** Chalk pastels for avatars and doodles. `ink` is readable on every one of them. */
export const pastels = [
  { pale: '#FFE9E2', full: '#FFA58E' },
  { pale: '#FFF3CC', full: '#FFCB4D' },
  { pale: '#E4F5D9', full: '#9BD47F' },
  { pale: '#D9F3EC', full: '#72D1B8' },
  { pale: '#DFEEFC', full: '#8EC3F2' },
  { pale: '#ECE6FB', full: '#BCA9F0' },
  { pale: '#FDE5F0', full: '#F6A3C6' },
  { pale: '#FFEBD4', full: '#FFB567' },
] as const;
export const ink = light.onSurface;
