import { ApiError } from '@classroom/contract/errors';
import type { Person } from '@classroom/contract/fields';
import { limits } from '@classroom/contract/limits';
import type { App } from '../../platform/app';
import { announceAccess } from '../../platform/auth/logins';
import { accessLink, createLink, spendLink, voidLinks } from '../../platform/auth/oneTimeLinks';
import type { Change } from '../../platform/change';
import { DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { notFound, type Route, route } from '../../platform/http/route';
import { adultId } from '../accounts/access';
import { loadUser } from '../accounts/users';
import { type Holding, holdingsOf } from './entitlement';

const INVITATION_LIFETIME = 7 * DAY;

export function isFamilyPlan({ source, plan }: Holding): boolean {
  return source === 'own' && plan === 'family_annual';
}

export function membersOf(db: Db, ownerId: string): Promise<Person[]> {
  return db
    .selectFrom('familyMembers as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .where('m.ownerId', '=', ownerId)
    .select(['u.id', 'u.name'])
    .orderBy('m.joinedAt')
    .execute();
}

/** Locks the owner until commit, so that two who accept together cannot both take the last place. */
async function requireFreePlace(app: App, { tx }: Change, ownerId: string, noPlan: () => ApiError): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
  if (!(await holdingsOf(app, ownerId, tx)).some(isFamilyPlan)) throw noPlan();
  if ((await membersOf(tx, ownerId)).length >= limits.familyMembers)
    throw new ApiError('family_full', { limit: limits.familyMembers });
}

async function accessInvitation(
  app: App,
  change: Change,
  token: string,
  userId: string,
): Promise<{ id: string; ownerId: string }> {
  const link = await accessLink(change, 'family', token);
  const ownerId = link.userId as string;
  if (ownerId === userId) throw new ApiError('own_invitation');
  await requireFreePlace(app, change, ownerId, () => new ApiError('link_invalid'));
  return { id: link.id, ownerId };
}

export const familyRoutes: Route[] = [
  route('POST /api/family/invitations', ({ app, actor: { userId } }) =>
    app.write(async (change) => {
      await requireFreePlace(app, change, userId, notFound);
      const { path, expiresAt } = await createLink(change, 'family', { lifetime: INVITATION_LIFETIME, userId });
      return { url: app.config.publicUrl + path, expiresAt };
    }),
  ),

  route('DELETE /api/family/invitations', ({ app, actor }) =>
    app.write((change) => voidLinks(change, 'family', adultId(actor))),
  ),

  route('POST /api/family/invitations/preview', ({ app, actor, body }) =>
    app.write(async (change) => {
      const { ownerId } = await accessInvitation(app, change, body.token, adultId(actor));
      return { ownerName: (await loadUser(change.tx, ownerId)).name };
    }),
  ),

  route('POST /api/family/invitations/accept', ({ app, actor, body }) =>
    app.write(async (change) => {
      const userId = adultId(actor);
      const { id, ownerId } = await accessInvitation(app, change, body.token, userId);
      const place = { ownerId, joinedAt: change.now };
      await change.tx
        .insertInto('familyMembers')
        .values({ userId, ...place })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(place))
        .execute();
      await spendLink(change, id);
      for (const concerned of [userId, ownerId]) announceAccess(change, concerned);
    }),
  ),

  route('DELETE /api/family/members/:userId', ({ app, actor, params }) =>
    app.write(async (change) => {
      const { userId, ownerId } = await change.tx
        .deleteFrom('familyMembers')
        .where('userId', '=', params.userId)
        .where((eb) => eb.or({ userId: actor.userId, ownerId: actor.userId }))
        .returningAll()
        .executeTakeFirstOrThrow(notFound);
      for (const concerned of [userId, ownerId]) announceAccess(change, concerned);
    }),
  ),
];
