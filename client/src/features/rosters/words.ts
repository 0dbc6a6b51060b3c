import type { ImportPlan, ImportRefusal, RosterCounts, RowProblem } from '@classroom/contract/rosters';
import type { SheetColumn } from '@classroom/contract/sheetColumns';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

export const countNames: Record<keyof RosterCounts, MessageDescriptor> = {
  schools: msg`Schools`,
  classes: msg`Classes`,
  teachers: msg`Teachers`,
  students: msg`Students`,
  guardians: msg`Guardians`,
  enrollments: msg`Places in classes`,
};

export const columnNames: Record<SheetColumn, MessageDescriptor> = {
  school: msg`School`,
  class: msg`Class`,
  teacher: msg`Teacher`,
  teacherEmail: msg`Teacher's email`,
  studentId: msg`Student id`,
  firstName: msg`First name`,
  lastName: msg`Last name`,
  fullName: msg`Student's whole name`,
  grade: msg`Grade`,
  guardianName: msg`Guardian's name`,
  guardianFirstName: msg`Guardian's first name`,
  guardianLastName: msg`Guardian's last name`,
  guardianEmail: msg`Guardian's email`,
  guardianLanguage: msg`Guardian's language`,
  ignored: msg`Not imported`,
};

const problems: Record<RowProblem['cause'], (value: string) => string> = {
  missing_value: (value) => t`"${value}" is empty. The row is left out.`,
  too_long: () => t`A value is too long. The row is left out.`,
  unknown_school: (value) =>
    t`No school has the id "${value}". A class there is left out, and a person is kept without a school.`,
  unknown_class: (value) => t`No class has the id "${value}". The row is left out.`,
  unknown_person: (value) => t`Nobody has the id "${value}". That link is left out.`,
  conflicting_id: (value) => t`An earlier row gives the id "${value}" to another student. This row is left out.`,
  same_name: (value) => t`"${value}" is in this class already. If these are two students, add a column of student ids.`,
  role_mismatch: (value) => t`"${value}" is listed with another role. The row is left out.`,
  disabled_user: (value) => t`"${value}" is marked as not enabled, and is left out.`,
  bad_date: (value) => t`"${value}" is not a date. Write it as YYYY-MM-DD.`,
  ambiguous_date: (value) => t`"${value}" could be past or future. Write it as YYYY-MM-DD.`,
  bad_email: (value) => t`"${value}" is not an email address. The person is kept without one.`,
  unknown_language: (value) => t`"${value}" is not a known language. English is used.`,
  no_header: () => t`No column holds students' names. This sheet is left out.`,
};

const refusals: Record<ImportRefusal['cause'], (value: string) => string> = {
  unsupported_format: (value) =>
    t`This format is not supported: ${value}. Use OneRoster 1.1 or 1.2, Clever's files, or a CSV or xlsx sheet.`,
  not_a_roster: () => t`No roster was found in this file.`,
  damaged_file: (value) => t`${value} is damaged, cut short, or locked with a password.`,
  too_large: (value) => t`The roster is past the limit of ${value}.`,
  missing_file: (value) => t`Upload the whole set as one zip. Needed: ${value}`,
  repeated_file: (value) => t`There is more than one ${value}. Import one set at a time.`,
  missing_column: (value) => t`A required column is missing (${value}).`,
  unclosed_quote: (value) => t`A quotation mark is never closed (${value}).`,
  no_name_column: () => t`Choose below which column holds the students' names.`,
  school_needed: () => t`The sheet names no school. Choose one below.`,
  sheet_only: () => t`Only a plain sheet can be imported into one class.`,
  several_classes: () =>
    t`The sheet holds several classes. Keep this class's rows only, or set its class column to "Not imported".`,
  id_reused: (value) =>
    t`A student id now names another child (${value}). Give each child an id of their own, or first rename the student in the app.`,
  id_rounded: (value) =>
    t`A spreadsheet has rounded a student id (${value}). Format that column as text, and export it again.`,
  confirmation_needed: () => t`The roster changed since the preview. Upload the file again.`,
  clever_paused: () => t`Clever has paused this district's data, so it may be last year's.`,
  clever_failed: (value) => t`Clever's roster could not be read (${value}).`,
  failed: () => t`The import failed. The server's log says why.`,
};

export const describeProblem = ({ cause, value }: RowProblem): string => problems[cause](value);
export const describeRefusal = ({ cause, value }: ImportRefusal): string => refusals[cause](value);

export function describeChange(
  { field, joined, ...change }: ImportPlan['changes'][number],
  languageName: (tag: string) => string,
): string {
  const what = {
    name: t`Name`,
    grade: t`Grade`,
    studentId: t`Student id`,
    school: t`School`,
    language: t`Language`,
    email: t`Email`,
  }[field];
  const [was = '', now = ''] = [change.was, change.now].map((value) =>
    field === 'language' ? languageName(value) : value,
  );
  const line = was ? t`${what}: ${now}, in place of ${was}` : t`${what}: ${now}`;
  if (!joined || !was) return line;
  return `${line}\n${t`They have joined already. If the former address was someone else's, remove that account from the class.`}`;
}
