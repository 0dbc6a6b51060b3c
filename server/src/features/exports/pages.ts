import { html, type Markup } from '@classroom/contract/markup';
import { stringify } from 'csv-stringify/sync';
import type { PhotoPlace } from '../photos/files';
import type { Cell, Dossier, Reader, Sheet } from './dossier';

export interface RecordedMessage {
  seq: number;
  sender: string;
  sentAt: string;
  unsentAt: string | null;
  body: string;
  photo: PhotoPlace | null;
}

export const photoFile = ({ id }: PhotoPlace): string => `photos/${id}.jpg`;
export const sheetFile = ({ file }: Sheet): string => `sheets/${file}.csv`;

/** A page needs no end tags, so whatever follows can be streamed. */
export function pageStart({ language }: Reader, title: string): string {
  return html`<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><meta http-equiv="content-security-policy" content="script-src 'none'">
<title>${title}</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; color: #1c2622; max-width: 56rem; margin: 2rem auto; padding: 0 1rem }
  h1, h2, h2 a { font-family: Georgia, serif; color: #17453a }
  h2 { margin: 2rem 0 .5rem }
  table { width: 100%; border-collapse: collapse }
  th, td, article { text-align: start; vertical-align: top; padding: .5rem; border-bottom: 1px solid #dde2d8 }
  td, p { white-space: pre-wrap; overflow-wrap: break-word; unicode-bidi: plaintext; margin: .25rem 0 }
  img { max-width: 12rem; max-height: 12rem; margin: 2px }
  small { color: #515e58 }
</style>
<h1>${title}</h1>
`.text;
}

function picture({ words }: Reader, photo: PhotoPlace): Markup {
  return html`<a href="${photoFile(photo)}"><img src="${photoFile(photo)}" alt="${words.photos}" loading="lazy"></a>`;
}

function table(reader: Reader, sheet: Sheet): Markup {
  const heading = html`<h2>${sheet.title}</h2>`;
  if (sheet.rows.length === 0) return html`${heading}<p>${reader.words.none}</p>`;
  const cell = (value: Cell): Markup =>
    html`<td>${Array.isArray(value) ? value.map((photo) => picture(reader, photo)) : value}</td>`;
  return html`${heading}<table><tr>${sheet.columns.map((title) => html`<th>${title}</th>`)}</tr>
${sheet.rows.map((row) => html`<tr>${row.map(cell)}</tr>\n`)}</table><p><a href="${sheetFile(sheet)}">${sheetFile(sheet)}</a></p>`;
}

export function indexPage(
  reader: Reader,
  { title, notes, sheets }: Dossier,
  threads: { title: string; file: string }[],
): string {
  const { words, timeZone } = reader;
  const links = threads.map((thread) => html`<p><a href="${thread.file}">${thread.title}</a></p>`);
  return (
    pageStart(reader, title) +
    html`${[...notes, words.timesIn(timeZone)].map((note) => html`<p>${note}</p>`)}
<h2>${words.conversations}</h2>${links.length > 0 ? links : html`<p>${words.none}</p>`}
${sheets.map((sheet) => table(reader, sheet))}`.text
  );
}

export function messageBlock(reader: Reader, { sender, sentAt, unsentAt, body, photo }: RecordedMessage): string {
  const { words } = reader;
  const fate = !body && !photo ? words.erased : unsentAt && `${words.unsent} ${unsentAt}`;
  return html`<article><b>${sender}</b> <small>${sentAt}</small> ${fate ? html`<mark>${fate}</mark>` : ''}<p>${body}</p>${photo ? picture(reader, photo) : ''}</article>\n`
    .text;
}

/** A name stays text in a spreadsheet, and a negative number stays a number. */
export function csvOf({ columns, rows }: Sheet): string {
  const flat = rows.map((row) => row.map((cell) => (Array.isArray(cell) ? cell.map(photoFile).join(' ') : cell)));
  return stringify([columns, ...flat], {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
}
