import { ApiError, type ErrorBody, type ErrorCode, type FieldProblem } from '@classroom/contract/errors';
import { plural, t } from '@lingui/core/macro';
import { isNoAnswer } from '@/sync/failures';

type Wording = (details: Omit<ErrorBody, 'error'>) => string;

/** Every refusal in the reader's language. Each says what happened and what to do next. */
const refusals: Record<ErrorCode, Wording> = {
  invalid: () => t`Something here isn't right. Check it and try again.`,
  signed_out: () => t`You've been signed out. Sign in again.`,
  cross_site: () => t`This request came from another site. Open the app at your school's own address.`,
  not_found: () => t`This is gone, or you no longer have access to it.`,
  too_large: ({ limit }) => {
    const megabytes = Math.round((limit ?? 0) / 1024 / 1024);
    return megabytes > 0 ? t`That's too large. The limit is ${megabytes} MB.` : t`That's too large to send.`;
  },
  too_many_attempts: ({ retryAfterSeconds = 60 }) => {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    return plural(minutes, {
      one: 'Too many tries. Wait a minute, then try again.',
      other: 'Too many tries. Wait # minutes, then try again.',
    });
  },
  server_error: () => t`The school's server had a problem. Try again in a moment.`,
  unavailable: () => t`The school's server is busy or restarting. Try again in a moment.`,
  storage_full: () => t`The school's server is out of space, so this wasn't saved. Tell the school office.`,

  // Accounts
  wrong_credentials: () => t`That email, username or password isn't right.`,
  wrong_password: () => t`That isn't your current password.`,
  identifier_taken: () => t`An account already uses this. Sign in, or choose another.`,
  link_invalid: () => t`This link has expired or was already used. Ask for a new one.`,
  mail_off: () => t`Your school hasn't set up mail, so nothing can be sent.`,

  // Sign-on and the second factor
  sign_in_again: () => t`To prove that it is you, sign out and in again first.`,
  sign_on_failed: () => t`That service did not confirm who you are. Try again.`,
  sign_on_expired: () => t`This sign-in took too long, or began on another device. Start again.`,
  not_on_roster: () => t`Your school's roster does not list you. Ask the school office.`,
  link_in_settings: () =>
    t`An account here already uses that email address. Sign in with its password, then link this service in Settings.`,
  identity_taken: () => t`That is linked to another account here.`,
  last_way_in: () => t`This is your only way to sign in, so it has to stay.`,
  second_factor_needed: () => t`Signing in needs the code from your authenticator app.`,
  second_factor_required: () => t`Your district requires two-step sign-in.`,
  second_factor_on: () => t`Two-step sign-in is on already.`,
  second_factor_first: () => t`First turn on two-step sign-in for yourself, in Settings.`,
  wrong_code: () => t`That code isn't right, or was already used.`,

  // Administration
  last_admin: () => t`The district needs an admin. Add another first.`,
  outside_authority: () =>
    t`This person also belongs to a school or a role that you do not manage. Ask a district admin.`,
  other_school_too: () => t`One of these students has a class in another school. Ask a district admin.`,
  class_archived: () => t`This class's year is over, so it can only be read.`,
  year_already_ended: () => t`This year has been ended already.`,
  import_not_ready: () => t`This file has no preview to import.`,
  confirmation_needed: () => t`Confirm the withdrawals first.`,
  clever_off: () => t`Clever is not set up on this server.`,

  // Premium
  premium_required: () => t`This needs premium.`,
  translation_unavailable: () => t`Translation unavailable`,
  store_off: () => t`Your school does not sell premium.`,
  store_unreachable: () => t`Apple can't confirm the purchase right now. It is safe: tap Restore purchases in a while.`,
  purchase_invalid: () => t`This purchase could not be verified.`,
  purchase_expired: () => t`This subscription has ended.`,
  purchase_revoked: () => t`This purchase was refunded or replaced.`,
  purchase_owned_elsewhere: () => t`This purchase belongs to another Classroom account. Sign in as that one to use it.`,
  family_full: ({ limit = 0 }) => t`This family plan is full. It has ${limit} places.`,
  own_invitation: () => t`This link is for your own plan. Send it to someone else.`,

  // Joining
  code_unknown: () => t`No class has this code. Check it, or ask the teacher for a new one.`,
  already_decided: () => t`Someone has already answered this request.`,
  own_link: () => t`Another teacher or the principal has to approve your own request.`,
  too_many_requests_pending: () => t`You have several requests waiting in this class. Wait for the teacher's answer.`,

  // Custody and moderation
  office_decides: () => t`Only the office can approve this.`,
  adult_barred: () => t`A custody restriction bars this adult from this child.`,
  writing_stopped: () => t`The school has stopped this account from writing. Call the office.`,

  // Photos
  not_a_picture: () => t`This file isn't a picture.`,
  too_many_pixels: () => t`This picture has too many pixels. Choose a smaller one.`,

  // Announcements
  empty_audience: () => t`Nobody would get this. Choose a class or a school that has students.`,
  not_a_pdf: () => t`This file isn't a PDF. Save it as a PDF, then attach it again.`,
  time_passed: () => t`That time has already passed. Choose a later one.`,
  too_far_ahead: ({ limit = 0 }) => t`Choose a day within the next ${limit} days.`,
  due_too_early: () => t`The due day can't be before the day that this is sent.`,
  wording_changed: () => t`This was just edited. Read it again, then answer.`,
  nudged_recently: () => t`These families were reminded less than an hour ago.`,

  // Messages
  already_assigned: () => t`Someone else has just taken this conversation.`,
  no_recipients: () => t`Choose at least one family that has joined.`,
  ends_before_start: () => t`The end must come after the start.`,
  thread_closed: () => t`This conversation is closed, because you no longer share a class.`,

  // Classroom
  last_teacher: () => t`A class needs a teacher. Add another first.`,
  student_code_invalid: () => t`Code no longer valid.`,
  event_closed: () => t`This event is over, or was cancelled.`,
  slot_full: () => t`Slot just filled.`,
  slot_booked: () => t`This would remove a slot that a family has booked. Free it first.`,
  no_slots: () => t`No slot of this length fits in these hours.`,
  already_booked: () => t`This child already has a conference booked.`,
  mixed_time_zones: () => t`These classes are in different time zones. Make an event for each.`,
  item_fulfilled: () => t`Someone has just claimed the last one.`,
  undo_too_late: () => t`An award can be undone for 10 minutes only.`,
  below_taken: ({ limit = 0 }) => t`Families have already taken ${limit}, so it can't be fewer.`,
  too_many_days: ({ limit = 0 }) => t`An event can last ${limit} days at most.`,
};

const fieldWordings: Record<FieldProblem['problem'], Wording> = {
  ...refusals,
  required: () => t`Fill this in.`,
  too_short: ({ limit = 0 }) =>
    plural(limit, { one: 'Use at least # character.', other: 'Use at least # characters.' }),
  too_long: ({ limit = 0 }) => plural(limit, { one: 'Use at most # character.', other: 'Use at most # characters.' }),
  too_small: ({ limit = 0 }) => t`Use ${limit} or more.`,
  too_big: ({ limit = 0 }) => t`Use ${limit} or less.`,
  too_many: ({ limit = 0 }) => t`That's too many. The limit is ${limit}.`,
  malformed: () => t`This doesn't look right. Check it.`,
};

export function errorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    // A field's own refusal says more than "invalid" does.
    const own = Object.values(error.details.fields ?? {}).find(({ problem }) => problem in refusals);
    return own ? fieldMessage(own) : refusals[error.code](error.details);
  }
  if (isNoAnswer(error)) return t`Can't reach the school's server. Check your connection and try again.`;
  return t`Something went wrong on this device. Try again.`;
}

export function fieldMessage({ problem, limit }: FieldProblem): string {
  return fieldWordings[problem]({ limit });
}
