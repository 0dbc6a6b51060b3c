import type { WishlistItem } from '@classroom/contract/wishlist';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { App } from '../../platform/app';
import { isActor } from '../../platform/auth/logins';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import type { Db } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/http/route';
import { presentPhoto, type StoredPhoto, storedPhoto } from '../photos/links';

export type LockedItem = Selectable<Tables['wishlistItems']> & { qtyClaimed: number };

function inMyClasses(actor: Actor): RawBuilder<boolean> {
  return sql`i.class_id in (select m.class_id from access.class_adults m where ${isActor('m', actor)})`;
}

export async function loadItems(app: App, actor: Actor, which: RawBuilder<unknown>): Promise<WishlistItem[]> {
  const teaches = actor.role === 'teacher';
  const { rows } = await sql<
    Omit<WishlistItem, 'photo' | 'status' | 'can'> & { photo: StoredPhoto | null; archived: boolean }
  >`
    select i.id, i.class_id, c.name as class_name, c.archived_at is not null as archived, i.name, i.lang, i.qty_needed, ${storedPhoto('i.photoId')} as photo,
      (select coalesce(sum(qty), 0) from claims where item_id = i.id and not cancelled) as qty_claimed,
      (select coalesce(json_agg(json_build_object('id', k.id, 'name', u.name, 'qty', k.qty) order by k.created_at), '[]')
        from claims k join users u on u.id = k.parent_id
        where k.item_id = i.id and not k.cancelled and (${teaches} or k.parent_id = ${actor.userId})) as claims
    from wishlist_items i join classes c on c.id = i.class_id
    where ${which} and ${inMyClasses(actor)}
    order by i.created_at desc`.execute(app.db);
  return rows.map((row) => {
    const open = row.qtyClaimed < row.qtyNeeded;
    return {
      ...row,
      photo: row.photo && presentPhoto(app, actor, row.photo),
      status: open ? 'open' : 'fulfilled',
      can: { edit: teaches && !row.archived, claim: open && !teaches && !row.archived },
    };
  });
}

export async function describeItem(app: App, actor: Actor, itemId: string): Promise<WishlistItem> {
  const [item] = await loadItems(app, actor, sql`i.id = ${itemId}`);
  if (!item) throw notFound();
  return item;
}

/** An item of one of the actor's classes. Its claims are counted once it is locked, so the count holds until commit. */
export async function accessItemToChange(tx: Db, actor: Actor, itemId: string): Promise<LockedItem> {
  const item = await tx
    .selectFrom('wishlistItems as i')
    .selectAll()
    .where('i.id', '=', itemId)
    .where(inMyClasses(actor))
    .where(sql<boolean>`(select archived_at is null from classes where id = i.class_id)`)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const claimed = await tx
    .selectFrom('claims')
    .where((eb) => eb.and({ itemId, cancelled: false }))
    .select(sql<number>`coalesce(sum(qty), 0)`.as('qtyClaimed'))
    .executeTakeFirstOrThrow();
  return { ...item, ...claimed };
}

export function announceWishlist({ announce }: Change, classId: string): void {
  announce({ kind: 'class_adults', id: classId }, { channel: 'claims', classId });
}
