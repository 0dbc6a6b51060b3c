import { ApiError } from '@classroom/contract/errors';
import type { ScheduledContent } from '@classroom/contract/scheduling';
import type { Selectable } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Tables } from '../../platform/database/tables';
import type { Job } from '../../platform/events/job';
import type { NoticeKind } from '../../platform/events/notice';
import { createAnnouncement } from '../announcements/announce';
import { sendMessage } from '../messages/send';
import { describeThread } from '../messages/threads';
import { createStory } from '../stories/posts';

export const sendFailed: NoticeKind = {
  name: 'scheduled_send_failed',
  topic: 'announcements',
  word: (i18n) =>
    i18n._({ id: 'notice.scheduled_send_failed', message: 'Something that you scheduled could not be sent' }),
};

export function announceSchedule({ announce }: Change, userId: string): void {
  announce({ kind: 'user', id: userId }, { channel: 'scheduled' });
}

async function post(
  change: Change,
  actor: Actor,
  id: string,
  { story, announcement }: ScheduledContent,
): Promise<void> {
  if (story) await createStory(change, actor, { ...story, id });
  if (announcement) await createAnnouncement(change, actor, { ...announcement, id });
}

/** Refuses now whatever would be refused then, by posting it in a transaction that is rolled back. */
export async function rehearse(
  app: App,
  actor: Actor,
  id: string,
  content: ScheduledContent,
  sendAt: string,
): Promise<void> {
  if (content.message) {
    if (!(await describeThread(app.db, actor, content.message.threadId)).can.write) throw new ApiError('thread_closed');
    return;
  }
  const passed = new Error('only a rehearsal');
  await app
    .write(async (change) => {
      await post({ ...change, now: sendAt }, actor, id, content);
      throw passed;
    })
    .catch((error: unknown) => {
      if (error !== passed) throw error;
    });
}

/** It goes out under its own id, so a crash between sending and forgetting it sends nothing twice. */
export async function carryOut(
  app: App,
  { id, authorId, role, content }: Selectable<Tables['scheduledSends']>,
): Promise<void> {
  // No device is asking, and nothing here is signed for one.
  const actor = { userId: authorId, role, loginId: id };
  const stop = app.db
    .selectFrom('writingStops')
    .select('userId')
    .where((eb) => eb.and({ userId: authorId, role }));
  if (await stop.executeTakeFirst()) throw new ApiError('writing_stopped');
  if (content.message) await sendMessage(app, actor, { ...content.message, id });
  await app.write(async (change) => {
    const waiting = await change.tx
      .deleteFrom('scheduledSends')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (waiting) await post(change, actor, id, content);
    announceSchedule(change, authorId);
  });
}

export const sendScheduled: Job<{ id: string }> = {
  name: 'send-scheduled',
  concurrency: 4,
  async run(app, { id }) {
    const due = await app.db
      .selectFrom('scheduledSends')
      .selectAll()
      .where('id', '=', id)
      .where('sendAt', '<=', app.clock.now())
      .executeTakeFirst();
    if (!due) return;
    await carryOut(app, due).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      return app.write(async (change) => {
        const { authorId } = due;
        await change.tx.updateTable('scheduledSends').set({ failed: true }).where('id', '=', id).execute();
        await change.notify(sendFailed, {
          audience: { kind: 'user', id: authorId },
          link: { type: 'scheduled', id: authorId },
          params: {},
        });
        announceSchedule(change, authorId);
      });
    });
  },
};
