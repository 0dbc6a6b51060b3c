import type { LinkType } from '@classroom/contract/links';
import { sql } from 'kysely';
import type { AudienceKind } from '../../platform/database/tables/platform';

/** Who may open each kind of link. */
export const openers: Record<LinkType, AudienceKind> = {
  home: 'class_parents',
  account: 'user',
  roster: 'class_staff',
  report: 'report',
  story: 'post',
  scheduled: 'user',
  note: 'note',
  thread: 'thread',
  event: 'event',
  points: 'student_points',
  wishlist: 'class_adults',
};

/** A title may name a class, an event or a child, so it leaves the list when its reader can no longer open it. */
export const stillOpens = sql<boolean>`access.is_in_audience(${JSON.stringify(openers)}::jsonb ->> n.link_type, n.link_id, n.user_id)`;
