import type { Plan } from '@classroom/contract/plans';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface PremiumTables {
  purchases: {
    id: string;
    subscriptionId: string;
    userId: string | null;
    plan: Plan;
    purchasedAt: Instant;
    expiresAt: Instant;
    revoked: Generated<boolean>;
    sandbox: Generated<boolean>;
    signedAt: Instant;
    graceUntil: Instant | null;
    graceSignedAt: Instant | null;
  };
  familyMembers: { userId: string; ownerId: string; joinedAt: Instant };
  translations: { sourceId: string; language: string; sourceHash: string; title: string; text: string };

  'access.paidPeriods': { id: string; userId: string | null; plan: Plan; sandbox: boolean; until: Instant };
  'access.premium': {
    userId: string;
    source: 'district' | 'own' | 'family';
    plan: Plan | null;
    sandbox: boolean;
    until: Instant | null;
  };
}
