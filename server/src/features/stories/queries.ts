import type { Query, Reply } from '@classroom/contract/api';
import type { ScopeQuery } from '@classroom/contract/fields';
import { pageSizes } from '@classroom/contract/limits';
import { isStaff } from '@classroom/contract/roles';
import type { Story } from '@classroom/contract/stories';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { after, DAY } from '../../platform/clock';
import { alphabetical, pageOf, past } from '../../platform/database/paging';
import { notFound } from '../../platform/http/route';
import { childrenAmong } from '../accounts/children';
import { presentPhoto, type StoredPhoto } from '../photos/links';
import { announcementPart } from './announcementPart';

const MOST_PINNED = 10;

type StoryRow = Omit<Story, 'photos' | 'can'> & { photos: StoredPhoto[]; editable: boolean };

/** The posts whose ids `chosen` gives, newest first. `chosen` does the access check. */
async function loadStories(app: App, actor: Actor, chosen: RawBuilder<unknown>): Promise<Story[]> {
  const reacts = actor.role !== 'student';
  const reading = sql`from access.post_readers r where r.post_id = p.id and ${isActor('r', actor)}`;
  const childIds = sql`(select r.student_id ${reading})`;
  const { rows } = await sql<StoryRow>`
    select p.id, p.text, p.lang, p.posted_at, p.comments_open, p.edited_at is not null as edited,
      json_build_object('id', author.id, 'name', author.name) as author,
      (select coalesce(json_agg(json_build_object(
          'id', f.id, 'width', f.width, 'height', f.height, 'placeholder', f.placeholder, 'description', pp.description
        ) order by pp.position), '[]')
        from post_photos pp join photos f on f.id = pp.photo_id where pp.post_id = p.id) as photos,
      (select coalesce(json_agg(json_build_object('id', c.id, 'name', c.name) order by ${alphabetical('c.name')}), '[]')
        from classes c where c.id in (select r.class_id ${reading})) as classes,
      ${childrenAmong(childIds)} as children,
      ${announcementPart(actor, childIds)} as announcement,
      exists (select from post_views v where v.post_id = p.id and v.user_id = ${actor.userId}) as seen,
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
    can: { react: reacts && row.classes.length > 0, edit: row.editable, oversee: isStaff(actor.role) },
  }));
}

export async function accessStory(app: App, actor: Actor, postId: string): Promise<Story> {
  const readable = sql`select r.post_id from access.post_readers r where r.post_id = ${postId} and ${isActor('r', actor)}`;
  const [story] = await loadStories(app, actor, readable);
  if (!story) throw notFound();
  return story;
}

/** The classes and the schools whose posts make up a feed. */
function placesOf(
  { db }: App,
  actor: Actor,
  { classId, studentId }: ScopeQuery,
): { classes: SelectQueryBuilder<never, never, unknown>; schools: RawBuilder<unknown> } {
  let classes = db.selectFrom('access.classMembers as m').where(isActor('m', actor)).select('m.classId').distinct();
  if (classId) classes = classes.where('m.classId', '=', classId);
  if (studentId) classes = classes.where('m.studentId', '=', studentId);
  const all =
    actor.role === 'parent'
      ? sql`select school_id from access.school_families where user_id = ${actor.userId}`
      : sql`select s.school_id from access.school_staff s where ${isActor('s', actor)}`;
  const inScope =
    classId || studentId ? sql`school_id in (select school_id from classes where id in ${classes})` : sql`true`;
  return { classes, schools: sql`(select distinct school_id from (${all}) schools where ${inScope})` };
}

/** Takes a page's worth from each class and school and merges them, so the cost does not grow with their history. */
export async function feedPage(
  app: App,
  actor: Actor,
  query: Query<'GET /api/stories'>,
): Promise<Reply<'GET /api/stories'>> {
  const { classId, studentId, before } = query;
  const { classes, schools } = placesOf(app, actor, query);
  const newest = (among: RawBuilder<unknown>, most: number): RawBuilder<unknown> => sql`
    select post_id from (
      select a.* from ${classes} mine, lateral (
        select post_id, posted_at from post_audiences
        where class_id = mine.class_id and ${among} and not (for_adults and ${actor.role === 'student'})
        order by posted_at desc, post_id desc limit ${sql.lit(most)}
      ) a
      union
      select a.* from ${schools} mine, lateral (
        select post_id, posted_at from post_schools where school_id = mine.school_id and ${among}
        order by posted_at desc, post_id desc limit ${sql.lit(most)}
      ) a
    ) posts order by posted_at desc, post_id desc limit ${sql.lit(most)}`;

  const onPage = newest(before ? past(before, '<', 'postedAt', 'postId') : sql`true`, pageSizes.feed + 1);
  const yesterday = after(app.clock.now(), -DAY);
  const onTop = newest(
    sql`post_id = any (array(select id from posts where pinned or (urgent and posted_at > ${yesterday})))`,
    MOST_PINNED,
  );
  const loaded = await loadStories(app, actor, before ? onPage : sql`(${onPage}) union (${onTop})`);
  if (loaded.length === 0 && (classId || studentId)) await classes.executeTakeFirstOrThrow(notFound);
  const pinned = loaded.filter(
    ({ announcement, postedAt }) => !before && (announcement?.pinned || (announcement?.urgent && postedAt > yesterday)),
  );
  // An older pinned post sorts after a full page, so it is cut off with the rest.
  return { ...pageOf(loaded, pageSizes.feed, (story) => story.postedAt), pinned };
}
