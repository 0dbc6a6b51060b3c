import { randomBytes } from 'node:crypto';
import type { Db } from './database/database';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A secret made on first use. It lives in the database, so every process shares it and a backup holds it. */
export async function storedSecret(db: Db, name: string, make: () => string = randomToken): Promise<string> {
  await db
    .insertInto('secrets')
    .values({ name, value: make() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return value;
}
