import type { StaffMember } from '@classroom/contract/staff';
import { roleName } from '@/features/accounts/roleNames';

/** "Teacher · Maple Elementary" */
export function describePosition({ role, schoolName }: Pick<StaffMember, 'role' | 'schoolName'>): string {
  return schoolName ? `${roleName(role)} · ${schoolName}` : roleName(role);
}
