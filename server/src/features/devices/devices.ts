import type { Device } from '@classroom/contract/devices';
import type { App } from '../../platform/app';
import { IDLE_LIMIT } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { after } from '../../platform/clock';
import { adultId } from '../accounts/access';

/** This device first. A login's end moves on each day that it is used, which tells when that last was. */
export async function devicesOf({ db, clock }: App, actor: Actor): Promise<Device[]> {
  const logins = await db
    .selectFrom('logins')
    .selectAll()
    .where('userId', '=', adultId(actor))
    .where('awaitsCode', '=', false)
    .where('expiresAt', '>', clock.now())
    .orderBy((eb) => eb('id', '=', actor.loginId), 'desc')
    .orderBy('expiresAt', 'desc')
    .execute();
  return logins.map(({ id, device, createdAt, expiresAt }) => ({
    id,
    name: device,
    signedInAt: createdAt,
    lastUsedAt: after(expiresAt, -IDLE_LIMIT),
    current: id === actor.loginId,
  }));
}
