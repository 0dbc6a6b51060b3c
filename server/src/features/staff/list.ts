import type { Query, Reply } from '@classroom/contract/api';
import type { StaffMember } from '@classroom/contract/staff';
import { sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { identifierOf } from '../accounts/users';
import { administeredSchools } from '../schools/access';
import { type Counted, directoryOf, directoryPage, mentions } from '../schools/directory';
import { mayFill } from './positions';

const positions = sql`(
  select m.*, s.name as school_name, coalesce(s.search_text, '') as school_text
  from memberships m left join schools s on s.id = m.school_id where m.sort_name is not null
)`;

/** A position that was ended and filled again is listed once. */
const isLatestHolding = sql<boolean>`(m.ended_at is null or not exists (
  select from ${positions} later where later.user_id = m.user_id and later.role = m.role
    and later.school_id is not distinct from m.school_id and (later.ended_at is null or later.ended_at > m.ended_at)
))`;

const order = sql`m.ended_at is not null, m.sort_name, m.id`;

export async function staffPage(
  db: Db,
  actor: Actor,
  { search, offset }: Query<'GET /api/staff'>,
): Promise<Reply<'GET /api/staff'>> {
  const page = directoryPage(actor, {
    from: positions,
    as: 'm',
    visible: sql`(
      select id from memberships where school_id = any (array${administeredSchools(actor)})
        or district_id = any (array(select me.district_id from access.roles me where ${isActor('me', actor)}))
    )`,
    shortlist: search ? mentions(search, 'm.searchText', 'm.schoolText') : undefined,
    matches: isLatestHolding,
    order,
    offset,
  });
  const { rows } = await sql<Counted<StaffMember>>`
    select m.id, m.user_id, u.name, ${identifierOf('u')} as identifier, m.role, m.school_id, m.school_name, m.total,
      case when m.ended_at is not null then 'deactivated' when u.awaited then 'awaited' else 'active' end as status,
      json_build_object('manage', ${mayFill(actor)},
        'reset', ${mayFill(actor)} and m.role <> 'district_admin' and m.ended_at is null and not u.awaited and u.id <> ${actor.userId}
      ) as can
    from ${page} m join users u on u.id = m.user_id order by ${order}`.execute(db);
  return directoryOf(rows, offset);
}
