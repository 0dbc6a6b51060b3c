import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { announceAccess, isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { hideMessage } from '../messages/hiding';
import { discardUnheldPhotos } from '../photos/files';
import { deletePost } from '../stories/posts';

/** Staff take down their own photos, and a teacher any that their classes show, also in a past year. A school's are its editors'. */
export async function photoOptions(
  db: Db,
  actor: Actor,
  photoId: string,
): Promise<{ takeDown: boolean; report: boolean }> {
  const { rows } = await sql<{ own: boolean; inClass: boolean }>`
    select p.owner_id = ${actor.userId} as own, exists (
      select from post_photos h join access.post_readers r on r.post_id = h.post_id
      where h.photo_id = p.id and ${isActor('r', actor)} and (p.owner_id = r.user_id or r.role = 'teacher' and r.class_id is not null and p.folder like 'classes/%')
      union all
      select from post_photos h join post_schools a on a.post_id = h.post_id join access.post_editors e on e.post_id = h.post_id
      where h.photo_id = p.id and ${isActor('e', actor)}
      union all
      select from access.teachers t where t.user_id = ${actor.userId} and ${actor.role === 'teacher'} and t.class_id in (
        select a.class_id from album_photos h join albums a on a.id = h.album_id where h.photo_id = p.id
        union all select class_id from wishlist_items where photo_id = p.id)
    ) as in_class
    from photos p
    where p.id = ${photoId} and exists (select from access.photo_viewers v where v.photo_id = ${photoId} and ${isActor('v', actor)})
  `.execute(db);
  const [photo] = rows;
  if (!photo || actor.role === 'student') throw notFound();
  return { takeDown: photo.inClass && actor.role !== 'parent', report: !photo.own };
}

/** A class's photo may show any child, so it must not live on in one family's record. A hold keeps it all the same. */
async function dropFromMessages({ tx }: Change, photoId: string): Promise<void> {
  await sql`
    update messages set photo_id = null
    where photo_id = ${photoId} and thread_id not in (select thread_id from access.held_threads) and exists (
      select from post_photos where photo_id = ${photoId}
      union all select from album_photos where photo_id = ${photoId}
      union all select from wishlist_items where photo_id = ${photoId})`.execute(tx);
}

/** A message that holds the photo is hidden with it. */
export async function takeDown(change: Change, actor: Actor, photoId: string): Promise<void> {
  const { tx } = change;
  // Holds back a story that would attach it meanwhile.
  if (!(await tx.selectFrom('photos').select('id').where('id', '=', photoId).forUpdate().executeTakeFirst())) return;
  const viewers = await tx
    .selectFrom('access.photoViewers')
    .select('userId')
    .distinct()
    .where('photoId', '=', photoId)
    .execute();

  for (const { id } of await tx.selectFrom('messages').select('id').where('photoId', '=', photoId).execute())
    await hideMessage(change, id);
  await dropFromMessages(change, photoId);
  await tx.deleteFrom('albumPhotos').where('photoId', '=', photoId).execute();
  await tx.updateTable('wishlistItems').set({ photoId: null }).where('photoId', '=', photoId).execute();
  const stories = await tx.deleteFrom('postPhotos').where('photoId', '=', photoId).returning('postId').execute();
  for (const { postId } of stories) {
    const emptied = await tx
      .selectFrom('posts')
      .selectAll()
      .where((eb) => eb.and({ id: postId, title: '', text: '' }))
      .where(sql<boolean>`not exists (select from post_photos where post_id = ${postId})`)
      .executeTakeFirst();
    if (emptied) await deletePost(change, actor, emptied);
  }
  await discardUnheldPhotos(change, [photoId]);

  // Devices then drop the copy that they have cached.
  for (const { userId } of viewers) announceAccess(change, userId);
  await audit(change, { actorId: actor.userId, action: 'photo_taken_down', details: { photoId } });
}
