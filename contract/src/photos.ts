import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Id } from './fields';
import { limits } from './limits';

export const Photo = type({
  id: Id,
  width: 'number',
  height: 'number',
  /** The photo's dominant colour, shown until it loads. */
  placeholder: 'string',
  description: 'string',
  /** Signed paths on this server, which work for 15 minutes or more. */
  links: { small: 'string', medium: 'string', full: 'string' },
});
export type Photo = typeof Photo.infer;

export const photoEndpoints = defineEndpoints({
  'PUT /api/photos/:photoId': {
    summary:
      'Upload a photo for a class, a school or a thread, under an id made by the caller. A repeat returns the first',
    query: type({ 'classId?': Id, 'schoolId?': Id, 'threadId?': Id }),
    upload: { maxBytes: limits.photoBytes },
    reply: Photo,
  },
  'GET /api/photos/:photoId/:size': {
    summary: 'A photo, by a signed link whose login must still be allowed to see it',
    public: true,
    params: type({ size: "'small' | 'medium' | 'full'" }),
    query: type({ login: Id, role: 'string <= 20', expires: /^\d{1,12}$/, signature: 'string <= 100' }),
    download: 'image/jpeg',
  },
});
