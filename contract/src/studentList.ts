import { initialOf, type StudentName, splitFullName } from './studentNames';

const BULLET = /^(?:[^\p{L}]*[^\p{L}\d])?(?:[a-z][.)]\s+)?/u;
const FIRST = /^(student[ _])?(first|given)[ _]?(name)?$/i;
const LAST = /^(student[ _])?(last|family|sur)[ _]?(name|initial)?$/i;
const WHOLE = /^(students?|(student'?s?[ _]|full[ _])?names?)$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
/** A comma or semicolon with no odd quote after it, so one that is outside quotes. */
const SEPARATOR = /[,;](?=[^"]*(?:"[^"]*"[^"]*)*$)/;

/** Without its quotes, its bullet or number, and any remark in brackets. An id or an address is left to be skipped. */
function tidy(text: string): string {
  if (text.includes('@')) return text;
  return text
    .replace(/"|\([^()]{2,}\)/g, '')
    .replace(BULLET, '')
    .replace(/(\p{L}\s+\p{L}+)\s+\d+\s*$/u, '$1')
    .trim();
}

const cellsOf = (line: string): string[] => line.split(line.includes('\t') ? '\t' : SEPARATOR).map(tidy);
const isName = (cell: string): boolean => /\p{L}/u.test(cell) && !/[\d@]/.test(cell);
const isInitial = (cell: string): boolean => /^\p{Lu}\.?$/u.test(cell);
const namesIn = (line: string): string[] => cellsOf(line).filter((cell) => isName(cell) && !SUFFIX.test(cell));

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
  if (header.length === 1) return lines.map((line) => splitFullName(tidy(line)));
  return lines
    .map(cellsOf)
    .map((cells) =>
      first < 0 ? splitFullName(cells[whole] ?? '') : { firstName: cells[first] ?? '', lastName: cells[last] ?? '' },
    );
}

/** A spreadsheet's row. Where most rows begin with several words, that column holds whole names. */
function fromColumns([first = '', second]: string[], lines: string[]): Parts {
  const isWhole = (cell = ''): boolean => /[\s,]/.test(cell);
  const holdsWholeName = isWhole(first) && lines.filter((line) => isWhole(namesIn(line)[0])).length > lines.length / 2;
  return second && !holdsWholeName ? { firstName: first, lastName: second } : splitFullName(first);
}

const isTableRow = (line: string): boolean => /[\t"]|(^|,)\s*\d+\s*(,|$)/.test(line);
const linesOf = (text: string): string[] =>
  text
    .normalize()
    .split(/[\r\n]+/)
    .filter((line) => line.trim());

/** The parts between commas, without a middle initial that is set off by one. */
function commaParts(line: string): string[] {
  return namesIn(line)
    .filter((part, at) => at < 2 || !isInitial(part))
    .map((part) => part.replace(/^(and|&)\s+/, ''));
}

function withoutHeader(line: string, lines: string[], pairsAreTwo: boolean): Parts[] {
  if (line.includes(';') && !line.includes('\t')) return line.split(';').map(tidy).map(splitFullName);
  if (isTableRow(line)) return [fromColumns(namesIn(line), lines)];

  const names = commaParts(line);
  const endsInInitial = (name: string): boolean => /\s\p{L}\.?$/u.test(name);
  if (isInitial(names[1] ?? '')) return [{ firstName: names[0] ?? '', lastName: names[1] ?? '' }];
  const isList = names.length > 2 || pairsAreTwo || names.every(endsInInitial);
  return isList ? names.map(splitFullName) : [splitFullName(names.join(','))];
}

/**
 * "Ana, Leo" and "Reyes, Ana" look alike. Such a pair is likelier two children when it is all that was typed, or when
 * most other lines with commas are longer lists.
 */
export function pairsLookLikeTwo(text: string): boolean {
  const lengths = linesOf(text).map((line) => commaParts(line).length);
  return lengths.length === 1 || lengths.filter((n) => n > 2).length >= lengths.filter((n) => n === 2).length;
}

interface Reading {
  /** The list has last names first. */
  swapped?: boolean;
  /** Two names around a comma are two children, and not "Last, First". */
  pairsAreTwo?: boolean;
}

/** A class list as it is typed, or copied from a document or a spreadsheet. */
export function parseStudentList(
  text: string,
  { swapped = false, pairsAreTwo = pairsLookLikeTwo(text) }: Reading = {},
): StudentName[] {
  const lines = linesOf(text);
  const headerAt = lines.findIndex((line) => cellsOf(line).some((cell) => FIRST.test(cell) || WHOLE.test(cell)));
  const names =
    headerAt < 0
      ? lines.flatMap((line) => withoutHeader(line, lines, pairsAreTwo))
      : underHeader(cellsOf(lines[headerAt] ?? ''), lines.slice(headerAt + 1));
  return names
    .map((name) => (swapped && name.lastName ? { firstName: name.lastName, lastName: name.firstName } : name))
    .filter(({ firstName }) => isName(firstName))
    .map(({ firstName, lastName }) => ({ firstName: recase(firstName), lastInitial: initialOf(lastName) }));
}
