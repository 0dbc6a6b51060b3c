import { addDays } from '@classroom/contract/days';
import { initialOf } from '@classroom/contract/studentNames';
import { type } from 'arktype';
import { CleverApi, CleverError, CleverUser, rosterKeyOf, shaped } from '../../../platform/clever';
import type { CleverConfig } from '../../../platform/config/signOn';
import { coverWholeSchools, isGuardian } from './clever';
import { endingOf } from './dates';
import { Refused } from './refusal';
import { type Place, Roster } from './roster';
import { cellText } from './table';

const text = 'string | null' as const;
const School = type({ id: 'string', name: 'string', 'sis_id?': text });
const Term = type({ id: 'string', 'end_date?': text });
const Section = School.merge({ school: 'string', 'term_id?': text, 'teachers?': 'string[]', 'students?': 'string[]' });

const clean = (value: string | null | undefined): string => cellText(value ?? '');
const fullName = ({ name }: CleverUser): string => `${clean(name?.first)} ${clean(name?.last)}`.trim();

/** Reads Clever's Data API into the same roster, under the same keys, as its CSV files. */
class CleverApiReader {
  readonly roster = new Roster('clever');
  /** Clever's ids, with our key for each. One user can hold several roles. */
  readonly #keys = {
    school: new Map<string, string>(),
    teacher: new Map<string, string>(),
    student: new Map<string, string>(),
  };
  readonly #endedTerms = new Set<string>();

  async read(api: CleverApi, asOf: string, onProgress: (fraction: number) => void): Promise<Roster> {
    const steps: [collection: string, role: string | null, visit: (record: object, place: Place) => void][] = [
      ['schools', null, (record, place) => this.#school(shaped(School, record), place)],
      ['terms', null, (record) => this.#term(shaped(Term, record), asOf)],
      ['users', 'teacher', (record, place) => this.#person(shaped(CleverUser, record), 'teacher', place)],
      ['users', 'student', (record, place) => this.#person(shaped(CleverUser, record), 'student', place)],
      ['users', 'contact', (record, place) => this.#contact(shaped(CleverUser, record), place)],
      ['sections', null, (record, place) => this.#section(shaped(Section, record), place)],
    ];
    for (const [step, [collection, role, visit]] of steps.entries()) {
      let row = 0;
      for await (const record of api.all(collection, role ? { role } : {}))
        visit(record, { file: role ?? collection, row: ++row });
      onProgress((step + 1) / steps.length);
    }
    coverWholeSchools(this.roster);
    return this.roster;
  }

  #school({ id, name, sis_id }: typeof School.infer, place: Place): void {
    if (this.roster.add(place, 'school', sis_id || id, { name: clean(name) })) this.#keys.school.set(id, sis_id || id);
  }

  #term({ id, end_date }: typeof Term.infer, asOf: string): void {
    if (endingOf(end_date ?? '', addDays(asOf, -1)) === 'ended') this.#endedTerms.add(id);
  }

  #person(user: CleverUser, kind: 'teacher' | 'student', place: Place): void {
    const { roster } = this;
    const key = rosterKeyOf(user, kind) ?? user.id;
    const { student } = user.roles;
    const record =
      kind === 'teacher'
        ? { name: fullName(user), email: roster.email(place, clean(user.email)) }
        : {
            name: clean(user.name?.first),
            initial: initialOf(clean(user.name?.last)),
            grade: clean(student?.grade),
            sisId: clean(student?.student_number) || key,
          };
    const schoolKey = this.#keys.school.get(user.roles[kind]?.school ?? '');
    if (!roster.requires(place, { name: record.name })) roster.mark(kind, key, 'unsure');
    else if (roster.add(place, kind, key, { ...record, schoolKey })) this.#keys[kind].set(user.id, key);
  }

  #contact(user: CleverUser, place: Place): void {
    const { roster } = this;
    const key = rosterKeyOf(user, 'contact') ?? user.id;
    for (const tie of user.roles.contact?.student_relationships ?? []) {
      const studentKey = this.#keys.student.get(tie.student);
      if (!isGuardian(tie.relationship ?? '', tie.type ?? '')) roster.otherContacts += 1;
      else if (!studentKey) roster.problem(place, 'unknown_person', tie.student);
      else if (
        roster.requires(place, { name: fullName(user) }) &&
        roster.add(place, 'guardian', key, { name: fullName(user), email: roster.email(place, clean(user.email)) })
      )
        roster.pair('guardianship', studentKey, key);
    }
  }

  #section(
    { id, sis_id, name, school, term_id, teachers = [], students = [] }: typeof Section.infer,
    place: Place,
  ): void {
    const { roster } = this;
    const [key, schoolKey] = [sis_id || id, this.#keys.school.get(school)];
    roster.mark('class', key, 'unsure');
    if (!schoolKey) roster.problem(place, 'unknown_school', school);
    if (!schoolKey || !roster.add(place, 'class', key, { name: clean(name) || key, schoolKey })) return;
    for (const [kind, ids] of [
      ['teacher', teachers],
      ['student', students],
    ] as const) {
      for (const personId of ids) {
        const personKey = this.#keys[kind].get(personId);
        if (!personKey) roster.problem(place, 'unknown_person', personId);
        else if (kind === 'teacher') roster.pair('teaching', key, personKey);
        else if (this.#endedTerms.has(term_id ?? '')) roster.enrollmentEnded(key, personKey);
        else roster.pair('enrollment', key, personKey);
      }
    }
  }
}

export async function readFromClever(
  config: CleverConfig,
  asOf: string,
  onProgress: (fraction: number) => void,
): Promise<Roster> {
  try {
    const api = await CleverApi.forDistrict(config);
    const { state } = shaped(
      type({ 'state?': text }),
      await api.one(`districts/${encodeURIComponent(config.districtId)}`),
    );
    // A paused district still serves last year's data.
    if (state === 'paused') throw new Refused('clever_paused');
    return await new CleverApiReader().read(api, asOf, onProgress);
  } catch (error) {
    throw error instanceof CleverError ? new Refused('clever_failed', error.message) : error;
  }
}
