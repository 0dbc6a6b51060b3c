/** The rest of a statement about the rows that name the account: `delete from …` or `update … set …`. */
type Treatment = 'delete' | { set: string };

export type Fate =
  /** With the request itself. Whatever lets someone in or reaches them ends here, hold or no hold. */
  | { atOnce: Treatment }
  /** In the purge, which a records hold delays. */
  | { purge: Treatment }
  /** By a step of its own, in `close.ts` or `purge.ts`. */
  | { step: string }
  /** Left pointing at the emptied account, which reads "Former member". */
  | { stays: string };

/**
 * What deleting an account does to each column that can name one. A test walks the schema, and fails on a column that
 * is missing here. What hangs from a login by a cascade, such as a push registration, goes with the login.
 */
export const FATES: Record<`${string}.${string}`, Fate> = {
  'logins.user_id': { atOnce: 'delete' },
  'second_factors.user_id': { atOnce: 'delete' },
  'one_time_links.user_id': { atOnce: 'delete' },
  'calendar_feeds.user_id': { atOnce: 'delete' },
  'roster_records.record_id': { atOnce: 'delete' },
  'notifications.user_id': { atOnce: 'delete' },
  'notification_settings.user_id': { atOnce: 'delete' },
  'working_hours.user_id': { atOnce: 'delete' },
  'family_members.user_id': { atOnce: 'delete' },
  'family_members.owner_id': { atOnce: 'delete' },
  'rsvps.user_id': { atOnce: 'delete' },
  'signups.user_id': { atOnce: 'delete' },
  'likes.user_id': { atOnce: 'delete' },
  'writing_stops.user_id': { atOnce: 'delete' },
  'post_views.user_id': { atOnce: 'delete' },
  'digests.user_id': { atOnce: 'delete' },
  'scheduled_sends.author_id': { atOnce: 'delete' },
  'threads.assignee_id': { atOnce: { set: 'assignee_id = null' } },
  // Unowned, so that a new account can restore a subscription that is still paid for.
  'purchases.user_id': { atOnce: { set: 'user_id = null' } },

  'memberships.user_id': { purge: 'delete' },
  'parent_links.parent_id': { purge: 'delete' },
  'guardianships.user_id': { purge: 'delete' },
  'class_teachers.user_id': { purge: 'delete' },
  'reports.author_id': { purge: 'delete' },
  'reports.reporter_id': { purge: { set: "reason = ''" } },
  'attendance_notes.author_id': { purge: 'delete' },
  // That a slip was signed stays in the child's record.
  'answers.user_id': { purge: { set: "signed_name = '', replies = '{}'" } },
  // The daily sweep then takes the row and the file.
  'attachments.owner_id': { purge: { set: "post_id = null, created_at = 'epoch'" } },

  'identities.user_id': { step: 'Deleted at once. A job then revokes Sign in with Apple' },
  'staff_invitations.invited_by': { step: 'Their open invitations are withdrawn at once' },
  'printed_invitations.printed_by': { step: 'The links that they printed are voided at once' },
  'notifications.named_ids': { step: 'Notifications that name them are deleted at once' },
  'messages.sender_id': { step: 'Emptied by the purge. Triggers and the index clear translations and search' },
  'comments.author_id': { step: 'Deleted by the purge, with their translations' },
  'photos.owner_id': { step: 'Deleted by the purge from whatever holds them, and from the disk' },
  'account_deletions.user_id': { step: 'Deleted when the purge is done' },

  'posts.author_id': { stays: "A story's text is the class's" },
  'calendar_events.author_id': { stays: "An event is the class's" },
  'awards.awarded_by': { stays: "Points are the student's" },
  'claims.parent_id': { stays: 'The supplies may have been brought already' },
  'threads.parent_id': { stays: 'The other side keeps its own messages' },
  'threads.teacher_id': { stays: 'The other side keeps its own messages' },
  'guardian_history.user_id': { stays: "What the school wrote to them is still part of the child's record" },
  'teacher_history.user_id': { stays: "What families wrote to them is still part of a child's record" },
  'comments.private_to': { stays: "A teacher's private reply must stay private" },
  'restrictions.user_id': { stays: 'With the name that it was placed under, or a new account would get round it' },
  'photo_consents.user_id': { stays: 'A no protects the child until the office clears it' },
  'attendance_notes.confirmed_by': { stays: "The confirmation is the office's" },
  'imports.actor_id': { stays: "An import's report is swept after 30 days" },
  'audit_entries.actor_id': { stays: 'The log is append-only, and holds ids alone' },
  'audit_entries.subject_id': { stays: 'The log is append-only, and holds ids alone' },
};
