import { ApiError } from '@classroom/contract/errors';
import type { Message } from '@classroom/contract/messages';
import { recognizeLanguage } from '@classroom/contract/phrases/recognize';
import { type RawBuilder, sql } from 'kysely';
import type { App } from '../../platform/app';
import { loginMayWrite } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { batched } from '../../platform/batches';
import { isUniqueViolation } from '../../platform/database/database';
import { lookUp, prepared } from '../../platform/database/prepared';
import type { Notice, NoticeKind } from '../../platform/events/notice';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { likeliestLanguage } from '../translation/writtenIn';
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

type Stored = MessageRow & { readerIds: string[] };

interface Send {
  actor: Actor;
  draft: Draft;
}

interface Batch {
  drafts: string;
  now: string;
}

/**
 * The hot path, as one statement for a batch: check access, take each thread's next number, store the message and its
 * event row. Threads are locked in id order, so that two servers cannot deadlock, and a failure gives the numbers back.
 */
function insertion(
  { drafts, now }: Batch,
  signedIn: RawBuilder<unknown>,
  whenLocked: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    with draft as materialized (
      select d.*, d.role = 'parent' as from_family, readers.ids as reader_ids, sender.name, sender.language
      from json_to_recordset(${drafts}::json)
          d (id uuid, thread_id uuid, user_id uuid, login_id uuid, role text, body text, recognized text, photo_id uuid, notice jsonb),
        lateral (
          select array_agg(r.user_id) as ids from access.thread_readers r where r.thread_id = d.thread_id
          having bool_or(r.user_id = d.user_id and r.role = d.role)
        ) readers,
        lateral (select name, language from users where id = d.user_id limit 1) sender
      where ${signedIn} and ${lookUp(sql`access.open_threads o where o.thread_id = d.thread_id`)}
        and not ${lookUp(sql`messages where id = d.id`)}
        and (d.photo_id is null or ${lookUp(sql`photos where id = d.photo_id and owner_id = d.user_id`)})
    ), t as (
      update threads t set last_seq = last_seq + 1, last_message_at = ${now}, done = done and not d.from_family,
        -- Sending from a queue must not mark as read what has arrived meanwhile.
        parent_read_seq = parent_read_seq + (d.from_family and parent_read_seq = last_seq)::int,
        staff_read_seq = staff_read_seq + (not d.from_family and staff_read_seq = last_seq)::int
      from draft d
      where t.id = d.thread_id and t.id = any (array(
        select id from threads where id = any (array(select thread_id from draft)) order by id for no key update ${whenLocked}
      ))
      returning t.parent_id, t.last_seq, d.*
    ), m as (
      insert into messages (id, thread_id, seq, sender_id, body, lang, photo_id, sent_at)
      select id, thread_id, last_seq, user_id, body, ${likeliestLanguage(sql`recognized`, sql`language`)}, photo_id, ${now} from t
      returning *
    ), event as (
      insert into events (type, name, due_at, payload)
      select 'notice', ${messageSent.name}, ${now},
        notice || jsonb_build_object('params', jsonb_build_object('sender', name, 'messageId', id))
      from t
    )
    select to_json(stored) as stored
    from (select ${messageColumns}, t.reader_ids as "readerIds" from m join t using (id), lateral (select t.name) sender) stored`;
}

const claimed = { userId: sql`d.user_id`, loginId: sql`d.login_id`, role: sql`d.role` };
const insertUnlessLocked = prepared<Batch, { stored: Stored }>((batch) =>
  insertion(batch, loginMayWrite(claimed, batch.now), sql`skip locked`),
);
const insertOnceUnlocked = prepared<Batch, { stored: Stored }>((batch) => insertion(batch, sql`true`, sql``));

function rowOf({ userId, loginId, role }: Actor, { id, threadId, body, photoId }: Draft): object {
  const notice: Omit<Notice, 'params'> = {
    audience: { kind: role === 'parent' ? 'thread_answerers' : 'thread_family', id: threadId },
    link: { type: 'thread', id: threadId },
    actorId: userId,
  };
  return {
    id,
    thread_id: threadId,
    user_id: userId,
    login_id: loginId,
    role,
    body,
    recognized: recognizeLanguage(body),
    photo_id: photoId,
    notice,
  };
}

function batchOf({ clock }: App, sends: Send[]): Batch {
  return { drafts: JSON.stringify(sends.map(({ actor, draft }) => rowOf(actor, draft))), now: clock.now() };
}

/** Each is answered after its commit. A thread has one message in a batch. */
const insertWithOthers = batched(
  async (app: App, sends: Send[]): Promise<(Stored | undefined)[]> => {
    const rows = await insertUnlessLocked(app, batchOf(app, sends));
    const byThread = new Map(rows.map(({ stored }) => [stored.threadId, stored]));
    return sends.map(({ draft }) => byThread.get(draft.threadId));
  },
  ({ driver }) => ({ width: driver.width, laneOf: ({ draft }) => draft.threadId }),
);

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

/** For the same message, sent twice at the same moment. */
function unlessRepeated(error: unknown): undefined {
  if (!isUniqueViolation(error)) throw error;
}

function deliver(app: App, actor: Actor, { readerIds, ...row }: Stored): Message {
  const message = presentMessage(app, actor, row);
  const { threadId, seq } = message;
  // A photo's links are signed for one login, so each reader fetches such a message for themselves.
  const event = { channel: 'messages', threadId, seq, message: message.photo ? undefined : message } as const;
  app.live.publish({ kind: 'thread', id: threadId }, event, readerIds);
  app.dispatcher.wake();
  return message;
}

/** Sends in one statement, which checks the login too. Answers nothing if anything stands in the way. */
export async function trySending(app: App, actor: Actor, draft: Draft): Promise<Message | undefined> {
  if (!draft.body && !draft.photoId) throw invalidField('body', 'required');
  const stored = await insertWithOthers(app, { actor, draft }).catch(unlessRepeated);
  return stored && deliver(app, actor, stored);
}

/** For an actor who has been let in, or a message that was scheduled. */
export async function sendMessage(app: App, actor: Actor, draft: Draft): Promise<Message> {
  const sent = await trySending(app, actor, draft);
  if (sent) return sent;
  // A message whose thread is locked waits by itself, and holds up nobody else's.
  const [row] = (await insertOnceUnlocked(app, batchOf(app, [{ actor, draft }])).catch(unlessRepeated)) ?? [];
  return row ? deliver(app, actor, row.stored) : presentMessage(app, actor, await firstResult(app, actor, draft));
}
