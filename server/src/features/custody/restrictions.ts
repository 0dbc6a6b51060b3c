import type { Body } from '@classroom/contract/api';
import type { Restriction } from '@classroom/contract/custody';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { administeredSchools } from '../schools/access';
import { accessAdult } from './adults';
import { endBarredAccess, enforceRestrictions } from './enforce';

// Each takes a student whom `accessStudents` has let through.

export async function restrictionsOf(db: Db, actor: Actor, studentId: string): Promise<Restriction[]> {
  const schools = administeredSchools(actor);
  const { rows } = await sql<Restriction>`
    select r.id, r.user_id, r.name, r.placed_at,
      exists (select from access.school_staff s where s.user_id = r.user_id and s.school_id in ${schools}) as works_here,
      (select coalesce(json_agg(way order by way.class_name), '[]') from (
        select json_build_object('id', s.id, 'first_name', s.first_name, 'last_initial', s.last_initial) as child,
          c.name as class_name, e.student_id is not null as shared
        from access.guardians g join classes c on c.id = g.class_id join students s on s.id = g.student_id
        left join access.enrolled e on e.class_id = c.id and e.student_id = r.student_id
        where g.user_id = r.user_id and (c.school_id in ${schools} or e.student_id is not null)
      ) way) as siblings
    from restrictions r where r.student_id = ${studentId} order by r.placed_at, r.id`.execute(db);
  return rows;
}

export async function placeRestriction(
  change: Change,
  actor: Actor,
  studentId: string,
  { id, userId, name: typed }: Body<'POST /api/students/:studentId/restrictions'>,
): Promise<void> {
  const { tx, now } = change;
  if (userId === actor.userId) throw invalidField('userId');
  const name = userId ? (await accessAdult(tx, actor, userId)).name : typed;
  if (!name) throw invalidField('name', 'required');
  const placed = await tx
    .insertInto('restrictions')
    .values({ id, studentId, userId, name, placedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!placed) return;
  await enforceRestrictions(change, studentId);
  await audit(change, {
    actorId: actor.userId,
    action: 'restriction_placed',
    subjectId: studentId,
    details: { userId: userId ?? null },
  });
}

export async function liftRestriction(change: Change, actor: Actor, studentId: string, id: string): Promise<void> {
  const { tx } = change;
  const { userId } = await tx
    .selectFrom('restrictions')
    .select('userId')
    .where((eb) => eb.and({ id, studentId }))
    .executeTakeFirstOrThrow(notFound);
  // A link that was approved just as the restriction was placed must not wake up now.
  if (userId) await endBarredAccess(change, userId);
  await tx.deleteFrom('restrictions').where('id', '=', id).execute();
  await audit(change, {
    actorId: actor.userId,
    action: 'restriction_lifted',
    subjectId: studentId,
    details: { userId },
  });
}
