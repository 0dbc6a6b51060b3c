import type { Query, Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { Message } from '@classroom/contract/messages';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import { pageOf, past } from '../../platform/database/paging';
import { notFound } from '../../platform/http/route';
import { presentPhoto, type StoredPhoto, storedPhoto } from '../photos/links';
import { mayRead, readableThreadIds, sideOf } from './access';

type Page = 'GET /api/threads/:threadId/messages';
type Found = 'GET /api/messages';

export type MessageRow = Omit<Message, 'photo'> & { photo: StoredPhoto | null };

/** A `MessageRow` from the message `m`, in the thread `t`, sent by `sender`. */
export const messageColumns = sql`
  m.id, m.thread_id, m.seq, m.sender_id, sender.name as sender_name, m.sender_id = t.parent_id as from_family, m.lang, m.sent_at,
  m.unsent_at is not null as unsent,
  case when m.unsent_at is null then m.body else '' end as body,
  case when m.unsent_at is null then ${storedPhoto('m.photoId')} end as photo`;

export const messagesWithSenders = sql`messages m join threads t on t.id = m.thread_id join users sender on sender.id = m.sender_id`;

export function presentMessage<Row extends MessageRow>(app: App, actor: Actor, row: Row): Omit<Row, 'photo'> & Message {
  return { ...row, photo: row.photo && presentPhoto(app, actor, row.photo) };
}

/** Sequence numbers have no gaps, so a page is a range of them, at the same cost in a thread of any length. */
export async function messagesPage(
  app: App,
  actor: Actor,
  threadId: string,
  { before, after }: Query<Page>,
): Promise<Reply<Page>> {
  const { lastSeq, unsentSeqs } = await app.db
    .selectFrom('threads')
    .where('id', '=', threadId)
    .where(mayRead(actor, threadId))
    .select([
      'lastSeq',
      sql<number[]>`array(select seq from messages where thread_id = threads.id and unsent_at is not null)`.as(
        'unsentSeqs',
      ),
    ])
    .executeTakeFirstOrThrow(notFound);
  const end = Math.min(lastSeq, (before ?? Infinity) - 1, (after ?? Infinity) + pageSizes.messages);
  const { rows } = await sql<MessageRow>`
    select ${messageColumns} from ${messagesWithSenders}
    where m.thread_id = ${threadId} and m.seq > ${after ?? end - pageSizes.messages} and m.seq <= ${end}
    order by m.seq
  `.execute(app.db);
  return { items: rows.map((row) => presentMessage(app, actor, row)), lastSeq, unsentSeqs };
}

/** Every word must be there, and may be the start of a longer one. */
export async function searchMessages(app: App, actor: Actor, { search, before }: Query<Found>): Promise<Reply<Found>> {
  const wanted = sql`(
    select string_agg('''' || replace(replace(lexeme, '\\', ''), '''', '''''') || ''':*', ' & ')::tsquery from unnest(search_words(${search}))
  )`;
  const { rows } = await sql<MessageRow & { otherName: string }>`
    select ${messageColumns}, coalesce(
      (select name from users where id = ${sql.ref(`t.${sideOf(actor).other}`)}), (select name from schools where id = t.school_id)
    ) as other_name
    from ${messagesWithSenders}
    where m.thread_id in ${readableThreadIds(actor)} and m.unsent_at is null and search_words(m.body) @@ ${wanted}
      and ${before ? past(before, '<', 'm.sentAt', 'm.id') : sql`true`}
    order by m.sent_at desc, m.id desc limit ${sql.lit(pageSizes.messages + 1)}
  `.execute(app.db);
  return pageOf(
    rows.map((row) => presentMessage(app, actor, row)),
    pageSizes.messages,
    (message) => message.sentAt,
  );
}
