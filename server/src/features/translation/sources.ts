import type { TextKind, Words } from '@classroom/contract/translation';
import { type RawBuilder, sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/route';

export interface Source extends Words {
  id: string;
  lang: string;
  /** An urgent alert is translated for everyone. */
  free?: boolean;
}

/** Each text `s`, with its readers `r`. An event's place stays as written, since that is what its sign says. */
const readable: Record<TextKind, RawBuilder<unknown>> = {
  message: sql`'' as title, s.body as text from messages s
    join access.thread_readers r on r.thread_id = s.thread_id and s.unsent_at is null`,
  story: sql`s.title, s.text, s.urgent as free from posts s
    join access.post_readers r on r.post_id = s.id and r.role <> 'student'`,
  question: sql`'' as title, s.text, s.urgent as free
    from (select q.*, p.lang, p.urgent from ask_questions q join posts p on p.id = q.post_id) s
    join access.post_readers r on r.post_id = s.post_id`,
  comment: sql`'' as title, s.text from comments s join access.comment_readers r on r.comment_id = s.id`,
  event: sql`s.title, s.notes as text from calendar_events s join access.event_readers r on r.event_id = s.id`,
  job: sql`s.label as title, '' as text
    from (select j.*, e.lang from slots j join calendar_events e on e.id = j.event_id) s
    join access.event_readers r on r.event_id = s.event_id`,
  wish: sql`s.name as title, '' as text from wishlist_items s join access.class_adults r on r.class_id = s.class_id`,
};

export async function accessSource(db: Db, actor: Actor, kind: TextKind, id: string): Promise<Source> {
  const { rows } = await sql<Source>`
    select s.id, s.lang, ${readable[kind]} where s.id = ${id} and ${isActor('r', actor)} limit 1`.execute(db);
  if (!rows[0]) throw notFound();
  return rows[0];
}
