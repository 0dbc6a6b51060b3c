import { addDays } from '@classroom/contract/days';
import { initialOf } from '@classroom/contract/studentNames';
import { endingOf } from './dates';
import type { FileSet, NamedRow } from './fileSet';
import { Roster } from './roster';
import { fold } from './table';

const TEACHER_COLUMNS = ['Teacher_id', ...Array.from({ length: 9 }, (_, index) => `Teacher_${index + 2}_id`)];

/** Judged for each child apart: a contact may be one's parent and only another's emergency number. */
export function isGuardian(relationship: string, type: string): boolean {
  return [relationship, type]
    .map(fold)
    .some((word) => /parent|guardian|mother|father|^mom$|^dad$/.test(word) && !/grand|god|^non|^not/.test(word));
}

/** Clever has no deltas: whatever of its schools a set leaves out is withdrawn. */
export function coverWholeSchools(roster: Roster): void {
  for (const kind of ['enrollment', 'teaching'] as const) roster.cover(kind, 'school', roster.records.school.keys());
  roster.cover('guardianship', 'student', roster.records.student.keys());
}

function schoolOf(roster: Roster, row: NamedRow): string | undefined {
  const key = row.get('School_id');
  if (roster.records.school.has(key)) return key;
  roster.problem(row, 'unknown_school', key);
  return undefined;
}

function readContact(roster: Roster, row: NamedRow, studentKey: string): void {
  const [name, typedEmail] = [row.get('Contact_name'), row.get('Contact_email')];
  if (!name && !typedEmail) return;
  if (!isGuardian(row.get('Contact_relationship'), row.get('Contact_type'))) {
    roster.otherContacts += 1;
    return;
  }
  const email = roster.email(row, typedEmail);
  // Without an id, only the same name at the same address is the same person for two children.
  const key = row.get('Contact_sis_id') || `${fold(name)} ${email ?? studentKey}`;
  if (roster.add(row, 'guardian', key, { name: name || typedEmail, email }))
    roster.pair('guardianship', studentKey, key);
}

/** A student's row repeats for each contact. */
function readStudent(roster: Roster, row: NamedRow): void {
  const [key, name] = [row.get('Student_id'), row.get('First_name')];
  if (!roster.requires(row, { Student_id: key, First_name: name })) {
    roster.mark('student', key, 'unsure');
    return;
  }
  const student = {
    name,
    initial: initialOf(row.get('Last_name')),
    grade: row.get('Grade'),
    sisId: row.get('Student_number') || key,
  };
  if (roster.add(row, 'student', key, { ...student, schoolKey: schoolOf(roster, row) })) readContact(roster, row, key);
}

function readTeacher(roster: Roster, row: NamedRow): void {
  const [key, name] = [row.get('Teacher_id'), `${row.get('First_name')} ${row.get('Last_name')}`.trim()];
  if (!roster.requires(row, { Teacher_id: key, Last_name: name })) roster.mark('teacher', key, 'unsure');
  else
    roster.add(row, 'teacher', key, {
      name,
      email: roster.email(row, row.get('Teacher_email')),
      schoolKey: schoolOf(roster, row),
    });
}

/** Answers whether the section's term is over. */
function readSection(roster: Roster, row: NamedRow, asOf: string): boolean {
  const key = row.get('Section_id');
  roster.mark('class', key, 'unsure');
  const schoolKey = roster.requires(row, { Section_id: key }) ? schoolOf(roster, row) : undefined;
  // Unlike OneRoster's end dates, a term's last day is part of it.
  const ending = endingOf(row.get('Term_end'), addDays(asOf, -1));
  if (ending === 'bad_date' || ending === 'ambiguous_date') roster.problem(row, ending, row.get('Term_end'));

  const name =
    row.get('Name') ||
    [row.get('Course_name'), row.get('Period') || row.get('Section_number')].filter(Boolean).join(' ') ||
    key;
  if (!schoolKey || !roster.add(row, 'class', key, { name, schoolKey })) return false;
  for (const teacherKey of TEACHER_COLUMNS.map(row.get).filter(Boolean)) {
    if (roster.records.teacher.has(teacherKey)) roster.pair('teaching', key, teacherKey);
    else roster.problem(row, 'unknown_person', teacherKey);
  }
  return ending === 'ended';
}

export async function readClever(files: FileSet, asOf: string): Promise<Roster> {
  const roster = new Roster('clever');
  const over = new Set<string>();
  await files.read('schools', ['School_id', 'School_name'], (row) => {
    const [key, name] = [row.get('School_id'), row.get('School_name')];
    if (roster.requires(row, { School_id: key, School_name: name })) roster.add(row, 'school', key, { name });
  });
  await files.read('teachers', ['School_id', 'Teacher_id', 'First_name', 'Last_name'], (row) =>
    readTeacher(roster, row),
  );
  await files.read('students', ['School_id', 'Student_id', 'First_name', 'Last_name'], (row) =>
    readStudent(roster, row),
  );
  await files.read('sections', ['School_id', 'Section_id', 'Teacher_id'], (row) => {
    if (readSection(roster, row, asOf)) over.add(row.get('Section_id'));
  });
  await files.read('enrollments', ['Section_id', 'Student_id'], (row) => {
    const [classKey, studentKey] = [row.get('Section_id'), row.get('Student_id')];
    if (!roster.records.class.has(classKey)) roster.problem(row, 'unknown_class', classKey);
    else if (!roster.records.student.has(studentKey)) roster.problem(row, 'unknown_person', studentKey);
    else if (over.has(classKey)) roster.enrollmentEnded(classKey, studentKey);
    else roster.pair('enrollment', classKey, studentKey);
  });
  coverWholeSchools(roster);
  return roster;
}
