import { ApiError } from '@classroom/contract/errors';
import type { Entitlement } from '@classroom/contract/premium';
import type { App } from '../../platform/app';

/** The one rule: of the ways in which someone holds premium now, the one that lasts longest. */
export async function entitlementOf({ db, clock }: App, userId: string): Promise<Entitlement> {
  const best = await db
    .selectFrom('access.premium')
    .where('userId', '=', userId)
    .where((eb) => eb('until', 'is', null).or('until', '>', clock.now()))
    .select(['source', 'until'])
    .orderBy('until', (order) => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirst();
  return best ? { active: true, ...best } : { active: false, source: null, until: null };
}

export async function holdsPremium(app: App, userId: string): Promise<boolean> {
  return (await entitlementOf(app, userId)).active;
}

export async function requirePremium(app: App, userId: string): Promise<void> {
  if (!(await holdsPremium(app, userId))) throw new ApiError('premium_required');
}
