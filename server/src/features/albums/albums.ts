import type { Album } from '@classroom/contract/albums';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';
import { requireOwnPhotos } from '../photos/access';
import { discardUnheldPhotos } from '../photos/files';
import { presentPhoto, type StoredPhoto, storedPhoto } from '../photos/links';

export interface AlbumKey {
  id: string;
  classId: string;
}

export async function loadAlbums(app: App, actor: Actor, which: RawBuilder<unknown>): Promise<Album[]> {
  const { rows } = await sql<Omit<Album, 'cover' | 'can'> & { cover: StoredPhoto | null; archived: boolean }>`
    select a.id, a.title, a.class_id, c.name as class_name, c.archived_at is not null as archived,
      (select count(*) from album_photos p where p.album_id = a.id) as photo_count,
      (select ${storedPhoto('p.photoId')} from album_photos p where p.album_id = a.id order by p.position desc limit 1) as cover
    from albums a join classes c on c.id = a.class_id
    where ${which} and a.class_id in (select m.class_id from access.class_adults m where ${isActor('m', actor)})
    order by a.created_at desc`.execute(app.db);
  return rows.map((row) => ({
    ...row,
    cover: row.cover && presentPhoto(app, actor, row.cover),
    can: { edit: actor.role === 'teacher' && !row.archived },
  }));
}

export async function accessAlbum(app: App, actor: Actor, albumId: string): Promise<Album> {
  const [album] = await loadAlbums(app, actor, sql`a.id = ${albumId}`);
  if (!album) throw notFound();
  return album;
}

/** An album of a class that the actor teaches, locked until commit. */
export async function findAlbumToEdit(tx: Db, actor: Actor, albumId: string): Promise<AlbumKey | undefined> {
  if (actor.role !== 'teacher') return undefined;
  const taught = tx
    .selectFrom('access.teachers')
    .select('classId')
    .where('userId', '=', actor.userId)
    .where('archived', '=', false);
  return tx
    .selectFrom('albums')
    .select(['id', 'classId'])
    .where('id', '=', albumId)
    .where('classId', 'in', taught)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function announceAlbum({ announce }: Change, { id, classId }: AlbumKey): void {
  announce({ kind: 'class_adults', id: classId }, { channel: 'albums', albumId: id });
}

export async function addToAlbum(
  change: Change,
  actor: Actor,
  album: AlbumKey,
  photos: { id: string; description?: string }[],
): Promise<void> {
  if (photos.length === 0) return;
  await requireOwnPhotos(
    change.tx,
    actor,
    photos.map(({ id }) => id),
  );
  // An album shows its newest first, so a batch goes in backwards to keep its own order.
  const rows = photos.map(({ id, description = '' }) => ({ albumId: album.id, photoId: id, description })).reverse();
  await change.tx
    .insertInto('albumPhotos')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  announceAlbum(change, album);
}

/** One photo, or all of them. */
export async function removeFromAlbum(change: Change, album: AlbumKey, photoId?: string): Promise<void> {
  const all = change.tx.deleteFrom('albumPhotos').where('albumId', '=', album.id);
  const removed = await (photoId ? all.where('photoId', '=', photoId) : all).returning('photoId').execute();
  await discardUnheldPhotos(
    change,
    removed.map((row) => row.photoId),
  );
  announceAlbum(change, album);
}
