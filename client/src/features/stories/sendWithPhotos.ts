import type { Query } from '@classroom/contract/api';
import { dropKeptPhoto } from '@/sync/keptPhotos';
import { uploadKeptPhoto } from '@/sync/uploadKeptPhoto';

/** For a post that does not go through the outbox. Its photos stay on the device until the server has taken it. */
export async function sendWithPhotos(
  photos: { id: string }[],
  place: Query<'PUT /api/photos/:photoId'>,
  send: () => Promise<unknown>,
): Promise<void> {
  for (const { id } of photos) await uploadKeptPhoto(id, place);
  await send();
  for (const { id } of photos) await dropKeptPhoto(id);
}
