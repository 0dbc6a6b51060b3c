import type { ImportPlan, ImportRefusal, RowProblem } from '@classroom/contract/rosters';
import type { Roster } from './read/roster';

// The command's words. The console words the same causes in its reader's language.

const MOST_PRINTED = 50;
const MOST_NAMED = 20;

const problemTexts: Record<RowProblem['cause'], (value: string) => string> = {
  missing_value: (column) => `${column} is empty, so the row is left out`,
  too_long: () => 'a value is too long, so the row is left out',
  unknown_school: (id) =>
    `no school has the id "${id}"; a class there is left out, and a person is kept without a school`,
  unknown_class: (id) => `no class that could be read has the id "${id}", so the row is left out`,
  unknown_person: (id) => `nobody who could be read has the id "${id}", so that link is left out`,
  conflicting_id: (id) => `an earlier row gives the id "${id}" to another student, so this row is left out`,
  same_name: (name) => `"${name}" is in this class already; if these are two students, add a student id column`,
  role_mismatch: (id) => `"${id}" is listed with another role, so the row is left out`,
  disabled_user: (id) => `"${id}" is marked as not enabled, and is left out`,
  bad_date: (date) => `"${date}" is not a date; write it as YYYY-MM-DD`,
  ambiguous_date: (date) => `"${date}" may be past or future, as day or month comes first; write it as YYYY-MM-DD`,
  bad_email: (email) => `"${email}" is not an email address, so this person is kept without one`,
  unknown_language: (language) => `"${language}" is not a known language, so English is used`,
  no_header: () => "no column of students' names was found, so this sheet is left out",
};

const refusalTexts: Record<ImportRefusal['cause'], (value: string) => string> = {
  unsupported_format: (format) =>
    `This is ${format}, which is not supported; use OneRoster 1.1 or 1.2, Clever's CSV files, or a CSV or xlsx sheet.`,
  not_a_roster: () => 'No roster was found there.',
  damaged_file: (file) => `${file} is damaged, cut short or locked with a password.`,
  too_large: (limit) => `The roster is past the limit of ${limit}.`,
  missing_file: (file) => `Needed and not found: ${file}.`,
  repeated_file: (file) => `There is more than one ${file}; import one set at a time.`,
  missing_column: (where) => `A required column is missing (${where}).`,
  unclosed_quote: (where) => `A quotation mark is never closed (${where}).`,
  no_name_column: () => 'No column of students\' names was found; head one "First name" or "Student name".',
  school_needed: () => 'The district has several schools, so the sheet needs a "School" column.',
  sheet_only: () => 'Only a plain sheet can be imported into one class.',
  several_classes: (count) => `The sheet holds ${count} classes.`,
  id_reused: (who) =>
    `A student id now names another child (${who}); give each child an id of their own, or first rename the student in the app.`,
  id_rounded: (where) =>
    `A spreadsheet has rounded a student id (${where}); format that column as text, and export it again.`,
  confirmation_needed: (count) =>
    `This would end ${count} enrollments or links to guardians, so the files may be cut short; if it is right, add --confirm-withdrawals.`,
  clever_paused: () => "Clever has paused this district's data, so it may be last year's.",
  clever_failed: (reason) => `Clever's roster could not be read (${reason}).`,
  failed: () => 'The import failed, and changed nothing.',
};

export function refusalText({ cause, value }: ImportRefusal): string {
  return refusalTexts[cause](value);
}

const listed = (counts: Record<string, number>): string =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `${what} ${count}`)
    .join(', ') || 'nothing';

function someOf(lines: string[]): string[] {
  const shown = lines.slice(0, MOST_NAMED).map((line) => `  ${line}`);
  return lines.length > MOST_NAMED ? [...shown, '  … (--json lists more)'] : shown;
}

export function textReport(roster: Roster, plan: ImportPlan | null, applied: boolean): string {
  const { format, counts, skipped } = roster.reading;
  const problems = roster.problems
    .slice(0, MOST_PRINTED)
    .map(({ file, row, cause, value }) => `  ${file}, row ${row}: ${problemTexts[cause](value)}`);
  const lines = [
    `Read (${format}): ${listed(counts)}`,
    `Skipped: ${listed({ 'ended enrollments': skipped.endedEnrollments, 'contacts who are not guardians': skipped.otherContacts })}`,
    `Problems: ${roster.problems.length}${roster.problems.length > MOST_PRINTED ? ' (--json lists them all)' : ''}`,
    ...problems,
  ];
  if (!plan) return [...lines, 'This is a preview. Set up the district before applying it.'].join('\n');
  return [
    ...lines,
    `${applied ? 'Added' : 'To add'}: ${listed(plan.added)}`,
    ...someOf(plan.additions.map(({ kind, name, within }) => `${kind} ${name}${within && ` (${within})`}`)),
    `${applied ? 'Changed' : 'To change'}: ${listed(plan.changed)}`,
    ...someOf(
      plan.changes.map(({ kind, name, field, was, now }) => `${kind} ${name}: ${field} "${was}" becomes "${now}"`),
    ),
    `${applied ? 'Withdrawn' : 'To withdraw'}: ${listed(plan.withdrawn)}`,
    ...someOf(plan.withdrawals.map(({ studentName, className }) => `${studentName} leaves ${className}`)),
    ...plan.hardHit.map(
      ({ schoolName, what, losing, of }) => `  ${schoolName} loses ${losing} of its ${of} imported ${what}.`,
    ),
    applied ? 'Applied.' : 'This is a preview, and nothing has changed. Add --apply to import it.',
  ].join('\n');
}

export function jsonReport(roster: Roster, plan: ImportPlan | null, applied: boolean): string {
  const { format, counts, skipped } = roster.reading;
  const all = (kind: keyof Roster['records']): object[] =>
    [...roster.records[kind]].map(([key, record]) => ({ key, ...record }));
  const records = {
    schools: all('school'),
    classes: all('class'),
    teachers: all('teacher'),
    students: [...roster.records.student].map(([key, { name, initial, ...rest }]) => ({
      key,
      firstName: name,
      lastInitial: initial,
      ...rest,
    })),
    guardians: all('guardian'),
    enrollments: [...roster.present('enrollment')].map(([classKey, studentKey]) => ({ classKey, studentKey })),
    teaching: [...roster.present('teaching')].map(([classKey, teacherKey]) => ({ classKey, teacherKey })),
    guardianships: [...roster.present('guardianship')].map(([studentKey, guardianKey]) => ({
      studentKey,
      guardianKey,
    })),
  };
  const problems = roster.problems.map((problem) => ({
    ...problem,
    message: problemTexts[problem.cause](problem.value),
  }));
  return JSON.stringify({ format, applied, counts, skipped, problems, plan, records });
}
