import { type RawBuilder, sql } from 'kysely';
import type { SqlViewer } from '../../platform/auth/logins';

function askOf({ userId }: SqlViewer, childIds: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select json_build_object(
      'kind', k.kind, 'dueDay', k.due_day,
      'questions', (select coalesce(json_agg(json_build_object('id', q.id, 'text', q.text) order by q.position), '[]')
        from ask_questions q where q.post_id = p.id),
      'children', (select coalesce(json_agg(json_build_object(
          'id', s.id, 'firstName', s.first_name, 'lastInitial', s.last_initial,
          'answered', exists (select from access.standing_answers a where a.post_id = p.id and a.student_id = s.id),
          'mine', (select json_build_object('allowed', allowed, 'replies', replies, 'signedName', signed_name, 'signedAt', signed_at)
            from answers a
            where a.post_id = p.id and a.student_id = s.id and a.user_id = ${userId} and not a.on_paper)
        ) order by s.first_name, s.id), '[]') from students s where s.id in ${childIds})
    ) from asks k where k.post_id = p.id)`;
}

/** What makes the post `p` an announcement, or null. `childIds` gives the viewer's children whom it concerns. */
export function announcementPart(actor: SqlViewer, childIds: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`case when p.title <> '' then json_build_object(
    'title', p.title, 'urgent', p.urgent, 'pinned', p.pinned,
    'to', (select case when p.district_wide then d.name else s.name end
      from post_schools a join schools s on s.id = a.school_id join districts d on d.id = s.district_id
      where a.post_id = p.id limit 1),
    'attachments', (select coalesce(json_agg(json_build_object('id', f.id, 'name', f.name, 'bytes', f.bytes) order by f.name, f.id), '[]')
      from attachments f where f.post_id = p.id),
    'ask', ${askOf(actor, childIds)}
  ) end`;
}
