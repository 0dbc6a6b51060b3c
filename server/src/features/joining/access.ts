import { normalizeCode } from '@classroom/contract/codes';
import { ApiError, fieldError } from '@classroom/contract/errors';
import { type Selectable, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import { guess, perAddress } from '../../platform/auth/throttle';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/http/route';
import { decidesForOffice, isKeptFrom } from './guardedLinks';

export interface SchoolClass extends Selectable<Tables['classes']> {
  schoolName: string;
  districtId: string;
  timeZone: string;
}

export type ParentLink = Selectable<Tables['parentLinks']>;

const classColumns = ['s.name as schoolName', 's.districtId', 's.timeZone'] as const;

export function requireCurrent<Class extends SchoolClass>(schoolClass: Class): Class {
  if (schoolClass.archivedAt) throw new ApiError('class_archived');
  return schoolClass;
}

/** Those of the classes that the actor teaches or taught, in the order given. */
async function taughtAmong(db: Db, actor: Actor, classIds: string[]): Promise<SchoolClass[]> {
  if (actor.role !== 'teacher') return [];
  return db
    .selectFrom('classes as c')
    .innerJoin('schools as s', 's.id', 'c.schoolId')
    .where('c.id', '=', sql<string>`any (${classIds}::uuid[])`)
    .where('c.id', 'in', db.selectFrom('access.classMembers as m').where(isActor('m', actor)).select('m.classId'))
    .selectAll('c')
    .select(classColumns)
    .orderBy(sql`array_position(${classIds}::uuid[], c.id)`)
    .execute();
}

/** A class that the actor teaches or taught, for reading. */
export async function accessTaughtClass(db: Db, actor: Actor, classId: string): Promise<SchoolClass> {
  const [taught] = await taughtAmong(db, actor, [classId]);
  if (!taught) throw notFound();
  return taught;
}

/** A class that the actor may add to. */
export async function accessClassAsTeacher(db: Db, actor: Actor, classId: string): Promise<SchoolClass> {
  return requireCurrent(await accessTaughtClass(db, actor, classId));
}

/** The same for several, of which each is given once. */
export async function accessClassesAsTeacher(db: Db, actor: Actor, classIds: string[]): Promise<SchoolClass[]> {
  const taught = await taughtAmong(db, actor, classIds);
  if (taught.length < classIds.length) throw notFound();
  return taught.map(requireCurrent);
}

/** A class whose roster the actor may see. */
export function accessRoster(db: Db, actor: Actor, classId: string): Promise<SchoolClass & { manages: boolean }> {
  return db
    .selectFrom('classes as c')
    .innerJoin('schools as s', 's.id', 'c.schoolId')
    .innerJoin('access.classStaff as staff', 'staff.classId', 'c.id')
    .where('c.id', '=', classId)
    .where('staff.classId', '=', classId)
    .where(isActor('staff', actor))
    .selectAll('c')
    .select([...classColumns, 'staff.manages'])
    .executeTakeFirstOrThrow(notFound);
}

async function lockClass(tx: Db, classId: string): Promise<void> {
  await tx.selectFrom('classes').select('id').where('id', '=', classId).forNoKeyUpdate().execute();
}

/** Locked until commit, so that its roster changes one step at a time. Access can be ended even in a past year's class. */
export async function accessRosterToEndAccess(tx: Db, actor: Actor, classId: string): Promise<SchoolClass> {
  const schoolClass = await accessRoster(tx, actor, classId);
  if (!schoolClass.manages) throw notFound();
  await lockClass(tx, classId);
  return schoolClass;
}

/** A class whose roster the actor may change. */
export async function accessRosterToManage(tx: Db, actor: Actor, classId: string): Promise<SchoolClass> {
  return requireCurrent(await accessRosterToEndAccess(tx, actor, classId));
}

/** A link in the given state, in a class that the actor manages, or one that they decide for the office. */
export async function accessLinkToDecide(
  tx: Db,
  actor: Actor,
  linkId: string,
  status: ParentLink['status'],
): Promise<{ link: ParentLink; schoolClass: SchoolClass }> {
  const find = tx
    .selectFrom('parentLinks as l')
    .selectAll()
    .where('id', '=', linkId)
    .where(isKeptFrom(actor), '=', false);
  const { classId } = await find.executeTakeFirstOrThrow(notFound);
  const forOffice = await tx
    .selectFrom('parentLinks as l')
    .select('l.id')
    .where('l.id', '=', linkId)
    .where(decidesForOffice(actor))
    .executeTakeFirst();
  const schoolClass = await (forOffice ? accessRoster : accessRosterToEndAccess)(tx, actor, classId);
  if (forOffice) await lockClass(tx, classId);
  if (status !== 'approved') requireCurrent(schoolClass);
  const link = await find.forUpdate().executeTakeFirstOrThrow(notFound);
  if (link.status !== status) throw new ApiError('already_decided');
  return { link, schoolClass };
}

export function accessClassByCode(app: App, typed: string, address: string): Promise<SchoolClass> {
  return guess(app, [perAddress('code', address)], () =>
    app.db
      .selectFrom('classes as c')
      .innerJoin('schools as s', 's.id', 'c.schoolId')
      .where('c.joinCode', '=', normalizeCode(typed))
      .where('c.codeActive', '=', true)
      .selectAll('c')
      .select(classColumns)
      .executeTakeFirstOrThrow(() => fieldError('code', 'code_unknown')),
  );
}
