import type { LoginHold } from '@classroom/contract/endpoint';
import { ApiError } from '@classroom/contract/errors';
import { type Role, roles } from '@classroom/contract/roles';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { App } from '../app';
import { batched } from '../batches';
import type { Change } from '../change';
import { after, DAY, MINUTE } from '../clock';
import type { Db } from '../database/database';
import { lookUp, prepared } from '../database/prepared';
import type { Actor } from './tokens';

export const IDLE_LIMIT = 90 * DAY;
const TIME_FOR_CODE = 15 * MINUTE;

/** A viewer whose id may be a column's. */
export interface SqlViewer {
  userId: string | RawBuilder<unknown>;
  role: Role;
}

/** The rows of an access view that are about this actor: `.where(isActor('m', actor))`. */
export function isActor(view: string, { userId, role }: SqlViewer): RawBuilder<SqlBool> {
  // The role is in the statement's text, so that its plan leaves out the other roles' branches.
  return sql`(${sql.ref(`${view}.userId`)} = ${userId} and ${sql.ref(`${view}.role`)} = ${sql.lit(role)})`;
}

export async function rolesOf(db: Db, userId: string): Promise<Role[]> {
  const held = await db.selectFrom('access.roles').select('role').where('userId', '=', userId).execute();
  return roles.filter((role) => held.some((row) => row.role === role));
}

type Claim = Omit<Actor, 'userId'>;

interface Held {
  actor: Actor;
  hold: LoginHold | null;
  writingStopped: boolean;
}

type Part = RawBuilder<unknown>;

/** A row while both the login and the membership are live: whose it is, and whatever still holds it back. */
function liveLogin(loginId: Part, role: Part, now: string): Part {
  return sql`(
    select l.user_id as "userId", case
        when l.awaits_code then 'second_factor_needed'
        -- Only these roles can be required to have one, so the others' requests do not pay for the check.
        when ${role} in ('district_admin', 'principal') and access.lacks_second_factor(l.user_id, ${role}) then 'second_factor_required'
      end as hold,
      ${lookUp(sql`writing_stops w where w.user_id = l.user_id and w.role = ${role}`)} as "writingStopped"
    from logins l where l.id = ${loginId} and l.expires_at > ${now}
      and ${lookUp(sql`access.roles r where r.user_id = l.user_id and r.role = ${role}`)} limit 1)`;
}

/** For the statement of a route's `shortCut`: whether `authenticate` would let this login write. */
export function loginMayWrite(actor: Record<keyof Actor, Part>, now: string): RawBuilder<boolean> {
  return lookUp(sql`${liveLogin(actor.loginId, actor.role, now)} login
    where login."userId" = ${actor.userId} and login.hold is null and not login."writingStopped"`);
}

const readLogins = prepared<{ claims: string; now: string }, Omit<Held, 'actor'> & { userId: string | null }>(
  ({ claims, now }) => sql`
    select login.*
    from rows from (json_to_recordset(${claims}::json) as ("loginId" uuid, role text)) with ordinality c (login_id, role, at)
    left join lateral ${liveLogin(sql`c.login_id`, sql`c.role`, now)} login on true
    order by c.at`,
);

/** The login's actor, while both the login and the membership are live, and whatever still holds it back. */
export const heldActor = batched(async (app: App, claims: Claim[]): Promise<(Held | undefined)[]> => {
  const rows = await readLogins(app, { claims: JSON.stringify(claims), now: app.clock.now() });
  return rows.map(({ userId, hold, writingStopped }, index) => {
    const { loginId, role } = claims[index] as Claim;
    return userId ? { actor: { userId, role, loginId }, hold, writingStopped } : undefined;
  });
});

/** The actor of a login that has given its code, if it needs one. */
export async function liveActor(app: App, claimed: Claim): Promise<Actor | undefined> {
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
