import type { Change } from './change';

export interface AuditEntry {
  /** Null for a command run on the server. */
  actorId: string | null;
  action: string;
  subjectId?: string;
  /** Ids and roles only: names and text would outlive their deletion here. */
  details?: Record<string, string | number | boolean | null>;
}

/** Records an act in the transaction that does it, so that neither exists without the other. */
export async function audit({ tx, now }: Change, { details = {}, ...entry }: AuditEntry): Promise<void> {
  await tx
    .insertInto('auditEntries')
    .values({ ...entry, at: now, details: JSON.stringify(details) })
    .execute();
}
