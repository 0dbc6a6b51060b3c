import { sql } from 'kysely';
import { DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';

/** How long an urgent alert stays above the feed. */
export const URGENT_FOR = DAY;

/** Copies to each of a post's places how long it stays on top, so that a feed finds those posts by a small index. */
export async function keepOnTop(tx: Db, postId: string): Promise<void> {
  for (const table of ['post_audiences', 'post_schools']) {
    await sql`
      update ${sql.table(table)} set on_top_until = (
        select case when pinned then 'infinity' when urgent then posted_at + ${`${URGENT_FOR} milliseconds`}::interval end
        from posts where id = ${postId}
      ) where post_id = ${postId}`.execute(tx);
  }
}
