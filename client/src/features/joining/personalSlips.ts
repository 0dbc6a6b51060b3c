import { nearestLanguage, ownLanguages } from '@classroom/contract/languages';
import type { I18n } from '@lingui/core';
import { print } from '@/device/print';
import { html, type Markup } from '@/device/print/page';
import { i18nIn, interfaceLanguage, languages } from '@/i18n/languages';
import { printedQr } from './qr';

interface Slip {
  name: string;
  language: string;
  link: string;
  /** A heading, and then paragraphs. */
  words(i18n: I18n): string[];
}

function wordsIn(i18n: I18n, slip: Slip): Markup {
  const [heading = '', ...paragraphs] = slip.words(i18n);
  const { direction } = languages[interfaceLanguage(i18n.locale)];
  return html`<div lang="${i18n.locale}" dir="${direction}" style="margin:8mm 0"><h2>${heading}</h2>${paragraphs.map((text) => html`<p style="margin:2mm 0">${text}</p>`)}</div>`;
}

async function pageFor(slip: Slip): Promise<Markup> {
  const both = await Promise.all(
    [...new Set([nearestLanguage(slip.language, ownLanguages) ?? 'en', 'en'] as const)].map(i18nIn),
  );
  return html`<div style="text-align:center;break-inside:avoid;break-before:page">
    <h1 dir="auto">${slip.name}</h1>
    ${both.map((i18n) => wordsIn(i18n, slip))}
    ${printedQr(slip.link, 70)}
    <p dir="ltr" style="font:10pt monospace;overflow-wrap:anywhere">${slip.link}</p>
  </div>`;
}

/** A page for each person, with a link that is theirs alone, in their language and in English. */
export async function printSlips(title: string, slips: Slip[]): Promise<void> {
  await print(title, html`${await Promise.all(slips.map(pageFor))}`);
}
