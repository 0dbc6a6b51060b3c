import { ApiError } from '@classroom/contract/errors';
import type { Message } from '@classroom/contract/messages';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import { isUniqueViolation } from '../../platform/database/database';
import type { Notice, NoticeKind } from '../../platform/events/notice';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { writtenIn } from '../translation/writtenIn';
import { mayRead, sideOf } from './access';
import { type MessageRow, messageColumns, messagesWithSenders, presentMessage } from './history';
import { describeThread } from './threads';

export const messageSent: NoticeKind<{ sender: string; messageId: string }> = {
  name: 'message_sent',
  topic: 'messages',
  word: (i18n, values) => i18n._({ id: 'notice.message_sent', message: 'New message from {sender}', values }),
  async detail(db, { messageId }) {
    const message = await db
      .selectFrom('messages')
      .select('body')
      .where('id', '=', messageId)
      .where('unsentAt', 'is', null)
      .executeTakeFirst();
    return message?.body ?? null;
  },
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
    audience: { kind: actor.role === 'parent' ? 'thread_answerers' : 'thread_family', id: threadId },
    link: { type: 'thread', id: threadId },
    actorId: actor.userId,
  };
  const { rows } = await sql<MessageRow & { readerIds: string[] }>`
    with t as (
      update threads set last_seq = last_seq + 1, last_message_at = ${now}, done = done and ${actor.role !== 'parent'},
        -- Sending from a queue must not mark as read what has arrived meanwhile.
        ${readSeq} = case when ${readSeq} = last_seq then last_seq + 1 else ${readSeq} end
      where id = ${threadId} and ${mayRead(actor, threadId)}
        and exists (select from access.open_threads where thread_id = ${threadId})
        and not exists (select from messages where id = ${id})
        and (${photoId}::uuid is null or exists (select from photos where id = ${photoId} and owner_id = ${actor.userId}))
      returning id, parent_id, last_seq, last_message_at
    ), sender as (
      select id, name from users where id = ${actor.userId}
    ), m as (
      insert into messages (id, thread_id, seq, sender_id, body, lang, photo_id, sent_at)
      select ${id}, t.id, t.last_seq, sender.id, ${body}, ${writtenIn(body, actor.userId)}, ${photoId}, t.last_message_at
      from t, sender
      returning *
    ), event as (
      insert into events (type, name, due_at, payload)
      select 'notice', ${messageSent.name}, m.sent_at, ${JSON.stringify(notice)}::jsonb
        || jsonb_build_object('params', jsonb_build_object('sender', sender.name, 'messageId', m.id))
      from m, sender
    )
    select ${messageColumns}, array(select user_id::text from access.thread_readers where thread_id = ${threadId}) as reader_ids
    from m, t, sender
  `.execute(app.db);
  return rows[0];
}

/** Nothing was stored: either this is a repeat, which gets the first result, or it is refused. */
async function firstResult(app: App, actor: Actor, { id, threadId }: Draft): Promise<MessageRow> {
  const thread = await describeThread(app.db, actor, threadId);
  const { rows } = await sql<MessageRow>`
    select ${messageColumns} from ${messagesWithSenders}
    where m.id = ${id} and m.thread_id = ${threadId} and m.sender_id = ${actor.userId}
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

  const { readerIds, ...row } = stored;
  const message = presentMessage(app, actor, row);
  const { threadId, seq } = message;
  // A photo's links are signed for one login, so each reader fetches such a message for themselves.
  const event = { channel: 'messages', threadId, seq, message: message.photo ? undefined : message } as const;
  app.live.publish({ kind: 'thread', id: threadId }, event, readerIds);
  app.dispatcher.wake();
  return message;
}
