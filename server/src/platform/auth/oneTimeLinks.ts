import { createHash, randomUUID } from 'node:crypto';
import { ApiError } from '@classroom/contract/errors';
import type { Insertable } from 'kysely';
import type { Change } from '../change';
import { after } from '../clock';
import type { Tables } from '../database/tables';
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

interface Terms {
  lifetime: number;
  userId?: string;
  email?: string;
}

interface NewLink {
  id: string;
  path: string;
  expiresAt: string;
}

/** A link, which works once its `row` is stored. That holds only the token's hash, so the link can be shown once. */
export function draftLink(
  now: string,
  purpose: Purpose,
  { lifetime, userId, email }: Terms,
): NewLink & { row: Insertable<Tables['oneTimeLinks']> } {
  const [id, token, expiresAt] = [randomUUID(), randomToken(), after(now, lifetime)];
  const row = { id, purpose, tokenHash: hashToken(token), userId, email, expiresAt };
  return { id, path: `/${purpose}/${token}`, expiresAt, row };
}

export async function createLink({ tx, now }: Change, purpose: Purpose, terms: Terms): Promise<NewLink> {
  const { row, ...link } = draftLink(now, purpose, terms);
  await tx.insertInto('oneTimeLinks').values(row).execute();
  return link;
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
