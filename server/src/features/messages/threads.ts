import type { Query, Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { InboxFilter, Thread } from '@classroom/contract/messages';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { pageOf, past } from '../../platform/database/paging';
import { notFound } from '../../platform/http/route';
import { childrenAmong } from '../accounts/children';
import { mayRead, readableThreadIds, sideOf } from './access';
import { contactOf } from './contacts';

const PREVIEW_LENGTH = 140;
/** A badge says "99+" beyond this, so counting further would only cost time. */
const MOST_COUNTED = 100;

/** The other side's messages in thread `t` beyond the actor's read mark. */
function unreadIn(actor: Actor): RawBuilder<number> {
  return sql`(select count(*) from (
    select from messages m
    where m.thread_id = t.id and m.seq > ${sql.ref(`t.${sideOf(actor).mine}`)} and m.unsent_at is null
      and (m.sender_id = t.parent_id) = ${actor.role !== 'parent'}
    limit ${sql.lit(MOST_COUNTED)}
  ) unread)`;
}

/** Someone who has left the office no longer holds its threads. */
export const assigneeId: RawBuilder<string | null> = sql`(
  select r.user_id from access.thread_readers r where r.thread_id = t.id and r.user_id = t.assignee_id limit 1
)`;

const schoolAsContact = sql`(
  select json_build_object('id', s.id, 'name', s.name, 'language', 'en', 'class_names', json_build_array(), 'children',
    ${childrenAmong(sql`(select f.student_id from access.school_families f where f.user_id = t.parent_id and f.school_id = s.id)`)})
  from schools s where s.id = t.school_id)`;

const desk = sql`case when t.school_id is not null then json_build_object(
  'done', t.done, 'assignee', (select json_build_object('id', id, 'name', name) from users where id = ${assigneeId})) end`;

const workingHours = sql`(
  select json_build_object('days', h.days, 'starts', h.starts, 'ends', h.ends, 'time_zone', s.time_zone)
  from working_hours h, classes c join schools s on s.id = c.school_id where h.user_id = t.teacher_id and c.id = t.class_id)`;

/** The threads whose ids `chosen` gives, latest first. `chosen` does the access check. */
export async function loadThreads(db: Db, actor: Actor, chosen: RawBuilder<unknown>): Promise<Thread[]> {
  const side = sideOf(actor);
  const isParent = actor.role === 'parent';
  const { rows } = await sql<Thread>`
    select t.id, case when t.school_id is null then 'direct' else 'office' end as kind,
      t.last_seq, ${sql.ref(`t.${side.mine}`)} as read_seq, ${sql.ref(`t.${side.theirs}`)} as other_read_seq,
      case when other.id is null then ${schoolAsContact} else ${contactOf(actor)} end as other,
      ${unreadIn(actor)} as unread,
      (select json_build_object(
          'mine', m.sender_id = ${actor.userId}, 'sender_name', sender.name, 'from_family', m.sender_id = t.parent_id,
          'id', m.id, 'lang', m.lang, 'preview', case when m.unsent_at is null then left(m.body, ${sql.lit(PREVIEW_LENGTH)}) else '' end,
          'has_photo', m.photo_id is not null and m.unsent_at is null, 'unsent', m.unsent_at is not null, 'sent_at', m.sent_at
        ) from messages m join users sender on sender.id = m.sender_id where m.thread_id = t.id and m.seq = t.last_seq) as last,
      ${isParent ? sql`null` : desk} as desk,
      ${isParent ? workingHours : sql`null`} as working_hours,
      json_build_object('write', exists (select from access.open_threads o where o.thread_id = t.id)) as can
    from threads t left join users other on other.id = ${sql.ref(`t.${side.other}`)}
    where t.id = any (array(${chosen}))
    order by t.last_message_at desc, t.id desc
  `.execute(db);
  return rows;
}

export async function describeThread(db: Db, actor: Actor, threadId: string): Promise<Thread> {
  const [thread] = await loadThreads(db, actor, sql`select ${threadId}::uuid where ${mayRead(actor, threadId)}`);
  if (!thread) throw notFound();
  return thread;
}

function passes(actor: Actor, filter: InboxFilter | undefined): RawBuilder<unknown> {
  if (!filter || actor.role === 'parent') return sql`true`;
  const open = sql`not t.done`;
  return {
    open,
    done: sql`t.done`,
    mine: sql`${open} and t.assignee_id = ${actor.userId}`,
    unassigned: sql`${open} and ${assigneeId} is null`,
  }[filter];
}

export async function inboxPage(
  db: Db,
  actor: Actor,
  { before, filter }: Query<'GET /api/threads'>,
): Promise<Reply<'GET /api/threads'>> {
  const latest = sql`
    select t.id from threads t
    where t.id in ${readableThreadIds(actor)} and t.last_seq > 0 and ${passes(actor, filter)}
      and ${before ? past(before, '<', 't.lastMessageAt', 't.id') : sql`true`}
    order by t.last_message_at desc, t.id desc limit ${sql.lit(pageSizes.threads + 1)}`;
  return pageOf(await loadThreads(db, actor, latest), pageSizes.threads, (thread) => thread.last?.sentAt ?? '');
}

export async function unreadTotal(db: Db, actor: Actor): Promise<number> {
  const { rows } = await sql<{ unread: number }>`
    select coalesce(sum(${unreadIn(actor)}), 0)::int as unread from threads t
    where t.id in ${readableThreadIds(actor)} and t.last_seq > ${sql.ref(`t.${sideOf(actor).mine}`)}
  `.execute(db);
  return rows[0]?.unread ?? 0;
}

export async function openOfficeThread(db: Db, parentId: string, schoolId: string): Promise<string> {
  const { id } = await db
    .insertInto('threads')
    .values({ parentId, schoolId })
    .onConflict((conflict) => conflict.columns(['parentId', 'schoolId']).doUpdateSet({ schoolId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Each of the actor's contacts `k` once, with a class that the two share. */
export function contactsWhere(
  db: Db,
  actor: Actor,
  which: RawBuilder<boolean>,
): Promise<{ otherId: string; classId: string; schoolId: string }[]> {
  return db
    .selectFrom('access.contacts as k')
    .innerJoin('classes as c', 'c.id', 'k.classId')
    .where(isActor('k', actor))
    .where(which)
    .distinctOn('k.otherId')
    .select(['k.otherId', 'k.classId', 'c.schoolId'])
    .orderBy('k.otherId')
    .orderBy('c.schoolId')
    .execute();
}

/** The threads between a parent or a teacher and some of their contacts. */
export async function openTeacherThreads(
  db: Db,
  actor: Actor,
  contacts: { otherId: string; classId: string }[],
): Promise<{ threadId: string; otherId: string }[]> {
  const [own, other] = actor.role === 'parent' ? [sql`parent_id`, sql`teacher_id`] : [sql`teacher_id`, sql`parent_id`];
  const { rows } = await sql<{ threadId: string; otherId: string }>`
    insert into threads (${own}, ${other}, class_id)
    select ${actor.userId}, * from json_to_recordset(${JSON.stringify(contacts)}::json) k ("otherId" uuid, "classId" uuid)
    on conflict (parent_id, teacher_id) do update set class_id = excluded.class_id
    returning id as thread_id, ${other} as other_id
  `.execute(db);
  return rows;
}

export async function openThreadWith(db: Db, actor: Actor, otherId: string): Promise<string> {
  const contacts = await contactsWhere(db, actor, sql`k.other_id = ${otherId}`);
  const atDesk = actor.role !== 'parent' && actor.role !== 'teacher';
  if (atDesk && contacts[0]) return openOfficeThread(db, otherId, contacts[0].schoolId);
  const [opened] = await openTeacherThreads(db, actor, contacts);
  if (!opened) throw notFound();
  return opened.threadId;
}
