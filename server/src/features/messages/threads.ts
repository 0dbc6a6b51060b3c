import type { Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { Thread } from '@classroom/contract/messages';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { pageOf, past } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/http/route';
import { contactOf } from './contacts';

const PREVIEW_LENGTH = 140;
/** A badge says "99+" beyond this, so counting further would only cost time. */
const MOST_COUNTED = 100;

type ReadColumn = 'parentReadSeq' | 'staffReadSeq';

/** A thread has a family's side and a school's side, each with its own read mark. */
export function sideOf({ role }: Actor): { mine: ReadColumn; theirs: ReadColumn; other: 'teacherId' | 'parentId' } {
  return role === 'parent'
    ? { mine: 'parentReadSeq', theirs: 'staffReadSeq', other: 'teacherId' }
    : { mine: 'staffReadSeq', theirs: 'parentReadSeq', other: 'parentId' };
}

export function readableThreadIds(actor: Actor): RawBuilder<string> {
  return sql`(select r.thread_id from access.thread_readers r where ${isActor('r', actor)})`;
}

/** Whether the actor may read one thread, at a cost that does not depend on how many they have. */
export function mayRead(actor: Actor, threadId: string): RawBuilder<boolean> {
  return sql`exists (select from access.thread_readers r where r.thread_id = ${threadId} and ${isActor('r', actor)})`;
}

export function accessThread(db: Db, actor: Actor, threadId: string): Promise<Selectable<Tables['threads']>> {
  return db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .where(mayRead(actor, threadId))
    .executeTakeFirstOrThrow(notFound);
}

/** The other side's messages in thread `t` beyond the actor's read mark. */
function unreadIn(actor: Actor): RawBuilder<number> {
  return sql`(select count(*) from (
    select from messages m
    where m.thread_id = t.id and m.seq > ${sql.ref(`t.${sideOf(actor).mine}`)}
      and (m.sender_id = t.parent_id) = ${actor.role !== 'parent'}
    limit ${sql.lit(MOST_COUNTED)}
  ) unread)`;
}

/** The threads whose ids `chosen` gives, latest first. `chosen` does the access check. */
async function loadThreads(db: Db, actor: Actor, chosen: RawBuilder<unknown>): Promise<Thread[]> {
  const side = sideOf(actor);
  const { rows } = await sql<Thread>`
    select t.id, t.last_seq, ${sql.ref(`t.${side.mine}`)} as read_seq, ${sql.ref(`t.${side.theirs}`)} as other_read_seq,
      ${contactOf(actor)} as other,
      ${unreadIn(actor)} as unread,
      (select json_build_object(
          'mine', m.sender_id = ${actor.userId}, 'preview', left(m.body, ${sql.lit(PREVIEW_LENGTH)}),
          'has_photo', m.photo_id is not null, 'sent_at', m.sent_at
        ) from messages m where m.thread_id = t.id and m.seq = t.last_seq) as last,
      json_build_object('write', exists (select from access.open_threads o where o.thread_id = t.id)) as can
    from threads t join users other on other.id = ${sql.ref(`t.${side.other}`)}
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

export async function inboxPage(db: Db, actor: Actor, before: string | undefined): Promise<Reply<'GET /api/threads'>> {
  const latest = sql`
    select id from threads
    where id in ${readableThreadIds(actor)} and last_seq > 0 and ${before ? past(before, '<', 'lastMessageAt', 'id') : sql`true`}
    order by last_message_at desc, id desc limit ${sql.lit(pageSizes.threads + 1)}`;
  return pageOf(await loadThreads(db, actor, latest), pageSizes.threads, (thread) => thread.last?.sentAt ?? '');
}

export async function unreadTotal(db: Db, actor: Actor): Promise<number> {
  const { rows } = await sql<{ unread: number }>`
    select coalesce(sum(${unreadIn(actor)}), 0)::int as unread from threads t
    where t.id in ${readableThreadIds(actor)} and t.last_seq > ${sql.ref(`t.${sideOf(actor).mine}`)}
  `.execute(db);
  return rows[0]?.unread ?? 0;
}

export async function openThreadWith(db: Db, actor: Actor, otherId: string): Promise<string> {
  const { classId } = await db
    .selectFrom('access.contacts as c')
    .where(isActor('c', actor))
    .where('c.otherId', '=', otherId)
    .select('c.classId')
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
  const [parentId, teacherId] = actor.role === 'parent' ? [actor.userId, otherId] : [otherId, actor.userId];
  const { id } = await db
    .insertInto('threads')
    .values({ parentId, teacherId, classId })
    .onConflict((conflict) => conflict.columns(['parentId', 'teacherId']).doUpdateSet({ classId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
