import { sql } from 'kysely';
import type { Change } from '../../platform/change';

/** Hides a message from both sides, and takes back its notification. It stays in the school's record. */
export async function hideMessage({ tx, now, announce }: Change, messageId: string): Promise<void> {
  const hidden = await tx
    .updateTable('messages')
    .set({ unsentAt: sql`coalesce(unsent_at, ${now})` })
    .where('id', '=', messageId)
    .returning('threadId')
    .executeTakeFirst();
  if (!hidden) return;
  const { threadId } = hidden;
  await tx
    .deleteFrom('notifications')
    .where('linkId', '=', threadId)
    .where(sql`params ->> 'messageId'`, '=', messageId)
    .execute();
  announce({ kind: 'thread', id: threadId }, { channel: 'threads', threadId, unsent: true });
  announce({ kind: 'thread', id: threadId }, { channel: 'notifications' });
}
