import type { Selectable } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/http/route';

/** The district whose admin the actor is. */
export function accessDistrict(db: Db, actor: Actor): Promise<Selectable<Tables['districts']>> {
  return db
    .selectFrom('access.roles as r')
    .innerJoin('districts as d', 'd.id', 'r.districtId')
    .where(isActor('r', actor))
    .selectAll('d')
    .executeTakeFirstOrThrow(notFound);
}

/** For what a student has none of, such as a plan or a linked account. */
export function adultId({ role, userId }: Actor): string {
  if (role === 'student') throw notFound();
  return userId;
}
