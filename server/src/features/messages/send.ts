import { ApiError } from '@classroom/contract/errors';
import type { Message } from '@classroom/contract/messages';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import { isUniqueViolation } from '../../platform/database/database';
import type { Notice, NoticeKind } from '../../platform/events/notice';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { type MessageRow, messageColumns, presentMessage } from './history';
import { describeThread, mayRead, sideOf } from './threads';

export const messageSent: NoticeKind<{ sender: string; messageId: string }> = {
  name: 'message_sent',
  topic: 'messages',
  word: (i18n, values) => i18n._({ id: 'notice.message_sent', message: 'New message from {sender}', values }),
};

export interface Draft {
  id: string;
  threadId: string;
  body: string;
  photoId?: string;
}

/**
 * The hot path, as one statement: check access, take the next number, store the message and its event row.
 * The thread's row lock orders senders, and a statement that fails gives its number back.
 */
async function insertMessage(
  app: App,
  actor: Actor,
  draft: Draft,
): Promise<(MessageRow & { readerIds: string[] }) | undefined> {
  const { id, threadId, body, photoId = null } = draft;
  const now = app.clock.now();
  const readSeq = sql.ref(sideOf(actor).mine);
  const notice: Omit<Notice, 'params'> = {
    audience: { kind: 'thread', id: threadId },
    link: { type: 'thread', id: threadId },
    actorId: actor.userId,
  };
  const { rows } = await sql<MessageRow & { readerIds: string[] }>`
    with thread as (
      update threads set last_seq = last_seq + 1, last_message_at = ${now},
        -- Sending from a queue must not mark as read what has arrived meanwhile.
        ${readSeq} = case when ${readSeq} = last_seq then last_seq + 1 else ${readSeq} end
      where id = ${threadId} and ${mayRead(actor, threadId)}
        and exists (select from access.open_threads where thread_id = ${threadId})
        and not exists (select from messages where id = ${id})
        and (${photoId}::uuid is null or exists (select from photos where id = ${photoId} and owner_id = ${actor.userId}))
      returning id, last_seq, last_message_at
    ), sender as (
      select id, name, language from users where id = ${actor.userId}
    ), m as (
      insert into messages (id, thread_id, seq, sender_id, body, lang, photo_id, sent_at)
      select ${id}, thread.id, thread.last_seq, sender.id, ${body}, sender.language, ${photoId}, thread.last_message_at
      from thread, sender
      returning *
    ), event as (
      insert into events (type, name, due_at, payload)
      select 'notice', ${messageSent.name}, m.sent_at, ${JSON.stringify(notice)}::jsonb
        || jsonb_build_object('params', jsonb_build_object('sender', sender.name, 'messageId', m.id))
      from m, sender
    )
    select ${messageColumns}, array(select user_id::text from access.thread_readers where thread_id = ${threadId}) as reader_ids
    from m
  `.execute(app.db);
  return rows[0];
}

/** Nothing was stored: either this is a repeat, which gets the first result, or it is refused. */
async function firstResult(app: App, actor: Actor, { id, threadId }: Draft): Promise<MessageRow> {
  const thread = await describeThread(app.db, actor, threadId);
  const { rows } = await sql<MessageRow>`
    select ${messageColumns} from messages m where m.id = ${id} and m.thread_id = ${threadId} and m.sender_id = ${actor.userId}
  `.execute(app.db);
  if (rows[0]) return rows[0];
  throw thread.can.write ? notFound() : new ApiError('thread_closed');
}

export async function sendMessage(app: App, actor: Actor, draft: Draft): Promise<Message> {
  if (!draft.body && !draft.photoId) throw invalidField('body', 'required');
  const stored = await insertMessage(app, actor, draft).catch((error: unknown) => {
    // The same message, sent twice at the same moment.
    if (isUniqueViolation(error)) return undefined;
    throw error;
  });
  if (!stored) return presentMessage(app, actor, await firstResult(app, actor, draft));

  const message = presentMessage(app, actor, stored);
  const { threadId, seq } = message;
  // A photo's links are signed for one login, so each reader fetches such a message for themselves.
  const event = { channel: 'messages', threadId, seq, message: message.photo ? undefined : message } as const;
  app.live.publish({ kind: 'thread', id: threadId }, event, stored.readerIds);
  app.dispatcher.wake();
  return message;
}
