import type { AuditAction } from '@classroom/contract/auditActions';
import { sql } from 'kysely';
import type { Change } from './change';

type Details = Record<string, string | number | boolean | null | undefined> & {
  districtId?: string | null;
  schoolId?: string | null;
  classId?: string | null;
};

export interface AuditEntry {
  /** Null for a job, or a command run on the server. */
  actorId: string | null;
  action: AuditAction;
  subjectId?: string;
  /** Ids, roles and numbers only: names and text would outlive their deletion here. */
  details?: Details;
}

/** Where the row `act` could be filed, nearest first. */
const places = sql`(
  select rank() over (order by clue.n) as nearness, p.school_id, coalesce(p.district_id, s.district_id) as district_id
  from unnest(array[act.place_id, act.subject_id, act.actor_id]) with ordinality clue (id, n), lateral (
    select null::uuid as school_id, id as district_id from districts where id = clue.id
    union select id, null from schools where id = clue.id
    union select school_id, null from classes where id = clue.id
    union select school_id, district_id from students where id = clue.id
    union select c.school_id, null from access.enrolled e join classes c on c.id = e.class_id
      where e.student_id = clue.id and c.archived_at is null
    union select school_id, district_id from access.roles where user_id = clue.id and role not in ('parent', 'student')
    union select c.school_id, null from parent_links l join classes c on c.id = l.class_id
      where l.parent_id = clue.id and l.status in ('pending', 'approved')
  ) p left join schools s on s.id = p.school_id
)`;

/**
 * Records an act in the transaction that does it, so that neither exists without the other. It is filed under the
 * district, school or class in its details, else wherever its subject belongs, else wherever its actor does.
 * An entry filed under a district alone is shown to no principal.
 */
export function audit(change: Change, entry: AuditEntry): Promise<void> {
  return auditEach(change, [entry]);
}

/** `audit` for many acts, in one statement. */
export async function auditEach({ tx, now }: Change, entries: AuditEntry[]): Promise<void> {
  const rows = entries.map(({ actorId, action, subjectId, details = {} }) => ({
    actor_id: actorId,
    action,
    subject_id: subjectId,
    details,
    place_id: details.districtId ?? details.schoolId ?? details.classId,
  }));
  await sql`
    insert into audit_entries (at, actor_id, action, subject_id, details, school_ids, district_ids)
    select ${now}, act.actor_id, act.action, act.subject_id, act.details, filed.*
    from json_to_recordset(${JSON.stringify(rows)}::json) act (actor_id uuid, action text, subject_id uuid, details jsonb, place_id uuid),
    lateral (
      with places as ${places}
      select array(select distinct school_id from places where nearness = 1 and school_id is not null) as school_ids,
        array(select distinct district_id from places where nearness = 1) as district_ids
    ) filed
  `.execute(tx);
}
