import type { Query, Reply } from '@classroom/contract/api';
import type { ScopeQuery } from '@classroom/contract/fields';
import { pageSizes } from '@classroom/contract/limits';
import { isStaff, type Role, roles } from '@classroom/contract/roles';
import type { Story } from '@classroom/contract/stories';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor, Viewer } from '../../platform/auth/tokens';
import { after } from '../../platform/clock';
import { alphabetical, pageOf, readCursor } from '../../platform/database/paging';
import { isoInstant, prepared } from '../../platform/database/prepared';
import { notFound } from '../../platform/http/route';
import { childrenAmong } from '../accounts/children';
import { presentPhoto, type StoredPhoto } from '../photos/links';
import { announcementPart } from './announcementPart';
import { URGENT_FOR } from './onTop';

const MOST_PINNED = 10;
const NEWEST = { instant: '9999-01-01T00:00:00Z', id: '00000000-0000-0000-0000-000000000000' };

type StoryRow = Omit<Story, 'photos' | 'can'> & { photos: StoredPhoto[]; editable: boolean };

/** Of the posts whose ids `chosen` gives, those that the viewer may read, newest first. */
function storiesAmong(viewer: Viewer, chosen: RawBuilder<unknown>): RawBuilder<unknown> {
  const reading = sql`from reading r where r.post_id = p.id`;
  const childIds = sql`(select r.student_id ${reading})`;
  const editable = sql`exists (select from access.post_editors e where e.post_id = p.id and ${isActor('e', viewer)})`;
  return sql`
    with reading as materialized (
      select * from access.post_readers r where r.post_id = any (array(${chosen})) and ${isActor('r', viewer)}
    ), named as materialized (
      select c.id, c.name, ${alphabetical('c.name')} as place from classes c where c.id = any (array(select class_id from reading))
    )
    select coalesce(json_agg(story), '[]') as stories from (
      select p.id, p.text, p.lang, ${isoInstant('p.postedAt')} as "postedAt", p.comments_open as "commentsOpen",
        p.edited_at is not null as edited,
        (select json_build_object('id', id, 'name', name) from users where id = p.author_id) as author,
        (select coalesce(json_agg(photo), '[]') from (
          select f.id, f.width, f.height, f.placeholder, pp.description
          from post_photos pp join photos f on f.id = pp.photo_id where pp.post_id = p.id order by pp.position
        ) photo) as photos,
        (select coalesce(json_agg(json_build_object('id', c.id, 'name', c.name) order by c.place), '[]')
          from named c where c.id = any (array(select r.class_id ${reading}))) as classes,
        ${childrenAmong(childIds)} as children,
        ${announcementPart(viewer, childIds)} as announcement,
        (select bool_and(r.archived) ${reading}) as archived,
        (select count(*) > 0 from post_views v where v.post_id = p.id and v.user_id = ${viewer.userId}) as seen,
        likes.*,
        case when (select true from comments where post_id = p.id limit 1) then (
          select count(distinct c.comment_id) from access.comment_readers c where c.post_id = p.id and ${isActor('c', viewer)}
        ) else 0 end as "commentCount",
        ${isStaff(viewer.role) ? editable : sql`false`} as editable
      from posts p, lateral (
        select count(*) as "likeCount", coalesce(bool_or(l.user_id = ${viewer.userId}), false) as liked
        from likes l where l.post_id = p.id and ${sql.lit(viewer.role !== 'student')}
      ) likes
      where p.id = any (array(select post_id from reading))
      order by p.posted_at desc, p.id desc
    ) story`;
}

/** A statement for each role, since each reads by its own branch of the views. */
function storyReader<Values extends object>(
  choose: (viewer: Viewer, values: Values) => RawBuilder<unknown>,
): (app: App, actor: Actor, values: Values) => Promise<Story[]> {
  const readAs = (role: Role) =>
    prepared<Values & Viewer, { stories: StoryRow[] }>((values) => {
      const viewer = { userId: values.userId, role };
      return storiesAmong(viewer, choose(viewer, values));
    });
  const readers = new Map(roles.map((role) => [role, readAs(role)]));
  return async (app, actor, values) => {
    const [row] = (await readers.get(actor.role)?.(app, { ...values, ...actor })) ?? [];
    return (row?.stories ?? []).map((story) => ({
      ...story,
      photos: story.photos.map((photo) => presentPhoto(app, actor, photo)),
      can: {
        react: actor.role !== 'student' && story.classes.length > 0,
        edit: story.editable,
        oversee: isStaff(actor.role),
      },
    }));
  };
}

const readStory = storyReader<{ postId: string }>((_viewer, { postId }) => sql`select ${postId}::uuid`);

export async function accessStory(app: App, actor: Actor, postId: string): Promise<Story> {
  const [story] = await readStory(app, actor, { postId });
  if (!story) throw notFound();
  return story;
}

function classesOf(viewer: Viewer, { classId, studentId }: ScopeQuery): RawBuilder<unknown> {
  return sql`
    select distinct m.class_id from access.class_members m where ${isActor('m', viewer)}
      and coalesce(m.class_id = ${classId ?? null}::uuid, true)
      and (${studentId ?? null}::uuid is null or m.student_id = ${studentId ?? null}::uuid)`;
}

function schoolsOf(viewer: Viewer, { classId, studentId }: ScopeQuery): RawBuilder<unknown> {
  const all =
    viewer.role === 'parent'
      ? sql`access.school_families s where s.user_id = ${viewer.userId}`
      : sql`access.school_staff s where ${isActor('s', viewer)}`;
  return sql`
    select distinct s.school_id from ${all} and (coalesce(${classId}::uuid, ${studentId}::uuid) is null
      or s.school_id = any (array(select (select school_id from classes where id = class_id) from my_classes)))`;
}

/** Takes a page's worth from each class and school and merges them, so the cost does not grow with their history. */
const readFeed = storyReader<ScopeQuery & { instant: string; id: string; now?: string }>((viewer, values) => {
  const newest = (among: RawBuilder<unknown>, most: number): RawBuilder<unknown> => sql`(
    select post_id from (
      select a.* from my_classes mine, lateral (
        select post_id, posted_at from post_audiences
        where class_id = mine.class_id and ${among} and ${viewer.role === 'student' ? sql`not for_adults` : sql`true`}
        order by posted_at desc, post_id desc limit ${sql.lit(most)}
      ) a
      union
      select a.* from my_schools mine, lateral (
        select post_id, posted_at from post_schools where school_id = mine.school_id and ${among}
        order by posted_at desc, post_id desc limit ${sql.lit(most)}
      ) a
    ) posts order by posted_at desc, post_id desc limit ${sql.lit(most)})`;
  const onTop = sql`on_top_until > ${values.now}`;
  return sql`
    with my_classes as materialized (${classesOf(viewer, values)}), my_schools as materialized (${schoolsOf(viewer, values)})
    ${newest(sql`(posted_at, post_id) < (${values.instant}::timestamptz, ${values.id}::uuid)`, pageSizes.feed + 1)}
    union all ${newest(onTop, MOST_PINNED)}`;
});

export async function feedPage(
  app: App,
  actor: Actor,
  { before, ...scope }: Query<'GET /api/stories'>,
): Promise<Reply<'GET /api/stories'>> {
  const now = app.clock.now();
  const loaded = await readFeed(app, actor, { ...scope, ...(before ? readCursor(before) : { ...NEWEST, now }) });
  if (loaded.length === 0 && (scope.classId || scope.studentId)) {
    if ((await classesOf(actor, scope).execute(app.db)).rows.length === 0) throw notFound();
  }
  const yesterday = after(now, -URGENT_FOR);
  const pinned = loaded.filter(
    ({ announcement, postedAt }) => !before && (announcement?.pinned || (announcement?.urgent && postedAt > yesterday)),
  );
  // An older pinned post sorts after a full page, so it is cut off with the rest.
  return { ...pageOf(loaded, pageSizes.feed, (story) => story.postedAt), pinned };
}
