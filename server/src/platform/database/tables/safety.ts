import type { ReportKind, ReportOutcome } from '@classroom/contract/moderation';
import type { Role } from '@classroom/contract/roles';
import type { Instant } from './columns';

export interface SafetyTables {
  restrictions: { id: string; studentId: string; userId: string | null; name: string; placedAt: Instant };
  photoConsents: { studentId: string; userId: string | null; allowed: boolean };
  reports: {
    id: string;
    schoolId: string;
    kind: ReportKind;
    targetId: string;
    authorId: string;
    reporterId: string;
    reason: string;
    text: string;
    photoId: string | null;
    createdAt: Instant;
    outcome: ReportOutcome | null;
  };
  writingStops: { userId: string; role: Role; schoolId: string };

  'access.guardedLinks': { linkId: string; classId: string; barredId: string | null; officeOnly: boolean };
  'access.linkOffices': { linkId: string; userId: string; role: Role };
  'access.reportReaders': { reportId: string; userId: string; role: Role };
}
