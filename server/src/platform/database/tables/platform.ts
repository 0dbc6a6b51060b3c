import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

/** Each has a view, `access.to_<kind>`. */
export type AudienceKind =
  | 'user'
  | 'parent'
  | 'school'
  | 'class'
  | 'class_adults'
  | 'class_parents'
  | 'class_teachers'
  | 'class_staff'
  | 'link_office'
  | 'report'
  | 'post'
  | 'post_parents'
  | 'post_unseen'
  | 'post_owing'
  | 'note'
  | 'note_staff'
  | 'note_author'
  | 'comment'
  | 'comment_teachers'
  | 'comment_author'
  | 'event'
  | 'event_parents'
  | 'event_editors'
  | 'event_responders'
  | 'event_going'
  | 'slot'
  | 'student_points'
  | 'student_parents'
  | 'thread'
  | 'thread_family'
  | 'thread_staff'
  | 'thread_answerers';

export interface PlatformTables {
  secrets: { name: string; value: string };
  lastBackups: { outcome: 'made' | 'failed'; at: Instant; reason: string | null };
  throttles: { key: string; attempts: number; resetsAt: Instant };
  auditEntries: {
    id: Generated<number>;
    at: Instant;
    actorId: string | null;
    action: string;
    subjectId: string | null;
    details: Json<object>;
  };
  events: {
    id: Generated<number>;
    type: 'notice' | 'job';
    name: string;
    payload: Json<object>;
    dueAt: Instant;
    key: string | null;
  };
}
