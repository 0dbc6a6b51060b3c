/** In the order that picks the active role of someone who holds several. */
export const roles = ['teacher', 'principal', 'office', 'district_admin', 'parent', 'student'] as const;
export type Role = (typeof roles)[number];

export const staffRoles = ['teacher', 'office', 'principal', 'district_admin'] as const;
export type StaffRole = (typeof staffRoles)[number];

export function isStaff(role: Role): role is StaffRole {
  return role !== 'parent' && role !== 'student';
}
