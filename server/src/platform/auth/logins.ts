import { ApiError } from '@classroom/contract/errors';
import { type Role, roles } from '@classroom/contract/roles';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { App } from '../app';
import type { Change } from '../change';
import { after, DAY } from '../clock';
import type { Db } from '../database/database';
import type { Actor } from './tokens';

const IDLE_LIMIT = 90 * DAY;

/** The rows of an access view that are about this actor: `.where(isActor('m', actor))`. */
export function isActor(view: string, { userId, role }: Pick<Actor, 'userId' | 'role'>): RawBuilder<SqlBool> {
  return sql`(${sql.ref(`${view}.userId`)} = ${userId} and ${sql.ref(`${view}.role`)} = ${role})`;
}

export async function rolesOf(db: Db, userId: string): Promise<Role[]> {
  const held = await db.selectFrom('access.roles').select('role').where('userId', '=', userId).execute();
  return roles.filter((role) => held.some((row) => row.role === role));
}

/** The login's actor, while both the login and the membership are live. */
export async function liveActor(app: App, { loginId, role }: Omit<Actor, 'userId'>): Promise<Actor | undefined> {
  const { rows } = await sql<{ userId: string }>`
    select l.user_id from logins l
    where l.id = ${loginId} and l.expires_at > ${app.clock.now()}
      and exists (select from access.roles r where r.user_id = l.user_id and r.role = ${role})
  `.execute(app.db);
  return rows[0] && { userId: rows[0].userId, role, loginId };
}

export async function startLogin({ tx, now }: Change, userId: string, preferred?: Role): Promise<Actor> {
  const role = preferred ?? (await rolesOf(tx, userId))[0];
  if (!role) throw new ApiError('wrong_credentials');
  const { id } = await tx
    .insertInto('logins')
    .values({ userId, createdAt: now, expiresAt: after(now, IDLE_LIMIT) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { userId, role, loginId: id };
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
