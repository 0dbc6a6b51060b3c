import { pageSizes } from '@classroom/contract/limits';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { accessClassAsTeacher } from '../joining/access';
import { accessScope } from '../joining/scope';
import { presentPhoto } from '../photos/links';
import {
  type AlbumKey,
  accessAlbum,
  addToAlbum,
  announceAlbum,
  findAlbumToEdit,
  loadAlbums,
  removeFromAlbum,
} from './albums';

function changeAlbum(
  app: App,
  actor: Actor,
  albumId: string,
  work: (change: Change, album: AlbumKey) => Promise<unknown>,
): Promise<unknown> {
  return app.write(async (change) => {
    const album = await findAlbumToEdit(change.tx, actor, albumId);
    if (!album) throw notFound();
    return work(change, album);
  });
}

export const albums: Feature = {
  routes: [
    route('GET /api/albums', async ({ app, actor, query }) => ({
      items: await loadAlbums(app, actor, sql`a.class_id = any (${await accessScope(app.db, actor, query)})`),
    })),

    route('POST /api/albums', async ({ app, actor, body }) => {
      await app.write(async (change) => {
        await accessClassAsTeacher(change.tx, actor, body.classId);
        await change.tx
          .insertInto('albums')
          .values({ ...body, createdAt: change.now })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        announceAlbum(change, body);
      });
      return accessAlbum(app, actor, body.id);
    }),

    route('GET /api/albums/:albumId', async ({ app, actor, params, query }) => {
      const album = await accessAlbum(app, actor, params.albumId);
      const photos = await app.db
        .selectFrom('albumPhotos as a')
        .innerJoin('photos as p', 'p.id', 'a.photoId')
        .where('a.albumId', '=', album.id)
        .select(['p.id', 'p.width', 'p.height', 'p.placeholder', 'a.description'])
        .orderBy('a.position', 'desc')
        .limit(pageSizes.album)
        .offset(query.offset ?? 0)
        .execute();
      return { album, items: photos.map((photo) => presentPhoto(app, actor, photo)), total: album.photoCount };
    }),

    route('PATCH /api/albums/:albumId', async ({ app, actor, params, body }) => {
      await changeAlbum(app, actor, params.albumId, async (change, album) => {
        await change.tx.updateTable('albums').set(body).where('id', '=', album.id).execute();
        announceAlbum(change, album);
      });
      return accessAlbum(app, actor, params.albumId);
    }),

    route('DELETE /api/albums/:albumId', ({ app, actor, params }) =>
      changeAlbum(app, actor, params.albumId, async (change, album) => {
        await removeFromAlbum(change, album);
        await change.tx.deleteFrom('albums').where('id', '=', album.id).execute();
      }),
    ),

    route('POST /api/albums/:albumId/photos', ({ app, actor, params, body }) =>
      changeAlbum(app, actor, params.albumId, (change, album) => addToAlbum(change, actor, album, body.photos)),
    ),

    route('DELETE /api/albums/:albumId/photos/:photoId', ({ app, actor, params }) =>
      changeAlbum(app, actor, params.albumId, (change, album) => removeFromAlbum(change, album, params.photoId)),
    ),
  ],
};
