import { type } from 'arktype';
import { EmailAddress, NewAccount, Session } from './accounts';
import { defineEndpoints } from './endpoint';
import { Id, Instant, LinkToken, Name, QueryNumber, Search, Total } from './fields';
import { staffRoles } from './roles';

const StaffRole = type.enumerated(...staffRoles);

const Position = type({ role: StaffRole, schoolId: Id.or('null'), schoolName: 'string | null' });

export const StaffMember = Position.merge({
  /** The position's id. */
  id: Id,
  userId: Id,
  name: 'string',
  identifier: 'string',
  /** `awaited` is for someone from an import who has no account yet. */
  status: "'active' | 'awaited' | 'deactivated'",
  can: { manage: 'boolean', reset: 'boolean' },
});
export type StaffMember = typeof StaffMember.infer;

export const StaffInvitation = Position.merge({ id: Id, name: 'string', expiresAt: Instant });
export type StaffInvitation = typeof StaffInvitation.infer;

export const staffEndpoints = defineEndpoints({
  'GET /api/staff': {
    summary: "The staff within the viewer's scope, a row for each position",
    query: type({ 'search?': Search, 'offset?': QueryNumber }),
    reply: type({ items: StaffMember.array(), total: Total }),
  },
  'DELETE /api/staff/:positionId': { summary: 'Deactivate a position. Its classes and their history stay' },
  'POST /api/staff/:positionId/roles': {
    summary: 'Give its holder another position, or the same one again',
    body: type({ role: StaffRole, 'schoolId?': Id }),
  },
  'GET /api/staff/invitations': {
    summary: 'Open invitations, and the positions that the viewer may fill',
    reply: type({ items: StaffInvitation.array(), grantable: Position.array() }),
  },
  'POST /api/staff/invitations': {
    summary: 'Invite someone to a position. The link is mailed to `email` if that is given, and otherwise shown once',
    /** A district admin has no school. */
    body: type({ name: Name, role: StaffRole, 'schoolId?': Id, 'email?': EmailAddress }),
    reply: StaffInvitation.merge({ link: 'string | null' }),
  },
  'DELETE /api/staff/invitations/:invitationId': { summary: 'Withdraw an invitation' },
  'POST /api/invitations/preview': {
    summary: 'What an invitation link offers',
    public: true,
    body: type({ token: LinkToken }),
    reply: type({ name: 'string', role: StaffRole, placeName: 'string', invitedBy: 'string', email: 'string | null' }),
  },
  'POST /api/invitations/sign-up': {
    summary: 'Accept an invitation with a new account',
    public: true,
    body: NewAccount.merge({ token: LinkToken }),
    reply: Session,
  },
  'POST /api/invitations/accept': {
    summary: 'Add the invited position to the signed-in account, and act in it',
    body: type({ token: LinkToken }),
    reply: Session,
  },
});
