import type { Role } from '@classroom/contract/roles';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface ClassTables {
  classes: {
    id: Generated<string>;
    schoolId: string;
    name: string;
    joinCode: string;
    codeActive: Generated<boolean>;
    createdAt: Instant;
    archivedAt: Instant | null;
  };
  classTeachers: { classId: string; userId: string };
  enrollments: { classId: string; studentId: string; endedAt: Instant | null };
  parentLinks: {
    id: Generated<string>;
    parentId: string;
    classId: string;
    studentId: string | null;
    firstName: string;
    lastInitial: string;
    status: 'pending' | 'approved' | 'rejected' | 'revoked';
    requestedAt: Instant;
    fromRecords: Generated<boolean>;
  };

  'access.teachers': { classId: string; userId: string; archived: boolean };
  'access.enrolled': { classId: string; studentId: string };
  'access.guardians': { classId: string; studentId: string; userId: string; linkId: string; archived: boolean };
  'access.classMembers': { classId: string; userId: string; role: Role; studentId: string | null; archived: boolean };
  'access.classStaff': { classId: string; userId: string; role: Role; manages: boolean };
}
