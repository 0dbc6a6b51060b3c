import { html, type Markup } from '@classroom/contract/markup';
import { i18n } from '@lingui/core';
import { interfaceLanguage, languages } from '@/i18n/languages';

export { html, type Markup };

export type Print = (title: string, body: Markup) => Promise<void>;

export function pageOf(title: string, body: Markup): string {
  const language = interfaceLanguage(i18n.locale);
  return html`<!doctype html><html lang="${language}" dir="${languages[language].direction}"><meta charset="utf-8"><title>${title}</title>
    <style>
      @page { margin: 16mm }
      body { font: 13pt/1.45 system-ui, sans-serif; color: #1c2622; margin: 0; overflow-wrap: break-word }
      h1, h2 { font-family: Georgia, serif; margin: 0 0 4mm }
      table { width: 100%; border-collapse: collapse; font-size: 11pt }
      th, td { text-align: start; padding: 0.8mm 2mm; border-bottom: 1px solid #999 }
    </style>
    <body>${body}</body>`.text;
}
