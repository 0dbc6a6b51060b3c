import { randomUUID } from 'node:crypto';
import { ApiError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import type { StudentName } from '@classroom/contract/studentNames';
import { audit } from '../../platform/audit';
import { announceAccess } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { grantRole } from '../accounts/users';
import { withdrawLapsedNotes } from '../attendance/withdrawing';
import type { ParentLink, SchoolClass } from './access';
import { requireUnrestricted } from './guardedLinks';
import { linkApproved, linkRequested } from './notices';
import { announceRoster, knownStudentId } from './roster';
import { accessEnrolledStudent, addStudents, enroll } from './students';

export interface ChildChoice extends StudentName {
  studentId: string | null;
}

export function approvedChildren(db: Db, parentId: string): Promise<ChildChoice[]> {
  return db
    .selectFrom('students')
    .where('id', 'in', db.selectFrom('access.guardians').where('userId', '=', parentId).select('studentId'))
    .select(['id as studentId', 'firstName', 'lastInitial'])
    .orderBy('firstName')
    .execute();
}

function isSameChild(link: ParentLink, child: ChildChoice): boolean {
  if (child.studentId && link.studentId) return link.studentId === child.studentId;
  return link.firstName.toLowerCase() === child.firstName.toLowerCase() && link.lastInitial === child.lastInitial;
}

/** Asking again for the same child answers with the first request. */
export async function requestLink(
  change: Change,
  parentId: string,
  schoolClass: SchoolClass,
  asked: ChildChoice,
): Promise<string> {
  const { tx, now } = change;
  // Two taps at once must not make two requests.
  await tx.selectFrom('users').select('id').where('id', '=', parentId).forNoKeyUpdate().execute();
  const child = asked.studentId
    ? (await approvedChildren(tx, parentId)).find((own) => own.studentId === asked.studentId)
    : asked;
  if (!child) throw notFound();

  const earlier = await tx
    .selectFrom('parentLinks')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('classId', '=', schoolClass.id)
    .execute();
  const standing = earlier.find(
    (link) => (link.status === 'pending' || link.status === 'approved') && isSameChild(link, child),
  );
  if (standing) return standing.id;
  if (earlier.filter((link) => link.status === 'pending').length >= limits.pendingLinksPerClass) {
    throw new ApiError('too_many_requests_pending', { limit: limits.pendingLinksPerClass });
  }

  await grantRole(change, parentId, { role: 'parent' });
  await tx
    .deleteFrom('parentLinks')
    .where('parentId', '=', parentId)
    .where('classId', '=', schoolClass.id)
    .where('status', '=', 'rejected')
    .execute();
  const { id } = await tx
    .insertInto('parentLinks')
    .values({ ...child, parentId, classId: schoolClass.id, status: 'pending', requestedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  announceRoster(change, schoolClass.id);
  const notice = {
    link: { type: 'roster', id: schoolClass.id },
    params: { className: schoolClass.name },
    actorId: parentId,
  } as const;
  await change.notify(linkRequested, { ...notice, audience: { kind: 'class_teachers', id: schoolClass.id } });
  await change.notify(linkRequested, { ...notice, audience: { kind: 'link_office', id } });
  return id;
}

/** The student whom the teacher chose: a new one, the parent's known child, or one on the roster. Never a match by name. */
async function studentFor(
  tx: Db,
  actor: Actor,
  link: ParentLink,
  schoolClass: SchoolClass,
  chosenId: string | undefined,
): Promise<string> {
  if (!chosenId) {
    const id = randomUUID();
    await addStudents(tx, schoolClass, [{ id, firstName: link.firstName, lastInitial: link.lastInitial }]);
    return id;
  }
  const known = await tx
    .selectFrom('parentLinks as l')
    .where('l.id', '=', link.id)
    .select(knownStudentId.as('id'))
    .executeTakeFirst();
  if (known?.id === chosenId) await enroll(tx, schoolClass.id, [chosenId]);
  return (await accessEnrolledStudent(tx, actor, schoolClass, chosenId)).id;
}

export async function approveLink(
  change: Change,
  actor: Actor,
  { link, schoolClass }: { link: ParentLink; schoolClass: SchoolClass },
  chosenId: string | undefined,
): Promise<void> {
  const { tx } = change;
  if (link.parentId === actor.userId) throw new ApiError('own_link');
  await requireUnrestricted(tx, actor, link.id, chosenId);
  const studentId = await studentFor(tx, actor, link, schoolClass, chosenId);

  // One approved link per parent, child and class: this one replaces any other.
  await tx
    .deleteFrom('parentLinks')
    .where('parentId', '=', link.parentId)
    .where('classId', '=', link.classId)
    .where('studentId', '=', studentId)
    .where('status', '=', 'approved')
    .execute();
  await decideLink(change, actor, { ...link, studentId }, 'approved');

  // The parent's other requests for this child can now offer their teachers the same record, instead of a second one.
  await tx
    .updateTable('parentLinks')
    .set({ studentId })
    .where('parentId', '=', link.parentId)
    .where('status', '=', 'pending')
    .where('studentId', 'is', null)
    .where('firstName', '=', link.firstName)
    .where('lastInitial', '=', link.lastInitial)
    .execute();
  await change.notify(linkApproved, {
    audience: { kind: 'parent', id: link.parentId },
    link: { type: 'home', id: link.classId },
    params: { className: schoolClass.name },
  });
}

export async function decideLink(
  change: Change,
  actor: Actor,
  link: ParentLink,
  status: 'approved' | 'rejected' | 'revoked',
): Promise<void> {
  const { id, parentId, classId, studentId } = link;
  await change.tx.updateTable('parentLinks').set({ status, studentId }).where('id', '=', id).execute();
  await audit(change, {
    actorId: actor.userId,
    action: `link_${status}`,
    subjectId: parentId,
    details: { classId, studentId },
  });
  if (status === 'revoked') await withdrawLapsedNotes(change, parentId);
  announceAccess(change, parentId);
}
