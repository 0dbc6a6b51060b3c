import { randomUUID } from 'node:crypto';
import { after, DAY } from '../platform/clock';
import type { TestServer } from './server';

export async function grantPremium(
  { app, clock }: TestServer,
  { id: userId }: { id: string },
  days = 365,
  plan = 'annual',
): Promise<void> {
  const expiresAt = after(clock.now(), days * DAY);
  const id = randomUUID();
  await app.db
    .insertInto('purchases')
    .values({ id, subscriptionId: id, userId, plan, expiresAt, purchasedAt: clock.now(), signedAt: clock.now() })
    .execute();
}
