import { FORMER_MEMBER } from '@classroom/contract/formerMember';
import { sql } from 'kysely';
import { announceAccess } from '../../platform/auth/logins';
import type { Change } from '../../platform/change';
import { announceRoster } from '../joining/roster';
import { removeIdentities } from '../signOn/revocation';
import { applyFates } from './applyFates';

/** Tells the devices that show something of this person's. Call it before the rows go. */
async function announceLeaving(change: Change, userId: string): Promise<void> {
  const { rows: classes } = await sql<{ id: string }>`
    select class_id as id from parent_links where parent_id = ${userId}
    union select class_id from class_teachers where user_id = ${userId}`.execute(change.tx);
  for (const { id } of classes) announceRoster(change, id);
  const family = await change.tx.selectFrom('familyMembers').select('userId').where('ownerId', '=', userId).execute();
  for (const member of [{ userId }, ...family]) announceAccess(change, member.userId);
}

/** Ends every way in, and every way to reach or name the person. Harmless to repeat. */
export async function shutOut(change: Change, userId: string): Promise<void> {
  const { tx, now } = change;
  await announceLeaving(change, userId);
  const statements = [
    // The dispatcher locks events and then their readers, so these two go first, and in this order.
    sql`delete from events where ${userId} in (payload ->> 'actorId', payload ->> 'namedId', payload ->> 'userId')`,
    sql`update users set name = ${FORMER_MEMBER}, email = null, email_verified_at = null, username = null, password_hash = null,
          language = 'en', always_translate = false, awaited = false, invited_at = null, deleted_at = coalesce(deleted_at, ${now})
        where id = ${userId}`,
    sql`update memberships set ended_at = ${now} where user_id = ${userId} and ended_at is null`,
    sql`update parent_links set status = 'revoked' where parent_id = ${userId} and status = 'approved'`,
    sql`delete from parent_links where parent_id = ${userId} and status = 'pending'`,
    sql`delete from one_time_links where id in (
          select id from staff_invitations where invited_by = ${userId} union select id from printed_invitations where printed_by = ${userId})`,
    sql`delete from notifications where ${userId}::uuid = any (named_ids)`,
  ];
  for (const statement of statements) await statement.execute(tx);
  await removeIdentities(change, { userId });
  await applyFates(tx, 'atOnce', userId);
}
