/** Every action that the audit log records, under the kind that its screen filters by. The client words each. */
export const auditActions = {
  roles: ['staff_invited', 'invitation_withdrawn', 'role_granted', 'role_ended', 'teacher_added', 'teacher_removed'],
  approvals: ['link_approved', 'link_rejected', 'link_revoked', 'recorded_guardians_approved'],
  restrictions: [
    'restriction_placed',
    'restriction_lifted',
    'photo_consent_given',
    'photo_consent_refused',
    'photo_consent_cleared',
  ],
  moderation: [
    'comment_removed',
    'photo_taken_down',
    'report_removed',
    'report_kept',
    'writing_stopped',
    'writing_allowed',
  ],
  alerts: ['urgent_alert_sent'],
  resets: ['password_reset_issued', 'password_reset', 'student_code_issued'],
  rosters: [
    'roster_imported',
    'invitation_printed',
    'invitations_mailed',
    'roster_person_joined',
    'roster_person_merged',
    'student_moved',
    'student_withdrawn',
    'students_merged',
    'year_ended',
  ],
  exports: ['student_exported', 'staff_exported', 'own_data_exported', 'points_exported', 'answers_exported'],
  holds: ['hold_placed', 'hold_lifted', 'retention_changed', 'retention_enforced'],
  accounts: [
    'password_changed',
    'email_verified',
    'email_taken_over',
    'identity_linked',
    'identity_unlinked',
    'second_factor_on',
    'second_factor_off',
    'account_deleted',
  ],
  settings: [
    'district_set_up',
    'school_created',
    'school_changed',
    'sponsorship_changed',
    'second_factor_requirement_changed',
  ],
} as const;

export type AuditKind = keyof typeof auditActions;
export type AuditAction = (typeof auditActions)[AuditKind][number];

export const auditKinds = Object.keys(auditActions) as AuditKind[];
