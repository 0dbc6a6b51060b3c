import { ApiError } from '@classroom/contract/errors';
import { type Selectable, sql } from 'kysely';
import type { App } from '../../platform/app';
import { announceAccess } from '../../platform/auth/logins';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { Statement } from './appStore';

type Purchase = Selectable<Tables['purchases']>;

/** Whoever holds this period, else its buyer, else whoever holds the subscription. A redeemed offer code names no buyer. */
async function ownerOf(tx: Db, { id, subscriptionId, buyerId }: Statement): Promise<string | null> {
  const { rows } = await sql<{ ownerId: string | null }>`select coalesce(
    (select user_id from purchases where id = ${id}),
    (select id from users where id = ${buyerId ?? null}::uuid),
    (select user_id from purchases where subscription_id = ${subscriptionId} and user_id is not null order by expires_at desc limit 1)
  ) as owner_id`.execute(tx);
  return rows[0]?.ownerId ?? null;
}

/** News comes twice and out of order, so a statement counts only if it is newer: an old token cannot undo a refund. */
export async function recordPurchase(change: Change, statement: Statement, claimantId?: string): Promise<Purchase> {
  const { tx } = change;
  const { buyerId: _, grace, ...period } = statement;
  await sql`select pg_advisory_xact_lock(hashtext(${period.subscriptionId}))`.execute(tx);
  const userId = (await ownerOf(tx, statement)) ?? claimantId ?? null;
  if (claimantId && userId !== claimantId) throw new ApiError('purchase_owned_elsewhere');

  const held = await tx.selectFrom('purchases').selectAll().where('id', '=', period.id).executeTakeFirst();
  const isNewer = !held || period.signedAt > held.signedAt || (period.signedAt === held.signedAt && period.revoked);
  const row = {
    ...(isNewer ? period : held),
    ...(grace && grace.graceSignedAt > (held?.graceSignedAt ?? '') && grace),
    userId,
  };
  const purchase = await tx
    .insertInto('purchases')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();

  if (userId) {
    const members = await tx.selectFrom('familyMembers').select('userId').where('ownerId', '=', userId).execute();
    for (const holder of [{ userId }, ...members]) announceAccess(change, holder.userId);
  }
  return purchase;
}

/** A period that is over is still recorded before it is refused, since it may be the first word of a refund. */
export async function claimPurchase(app: App, userId: string, statement: Statement | undefined): Promise<void> {
  if (!statement) throw new ApiError('purchase_invalid');
  const { revoked, expiresAt, graceUntil } = await app.write((change) => recordPurchase(change, statement, userId));
  if (revoked) throw new ApiError('purchase_revoked');
  const now = app.clock.now();
  if (expiresAt <= now && (graceUntil ?? '') <= now) throw new ApiError('purchase_expired');
}
