import type { LoginHold } from '@classroom/contract/endpoint';
import { ApiError } from '@classroom/contract/errors';
import { type Role, roles } from '@classroom/contract/roles';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { App } from '../app';
import type { Change } from '../change';
import { after, DAY, MINUTE } from '../clock';
import type { Db } from '../database/database';
import type { Actor, Viewer } from './tokens';

export const IDLE_LIMIT = 90 * DAY;
const TIME_FOR_CODE = 15 * MINUTE;

/** The rows of an access view that are about this actor: `.where(isActor('m', actor))`. */
export function isActor(view: string, { userId, role }: Viewer): RawBuilder<SqlBool> {
  // The role is in the statement's text, so that its plan leaves out the other roles' branches.
  return sql`(${sql.ref(`${view}.userId`)} = ${userId} and ${sql.ref(`${view}.role`)} = ${sql.lit(role)})`;
}

export async function rolesOf(db: Db, userId: string): Promise<Role[]> {
  const held = await db.selectFrom('access.roles').select('role').where('userId', '=', userId).execute();
  return roles.filter((role) => held.some((row) => row.role === role));
}

/** The login's actor, while both the login and the membership are live, and whatever still holds it back. */
export async function heldActor(
  app: App,
  { loginId, role }: Omit<Actor, 'userId'>,
): Promise<{ actor: Actor; hold: LoginHold | null; writingStopped: boolean } | undefined> {
  // Only these roles can be required to have one, so the others' requests do not pay for the check.
  const lacksFactor =
    role === 'district_admin' || role === 'principal'
      ? sql`exists (select from access.second_factor_required q where q.user_id = l.user_id and q.role = ${role})
          and not exists (select from second_factors f where f.user_id = l.user_id and f.confirmed)`
      : sql`false`;
  const { rows } = await sql<{ userId: string; hold: LoginHold | null; writingStopped: boolean }>`
    select l.user_id, case when l.awaits_code then 'second_factor_needed' when ${lacksFactor} then 'second_factor_required' end as hold,
      exists (select from writing_stops w where w.user_id = l.user_id and w.role = ${role}) as writing_stopped
    from logins l
    where l.id = ${loginId} and l.expires_at > ${app.clock.now()}
      and exists (select from access.roles r where r.user_id = l.user_id and r.role = ${role})
  `.execute(app.db);
  return rows[0] && { ...rows[0], actor: { userId: rows[0].userId, role, loginId } };
}

/** The actor of a login that has given its code, if it needs one. */
export async function liveActor(app: App, claimed: Omit<Actor, 'userId'>): Promise<Actor | undefined> {
  const held = await heldActor(app, claimed);
  return held?.hold === 'second_factor_needed' ? undefined : held?.actor;
}

/** Every way in comes through here, so none gets round a second factor. */
export async function startLogin({ tx, now }: Change, userId: string, preferred?: Role): Promise<Actor> {
  const role = preferred ?? (await rolesOf(tx, userId))[0];
  if (!role) throw new ApiError('wrong_credentials');
  const factor = await tx
    .selectFrom('secondFactors')
    .select('userId')
    .where((eb) => eb.and({ userId, confirmed: true }))
    .executeTakeFirst();
  const { id } = await tx
    .insertInto('logins')
    .values({
      userId,
      createdAt: now,
      awaitsCode: Boolean(factor),
      expiresAt: after(now, factor ? TIME_FOR_CODE : IDLE_LIMIT),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { userId, role, loginId: id };
}

export async function confirmLogin({ tx, now }: Change, { loginId }: Actor): Promise<void> {
  await tx
    .updateTable('logins')
    .set({ awaitsCode: false, expiresAt: after(now, IDLE_LIMIT) })
    .where('id', '=', loginId)
    .execute();
}

/** A login in use does not lapse. It is written to at most once a day. */
export async function prolongLogin({ db, clock }: App, { loginId }: Actor): Promise<void> {
  const expiresAt = after(clock.now(), IDLE_LIMIT);
  await db
    .updateTable('logins')
    .set({ expiresAt })
    .where('id', '=', loginId)
    .where('expiresAt', '<', after(expiresAt, -DAY))
    .execute();
}

/** Ends a user's logins (all, one, or all but one), and with them their sockets and photo links. */
export async function endLogins(
  change: Change,
  userId: string,
  which: { only?: string; except?: string } = {},
): Promise<void> {
  let ending = change.tx.deleteFrom('logins').where('userId', '=', userId);
  if (which.only) ending = ending.where('id', '=', which.only);
  if (which.except) ending = ending.where('id', '!=', which.except);
  await ending.execute();
  announceAccess(change, userId);
}

/** Call whenever someone gains or loses a role, a class or a login: their sockets are checked and their app reloads. */
export function announceAccess({ announce }: Change, userId: string): void {
  announce({ kind: 'user', id: userId }, { channel: 'access' });
}
