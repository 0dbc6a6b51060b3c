import type { Role } from '@classroom/contract/roles';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface MessageTables {
  threads: {
    id: Generated<string>;
    parentId: string;
    teacherId: string | null;
    classId: string | null;
    schoolId: string | null;
    assigneeId: string | null;
    done: Generated<boolean>;
    lastSeq: Generated<number>;
    lastMessageAt: Instant | null;
    parentReadSeq: Generated<number>;
    staffReadSeq: Generated<number>;
  };
  messages: {
    id: string;
    threadId: string;
    seq: number;
    senderId: string;
    body: string;
    lang: string;
    photoId: string | null;
    sentAt: Instant;
    unsentAt: Instant | null;
  };
  workingHours: { userId: string; days: number[]; starts: string; ends: string };

  'access.officeStaff': { schoolId: string; userId: string; role: Role };
  'access.schoolFamilies': { schoolId: string; userId: string; classId: string; studentId: string };
  'access.contacts': { userId: string; role: Role; otherId: string; classId: string; studentId: string };
  'access.threadReaders': { threadId: string; userId: string; role: Role };
  'access.openThreads': { threadId: string };
}
