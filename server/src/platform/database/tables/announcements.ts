import type { AskKind, Wording } from '@classroom/contract/answers';
import type { AttendanceNote } from '@classroom/contract/attendance';
import type { Role } from '@classroom/contract/roles';
import type { ScheduledContent } from '@classroom/contract/scheduling';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface AnnouncementTables {
  postSchools: { postId: string; schoolId: string; postedAt: Instant };
  attachments: { id: string; ownerId: string; postId: string | null; name: string; bytes: number; createdAt: Instant };
  postViews: { postId: string; userId: string };
  asks: { postId: string; kind: AskKind; dueDay: string };
  askQuestions: { id: Generated<string>; postId: string; position: number; text: string };
  wordings: { id: string; words: Json<Omit<Wording, 'id'>> };
  answers: {
    postId: string;
    studentId: string;
    userId: string;
    onPaper: boolean;
    allowed: boolean | null;
    replies: string[];
    signedName: string;
    signedAt: Instant;
    wordingId: string;
  };
  scheduledSends: {
    id: string;
    authorId: string;
    role: Role;
    content: Json<ScheduledContent>;
    sendAt: Instant;
    failed: Generated<boolean>;
  };
  attendanceNotes: Pick<AttendanceNote, 'id' | 'kind' | 'day' | 'time' | 'reason' | 'pickupBy'> & {
    studentId: string;
    schoolId: string;
    authorId: string;
    createdAt: Instant;
    confirmedBy: string | null;
    withdrawn: Generated<boolean>;
  };
  digests: {
    userId: string;
    enabled: Generated<boolean>;
    hour: number | null;
    timeZone: string | null;
    sentUntil: Instant | null;
  };

  'access.postChildren': { postId: string; classId: string; studentId: string };
  'access.noteReaders': { noteId: string; userId: string; role: Role };
}
