import type { Me, MyClass } from '@classroom/contract/accounts';
import { displayName } from '@classroom/contract/studentNames';
import type { App } from '../../platform/app';
import { isActor, rolesOf } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { alphabetical } from '../../platform/database/paging';
import { entitlementOf } from '../premium/entitlement';
import { childrenAmong } from './children';
import { loadUser } from './users';

function classesOf(db: Db, actor: Actor): Promise<MyClass[]> {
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

async function schoolsTaughtIn(db: Db, actor: Actor): Promise<Me['schools']> {
  if (actor.role !== 'teacher') return [];
  return db
    .selectFrom('access.schoolStaff as staff')
    .innerJoin('schools as s', 's.id', 'staff.schoolId')
    .where(isActor('staff', actor))
    .select(['s.id', 's.name'])
    .orderBy(alphabetical('s.name'))
    .execute();
}

export async function describeMe(app: App, actor: Actor): Promise<Me> {
  const { db } = app;
  const [user, roles, premium, classes, requests, schools] = await Promise.all([
    loadUser(db, actor.userId),
    rolesOf(db, actor.userId),
    entitlementOf(app, actor.userId),
    classesOf(db, actor),
    requestsOf(db, actor),
    schoolsTaughtIn(db, actor),
  ]);
  const { role } = actor;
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
    premium,
    classes,
    requests,
    schools,
    can,
  };
}
