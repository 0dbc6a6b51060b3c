import { encode } from 'uqr';
import { html, type Markup } from '@/device/print/page';

export function qrOf(text: string): { size: number; path: string } {
  const { data, size } = encode(text, { border: 4, ecc: 'M' });
  return {
    size,
    path: data.map((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')).join('')).join(''),
  };
}

export function printedQr(text: string, millimetres: number): Markup {
  const { size, path } = qrOf(text);
  return html`<svg viewBox="0 0 ${size} ${size}" style="width:${millimetres}mm" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}
