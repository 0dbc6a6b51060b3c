import { createHash } from 'node:crypto';
import type { SheetHeading } from '@classroom/contract/rosters';
import type { SheetColumn } from '@classroom/contract/sheetColumns';
import { initialOf, splitFullName } from '@classroom/contract/studentNames';
import { Refused } from './refusal';
import { type Place, Roster } from './roster';
import { columnFor, guardianIn } from './sheetHeadings';
import { cellText, fold, type Table } from './table';

export interface SheetOptions {
  /** The user's own word on what each column holds. */
  columns?: SheetColumn[];
  /** For rows that name no school. */
  schoolName?: string;
  /** A teacher's class, which takes every student. */
  onlyClass?: string;
}

type Positions = Partial<Record<SheetColumn, number>>;
type Cell = (column: SheetColumn, among?: Positions) => string;

const keyOf = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\p{Pd}/gu, '-')
    .replace(/[.,;]$/, '');

/** An id, grade or room that a spreadsheet formatted as `1,204.00` is still 1204. */
function withoutNumberFormat(text: string): string {
  const [, digits] = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/.exec(text.normalize('NFKC')) ?? [];
  return digits?.replaceAll(',', '') ?? text;
}

/** How Excel saves a long number. Its last digits are gone. */
const ROUNDED = /^\d([.,]\d+)?e\+\d+$/i;
const TOTAL = /^(grand |sub)?totals?\b/i;

/** Each guardian's columns: those whose headings name the same guardian, else in the order that they come. */
function guardianPositions(headings: SheetHeading[]): Positions[] {
  const guardians = new Map<string, Positions>();
  for (const [position, { heading, holds }] of headings.entries()) {
    if (!holds.startsWith('guardian')) continue;
    let which = guardianIn(heading);
    while (guardians.get(which)?.[holds] !== undefined) which = String(Number(which || 1) + 1 || position);
    guardians.set(which, { ...guardians.get(which), [holds]: position });
  }
  return [...guardians.values()];
}

class SheetReader {
  readonly roster = new Roster('sheet');
  readonly classNames = new Set<string>();
  readonly #options: SheetOptions;
  /** For students with no id, the guardians seen so far, which tell a second guardian's row from a second child's. */
  readonly #unnumbered = new Map<string, Set<string>>();

  constructor(options: SheetOptions) {
    this.#options = options;
  }

  async read(table: Table, headings: SheetHeading[]): Promise<void> {
    const positions: Positions = Object.fromEntries(headings.map(({ holds }, position) => [holds, position]).reverse());
    const guardians = guardianPositions(headings);
    // People name a school, class or teacher once, in a merged cell or a row of its own, above its students.
    const above: Partial<Record<SheetColumn, string>> = {};

    await table.eachRow((cells, row) => {
      const place = { file: table.file, row };
      const cell: Cell = (column, among = positions) => withoutNumberFormat(cellText(cells[among[column] ?? -1]));
      if ((['studentId', 'firstName', 'fullName'] as const).some((column) => TOTAL.test(cell(column)))) return;
      for (const group of [
        ['school', 'class', 'teacher', 'teacherEmail'],
        ['class', 'teacher', 'teacherEmail'],
        ['teacher', 'teacherEmail'],
      ] as const) {
        if (cell(group[0]) && cell(group[0]) !== above[group[0]])
          for (const column of group) above[column] = cell(column);
      }
      above.teacherEmail = cell('teacherEmail') || above.teacherEmail;
      if (!(['firstName', 'lastName', 'fullName', 'studentId', 'guardianName'] as const).some((column) => cell(column)))
        return;

      const schoolKey = this.#school(place, above.school ?? '');
      const className = above.class || table.tab || above.teacher || '';
      const classKey = this.#class(place, schoolKey, className);
      if (classKey && !this.#options.onlyClass) this.#teacher(place, schoolKey, classKey, above);
      this.#student(place, cell, { schoolKey, classKey }, guardians);
    });
  }

  #school(place: Place, typed: string): string {
    const name = (this.#options.onlyClass ? '' : typed) || this.#options.schoolName;
    return name && this.roster.add(place, 'school', keyOf(name), { name }) ? keyOf(name) : '';
  }

  #class(place: Place, schoolKey: string, typed: string): string {
    if (typed) this.classNames.add(keyOf(typed));
    const name = this.#options.onlyClass ?? typed;
    const key = `${schoolKey}\t${keyOf(name)}`;
    if (!name || !this.roster.add(place, 'class', key, { name, schoolKey })) return '';
    this.roster.cover('enrollment', 'class', [key]);
    return key;
  }

  #teacher(
    place: Place,
    schoolKey: string,
    classKey: string,
    { teacher = '', teacherEmail = '' }: Partial<Record<SheetColumn, string>>,
  ): void {
    const email = this.roster.email(place, teacherEmail);
    const name = teacher || email;
    if (!name) return;
    const key = email ?? `${schoolKey}\t${keyOf(name)}`;
    if (!this.roster.add(place, 'teacher', key, { name, email, schoolKey })) return;
    this.roster.pair('teaching', classKey, key);
    this.roster.cover('teaching', 'class', [classKey]);
  }

  #student(
    place: Place,
    cell: Cell,
    { schoolKey, classKey }: { schoolKey: string; classKey: string },
    guardians: Positions[],
  ): void {
    const { roster } = this;
    const { firstName, lastName } = cell('firstName')
      ? { firstName: cell('firstName'), lastName: cell('lastName') }
      : splitFullName(cell('fullName'));
    const sisId = cell('studentId');
    // Leaving out the row would withdraw the student whose id it was.
    if (ROUNDED.test(sisId)) throw new Refused('id_rounded', `${place.file}:${place.row}, ${sisId}`);
    // With no id, a student is known by name within one class. The last name is not kept, so the key is a digest.
    const key = sisId
      ? `${schoolKey}\t${sisId}`
      : createHash('sha256')
          .update(`${classKey || schoolKey}\t${keyOf(`${firstName}\t${lastName}`)}`)
          .digest('base64url');
    if (!roster.requires(place, { 'first name': firstName })) {
      roster.mark('student', key, 'unsure');
      return;
    }

    const adults = guardians.flatMap((among) => this.#adultsIn(place, cell, among, guardians));
    if (
      !sisId &&
      this.#isSecondChild(
        key,
        lastName,
        adults.map((adult) => adult.email ?? adult.name),
      )
    ) {
      roster.problem(place, 'same_name', `${firstName} ${initialOf(lastName)}`.trim());
      return;
    }
    if (
      !roster.add(place, 'student', key, {
        name: firstName,
        initial: initialOf(lastName),
        grade: cell('grade'),
        sisId,
        schoolKey,
      })
    )
      return;
    if (classKey) roster.pair('enrollment', classKey, key);
    if (guardians.length > 0) roster.cover('guardianship', 'student', [key]);
    for (const adult of adults) {
      const adultKey = `${fold(adult.name)} ${adult.email ?? key}`;
      if (roster.add(place, 'guardian', adultKey, adult)) roster.pair('guardianship', key, adultKey);
    }
  }

  #adultsIn(
    place: Place,
    cell: Cell,
    among: Positions,
    all: Positions[],
  ): { name: string; email?: string; language?: string }[] {
    const typedName =
      cell('guardianName', among) || `${cell('guardianFirstName', among)} ${cell('guardianLastName', among)}`.trim();
    const email = this.roster.email(place, cell('guardianEmail', among));
    const name = typedName || email;
    if (!name) return [];
    // A lone language column is the whole family's.
    const ownColumn = all.filter((positions) => positions.guardianLanguage !== undefined).length > 1;
    return [
      {
        name,
        email,
        language: this.roster.language(place, ownColumn ? cell('guardianLanguage', among) : cell('guardianLanguage')),
      },
    ];
  }

  /** A name that comes again is the same child only if it is a whole name and the row adds another guardian. */
  #isSecondChild(key: string, lastName: string, adults: string[]): boolean {
    const seen = this.#unnumbered.get(key);
    this.#unnumbered.set(key, new Set([...(seen ?? []), ...adults]));
    return seen !== undefined && (fold(lastName).length < 2 || adults.every((adult) => seen.has(adult)));
  }
}

export async function readSheet(tables: Table[], options: SheetOptions): Promise<Roster> {
  const reader = new SheetReader(options);
  const { roster } = reader;
  const headingsOf = (table: Table): SheetHeading[] => {
    const chosen = String(table.headings) === String(tables[0]?.headings) ? options.columns : undefined;
    return table.headings.map((heading, position) => ({
      heading: heading.slice(0, 100).toWellFormed(),
      holds: chosen?.[position] ?? columnFor(heading),
    }));
  };
  const namesStudents = (table: Table): boolean =>
    headingsOf(table).some(({ holds }) => holds === 'firstName' || holds === 'fullName');

  const first = tables.find(namesStudents);
  if (!first)
    throw tables[0]?.headings.length
      ? new Refused('no_name_column', '', headingsOf(tables[0]))
      : new Refused('not_a_roster');
  roster.headings = headingsOf(first);
  for (const table of tables) {
    if (namesStudents(table)) await reader.read(table, headingsOf(table));
    else roster.problem({ file: table.file, row: 1 }, 'no_header', '');
  }
  if (options.onlyClass && reader.classNames.size > 1)
    throw new Refused('several_classes', String(reader.classNames.size), roster.headings);
  return roster;
}
