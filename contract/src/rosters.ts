import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Id, Instant, requiredText } from './fields';
import { limits } from './limits';
import { sheetColumns } from './sheetColumns';

/** Something wrong with one row. The rest of the files can still be imported. */
export const RowProblem = type({
  file: 'string',
  /** As a spreadsheet numbers it. */
  row: 'number',
  cause: type.enumerated(
    'missing_value',
    'too_long',
    'unknown_school',
    'unknown_class',
    'unknown_person',
    'conflicting_id',
    'same_name',
    'role_mismatch',
    'disabled_user',
    'bad_date',
    'ambiguous_date',
    'bad_email',
    'unknown_language',
    'no_header',
  ),
  /** The column or the value at fault. */
  value: 'string',
});
export type RowProblem = typeof RowProblem.infer;

/** Why nothing can be imported. */
export const ImportRefusal = type({
  cause: type.enumerated(
    'unsupported_format',
    'not_a_roster',
    'damaged_file',
    'too_large',
    'missing_file',
    'repeated_file',
    'missing_column',
    'unclosed_quote',
    'no_name_column',
    'school_needed',
    'sheet_only',
    'several_classes',
    'id_reused',
    'id_rounded',
    'confirmation_needed',
    'clever_paused',
    'clever_failed',
    'failed',
  ),
  /** The format, file, column or limit in question. */
  value: 'string',
});
export type ImportRefusal = typeof ImportRefusal.infer;

const RecordCounts = type({
  schools: 'number',
  classes: 'number',
  teachers: 'number',
  students: 'number',
  guardians: 'number',
});
/** Enrollments are distinct pairs of student and class. */
export const RosterCounts = RecordCounts.merge({ enrollments: 'number' });
export type RosterCounts = typeof RosterCounts.infer;

/** What the files hold. */
export const RosterReading = type({
  format: "'oneroster' | 'clever' | 'sheet'",
  counts: RosterCounts,
  skipped: { endedEnrollments: 'number', otherContacts: 'number' },
  /** The first thousand. */
  problems: RowProblem.array(),
  problemCount: 'number',
});
export type RosterReading = typeof RosterReading.infer;

const RecordKind = type("'school' | 'class' | 'teacher' | 'student' | 'guardian'");

/** What applying them would do, or did. */
export const ImportPlan = type({
  added: RosterCounts,
  changed: RecordCounts,
  /** The first hundred of each kind. `within` names its school, classes or children. An `enrollment` is a known student's. */
  additions: type({ kind: RecordKind.or("'enrollment'"), name: 'string', within: 'string' }).array(),
  /** Each field that differs, of the first hundred records. */
  changes: type({
    kind: RecordKind,
    name: 'string',
    field: "'name' | 'grade' | 'studentId' | 'school' | 'language' | 'email'",
    was: 'string',
    now: 'string',
    /** The person has an account, which stays theirs. */
    joined: 'boolean',
  }).array(),
  /** `students` are those left with no class. */
  withdrawn: { students: 'number', enrollments: 'number', teaching: 'number', guardians: 'number' },
  /** The first hundred. */
  withdrawals: type({ studentName: 'string', className: 'string' }).array(),
  /** Schools that would lose so much that the files may be cut short. Applying then needs `confirmWithdrawals`. */
  hardHit: type({ schoolName: 'string', what: "'enrollments' | 'guardians'", losing: 'number', of: 'number' }).array(),
});
export type ImportPlan = typeof ImportPlan.infer;

export const SheetHeading = type({ heading: 'string', holds: type.enumerated(...sheetColumns) });
export type SheetHeading = typeof SheetHeading.infer;

export const RosterImport = type({
  id: Id,
  fileName: 'string',
  createdAt: Instant,
  status: "'reading' | 'previewed' | 'applying' | 'applied' | 'refused'",
  /** From 0 to 1, while reading and again while applying. */
  progress: 'number',
  reading: RosterReading.or('null'),
  plan: ImportPlan.or('null'),
  refusal: ImportRefusal.or('null'),
  /** How a plain sheet's columns were read, also when it was refused. Upload it again with `columns` to correct that. */
  headings: SheetHeading.array(),
  /** On the embedded database, applying holds up everyone else until it is done. */
  pausesServer: 'boolean',
});
export type RosterImport = typeof RosterImport.infer;

export const rosterEndpoints = defineEndpoints({
  'POST /api/imports': {
    summary: 'Upload a roster (zip, CSV or xlsx) to be read and previewed. Nothing changes until it is applied',
    query: type({
      fileName: requiredText(200),
      /** For a teacher, who imports a plain sheet into a class of their own. */
      'classId?': Id,
      /** For a sheet with no school column, in a district of several schools. */
      'schoolId?': Id,
      /** What each of a sheet's columns holds, in order, separated by commas. */
      'columns?': type(new RegExp(`^(${sheetColumns.join('|')})(,(${sheetColumns.join('|')})){0,299}$`)),
    }),
    upload: { maxBytes: limits.rosterBytes, roles: ['district_admin', 'teacher'] },
    reply: RosterImport,
  },
  'POST /api/imports/clever': {
    summary: "Read the district's roster from Clever, to be previewed like an upload",
    reply: RosterImport,
  },
  'GET /api/imports': {
    summary: "The caller's latest imports, without their problems",
    reply: type({ items: RosterImport.array() }),
  },
  'GET /api/imports/:importId': { summary: 'An import, with its progress or its preview', reply: RosterImport },
  'POST /api/imports/:importId/apply': {
    summary: 'Apply a previewed import, all of it or none',
    body: type({ 'confirmWithdrawals?': 'boolean' }),
    reply: RosterImport,
  },
  'GET /api/roster-template': { summary: 'A plain sheet to fill in', download: 'text/csv; charset=utf-8' },
});
