import type { StaffMember } from '@classroom/contract/staff';
import { t } from '@lingui/core/macro';
import { roleName } from '@/features/accounts/roleNames';

/** "Teacher · Maple Elementary" */
export function describePosition({ role, schoolName }: Pick<StaffMember, 'role' | 'schoolName'>): string {
  return schoolName ? `${roleName(role)} · ${schoolName}` : roleName(role);
}

export function signsInAs({ status, identifier }: StaffMember): string {
  return { active: identifier, awaited: t`Not joined yet`, deactivated: t`Deactivated` }[status];
}
