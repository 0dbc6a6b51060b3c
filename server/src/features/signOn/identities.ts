import { EmailAddress } from '@classroom/contract/accounts';
import { ApiError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import type { Change } from '../../platform/change';
import { notFound } from '../../platform/http/route';
import { setVerifiedEmail } from '../accounts/addresses';
import { grantRole, loadUser } from '../accounts/users';
import { markJoined } from '../rosterInvitations/claiming';
import { accountOfStudent } from '../studentCodes/accounts';
import type { Identity } from './provider';
import { removeIdentities } from './revocation';

type Proved = Identity & { provider: string };

const storable = (text: string): string =>
  text
    .replace(/\p{Cc}/gu, '')
    .trim()
    .slice(0, limits.name)
    .toWellFormed();

/** Locked until commit, so that two first sign-ins make one account. */
async function holderOf({ tx }: Change, { issuer, subject }: Proved): Promise<string | undefined> {
  await sql`select pg_advisory_xact_lock(hashtext(${`${issuer} ${subject}`}))`.execute(tx);
  const held = await tx
    .selectFrom('identities')
    .select('userId')
    .where((eb) => eb.and({ issuer, subject }))
    .executeTakeFirst();
  return held?.userId;
}

/** The earlier token is dead if its owner has meanwhile withdrawn their consent at the provider. */
async function keepLatestToken({ tx }: Change, { issuer, subject, refreshToken }: Proved): Promise<void> {
  if (!refreshToken) return;
  await tx
    .updateTable('identities')
    .set({ refreshToken })
    .where((eb) => eb.and({ issuer, subject }))
    .execute();
}

export async function linkIdentity(change: Change, userId: string, identity: Proved): Promise<void> {
  const holder = await holderOf(change, identity);
  if (holder === userId) return keepLatestToken(change, identity);
  if (holder) throw new ApiError('identity_taken');
  const { provider, issuer, subject, refreshToken, email = '' } = identity;
  await change.tx
    .insertInto('identities')
    .values({ userId, provider, issuer, subject, refreshToken, label: storable(email), linkedAt: change.now })
    .execute();
  await audit(change, { actorId: userId, action: 'identity_linked', subjectId: userId, details: { provider } });
}

export async function unlinkIdentity(change: Change, userId: string, id: string): Promise<void> {
  const { tx } = change;
  const user = await tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const [provider] = await removeIdentities(change, { userId, id });
  if (!provider) throw notFound();
  const another = await tx.selectFrom('identities').select('id').where('userId', '=', userId).executeTakeFirst();
  if (!another && !(user.passwordHash && (user.email ?? user.username))) throw new ApiError('last_way_in');
  await audit(change, { actorId: userId, action: 'identity_unlinked', subjectId: userId, details: { provider } });
}

/** The person whom a roster from the same service lists under one of these keys. */
async function onRoster(change: Change, keys: NonNullable<Identity['rosterKeys']>): Promise<string | undefined> {
  const { tx } = change;
  for (const { kind, key } of keys) {
    const record = await tx
      .selectFrom('rosterRecords')
      .select('recordId')
      .where((eb) => eb.and({ source: 'clever', kind, key }))
      .executeTakeFirst();
    if (!record) continue;
    if (kind === 'student') {
      const attends = await tx
        .selectFrom('students')
        .select('id')
        .where('id', '=', record.recordId)
        .where('leftAt', 'is', null)
        .forNoKeyUpdate()
        .executeTakeFirst();
      return attends && accountOfStudent(change, attends.id);
    }
    if ((await loadUser(tx, record.recordId)).awaited) await markJoined(change, record.recordId);
    return record.recordId;
  }
  return undefined;
}

/** An address that matches an account joins nothing. One that the provider does not vouch for claims nothing. */
async function newParent(change: Change, { name, email, emailVouched }: Proved, language: string): Promise<string> {
  const { tx, now } = change;
  const address = emailVouched && EmailAddress.allows(email) ? EmailAddress.assert(email) : undefined;
  const taken =
    address &&
    (await tx
      .selectFrom('users')
      .select('id')
      .where('email', '=', address)
      .where('emailVerifiedAt', 'is not', null)
      .executeTakeFirst());
  if (taken) throw new ApiError('link_in_settings');
  const shown = storable(name) || storable(email?.split('@')[0] ?? '') || '?';
  const { id } = await tx
    .insertInto('users')
    .values({ name: shown, language, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await grantRole(change, id, { role: 'parent' });
  if (address) await setVerifiedEmail(change, id, address);
  return id;
}

/** The account that an identity signs in to, which is made or matched the first time. */
export async function accountFor(change: Change, identity: Proved, language: string): Promise<string> {
  const holder = await holderOf(change, identity);
  if (holder) {
    await keepLatestToken(change, identity);
    return holder;
  }
  const userId = identity.rosterKeys
    ? await onRoster(change, identity.rosterKeys)
    : await newParent(change, identity, language);
  if (!userId) throw new ApiError('not_on_roster');
  // A student is matched afresh each time, so that a merge or a withdrawal holds at once.
  if (identity.rosterKeys?.[0]?.kind !== 'student') await linkIdentity(change, userId, identity);
  return userId;
}
