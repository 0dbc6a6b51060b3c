import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { isZip, type RosterFile } from './files';
import { Refused } from './refusal';
import { tabsIn } from './workbook';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down a header may be, under titles and empty rows. */
const HEAD_ROWS = 30;
const CHUNK_BYTES = 64 * 1024;

const forgiving: Options = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 1024 * 1024,
};

/** A heading or a keyword, whatever its case, accents, spaces and punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/#/g, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export interface Table {
  file: string;
  /** The tab's name, in a workbook of several. */
  tab?: string;
  headings: string[];
  /** Calls back for each row that holds anything, with its number as a spreadsheet shows it. */
  eachRow(visit: (cells: string[], row: number) => void): Promise<void>;
}

/** How much a row looks like the header. */
export type HeaderScore = (cells: string[]) => number;

export function cellText(cell: string | undefined): string {
  // Exports protect leading zeros as ="00123" or '00123.
  const bare = (cell ?? '').trim().replace(/^="(.*)"$|^'(\d+)$/, '$1$2');
  return /[^!-~]/.test(bare)
    ? bare
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .replaceAll('\u200b', '')
        .trim()
        .toWellFormed()
        .normalize()
    : bare;
}

function findHeader(rows: string[][], score: HeaderScore): { index: number; fit: number } {
  const filled = (cells: string[]): number => cells.filter((cell) => cell.trim()).length;
  // Where nothing is recognised, the widest row is the best guess, and the user can say what its columns hold.
  const fits = rows.slice(0, HEAD_ROWS).map((cells) => score(cells) * 1_000 + filled(cells));
  const fit = Math.max(0, ...fits);
  return { index: Math.max(0, fits.indexOf(fit)), fit };
}

function isContent(cells: string[], headings: string[]): boolean {
  const repeatsHeader = headings.every((heading, index) => heading === cells[index]?.trim());
  return !repeatsHeader && cells.some((cell) => cell.trim());
}

async function* chunksOf(bytes: Buffer, onRead: (bytes: number) => void): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    // Other requests get their turn.
    await nextTurn();
    const chunk = bytes.subarray(start, start + CHUNK_BYTES);
    onRead(chunk.length);
    yield chunk;
  }
}

function csvTable(file: string, raw: Buffer, score: HeaderScore, onRead: (bytes: number) => void): Table {
  const bytes = isUtf8(raw) ? raw : Buffer.from(legacyHookDecode(raw, 'windows-1252'));
  const attempts = SEPARATORS.map((delimiter) => {
    const rows: string[][] = parseAll(bytes.subarray(0, CHUNK_BYTES), {
      ...forgiving,
      delimiter,
      to: HEAD_ROWS,
      skip_records_with_error: true,
    });
    return { delimiter, rows, ...findHeader(rows, score) };
  });
  const { delimiter, rows, index } = attempts.reduce((best, attempt) => (attempt.fit > best.fit ? attempt : best));
  const headings = (rows[index] ?? []).map(cellText);

  return {
    file,
    headings,
    async eachRow(visit) {
      let row = 0;
      try {
        for await (const cells of Readable.from(chunksOf(bytes, onRead)).pipe(parse({ ...forgiving, delimiter }))) {
          row += 1;
          if (row > index + 1 && isContent(cells, headings)) visit(cells, row);
        }
      } catch (error) {
        throw error instanceof CsvError ? new Refused('unclosed_quote', `${file}:${Number(error.records) + 1}`) : error;
      }
    },
  };
}

async function workbookTables(file: string, bytes: Buffer, score: HeaderScore): Promise<Table[]> {
  const filled = (await tabsIn(file, bytes)).filter(({ data }) => data.length > 0);
  return filled.map(({ sheet, data }) => {
    const rows = data.map((cells) =>
      cells.map((cell) => (cell instanceof Date ? cell.toISOString() : String(cell ?? ''))),
    );
    const { index } = findHeader(rows, score);
    const headings = (rows[index] ?? []).map(cellText);
    const several = filled.length > 1;
    return {
      file: several ? `${file} (${sheet})` : file,
      tab: several ? sheet : undefined,
      headings,
      async eachRow(visit) {
        for (const [at, cells] of rows.entries()) if (at > index && isContent(cells, headings)) visit(cells, at + 1);
      },
    };
  });
}

/** A CSV file's one table, or a workbook's tabs. */
export async function tablesIn(
  file: RosterFile,
  score: HeaderScore,
  onRead: (bytes: number) => void,
): Promise<Table[]> {
  const bytes = await file.bytes();
  return isZip(bytes) ? workbookTables(file.name, bytes, score) : [csvTable(file.name, bytes, score, onRead)];
}
