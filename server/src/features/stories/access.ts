import { ApiError } from '@classroom/contract/errors';
import { isStaff } from '@classroom/contract/roles';
import { type NotNull, type RawBuilder, type Selectable, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/http/route';

export type Post = Selectable<Tables['posts']>;

/** A post whose comments the actor may read, with the class through which they read it. */
export function accessPostAsAdult(
  db: Db,
  actor: Actor,
  postId: string,
): Promise<Post & { classId: string; archived: boolean }> {
  return db
    .selectFrom('posts as p')
    .innerJoin('access.postReaders as r', 'r.postId', 'p.id')
    .where('p.id', '=', postId)
    .where(isActor('r', actor))
    .where('r.role', '!=', 'student')
    .selectAll('p')
    .select(['r.classId', 'r.archived'])
    .where('r.classId', 'is not', null)
    .$narrowType<{ classId: NotNull }>()
    .orderBy('r.archived')
    .orderBy('r.classId')
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
}

export async function accessPostToReact(db: Db, actor: Actor, postId: string): Promise<Post & { classId: string }> {
  const post = await accessPostAsAdult(db, actor, postId);
  if (post.archived) throw new ApiError('class_archived');
  return post;
}

/** Locked until commit. */
export function accessPostToEdit(tx: Db, actor: Actor, postId: string): Promise<Post> {
  return tx
    .selectFrom('posts')
    .where('id', '=', postId)
    .where('id', 'in', tx.selectFrom('access.postEditors as e').where(isActor('e', actor)).select('e.postId'))
    .selectAll()
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** A post that the actor reads as a member of staff, who may see how it fared in their own classes. */
export async function accessPostAsStaff(db: Db, actor: Actor, postId: string): Promise<Post> {
  if (!isStaff(actor.role)) throw notFound();
  const reader = db.selectFrom('access.postReaders as r').where('r.postId', '=', postId).where(isActor('r', actor));
  return db
    .selectFrom('posts')
    .where('id', '=', postId)
    .where((eb) => eb.exists(reader.select('r.postId')))
    .selectAll()
    .executeTakeFirstOrThrow(notFound);
}

/** The children whom a post concerns, in the classes whose rosters the actor may see: `student_id` and `class_id`. */
export function overseenChildren(actor: Actor, postId: string): RawBuilder<unknown> {
  return sql`(
    select c.student_id, c.class_id from access.post_children c
    where c.post_id = ${postId} and c.class_id in (select s.class_id from access.class_staff s where ${isActor('s', actor)})
  )`;
}
