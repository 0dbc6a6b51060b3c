import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface RecordTables {
  accountDeletions: { userId: string; name: string | null; requestedAt: Instant };
  recordHolds: { studentId: string; placedAt: Instant };
  exports: { id: Generated<string>; loginId: string; request: Json<object>; expiresAt: Instant };

  'access.heldPeople': { userId: string };
}
