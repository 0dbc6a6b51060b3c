import { ApiError } from '@classroom/contract/errors';
import type { PrintedInvitation } from '@classroom/contract/rosterInvitations';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../../platform/audit';
import { startLogin } from '../../platform/auth/logins';
import { sessionFor } from '../../platform/auth/requests';
import type { Actor } from '../../platform/auth/tokens';
import { after, DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { adultId } from '../accounts/access';
import { setVerifiedEmail, takeFromUnverified } from '../accounts/addresses';
import { giveCredentials, loadUser, withHash } from '../accounts/users';
import { barredStudents } from '../custody/barred';
import { accessRoster } from '../joining/access';
import { administeredSchools } from '../schools/access';
import { accessPosition, mayFill } from '../staff/positions';
import { accessInvitation, foldInto, markJoined } from './claiming';
import { printInvitations } from './issuing';
import { mailRosterInvitation } from './mail';

const MAIL_AGAIN_AFTER = 7 * DAY;

/** The rows `a` of `access.awaited` in one class, or in all of the actor's schools. */
async function accessAwaited(db: Db, actor: Actor, classId: string | undefined): Promise<RawBuilder<unknown>> {
  const within = classId
    ? sql`a.class_id = ${(await accessRoster(db, actor, classId)).id}`
    : sql`a.school_id in ${administeredSchools(actor)}`;
  return sql`access.awaited a where ${within} and (a.student_id in ${barredStudents(actor)}) is not true`;
}

/** Those of them with an address, who were not mailed lately. */
function mailable(awaited: RawBuilder<unknown>, now: string): RawBuilder<unknown> {
  return sql`
    select u.id as user_id, min(r.email) as email from users u join roster_records r on r.record_id = u.id and r.email is not null
    where u.id in (select a.user_id from ${awaited}) and coalesce(u.invited_at < ${after(now, -MAIL_AGAIN_AFTER)}, true) group by u.id`;
}

export const rosterInvitations: Feature = {
  jobs: [mailRosterInvitation],
  routes: [
    route('POST /api/classes/:classId/invitations', ({ app, actor, params: { classId }, body: { userIds } }) =>
      app.write(async (change) => {
        const awaited = await accessAwaited(change.tx, actor, classId);
        const { rows } = await sql<{ id: string; name: string; language: string; childNames: string[] }>`
          select u.id, u.name, u.language, array_agg(distinct s.first_name) as child_names
          from (select a.* from ${awaited}) a join users u on u.id = a.user_id join students s on s.id = a.student_id
          where ${userIds ? sql`u.id = any (${userIds}::uuid[])` : sql`true`} group by u.id order by child_names, u.name`.execute(
          change.tx,
        );
        return { items: await printInvitations(app, change, actor, rows) };
      }),
    ),

    route('POST /api/staff/:positionId/invitation', ({ app, actor, params }) =>
      app.write(async (change) => {
        const { tx } = change;
        const { userId, endedAt } = await accessPosition(tx, actor, params.positionId);
        const person = await loadUser(tx, userId);
        if (!person.awaited || endedAt) throw notFound();
        const beyond = await tx
          .selectFrom('access.roles as m')
          .select('id')
          .where('userId', '=', userId)
          .where(sql<boolean>`not ${mayFill(actor)}`)
          .executeTakeFirst();
        if (beyond) throw new ApiError('outside_authority');
        const [printed] = await printInvitations(app, change, actor, [{ ...person, childNames: [] }]);
        return printed as PrintedInvitation;
      }),
    ),

    route('GET /api/roster-invitations', async ({ app, actor, query }) => {
      const awaited = await accessAwaited(app.db, actor, query.classId);
      const { rows } = await sql<{ teachers: number; guardians: number; mailable: number }>`
        select count(distinct a.user_id) filter (where a.role = 'teacher') as teachers,
          count(distinct a.user_id) filter (where a.role = 'parent') as guardians,
          ${app.sendMail ? sql`(select count(*) from (${mailable(awaited, app.clock.now())}) m)` : sql`0`} as mailable
        from ${awaited}`.execute(app.db);
      return rows[0] as (typeof rows)[number];
    }),

    route('POST /api/roster-invitations/mail', ({ app, actor, body }) =>
      app.write(async (change) => {
        const awaited = await accessAwaited(change.tx, actor, body.classId);
        if (!app.sendMail) throw new ApiError('mail_off');
        const { rows } = await sql<{ userId: string; email: string }>`
          update users u set invited_at = ${change.now} from (${mailable(awaited, change.now)}) m
          where m.user_id = u.id and coalesce(u.invited_at < ${after(change.now, -MAIL_AGAIN_AFTER)}, true) returning m.*`.execute(
          change.tx,
        );
        await change.enqueueEach(mailRosterInvitation, rows);
        await audit(change, { actorId: actor.userId, action: 'invitations_mailed', details: { count: rows.length } });
        return { sent: rows.length };
      }),
    ),

    route('POST /api/roster-invitations/preview', ({ app, body }) =>
      app.write((change) => accessInvitation(change, body.token)),
    ),

    route('POST /api/roster-invitations/sign-up', async (context) => {
      const { app, body } = context;
      const account = await withHash(body);
      const actor = await app.write(async (change) => {
        const { userId, role, email, printedBy } = await accessInvitation(change, body.token);
        await markJoined(change, userId, printedBy);
        const proved = email === account.identifier;
        if (proved) await takeFromUnverified(change, email);
        await giveCredentials(change, userId, account);
        if (proved) await setVerifiedEmail(change, userId, email);
        return startLogin(change, userId, role);
      });
      return sessionFor(context, actor);
    }),

    route('POST /api/roster-invitations/accept', async (context) => {
      const { app, actor, body } = context;
      const userId = adultId(actor);
      const role = await app.write(async (change) => {
        const invitation = await accessInvitation(change, body.token);
        await markJoined(change, invitation.userId, invitation.printedBy);
        await foldInto(change, invitation.userId, userId);
        return invitation.role;
      });
      return sessionFor(context, { ...actor, role });
    }),
  ],
};
