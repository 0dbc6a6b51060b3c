import type { Role } from '@classroom/contract/roles';
import type { App } from '../../platform/app';
import { liveActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { accessPhoto, accessUploadFolder } from './access';
import { allSizes, type PhotoPlace, pathOf, removePhotoFiles, sweepUnusedUploads } from './files';
import { isCurrentLink, presentPhoto } from './links';

/** Files first, so that no row is ever without its photo. */
async function storePhoto({ db, storage, clock }: App, actor: Actor, place: PhotoPlace, upload: Buffer): Promise<void> {
  // The image library is large, and a server that only answers readers never needs it.
  const { encodePhoto } = await import('./encode');
  const { files, ...shape } = await encodePhoto(upload);
  await Promise.all(allSizes.map((size) => storage.put(pathOf(place, size), files[size])));
  await db
    .insertInto('photos')
    .values({ ...place, ...shape, ownerId: actor.userId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const photos: Feature = {
  jobs: [removePhotoFiles, sweepUnusedUploads],
  routes: [
    route('PUT /api/photos/:photoId', async ({ app, actor, params: { photoId: id }, query, body }) => {
      const folder = await accessUploadFolder(app.db, actor, query);
      const stored = app.db.selectFrom('photos').select(['id', 'width', 'height', 'placeholder']).where('id', '=', id);
      if (!(await stored.executeTakeFirst())) await storePhoto(app, actor, { id, folder }, body);
      return presentPhoto(
        app,
        actor,
        await stored.where('ownerId', '=', actor.userId).executeTakeFirstOrThrow(notFound),
      );
    }),

    route('GET /api/photos/:photoId/:size', async ({ app, params, query }) => {
      const actor =
        isCurrentLink(app, { ...params, ...query }) &&
        (await liveActor(app, { loginId: query.login, role: query.role as Role }));
      if (!actor) throw notFound();
      return app.storage.read(pathOf(await accessPhoto(app.db, actor, params.photoId), params.size));
    }),
  ],
};
