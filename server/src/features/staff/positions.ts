import { ApiError } from '@classroom/contract/errors';
import type { StaffRole } from '@classroom/contract/roles';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { audit } from '../../platform/audit';
import { announceAccess, endLogins, isActor, rolesOf } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { notFound, type Route, route } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { grantRole } from '../accounts/users';

/** Whether the actor could fill the position `m`, and so may also end it. */
export function mayFill(actor: Actor): RawBuilder<boolean> {
  return sql`exists (
    select from access.grantable g where ${isActor('g', actor)} and g.granted_role = m.role
      and (g.school_id = m.school_id or g.district_id = m.district_id)
  ) and not exists (select from account_deletions d where d.user_id = m.user_id)`;
}

export function accessPosition(db: Db, actor: Actor, id: string): Promise<Selectable<Tables['memberships']>> {
  return db
    .selectFrom('memberships as m')
    .selectAll()
    .where('id', '=', id)
    .where(mayFill(actor))
    .executeTakeFirstOrThrow(notFound);
}

export function accessVacancy(
  db: Db,
  actor: Actor,
  role: StaffRole,
  schoolId: string | null,
): Promise<{ districtId: string; schoolName: string | null }> {
  if (role !== 'district_admin' && !schoolId) throw invalidField('schoolId', 'required');
  return db
    .selectFrom('access.grantable as g')
    .leftJoin('schools as s', 's.id', 'g.schoolId')
    .where(isActor('g', actor))
    .where('g.grantedRole', '=', role)
    .where('g.schoolId', 'is not distinct from', schoolId)
    .select(['g.districtId', 's.name as schoolName'])
    .executeTakeFirstOrThrow(notFound);
}

/** Under the district's lock, so that two admins cannot each end the other. */
async function requireAnotherAdmin(tx: Db, districtId: string, positionId: string): Promise<void> {
  await tx.selectFrom('districts').select('id').where('id', '=', districtId).forNoKeyUpdate().execute();
  await tx
    .selectFrom('access.roles')
    .select('id')
    .where('districtId', '=', districtId)
    .where('id', '!=', positionId)
    .executeTakeFirstOrThrow(() => new ApiError('last_admin'));
}

export const positionRoutes: Route[] = [
  // Only the position ends. What they wrote stays, and so does the list of their classes, for their return.
  route('DELETE /api/staff/:positionId', ({ app, actor, params }) =>
    app.write(async (change) => {
      const { id, userId, role, districtId, schoolId, endedAt } = await accessPosition(
        change.tx,
        actor,
        params.positionId,
      );
      if (endedAt) return;
      if (districtId) await requireAnotherAdmin(change.tx, districtId, id);
      await change.tx.updateTable('memberships').set({ endedAt: change.now }).where('id', '=', id).execute();
      await audit(change, {
        actorId: actor.userId,
        action: 'role_ended',
        subjectId: userId,
        details: { role, schoolId },
      });
      // Or a device that was left signed in would open again if the position were given back.
      if ((await rolesOf(change.tx, userId)).length === 0) await endLogins(change, userId);
      announceAccess(change, userId);
    }),
  ),

  route('POST /api/staff/:positionId/roles', ({ app, actor, params, body: { role, schoolId = null } }) =>
    app.write(async (change) => {
      const { userId } = await accessPosition(change.tx, actor, params.positionId);
      const { districtId } = await accessVacancy(change.tx, actor, role, schoolId);
      await grantRole(change, userId, schoolId ? { role, schoolId } : { role, districtId });
      await audit(change, {
        actorId: actor.userId,
        action: 'role_granted',
        subjectId: userId,
        details: { role, schoolId },
      });
    }),
  ),
];
