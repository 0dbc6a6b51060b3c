import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { announceAccess } from '../../platform/auth/logins';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import type { Statement } from './appStore';

/** Whoever holds this period, else its buyer, else whoever holds the subscription. A redeemed offer code names no buyer. */
async function ownerOf(tx: Db, { id, subscriptionId, buyerId }: Statement): Promise<string | null> {
  const { rows } = await sql<{ ownerId: string | null }>`select coalesce(
    (select user_id from purchases where id = ${id}),
    (select id from users where id = ${buyerId ?? null}::uuid and deleted_at is null),
    (select user_id from purchases where subscription_id = ${subscriptionId} and user_id is not null order by expires_at desc limit 1)
  ) as owner_id`.execute(tx);
  return rows[0]?.ownerId ?? null;
}

/** Everyone who has held a period of the subscription, and their families. */
async function holdersOf(tx: Db, subscriptionId: string): Promise<Set<string>> {
  const rows = await tx
    .selectFrom('purchases as p')
    .leftJoin('familyMembers as m', 'm.ownerId', 'p.userId')
    .where('p.subscriptionId', '=', subscriptionId)
    .select(['p.userId as ownerId', 'm.userId as memberId'])
    .execute();
  return new Set(rows.flatMap(({ ownerId, memberId }) => [ownerId, memberId]).filter((id) => id !== null));
}

/** News comes twice and out of order, so a statement counts only if it is newer: an old token cannot undo a refund. */
export async function recordPurchase(change: Change, statement: Statement, claimantId?: string): Promise<void> {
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
  await tx
    .insertInto('purchases')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  for (const holderId of await holdersOf(tx, period.subscriptionId)) announceAccess(change, holderId);
}

/** A period that is over is still recorded before it is refused, since it may be the first word of a refund. */
export async function claimPurchase(app: App, userId: string, statement: Statement | undefined): Promise<void> {
  if (!statement) throw new ApiError('purchase_invalid');
  await app.write((change) => recordPurchase(change, statement, userId));
  const paid = await app.db
    .selectFrom('access.paidPeriods')
    .select('until')
    .where('id', '=', statement.id)
    .executeTakeFirst();
  if (!paid) throw new ApiError('purchase_revoked');
  if (paid.until <= app.clock.now()) throw new ApiError('purchase_expired');
}
