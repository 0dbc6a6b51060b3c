import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Instant, LinkToken, Person } from './fields';
import { plans } from './plans';

/** Whose premium the district provides. */
export const Sponsorship = type("'nobody' | 'staff' | 'everyone'");
export type Sponsorship = typeof Sponsorship.infer;

export const Entitlement = type({
  active: 'boolean',
  source: "'district' | 'own' | 'family' | null",
  /** Null under a sponsorship, which has no end. */
  until: Instant.or('null'),
});
export type Entitlement = typeof Entitlement.infer;

const Plan = type.enumerated(...plans);

export const Subscription = type({
  /** The App Store's id for each plan. Empty where no store is configured. */
  products: type({ plan: Plan, id: 'string' }).array(),
  own: type({ plan: Plan, until: Instant }).or('null'),
  /** Those who accepted a place in this account's family plan. They share premium and nothing else. */
  members: Person.array(),
  familyOwnerName: 'string | null',
  can: { invite: 'boolean' },
});
export type Subscription = typeof Subscription.infer;

const Signed = type('0 < string <= 100000');

export const premiumEndpoints = defineEndpoints({
  'GET /api/me/subscription': { summary: 'The plans on sale, the one held, and its family', reply: Subscription },
  'POST /api/purchases': {
    summary: 'Claim an App Store transaction, new or restored. A repeat changes nothing',
    body: type({ signedTransaction: Signed }),
    reply: Entitlement,
  },
  'POST /api/app-store/notifications': {
    summary: "For Apple's server notifications, version 2. The signature is the credential",
    public: true,
    body: type({ signedPayload: Signed }),
  },
  'POST /api/family/invitations': {
    summary: 'A link that gives one person a place in the family plan',
    reply: type({ url: 'string', expiresAt: Instant }),
  },
  'DELETE /api/family/invitations': { summary: 'Void the links that nobody has used' },
  'POST /api/family/invitations/preview': {
    summary: 'Whose family plan a link is for',
    body: type({ token: LinkToken }),
    reply: type({ ownerName: 'string' }),
  },
  'POST /api/family/invitations/accept': {
    summary: 'Take a place in a family plan, leaving any other',
    body: type({ token: LinkToken }),
  },
  'DELETE /api/family/members/:userId': { summary: 'Remove someone from the family plan, or leave one' },
  'GET /api/district/sponsorship': {
    summary: 'Whose premium the district provides',
    reply: type({ sponsorship: Sponsorship }),
  },
  'PUT /api/district/sponsorship': {
    summary: 'Change whose premium the district provides',
    body: type({ sponsorship: Sponsorship }),
    reply: type({ sponsorship: Sponsorship }),
  },
});
