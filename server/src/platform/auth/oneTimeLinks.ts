import { createHash } from 'node:crypto';
import { ApiError } from '@classroom/contract/errors';
import type { Change } from '../change';
import { after } from '../clock';
import { randomToken } from '../secrets';

/** Also the first part of the link's path. */
export type Purpose = 'setup' | 'invite' | 'reset' | 'verify' | 'family' | 'claim';

interface Link {
  id: string;
  userId: string | null;
  email: string | null;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Only the token's hash is stored, so the link can be shown once. */
export async function createLink(
  { tx, now }: Change,
  purpose: Purpose,
  { lifetime, userId, email }: { lifetime: number; userId?: string; email?: string },
): Promise<{ id: string; path: string; expiresAt: string }> {
  const token = randomToken();
  const link = await tx
    .insertInto('oneTimeLinks')
    .values({ purpose, tokenHash: hashToken(token), userId, email, expiresAt: after(now, lifetime) })
    .returning(['id', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return { ...link, path: `/${purpose}/${token}` };
}

/** Gives a link a new token, for a job to mail without its ever being stored. Nothing, if the link is gone. */
export async function renewLink({ tx }: Change, id: string): Promise<{ token: string; path: string } | undefined> {
  const token = randomToken();
  const link = await tx
    .updateTable('oneTimeLinks')
    .set({ tokenHash: hashToken(token) })
    .where('id', '=', id)
    .returning('purpose')
    .executeTakeFirst();
  return link && { token, path: `/${link.purpose}/${token}` };
}

/** The link, locked until commit, so that of two who use it together the second finds it gone. */
export async function accessLink({ tx, now }: Change, purpose: Purpose, token: string): Promise<Link> {
  return tx
    .selectFrom('oneTimeLinks')
    .select(['id', 'userId', 'email'])
    .where('tokenHash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('link_invalid'));
}

export async function spendLink({ tx }: Change, id: string): Promise<void> {
  await tx.deleteFrom('oneTimeLinks').where('id', '=', id).execute();
}

/** Voids every link of one purpose, or those of one user. */
export async function voidLinks({ tx }: Change, purpose: Purpose, userId?: string): Promise<void> {
  const links = tx.deleteFrom('oneTimeLinks').where('purpose', '=', purpose);
  await (userId ? links.where('userId', '=', userId) : links).execute();
}
