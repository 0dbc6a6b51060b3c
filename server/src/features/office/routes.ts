import { ApiError } from '@classroom/contract/errors';
import type { Person } from '@classroom/contract/fields';
import type { Thread } from '@classroom/contract/messages';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import { alphabetical } from '../../platform/database/paging';
import type { NoticeKind } from '../../platform/events/notice';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { loadUser } from '../accounts/users';
import { accessThread, type ThreadRow } from '../messages/access';
import { assigneeId, describeThread, loadThreads, openOfficeThread } from '../messages/threads';

const threadAssigned: NoticeKind<{ by: string }> = {
  name: 'thread_assigned',
  topic: 'messages',
  word: (i18n, values) =>
    i18n._({ id: 'notice.thread_assigned', message: '{by} assigned a conversation to you', values }),
};

async function accessDesk(db: Db, actor: Actor, threadId: string): Promise<ThreadRow> {
  const thread = await accessThread(db, actor, threadId);
  if (!thread.schoolId || actor.role === 'parent') throw notFound();
  return thread;
}

function schoolsOf(db: Db, actor: Actor): Promise<{ schoolId: string; schoolName: string }[]> {
  if (actor.role !== 'parent') throw notFound();
  return db
    .selectFrom('schools')
    .where('id', 'in', db.selectFrom('access.schoolFamilies').where('userId', '=', actor.userId).select('schoolId'))
    .select(['id as schoolId', 'name as schoolName'])
    .orderBy(alphabetical('name'))
    .execute();
}

function staffOf(db: Db, threadId: string): Promise<Person[]> {
  const staff = db
    .selectFrom('access.threadReaders')
    .where('threadId', '=', threadId)
    .where('role', '!=', 'parent')
    .select('userId');
  return db.selectFrom('users').where('id', 'in', staff).select(['id', 'name']).orderBy(alphabetical('name')).execute();
}

async function changeDesk(
  app: App,
  actor: Actor,
  threadId: string,
  work: (change: Change) => Promise<void>,
): Promise<Thread> {
  await app.write(async (change) => {
    await accessDesk(change.tx, actor, threadId);
    await change.tx.selectFrom('threads').select('id').where('id', '=', threadId).forNoKeyUpdate().execute();
    await work(change);
    change.announce({ kind: 'thread_staff', id: threadId }, { channel: 'threads', threadId });
  });
  return describeThread(app.db, actor, threadId);
}

export const office: Feature = {
  notices: [threadAssigned],
  routes: [
    route('GET /api/offices', async ({ app: { db }, actor }) => {
      const schools = await schoolsOf(db, actor);
      const threads = await loadThreads(
        db,
        actor,
        sql`select id from threads where parent_id = ${actor.userId} and school_id is not null`,
      );
      return {
        items: schools.map((school) => ({
          ...school,
          thread: threads.find(({ other }) => other.id === school.schoolId) ?? null,
        })),
      };
    }),

    route('POST /api/offices/:schoolId/thread', async ({ app: { db }, actor, params }) => {
      if (!(await schoolsOf(db, actor)).some(({ schoolId }) => schoolId === params.schoolId)) throw notFound();
      return describeThread(db, actor, await openOfficeThread(db, actor.userId, params.schoolId));
    }),

    route('GET /api/threads/:threadId/assignees', async ({ app: { db }, actor, params }) => ({
      items: await staffOf(db, (await accessDesk(db, actor, params.threadId)).id),
    })),

    route('PUT /api/threads/:threadId/assignee', ({ app, actor, params: { threadId }, body }) =>
      changeDesk(app, actor, threadId, async ({ tx, notify }) => {
        const { holder } = await tx
          .selectFrom('threads as t')
          .where('t.id', '=', threadId)
          .select(assigneeId.as('holder'))
          .executeTakeFirstOrThrow();
        if (holder === body.assigneeId) return;
        if (holder !== body.replacing) throw new ApiError('already_assigned');
        if (body.assigneeId && !(await staffOf(tx, threadId)).some(({ id }) => id === body.assigneeId))
          throw notFound();
        await tx.updateTable('threads').set({ assigneeId: body.assigneeId }).where('id', '=', threadId).execute();
        if (!body.assigneeId) return;
        const params = { by: (await loadUser(tx, actor.userId)).name };
        await notify(threadAssigned, {
          audience: { kind: 'thread_answerers', id: threadId },
          link: { type: 'thread', id: threadId },
          params,
          actorId: actor.userId,
        });
      }),
    ),

    route('PUT /api/threads/:threadId/done', ({ app, actor, params: { threadId }, body: { done, seq } }) =>
      changeDesk(app, actor, threadId, async ({ tx }) => {
        const thread = tx.updateTable('threads').where('id', '=', threadId);
        await (done
          ? thread.set((eb) => ({ done, staffReadSeq: eb.ref('lastSeq') })).where('lastSeq', '<=', seq)
          : thread.set({ done })
        ).execute();
      }),
    ),
  ],
};
