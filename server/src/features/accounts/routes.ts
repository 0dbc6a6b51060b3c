import { ApiError, fieldError } from '@classroom/contract/errors';
import { audit } from '../../platform/audit';
import { endLogins, heldActor, liveActor, prolongLogin, startLogin } from '../../platform/auth/logins';
import { accessLink } from '../../platform/auth/oneTimeLinks';
import { clearSessionCookie, sessionFor } from '../../platform/auth/requests';
import { perAddress, spend } from '../../platform/auth/throttle';
import type { Change } from '../../platform/change';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { mailVerification } from './addresses';
import { describeMe } from './me';
import { hashPassword } from './passwords';
import { setPassword } from './resets';
import { accessByPassword, accessOwnAccount } from './signIn';
import { createUser, findUsers, grantRole, loadUser, type User, withHash } from './users';

async function accessUserToReset(change: Change, token: string): Promise<User & { wasMailed: boolean }> {
  const { userId, email } = await accessLink(change, 'reset', token);
  if (!userId) throw new ApiError('link_invalid');
  return { ...(await loadUser(change.tx, userId)), wasMailed: email !== null };
}

export const accounts: Feature = {
  routes: [
    route('POST /api/accounts', async (context) => {
      const { app, body, request } = context;
      await spend(app, perAddress('sign-up', request.ip));
      const account = await withHash(body);
      const actor = await app.write(async (change) => {
        if ((await findUsers(change.tx, body.identifier)).length > 0)
          throw fieldError('identifier', 'identifier_taken');
        const userId = await createUser(change, account);
        await grantRole(change, userId, { role: 'parent' });
        if (app.sendMail && body.identifier.includes('@'))
          await change.enqueue(mailVerification, { userId, email: body.identifier });
        return startLogin(change, userId);
      });
      return sessionFor(context, actor);
    }),

    route('POST /api/sessions', async (context) => {
      const { app, body, request } = context;
      const user = await accessByPassword(app, body, request.ip);
      return sessionFor(context, await app.write((change) => startLogin(change, user.id)));
    }),

    route('DELETE /api/sessions/current', async (context) => {
      const { app, actor } = context;
      await app.write((change) => endLogins(change, actor.userId, { only: actor.loginId }));
      clearSessionCookie(context);
    }),

    route('PUT /api/sessions/current/role', async (context) => {
      const switched = await liveActor(context.app, { loginId: context.actor.loginId, role: context.body.role });
      if (!switched) throw notFound();
      return sessionFor(context, switched);
    }),

    route('GET /api/me', async ({ app, actor }) => {
      await prolongLogin(app, actor);
      return describeMe(app, actor);
    }),

    route('PATCH /api/me', async ({ app, actor, body }) => {
      if (actor.role === 'student' && body.name !== undefined) throw notFound();
      // Others read a name, so changing it counts as writing.
      if (body.name !== undefined && (await heldActor(app, actor))?.writingStopped)
        throw new ApiError('writing_stopped');
      if (Object.keys(body).length > 0)
        await app.db.updateTable('users').set(body).where('id', '=', actor.userId).execute();
      return describeMe(app, actor);
    }),

    route('PUT /api/me/password', async ({ app, actor, body }) => {
      const user = await accessOwnAccount(app, actor, 'currentPassword', body.currentPassword);
      const passwordHash = await hashPassword(body.newPassword);
      await app.write(async (change) => {
        await setPassword(change, user, passwordHash, actor.loginId);
        await audit(change, { actorId: user.id, action: 'password_changed', subjectId: user.id });
      });
    }),

    route('POST /api/password-resets/preview', async ({ app, body }) => {
      const user = await app.write((change) => accessUserToReset(change, body.token));
      return { name: user.name, identifier: user.email ?? user.username ?? '' };
    }),

    route('POST /api/password-resets/complete', async (context) => {
      const { app, body } = context;
      const passwordHash = await hashPassword(body.password);
      const actor = await app.write(async (change) => {
        const user = await accessUserToReset(change, body.token);
        await setPassword(change, user, passwordHash);
        // A mailbox is one factor. A link from the rank above, or from the server's own command, recovers a lost second one too.
        if (!user.wasMailed) await change.tx.deleteFrom('secondFactors').where('userId', '=', user.id).execute();
        await audit(change, { actorId: user.id, action: 'password_reset', subjectId: user.id });
        return startLogin(change, user.id);
      });
      return sessionFor(context, actor);
    }),
  ],
};
