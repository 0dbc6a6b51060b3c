import type { Selectable } from 'kysely';
import { audit } from '../../platform/audit';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';

function accessDistrict(db: Db, actor: Actor): Promise<Selectable<Tables['districts']>> {
  return db
    .selectFrom('access.roles as r')
    .innerJoin('districts as d', 'd.id', 'r.districtId')
    .where(isActor('r', actor))
    .selectAll('d')
    .executeTakeFirstOrThrow(notFound);
}

export const premium: Feature = {
  routes: [
    route('GET /api/district/sponsorship', ({ app, actor }) => accessDistrict(app.db, actor)),

    route('PUT /api/district/sponsorship', ({ app, actor, body }) =>
      app.write(async (change) => {
        const { id } = await accessDistrict(change.tx, actor);
        await change.tx.updateTable('districts').set(body).where('id', '=', id).execute();
        await audit(change, { actorId: actor.userId, action: 'sponsorship_changed', subjectId: id, details: body });
        return body;
      }),
    ),
  ],
};
