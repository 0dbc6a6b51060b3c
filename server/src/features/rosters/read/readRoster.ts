import { readClever } from './clever';
import { FileSet } from './fileSet';
import { type RosterFile, totalSize } from './files';
import { readOneRoster } from './oneRoster';
import { Refused } from './refusal';
import type { KnownKeys, Roster } from './roster';
import { readSheet, type SheetOptions } from './sheet';
import { headerScore } from './sheetHeadings';
import { fold, type Table, tablesIn } from './table';

export interface ReadOptions extends SheetOptions {
  /** The day against which end dates are judged, as YYYY-MM-DD. */
  asOf: string;
  /** What earlier OneRoster files brought in, which a delta may refer to. */
  knownKeys?(): Promise<KnownKeys>;
  onProgress?(fraction: number): void;
}

/** By headings and not by file names alone: School Data Sync uses OneRoster's names for other columns. */
async function standardOf(files: FileSet): Promise<'oneroster' | 'clever' | undefined> {
  const syncV2 = files.has('relationships') || (await files.hasColumn('classes', 'orgSourcedId'));
  if (syncV2 || files.has('StudentEnrollment')) throw new Refused('unsupported_format', 'Microsoft School Data Sync');
  if (
    files.has('manifest') ||
    (await files.hasColumn('orgs', 'sourcedId')) ||
    (await files.hasColumn('users', 'sourcedId'))
  )
    return 'oneroster';
  const cleverFiles = ['schools', 'sections', 'teachers', 'enrollments'].filter((name) => files.has(name));
  return cleverFiles.length > 1 ? 'clever' : undefined;
}

/** Refuses one file taken out of a standard's set, which would otherwise be misread as a plain sheet. */
function requirePlain({ headings }: Table): void {
  const folded = headings.map(fold);
  if (folded.includes('sourcedid'))
    throw new Refused('missing_file', 'orgs.csv, classes.csv, users.csv, enrollments.csv');
  if (folded.includes('contactrelationship') || (folded.includes('schoolid') && folded.includes('teacherid'))) {
    throw new Refused('missing_file', 'schools.csv, teachers.csv, students.csv, sections.csv, enrollments.csv');
  }
}

/** The one way from files to a roster, for the console and the command alike. It needs no database. */
export async function readRoster(files: RosterFile[], options: ReadOptions): Promise<Roster> {
  const size = totalSize(files);
  let done = 0;
  const onRead = (bytes: number): void => {
    done += bytes;
    options.onProgress?.(Math.min(1, done / size));
  };

  const set = new FileSet(files, onRead);
  const standard = await standardOf(set);
  if (standard && options.onlyClass) throw new Refused('sheet_only');
  if (standard === 'oneroster') return readOneRoster(set, options.asOf, (await options.knownKeys?.()) ?? {});
  if (standard === 'clever') return readClever(set, options.asOf);

  const tables: Table[] = [];
  for (const file of files) tables.push(...(await tablesIn(file, headerScore, onRead)));
  tables.forEach(requirePlain);
  return readSheet(tables, options);
}
