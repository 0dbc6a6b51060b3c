/** Every refusal, with its HTTP status. The client words each code in the reader's language. */
export const errorStatus = {
  invalid: 400,
  signed_out: 401,
  cross_site: 403,
  /** Also for what exists but is forbidden: an id must reveal nothing. */
  not_found: 404,
  too_large: 413,
  too_many_attempts: 429,
  server_error: 500,
  /** The database or the store is away, or the server has no room for more work just now. */
  unavailable: 503,
  storage_full: 507,

  // Accounts
  wrong_credentials: 401,
  wrong_password: 403,
  identifier_taken: 409,
  link_invalid: 410,
  mail_off: 409,

  // Sign-on and the second factor
  sign_in_again: 403,
  sign_on_failed: 400,
  sign_on_expired: 410,
  not_on_roster: 403,
  link_in_settings: 409,
  identity_taken: 409,
  last_way_in: 409,
  /** The login waits for its code. */
  second_factor_needed: 401,
  /** The district requires one of this role, and the account has none. */
  second_factor_required: 403,
  second_factor_on: 409,
  second_factor_first: 409,
  wrong_code: 403,

  // Administration
  last_admin: 409,
  outside_authority: 403,
  other_school_too: 409,
  class_archived: 409,
  year_already_ended: 409,
  import_not_ready: 409,
  confirmation_needed: 409,
  clever_off: 409,

  // Premium
  premium_required: 402,
  translation_unavailable: 422,
  store_off: 409,
  store_unreachable: 503,
  purchase_invalid: 400,
  purchase_expired: 410,
  purchase_revoked: 410,
  purchase_owned_elsewhere: 409,
  family_full: 409,
  own_invitation: 409,

  // Joining
  code_unknown: 404,
  already_decided: 409,
  own_link: 403,
  too_many_requests_pending: 409,

  // Custody and moderation
  office_decides: 403,
  adult_barred: 403,
  writing_stopped: 403,

  // Photos
  not_a_picture: 415,
  too_many_pixels: 413,

  // Announcements
  empty_audience: 400,
  not_a_pdf: 415,
  time_passed: 400,
  too_far_ahead: 400,
  due_too_early: 400,
  wording_changed: 409,
  nudged_recently: 409,

  // Messages
  thread_closed: 409,
  already_assigned: 409,
  no_recipients: 400,
  ends_before_start: 400,

  // Classroom
  last_teacher: 409,
  student_code_invalid: 410,
  event_closed: 409,
  slot_full: 409,
  slot_booked: 409,
  no_slots: 400,
  already_booked: 409,
  mixed_time_zones: 400,
  item_fulfilled: 409,
  undo_too_late: 409,
  below_taken: 409,
  too_many_days: 400,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export interface FieldProblem {
  /** A field's own refusal, such as `identifier_taken`, stands here too. */
  problem: 'required' | 'too_short' | 'too_long' | 'too_small' | 'too_big' | 'too_many' | 'malformed' | ErrorCode;
  limit?: number;
}

/** Keyed by the field's path, such as `password` or `child.firstName`. */
export type FieldProblems = Record<string, FieldProblem>;

export interface ErrorBody {
  error: ErrorCode;
  fields?: FieldProblems;
  /** The limit that was passed, in the limit's own unit. */
  limit?: number;
  retryAfterSeconds?: number;
}

/** The server answered, and refused. A request that got no answer fails with another error. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: Omit<ErrorBody, 'error'>;

  constructor(code: ErrorCode, details: Omit<ErrorBody, 'error'> = {}) {
    super(code);
    this.code = code;
    this.status = errorStatus[code];
    this.details = details;
  }
}

/** A refusal that a form shows beside one field. */
export function fieldError(field: string, code: ErrorCode): ApiError {
  return new ApiError(code, { fields: { [field]: { problem: code } } });
}
