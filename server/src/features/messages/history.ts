import type { Query, Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { Message } from '@classroom/contract/messages';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import { presentPhoto, type StoredPhoto, storedPhoto } from '../photos/links';
import { accessThread } from './threads';

type Page = 'GET /api/threads/:threadId/messages';

export type MessageRow = Omit<Message, 'photo'> & { photo: StoredPhoto | null };

/** A `MessageRow` from the message `m`. */
export const messageColumns = sql`m.id, m.thread_id, m.seq, m.sender_id, m.body, m.lang, m.sent_at, ${storedPhoto('m.photoId')} as photo`;

export function presentMessage(app: App, actor: Actor, row: MessageRow): Message {
  const { id, threadId, seq, senderId, body, lang, sentAt, photo } = row;
  return { id, threadId, seq, senderId, body, lang, sentAt, photo: photo && presentPhoto(app, actor, photo) };
}

/** Sequence numbers have no gaps, so a page is a range of them, at the same cost in a thread of any length. */
export async function messagesPage(
  app: App,
  actor: Actor,
  threadId: string,
  { before, after }: Query<Page>,
): Promise<Reply<Page>> {
  const { id, lastSeq } = await accessThread(app.db, actor, threadId);
  const end = Math.min(lastSeq, (before ?? Infinity) - 1, (after ?? Infinity) + pageSizes.messages);
  const { rows } = await sql<MessageRow>`
    select ${messageColumns} from messages m
    where m.thread_id = ${id} and m.seq > ${after ?? end - pageSizes.messages} and m.seq <= ${end}
    order by m.seq
  `.execute(app.db);
  return { items: rows.map((row) => presentMessage(app, actor, row)), lastSeq };
}
