import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { markTargetRead } from '../../platform/events/notifications';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { accessThread, readableThreadIds, sideOf } from './access';
import { broadcast } from './broadcast';
import { contactsPage } from './contacts';
import { hideMessage } from './hiding';
import { messagesPage, searchMessages } from './history';
import { messageSent, sendMessage, trySending } from './send';
import { describeThread, inboxPage, openThreadWith, unreadTotal } from './threads';

function adult(actor: Actor): Actor {
  if (actor.role === 'student') throw notFound();
  return actor;
}

function teacherId({ role, userId }: Actor): string {
  if (role !== 'teacher') throw notFound();
  return userId;
}

async function markRead(change: Change, actor: Actor, threadId: string, upTo: number): Promise<void> {
  const { tx, announce } = change;
  const { id, lastSeq } = await accessThread(tx, actor, threadId);
  const { mine } = sideOf(actor);
  const seq = Math.min(upTo, lastSeq);
  const moved = await tx
    .updateTable('threads')
    .set(mine, seq)
    .where('id', '=', id)
    .where(mine, '<', seq)
    .returning('id')
    .executeTakeFirst();
  if (moved) announce({ kind: 'thread', id }, { channel: 'threads', threadId: id });
  if (seq === lastSeq) await markTargetRead(change, actor.userId, id);
}

async function unsend(change: Change, actor: Actor, messageId: string): Promise<void> {
  const { id } = await change.tx
    .selectFrom('messages')
    .select('id')
    .where('id', '=', messageId)
    .where('senderId', '=', actor.userId)
    .where('threadId', 'in', readableThreadIds(actor))
    .executeTakeFirstOrThrow(notFound);
  await hideMessage(change, id);
}

export const messages: Feature = {
  notices: [messageSent],
  routes: [
    route('GET /api/contacts', async ({ app, actor, query }) => contactsPage(app.db, adult(actor), query)),

    route('GET /api/threads', async ({ app, actor, query }) => inboxPage(app.db, adult(actor), query)),

    route('GET /api/unread', async ({ app, actor }) => ({ messages: await unreadTotal(app.db, actor) })),

    route('POST /api/threads', async ({ app: { db }, actor, body }) =>
      describeThread(db, actor, await openThreadWith(db, actor, body.userId)),
    ),

    route('GET /api/threads/:threadId', ({ app, actor, params }) => describeThread(app.db, actor, params.threadId)),

    route('GET /api/threads/:threadId/messages', ({ app, actor, params, query }) =>
      messagesPage(app, actor, params.threadId, query),
    ),

    route(
      'POST /api/threads/:threadId/messages',
      ({ app, actor, params, body }) => sendMessage(app, actor, { ...body, threadId: params.threadId }),
      { shortCut: ({ app, actor, params, body }) => trySending(app, actor, { ...body, threadId: params.threadId }) },
    ),

    route('PUT /api/threads/:threadId/read', ({ app, actor, params, body }) =>
      app.write((change) => markRead(change, actor, params.threadId, body.seq)),
    ),

    route('POST /api/messages', async ({ app, actor, body }) => ({ sent: await broadcast(app, actor, body) })),

    route('GET /api/messages', async ({ app, actor, query }) => searchMessages(app, adult(actor), query)),

    route('DELETE /api/messages/:messageId', ({ app, actor, params }) =>
      app.write((change) => unsend(change, actor, params.messageId)),
    ),

    route('GET /api/me/working-hours', async ({ app, actor }) => ({
      hours:
        (await app.db
          .selectFrom('workingHours')
          .selectAll()
          .where('userId', '=', teacherId(actor))
          .executeTakeFirst()) ?? null,
    })),

    route('PUT /api/me/working-hours', async ({ app: { db }, actor, body: { hours } }) => {
      const userId = teacherId(actor);
      if (hours && hours.ends <= hours.starts) throw invalidField('hours.ends', 'ends_before_start');
      if (!hours) await db.deleteFrom('workingHours').where('userId', '=', userId).execute();
      else
        await db
          .insertInto('workingHours')
          .values({ userId, ...hours })
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(hours))
          .execute();
      return { hours };
    }),
  ],
};
