import type { RosterFile } from './files';
import { Refused } from './refusal';
import type { Place } from './roster';
import { cellText, fold, type Table, tablesIn } from './table';

export interface NamedRow extends Place {
  /** Empty for a column that the file lacks. */
  get(column: string): string;
}

/** A standard's files, found by name and read by heading, in any letter case and order. */
export class FileSet {
  readonly #files: RosterFile[];
  readonly #onRead: (bytes: number) => void;

  constructor(files: RosterFile[], onRead: (bytes: number) => void) {
    this.#files = files;
    this.#onRead = onRead;
  }

  has(name: string): boolean {
    return this.#find(name) !== undefined;
  }

  async hasColumn(name: string, column: string): Promise<boolean> {
    const table = await this.#open(name, [column]);
    return table?.headings.some((heading) => fold(heading) === fold(column)) ?? false;
  }

  /** Refuses a file that is absent or lacks a required column, so that no set is ever half read. */
  async read(name: string, required: string[], visit: (row: NamedRow) => void): Promise<void> {
    const table = await this.#open(name, required);
    if (!table) throw new Refused('missing_file', `${name}.csv`);
    const headings = table.headings.map(fold);
    const missing = required.find((column) => !headings.includes(fold(column)));
    if (missing) throw new Refused('missing_column', `${table.file}: ${missing}`);

    const positions = new Map<string, number>();
    const positionOf = (column: string): number => {
      if (!positions.has(column)) positions.set(column, headings.indexOf(fold(column)));
      return positions.get(column) ?? -1;
    };
    await table.eachRow((cells, row) =>
      visit({ file: table.file, row, get: (column) => cellText(cells[positionOf(column)]) }),
    );
  }

  #find(name: string): RosterFile | undefined {
    const [file, twin] = this.#files.filter((candidate) => fold(candidate.name.replace(/\.\w+$/, '')) === fold(name));
    if (twin) throw new Refused('repeated_file', twin.name);
    return file;
  }

  async #open(name: string, columns: string[]): Promise<Table | undefined> {
    const file = this.#find(name);
    const wanted = columns.map(fold);
    const score = (cells: string[]): number => cells.filter((cell) => wanted.includes(fold(cell))).length;
    return file && (await tablesIn(file, score, this.#onRead))[0];
  }
}
