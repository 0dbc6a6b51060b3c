import { initialOf, type StudentName, splitFullName } from './studentNames';

const BULLET = /^\s*(?:[-–•*·]|\d+[.)]?(?=\s)|\d+[.)])\s*/;
const FIRST = /^(student )?(first|given) ?(name)?$/i;
const LAST = /^(student )?(last|family|sur) ?(name|initial)?$/i;
const WHOLE = /^(students?|(student'?s? |full )?names?)$/i;

const cellsOf = (line: string): string[] =>
  line.split(line.includes('\t') ? '\t' : /[,;]/).map((cell) => cell.trim().replace(/^"|"$/g, ''));
const isName = (cell: string): boolean => /\p{L}/u.test(cell) && !/[\d@]/.test(cell);

/** Only a name typed all in one case is recased, so that "McKenna" and "DeShawn" stay. */
function recase(name: string): string {
  const oneCase = name === name.toLowerCase() || (name === name.toUpperCase() && name.length > 2);
  return oneCase ? name.toLowerCase().replace(/(?:^|[\s-])\S/g, (start) => start.toUpperCase()) : name;
}

type Parts = ReturnType<typeof splitFullName>;

function underHeader(header: string[], lines: string[]): Parts[] {
  const [first = -1, last = -1, whole = -1] = [FIRST, LAST, WHOLE].map((heading) =>
    header.findIndex((cell) => heading.test(cell)),
  );
  if (header.length === 1) return lines.map((line) => splitFullName(line.replace(BULLET, '')));
  return lines
    .map(cellsOf)
    .map((cells) =>
      first < 0 ? splitFullName(cells[whole] ?? '') : { firstName: cells[first] ?? '', lastName: cells[last] ?? '' },
    );
}

function withoutHeader(line: string): Parts[] {
  if (line.includes('\t')) {
    const [firstName = '', lastName] = cellsOf(line).filter(isName);
    return [lastName && !firstName.includes(',') ? { firstName, lastName } : splitFullName(firstName)];
  }
  const text = line.replace(BULLET, '');
  if (text.includes(';')) return text.split(';').map(splitFullName);
  const parts = cellsOf(text).filter((part) => isName(part) && !/^(jr|sr|ii|iii)\.?$/i.test(part));
  // "Reyes, Ana" is one child. "Ana R, Leo T" is two, and three parts are always a list.
  const isList = parts.length > 2 || (parts.length === 2 && parts.every((part) => /\s\p{L}\.?$/u.test(part)));
  return isList ? parts.map(splitFullName) : [splitFullName(parts.join(','))];
}

/** A class list as it is typed, or copied from a document or a spreadsheet. `swapped` is for lists with last names first. */
export function parseStudentList(text: string, swapped = false): StudentName[] {
  const lines = text
    .normalize()
    .split(/[\r\n]+/)
    .filter((line) => line.trim());
  const headerAt = lines.findIndex((line) => cellsOf(line).some((cell) => FIRST.test(cell) || WHOLE.test(cell)));
  const names =
    headerAt < 0
      ? lines.flatMap(withoutHeader)
      : underHeader(cellsOf(lines[headerAt] ?? ''), lines.slice(headerAt + 1));
  return names
    .map((name) => (swapped && name.lastName ? { firstName: name.lastName, lastName: name.firstName } : name))
    .filter(({ firstName }) => isName(firstName))
    .map(({ firstName, lastName }) => ({ firstName: recase(firstName), lastInitial: initialOf(lastName) }));
}
