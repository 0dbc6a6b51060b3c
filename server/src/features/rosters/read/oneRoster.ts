import { initialOf } from '@classroom/contract/studentNames';
import type { RecordKind } from '../../../platform/database/tables/rosters';
import { endingOf } from './dates';
import type { FileSet, NamedRow } from './fileSet';
import { Refused } from './refusal';
import { type KnownKeys, type Place, Roster, type State } from './roster';
import { fold } from './table';

type Mode = 'absent' | 'bulk' | 'delta';
const PERSON_KINDS = ['student', 'teacher', 'guardian'] as const;
type PersonKind = (typeof PERSON_KINDS)[number];

const KIND_OF_ROLE: Record<string, PersonKind> = {
  student: 'student',
  teacher: 'teacher',
  parent: 'guardian',
  guardian: 'guardian',
};
const FILES = ['orgs', 'classes', 'users', 'enrollments'];

const listOf = (cell: string): string[] => cell.split(/\s*[,;]\s*/).filter(Boolean);
const isDeleted = (row: NamedRow): boolean => /^(tobedeleted|inactive)$/.test(fold(row.get('status')));

interface Role {
  role: string;
  orgKeys: string[];
  state: State;
}

/** Reads OneRoster 1.1 and 1.2. It never looks at passwords, demographics or anything else that is not kept. */
class OneRosterReader {
  readonly roster = new Roster('oneroster');
  readonly #files: FileSet;
  readonly #asOf: string;
  readonly #known: KnownKeys;
  readonly #modes = new Map<string, Mode>();
  /** The manifest's word, which wins over what the rows suggest. */
  readonly #declared = new Map<string, string>();
  readonly #roles = new Map<string, Role[]>();
  readonly #otherOrgs = new Set<string>();
  readonly #otherUsers = new Map<string, string>();
  readonly #agents: { place: Place; key: string; agentKeys: string[] }[] = [];

  constructor(files: FileSet, asOf: string, known: KnownKeys) {
    this.#files = files;
    this.#asOf = asOf;
    this.#known = known;
  }

  async read(): Promise<Roster> {
    await this.#readManifest();
    await this.#each('orgs', ['sourcedId', 'name', 'type'], (row) => this.#org(row));
    await this.#each('classes', ['sourcedId', 'title', 'schoolSourcedId'], (row) => this.#class(row));
    const rolesApart = this.#files.has('roles') || this.#declared.get('onerosterversion')?.startsWith('12');
    if (rolesApart) await this.#each('roles', ['userSourcedId', 'role', 'orgSourcedId'], (row) => this.#role(row));
    await this.#each('users', ['sourcedId', 'givenName', 'familyName', ...(rolesApart ? [] : ['role'])], (row) =>
      this.#user(row),
    );
    this.#linkGuardians();
    await this.#each('enrollments', ['classSourcedId', 'userSourcedId', 'role'], (row) => this.#enrollment(row));
    this.#coverBulkFiles();
    return this.roster;
  }

  async #readManifest(): Promise<void> {
    if (!this.#files.has('manifest')) return;
    await this.#files.read('manifest', ['propertyName', 'value'], (row) =>
      this.#declared.set(fold(row.get('propertyName')), fold(row.get('value'))),
    );
    const version = this.#declared.get('onerosterversion') ?? '11';
    if (!/^1[12]/.test(version)) throw new Refused('unsupported_format', `OneRoster ${[...version].join('.')}`);
  }

  async #each(name: string, required: string[], visit: (row: NamedRow) => void): Promise<void> {
    const declared = this.#declared.get(`file${name}`);
    this.#modes.set(name, declared === 'absent' || declared === 'delta' ? declared : 'bulk');
    if (declared === 'absent') return;
    await this.#files.read(name, required, (row) => {
      // With no manifest, only a delta file gives its rows a status.
      if (!declared && row.get('status')) this.#modes.set(name, 'delta');
      visit(row);
    });
  }

  /** In the files, or imported earlier and not meant to be listed again. */
  #exists(kind: RecordKind, key: string, file: string): boolean {
    if (this.roster.records[kind].has(key)) return true;
    return (
      this.#modes.get(file) !== 'bulk' && !this.roster.absent[kind].has(key) && (this.#known[kind]?.has(key) ?? false)
    );
  }

  #stateByDate(row: NamedRow): State {
    const ending = endingOf(row.get('endDate'), this.#asOf);
    if (ending === 'current' || ending === 'ended') return ending === 'current' ? 'present' : 'removed';
    this.roster.problem(row, ending, row.get('endDate'));
    return 'unsure';
  }

  #org(row: NamedRow): void {
    const [sourcedId, name] = [row.get('sourcedId'), row.get('name')];
    if (isDeleted(row)) this.roster.mark('school', sourcedId, 'removed');
    else if (fold(row.get('type')) !== 'school') this.#otherOrgs.add(sourcedId);
    else if (this.roster.requires(row, { sourcedId, name })) this.roster.add(row, 'school', sourcedId, { name });
  }

  #class(row: NamedRow): void {
    const { roster } = this;
    const [sourcedId, title, schoolKey] = [row.get('sourcedId'), row.get('title'), row.get('schoolSourcedId')];
    roster.mark('class', sourcedId, isDeleted(row) ? 'removed' : 'unsure');
    if (isDeleted(row) || !roster.requires(row, { sourcedId, title })) return;
    if (this.#exists('school', schoolKey, 'orgs')) roster.add(row, 'class', sourcedId, { name: title, schoolKey });
    else roster.problem(row, 'unknown_school', schoolKey);
  }

  #role(row: NamedRow): void {
    const role: Role = {
      role: fold(row.get('role')),
      orgKeys: [row.get('orgSourcedId')],
      state: isDeleted(row) ? 'removed' : this.#stateByDate(row),
    };
    this.#roles.set(row.get('userSourcedId'), [...(this.#roles.get(row.get('userSourcedId')) ?? []), role]);
  }

  #rolesOf(row: NamedRow, key: string): Role[] {
    const stated = row.get('role')
      ? [{ role: fold(row.get('role')), orgKeys: listOf(row.get('orgSourcedIds')), state: 'present' as const }]
      : (this.#roles.get(key) ?? []);
    if (this.#modes.get('roles') === 'bulk' || row.get('role')) return stated;
    // A delta may change a person without repeating their roles.
    const unstated = PERSON_KINDS.filter(
      (kind) => this.#known[kind]?.has(key) && !stated.some(({ role }) => KIND_OF_ROLE[role] === kind),
    );
    return [...stated, ...unstated.map((role): Role => ({ role, orgKeys: [], state: 'present' }))];
  }

  #user(row: NamedRow): void {
    const { roster } = this;
    const key = row.get('sourcedId');
    if (!roster.requires(row, { sourcedId: key })) return;
    const roles = this.#rolesOf(row, key);
    if (isDeleted(row)) {
      for (const kind of PERSON_KINDS) roster.mark(kind, key, 'removed');
      return;
    }
    if (roles.length === 0) roster.problem(row, 'missing_value', 'role');
    for (const { role, orgKeys, state } of roles) {
      const kind = KIND_OF_ROLE[role];
      if (!kind) this.#otherUsers.set(key, role);
      else if (state === 'present') this.#person(row, kind, key, orgKeys);
      else roster.mark(kind, key, state);
    }
    const agentKeys = listOf(row.get('agentSourcedIds'));
    if (agentKeys.length > 0) this.#agents.push({ place: { file: row.file, row: row.row }, key, agentKeys });
  }

  #person(row: NamedRow, kind: PersonKind, key: string, orgKeys: string[]): void {
    const { roster } = this;
    const givenName = row.get('preferredGivenName') || row.get('givenName');
    const familyName = row.get('preferredFamilyName') || row.get('familyName');
    if (kind !== 'student' && /^(false|0|no|n)$/.test(fold(row.get('enabledUser')))) {
      roster.problem(row, 'disabled_user', key);
      roster.mark(kind, key, 'removed');
    } else if (!roster.requires(row, { givenName: kind === 'student' ? givenName : givenName || familyName })) {
      roster.mark(kind, key, 'unsure');
    } else if (kind === 'student') {
      const [grade] = listOf(row.get('grades'));
      const sisId = row.get('identifier') || key;
      roster.add(row, kind, key, {
        name: givenName,
        initial: initialOf(familyName),
        grade,
        sisId,
        schoolKey: this.#schoolAmong(row, orgKeys),
      });
    } else {
      const schoolKey = kind === 'teacher' ? this.#schoolAmong(row, orgKeys) : undefined;
      roster.add(row, kind, key, {
        name: `${givenName} ${familyName}`.trim(),
        email: roster.email(row, row.get('email')),
        schoolKey,
      });
    }
  }

  #schoolAmong(row: NamedRow, orgKeys: string[]): string | undefined {
    const school = orgKeys.find((key) => this.#exists('school', key, 'orgs'));
    const unknown = orgKeys.find((key) => !this.#otherOrgs.has(key));
    if (!school && unknown && this.#modes.get('orgs') !== 'absent') this.roster.problem(row, 'unknown_school', unknown);
    return school;
  }

  /** Files state the tie on the parent's row, the student's or both, and also point it at teachers and relatives. */
  #linkGuardians(): void {
    const { roster } = this;
    const isA = (kind: PersonKind, key: string): boolean => this.#exists(kind, key, 'users');
    const others = new Set<string>();
    for (const { place, key, agentKeys } of this.#agents) {
      for (const agentKey of agentKeys) {
        const [student, adult] = isA('student', key) ? [key, agentKey] : [agentKey, key];
        const mentioned =
          this.#otherUsers.has(agentKey) ||
          PERSON_KINDS.some((kind) => isA(kind, agentKey) || roster.absent[kind].has(agentKey));
        if (!mentioned) roster.problem(place, 'unknown_person', agentKey);
        else if (isA('student', student) && isA('guardian', adult)) {
          roster.pair('guardianship', student, adult);
          roster.cover('guardianship', key === student ? 'student' : 'guardian', [key]);
        } else if (isA('student', student) && !roster.absent.guardian.has(adult)) others.add(`${student}\n${adult}`);
      }
    }
    roster.otherContacts = others.size;
  }

  #enrollment(row: NamedRow): void {
    const { roster } = this;
    const [classKey, userKey, role] = [row.get('classSourcedId'), row.get('userSourcedId'), fold(row.get('role'))];
    if (!roster.requires(row, { classSourcedId: classKey, userSourcedId: userKey, role })) return;
    if (role !== 'student' && role !== 'teacher') {
      // Passed over in silence, a student's mistyped role would take them out of the class.
      if (roster.records.student.has(userKey) && !['aide', 'proctor'].includes(role)) {
        roster.problem(row, 'role_mismatch', userKey);
        if (roster.records.class.has(classKey)) roster.pair('enrollment', classKey, userKey, 'unsure');
      }
      return;
    }
    const pairKind = role === 'student' ? 'enrollment' : 'teaching';
    if (isDeleted(row)) roster.pair(pairKind, classKey, userKey, 'removed');
    else if (roster.absent[role].get(userKey) === 'removed' && !roster.records[role].has(userKey)) return;
    else if (!this.#exists('class', classKey, 'classes')) roster.problem(row, 'unknown_class', classKey);
    else if (!this.#exists(role, userKey, 'users')) {
      const inAnotherRole =
        this.#otherUsers.has(userKey) || PERSON_KINDS.some((kind) => roster.records[kind].has(userKey));
      roster.problem(row, inAnotherRole ? 'role_mismatch' : 'unknown_person', userKey);
    } else {
      const state = this.#stateByDate(row);
      if (state === 'removed' && role === 'student') roster.enrollmentEnded(classKey, userKey);
      else roster.pair(pairKind, classKey, userKey, state);
    }
  }

  #coverBulkFiles(): void {
    const { roster } = this;
    const { school, class: classes, student } = roster.records;
    const schoolKeys = new Set([
      ...school.keys(),
      ...[...classes.values(), ...student.values()].flatMap((record) => record.schoolKey ?? []),
    ]);
    if (FILES.every((name) => this.#modes.get(name) === 'absent')) throw new Refused('not_a_roster');
    if (this.#modes.get('enrollments') === 'bulk') {
      for (const kind of ['enrollment', 'teaching'] as const) {
        roster.cover(kind, 'school', schoolKeys);
        roster.cover(kind, 'class', roster.pairs.enrollment.keys());
      }
    }
    if (this.#modes.get('users') === 'bulk') {
      roster.cover('people', 'school', schoolKeys);
      roster.cover('guardianship', 'student', student.keys());
    }
  }
}

export function readOneRoster(files: FileSet, asOf: string, known: KnownKeys): Promise<Roster> {
  return new OneRosterReader(files, asOf, known).read();
}
