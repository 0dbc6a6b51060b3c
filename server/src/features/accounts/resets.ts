import type { App } from '../../platform/app';
import { audit } from '../../platform/audit';
import { endLogins } from '../../platform/auth/logins';
import { createLink, voidLinks } from '../../platform/auth/oneTimeLinks';
import { forgive, perAccount } from '../../platform/auth/throttle';
import type { Change } from '../../platform/change';
import { DAY } from '../../platform/clock';
import { OperatorError } from '../../platform/operatorError';
import { findUsers, type User } from './users';

/** The path of a link that sets a new password. Earlier ones stop working. */
export async function createResetLink(
  change: Change,
  userId: string,
  actorId: string | null,
  { lifetime = DAY, mailedTo }: { lifetime?: number; mailedTo?: string } = {},
): Promise<string> {
  await voidLinks(change, 'reset', userId);
  await audit(change, { actorId, action: 'password_reset_issued', subjectId: userId });
  return (await createLink(change, 'reset', { lifetime, userId, email: mailedTo })).path;
}

/** Whoever held the old password, or a link made with it, is out. */
export async function setPassword(
  change: Change,
  user: User,
  passwordHash: string,
  keepLoginId?: string,
): Promise<void> {
  await change.tx.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
  await voidLinks(change, 'reset', user.id);
  await change.tx.deleteFrom('calendarFeeds').where('userId', '=', user.id).execute();
  await endLogins(change, user.id, { except: keepLoginId });
  for (const identifier of [user.email, user.username]) {
    if (identifier) await forgive(change.tx, perAccount('password', identifier));
  }
}

export async function resetFromCommandLine(app: App, identifier: string): Promise<string> {
  const [user] = await findUsers(app.db, identifier);
  if (!user) throw new OperatorError(`No account has the email address or username "${identifier}".`);
  const path = await app.write((change) => createResetLink(change, user.id, null));
  return `Give ${user.name} this link to choose a new password. It works once, within 24 hours:\n${app.config.publicUrl}${path}`;
}
