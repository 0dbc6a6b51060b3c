import { ApiError } from '@classroom/contract/errors';
import type { Entitlement } from '@classroom/contract/premium';
import type { Selectable } from 'kysely';
import type { App } from '../../platform/app';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';

export type Holding = Selectable<Tables['access.premium']>;

/** The one rule: the ways in which someone holds premium now, the one that lasts longest first. */
export function holdingsOf(app: App, userId: string, db: Db = app.db): Promise<Holding[]> {
  const sandboxCounts = app.config.appStore?.environments.includes('Sandbox');
  return db
    .selectFrom('access.premium')
    .where('userId', '=', userId)
    .where((eb) => eb('until', 'is', null).or('until', '>', app.clock.now()))
    .$if(!sandboxCounts, (holdings) => holdings.where('sandbox', '=', false))
    .selectAll()
    .orderBy('until', (order) => order.desc().nullsFirst())
    .execute();
}

export async function entitlementOf(app: App, userId: string): Promise<Entitlement> {
  const [best] = await holdingsOf(app, userId);
  return { active: best !== undefined, source: best?.source ?? null, until: best?.until ?? null };
}

export async function holdsPremium(app: App, userId: string): Promise<boolean> {
  return (await entitlementOf(app, userId)).active;
}

export async function requirePremium(app: App, userId: string): Promise<void> {
  if (!(await holdsPremium(app, userId))) throw new ApiError('premium_required');
}
