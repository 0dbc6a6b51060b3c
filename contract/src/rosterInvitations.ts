import { type } from 'arktype';
import { NewAccount, Session } from './accounts';
import { defineEndpoints } from './endpoint';
import { Id, Instant, LinkToken } from './fields';
import { limits } from './limits';

export const PrintedInvitation = type({
  name: 'string',
  language: 'string',
  childNames: 'string[]',
  link: 'string',
  expiresAt: Instant,
});
export type PrintedInvitation = typeof PrintedInvitation.infer;

/** Invitations for people whom an import named, and who have no account yet. Each is personal and works once. */
export const rosterInvitationEndpoints = defineEndpoints({
  'POST /api/classes/:classId/invitations': {
    summary: "Links to print for a class's guardians who have not joined, or for some of them",
    body: type({ 'userIds?': Id.array().atLeastLength(1).atMostLength(limits.recipients) }),
    reply: type({ items: PrintedInvitation.array() }),
  },
  'POST /api/staff/:positionId/invitation': {
    summary: 'A link for an imported teacher who has not joined',
    reply: PrintedInvitation,
  },
  'GET /api/roster-invitations': {
    summary: "How many in the viewer's classes or schools have not joined, and how many of them can be mailed now",
    query: type({ 'classId?': Id }),
    reply: type({ teachers: 'number', guardians: 'number', mailable: 'number' }),
  },
  'POST /api/roster-invitations/mail': {
    summary: 'Mail those of them who have an address and were not mailed this week',
    body: type({ 'classId?': Id }),
    reply: type({ sent: 'number' }),
  },
  'POST /api/roster-invitations/preview': {
    summary: 'Whom an invitation is for',
    public: true,
    body: type({ token: LinkToken }),
    reply: type({ name: 'string', role: "'teacher' | 'parent'", placeName: 'string', email: 'string | null' }),
  },
  'POST /api/roster-invitations/sign-up': {
    summary: 'Accept an invitation with a new account',
    public: true,
    body: NewAccount.merge({ token: LinkToken }),
    reply: Session,
  },
  'POST /api/roster-invitations/accept': {
    summary: "Add the invited person's classes to the signed-in account",
    body: type({ token: LinkToken }),
    reply: Session,
  },
});
