import { randomUUID } from 'node:crypto';
import { after, DAY } from '../platform/clock';
import type { TestServer } from './server';

export async function grantPremium(
  { app, clock }: TestServer,
  { id: userId }: { id: string },
  days = 365,
): Promise<void> {
  const expiresAt = after(clock.now(), days * DAY);
  await app.db.insertInto('subscriptions').values({ id: randomUUID(), userId, plan: 'annual', expiresAt }).execute();
}
