import type { Actor } from '../../platform/auth/tokens';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { contactsPage } from './contacts';
import { messagesPage } from './history';
import { messageSent, sendMessage } from './send';
import { accessThread, describeThread, inboxPage, openThreadWith, sideOf, unreadTotal } from './threads';

function adult(actor: Actor): Actor {
  if (actor.role === 'student') throw notFound();
  return actor;
}

export const messages: Feature = {
  notices: [messageSent],
  routes: [
    route('GET /api/contacts', async ({ app, actor, query }) => contactsPage(app.db, adult(actor), query)),

    route('GET /api/threads', async ({ app, actor, query }) => inboxPage(app.db, adult(actor), query.before)),

    route('GET /api/unread', async ({ app, actor }) => ({ messages: await unreadTotal(app.db, actor) })),

    route('POST /api/threads', async ({ app: { db }, actor, body }) =>
      describeThread(db, actor, await openThreadWith(db, actor, body.userId)),
    ),

    route('GET /api/threads/:threadId', ({ app, actor, params }) => describeThread(app.db, actor, params.threadId)),

    route('GET /api/threads/:threadId/messages', ({ app, actor, params, query }) =>
      messagesPage(app, actor, params.threadId, query),
    ),

    route('POST /api/threads/:threadId/messages', ({ app, actor, params, body }) =>
      sendMessage(app, actor, { ...body, threadId: params.threadId }),
    ),

    route('PUT /api/threads/:threadId/read', ({ app, actor, params, body }) =>
      app.write(async ({ tx, announce }) => {
        const { id, lastSeq } = await accessThread(tx, actor, params.threadId);
        const { mine } = sideOf(actor);
        const seq = Math.min(body.seq, lastSeq);
        const moved = await tx
          .updateTable('threads')
          .set(mine, seq)
          .where('id', '=', id)
          .where(mine, '<', seq)
          .returning('id')
          .executeTakeFirst();
        if (moved) announce({ kind: 'thread', id }, { channel: 'threads', threadId: id });
      }),
    ),
  ],
};
