import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';

/** The students whom the actor is barred from, as a subquery. Rank gets round no restriction. */
export function barredStudents({ userId }: Pick<Actor, 'userId'>): RawBuilder<string> {
  return sql`(select student_id from restrictions where user_id = ${userId})`;
}

/** Those students' other guardians, as a subquery. */
export function shieldedGuardians({ userId }: Actor): RawBuilder<string> {
  return sql`(select guardian_id from access.shielded_guardians where barred_id = ${userId})`;
}

/** The threads in those students' records, as a subquery. */
export function barredRecordThreads(actor: Actor): RawBuilder<string> {
  return sql`(select thread_id from access.record_threads where student_id in ${barredStudents(actor)})`;
}
