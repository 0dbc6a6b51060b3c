import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { announceAccess } from '../../platform/auth/logins';
import { accessLink, hashToken, voidLinks } from '../../platform/auth/oneTimeLinks';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { endBarredAccess, inheritRestrictions } from '../custody/enforce';
import { linkRequested } from '../joining/notices';
import { announceRoster } from '../joining/roster';

export interface Awaited {
  userId: string;
  name: string;
  role: 'teacher' | 'parent';
  placeName: string;
}

export type Invitation = Awaited & { email: string | null; printedBy: string | null };

/** Nothing once they have joined, or when no class waits for them any more. */
export function describeAwaited(db: Db, userId: string): Promise<Awaited | undefined> {
  return db
    .selectFrom('access.awaited as a')
    .innerJoin('users as u', 'u.id', 'a.userId')
    .innerJoin('schools as s', 's.id', 'a.schoolId')
    .where('a.userId', '=', userId)
    .select(['a.userId', 'u.name', 'a.role', 's.name as placeName'])
    .orderBy('s.name')
    .limit(1)
    .executeTakeFirst();
}

/** The person is locked before the link, so that of two links used together the second finds them joined. */
export async function accessInvitation(change: Change, token: string): Promise<Invitation> {
  const { tx } = change;
  await sql`select from users where id = (select user_id from one_time_links where token_hash = ${hashToken(token)}) for no key update`.execute(
    tx,
  );
  const link = await accessLink(change, 'claim', token);
  const awaited = await describeAwaited(tx, link.userId as string);
  if (!awaited) throw new ApiError('link_invalid');
  const printed = await tx
    .selectFrom('printedInvitations')
    .select('printedBy')
    .where('id', '=', link.id)
    .executeTakeFirst();
  return { ...awaited, email: link.email, printedBy: printed?.printedBy ?? null };
}

/** A barred adult could have picked the paper up, or be the very person on the roster, so the office decides again who reaches a restricted child. */
async function referToOffice(change: Change, userId: string): Promise<void> {
  // A past year's class decides no requests.
  const { rows } = await sql<{ id: string; classId: string; className: string }>`
    with referred as (
      update parent_links l set status = case when c.archived_at is null then 'pending' else 'revoked' end from classes c
      where l.parent_id = ${userId} and l.status = 'approved' and c.id = l.class_id
        and l.student_id in (select student_id from restrictions)
      returning l.id, l.status, l.class_id, c.name
    )
    select id, class_id, name as class_name from referred where status = 'pending'`.execute(change.tx);
  for (const { id, classId, className } of rows) {
    await change.notify(linkRequested, {
      audience: { kind: 'link_office', id },
      link: { type: 'roster', id: classId },
      params: { className },
    });
  }
}

/** From now on the person has an account. Call it before anything lets them sign in. */
export async function markJoined(change: Change, userId: string, printedBy: string | null = null): Promise<void> {
  const { tx } = change;
  await tx.updateTable('users').set({ awaited: false }).where('id', '=', userId).execute();
  await voidLinks(change, 'claim', userId);
  await referToOffice(change, userId);
  if (printedBy) {
    // Whoever printed the link could have used it, so it opens no class in a school where they do not work.
    await sql`
      update parent_links l set status = 'pending' from classes c
      where l.parent_id = ${userId} and l.status = 'approved' and c.id = l.class_id
        and c.school_id not in (select school_id from access.school_staff where user_id = ${printedBy})`.execute(tx);
  }
  const { rows } = await sql<{ classId: string }>`
    select class_id from parent_links where parent_id = ${userId} union select class_id from class_teachers where user_id = ${userId}`.execute(
    tx,
  );
  for (const { classId } of rows) announceRoster(change, classId);
  await audit(change, { actorId: null, action: 'roster_person_joined', subjectId: userId, details: { printedBy } });
}

/** Hands an awaited person's classes and children to an account that exists, and deletes them. They have written nothing. */
export async function foldInto(change: Change, awaitedId: string, userId: string): Promise<void> {
  const [from, to] = [sql`${awaitedId}::uuid`, sql`${userId}::uuid`];
  const statements = [
    // Nobody approves their own link, and a teacher's "no" to this account stands.
    sql`update parent_links l set status = 'pending' where parent_id = ${from} and status = 'approved' and (
          class_id in (select class_id from access.class_staff where user_id = ${to} and manages)
          or student_id in (select student_id from parent_links where parent_id = ${to} and status in ('rejected', 'revoked')))`,
    sql`delete from parent_links l using parent_links own
        where l.parent_id = ${from} and own.parent_id = ${to} and (own.class_id, own.student_id) = (l.class_id, l.student_id)
          and (own.status = 'approved' or own.status = l.status)`,
    sql`update parent_links set parent_id = ${to} where parent_id = ${from}`,
    sql`with moved as (delete from guardianships where user_id = ${from} returning *)
        insert into guardianships (student_id, user_id, imported_from) select student_id, ${to}, imported_from from moved on conflict do nothing`,
    sql`with moved as (delete from class_teachers where user_id = ${from} returning *)
        insert into class_teachers (class_id, user_id, imported_from) select class_id, ${to}, imported_from from moved on conflict do nothing`,
    sql`with moved as (delete from memberships where user_id = ${from} returning *)
        insert into memberships (user_id, role, district_id, school_id, created_at, ended_at)
        select ${to}, role, district_id, school_id, created_at, ended_at from moved on conflict do nothing`,
    sql`update roster_records set record_id = ${to} where record_id = ${from}`,
    sql`with moved as (delete from writing_stops where user_id = ${from} returning *)
        insert into writing_stops select ${to}, role, school_id from moved on conflict do nothing`,
    sql`delete from notifications where user_id = ${from}`,
    sql`delete from one_time_links where user_id = ${from}`,
    sql`delete from users where id = ${from}`,
  ];
  const barred = await inheritRestrictions(change, awaitedId, userId);
  for (const statement of statements) await statement.execute(change.tx);
  if (barred) await endBarredAccess(change, userId);
  await audit(change, {
    actorId: userId,
    action: 'roster_person_merged',
    subjectId: userId,
    details: { formerId: awaitedId },
  });
  announceAccess(change, userId);
}
