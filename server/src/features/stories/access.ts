import { ApiError } from '@classroom/contract/errors';
import type { Selectable } from 'kysely';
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
