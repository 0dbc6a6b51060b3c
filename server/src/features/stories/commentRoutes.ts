import { pageSizes } from '@classroom/contract/limits';
import type { Comment } from '@classroom/contract/stories';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { audit } from '../../platform/audit';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { pageOf, past } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { notFound, type Route, route } from '../../platform/http/route';
import { writtenIn } from '../translation/writtenIn';
import { accessPostAsAdult, accessPostToReact, type Post } from './access';
import { commentAdded } from './notices';
import { announceStory } from './posts';

type CommentRow = Selectable<Tables['comments']> & { authorName: string };
type Reach = Pick<CommentRow, 'classId' | 'privateTo' | 'replyToId'>;

function readableComments(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'comments' | 'users', CommentRow> {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('access.commentReaders as r')
          .select('r.commentId')
          .whereRef('r.commentId', '=', 'comments.id')
          .where(isActor('r', actor)),
      ),
    )
    .selectAll('comments')
    .select('users.name as authorName');
}

function accessComment(db: Db, actor: Actor, commentId: string): Promise<CommentRow> {
  return readableComments(db, actor).where('comments.id', '=', commentId).executeTakeFirstOrThrow(notFound);
}

function presentComment(actor: Actor, comment: CommentRow): Comment {
  const { id, text, lang, createdAt, fromTeacher, replyToId } = comment;
  const mine = comment.authorId === actor.userId;
  const teaches = actor.role === 'teacher';
  return {
    id,
    text,
    lang,
    createdAt,
    fromTeacher,
    replyToId,
    mine,
    authorName: mine || teaches || fromTeacher ? comment.authorName : null,
    private: comment.privateTo !== null,
    can: { reply: teaches && !fromTeacher, delete: mine || teaches },
  };
}

async function reachOf(
  db: Db,
  actor: Actor,
  post: Post & { classId: string },
  replyToId: string | undefined,
): Promise<Reach> {
  if (replyToId) {
    const answered = await accessComment(db, actor, replyToId);
    if (answered.postId !== post.id || !presentComment(actor, answered).can.reply) throw notFound();
    return { classId: answered.classId, privateTo: answered.privateTo, replyToId };
  }
  if (actor.role === 'teacher') return { classId: null, privateTo: null, replyToId: null };
  return { classId: post.classId, privateTo: post.commentsOpen ? null : actor.userId, replyToId: null };
}

/** A family's comment is news for the teachers, and a teacher's reply for the family that it answers. */
async function tellOf(change: Change, actor: Actor, comment: CommentRow): Promise<void> {
  const { id, postId, fromTeacher, replyToId, authorName } = comment;
  change.announce({ kind: 'comment', id }, { channel: 'stories', storyId: postId });
  const notice = {
    link: { type: 'story', id: postId },
    params: { author: authorName },
    actorId: actor.userId,
  } as const;
  if (!fromTeacher) await change.notify(commentAdded, { ...notice, audience: { kind: 'comment_teachers', id } });
  else if (replyToId)
    await change.notify(commentAdded, { ...notice, audience: { kind: 'comment_author', id: replyToId } });
}

export const commentRoutes: Route[] = [
  route('GET /api/stories/:storyId/comments', async ({ app: { db }, actor, params, query }) => {
    const post = await accessPostAsAdult(db, actor, params.storyId);
    let comments = readableComments(db, actor).where('comments.postId', '=', post.id);
    if (query.after) comments = comments.where(past(query.after, '>', 'comments.createdAt', 'comments.id'));
    const rows = await comments
      .orderBy('comments.createdAt')
      .orderBy('comments.id')
      .limit(pageSizes.comments + 1)
      .execute();
    return pageOf(
      rows.map((row) => presentComment(actor, row)),
      pageSizes.comments,
      (comment) => comment.createdAt,
    );
  }),

  route('POST /api/stories/:storyId/comments', ({ app, actor, params, body: { id, text, replyToId } }) =>
    app.write(async (change) => {
      const { tx, now } = change;
      const post = await accessPostToReact(tx, actor, params.storyId);
      const reach = await reachOf(tx, actor, post, replyToId);
      const created = await tx
        .insertInto('comments')
        .values({
          id,
          text,
          lang: writtenIn(text, actor.userId),
          ...reach,
          postId: post.id,
          authorId: actor.userId,
          fromTeacher: actor.role === 'teacher',
          createdAt: now,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      const comment = await accessComment(tx, actor, id);
      if (created) await tellOf(change, actor, comment);
      return presentComment(actor, comment);
    }),
  ),

  route('DELETE /api/comments/:commentId', ({ app, actor, params }) =>
    app.write(async (change) => {
      const comment = await accessComment(change.tx, actor, params.commentId);
      if (!presentComment(actor, comment).can.delete) throw notFound();
      await change.tx.deleteFrom('comments').where('id', '=', comment.id).execute();
      announceStory(change, comment.postId);
      if (comment.authorId !== actor.userId)
        await audit(change, { actorId: actor.userId, action: 'comment_removed', subjectId: comment.authorId });
    }),
  ),
];
