import type { Change } from '../../platform/change';
import type { Job } from '../../platform/events/job';
import { providersOf } from './attempts';

interface Grant {
  provider: string;
  issuer: string;
  subject: string;
  refreshToken: string;
}

export const revokeSignOn: Job<Grant> = {
  name: 'revoke-sign-on',
  // The waits add up to a day or two.
  retries: 14,
  async run(app, { provider, issuer, subject, refreshToken }) {
    const linkedAgain = await app.db
      .selectFrom('identities')
      .select('id')
      .where((eb) => eb.and({ issuer, subject }))
      .executeTakeFirst();
    // Apple revokes the person's consent as a whole, and they have given it anew.
    if (linkedAgain) return;
    const configured = providersOf(app).find(({ id }) => id === provider);
    if (!configured?.revoke) throw new Error(`Sign-on with ${provider} is no longer configured`);
    await configured.revoke(refreshToken);
  },
};

/** Removes one of an account's identities, or all, and has their tokens revoked. Answers with their providers. */
export async function removeIdentities(change: Change, which: { userId: string; id?: string }): Promise<string[]> {
  const removed = await change.tx
    .deleteFrom('identities')
    .where((eb) => eb.and(which))
    .returning(['provider', 'issuer', 'subject', 'refreshToken'])
    .execute();
  for (const { refreshToken, ...identity } of removed)
    if (refreshToken) await change.enqueue(revokeSignOn, { ...identity, refreshToken });
  return removed.map(({ provider }) => provider);
}
