import { ApiError } from '@classroom/contract/errors';
import { plans } from '@classroom/contract/plans';
import type { Subscription } from '@classroom/contract/premium';
import type { App } from '../../platform/app';
import { audit } from '../../platform/audit';
import type { AppStoreConfig } from '../../platform/config/appStore';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { accessDistrict, adultId } from '../accounts/access';
import { productIdOf, readNotification, readTransaction } from './appStore';
import { entitlementOf, holdingsOf } from './entitlement';
import { familyRoutes, isFamilyPlan, membersOf } from './family';
import { claimPurchase, recordPurchase } from './purchases';

function storeOf({ config }: App): AppStoreConfig {
  if (!config.appStore) throw new ApiError('store_off');
  return config.appStore;
}

async function describeSubscription(app: App, userId: string): Promise<Subscription> {
  const [holdings, members, owner] = await Promise.all([
    holdingsOf(app, userId),
    membersOf(app.db, userId),
    app.db
      .selectFrom('familyMembers as m')
      .innerJoin('users as u', 'u.id', 'm.ownerId')
      .where('m.userId', '=', userId)
      .select('u.name')
      .executeTakeFirst(),
  ]);
  const own = holdings.find(({ source }) => source === 'own');
  const store = app.config.appStore;
  return {
    products: store ? plans.map((plan) => ({ plan, id: productIdOf(store, plan) })) : [],
    own: own?.plan && own.until ? { plan: own.plan, until: own.until } : null,
    members,
    familyOwnerName: owner?.name ?? null,
    can: { invite: holdings.some(isFamilyPlan) },
  };
}

export const premium: Feature = {
  routes: [
    route('GET /api/district/sponsorship', ({ app, actor }) => accessDistrict(app.db, actor)),

    route('PUT /api/district/sponsorship', ({ app, actor, body }) =>
      app.write(async (change) => {
        const { id } = await accessDistrict(change.tx, actor);
        await change.tx.updateTable('districts').set(body).where('id', '=', id).execute();
        await audit(change, { actorId: actor.userId, action: 'sponsorship_changed', subjectId: id, details: body });
        return body;
      }),
    ),

    route('GET /api/me/subscription', ({ app, actor }) => describeSubscription(app, adultId(actor))),

    route('POST /api/purchases', async ({ app, actor, body }) => {
      const userId = adultId(actor);
      await claimPurchase(app, userId, await readTransaction(storeOf(app), body.signedTransaction));
      return entitlementOf(app, userId);
    }),

    route('POST /api/app-store/notifications', async ({ app, body }) => {
      const statement = await readNotification(storeOf(app), body.signedPayload);
      if (statement) await app.write((change) => recordPurchase(change, statement));
    }),

    ...familyRoutes,
  ],
};
