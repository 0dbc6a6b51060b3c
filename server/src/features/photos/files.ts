import { type PhotoSize, photoSizes } from '@classroom/contract/photoSizes';
import { sql } from 'kysely';
import type { Change } from '../../platform/change';
import { after, DAY } from '../../platform/clock';
import type { Job } from '../../platform/events/job';

export interface PhotoPlace {
  id: string;
  folder: string;
}

export const allSizes = Object.keys(photoSizes) as PhotoSize[];

export function pathOf({ id, folder }: PhotoPlace, size: PhotoSize): string {
  return size === 'full' ? `${folder}/${id}.jpg` : `${folder}/${id}.${size}.jpg`;
}

export const removePhotoFiles: Job<{ photos: PhotoPlace[] }> = {
  name: 'remove-photo-files',
  async run({ db, storage }, { photos }) {
    for (const photo of photos) {
      // A device may have uploaded it again since.
      if (
        await db
          .selectFrom('photos')
          .select('id')
          .where('id', '=', photo.id)
          .where('folder', '=', photo.folder)
          .executeTakeFirst()
      )
        continue;
      for (const size of allSizes) await storage.remove(pathOf(photo, size));
    }
  },
};

const isUnheld = sql<boolean>`not exists (select from access.held_photos h where h.photo_id = photos.id)`;

/** Call after letting go of photos: those that nothing else holds leave the database now, and the disk soon after. */
export async function discardUnheldPhotos({ tx, enqueue }: Change, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const photos = await tx
    .deleteFrom('photos')
    .where(sql<boolean>`id = any (${photoIds})`)
    .where(isUnheld)
    .returning(['id', 'folder'])
    .execute();
  if (photos.length > 0) await enqueue(removePhotoFiles, { photos });
}

/** Long enough for a device that went offline halfway through a story, over a school holiday. */
export const UNUSED_UPLOAD_KEPT_FOR = 21 * DAY;

/** Uploads whose story or message was given up. */
export const sweepUnusedUploads: Job = {
  name: 'sweep-unused-uploads',
  every: DAY,
  run: (app) =>
    app.write(async (change) => {
      const unused = await change.tx
        .selectFrom('photos')
        .select('id')
        .where('createdAt', '<', after(change.now, -UNUSED_UPLOAD_KEPT_FOR))
        .where(isUnheld)
        .execute();
      await discardUnheldPhotos(
        change,
        unused.map(({ id }) => id),
      );
    }),
};
