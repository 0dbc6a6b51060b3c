import { audit } from '../../platform/audit';
import { startLogin } from '../../platform/auth/logins';
import { accessLink, voidLinks } from '../../platform/auth/oneTimeLinks';
import { sessionFor } from '../../platform/auth/requests';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { createUser, grantRole, withHash } from '../accounts/users';
import { createClass } from '../joining/classes';
import { knownTimeZone } from './timeZones';

export const setup: Feature = {
  routes: [
    route('POST /api/setup/preview', async ({ app, body }) => {
      await app.write((change) => accessLink(change, 'setup', body.token));
      return { timeZones: Intl.supportedValuesOf('timeZone'), engineHost: app.config.engine?.host ?? null };
    }),

    route('POST /api/setup', async (context) => {
      const { app, body } = context;
      const timeZone = knownTimeZone(body.timeZone);
      const account = await withHash(body);

      const { actor, classId } = await app.write(async (change) => {
        const { tx } = change;
        await accessLink(change, 'setup', body.token);
        await voidLinks(change, 'setup');
        const userId = await createUser(change, account);
        const district = await tx
          .insertInto('districts')
          .values({ name: body.districtName ?? body.schoolName, sponsorship: body.sponsorship ?? 'everyone' })
          .returning('id')
          .executeTakeFirstOrThrow();
        const school = await tx
          .insertInto('schools')
          .values({ districtId: district.id, name: body.schoolName, timeZone })
          .returning('id')
          .executeTakeFirstOrThrow();
        await grantRole(change, userId, { role: 'district_admin', districtId: district.id });
        await audit(change, { actorId: userId, action: 'district_set_up', subjectId: district.id });

        let taught: string | null = null;
        if (body.className) {
          await grantRole(change, userId, { role: 'teacher', schoolId: school.id });
          taught = await createClass(change, { name: body.className, schoolId: school.id, teacherId: userId });
        }
        return { classId: taught, actor: await startLogin(change, userId) };
      });
      return { ...(await sessionFor(context, actor)), classId };
    }),
  ],
};
