import { ApiError } from '@classroom/contract/errors';
import { rolesOf, startLogin } from '../../platform/auth/logins';
import { sessionFor } from '../../platform/auth/requests';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { adultId } from '../accounts/access';
import { accessOwnAccount } from '../accounts/signIn';
import { finishAttempt, passOn, startAttempt } from './attempts';
import { accountFor, linkIdentity, unlinkIdentity } from './identities';
import { revokeSignOn } from './revocation';

export const signOn: Feature = {
  jobs: [revokeSignOn],
  routes: [
    route('POST /api/sign-on/:provider/start', (context) =>
      startAttempt(context, context.params.provider, context.body.client),
    ),

    route('GET /api/sign-on/:provider/callback', (context) =>
      passOn(context, context.params.provider, new URL(context.request.url, context.app.config.publicUrl).searchParams),
    ),

    route('POST /api/sign-on/:provider/callback', (context) =>
      passOn(context, context.params.provider, new URLSearchParams(String(context.body))),
    ),

    route('POST /api/sign-on/finish', async (context) => {
      const { app, body } = context;
      const identity = await finishAttempt(context, body, null);
      const actor = await app.write(async (change) => {
        const userId = await accountFor(change, identity, body.language ?? 'en');
        if ((await rolesOf(change.tx, userId)).length === 0) throw new ApiError('not_on_roster');
        return startLogin(change, userId);
      });
      return sessionFor(context, actor);
    }),

    route('GET /api/me/identities', async ({ app, actor }) => ({
      items: await app.db
        .selectFrom('identities')
        .select(['id', 'provider', 'label', 'linkedAt'])
        .where('userId', '=', adultId(actor))
        .orderBy('linkedAt')
        .execute(),
    })),

    // A linked account outlasts a change of password, so whoever finds a device signed in must not be able to add one.
    route('POST /api/me/identities/:provider/start', async (context) => {
      const { app, actor, params, body } = context;
      await accessOwnAccount(app, actor, 'password', body.password);
      return startAttempt(context, params.provider, body.client, actor.loginId);
    }),

    route('POST /api/me/identities', async (context) => {
      const { app, actor, body } = context;
      const userId = adultId(actor);
      const identity = await finishAttempt(context, body, actor.loginId);
      await app.write((change) => linkIdentity(change, userId, identity));
    }),

    route('DELETE /api/me/identities/:identityId', ({ app, actor, params }) =>
      app.write((change) => unlinkIdentity(change, actor.userId, params.identityId)),
    ),
  ],
};
