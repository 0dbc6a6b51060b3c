import { normalizeIdentifier } from '@classroom/contract/accounts';
import { ApiError, fieldError } from '@classroom/contract/errors';
import type { App } from '../../platform/app';
import { guess, perAccount, perAddress } from '../../platform/auth/throttle';
import type { Actor } from '../../platform/auth/tokens';
import { notFound } from '../../platform/http/route';
import { isPassword } from './passwords';
import { findUsers, loadUser, type User } from './users';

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

/** The actor's account, once they have typed its password again in `field`. */
export async function accessOwnAccount(app: App, actor: Actor, field: string, password: string): Promise<User> {
  if (actor.role === 'student') throw notFound();
  const user = await loadUser(app.db, actor.userId);
  return guess(app, [perAccount('current password', user.id)], async () => {
    if (!(await isPassword(user.passwordHash, password))) throw fieldError(field, 'wrong_password');
    return user;
  });
}
