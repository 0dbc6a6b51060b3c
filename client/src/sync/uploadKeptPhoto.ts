import type { Query } from '@classroom/contract/api';
import { ApiError } from '@classroom/contract/errors';
import { currentAccount } from './account';
import { uploadPhoto } from './api';
import { openKeptPhoto } from './keptPhotos';

/** For a write that waits for the server. What goes through the outbox is uploaded by it. */
export async function uploadKeptPhoto(photoId: string, query: Query<'PUT /api/photos/:photoId'>): Promise<void> {
  const file = await openKeptPhoto(photoId, currentAccount());
  if (!file) throw new ApiError('not_a_picture');
  await uploadPhoto({ photoId, uri: file.uri, query }).finally(file.close);
}
