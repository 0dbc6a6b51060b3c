import type { Role } from '@classroom/contract/roles';
import { t } from '@lingui/core/macro';

const names: Record<Role, () => string> = {
  teacher: () => t`Teacher`,
  principal: () => t`Principal`,
  office: () => t`Office staff`,
  district_admin: () => t`District admin`,
  parent: () => t`Parent`,
  student: () => t`Student`,
};

export function roleName(role: Role): string {
  return names[role]();
}
