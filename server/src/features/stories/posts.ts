import type { NewStory, StoryContent } from '@classroom/contract/stories';
import { sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { invalidField } from '../../platform/http/validation';
import { addToAlbum, findAlbumToEdit } from '../albums/albums';
import { releaseAttachments } from '../announcements/attachments';
import { accessClassesAsTeacher } from '../joining/access';
import { requireOwnPhotos } from '../photos/access';
import { discardUnheldPhotos } from '../photos/files';
import { writtenIn } from '../translation/writtenIn';
import type { Post } from './access';
import { storyPosted } from './notices';
import { keepOnTop } from './onTop';

function requireContent({ title, text, photos }: StoryContent & { title: string }): void {
  if (!title && !text && photos.length === 0) throw invalidField('text', 'required');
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

export interface NewPost extends StoryContent {
  id: string;
  title?: string;
  pinned?: boolean;
  urgent?: boolean;
  districtWide?: boolean;
}

/** The caller has checked the audience. A repeat stores and answers nothing. */
export async function storePost(
  change: Change,
  actor: Actor,
  { id, title = '', text, photos, commentsOpen = false, pinned = false, urgent = false, districtWide = false }: NewPost,
  { classIds, schoolIds = [] }: { classIds: string[]; schoolIds?: string[] },
): Promise<{ author: string } | undefined> {
  const { tx, now } = change;
  requireContent({ title, text, photos });
  const lang = writtenIn(`${title}\n${text}`, actor.userId);
  const { rows } = await sql<{ author: string }>`
    with post as (
      insert into posts (id, author_id, title, text, lang, comments_open, pinned, urgent, district_wide, posted_at)
      values (${id}, ${actor.userId}, ${title}, ${text}, ${lang}, ${commentsOpen}, ${pinned}, ${urgent}, ${districtWide}, ${now})
      on conflict do nothing returning *
    ), to_classes as (
      insert into post_audiences (post_id, class_id, posted_at, for_adults)
      select id, unnest(${classIds}::uuid[]), posted_at, title <> '' from post
    ), to_schools as (
      insert into post_schools (post_id, school_id, posted_at) select id, unnest(${schoolIds}::uuid[]), posted_at from post
    )
    select u.name as author from post join users u on u.id = post.author_id`.execute(tx);
  if (!rows[0]) return undefined;

  if (pinned || urgent) await keepOnTop(tx, id);
  if (photos.length > 0) await setPhotos(change, actor, id, photos);
  announceStory(change, id);
  return rows[0];
}

export async function createStory(change: Change, actor: Actor, story: NewStory & { id: string }): Promise<void> {
  const { tx } = change;
  const { id, photos } = story;
  const classIds = [...new Set(story.classIds)];
  await accessClassesAsTeacher(tx, actor, classIds);
  const stored = await storePost(change, actor, story, { classIds });
  if (!stored) return;
  // An album that was deleted while the story waited in a queue must not stop the story.
  const album = story.albumId && (await findAlbumToEdit(tx, actor, story.albumId));
  if (album && classIds.includes(album.classId)) await addToAlbum(change, actor, album, photos);
  await change.notify(storyPosted, {
    audience: { kind: 'post_parents', id },
    link: { type: 'story', id },
    params: stored,
    actorId: actor.userId,
  });
}

export async function editPost(
  change: Change,
  actor: Actor,
  post: Post,
  content: StoryContent & { title?: string },
): Promise<void> {
  const { text, photos, commentsOpen = post.commentsOpen } = content;
  // A story stays a story.
  const title = post.title && (content.title ?? post.title);
  requireContent({ title, text, photos });
  const lang = writtenIn(`${title}\n${text}`, actor.userId);
  const reworded = (text !== post.text || title !== post.title) && { title, text, lang, editedAt: change.now };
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
  await tx.deleteFrom('postViews').where('postId', '=', id).execute();
  await tx.deleteFrom('asks').where('postId', '=', id).execute();
  await releaseAttachments(tx, [id]);
  const schools = await tx.deleteFrom('postSchools').where('postId', '=', id).returning('schoolId').execute();
  for (const { schoolId } of schools) announce({ kind: 'school', id: schoolId }, { channel: 'stories', storyId: id });
  await tx
    .updateTable('posts')
    .set({ title: '', text: '', pinned: false, urgent: false })
    .where('id', '=', id)
    .execute();
  const audiences = await tx.deleteFrom('postAudiences').where('postId', '=', id).returning('classId').execute();
  for (const { classId } of audiences) announce({ kind: 'class', id: classId }, { channel: 'stories', storyId: id });
}
