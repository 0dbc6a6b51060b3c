import type { ImportPlan, ImportRefusal, RosterImport, RosterReading, SheetHeading } from '@classroom/contract/rosters';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export type RecordKind = 'school' | 'class' | 'teacher' | 'student' | 'guardian';

export interface RosterTables {
  rosterRecords: {
    districtId: string;
    source: string;
    kind: RecordKind;
    key: string;
    recordId: string;
    email: string | null;
  };
  guardianships: { studentId: string; userId: string; importedFrom: string | null };
  printedInvitations: { id: string; printedBy: string };
  imports: {
    id: Generated<string>;
    districtId: string;
    actorId: string | null;
    classId: string | null;
    fileName: string;
    source: string | null;
    status: RosterImport['status'];
    progress: Generated<number>;
    reading: Json<RosterReading> | null;
    plan: Json<ImportPlan> | null;
    refusal: Json<ImportRefusal> | null;
    headings: Json<SheetHeading[]>;
    createdAt: Instant;
  };

  'access.awaited': {
    userId: string;
    role: 'teacher' | 'parent';
    schoolId: string;
    classId: string | null;
    studentId: string | null;
  };
}
