import { fieldError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import { isStaff } from '@classroom/contract/roles';
import type { ScheduledContent } from '@classroom/contract/scheduling';
import { type Expression, type ExpressionBuilder, type SqlBool, sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { after, DAY } from '../../platform/clock';
import type { Tables } from '../../platform/database/tables';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { announceSchedule, carryOut, rehearse, sendFailed, sendScheduled } from './sending';

const SUMMARY_LENGTH = 200;

function isOwn({ userId, role }: Actor): (eb: ExpressionBuilder<Tables, 'scheduledSends'>) => Expression<SqlBool> {
  if (!isStaff(role)) throw notFound();
  return (eb) => eb.and({ 'scheduledSends.authorId': userId, 'scheduledSends.role': role });
}

function instantAhead(typed: string, now: string): string {
  const sendAt = new Date(typed).toJSON();
  if (!sendAt) throw invalidField('sendAt');
  if (sendAt <= now) throw fieldError('sendAt', 'time_passed');
  if (sendAt > after(now, limits.scheduledDays * DAY))
    throw invalidField('sendAt', 'too_far_ahead', limits.scheduledDays);
  return sendAt;
}

/** Dates its uploads at the send time, so that no sweep takes them for abandoned. */
async function keepUploads({ tx }: Change, { story, announcement }: ScheduledContent, sendAt: string): Promise<void> {
  const photoIds = (story ?? announcement)?.photos.map(({ id }) => id) ?? [];
  for (const [table, ids] of [
    ['photos', photoIds],
    ['attachments', announcement?.attachmentIds ?? []],
  ] as const)
    await sql`update ${sql.table(table)} set created_at = greatest(created_at, ${sendAt}) where id = any (${ids}::uuid[])`.execute(
      tx,
    );
}

export const scheduling: Feature = {
  jobs: [sendScheduled],
  notices: [sendFailed],
  routes: [
    route('GET /api/scheduled', async ({ app, actor }) => {
      const rows = await app.db
        .selectFrom('scheduledSends')
        .selectAll()
        .where(isOwn(actor))
        .orderBy('sendAt')
        .execute();
      const items = rows.map(({ content: { story, announcement, message }, ...row }) => ({
        ...row,
        summary: (announcement?.title ?? story?.text ?? message?.body ?? '').slice(0, SUMMARY_LENGTH).toWellFormed(),
        threadId: message?.threadId ?? null,
      }));
      return { items };
    }),

    route(
      'PUT /api/scheduled/:sendId',
      async ({ app, actor, params: { sendId: id }, body: { sendAt: typed, ...content } }) => {
        const own = isOwn(actor);
        if (Object.keys(content).length !== 1) throw invalidField('story', 'required');
        const sendAt = instantAhead(typed, app.clock.now());
        await rehearse(app, actor, id, content, sendAt);
        await app.write(async (change) => {
          const { tx } = change;
          const others = await tx.selectFrom('scheduledSends').select('id').where(own).where('id', '!=', id).execute();
          if (others.length >= limits.scheduledSends) throw invalidField('sendAt', 'too_many', limits.scheduledSends);
          const row = { content: JSON.stringify(content), sendAt, failed: false };
          await tx
            .insertInto('scheduledSends')
            .values({ id, authorId: actor.userId, role: actor.role, ...row })
            .onConflict((conflict) =>
              conflict.column('id').doUpdateSet(row).where('scheduledSends.authorId', '=', actor.userId),
            )
            .returning('id')
            .executeTakeFirstOrThrow(notFound);
          await keepUploads(change, content, sendAt);
          await change.enqueue(sendScheduled, { id }, { at: sendAt, key: `scheduled ${id}` });
          announceSchedule(change, actor.userId);
        });
      },
    ),

    route('POST /api/scheduled/:sendId/send', async ({ app, actor, params }) => {
      const waiting = app.db
        .selectFrom('scheduledSends')
        .selectAll()
        .where(isOwn(actor))
        .where('id', '=', params.sendId);
      await carryOut(app, await waiting.executeTakeFirstOrThrow(notFound));
    }),

    route('DELETE /api/scheduled/:sendId', ({ app, actor, params: { sendId: id } }) =>
      app.write(async (change) => {
        await change.tx
          .deleteFrom('scheduledSends')
          .where(isOwn(actor))
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirstOrThrow(notFound);
        await change.cancel(`scheduled ${id}`);
        announceSchedule(change, actor.userId);
      }),
    ),
  ],
};
