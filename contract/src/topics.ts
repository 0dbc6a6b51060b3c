/** What a reader switches on or off as one. */
export const topics = [
  'messages',
  'announcements',
  'attendance',
  'stories',
  'comments',
  'calendar',
  'signups',
  'points',
  'joining',
] as const;
export type Topic = (typeof topics)[number];
