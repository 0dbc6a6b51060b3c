import { ApiError } from '@classroom/contract/errors';
import { pageSizes } from '@classroom/contract/limits';
import type { StaffRole } from '@classroom/contract/roles';
import type { StaffMember } from '@classroom/contract/staff';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { isActor, startLogin } from '../../platform/auth/logins';
import { createLink, spendLink } from '../../platform/auth/oneTimeLinks';
import { sessionFor } from '../../platform/auth/requests';
import { DAY } from '../../platform/clock';
import { alphabetical, contains, tableOf, total } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { setVerifiedEmail, takeFromUnverified } from '../accounts/addresses';
import { createUser, identifierOf, loadUser, withHash } from '../accounts/users';
import { requireAdministration } from '../schools/access';
import { acceptInvitation, accessInvitation, coversInvitation } from './invitations';
import { mailInvitation } from './mail';
import { accessVacancy, mayFill, positionRoutes } from './positions';

const INVITATION_LIFETIME = 14 * DAY;

/** A position that was ended and filled again is listed once. */
const isLatestHolding = sql<boolean>`(m.ended_at is null or not exists (
  select from memberships later where later.user_id = m.user_id and later.role = m.role
    and later.school_id is not distinct from m.school_id and (later.ended_at is null or later.ended_at > m.ended_at)
))`;

export const staff: Feature = {
  jobs: [mailInvitation],
  routes: [
    ...positionRoutes,

    route('GET /api/staff', async ({ app: { db }, actor, query }) => {
      requireAdministration(actor);
      const mySchools = db.selectFrom('access.schoolStaff as me').where(isActor('me', actor)).select('me.schoolId');
      const myDistricts = db.selectFrom('access.roles as me').where(isActor('me', actor)).select('me.districtId');
      const rows = await db
        .selectFrom('memberships as m')
        .innerJoin('users as u', 'u.id', 'm.userId')
        .leftJoin('schools as s', 's.id', 'm.schoolId')
        .where(sql<boolean>`(m.school_id = any (array${mySchools}) or m.district_id = any (array${myDistricts}))`)
        .where(isLatestHolding)
        .where(contains(query.search, 'u.name', 'u.email', 'u.username', 's.name'))
        .select([
          'm.id',
          'm.userId',
          sql<
            StaffMember['status']
          >`case when m.ended_at is not null then 'deactivated' when u.awaited then 'awaited' else 'active' end`.as(
            'status',
          ),
          sql<StaffMember['can']>`json_build_object('manage', ${mayFill(actor)},
            'reset', ${mayFill(actor)} and m.role <> 'district_admin' and m.ended_at is null and not u.awaited and u.id <> ${actor.userId})`.as(
            'can',
          ),
          'u.name',
          identifierOf('u').as('identifier'),
          'm.role',
          'm.schoolId',
          's.name as schoolName',
          total,
        ])
        .$narrowType<{ role: StaffRole }>()
        .orderBy(sql`m.ended_at is not null`)
        .orderBy(alphabetical('u.name'))
        .orderBy('m.id')
        .limit(pageSizes.table)
        .offset(query.offset ?? 0)
        .execute();
      return tableOf(rows);
    }),

    route('GET /api/staff/invitations', async ({ app: { db, clock }, actor }) => {
      requireAdministration(actor);
      const positions = db
        .selectFrom('access.grantable as g')
        .leftJoin('schools as s', 's.id', 'g.schoolId')
        .where(isActor('g', actor))
        .select(['g.grantedRole as role', 'g.schoolId', 's.name as schoolName']);
      const items = await positions
        .innerJoin('staffInvitations as i', (join) => join.on(coversInvitation))
        .innerJoin('oneTimeLinks as link', 'link.id', 'i.id')
        .where('link.expiresAt', '>', clock.now())
        .select(['i.id', 'i.name', 'link.expiresAt'])
        .orderBy('link.expiresAt', 'desc')
        .execute();
      return {
        items,
        grantable: await positions.orderBy(alphabetical('s.name')).orderBy('g.grantedRole', 'desc').execute(),
      };
    }),

    route('POST /api/staff/invitations', ({ app, actor, body: { name, role, schoolId = null, email } }) =>
      app.write(async (change) => {
        const { districtId, schoolName } = await accessVacancy(change.tx, actor, role, schoolId);
        const { id, path, expiresAt } = await createLink(change, 'invite', { lifetime: INVITATION_LIFETIME, email });
        await change.tx
          .insertInto('staffInvitations')
          .values({ id, name, role, districtId, schoolId, invitedBy: actor.userId })
          .execute();
        await audit(change, {
          actorId: actor.userId,
          action: 'staff_invited',
          subjectId: id,
          details: { role, schoolId },
        });
        if (email && !app.sendMail) throw new ApiError('mail_off');
        if (email)
          await change.enqueue(mailInvitation, {
            invitationId: id,
            language: (await loadUser(change.tx, actor.userId)).language,
          });
        return { id, name, role, schoolId, schoolName, expiresAt, link: email ? null : app.config.publicUrl + path };
      }),
    ),

    route('DELETE /api/staff/invitations/:invitationId', ({ app, actor, params }) =>
      app.write(async (change) => {
        const { id } = await change.tx
          .selectFrom('staffInvitations as i')
          .innerJoin('access.grantable as g', (join) => join.on(coversInvitation).on(isActor('g', actor)))
          .where('i.id', '=', params.invitationId)
          .select('i.id')
          .executeTakeFirstOrThrow(notFound);
        await spendLink(change, id);
        await audit(change, { actorId: actor.userId, action: 'invitation_withdrawn', subjectId: id });
      }),
    ),

    route('POST /api/invitations/preview', ({ app, body }) =>
      app.write((change) => accessInvitation(change, body.token)),
    ),

    route('POST /api/invitations/sign-up', async (context) => {
      const { app, body } = context;
      const account = await withHash(body);
      const actor = await app.write(async (change) => {
        const invitation = await accessInvitation(change, body.token);
        const proved = invitation.email === account.identifier;
        if (proved) await takeFromUnverified(change, account.identifier);
        const userId = await createUser(change, account);
        if (proved) await setVerifiedEmail(change, userId, account.identifier);
        await acceptInvitation(change, invitation, userId);
        return startLogin(change, userId);
      });
      return sessionFor(context, actor);
    }),

    route('POST /api/invitations/accept', async (context) => {
      const { app, actor, body } = context;
      if (actor.role === 'student') throw notFound();
      const role = await app.write(async (change) => {
        const invitation = await accessInvitation(change, body.token);
        await acceptInvitation(change, invitation, actor.userId);
        return invitation.role;
      });
      return sessionFor(context, { ...actor, role });
    }),
  ],
};
