import type { Query, Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { Message } from '@classroom/contract/messages';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import { pageOf, past } from '../../platform/database/paging';
import { isoInstant } from '../../platform/database/prepared';
import { sharedRead } from '../../platform/database/sharedRead';
import { type JsonText, notFound } from '../../platform/http/route';
import { presentPhoto, type StoredPhoto, storedPhoto, withPhotoLinks } from '../photos/links';
import { isReader, readableThreadIds, sideOf } from './access';

type Page = 'GET /api/threads/:threadId/messages';
type Found = 'GET /api/messages';

export type MessageRow = Omit<Message, 'photo'> & { photo: StoredPhoto | null };

/** A `MessageRow` from the message `m`, in the thread `t`, sent by `sender`. */
export const messageColumns = sql`
  m.id, m.thread_id as "threadId", m.seq, m.sender_id as "senderId", sender.name as "senderName",
  m.sender_id = t.parent_id as "fromFamily", m.lang, m.unsent_at is not null as unsent,
  ${isoInstant('m.sentAt')} as "sentAt",
  case when m.unsent_at is null then m.body else '' end as body,
  case when m.unsent_at is null and m.photo_id is not null then ${storedPhoto('m.photoId')} end as photo`;

export const messagesWithSenders = sql`messages m join threads t on t.id = m.thread_id join users sender on sender.id = m.sender_id`;

export function presentMessage<Row extends MessageRow>(app: App, actor: Actor, row: Row): Omit<Row, 'photo'> & Message {
  return (row.photo ? { ...row, photo: presentPhoto(app, actor, row.photo) } : row) as Omit<Row, 'photo'> & Message;
}

/** Sequence numbers have no gaps, so a page is a range of them, at the same cost in a thread of any length. */
const readPage = sharedRead(
  { threadId: 'uuid', userId: 'uuid', role: 'text', before: 'int', after: 'int' },
  ({ threadId, userId, role, before, after }) => sql<{ json: string }>`
    select row_to_json(answer)::text as json from (select t.last_seq as "lastSeq",
      array(select seq from messages where thread_id = t.id and unsent_at is not null) as "unsentSeqs",
      (select coalesce(json_agg(message), '[]') from (
        select ${messageColumns} from messages m, lateral (select name from users where id = m.sender_id limit 1) sender
        where m.thread_id = t.id and m.seq > coalesce(${after}, page.last - ${sql.lit(pageSizes.messages)}) and m.seq <= page.last
        order by m.seq limit ${sql.lit(pageSizes.messages)}
      ) message) as items
    from threads t, lateral (select least(t.last_seq, ${before} - 1, ${after} + ${sql.lit(pageSizes.messages)}) as last) page
    where t.id = ${threadId} and ${isReader(sql`t.id`, userId, role)}) answer`,
);

export async function messagesPage(app: App, actor: Actor, threadId: string, query: Query<Page>): Promise<JsonText> {
  const [page] = await readPage(app, { ...query, ...actor, threadId });
  if (!page) throw notFound();
  return withPhotoLinks(app, actor, page.json);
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
