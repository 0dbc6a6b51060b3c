import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Id, Person } from './fields';

export const PhotoConsent = type({
  /** False if anyone has said no. */
  allowed: 'boolean',
  /** The viewer's own answer, or the office's. Null until one is given. */
  own: 'boolean | null',
  /** The guardians who said no, for the office alone. It may clear the answer of one who is no longer a guardian. */
  refusedBy: Person.merge({ canClear: 'boolean' }).array(),
});
export type PhotoConsent = typeof PhotoConsent.infer;

export const photoConsentEndpoints = defineEndpoints({
  'GET /api/students/:studentId/photo-consent': {
    summary: 'Whether a student may appear in photos, for their guardians and the office',
    reply: PhotoConsent,
  },
  'PUT /api/students/:studentId/photo-consent': {
    summary: "Give one's own answer, or the office's. One no outweighs every yes",
    body: type({ allowed: 'boolean' }),
    reply: PhotoConsent,
  },
  'DELETE /api/students/:studentId/photo-consent/:userId': {
    summary: 'Clear the answer of someone who is no longer a guardian',
    reply: PhotoConsent,
  },
  'GET /api/photo-refusals': {
    summary: "The children in the viewer's current classes who must not appear in photos",
    reply: type({ items: Child.merge({ classIds: Id.array() }).array() }),
  },
  'GET /api/photo-options/:photoId': {
    summary: 'What the viewer may do about a photo',
    reply: type({ can: { takeDown: 'boolean', report: 'boolean' } }),
  },
  'DELETE /api/photos/:photoId': {
    summary: 'Take a photo down from every story, album and wishlist item, and from the disk',
  },
});
