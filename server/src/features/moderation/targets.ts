import type { ReportKind } from '@classroom/contract/moderation';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { hideMessage } from '../messages/hiding';
import { takeDown } from '../photoConsent/takeDown';
import { announceStory } from '../stories/posts';

interface Target {
  authorId: string;
  text: string;
  photoId: string | null;
  schoolId: string;
}

interface Kind {
  /** The thing if the actor can see it, with the id of its class or school as `place_id`. */
  find(actor: Actor, id: string): RawBuilder<unknown>;
  remove(change: Change, id: string, actor: Actor): Promise<void>;
}

const kinds: Record<ReportKind, Kind> = {
  message: {
    find: (actor, id) => sql`
      select m.sender_id as author_id, m.body as text, m.photo_id, coalesce(t.school_id, t.class_id) as place_id
      from messages m join threads t on t.id = m.thread_id join access.thread_readers r on r.thread_id = t.id
      where m.id = ${id} and m.unsent_at is null and ${isActor('r', actor)}`,
    remove: hideMessage,
  },
  comment: {
    find: (actor, id) => sql`
      select c.author_id, c.text, null::uuid as photo_id, c.class_id as place_id
      from comments c join access.comment_readers r on r.comment_id = c.id where c.id = ${id} and ${isActor('r', actor)}`,
    async remove(change, id) {
      const gone = await change.tx.deleteFrom('comments').where('id', '=', id).returning('postId').executeTakeFirst();
      if (gone) announceStory(change, gone.postId);
    },
  },
  photo: {
    // A district-wide post's photo is filed under one school, but belongs to none.
    find: (actor, id) => sql`
      select p.owner_id as author_id, '' as text, p.id as photo_id, case when not exists (
        select from post_photos held join posts on posts.id = held.post_id where held.photo_id = p.id and posts.district_wide
      ) then split_part(p.folder, '/', 2)::uuid end as place_id
      from photos p join access.photo_viewers v on v.photo_id = ${id} and ${isActor('v', actor)} where p.id = ${id}`,
    remove: (change, id, actor) => takeDown(change, actor, id),
  },
};

/** Someone else's words or photo. What belongs to no one class goes to a school of the reporter's, best the author's too. */
export async function accessTarget(db: Db, actor: Actor, kind: ReportKind, id: string): Promise<Target> {
  if (actor.role === 'student') throw notFound();
  const { rows } = await sql<Target>`
    select t.author_id, t.text, t.photo_id, school.id as school_id from (${kinds[kind].find(actor, id)}) t, lateral (
      select school_id as id, 0 as rank from classes where id = t.place_id
      union all select id, 0 from schools where id = t.place_id
      union all
      select school_id, case when school_id in (select school_id from access.school_staff where user_id = t.author_id) then 1 else 2 end
      from (
        select school_id, user_id from access.known_parents union all select school_id, user_id from access.school_staff
      ) own where own.user_id = ${actor.userId}
    ) school
    where t.author_id <> ${actor.userId} and school.id is not null order by school.rank, school.id limit 1`.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}

export function removeTarget(change: Change, actor: Actor, kind: ReportKind, id: string): Promise<void> {
  return kinds[kind].remove(change, id, actor);
}
