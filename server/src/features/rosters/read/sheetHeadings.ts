import type { SheetColumn } from '@classroom/contract/sheetColumns';
import { fold } from './table';

const GUARDIAN =
  '(?:primary|secondary|first|second)?(?:parents?(?:or)?guardians?|parents?|guardians?|caregiver|family|mother|father|mom|dad)s?';
const STUDENT = '(?:student|child|pupil|learner)s?';
const TEACHER = '(?:homeroom|hr|class|classroom|lead|primary)?(?:teacher|instructor)s?';
const FIRST = '(?:legal|preferred)?(?:firstname|first|givenname|forename|fname|nombres?)';
const LAST = '(?:legal)?(?:lastname|last|surname|familyname|lname|lastinitial|apellidos?)';
const EMAIL = 'e?mail(?:address)?';

/** The usual spellings of each heading, folded, without digits. The first that fits wins. */
const spellings: [SheetColumn, string][] = [
  ['school', '(?:school|campus|building|site)(?:name)?|escuela'],
  ['teacherEmail', `${TEACHER}${EMAIL}`],
  ['teacher', `${TEACHER}(?:full)?(?:name)?|maestr[oa]`],
  ['class', '(?:class|classroom|homeroom|room|section|course|group)(?:name|title|number)?|hr|clase'],
  ['studentId', `(?:${STUDENT})?(?:local|sis|district)?(?:id|idnumber|identifier)|${STUDENT}(?:number|no|num)`],
  ['firstName', `(?:${STUDENT})?${FIRST}`],
  ['lastName', `(?:${STUDENT})?${LAST}`],
  [
    'fullName',
    `${STUDENT}|(?:${STUDENT})?(?:full)?name(?:lastfirst|firstlast)?|lastfirst|lastnamefirstname|nameof${STUDENT}`,
  ],
  ['grade', `(?:${STUDENT})?(?:grade|gradelevel|gr|yeargroup)|grado`],
  ['guardianEmail', `${GUARDIAN}${EMAIL}|contact${EMAIL}|${EMAIL}`],
  [
    'guardianLanguage',
    `(?:${GUARDIAN})?(?:home|preferred|primary|correspondence)?lang(?:uage)?(?:spokenathome|athome)?|idioma`,
  ],
  ['guardianFirstName', `${GUARDIAN}${FIRST}`],
  ['guardianLastName', `${GUARDIAN}${LAST}`],
  ['guardianName', `${GUARDIAN}(?:full)?(?:names?)?`],
];
const patterns = spellings.map(([column, spelling]) => [column, new RegExp(`^(?:${spelling})$`)] as const);

export function columnFor(heading: string): SheetColumn {
  const folded = fold(heading.slice(0, 100)).replace(/\d/g, '');
  return patterns.find(([, pattern]) => pattern.test(folded))?.[0] ?? 'ignored';
}

/** Which guardian a heading such as "Parent 2 Email" or "Father's name" is about. Empty where it does not say. */
export function guardianIn(heading: string): string {
  const folded = fold(heading);
  if (/mother|mom/.test(folded)) return 'mother';
  if (/father|dad/.test(folded)) return 'father';
  return folded.includes('second') ? '2' : (/[2-9]/.exec(folded)?.[0] ?? '');
}

export function headerScore(cells: string[]): number {
  return new Set(cells.map(columnFor).filter((column) => column !== 'ignored')).size;
}
