import { limits } from '@classroom/contract/limits';
import type { RosterCounts, RosterReading, RowProblem, SheetHeading } from '@classroom/contract/rosters';
import type { RecordKind } from '../../../platform/database/tables/rosters';
import { languageTag } from './languages';

const LONGEST_KEY = 600;
const MOST_PROBLEMS_SHOWN = 1_000;

export interface Place {
  file: string;
  row: number;
}

/** `unsure` marks what a faulty row was about: it is neither added nor withdrawn. */
export type State = 'present' | 'unsure' | 'removed';

/** All that an import keeps. A student's `name` is the first name. */
export interface RosterRecord {
  name: string;
  initial?: string;
  grade?: string;
  sisId?: string;
  email?: string;
  language?: string;
  schoolKey?: string;
}

/** Class and student, class and teacher, student and guardian. */
export type PairKind = 'enrollment' | 'teaching' | 'guardianship';

/** The files list every pair of this kind for one record, so those left out are withdrawn. `people` does so for a school's users. */
export interface Scope {
  covers: PairKind | 'people';
  kind: RecordKind;
  key: string;
}

export type KnownKeys = Partial<Record<RecordKind, Set<string>>>;

const perKind = <T>(make: () => T): Record<RecordKind, T> => ({
  school: make(),
  class: make(),
  teacher: make(),
  student: make(),
  guardian: make(),
});
const STRENGTH: Record<State, number> = { removed: 0, unsure: 1, present: 2 };

/** What every format is read into, by the source's own ids. */
export class Roster {
  readonly format: RosterReading['format'];
  readonly records = perKind(() => new Map<string, RosterRecord>());
  readonly absent = perKind(() => new Map<string, Exclude<State, 'present'>>());
  readonly pairs: Record<PairKind, Map<string, Map<string, State>>> = {
    enrollment: new Map(),
    teaching: new Map(),
    guardianship: new Map(),
  };
  readonly #covered = perKind(() => new Map<Scope['covers'], Set<string>>());
  readonly problems: RowProblem[] = [];
  headings: SheetHeading[] = [];
  otherContacts = 0;
  readonly #ended = new Set<string>();

  constructor(format: RosterReading['format']) {
    this.format = format;
  }

  problem({ file, row }: Place, cause: RowProblem['cause'], value: string): void {
    this.problems.push({ file, row, cause, value: value.slice(0, 100).toWellFormed() });
  }

  /** Reports the first of these columns that is empty, and answers whether all are filled. */
  requires(place: Place, values: Record<string, string>): boolean {
    const empty = Object.keys(values).find((column) => !values[column]);
    if (empty) this.problem(place, 'missing_value', empty);
    return !empty;
  }

  /** Answers whether the record stands. A row may repeat one, and fill in what the first left empty. */
  add(place: Place, kind: RecordKind, key: string, record: RosterRecord): boolean {
    const earlier = this.records[kind].get(key);
    if (
      key.length > LONGEST_KEY ||
      [record.name, record.grade, record.sisId].some((text) => (text?.length ?? 0) > 255)
    ) {
      this.problem(place, 'too_long', key.length > LONGEST_KEY ? key : record.name);
      return false;
    }
    const name = record.name.slice(0, limits.name).toWellFormed();
    if (
      earlier &&
      kind === 'student' &&
      `${earlier.name} ${earlier.initial}`.toLowerCase() !== `${name} ${record.initial}`.toLowerCase()
    ) {
      this.problem(place, 'conflicting_id', record.sisId ?? key);
      return false;
    }
    const merged = earlier ?? { name };
    for (const field of ['initial', 'grade', 'sisId', 'email', 'language', 'schoolKey'] as const) {
      if (record[field] !== undefined) merged[field] ||= record[field];
    }
    this.records[kind].set(key, merged);
    return true;
  }

  mark(kind: RecordKind, key: string, state: 'unsure' | 'removed'): void {
    if (key && key.length <= LONGEST_KEY) this.absent[kind].set(key, state);
  }

  /** A membership is often repeated for each term, and stands if any of its rows does. */
  pair(kind: PairKind, a: string, b: string, state: State = 'present'): void {
    const others = this.pairs[kind].get(a) ?? new Map<string, State>();
    this.pairs[kind].set(a, others);
    if (STRENGTH[state] >= STRENGTH[others.get(b) ?? 'removed']) others.set(b, state);
  }

  enrollmentEnded(classKey: string, studentKey: string): void {
    this.#ended.add(`${classKey}\n${studentKey}`);
    this.pair('enrollment', classKey, studentKey, 'removed');
  }

  cover(covers: Scope['covers'], kind: RecordKind, keys: Iterable<string>): void {
    const covered = this.#covered[kind].get(covers) ?? new Set<string>();
    this.#covered[kind].set(covers, covered);
    for (const key of keys) covered.add(key);
  }

  *scopes(): Generator<Scope> {
    for (const kind of Object.keys(this.#covered) as RecordKind[]) {
      for (const [covers, keys] of this.#covered[kind]) for (const key of keys) yield { covers, kind, key };
    }
  }

  email(place: Place, typed: string): string | undefined {
    const [address] = typed.toLowerCase().match(/[^\s@<>,;:"()]{1,64}@[^\s@<>,;:"()]{1,180}\.[\p{L}]{2,}/u) ?? [];
    if (!address && typed) this.problem(place, 'bad_email', typed);
    return address;
  }

  language(place: Place, typed: string): string | undefined {
    const tag = typed ? languageTag(typed.slice(0, 100)) : undefined;
    if (!tag && typed) this.problem(place, 'unknown_language', typed);
    return tag;
  }

  *present(kind: PairKind): Generator<[string, string]> {
    for (const [a, others] of this.pairs[kind]) for (const [b, state] of others) if (state === 'present') yield [a, b];
  }

  get counts(): RosterCounts {
    const { school, class: classes, teacher, student, guardian } = this.records;
    let enrollments = 0;
    for (const _ of this.present('enrollment')) enrollments += 1;
    return {
      schools: school.size,
      classes: classes.size,
      teachers: teacher.size,
      students: student.size,
      guardians: guardian.size,
      enrollments,
    };
  }

  get reading(): RosterReading {
    const stillEnded = [...this.#ended].filter((pair) => {
      const [classKey = '', studentKey = ''] = pair.split('\n');
      return this.pairs.enrollment.get(classKey)?.get(studentKey) === 'removed';
    });
    return {
      format: this.format,
      counts: this.counts,
      skipped: { endedEnrollments: stillEnded.length, otherContacts: this.otherContacts },
      problems: this.problems.slice(0, MOST_PROBLEMS_SHOWN),
      problemCount: this.problems.length,
    };
  }
}
