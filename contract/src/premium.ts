import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Instant } from './fields';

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

export const premiumEndpoints = defineEndpoints({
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
