import type { Sponsorship } from '@classroom/contract/premium';
import type { Role, StaffRole } from '@classroom/contract/roles';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

interface Scope {
  districtId: string | null;
  schoolId: string | null;
  studentId: string | null;
}

export interface PeopleTables {
  districts: {
    id: Generated<string>;
    name: string;
    sponsorship: Generated<Sponsorship>;
    requiresSecondFactor: Generated<boolean>;
    retentionYears: number | null;
  };
  schools: { id: Generated<string>; districtId: string; name: string; timeZone: string; yearEndedAt: Instant | null };
  users: {
    id: Generated<string>;
    name: string;
    email: string | null;
    emailVerifiedAt: Instant | null;
    username: string | null;
    passwordHash: string | null;
    language: string;
    awaited: Generated<boolean>;
    invitedAt: Instant | null;
    alwaysTranslate: Generated<boolean>;
    firstStepsHidden: Generated<boolean>;
    deletedAt: Instant | null;
    createdAt: Instant;
  };
  students: {
    id: Generated<string>;
    districtId: string;
    firstName: string;
    lastInitial: string;
    grade: string | null;
    sisId: string | null;
    schoolId: string | null;
    promotedAt: Instant | null;
    leftAt: Instant | null;
  };
  memberships: Scope & {
    id: Generated<string>;
    userId: string;
    role: Role;
    createdAt: Instant;
    endedAt: Instant | null;
  };
  logins: {
    id: Generated<string>;
    userId: string;
    createdAt: Instant;
    expiresAt: Instant;
    awaitsCode: Generated<boolean>;
    device: Generated<string>;
  };
  oneTimeLinks: {
    id: Generated<string>;
    purpose: string;
    tokenHash: string;
    email: string | null;
    userId: string | null;
    expiresAt: Instant;
  };
  staffInvitations: {
    id: string;
    name: string;
    role: StaffRole;
    districtId: string;
    schoolId: string | null;
    invitedBy: string;
  };

  'access.roles': Scope & { id: string; userId: string; role: Role };
  'access.schoolStaff': { schoolId: string; userId: string; role: Role };
  'access.grantable': {
    userId: string;
    role: Role;
    grantedRole: StaffRole;
    districtId: string;
    schoolId: string | null;
  };
}
