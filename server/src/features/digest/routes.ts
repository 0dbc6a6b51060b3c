import type { Updateable } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { requireKnownZone } from '../notifications/settings';
import { digestLinkParts, findDigests, mailDigest, USUAL_HOUR } from './jobs';

function requireParent({ role }: Actor): void {
  if (role !== 'parent') throw notFound();
}

async function save(db: Db, userId: string, values: Updateable<Tables['digests']>): Promise<void> {
  await db
    .insertInto('digests')
    .values({ ...values, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .execute();
}

export const digest: Feature = {
  jobs: [findDigests, mailDigest],
  routes: [
    route('GET /api/me/digest', async ({ app, actor }) => {
      requireParent(actor);
      const chosen = await app.db
        .selectFrom('digests')
        .selectAll()
        .where('userId', '=', actor.userId)
        .executeTakeFirst();
      return { enabled: chosen?.enabled ?? true, hour: chosen?.hour ?? USUAL_HOUR };
    }),

    route('PUT /api/me/digest', async ({ app, actor, body }) => {
      requireParent(actor);
      await requireKnownZone(app.db, body.timeZone, 'timeZone');
      await save(app.db, actor.userId, body);
    }),

    route('POST /api/unsubscribe-digest/:userId/:signature', async ({ app, params: { userId, signature } }) => {
      if (!app.tokens.isSignedLink(digestLinkParts(userId), signature)) throw notFound();
      await save(app.db, userId, { enabled: false });
    }),
  ],
};
