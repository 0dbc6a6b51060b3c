import { ApiError } from '@classroom/contract/errors';
import { audit } from '../../platform/audit';
import { announceAccess, confirmLogin, endLogins } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { accessDistrict, adultId } from '../accounts/access';
import { secondFactorOf } from '../accounts/me';
import { accessOwnAccount } from '../accounts/signIn';
import { newRecoveryCodes, newSecret, withCode } from './codes';

function staffId({ role, userId }: Actor): string {
  if (role === 'parent' || role === 'student') throw notFound();
  return userId;
}

export const secondFactor: Feature = {
  routes: [
    route('POST /api/sessions/current/second-factor', ({ app, actor, body: { code } }) =>
      withCode(app, { userId: adultId(actor), code }, (change) => confirmLogin(change, actor)),
    ),

    route('POST /api/me/second-factor', async ({ app, actor, body }) => {
      const userId = staffId(actor);
      const { email, username, name } = await accessOwnAccount(app, actor, 'password', body.password);
      const made = newSecret('Classroom', email ?? username ?? name);
      await app.db
        .insertInto('secondFactors')
        .values({ userId, secret: made.secret })
        .onConflict((conflict) =>
          conflict.column('userId').doUpdateSet({ secret: made.secret }).where('secondFactors.confirmed', '=', false),
        )
        .returning('userId')
        .executeTakeFirstOrThrow(() => new ApiError('second_factor_on'));
      return made;
    }),

    route('POST /api/me/second-factor/confirm', ({ app, actor, body: { code } }) =>
      withCode(app, { userId: staffId(actor), code, confirmed: false }, async (change) => {
        const { userId, loginId } = actor;
        const { codes, hashes } = newRecoveryCodes(app);
        await change.tx
          .updateTable('secondFactors')
          .set({ confirmed: true, recoveryHashes: hashes })
          .where('userId', '=', userId)
          .execute();
        await endLogins(change, userId, { except: loginId });
        await audit(change, { actorId: userId, action: 'second_factor_on', subjectId: userId });
        return { recoveryCodes: codes };
      }),
    ),

    // Open to a parent too, who may have been staff when they turned it on.
    route('POST /api/me/second-factor/off', ({ app, actor, body: { code } }) =>
      withCode(app, { userId: adultId(actor), code }, async (change) => {
        const { userId } = actor;
        const required = await change.tx
          .selectFrom('access.secondFactorRequired')
          .select('role')
          .where('userId', '=', userId)
          .executeTakeFirst();
        if (required) throw new ApiError('second_factor_required');
        await change.tx.deleteFrom('secondFactors').where('userId', '=', userId).execute();
        await audit(change, { actorId: userId, action: 'second_factor_off', subjectId: userId });
      }),
    ),

    route('GET /api/district/second-factor', async ({ app, actor }) => ({
      required: (await accessDistrict(app.db, actor)).requiresSecondFactor,
    })),

    route('PUT /api/district/second-factor', ({ app, actor, body }) =>
      app.write(async (change) => {
        const { tx } = change;
        const { id } = await accessDistrict(tx, actor);
        if (body.required && !(await secondFactorOf(tx, actor)).on) throw new ApiError('second_factor_first');
        await tx.updateTable('districts').set({ requiresSecondFactor: body.required }).where('id', '=', id).execute();
        const admins = await tx
          .selectFrom('access.roles')
          .select('userId')
          .where('role', 'in', ['district_admin', 'principal'])
          .execute();
        for (const { userId } of admins) announceAccess(change, userId);
        await audit(change, {
          actorId: actor.userId,
          action: 'second_factor_requirement_changed',
          subjectId: id,
          details: body,
        });
        return body;
      }),
    ),
  ],
};
