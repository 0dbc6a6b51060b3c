import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import { after, DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Job } from '../../platform/events/job';
import { notFound, type Route, route } from '../../platform/http/route';
import { UNUSED_UPLOAD_KEPT_FOR } from '../photos/files';

/** Readers look for the header this far into a file. */
const HEADER_WITHIN = 1_024;

function attachmentPath(id: string): string {
  return `attachments/${id}.pdf`;
}

export async function attach(tx: Db, actor: Actor, postId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const attached = await tx
    .updateTable('attachments')
    .set({ postId })
    .where('id', 'in', ids)
    .where('ownerId', '=', actor.userId)
    .where('postId', 'is', null)
    .returning('id')
    .execute();
  if (attached.length < new Set(ids).size) throw notFound();
}

/** Dates them long ago, which makes them due for the next sweep. */
export async function releaseAttachments(tx: Db, postIds: string[]): Promise<void> {
  await sql`update attachments set post_id = null, created_at = 'epoch' where post_id = any (${postIds}::uuid[])`.execute(
    tx,
  );
}

/** Those that were never posted, and those whose post was deleted. */
export const sweepAttachments: Job = {
  name: 'sweep-attachments',
  every: DAY,
  run: (app) =>
    app.write(async ({ tx, now }) => {
      const unused = await tx
        .deleteFrom('attachments')
        .where('postId', 'is', null)
        .where('createdAt', '<', after(now, -UNUSED_UPLOAD_KEPT_FOR))
        .returning('id')
        .execute();
      for (const { id } of unused) await app.storage.remove(attachmentPath(id));
    }),
};

export const attachmentRoutes: Route[] = [
  route('PUT /api/attachments/:attachmentId', async ({ app, actor, params: { attachmentId: id }, query, body }) => {
    if (!body.subarray(0, HEADER_WITHIN).includes('%PDF-')) throw new ApiError('not_a_pdf');
    const stored = app.db.selectFrom('attachments').select(['id', 'name', 'bytes']).where('id', '=', id);
    if (!(await stored.executeTakeFirst())) {
      await app.storage.put(attachmentPath(id), body);
      await app.db
        .insertInto('attachments')
        .values({ id, ownerId: actor.userId, name: query.name, bytes: body.length, createdAt: app.clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return stored.where('ownerId', '=', actor.userId).executeTakeFirstOrThrow(notFound);
  }),

  route('GET /api/attachments/:attachmentId', async ({ app: { db, storage }, actor, params, reply }) => {
    const { id } = await db
      .selectFrom('attachments as f')
      .select('f.id')
      .where('f.id', '=', params.attachmentId)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('access.postReaders as r')
            .select('r.postId')
            .whereRef('r.postId', '=', 'f.postId')
            .where(isActor('r', actor)),
        ),
      )
      .executeTakeFirstOrThrow(notFound);
    // A PDF can hold scripts, so it never opens as a page of this site.
    reply.header('content-disposition', 'attachment');
    return storage.read(attachmentPath(id));
  }),
];
