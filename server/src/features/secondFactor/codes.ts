import { normalizeCode } from '@classroom/contract/codes';
import { fieldError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import type { App } from '../../platform/app';
import { guess, perAccount } from '../../platform/auth/throttle';
import type { Change } from '../../platform/change';
import { randomCode } from '../joining/classes';

const RECOVERY_CODES = 10;

export function newSecret(issuer: string, label: string): { secret: string; uri: string } {
  const secret = new Secret({ size: 20 });
  return { secret: secret.base32, uri: new TOTP({ secret, issuer, label }).toString() };
}

function hashOf({ tokens }: App, code: string): string {
  return tokens.signLink(['recovery code', normalizeCode(code)]);
}

export function newRecoveryCodes(app: App): { codes: string[]; hashes: string[] } {
  const codes = Array.from({ length: RECOVERY_CODES }, () => `${randomCode(5)}-${randomCode(5)}`);
  return { codes, hashes: codes.map((code) => hashOf(app, code)) };
}

/** Each code works once. One step either side is allowed, for a phone whose clock is off. */
async function useUp(app: App, { tx, now }: Change, userId: string, code: string, confirmed: boolean): Promise<void> {
  const wrong = fieldError('code', 'wrong_code');
  const factor = await tx
    .selectFrom('secondFactors')
    .selectAll()
    .where((eb) => eb.and({ userId, confirmed }))
    .forUpdate()
    .executeTakeFirstOrThrow(() => wrong);
  const update = tx.updateTable('secondFactors').where('userId', '=', userId);
  const hash = hashOf(app, code);
  if (factor.recoveryHashes.includes(hash)) {
    await update.set({ recoveryHashes: sql`array_remove(recovery_hashes, ${hash})` }).execute();
    return;
  }
  const [totp, timestamp, token] = [new TOTP({ secret: factor.secret }), Date.parse(now), normalizeCode(code)];
  const offBy = /^\d{6}$/.test(token) ? totp.validate({ token, timestamp, window: 1 }) : null;
  const step = totp.counter({ timestamp }) + (offBy ?? 0);
  if (offBy === null || step <= factor.lastStep) throw wrong;
  await update.set({ lastStep: step }).execute();
}

/** Does `work` in the transaction that uses a right code up. Wrong ones are counted. */
export function withCode<T>(
  app: App,
  { userId, code, confirmed = true }: { userId: string; code: string; confirmed?: boolean },
  work: (change: Change) => Promise<T>,
): Promise<T> {
  return guess(app, [perAccount('second factor', userId)], () =>
    app.write(async (change) => {
      await useUp(app, change, userId, code, confirmed);
      return work(change);
    }),
  );
}
