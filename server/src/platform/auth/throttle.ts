import { ApiError } from '@classroom/contract/errors';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { App } from '../app';
import { after, MINUTE } from '../clock';
import type { Db } from '../database/database';
import { hashToken } from './oneTimeLinks';

const WINDOW = 10 * MINUTE;

export interface Allowance {
  key: string;
  attempts: number;
}

/** Keys are hashed, as people do type their password where the name goes. */
export function perAccount(what: string, account: string): Allowance {
  return { key: hashToken(`${what} ${account}`), attempts: 10 };
}

/** Some proxies add the port, and one IPv6 customer has a whole /64. Neither may buy a fresh allowance. */
function networkOf(reported: string): string {
  const address = reported.replace(/^\[(.*)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(address)) return reported;
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}

/** A whole school shares one address on back-to-school night, typing errors and all. */
export function perAddress(what: string, address: string): Allowance {
  return { key: hashToken(`${what} ${networkOf(address)}`), attempts: 1_000 };
}

/** Counts an attempt, and refuses it past the allowance. Call it outside the transaction, which a failure rolls back. */
export async function spend({ db, clock }: App, { key, attempts }: Allowance): Promise<void> {
  const now = clock.now();
  const lapsed = sql`throttles.resets_at <= ${now}`;
  const row = await db
    .insertInto('throttles')
    .values({ key, attempts: 1, resetsAt: after(now, WINDOW) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attempts: sql`case when ${lapsed} then 1 else throttles.attempts + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else throttles.resets_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.attempts <= attempts) return;
  throw new ApiError('too_many_attempts', {
    retryAfterSeconds: Math.ceil((Date.parse(row.resetsAt) - Date.parse(now)) / 1000),
  });
}

/** Runs a guess at a secret. It counts beforehand, so parallel guesses cannot slip by, and a right one is given back. */
export async function guess<T>(app: App, allowances: Allowance[], attempt: () => Promise<T>): Promise<T> {
  for (const allowance of allowances) await spend(app, allowance);
  const result = await attempt();
  for (const { key } of allowances) {
    await app.db
      .updateTable('throttles')
      .set({ attempts: sql`greatest(attempts - 1, 0)` })
      .where('key', '=', key)
      .execute();
  }
  return result;
}

export async function forgive(db: Db, { key }: Allowance): Promise<void> {
  await db.deleteFrom('throttles').where('key', '=', key).execute();
}
