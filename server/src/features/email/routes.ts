import { ApiError } from '@classroom/contract/errors';
import type { App } from '../../platform/app';
import { accessLink, spendLink } from '../../platform/auth/oneTimeLinks';
import { perAccount, perAddress, spend } from '../../platform/auth/throttle';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { mailVerification, setVerifiedEmail } from '../accounts/addresses';
import { accessOwnAccount } from '../accounts/signIn';
import { findUnread, mailReset, mailUnread } from './jobs';

function requireMail({ sendMail }: App): void {
  if (!sendMail) throw new ApiError('mail_off');
}

export const email: Feature = {
  jobs: [mailVerification, mailReset, mailUnread, findUnread],
  routes: [
    route('POST /api/me/email', async ({ app, actor, body }) => {
      const { id: userId } = await accessOwnAccount(app, actor, 'password', body.password);
      requireMail(app);
      await spend(app, perAccount('verification mail', userId));
      await app.write(({ enqueue }) => enqueue(mailVerification, { userId, email: body.email }));
    }),

    route('POST /api/me/email/confirm', ({ app, actor, body }) =>
      app.write(async (change) => {
        const link = await accessLink(change, 'verify', body.token);
        // Or the address's real owner, by following an unasked-for link, would prove it for a stranger.
        if (link.userId !== actor.userId || !link.email) throw notFound();
        await spendLink(change, link.id);
        await setVerifiedEmail(change, actor.userId, link.email);
        return { email: link.email };
      }),
    ),

    route('POST /api/password-resets', async ({ app, body, request }) => {
      requireMail(app);
      await spend(app, perAddress('reset mail', request.ip));
      await spend(app, perAccount('reset mail', body.email));
      // The job looks the account up, so the answer takes as long whether or not there is one.
      await app.write(({ enqueue }) => enqueue(mailReset, body));
    }),

    route('POST /api/unsubscribe/:userId/:signature', async ({ app, params: { userId, signature } }) => {
      if (!app.tokens.isSignedLink(['unsubscribe', userId], signature)) throw notFound();
      await app.db
        .insertInto('notificationSettings')
        .values({ userId, unreadMail: false })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ unreadMail: false }))
        .execute();
    }),
  ],
};
