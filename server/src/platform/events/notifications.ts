import { sql } from 'kysely';
import type { Change } from '../change';
import type { Notice } from './notice';

/** The one way out for notifications: a row for each person in the audience, once however often they stand in it. */
export async function recordNotice({ tx, now, announce }: Change, kind: string, notice: Notice): Promise<void> {
  const { audience, link, params, actorId } = notice;
  await sql`
    insert into notifications (user_id, role, kind, link_type, link_id, params, created_at)
    select distinct on (user_id)
      user_id, role, ${kind}::text, ${link.type}::text, ${link.id}::uuid, ${JSON.stringify(params)}::jsonb, ${now}::timestamptz
    from access.audiences
    where kind = ${audience.kind} and id = ${audience.id} and user_id is distinct from ${actorId ?? null}::uuid
    order by user_id, role
  `.execute(tx);
  announce(audience, { channel: 'notifications' });
}
