import { html, type Markup } from '@classroom/contract/markup';

export { html, type Markup };

export type Print = (title: string, body: Markup) => Promise<void>;

export function pageOf(title: string, body: Markup): string {
  return html`<!doctype html><meta charset="utf-8"><title>${title}</title>
    <style>
      @page { margin: 16mm }
      body { font: 13pt/1.45 system-ui, sans-serif; color: #1c2622; margin: 0 }
      h1, h2 { font-family: Georgia, serif; margin: 0 0 4mm }
      table { width: 100%; border-collapse: collapse }
      th, td { text-align: start; padding: 2mm; border-bottom: 1px solid #999 }
    </style>
    <body dir="auto">${body}</body>`.text;
}
