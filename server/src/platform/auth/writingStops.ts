import type { Name } from '@classroom/contract/api';

/** Settings of one's own account and device. */
const OWN_AFFAIRS = /^\w+ \/api\/(me|sessions|notifications|push-device|calendar-feed|purchases|family)(\/|$)/;

/** These put no words or pictures before a teacher or a family. */
const WORDLESS: Name[] = [
  'POST /api/threads',
  'POST /api/offices/:schoolId/thread',
  'PUT /api/threads/:threadId/read',
  'PUT /api/events/:eventId/rsvp',
  'PUT /api/slots/:slotId/signup',
  'POST /api/wishlist/:itemId/claims',
  'PUT /api/students/:studentId/photo-consent',
  'POST /api/reports',
  'POST /api/stories/seen',
  'PUT /api/claims/:claimId/brought',
];

/** The school needs these of every family, however it has behaved. */
const DUTIES: Name[] = [
  'PUT /api/stories/:storyId/acknowledgement',
  'PUT /api/stories/:storyId/slips/:studentId',
  'POST /api/attendance-notes',
];

/** Whether an account that was stopped from writing is refused. Any new endpoint that stores something is, unless listed here. */
export function isWriting(name: Name): boolean {
  return !/^(GET|DELETE) /.test(name) && !OWN_AFFAIRS.test(name) && ![...WORDLESS, ...DUTIES].includes(name);
}
