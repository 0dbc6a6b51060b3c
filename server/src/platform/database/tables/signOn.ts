import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface SignOnTables {
  identities: {
    id: Generated<string>;
    userId: string;
    provider: string;
    issuer: string;
    subject: string;
    label: string;
    refreshToken: string | null;
    linkedAt: Instant;
  };
  signOns: {
    state: string;
    provider: string;
    client: 'web' | 'app';
    secretHash: string;
    nonce: string;
    codeVerifier: string;
    loginId: string | null;
    expiresAt: Instant;
  };
  secondFactors: {
    userId: string;
    secret: string;
    confirmed: Generated<boolean>;
    lastStep: Generated<number>;
    recoveryHashes: Generated<string[]>;
  };

  'access.secondFactorRequired': { userId: string; role: string };
}
