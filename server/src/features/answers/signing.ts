import type { AskKind, Shown } from '@classroom/contract/answers';
import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { markTargetRead } from '../../platform/events/notifications';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { loadUser } from '../accounts/users';
import { announceReach, markSeen } from '../reach/views';
import { accessPostAsStaff, overseenChildren } from '../stories/access';
import { askOf, keepWording } from './wordings';

interface Answer {
  studentId: string;
  onPaper: boolean;
  allowed: boolean | null;
  replies: string[];
  signedName: string;
  wordingId: string;
}

async function store({ tx, now }: Change, { userId }: Actor, postId: string, answer: Answer): Promise<void> {
  const row = { ...answer, postId, userId, signedAt: now };
  await tx
    .insertInto('answers')
    .values(row)
    .onConflict((conflict) => conflict.columns(['postId', 'studentId', 'userId', 'onPaper']).doUpdateSet(row))
    .execute();
}

type Given = Shown & Partial<Pick<Answer, 'studentId' | 'allowed' | 'replies' | 'signedName'>>;

/** With no `studentId`, for each of the guardian's children whom the post concerns. */
export async function answerAsGuardian(
  app: App,
  actor: Actor,
  postId: string,
  kind: AskKind,
  given: Given,
): Promise<void> {
  const readIn = given.readIn && (await app.translators.targetFor(given.readIn));
  await app.write(async (change) => {
    const { tx } = change;
    const readers = await tx
      .selectFrom('access.postReaders as r')
      .where('r.postId', '=', postId)
      .where(isActor('r', actor))
      .where('r.role', '=', 'parent')
      .select(['r.studentId', 'r.archived'])
      .execute();
    const concerned = readers.filter(({ studentId }) => !given.studentId || studentId === given.studentId);
    if (concerned.length === 0) throw notFound();
    const studentIds = new Set(
      concerned.flatMap(({ studentId, archived }) => (studentId && !archived ? studentId : [])),
    );
    if (studentIds.size === 0) throw new ApiError('class_archived');

    // Locked, so that no edit comes between the comparison and the signature.
    const post = await tx.selectFrom('posts').selectAll().where('id', '=', postId).forShare().executeTakeFirstOrThrow();
    const asked = await askOf(tx, post);
    if (asked.kind !== kind) throw notFound();
    if (given.title !== post.title || given.text !== post.text) throw new ApiError('wording_changed');
    const { allowed = null } = given;
    const replies = asked.questions.map((_, index) => (allowed && given.replies?.[index]) || '');
    if (allowed && replies.includes('')) throw invalidField(`replies.${replies.indexOf('')}`, 'required');

    const signedName = given.signedName ?? (await loadUser(tx, actor.userId)).name;
    const wordingId = await keepWording(tx, asked, readIn);
    for (const studentId of studentIds)
      await store(change, actor, postId, { studentId, onPaper: false, allowed, replies, signedName, wordingId });
    await markSeen(change, actor, [postId]);
    await markTargetRead(change, actor.userId, postId);
    await announceReach(change, postId, [...studentIds]);
  });
}

export async function enterPaperAnswer(
  change: Change,
  actor: Actor,
  { storyId: postId, studentId }: { storyId: string; studentId: string },
  allowed: boolean | null,
): Promise<void> {
  const { tx } = change;
  const asked = await askOf(tx, await accessPostAsStaff(tx, actor, postId));
  const { rows } =
    await sql`select from ${overseenChildren(actor, postId)} c where c.student_id = ${studentId}`.execute(tx);
  if (rows.length === 0) throw notFound();
  if (asked.kind === 'acknowledgement' && allowed === false) throw invalidField('allowed');
  await tx
    .deleteFrom('answers')
    .where((eb) => eb.and({ postId, studentId, onPaper: true }))
    .execute();
  if (allowed !== null) {
    const wordingId = await keepWording(tx, asked, undefined);
    const answer = { studentId, onPaper: true, replies: [], signedName: '', wordingId };
    await store(change, actor, postId, { ...answer, allowed: asked.kind === 'permission' ? allowed : null });
  }
  await announceReach(change, postId, [studentId]);
}
