import type { Reply } from '@classroom/contract/api';
import type { PhotoConsent } from '@classroom/contract/photoConsent';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import type { NoticeKind } from '../../platform/events/notice';
import { notFound } from '../../platform/http/route';
import { announceRoster } from '../joining/roster';
import { accessStudents } from '../students/records';

export const consentWithdrawn: NoticeKind<{ className: string }> = {
  name: 'consent_withdrawn',
  topic: 'stories',
  word: (i18n, values) =>
    i18n._({
      id: 'notice.consent_withdrawn',
      message: 'A child in {className} must no longer appear in photos',
      values,
    }),
};

/** Whose answer the actor gives about a student: their own as a guardian, or with null the office's. */
export async function accessAnswer(tx: Db, actor: Actor, studentId: string): Promise<string | null> {
  if (actor.role !== 'parent') {
    await accessStudents(tx, actor, [studentId]);
    return null;
  }
  const { userId } = await tx
    .selectFrom('access.guardians')
    .select('userId')
    .where((eb) => eb.and({ userId: actor.userId, studentId }))
    .executeTakeFirstOrThrow(notFound);
  return userId;
}

export async function consentOf(db: Db, studentId: string, answererId: string | null): Promise<PhotoConsent> {
  const { rows } = await sql<{ id: string | null; name: string; allowed: boolean; canClear: boolean }>`
    select u.id, u.name, c.allowed, not exists (
      select from access.guardians g where g.student_id = c.student_id and g.user_id = c.user_id
      union all select from guardianships g where g.student_id = c.student_id and g.user_id = c.user_id
    ) as can_clear
    from photo_consents c left join users u on u.id = c.user_id where c.student_id = ${studentId} order by u.name`.execute(
    db,
  );
  const refusals = rows.filter(({ allowed }) => !allowed);
  return {
    allowed: refusals.length === 0,
    own: rows.find(({ id }) => id === answererId)?.allowed ?? null,
    refusedBy: answererId ? [] : refusals.flatMap(({ id, ...rest }) => (id ? [{ id, ...rest }] : [])),
  };
}

async function tellClasses(change: Change, actor: Actor, studentId: string, withdrawn: boolean): Promise<void> {
  const classes = await change.tx
    .selectFrom('access.enrolled as e')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .where('e.studentId', '=', studentId)
    .where('c.archivedAt', 'is', null)
    .select(['c.id', 'c.name'])
    .execute();
  for (const { id, name } of classes) {
    announceRoster(change, id);
    if (!withdrawn) continue;
    await change.notify(consentWithdrawn, {
      audience: { kind: 'class_teachers', id },
      link: { type: 'roster', id },
      params: { className: name },
      actorId: actor.userId,
    });
  }
}

export async function answer(change: Change, actor: Actor, studentId: string, allowed: boolean): Promise<PhotoConsent> {
  const { tx } = change;
  const userId = await accessAnswer(tx, actor, studentId);
  const before = await consentOf(tx, studentId, userId);
  if (before.own === allowed) return before;
  await tx
    .insertInto('photoConsents')
    .values({ studentId, userId, allowed })
    .onConflict((conflict) => conflict.columns(['studentId', 'userId']).doUpdateSet({ allowed }))
    .execute();
  await tellClasses(change, actor, studentId, before.allowed && !allowed);
  await audit(change, {
    actorId: actor.userId,
    action: allowed ? 'photo_consent_given' : 'photo_consent_refused',
    subjectId: studentId,
  });
  return consentOf(tx, studentId, userId);
}

export async function clearAnswer(
  change: Change,
  actor: Actor,
  studentId: string,
  userId: string,
): Promise<PhotoConsent> {
  const { tx } = change;
  await accessStudents(tx, actor, [studentId]);
  const { refusedBy } = await consentOf(tx, studentId, null);
  if (!refusedBy.some(({ id, canClear }) => id === userId && canClear)) throw notFound();
  await tx
    .deleteFrom('photoConsents')
    .where((eb) => eb.and({ studentId, userId }))
    .execute();
  await tellClasses(change, actor, studentId, false);
  await audit(change, {
    actorId: actor.userId,
    action: 'photo_consent_cleared',
    subjectId: studentId,
    details: { userId },
  });
  return consentOf(tx, studentId, null);
}

export async function refusalsFor(db: Db, actor: Actor): Promise<Reply<'GET /api/photo-refusals'>['items']> {
  if (actor.role === 'parent' || actor.role === 'student') throw notFound();
  const { rows } = await sql<Reply<'GET /api/photo-refusals'>['items'][number]>`
    select s.id, s.first_name, s.last_initial, array_agg(distinct c.id::text) as class_ids
    from students s join access.enrolled e on e.student_id = s.id join classes c on c.id = e.class_id and c.archived_at is null
    where s.id in (select student_id from photo_consents where not allowed)
      and c.id in (select staff.class_id from access.class_staff staff where ${isActor('staff', actor)})
    group by s.id order by s.first_name, s.last_initial`.execute(db);
  return rows;
}
