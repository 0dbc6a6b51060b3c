import type { Me, MyClass } from '@classroom/contract/accounts';
import { displayName } from '@classroom/contract/studentNames';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor, rolesOf } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { alphabetical } from '../../platform/database/paging';
import { entitlementOf } from '../premium/entitlement';
import { childrenAmong } from './children';
import { loadUser } from './users';

function classesOf(db: Db, actor: Actor): Promise<(MyClass & { archivedAt: string | null })[]> {
  const mine = db.selectFrom('access.classMembers as m').where(isActor('m', actor));
  return db
    .selectFrom('classes as c')
    .innerJoin('schools as s', 's.id', 'c.schoolId')
    .where('c.id', 'in', mine.select('m.classId'))
    .select((eb) => [
      'c.id',
      'c.name',
      's.name as schoolName',
      's.timeZone',
      'c.archivedAt',
      childrenAmong(mine.select('m.studentId').where('m.classId', '=', eb.ref('c.id'))).as('children'),
    ])
    .orderBy(alphabetical('c.name'))
    .execute();
}

async function requestsOf(db: Db, { userId, role }: Actor): Promise<Me['requests']> {
  if (role !== 'parent') return [];
  const links = await db
    .selectFrom('parentLinks as l')
    .innerJoin('classes as c', 'c.id', 'l.classId')
    .where('l.parentId', '=', userId)
    .where('l.status', 'in', ['pending', 'rejected'])
    .select(['l.id', 'c.name as className', 'l.firstName', 'l.lastInitial', 'l.status'])
    .$narrowType<{ status: 'pending' | 'rejected' }>()
    .orderBy('l.requestedAt')
    .execute();
  return links.map((link) => ({ ...link, childName: displayName(link) }));
}

async function schoolsForNewClasses(db: Db, actor: Actor): Promise<Me['schools']> {
  if (actor.role !== 'teacher' && actor.role !== 'principal') return [];
  return db
    .selectFrom('access.schoolStaff as staff')
    .innerJoin('schools as s', 's.id', 'staff.schoolId')
    .where(isActor('staff', actor))
    .select(['s.id', 's.name'])
    .orderBy(alphabetical('s.name'))
    .execute();
}

export async function secondFactorOf(db: Db, actor: Actor): Promise<Me['secondFactor']> {
  const { rows } = await sql<Me['secondFactor']>`
    select exists (select from second_factors where user_id = ${actor.userId} and confirmed) as on,
      exists (select from access.second_factor_required q where ${isActor('q', actor)}) as required`.execute(db);
  return rows[0] as Me['secondFactor'];
}

export async function describeMe(app: App, actor: Actor): Promise<Me> {
  const { db } = app;
  const [user, roles, premium, allClasses, requests, schools, secondFactor] = await Promise.all([
    loadUser(db, actor.userId),
    rolesOf(db, actor.userId),
    entitlementOf(app, actor.userId),
    classesOf(db, actor),
    requestsOf(db, actor),
    schoolsForNewClasses(db, actor),
    secondFactorOf(db, actor),
  ]);
  const { role } = actor;
  const classes = allClasses.filter(({ archivedAt }) => !archivedAt);
  const { id, name, email, username, language, alwaysTranslate } = user;
  const can = {
    post: role === 'teacher' && classes.length > 0,
    message: role !== 'student' && role !== 'district_admin',
    createClass: schools.length > 0,
    joinClass: role !== 'student',
    inviteStaff: role === 'principal' || role === 'district_admin',
  };
  return {
    id,
    name,
    email,
    emailVerified: user.emailVerifiedAt !== null,
    username,
    language,
    alwaysTranslate,
    role,
    roles,
    hasPassword: user.passwordHash !== null,
    secondFactor,
    premium,
    classes,
    pastClasses: allClasses.filter(({ archivedAt }) => archivedAt),
    requests,
    schools,
    can,
  };
}
