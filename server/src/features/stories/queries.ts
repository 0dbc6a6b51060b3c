import type { Query } from '@classroom/contract/api';
import type { ScopeQuery } from '@classroom/contract/fields';
import { pageSizes } from '@classroom/contract/limits';
import { isStaff, type Role, roles } from '@classroom/contract/roles';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor, type SqlViewer } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { after } from '../../platform/clock';
import { alphabetical, pageOf, readCursor } from '../../platform/database/paging';
import { isoInstant, lookUp } from '../../platform/database/prepared';
import { type Columns, sharedRead } from '../../platform/database/sharedRead';
import { type JsonText, notFound } from '../../platform/http/route';
import { childrenAmong } from '../accounts/children';
import { photoColumns, withPhotoLinks } from '../photos/links';
import { announcementPart } from './announcementPart';
import { URGENT_FOR } from './onTop';

const MOST_PINNED = 10;
const NEWEST = { instant: '9999-01-01T00:00:00Z', id: '00000000-0000-0000-0000-000000000000' };

interface StoryRow {
  id: string;
  postedAt: string;
  pinned: boolean;
  urgent: boolean;
  /** A `Story`, but for its photos' links. */
  json: string;
}

/** The chosen posts that the viewer may read, grouped by the classes and children that they come through. */
function readingGroups(viewer: SqlViewer, chosen: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select array_agg(post_id) as post_ids, class_ids, student_ids, archived,
      (select coalesce(json_agg(json_build_object('id', c.id, 'name', c.name) order by ${alphabetical('c.name')}), '[]')
        from classes c where c.id = any (class_ids)) as classes,
      ${childrenAmong(sql`(select unnest(student_ids))`)} as children
    from (
      select post_id, array_remove(array_agg(class_id), null) as class_ids, array_agg(student_id) as student_ids,
        bool_and(archived) as archived
      from access.post_readers r where r.post_id = any (array(${chosen})) and ${isActor('r', viewer)} group by post_id
    ) reading
    group by class_ids, student_ids, archived`;
}

/** Of the posts whose ids `chosen` gives, those that the viewer may read, newest first. */
function storiesAmong(viewer: SqlViewer, chosen: RawBuilder<unknown>): RawBuilder<StoryRow> {
  const [adult, staff] = [sql.lit(viewer.role !== 'student'), sql.lit(isStaff(viewer.role))];
  const editable = lookUp(sql`access.post_editors e where e.post_id = p.id and ${isActor('e', viewer)}`);
  return sql`
    with g as materialized (${readingGroups(viewer, chosen)})
    select p.id, story."postedAt", p.pinned, p.urgent, row_to_json(story)::text as json
    from g, unnest(g.post_ids) wanted (id), lateral (select * from posts where id = wanted.id limit 1) p,
      lateral (select row_to_json(u) as author from (select id, name from users where id = p.author_id) u limit 1) writer, lateral (
      select p.id, p.text, p.lang, ${isoInstant('p.postedAt')} as "postedAt", p.comments_open as "commentsOpen",
        p.edited_at is not null as edited, g.classes, g.children, g.archived, likes.*, writer.author,
        array(select row_to_json(photo) from post_photos pp, lateral (
          select ${photoColumns(sql`pp.description`)} from photos f where f.id = pp.photo_id
        ) photo where pp.post_id = p.id order by pp.position) as photos,
        ${announcementPart(viewer, sql`(select unnest(g.student_ids))`)} as announcement,
        ${lookUp(sql`post_views v where v.post_id = p.id and v.user_id = ${viewer.userId}`)} as seen,
        (select count(*) from comments c
          where c.post_id = p.id and access.shows_comment(c, ${viewer.userId}, ${sql.lit(viewer.role)}, g.class_ids)) as "commentCount",
        json_build_object('react', ${adult} and cardinality(g.class_ids) > 0, 'edit', ${staff} and ${editable}, 'oversee', ${staff}) as can
      from (
        select count(*) as "likeCount", coalesce(bool_or(l.user_id = ${viewer.userId}), false) as liked
        from likes l where l.post_id = p.id and ${adult}
      ) likes
    ) story
    order by p.posted_at desc, p.id desc`;
}

/** A statement for each role, since each reads by its own branch of the views. */
function storyReader<Name extends string>(
  types: Record<Name, string>,
  choose: (viewer: SqlViewer, values: Columns<Name>) => RawBuilder<unknown>,
): (app: App, actor: Actor, values: Partial<Record<Name, string>>) => Promise<StoryRow[]> {
  const readAs = (role: Role) =>
    sharedRead<Name | 'userId', StoryRow>({ ...types, userId: 'uuid' }, (values) => {
      const viewer = { userId: values.userId, role };
      return storiesAmong(viewer, choose(viewer, values));
    });
  const readers = new Map(roles.map((role) => [role, readAs(role)]));
  return async (app, { userId, role }, values) => (await readers.get(role)?.(app, { ...values, userId })) ?? [];
}

const readStory = storyReader({ postId: 'uuid' }, (_viewer, { postId }) => sql`select ${postId}`);

export async function accessStory(app: App, actor: Actor, postId: string): Promise<JsonText> {
  const [story] = await readStory(app, actor, { postId });
  if (!story) throw notFound();
  return withPhotoLinks(app, actor, story.json);
}

type Scope = Partial<Record<keyof ScopeQuery, unknown>>;

function classesOf(viewer: SqlViewer, { classId, studentId }: Scope): RawBuilder<unknown> {
  return sql`
    select distinct m.class_id from access.class_members m where ${isActor('m', viewer)}
      and coalesce(m.class_id = ${classId ?? null}::uuid, true)
      and (${studentId ?? null}::uuid is null or m.student_id = ${studentId ?? null}::uuid)`;
}

function schoolsOf(viewer: SqlViewer, { classId, studentId }: Scope): RawBuilder<unknown> {
  const all =
    viewer.role === 'parent'
      ? sql`access.school_families s where s.user_id = ${viewer.userId}`
      : sql`access.school_staff s where ${isActor('s', viewer)}`;
  return sql`
    select distinct s.school_id from ${all} and (coalesce(${classId}::uuid, ${studentId}::uuid) is null
      or s.school_id = any (array(select (select school_id from classes where id = class_id) from my_classes)))`;
}

const FEED_REQUEST = { classId: 'uuid', studentId: 'uuid', instant: 'timestamptz', id: 'uuid', now: 'timestamptz' };

/** Takes a page's worth from each class and school and merges them, so the cost does not grow with their history. */
const readFeed = storyReader(FEED_REQUEST, (viewer, values) => {
  const newest = (among: RawBuilder<unknown>, most: number): RawBuilder<unknown> => {
    const first = sql`order by posted_at desc, post_id desc limit ${sql.lit(most)}`;
    return sql`(select post_id from (
      select a.* from my_classes mine, lateral (select * from (
        select post_id, posted_at from post_audiences
        where class_id = mine.class_id and ${viewer.role === 'student' ? sql`not for_adults` : sql`true`} and ${among}
      ) a ${first}) a
      union
      select a.* from my_schools mine, lateral (select * from (
        select post_id, posted_at from post_schools where school_id = mine.school_id and ${among}
      ) a ${first}) a
    ) posts ${first})`;
  };
  // Without the offset, the planner may walk a class's whole history by date in search of these few.
  const onTop = sql`on_top_until > ${values.now} offset 0`;
  return sql`
    with my_classes as materialized (${classesOf(viewer, values)}), my_schools as materialized (${schoolsOf(viewer, values)})
    ${newest(sql`(posted_at, post_id) < (${values.instant}, ${values.id})`, pageSizes.feed + 1)}
    union all ${newest(onTop, MOST_PINNED)}`;
});

export async function feedPage(
  app: App,
  actor: Actor,
  { before, ...scope }: Query<'GET /api/stories'>,
): Promise<JsonText> {
  const now = app.clock.now();
  const loaded = await readFeed(app, actor, { ...scope, ...(before ? readCursor(before) : { ...NEWEST, now }) });
  if (loaded.length === 0 && (scope.classId || scope.studentId)) {
    if ((await classesOf(actor, scope).execute(app.db)).rows.length === 0) throw notFound();
  }
  const yesterday = after(now, -URGENT_FOR);
  const pinned = loaded.filter((story) => !before && (story.pinned || (story.urgent && story.postedAt > yesterday)));
  // An older pinned post sorts after a full page, so it is cut off with the rest.
  const { items, next } = pageOf(loaded, pageSizes.feed, (story) => story.postedAt);
  const list = (stories: StoryRow[]): string => `[${stories.map(({ json }) => json).join()}]`;
  return withPhotoLinks(app, actor, `{"items":${list(items)},"next":${JSON.stringify(next)},"pinned":${list(pinned)}}`);
}
