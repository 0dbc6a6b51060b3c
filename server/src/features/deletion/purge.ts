import { sql } from 'kysely';
import type { Change } from '../../platform/change';
import { after, HOUR } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Job } from '../../platform/events/job';
import { eraseMessages } from '../messages/erase';
import { erasePhotos } from '../photos/erase';
import { announceStory } from '../stories/posts';
import { applyFates } from './applyFates';
import { shutOut } from './close';

/** A request that was under way as the login ended may still write, so the purge runs once more after this long. */
const LAST_PASS_AFTER = HOUR / 2;

export async function isHeld(db: Db, userId: string): Promise<boolean> {
  const held = db.selectFrom('access.heldPeople').select('userId').where('userId', '=', userId).limit(1);
  return (await held.executeTakeFirst()) !== undefined;
}

async function eraseComments(change: Change, userId: string): Promise<void> {
  const { tx } = change;
  const own = tx.selectFrom('comments').select('id').where('authorId', '=', userId);
  // Or other people's replies would go with them.
  await tx.updateTable('comments').set({ replyToId: null }).where('replyToId', 'in', own).execute();
  const erased = await tx.deleteFrom('comments').where('authorId', '=', userId).returning('postId').execute();
  for (const postId of new Set(erased.map((comment) => comment.postId))) announceStory(change, postId);
}

async function purge(change: Change, userId: string): Promise<void> {
  const { tx, now } = change;
  const pending = await tx
    .selectFrom('accountDeletions')
    .selectAll()
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!pending || (await isHeld(tx, userId))) return;

  await shutOut(change, userId);
  await eraseMessages(change, sql`sender_id = ${userId}`);
  await eraseComments(change, userId);
  await erasePhotos(change, sql`owner_id = ${userId}`);
  await applyFates(tx, 'purge', userId);

  if (pending.requestedAt < after(now, -LAST_PASS_AFTER))
    await tx.deleteFrom('accountDeletions').where('userId', '=', userId).execute();
  else await tx.updateTable('accountDeletions').set({ name: null }).where('userId', '=', userId).execute();
}

/** It recurs, so a purge that failed or waited on a hold is never forgotten. */
export const purgeDeletedAccounts: Job = {
  name: 'purge-deleted-accounts',
  every: HOUR,
  async run(app) {
    for (const { userId } of await app.db.selectFrom('accountDeletions').select('userId').execute()) {
      await app
        .write((change) => purge(change, userId))
        .catch((err: unknown) => app.log.error({ err, userId }, 'a purge failed, and is tried again within the hour'));
    }
  },
};

export async function deleteAccount(change: Change, userId: string): Promise<void> {
  await sql`
    insert into account_deletions (user_id, name, requested_at)
    select id, name, ${change.now} from users where id = ${userId} and deleted_at is null on conflict do nothing`.execute(
    change.tx,
  );
  await change.enqueue(purgeDeletedAccounts, {}, { key: purgeDeletedAccounts.name });
  await shutOut(change, userId);
}
