import type { Person } from '@classroom/contract/fields';
import type { PendingLink, Roster, RosterStudent } from '@classroom/contract/joining';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { isLoopback } from '../../platform/config/addresses';
import type { Db } from '../../platform/database/database';
import { alphabetical } from '../../platform/database/paging';
import { identifierOf } from '../accounts/users';
import { barredStudents } from '../custody/barred';
import { accessRoster } from './access';
import { decidesForOffice, isGuarded, isKeptFrom, isOfficeOnly } from './guardedLinks';

const parentColumns = [
  sql<Person>`json_build_object('id', u.id, 'name', u.name)`.as('parent'),
  identifierOf('u').as('identifier'),
  'u.language',
  sql<boolean>`not u.awaited`.as('joined'),
] as const;

/** The child whom the parent of link `l` picked, for as long as it is still theirs, or whom the school's records name. */
export const knownStudentId: RawBuilder<string | null> = sql`coalesce(case when l.from_records then l.student_id end, (
  select g.student_id from access.guardians g where g.user_id = l.parent_id and g.student_id = l.student_id limit 1
))`;

/** Whether the link `l` may be approved with the rest: not if a teacher has refused or ended it, or it is the office's. */
export const isRoutine: RawBuilder<boolean> = sql`(l.from_records and not ${isOfficeOnly} and not exists (
  select from parent_links refused
  where refused.student_id = l.student_id and refused.parent_id = l.parent_id and refused.status in ('rejected', 'revoked')
))`;

export function teachersOf(db: Db, classId: string): Promise<Person[]> {
  return db
    .selectFrom('access.teachers as t')
    .innerJoin('users as u', 'u.id', 't.userId')
    .where('t.classId', '=', classId)
    .select(['u.id', 'u.name'])
    .orderBy(alphabetical('u.name'))
    .execute();
}

function studentsOf(db: Db, actor: Actor, classId: string): Promise<RosterStudent[]> {
  return db
    .selectFrom('access.enrolled as e')
    .innerJoin('students as s', 's.id', 'e.studentId')
    .where('e.classId', '=', classId)
    .select((eb) => [
      's.id',
      's.firstName',
      's.lastInitial',
      sql<boolean>`exists (select from restrictions r where r.student_id = s.id)`.as('restricted'),
      jsonArrayFrom(
        eb
          .selectFrom('access.guardians as g')
          .innerJoin('users as u', 'u.id', 'g.userId')
          .whereRef('g.classId', '=', 'e.classId')
          .whereRef('g.studentId', '=', 's.id')
          .where('g.studentId', 'not in', barredStudents(actor))
          .select(['g.linkId', ...parentColumns])
          .orderBy(alphabetical('u.name')),
      ).as('guardians'),
      jsonArrayFrom(
        eb
          .selectFrom('access.roles as r')
          .innerJoin('logins as l', 'l.userId', 'r.userId')
          .whereRef('r.studentId', '=', 's.id')
          .select(['l.id as loginId', 'l.createdAt as since'])
          .orderBy('l.createdAt'),
      ).as('devices'),
    ])
    .orderBy(alphabetical('s.firstName'))
    .orderBy('s.lastInitial')
    .orderBy('s.id')
    .execute();
}

async function pendingOf(db: Db, actor: Actor, classId: string, manages: boolean): Promise<PendingLink[]> {
  const links = await db
    .selectFrom('parentLinks as l')
    .innerJoin('users as u', 'u.id', 'l.parentId')
    .where('l.classId', '=', classId)
    .where('l.status', '=', 'pending')
    .where(isKeptFrom(actor), '=', false)
    .select([
      'l.id as linkId',
      ...parentColumns,
      'l.firstName',
      'l.lastInitial',
      'l.requestedAt',
      isRoutine.as('fromRecords'),
      knownStudentId.as('knownStudentId'),
      decidesForOffice(actor).as('isOffice'),
      sql<PendingLink['leftToOffice']>`case when ${isOfficeOnly} then 'all' when ${isGuarded} then 'some' end`.as(
        'leftToOffice',
      ),
    ])
    .orderBy('l.requestedAt')
    .execute();
  return links.map(({ isOffice, ...link }) => ({
    ...link,
    leftToOffice: isOffice ? null : link.leftToOffice,
    canDecide: (isOffice || (manages && link.leftToOffice !== 'all')) && link.parent.id !== actor.userId,
  }));
}

export async function describeRoster({ db, config }: App, actor: Actor, classId: string): Promise<Roster> {
  const {
    id,
    name,
    schoolName,
    joinCode,
    codeActive,
    archivedAt,
    manages: endAccess,
  } = await accessRoster(db, actor, classId);
  const manages = endAccess && !archivedAt;
  const [teachers, students, pending] = await Promise.all([
    teachersOf(db, id),
    studentsOf(db, actor, id),
    pendingOf(db, actor, id, manages),
  ]);
  const code = {
    code: joinCode,
    active: codeActive,
    joinLink: `${config.publicUrl}/join/${joinCode}`,
    phonesCanReach: !isLoopback(config.publicUrl),
  };
  const can = {
    manage: manages,
    endAccess,
    message: actor.role !== 'district_admin' && !archivedAt,
    import: manages && actor.role === 'teacher',
  };
  return {
    id,
    name,
    schoolName,
    teachers,
    students,
    pending,
    code: manages ? code : null,
    archived: archivedAt !== null,
    can,
  };
}

export function announceRoster({ announce }: Change, classId: string): void {
  announce({ kind: 'class_staff', id: classId }, { channel: 'roster', classId });
}

/** Commits a change to the class whose id `work` returns, tells its staff, and answers with its roster. */
export async function changeRoster(app: App, actor: Actor, work: (change: Change) => Promise<string>): Promise<Roster> {
  const classId = await app.write(async (change) => {
    const changed = await work(change);
    announceRoster(change, changed);
    return changed;
  });
  return describeRoster(app, actor, classId);
}
