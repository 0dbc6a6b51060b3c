import type { Role } from '@classroom/contract/roles';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { notFound } from '../../platform/http/route';

const ADMINISTRATION: Role[] = ['principal', 'office', 'district_admin'];

export function requireAdministration({ role }: Actor): void {
  if (!ADMINISTRATION.includes(role)) throw notFound();
}

/** The ids of the schools that the actor administers, as a subquery. */
export function administeredSchools(actor: Actor): RawBuilder<string> {
  requireAdministration(actor);
  return sql`(select staff.school_id from access.school_staff staff where ${isActor('staff', actor)})`;
}
