import { ApiError } from '@classroom/contract/errors';
import { audit } from '../../platform/audit';
import { isActor, startLogin } from '../../platform/auth/logins';
import { createLink, spendLink } from '../../platform/auth/oneTimeLinks';
import { sessionFor } from '../../platform/auth/requests';
import { DAY } from '../../platform/clock';
import { alphabetical } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { setVerifiedEmail, takeFromUnverified } from '../accounts/addresses';
import { createUser, loadUser, withHash } from '../accounts/users';
import { requireAdministration } from '../schools/access';
import { acceptInvitation, accessInvitation, coversInvitation } from './invitations';
import { staffPage } from './list';
import { mailInvitation } from './mail';
import { accessVacancy, positionRoutes } from './positions';

const INVITATION_LIFETIME = 14 * DAY;

export const staff: Feature = {
  jobs: [mailInvitation],
  routes: [
    ...positionRoutes,

    route('GET /api/staff', ({ app, actor, query }) => staffPage(app.db, actor, query)),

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
