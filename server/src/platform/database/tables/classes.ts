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
  };

  'access.teachers': { classId: string; userId: string };
  'access.enrolled': { classId: string; studentId: string };
  'access.guardians': { classId: string; studentId: string; userId: string; linkId: string };
  'access.classMembers': { classId: string; userId: string; role: Role; studentId: string | null };
  'access.classStaff': { classId: string; userId: string; role: Role; manages: boolean };
}
