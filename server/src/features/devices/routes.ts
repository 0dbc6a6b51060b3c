import { endLogins } from '../../platform/auth/logins';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { adultId } from '../accounts/access';
import { devicesOf } from './devices';

export const devices: Feature = {
  routes: [
    route('GET /api/me/devices', async ({ app, actor }) => ({ items: await devicesOf(app, actor) })),

    route('DELETE /api/me/devices/:deviceId', async ({ app, actor, params: { deviceId } }) => {
      if (!(await devicesOf(app, actor)).some(({ id }) => id === deviceId)) throw notFound();
      await app.write((change) => endLogins(change, actor.userId, { only: deviceId }));
    }),

    route('DELETE /api/me/devices', ({ app, actor }) =>
      app.write((change) => endLogins(change, adultId(actor), { except: actor.loginId })),
    ),
  ],
};
