import type { Instant } from './columns';

export interface PremiumTables {
  subscriptions: { id: string; userId: string; plan: 'monthly' | 'annual' | 'family_annual'; expiresAt: Instant };

  'access.premium': { userId: string; source: 'district' | 'own' | 'family'; until: Instant | null };
}
