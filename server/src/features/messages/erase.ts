import { type RawBuilder, sql } from 'kysely';
import type { Change } from '../../platform/change';
import { discardUnheldPhotos } from '../photos/files';

/** Empties messages for good. The rows stay, as a thread's numbers have no gaps, and devices blank them as unsent. */
export async function eraseMessages(change: Change, which: RawBuilder<unknown>): Promise<void> {
  const { rows } = await sql<{ threadId: string; photoIds: string[] }>`
    with erased as (
      update messages m set body = '', photo_id = null, unsent_at = coalesce(m.unsent_at, ${change.now})
      from (select id, photo_id from messages where (${which}) and (body <> '' or photo_id is not null)) held
      where m.id = held.id returning m.thread_id, held.photo_id
    )
    select thread_id, array_remove(array_agg(photo_id::text), null) as photo_ids from erased group by thread_id`.execute(
    change.tx,
  );
  for (const { threadId } of rows)
    change.announce({ kind: 'thread', id: threadId }, { channel: 'threads', threadId, unsent: true });
  await discardUnheldPhotos(
    change,
    rows.flatMap((row) => row.photoIds),
  );
}
