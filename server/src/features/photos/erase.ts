import { type RawBuilder, sql } from 'kysely';
import type { Change } from '../../platform/change';
import { deleteWithDependents } from '../../platform/database/dependents';
import { type PhotoPlace, removePhotoFiles } from './files';

/** Takes photos out of whatever holds them, and off the disk. The story, message or item itself stays. */
export async function erasePhotos({ tx, announce, enqueue }: Change, which: RawBuilder<unknown>): Promise<void> {
  const { rows: photos } = await sql<PhotoPlace>`select id, folder from photos where ${which}`.execute(tx);
  if (photos.length === 0) return;
  const ids = photos.map(({ id }) => id);
  const isErased = sql<boolean>`photo_id = any (${ids}::uuid[])`;

  for (const { postId } of await tx.selectFrom('postPhotos').select('postId').distinct().where(isErased).execute())
    announce({ kind: 'post', id: postId }, { channel: 'stories', storyId: postId });
  await tx.updateTable('messages').set({ photoId: null }).where(isErased).execute();
  await tx.updateTable('wishlistItems').set({ photoId: null }).where(isErased).execute();
  await deleteWithDependents(tx, 'photos', ids);
  await enqueue(removePhotoFiles, { photos });
}
