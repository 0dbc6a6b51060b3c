import { normalizeIdentifier } from '@classroom/contract/accounts';
import { ApiError, fieldError } from '@classroom/contract/errors';
import type { App } from '../../platform/app';
import { guess, perAccount, perAddress } from '../../platform/auth/throttle';
import type { Actor } from '../../platform/auth/tokens';
import { after, MINUTE } from '../../platform/clock';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { isPassword } from './passwords';
import { findUsers, loadUser, type User } from './users';

const FRESH = 10 * MINUTE;

export function accessByPassword(
  app: App,
  { identifier, password }: { identifier: string; password: string },
  address: string,
): Promise<User> {
  return guess(
    app,
    [perAddress('password', address), perAccount('password', normalizeIdentifier(identifier))],
    async () => {
      const [first, second] = await findUsers(app.db, identifier);
      if ((await isPassword(first?.passwordHash, password)) && first) return first;
      if (second && (await isPassword(second.passwordHash, password))) return second;
      throw new ApiError('wrong_credentials');
    },
  );
}

/** The actor's account, once they have typed its password again in `field`. With no password, a fresh sign-in will do. */
export async function accessOwnAccount(app: App, actor: Actor, field: string, password = ''): Promise<User> {
  if (actor.role === 'student') throw notFound();
  const user = await loadUser(app.db, actor.userId);
  if (!user.passwordHash) {
    const { createdAt } = await app.db
      .selectFrom('logins')
      .select('createdAt')
      .where('id', '=', actor.loginId)
      .executeTakeFirstOrThrow();
    if (createdAt < after(app.clock.now(), -FRESH)) throw new ApiError('sign_in_again');
    return user;
  }
  if (!password) throw invalidField(field, 'required');
  return guess(app, [perAccount('current password', user.id)], async () => {
    if (!(await isPassword(user.passwordHash, password))) throw fieldError(field, 'wrong_password');
    return user;
  });
}
