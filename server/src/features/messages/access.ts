import { type RawBuilder, type Selectable, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { lookUp } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/http/route';

export type ThreadRow = Selectable<Tables['threads']>;
type ReadColumn = 'parentReadSeq' | 'staffReadSeq';

/** A thread has a family's side and a school's side, each with one read mark. An office shares its own. */
export function sideOf({ role }: Actor): { mine: ReadColumn; theirs: ReadColumn; other: 'teacherId' | 'parentId' } {
  return role === 'parent'
    ? { mine: 'parentReadSeq', theirs: 'staffReadSeq', other: 'teacherId' }
    : { mine: 'staffReadSeq', theirs: 'parentReadSeq', other: 'parentId' };
}

export function readableThreadIds(actor: Actor): RawBuilder<string> {
  return sql`(select r.thread_id from access.thread_readers r where ${isActor('r', actor)})`;
}

/** Whether someone may read one thread, at a cost that does not depend on how many they have. */
export function isReader(
  threadId: RawBuilder<unknown>,
  userId: RawBuilder<unknown>,
  role: RawBuilder<unknown>,
): RawBuilder<boolean> {
  return lookUp(
    sql`access.thread_readers r where r.thread_id = ${threadId} and r.user_id = ${userId} and r.role = ${role}`,
  );
}

export function mayRead({ userId, role }: Actor, threadId: string): RawBuilder<boolean> {
  return isReader(sql`${threadId}`, sql`${userId}`, sql.lit(role));
}

export function accessThread(db: Db, actor: Actor, threadId: string): Promise<ThreadRow> {
  return db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .where(mayRead(actor, threadId))
    .executeTakeFirstOrThrow(notFound);
}
