import { ApiError } from '@classroom/contract/errors';
import type { StaffRole } from '@classroom/contract/roles';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { audit } from '../../platform/audit';
import { accessLink, spendLink } from '../../platform/auth/oneTimeLinks';
import type { Change } from '../../platform/change';
import { grantRole } from '../accounts/users';

export interface Invitation {
  id: string;
  name: string;
  role: StaffRole;
  districtId: string;
  schoolId: string | null;
  placeName: string;
  inviterId: string;
  invitedBy: string;
  /** Where it was mailed, if it was. */
  email: string | null;
}

/** Joins an invitation `i` to the rows `g` of `access.grantable` that cover it. */
export const coversInvitation: RawBuilder<SqlBool> = sql`
  g.granted_role = i.role and g.district_id = i.district_id and g.school_id is not distinct from i.school_id`;

/** The invitation behind a link, which is good only while its sender could still send it. */
export async function accessInvitation(change: Change, token: string): Promise<Invitation> {
  const link = await accessLink(change, 'invite', token);
  const invitation = await change.tx
    .selectFrom('staffInvitations as i')
    .innerJoin('access.grantable as g', (join) => join.on(coversInvitation).onRef('g.userId', '=', 'i.invitedBy'))
    .innerJoin('users as inviter', 'inviter.id', 'i.invitedBy')
    .innerJoin('districts as d', 'd.id', 'i.districtId')
    .leftJoin('schools as s', 's.id', 'i.schoolId')
    .where('i.id', '=', link.id)
    .select([
      'i.id',
      'i.name',
      'i.role',
      'i.districtId',
      'i.schoolId',
      'inviter.id as inviterId',
      'inviter.name as invitedBy',
    ])
    .select((eb) => eb.fn.coalesce('s.name', 'd.name').as('placeName'))
    .executeTakeFirstOrThrow(() => new ApiError('link_invalid'));
  return { ...invitation, email: link.email };
}

export async function acceptInvitation(change: Change, invitation: Invitation, userId: string): Promise<void> {
  const { id, role, districtId, schoolId, inviterId } = invitation;
  await spendLink(change, id);
  await grantRole(change, userId, schoolId ? { role, schoolId } : { role, districtId });
  await audit(change, { actorId: inviterId, action: 'role_granted', subjectId: userId, details: { role, schoolId } });
}
