import { buffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';
import { ZipFile } from 'yazl';
import { workbookParts } from './files';
import { Refused } from './refusal';

/** The parser makes each tab a full rectangle, so one cell in a far corner costs as much as all before it. */
const MOST_CELLS = 20_000_000;
/** What an empty row costs, in cells. */
const ROW_CELLS = 8;

/** The size of the rectangle that the addresses of a tab's rows and cells span. */
function cellsSpanned(file: string, part: Buffer): number {
  const [start, end] = [part.indexOf('sheetData'), part.lastIndexOf('sheetData')];
  if (start < 0) return 0;
  let [rows, columns] = [0, 0];
  const text = part.toString('latin1', start, end > start ? end : undefined);
  for (const [, address = ''] of text.matchAll(/[\s:"']r\s*=\s*["']([^"']*)/g)) {
    const [, letters = '', row] = /^([A-Z]{0,3})(\d{1,7})$/.exec(address) ?? [];
    if (!row) throw new Refused('damaged_file', file);
    const column = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
  }
  return rows * (columns + ROW_CELLS);
}

/** The parser unzips by other headers than those whose sizes were checked, so it gets a zip of checked parts alone. */
export async function tabsIn(file: string, bytes: Buffer): ReturnType<typeof readWorkbook> {
  const checked = new ZipFile();
  let cells = 0;
  for (const part of await workbookParts(file, bytes)) {
    const content = await part.bytes();
    cells += cellsSpanned(file, content);
    if (cells > MOST_CELLS) throw new Refused('too_large', `${MOST_CELLS} cells`);
    checked.addBuffer(content, part.name, { compress: false });
  }
  checked.end();
  return readWorkbook(await buffer(checked.outputStream)).catch(() => {
    throw new Refused('damaged_file', file);
  });
}
