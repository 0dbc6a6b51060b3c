import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Child, Id, Language, LinkToken, Name, Role } from './fields';
import { limits } from './limits';
import { Entitlement } from './premium';

export function normalizeIdentifier(typed: string): string {
  return typed.trim().toLowerCase().normalize();
}

/** An email address, or a username of three or more characters with no `@` or space. */
const Identifier = type(/^\s*([^\s@]+@[^\s@]+\.[^\s@]+|[^\s@]{3,})\s*$/)
  .atMostLength(254)
  .pipe(normalizeIdentifier);

export const EmailAddress = type(/^\s*[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+\s*$/)
  .atMostLength(254)
  .pipe(normalizeIdentifier);

const NewPassword = type('string').atLeastLength(limits.passwordMin).atMostLength(limits.passwordMax);
export const TypedPassword = type('string > 0').atMostLength(limits.passwordMax);

export const NewAccount = type({ name: Name, identifier: Identifier, password: NewPassword, 'language?': Language });
export type NewAccount = typeof NewAccount.infer;

/** Browsers also get the token as an HttpOnly cookie, and need not keep it. */
export const Session = type({ token: 'string' });

export const MyClass = type({
  id: Id,
  name: 'string',
  schoolName: 'string',
  timeZone: 'string',
  /** A parent's own children in this class. */
  children: Child.array(),
});
export type MyClass = typeof MyClass.infer;

export const Me = type({
  id: Id,
  name: 'string',
  email: 'string | null',
  emailVerified: 'boolean',
  username: 'string | null',
  language: 'string',
  alwaysTranslate: 'boolean',
  hasPassword: 'boolean',
  /** While it is `required` and not `on`, this role can do nothing but turn it on. */
  secondFactor: { on: 'boolean', required: 'boolean' },
  role: Role,
  roles: Role.array(),
  premium: Entitlement,
  /** This year's classes whose content the active role may read. */
  classes: MyClass.array(),
  /** Those of earlier years, which can only be read. */
  pastClasses: MyClass.array(),
  /** Requests to join that wait for a teacher, or were turned down. They show the class's name and no more. */
  requests: type({ id: Id, className: 'string', childName: 'string', status: "'pending' | 'rejected'" }).array(),
  /** The schools where the active role may create classes. */
  schools: type({ id: Id, name: 'string' }).array(),
  can: { post: 'boolean', message: 'boolean', createClass: 'boolean', joinClass: 'boolean', inviteStaff: 'boolean' },
});
export type Me = typeof Me.infer;

export const accountEndpoints = defineEndpoints({
  'POST /api/accounts': { summary: 'Sign up as a parent', public: true, body: NewAccount, reply: Session },
  'POST /api/sessions': {
    summary: 'Sign in with an email address or username',
    public: true,
    body: type({ identifier: type(/\S/).atMostLength(254), password: TypedPassword }),
    reply: Session,
  },
  'DELETE /api/sessions/current': { summary: 'Sign out', despite: ['second_factor_needed', 'second_factor_required'] },
  'PUT /api/sessions/current/role': {
    summary: 'Act in another role that this account holds',
    despite: ['second_factor_required'],
    body: type({ role: Role }),
    reply: Session,
  },
  'GET /api/me': {
    summary: 'The account, its classes and what it may do',
    despite: ['second_factor_required'],
    reply: Me,
  },
  'PATCH /api/me': {
    summary: 'Change the profile',
    body: type({ 'name?': Name, 'language?': Language, 'alwaysTranslate?': 'boolean' }),
    reply: Me,
  },
  'PUT /api/me/password': {
    summary: 'Change the password, and sign out every other device',
    body: type({ 'currentPassword?': TypedPassword, newPassword: NewPassword }),
  },
  'POST /api/password-resets/preview': {
    summary: 'Whose password a reset link would change',
    public: true,
    body: type({ token: LinkToken }),
    reply: type({ name: 'string', identifier: 'string' }),
  },
  'POST /api/password-resets/complete': {
    summary: 'Set a new password with a reset link, and sign out everywhere else',
    public: true,
    body: type({ token: LinkToken, password: NewPassword }),
    reply: Session,
  },
});
