import { sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';

/** Tells these children's teachers. A whole school's thousands of views would flood its principal, whose screens read on opening. */
export async function announceReach({ tx, announce }: Change, storyId: string, studentIds: string[]): Promise<void> {
  const classes = await tx
    .selectFrom('access.postChildren')
    .select('classId')
    .distinct()
    .where('postId', '=', storyId)
    .where('studentId', 'in', studentIds)
    .execute();
  for (const { classId } of classes) announce({ kind: 'class_teachers', id: classId }, { channel: 'reach', storyId });
}

/** Answers with the posts that this parent had not seen before, and the classes through which they read them. */
export async function markSeen(
  { tx }: Change,
  actor: Actor,
  postIds: string[],
): Promise<{ postId: string; classId: string }[]> {
  const { rows } = await sql<{ postId: string; classId: string }>`
    with readable as (
      select r.post_id, r.class_id from access.post_readers r where r.post_id = any (${postIds}::uuid[]) and ${isActor('r', actor)}
    ), added as (
      insert into post_views (post_id, user_id) select distinct post_id, ${actor.userId}::uuid from readable order by 1
      on conflict do nothing returning post_id
    )
    select distinct r.post_id, r.class_id from readable r join added a on a.post_id = r.post_id where r.class_id is not null`.execute(
    tx,
  );
  return rows;
}
