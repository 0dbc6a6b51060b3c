import { stringify } from 'csv-stringify/sync';

/** As Excel opens it. A name stays text in a spreadsheet, and a negative total stays a number. */
export function toCsv(rows: (string | number)[][]): string {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
}
