import { type NewAccount, normalizeIdentifier } from '@classroom/contract/accounts';
import { fieldError } from '@classroom/contract/errors';
import type { Role } from '@classroom/contract/roles';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { announceAccess } from '../../platform/auth/logins';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { hashPassword } from './passwords';

export type User = Selectable<Tables['users']>;

export interface AccountToCreate extends Omit<NewAccount, 'password'> {
  passwordHash: string;
}

export interface Position {
  role: Role;
  districtId?: string | null;
  schoolId?: string | null;
  studentId?: string;
}

/** What someone signs in with. */
export function identifierOf(users: string): RawBuilder<string> {
  return sql`coalesce(${sql.ref(`${users}.email`)}, ${sql.ref(`${users}.username`)}, '')`;
}

function columnFor(identifier: string): 'email' | 'username' {
  return identifier.includes('@') ? 'email' : 'username';
}

/** The address's holder first, then anyone who lost it to them and has it as a username. */
export function findUsers(db: Db, typed: string): Promise<User[]> {
  const identifier = normalizeIdentifier(typed);
  return db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.or({ email: identifier, username: identifier }))
    .orderBy(sql`email is not distinct from ${identifier}`, 'desc')
    .execute();
}

export function loadUser(db: Db, userId: string): Promise<User> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** Hashing is slow on purpose, so it is done before the transaction opens. */
export async function withHash({ name, identifier, language, password }: NewAccount): Promise<AccountToCreate> {
  return { name, identifier, language, passwordHash: await hashPassword(password) };
}

export async function createUser({ tx, now }: Change, account: AccountToCreate): Promise<string> {
  const { name, identifier, passwordHash, language = 'en' } = account;
  const { id } = await tx
    .insertInto('users')
    .values({ name, [columnFor(identifier)]: identifier, passwordHash, language, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => fieldError('identifier', 'identifier_taken'));
  return id;
}

/** For someone whom an import named, and who has had no way to sign in. */
export async function giveCredentials(
  { tx }: Change,
  userId: string,
  { name, identifier, passwordHash, language }: AccountToCreate,
): Promise<void> {
  if ((await findUsers(tx, identifier)).some((holder) => holder[columnFor(identifier)] === identifier))
    throw fieldError('identifier', 'identifier_taken');
  await tx
    .updateTable('users')
    .set({ name, [columnFor(identifier)]: identifier, passwordHash, language })
    .where('id', '=', userId)
    .execute();
}

/** Does nothing if the position is already held. The caller checks the right to grant it. */
export async function grantRole(change: Change, userId: string, position: Position): Promise<void> {
  await change.tx
    .insertInto('memberships')
    .values({ userId, ...position, createdAt: change.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  announceAccess(change, userId);
}
