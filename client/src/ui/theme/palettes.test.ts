import { describe, expect, test } from 'vitest';
import { boardPalettes, type ColorName, ink, palettes, pastels } from './palettes';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a: string, b: string) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const everyday: ColorName[] = ['onSurface', 'onSurfaceVariant', 'primary', 'error'];
const inksOn: Partial<Record<ColorName, ColorName[]>> = {
  background: everyday,
  surface: everyday,
  surfaceVariant: everyday,
  primaryContainer: ['onPrimaryContainer', 'onSurface', 'onSurfaceVariant', 'primary'],
  board: ['chalk', 'chalkDim', 'yellow'],
  boardRaised: ['chalk', 'chalkDim', 'yellow'],
  yellow: ['onYellow'],
  primary: ['onPrimary'],
  error: ['onError'],
  errorContainer: ['onErrorContainer'],
  tertiaryContainer: ['onTertiaryContainer'],
};
const pairs = Object.entries(inksOn).flatMap(([ground, inks]) => inks.map((name) => [name, ground]));

test('the measure agrees with WCAG on known pairs', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each([
  ['light paper', palettes.light],
  ['dark paper', palettes.dark],
  ['light board', boardPalettes.light],
  ['dark board', boardPalettes.dark],
])('%s', (_, colors) => {
  test('text keeps a contrast of 4.5', () => {
    expect(pairs.filter(([name, ground]) => contrast(colors[name], colors[ground]) < 4.5)).toEqual([]);
  });

  test("a field's border keeps a contrast of 3", () => {
    expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.background)).toBeGreaterThanOrEqual(3);
  });
});

test('ink is readable on every pastel', () => {
  expect(pastels.flatMap(Object.values).filter((pastel) => contrast(ink, pastel) < 4.5)).toEqual([]);
});
