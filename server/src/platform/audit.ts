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

/**
 * Records an act in the transaction that does it, so that neither exists without the other. It is filed under the
 * district, school or class in its details, else wherever its subject belongs, else wherever its actor does.
 * An entry filed under a district alone is shown to no principal.
 */
export async function audit(
  { tx, now }: Change,
  { actorId, action, subjectId, details = {} }: AuditEntry,
): Promise<void> {
  const placeId = details.districtId ?? details.schoolId ?? details.classId;
  await sql`
    with places as (
      select rank() over (order by clue.n) as nearness, p.school_id, coalesce(p.district_id, s.district_id) as district_id
      from unnest(${[placeId ?? null, subjectId ?? null, actorId]}::uuid[]) with ordinality clue (id, n), lateral (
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
    )
    insert into audit_entries (at, actor_id, action, subject_id, details, school_ids, district_ids)
    select ${now}, ${actorId}, ${action}, ${subjectId ?? null}, ${JSON.stringify(details)},
      array(select distinct school_id from places where nearness = 1 and school_id is not null),
      array(select distinct district_id from places where nearness = 1)
  `.execute(tx);
}
