import { type RawBuilder, sql } from 'kysely';
import { auditEach } from '../../platform/audit';
import { announceAccess, isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { linkApproved } from './notices';
import { announceRoster, isRoutine } from './roster';

// Guardians whom the school's records name. They reach a class as pending links, like everyone else.

/** Notes the approved guardians of some students, so that they follow each child into the next class. */
export async function recordGuardians({ tx }: Change, studentIds: RawBuilder<unknown>): Promise<void> {
  await sql`
    insert into guardianships (student_id, user_id)
    select distinct student_id, user_id from access.guardians where student_id in (${studentIds}) on conflict do nothing
  `.execute(tx);
}

export function currentClassesOf(studentIds: RawBuilder<unknown>): RawBuilder<{ id: string }> {
  return sql`
    select distinct c.id from access.enrolled e join classes c on c.id = e.class_id and c.archived_at is null
    where e.student_id in (${studentIds})`;
}

/** A pending link in these classes for each recorded guardian who has none there. An earlier "no" or a restriction stands. */
export async function proposeLinks({ tx, now }: Change, classIds: RawBuilder<unknown>): Promise<void> {
  await sql`
    insert into parent_links (parent_id, class_id, student_id, first_name, last_initial, status, requested_at, from_records)
    select wanted.user_id, wanted.class_id, s.id, s.first_name, s.last_initial, 'pending', ${sql.lit(now)}::timestamptz, true from (
      select g.user_id, e.class_id, e.student_id from guardianships g
      join access.enrolled e on e.student_id = g.student_id where e.class_id in (${classIds})
        and g.user_id not in (select user_id from account_deletions)
      except select parent_id, class_id, student_id from parent_links where class_id in (${classIds})
    ) wanted join students s on s.id = wanted.student_id
    where not exists (select from restrictions r where r.student_id = s.id and r.user_id = wanted.user_id)
    order by 2, 3
  `.execute(tx);
}

/** Approves the routine links in every class that the actor manages, except their own. Answers with how many. */
export async function approveFromRecords(change: Change, actor: Actor): Promise<number> {
  const { rows } = await sql<{
    parentId: string;
    classId: string;
    studentId: string;
    className: string;
    awaited: boolean;
  }>`
    update parent_links l set status = 'approved' from classes c, users u
    where c.id = l.class_id and u.id = l.parent_id and l.status = 'pending' and ${isRoutine} and l.parent_id <> ${actor.userId}
      and l.class_id in (select staff.class_id from access.class_staff staff where staff.manages and ${isActor('staff', actor)})
      and not exists (select from access.guardians g where (g.class_id, g.student_id, g.user_id) = (l.class_id, l.student_id, l.parent_id))
    returning l.parent_id, l.class_id, l.student_id, c.name as class_name, u.awaited
  `.execute(change.tx);

  const classIds = [...new Set(rows.map((row) => row.classId))];
  for (const classId of classIds) announceRoster(change, classId);
  await auditEach(
    change,
    classIds.map((classId) => ({
      actorId: actor.userId,
      action: 'recorded_guardians_approved',
      subjectId: classId,
      details: { links: rows.filter((row) => row.classId === classId).length },
    })),
  );

  const joined = rows.filter((row) => !row.awaited);
  for (const { parentId } of joined) announceAccess(change, parentId);
  await change.notifyEach(
    linkApproved,
    joined.map(({ parentId, classId, className }) => [
      { audience: { kind: 'parent', id: parentId }, link: { type: 'home', id: classId }, params: { className } },
      {},
    ]),
  );
  return rows.length;
}
