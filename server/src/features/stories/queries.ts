import type { Query, Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { Story } from '@classroom/contract/stories';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { alphabetical, pageOf, past } from '../../platform/database/paging';
import { notFound } from '../../platform/http/route';
import { childrenAmong } from '../accounts/children';
import { presentPhoto, type StoredPhoto } from '../photos/links';

type StoryRow = Omit<Story, 'photos' | 'can'> & { photos: StoredPhoto[]; editable: boolean };

/** The posts whose ids `chosen` gives, newest first. `chosen` does the access check. */
async function loadStories(app: App, actor: Actor, chosen: RawBuilder<unknown>): Promise<Story[]> {
  const reacts = actor.role !== 'student';
  const reading = sql`from access.post_readers r where r.post_id = p.id and ${isActor('r', actor)}`;
  const { rows } = await sql<StoryRow>`
    select p.id, p.text, p.lang, p.posted_at, p.comments_open, p.edited_at is not null as edited,
      json_build_object('id', author.id, 'name', author.name) as author,
      (select coalesce(json_agg(json_build_object(
          'id', f.id, 'width', f.width, 'height', f.height, 'placeholder', f.placeholder, 'description', pp.description
        ) order by pp.position), '[]')
        from post_photos pp join photos f on f.id = pp.photo_id where pp.post_id = p.id) as photos,
      (select json_agg(json_build_object('id', c.id, 'name', c.name) order by ${alphabetical('c.name')})
        from classes c where c.id in (select r.class_id ${reading})) as classes,
      ${childrenAmong(sql`(select r.student_id ${reading})`)} as children,
      (select count(*) from likes l where l.post_id = p.id and ${reacts}) as like_count,
      (select bool_and(r.archived) ${reading}) as archived,
      exists (select from likes l where l.post_id = p.id and l.user_id = ${actor.userId}) as liked,
      (select count(distinct c.comment_id) from access.comment_readers c
        where c.post_id = p.id and ${isActor('c', actor)}) as comment_count,
      exists (select from access.post_editors e where e.post_id = p.id and ${isActor('e', actor)}) as editable
    from posts p join users author on author.id = p.author_id
    where p.id = any (array(${chosen}))
    order by p.posted_at desc, p.id desc
  `.execute(app.db);
  return rows.map((row) => ({
    ...row,
    photos: row.photos.map((photo) => presentPhoto(app, actor, photo)),
    can: { react: reacts, edit: row.editable },
  }));
}

export async function accessStory(app: App, actor: Actor, postId: string): Promise<Story> {
  const readable = sql`select r.post_id from access.post_readers r where r.post_id = ${postId} and ${isActor('r', actor)}`;
  const [story] = await loadStories(app, actor, readable);
  if (!story) throw notFound();
  return story;
}

/** Takes a page's worth from each class and merges them, so the cost does not grow with a class's history. */
export async function feedPage(
  app: App,
  actor: Actor,
  query: Query<'GET /api/stories'>,
): Promise<Reply<'GET /api/stories'>> {
  const { classId, studentId, before } = query;
  let classes = app.db.selectFrom('access.classMembers as m').where(isActor('m', actor)).select('m.classId').distinct();
  if (classId) classes = classes.where('m.classId', '=', classId);
  if (studentId) classes = classes.where('m.studentId', '=', studentId);

  const limit = sql.lit(pageSizes.feed + 1);
  const newest = sql`
    select a.post_id from ${classes} mine, lateral (
      select post_id, posted_at from post_audiences
      where class_id = mine.class_id and ${before ? past(before, '<', 'postedAt', 'postId') : sql`true`}
      order by posted_at desc, post_id desc limit ${limit}
    ) a
    group by a.posted_at, a.post_id order by a.posted_at desc, a.post_id desc limit ${limit}`;
  const stories = await loadStories(app, actor, newest);
  if (stories.length === 0 && (classId || studentId)) await classes.executeTakeFirstOrThrow(notFound);
  return pageOf(stories, pageSizes.feed, (story) => story.postedAt);
}
