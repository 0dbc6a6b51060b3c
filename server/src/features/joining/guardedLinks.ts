import { ApiError } from '@classroom/contract/errors';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { barredStudents, shieldedGuardians } from '../custody/barred';

// A barred adult could come back under a new account, so requests that may lead to a restricted child go to the office.

/** Whether the actor decides the link `l` for the office. */
export function decidesForOffice(actor: Actor): RawBuilder<boolean> {
  return sql`exists (select from access.link_offices o where o.link_id = l.id and ${isActor('o', actor)})`;
}

/** Whether the link `l` is for a restricted child, or from an adult who is barred from someone in the class. */
export const isOfficeOnly: RawBuilder<boolean> = sql`exists (
  select from access.guarded_links guard where guard.link_id = l.id and guard.office_only
)`;

/** Whether approving the link `l` for a new student could make a second record of a restricted child. */
export const isGuarded: RawBuilder<boolean> = sql`exists (select from access.guarded_links guard where guard.link_id = l.id)`;

/** Whether the link `l` is to a child whom the actor is barred from, or from one of that child's other guardians who asks anew. */
export function isKeptFrom(actor: Actor): RawBuilder<boolean> {
  return sql`coalesce(l.student_id in ${barredStudents(actor)} or l.student_id is null and l.parent_id in ${shieldedGuardians(actor)}, false)`;
}

/** Refuses an approval, for `studentId` or else for a new student, that a restriction forbids or keeps for the office. */
export async function requireUnrestricted(
  tx: Db,
  actor: Actor,
  linkId: string,
  studentId: string | undefined,
): Promise<void> {
  const restricted = sql`select from restrictions r where r.student_id = ${studentId ?? null}`;
  const { forOffice, isOffice, barred } = await tx
    .selectFrom('parentLinks as l')
    .where('l.id', '=', linkId)
    .select([
      (studentId ? sql<boolean>`${isOfficeOnly} or exists (${restricted})` : isGuarded).as('forOffice'),
      decidesForOffice(actor).as('isOffice'),
      sql<boolean>`exists (${restricted} and r.user_id = l.parent_id)`.as('barred'),
    ])
    .executeTakeFirstOrThrow();
  if (forOffice && !isOffice) throw new ApiError('office_decides');
  if (barred) throw new ApiError('adult_barred');
}
