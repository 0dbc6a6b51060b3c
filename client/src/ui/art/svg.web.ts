// A browser draws these itself. The library's web build is heavy to download, and slow in a list of icons.
export const Circle = 'circle';
export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
