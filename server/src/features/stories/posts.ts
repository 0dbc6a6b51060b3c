import type { StoryContent } from '@classroom/contract/stories';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { invalidField } from '../../platform/http/validation';
import { loadUser } from '../accounts/users';
import { addToAlbum, findAlbumToEdit } from '../albums/albums';
import { accessClassAsTeacher } from '../joining/access';
import { requireOwnPhotos } from '../photos/access';
import { discardUnheldPhotos } from '../photos/files';
import { writtenIn } from '../translation/writtenIn';
import type { Post } from './access';
import { storyPosted } from './notices';

function requireContent({ text, photos }: StoryContent): void {
  if (!text && photos.length === 0) throw invalidField('text', 'required');
  if (new Set(photos.map((photo) => photo.id)).size < photos.length) throw invalidField('photos');
}

/** Photos already in the post may stay, whoever uploaded them. New ones must be the actor's own. */
async function setPhotos(change: Change, actor: Actor, postId: string, photos: StoryContent['photos']): Promise<void> {
  const { tx } = change;
  const removed = await tx.deleteFrom('postPhotos').where('postId', '=', postId).returning('photoId').execute();
  const before = removed.map((photo) => photo.photoId);
  await requireOwnPhotos(
    tx,
    actor,
    photos.map((photo) => photo.id).filter((id) => !before.includes(id)),
  );
  if (photos.length > 0) {
    const rows = photos.map(({ id, description = '' }, position) => ({ postId, photoId: id, position, description }));
    await tx.insertInto('postPhotos').values(rows).execute();
  }
  await discardUnheldPhotos(change, before);
}

export function announceStory({ announce }: Change, storyId: string): void {
  announce({ kind: 'post', id: storyId }, { channel: 'stories', storyId });
}

export async function createPost(
  change: Change,
  actor: Actor,
  story: StoryContent & { id: string; classIds: string[]; albumId?: string },
): Promise<void> {
  const { tx, now } = change;
  const { id, text, photos, commentsOpen = false } = story;
  requireContent(story);
  const classIds = [...new Set(story.classIds)];
  for (const classId of classIds) await accessClassAsTeacher(tx, actor, classId);

  const created = await tx
    .insertInto('posts')
    .values({ id, authorId: actor.userId, text, lang: writtenIn(text, actor.userId), commentsOpen, postedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return;

  await tx
    .insertInto('postAudiences')
    .values(classIds.map((classId) => ({ postId: id, classId, postedAt: now })))
    .execute();
  await setPhotos(change, actor, id, photos);
  // An album that was deleted while the story waited in a queue must not stop the story.
  const album = story.albumId && (await findAlbumToEdit(tx, actor, story.albumId));
  if (album && classIds.includes(album.classId)) await addToAlbum(change, actor, album, photos);
  announceStory(change, id);
  await change.notify(storyPosted, {
    audience: { kind: 'post_parents', id },
    link: { type: 'story', id },
    params: { author: (await loadUser(tx, actor.userId)).name },
    actorId: actor.userId,
  });
}

export async function editPost(change: Change, actor: Actor, post: Post, content: StoryContent): Promise<void> {
  const { text, photos, commentsOpen = post.commentsOpen } = content;
  requireContent(content);
  const reworded = text !== post.text && { text, lang: writtenIn(text, actor.userId), editedAt: change.now };
  await change.tx
    .updateTable('posts')
    .set({ commentsOpen, ...reworded })
    .where('id', '=', post.id)
    .execute();
  await setPhotos(change, actor, post.id, photos);
  announceStory(change, post.id);
}

export async function deletePost(change: Change, actor: Actor, { id }: Post): Promise<void> {
  const { tx, announce } = change;
  await setPhotos(change, actor, id, []);
  await tx.deleteFrom('likes').where('postId', '=', id).execute();
  await tx.deleteFrom('comments').where('postId', '=', id).execute();
  await tx.updateTable('posts').set({ text: '' }).where('id', '=', id).execute();
  const audiences = await tx.deleteFrom('postAudiences').where('postId', '=', id).returning('classId').execute();
  for (const { classId } of audiences) announce({ kind: 'class', id: classId }, { channel: 'stories', storyId: id });
}
