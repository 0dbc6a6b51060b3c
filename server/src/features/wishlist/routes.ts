import type { Body } from '@classroom/contract/api';
import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { NoticeKind } from '../../platform/events/notice';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { loadUser } from '../accounts/users';
import { accessClassAsTeacher } from '../joining/access';
import { accessScope } from '../joining/scope';
import { requireOwnPhotos } from '../photos/access';
import { discardUnheldPhotos } from '../photos/files';
import { writtenIn } from '../translation/writtenIn';
import { accessItemToChange, announceWishlist, describeItem, type LockedItem, loadItems } from './items';

const itemAdded: NoticeKind<{ className: string; item: string }> = {
  name: 'item_added',
  topic: 'signups',
  word: (i18n, values) => i18n._({ id: 'notice.item_added', message: '{className} wishes for: {item}', values }),
};

const itemClaimed: NoticeKind<{ parent: string; item: string }> = {
  name: 'item_claimed',
  topic: 'signups',
  word: (i18n, values) => i18n._({ id: 'notice.item_claimed', message: '{parent} will bring: {item}', values }),
};

const itemUnneeded: NoticeKind<{ item: string }> = {
  name: 'item_unneeded',
  topic: 'signups',
  word: (i18n, values) =>
    i18n._({ id: 'notice.item_unneeded', message: 'You no longer need to bring: {item}', values }),
};

/** A parent who did not cancel it themselves is told, before they go shopping. */
function tellUnneeded(change: Change, actor: Actor, item: LockedItem, parentId: string): Promise<void> {
  return change.notify(itemUnneeded, {
    audience: { kind: 'parent', id: parentId },
    link: { type: 'wishlist', id: item.classId },
    params: { item: item.name },
    actorId: actor.userId,
  });
}

async function cancelClaim(change: Change, actor: Actor, item: LockedItem, id: string): Promise<void> {
  const cancelled = await change.tx
    .updateTable('claims')
    .set({ cancelled: true })
    .where((eb) => eb.and({ id, cancelled: false }))
    .returning('parentId')
    .executeTakeFirst();
  if (!cancelled) return;
  announceWishlist(change, item.classId);
  await tellUnneeded(change, actor, item, cancelled.parentId);
}

async function deleteItem(change: Change, actor: Actor, itemId: string): Promise<void> {
  if (actor.role !== 'teacher') throw notFound();
  const item = await accessItemToChange(change.tx, actor, itemId);
  const stillBringing = await change.tx
    .selectFrom('claims')
    .select('parentId')
    .distinct()
    .where((eb) => eb.and({ itemId, cancelled: false, brought: false }))
    .execute();
  await change.tx.deleteFrom('wishlistItems').where('id', '=', itemId).execute();
  if (item.photoId) await discardUnheldPhotos(change, [item.photoId]);
  announceWishlist(change, item.classId);
  for (const { parentId } of stillBringing) await tellUnneeded(change, actor, item, parentId);
}

async function saveItem(
  change: Change,
  actor: Actor,
  id: string,
  { classId, ...body }: Body<'PUT /api/wishlist/:itemId'>,
): Promise<void> {
  const { tx, now } = change;
  const { name: className } = await accessClassAsTeacher(tx, actor, classId);
  const content = { ...body, lang: writtenIn(body.name, actor.userId) };
  const created = await tx
    .insertInto('wishlistItems')
    .values({ id, classId, ...content, photoId: null, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const item = await accessItemToChange(tx, actor, id);
  if (item.classId !== classId) throw notFound();
  if (content.qtyNeeded < item.qtyClaimed) throw invalidField('qtyNeeded', 'below_taken', item.qtyClaimed);
  if (content.photoId && content.photoId !== item.photoId) await requireOwnPhotos(tx, actor, [content.photoId]);

  await tx.updateTable('wishlistItems').set(content).where('id', '=', id).execute();
  if (item.photoId) await discardUnheldPhotos(change, [item.photoId]);
  announceWishlist(change, classId);
  if (!created) return;
  const notice = {
    link: { type: 'wishlist', id: classId },
    params: { className, item: content.name },
    actorId: actor.userId,
  } as const;
  await change.notify(itemAdded, { ...notice, audience: { kind: 'class_parents', id: classId } });
}

/** Answers with the quantity granted. */
async function claim(
  change: Change,
  actor: Actor,
  itemId: string,
  asked: { id: string; qty: number },
): Promise<number> {
  const { tx, now } = change;
  if (actor.role !== 'parent') throw notFound();
  const item = await accessItemToChange(tx, actor, itemId);
  const earlier = await tx.selectFrom('claims').selectAll().where('id', '=', asked.id).executeTakeFirst();
  if (earlier && (earlier.parentId !== actor.userId || earlier.itemId !== itemId)) throw notFound();
  if (earlier) return earlier.qty;

  const qty = Math.min(asked.qty, item.qtyNeeded - item.qtyClaimed);
  if (qty <= 0) throw new ApiError('item_fulfilled');
  await tx.insertInto('claims').values({ id: asked.id, itemId, parentId: actor.userId, qty, createdAt: now }).execute();
  announceWishlist(change, item.classId);
  await change.notify(itemClaimed, {
    audience: { kind: 'class_teachers', id: item.classId },
    link: { type: 'wishlist', id: item.classId },
    params: { parent: (await loadUser(tx, actor.userId)).name, item: item.name },
    actorId: actor.userId,
  });
  return qty;
}

export const wishlist: Feature = {
  notices: [itemAdded, itemClaimed, itemUnneeded],
  routes: [
    route('GET /api/wishlist', async ({ app, actor, query }) => ({
      // Last year's wishes are shown only to someone who asks for that class.
      items: await loadItems(
        app,
        actor,
        sql`i.class_id = any (${await accessScope(app.db, actor, query)}) and (c.archived_at is null or ${query.classId !== undefined})`,
      ),
    })),

    route('PUT /api/wishlist/:itemId', async ({ app, actor, params, body }) => {
      await app.write((change) => saveItem(change, actor, params.itemId, body));
      return describeItem(app, actor, params.itemId);
    }),

    route('DELETE /api/wishlist/:itemId', ({ app, actor, params }) =>
      app.write((change) => deleteItem(change, actor, params.itemId)),
    ),

    route('POST /api/wishlist/:itemId/claims', async ({ app, actor, params, body }) => ({
      qty: await app.write((change) => claim(change, actor, params.itemId, body)),
      item: await describeItem(app, actor, params.itemId),
    })),

    route('DELETE /api/claims/:claimId', async ({ app, actor, params }) => {
      const itemId = await app.write(async (change) => {
        const found = await change.tx
          .selectFrom('claims')
          .selectAll()
          .where('id', '=', params.claimId)
          .executeTakeFirstOrThrow(notFound);
        const item = await accessItemToChange(change.tx, actor, found.itemId);
        if (actor.role !== 'teacher' && found.parentId !== actor.userId) throw notFound();
        await cancelClaim(change, actor, item, found.id);
        return item.id;
      });
      return describeItem(app, actor, itemId);
    }),
  ],
};
